import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '../../../api/generated';
import { Badge, StatusBadge } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { hasUnexpectedBalance } from '../settlement.model';

export function SettlementBadge({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation('settlement');
  const { formatAmount } = useFormatter();
  if (!hasUnexpectedBalance(settlement)) {
    return <StatusBadge status={settlement.status} />;
  }
  const { outstandingCents } = settlement;
  const amount = formatAmount(Math.abs(outstandingCents));
  return <Badge tone="error" label={t(outstandingCents > 0 ? 'owed' : 'overpaid', { amount })} />;
}
