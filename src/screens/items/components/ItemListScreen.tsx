import { useQueryClient } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import type { ItemListFilter } from '../../../api/items';
import { getBazaarQueryPrefix } from '../../../api/queryKeys';
import { ListScreen } from '../../../components';
import { useBazaarId } from '../../../hooks/useBazaar';
import { useCatalogItems } from '../../../hooks/useCatalog';
import { useItemSheet } from '../useItemSheet';
import { ItemRow } from './ItemRow';

interface ItemListScreenProps extends Omit<
  ComponentProps<typeof ListScreen>,
  'items' | 'query' | 'renderItem' | 'children'
> {
  filter: ItemListFilter;
}

/** Lists the items that match `filter`. A row opens the sheet with the item's actions. */
export function ItemListScreen({ filter, ...screenProps }: ItemListScreenProps): ReactElement {
  const queryClient = useQueryClient();
  const bazaarId = useBazaarId();
  const query = useCatalogItems(filter);
  const { itemSheet, openItemSheet } = useItemSheet(query.data);

  /** Includes the counts and the vendor, which the screen shows above the items. */
  function refetch(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: getBazaarQueryPrefix(bazaarId) });
  }

  return (
    <ListScreen
      items={query.data}
      query={{ ...query, refetch }}
      renderItem={(item) => (
        <ItemRow
          item={item}
          hasVendorTile={filter.vendorId === undefined}
          onPress={openItemSheet}
        />
      )}
      {...screenProps}
    >
      {itemSheet}
    </ListScreen>
  );
}
