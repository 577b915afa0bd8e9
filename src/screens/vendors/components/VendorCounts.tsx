import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCounts } from '../../../api/generated';
import { Columns, StatCard } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { countActiveItems, countUnsoldItems } from '../../../utils/itemCounts';
import { isIntakeOpen } from '../../items/intakeAccess';

export function VendorCounts({ itemCounts }: { itemCounts: ItemCounts }): ReactElement {
  const { t } = useTranslation('vendors');
  const { useLabels, status, maxItemsPerVendor: max } = useBazaar();
  const needsLabels = useLabels && isIntakeOpen({ status });

  return (
    <Columns>
      <StatCard
        label={max === undefined ? t('detail.items') : t('detail.itemsOfMax', { max })}
        value={String(countActiveItems(itemCounts))}
      />
      <StatCard label={t('detail.sold')} value={String(itemCounts.sold)} />
      {needsLabels ? (
        <StatCard label={t('detail.unlabeled')} value={String(itemCounts.registered)} />
      ) : (
        <StatCard label={t('detail.unsold')} value={String(countUnsoldItems(itemCounts))} />
      )}
    </Columns>
  );
}
