import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '../../../api/generated';
import { Badge, Row, StatusBadge } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatPayoutFormula,
  getSettlementVendorName,
  hasUnexpectedBalance,
} from '../settlement.view';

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

export function SettlementRow({ settlement }: { settlement: Settlement }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <Row
      tileText={settlement.vendorNumber}
      title={getSettlementVendorName(settlement)}
      caption={formatPayoutFormula(settlement, formatter)}
      amount={formatter.formatAmount(settlement.payoutCents)}
      badge={<SettlementBadge settlement={settlement} />}
      onPress={() => {
        navigation.navigate('SettlementDetail', { settlementId: settlement.id });
      }}
    />
  );
}
