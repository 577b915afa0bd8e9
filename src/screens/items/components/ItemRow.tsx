import type { ReactElement } from 'react';

import { Row, StatusBadge } from '../../../components';
import { getItemCaption } from '../../../components/scanning/itemText';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ItemSummary } from '../../../types/catalog';

interface ItemRowProps {
  item: ItemSummary;
  hasVendorTile?: boolean;
  onPress: (itemId: string) => void;
}

export function ItemRow({ item, hasVendorTile = false, onPress }: ItemRowProps): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <Row
      tileText={hasVendorTile ? item.vendorNumber : undefined}
      title={item.description}
      caption={getItemCaption(item)}
      amount={formatAmount(item.priceCents)}
      badge={<StatusBadge status={item.status} />}
      onPress={() => {
        onPress(item.id);
      }}
    />
  );
}
