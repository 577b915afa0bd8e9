import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { ManualLine } from './useManualLineForm';

/** Returns a function that asks the user to confirm a `vendorNumber` that the catalog lacks. */
export function useVendorConfirmation(): (line: ManualLine) => Promise<boolean> {
  const { t } = useTranslation('register');
  const { formatAmount } = useFormatter();
  const requestConfirmation = useConfirmation();
  return ({ vendorNumber, priceCents }) =>
    requestConfirmation({
      title: t('unknownVendor.title', { vendorNumber }),
      message: t('unknownVendor.message', { vendorNumber, amount: formatAmount(priceCents) }),
      confirmLabel: t('unknownVendor.confirm'),
      cancelLabel: t('unknownVendor.cancel'),
    });
}
