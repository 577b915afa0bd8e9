import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, ListScreen, OptionRow, SearchField, StatusBadge } from '../../components';
import { getItemCaption } from '../../components/scanning/itemText';
import { useCatalogItems } from '../../hooks/useCatalog';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { StackScreenProps } from '../../types/navigation';
import { isItemForSale } from '../../utils/itemStatus';

/** Passes the selected items to the `destination` route. */
export function LabelItemPickerScreen({
  navigation,
  route,
}: StackScreenProps<'LabelItemPicker'>): ReactElement {
  const { t } = useTranslation(['labels', 'items', 'common']);
  const { destination, vendorId } = route.params;
  const openTab = useOpenTab();
  const { formatAmount } = useFormatter();
  const [itemIds, setItemIds] = useState(route.params.itemIds ?? []);
  const [search, setSearch] = useState('');
  const query = useCatalogItems({ vendorId, search: search || undefined });

  function toggleItem(itemId: string): void {
    setItemIds((ids) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }

  function clearSelection(): void {
    setItemIds([]);
  }

  function clearSearch(): void {
    setSearch('');
  }

  function applySelection(): void {
    const selection = { vendorId, itemIds: itemIds.length > 0 ? itemIds : undefined };
    if (destination === 'Labels') {
      openTab(destination, selection);
    } else {
      navigation.popTo(destination, selection);
    }
  }

  return (
    <ListScreen
      layout="stack"
      title={t('picker.title')}
      subtitle={t('picker.selected', { itemCount: itemIds.length })}
      actions={
        itemIds.length > 0 && (
          <AppButton label={t('picker.clear')} variant="text" onPress={clearSelection} />
        )
      }
      toolbar={<SearchField label={t('items:search')} value={search} onChange={setSearch} />}
      items={query.data}
      query={query}
      renderItem={(item) => (
        <OptionRow
          role="checkbox"
          title={item.description}
          caption={getItemCaption(item)}
          amount={formatAmount(item.priceCents)}
          badge={<StatusBadge status={item.status} />}
          isSelected={itemIds.includes(item.id)}
          isDisabled={!isItemForSale(item) && !itemIds.includes(item.id)}
          onPress={() => {
            toggleItem(item.id);
          }}
        />
      )}
      emptyState={{
        icon: Tag,
        title: t('preview.noItems.title'),
        message: t('preview.noItems.message'),
      }}
      onClearFilters={search === '' ? undefined : clearSearch}
      footer={<AppButton label={t('common:actions.done')} onPress={applySelection} />}
    />
  );
}
