import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, StatusBadge } from '../../../components';
import type { LocalSale } from '../../../storage/types';

export function SaleBadge({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('sales');
  if (sale.rejectionCode !== null) {
    return <Badge label={t('rejected.badge')} tone="error" />;
  }
  return <StatusBadge status={sale.status === 'voided' ? 'voided' : sale.syncState} />;
}
