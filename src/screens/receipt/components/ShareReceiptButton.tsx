import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareFile } from '../../../api/fileSharing';
import { AppButton } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SaleRecord } from '../../sales/sale.model';
import { getReceiptNumber } from '../../sales/sale.view';
import { buildReceiptHtml } from '../receiptHtml';

/** Renders the PDF on the device, so that it works offline. */
export function ShareReceiptButton({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation('register');
  const { printer } = useServices();
  const bazaar = useBazaar();
  const formatter = useFormatter();
  const sharing = useShareFile((sharedSale: SaleRecord) =>
    printer.renderPdf(
      buildReceiptHtml(sharedSale, bazaar.name, formatter),
      `${t('receipt.title', { receiptNumber: getReceiptNumber(sharedSale) })}.pdf`,
    ),
  );

  return (
    <AppButton
      label={t('receipt.share')}
      icon={Share}
      variant="secondary"
      isLoading={sharing.isPending}
      onPress={() => {
        sharing.mutate(sale);
      }}
    />
  );
}
