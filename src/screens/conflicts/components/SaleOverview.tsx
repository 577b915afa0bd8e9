import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { SaleRow } from '../../sales/components/SaleRow';
import type { SaleRecord } from '../../sales/sale.model';

/** The sale of a conflict in which no second sale can be corrected, and how it came about. */
export function SaleOverview({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation('conflicts');
  return (
    <>
      <SaleRow sale={sale} source={sale.registerName} />
      {sale.conflictReason && (
        <AppText color="secondary">{t(`cause.${sale.conflictReason}`)}</AppText>
      )}
    </>
  );
}
