import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { SaleRow } from '../../sales/components/SaleRow';
import type { SaleRecord } from '../../sales/sale.model';

/** Renders `sale` and the text for its `conflictReason`, for a conflict with one candidate. */
export function SaleOverview({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation('conflicts');
  return (
    <>
      <SaleRow sale={sale} registerName={sale.registerName} />
      {sale.conflictReason && (
        <AppText color="secondary">{t(`cause.${sale.conflictReason}`)}</AppText>
      )}
    </>
  );
}
