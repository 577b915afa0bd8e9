import type { ComponentProps, ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen, Row, SearchField } from '../../../components';
import { useCatalogVendors } from '../../../hooks/useCatalog';
import type { VendorSummary } from '../../../types/catalog';
import { useNoVendorsState } from '../useNoVendorsState';
import { formatItemCounts, getVendorName } from '../vendor.view';

interface VendorListScreenProps extends Pick<
  ComponentProps<typeof ListScreen>,
  'layout' | 'title' | 'subtitle' | 'actions' | 'header' | 'addAction'
> {
  onSelect: (vendorId: string) => void;
  formatCaption?: (itemCounts: VendorSummary['itemCounts']) => string;
}

/** A searchable list of vendors. Its subtitle is their count by default. */
export function VendorListScreen({
  onSelect,
  formatCaption = formatItemCounts,
  ...screenProps
}: VendorListScreenProps): ReactElement {
  const { t } = useTranslation(['vendors', 'common']);
  const [search, setSearch] = useState('');
  const query = useCatalogVendors(search);
  const emptyState = useNoVendorsState();
  const count = query.totalCount;

  function clearSearch(): void {
    setSearch('');
  }

  return (
    <ListScreen
      subtitle={count === undefined ? null : t('common:counts.vendors', { count })}
      toolbar={<SearchField label={t('search')} value={search} onChange={setSearch} />}
      items={query.data}
      query={query}
      renderItem={(vendor) => (
        <Row
          tileText={vendor.number}
          title={getVendorName(vendor)}
          caption={formatCaption(vendor.itemCounts)}
          hasChevron
          onPress={() => {
            onSelect(vendor.id);
          }}
        />
      )}
      emptyState={emptyState}
      onClearFilters={search === '' ? undefined : clearSearch}
      {...screenProps}
    />
  );
}
