import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemStatus } from '../../api/generated';
import { AppButton, SearchField } from '../../components';
import { useCatalogItemCounts } from '../../hooks/useCatalog';
import type { TabScreenProps } from '../../types/navigation';
import { countAllItems } from '../../utils/itemCounts';
import { ImportExportMenu } from '../import/components/ImportExportMenu';
import { useVendorFilter } from '../vendors/useVendorFilter';
import { ItemListScreen } from './components/ItemListScreen';
import { StatusFilter } from './components/StatusFilter';
import { UnsavedItemsBanner } from './components/UnsavedItemsBanner';
import { useNoItemsState } from './useNoItemsState';

export function ItemsScreen({ navigation, route }: TabScreenProps<'Items'>): ReactElement {
  const { t } = useTranslation(['items', 'vendors', 'common']);
  const vendorId = route.params?.vendorId;
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ItemStatus>();
  const vendor = useVendorFilter(vendorId);
  const counts = useCatalogItemCounts(vendorId);
  const emptyState = useNoItemsState(vendorId);

  function clearFilters(): void {
    setSearch('');
    setStatus(undefined);
  }

  return (
    <ItemListScreen
      title={t('common:destinations.Items')}
      subtitle={counts ? t('common:counts.items', { count: countAllItems(counts) }) : null}
      actions={
        <>
          <AppButton
            label={vendor ? t('vendors:numbered', { number: vendor.number }) : t('vendors:all')}
            icon={ListFilter}
            variant={vendor ? 'tinted' : 'secondary'}
            onPress={() => {
              navigation.navigate('VendorPicker', { destination: 'Items' });
            }}
          />
          <ImportExportMenu kind="items" vendorId={vendorId} />
        </>
      }
      toolbar={
        <>
          <UnsavedItemsBanner />
          <SearchField label={t('search')} value={search} onChange={setSearch} />
          <StatusFilter status={status} counts={counts} onChange={setStatus} />
        </>
      }
      filter={{ vendorId, status, search: search || undefined }}
      emptyState={emptyState}
      onClearFilters={search !== '' || status ? clearFilters : undefined}
      addAction={emptyState.action}
    />
  );
}
