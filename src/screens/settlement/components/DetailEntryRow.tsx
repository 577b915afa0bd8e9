import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row, SectionHeader, StatusBadge } from '../../../components';
import type { SettlementLine, UnsoldItem } from '../../../api/generated';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinCaption } from '../../../utils/text';
import type { DetailEntry } from '../settlement.view';

function SoldLineRow({ line }: { line: SettlementLine }): ReactElement {
  const { t } = useTranslation('settlement');
  const { formatAmount, formatDateTime } = useFormatter();
  return (
    <Row
      title={line.description ?? t('detail.manualLine')}
      caption={joinCaption(
        line.code,
        formatDateTime(line.soldAt),
        line.labelPriceCents !== undefined &&
          t('detail.labelPrice', { amount: formatAmount(line.labelPriceCents) }),
      )}
      amount={formatAmount(line.priceCents)}
      badge={line.isLate && <Badge tone="warning" label={t('detail.late')} />}
    />
  );
}

function UnsoldItemBadge({ item }: { item: UnsoldItem }): ReactElement | null {
  const { t } = useTranslation('pickup');
  if (item.pickupStatus) {
    const tone = item.pickupStatus === 'missing' ? 'error' : 'neutral';
    return <Badge tone={tone} label={t(`status.${item.pickupStatus}`)} />;
  }
  // A sold item is listed as unsold only while its sale is in conflict.
  if (item.status === 'sold') {
    return <StatusBadge status="conflict" />;
  }
  return item.status === 'withdrawn' ? <StatusBadge status="withdrawn" /> : null;
}

export function DetailEntryRow({ entry }: { entry: DetailEntry }): ReactElement {
  const { formatAmount } = useFormatter();
  switch (entry.kind) {
    case 'heading':
      return <SectionHeader title={entry.title} />;
    case 'soldLine':
      return <SoldLineRow line={entry.line} />;
    case 'unsoldItem':
      return (
        <Row
          title={entry.item.description}
          caption={joinCaption(entry.item.code, formatAmount(entry.item.priceCents))}
          badge={<UnsoldItemBadge item={entry.item} />}
        />
      );
  }
}
