import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Settlement } from '../../../api/generated';
import { Row } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatPayoutFormula, getSettlementVendorName } from '../settlement.view';
import { SettlementBadge } from './SettlementBadge';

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
