import type { ComponentProps, ReactElement } from 'react';

import type { ItemListFilter } from '../../../api/items';
import { ListScreen } from '../../../components';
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
  const query = useCatalogItems(filter);
  const { itemSheet, openItemSheet } = useItemSheet(query.data);

  return (
    <ListScreen
      items={query.data}
      query={query}
      renderItem={(item) => <ItemRow item={item} onPress={openItemSheet} />}
      {...screenProps}
    >
      {itemSheet}
    </ListScreen>
  );
}
