import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCounts, ItemStatus } from '../../../api/generated';
import { FilterChips } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { countAllItems } from '../../../utils/itemCounts';

const ITEM_STATUSES: ItemStatus[] = ['registered', 'labeled', 'sold', 'withdrawn'];

interface StatusFilterProps {
  /** `undefined` selects all items. */
  status: ItemStatus | undefined;
  counts: ItemCounts | undefined;
  onChange: (status: ItemStatus | undefined) => void;
}

export function StatusFilter({ status, counts, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  // Items stay labeled after the module is switched off.
  const hasLabels = useBazaar().useLabels || Boolean(counts?.labeled);
  const statuses = ITEM_STATUSES.filter((value) => value !== 'labeled' || hasLabels);

  return (
    <FilterChips<ItemStatus | 'all'>
      label={t('statusFilter')}
      options={[
        { value: 'all', label: t('common:all'), count: counts && countAllItems(counts) },
        ...statuses.map((value) => ({
          value,
          label: t(`common:status.${value}`),
          count: counts?.[value],
        })),
      ]}
      value={status ?? 'all'}
      onChange={(value) => {
        onChange(value === 'all' ? undefined : value);
      }}
    />
  );
}
