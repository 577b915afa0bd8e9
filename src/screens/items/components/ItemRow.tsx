import type { ReactElement } from 'react';

import { Row, StatusBadge } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ItemSummary } from '../../../types/catalog';
import { formatItemCaption } from '../item.view';

interface ItemRowProps {
  item: ItemSummary;
  onPress: (itemId: string) => void;
}

export function ItemRow({ item, onPress }: ItemRowProps): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <Row
      tileText={item.vendorNumber}
      title={item.description}
      caption={formatItemCaption(item)}
      amount={formatAmount(item.priceCents)}
      badge={<StatusBadge status={item.status} />}
      onPress={() => {
        onPress(item.id);
      }}
    />
  );
}
