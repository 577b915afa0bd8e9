import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import {
  createItems,
  deleteItem,
  getItem,
  getItemCounts,
  listItems,
  restoreItem,
  updateItem,
  withdrawItem,
  type Item,
  type ItemCounts,
  type ItemCreate,
  type ItemList,
  type ItemStatus,
  type ItemUpdate,
} from './generated';
import { usePagedQuery } from './pagedQuery';
import { fetchAllPages, MAX_PAGE_SIZE } from './pagination';
import { shouldRetryWrite } from './queryClient';
import { getBazaarQueryKey } from './queryKeys';

export interface ItemListFilter {
  vendorId?: string;
  status?: ItemStatus;
  search?: string;
}

export function useItemList(filter: ItemListFilter): UseInfiniteQueryResult<ItemList> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return usePagedQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'items', filter),
    fetchPage: (cursor, signal) =>
      listItems({ client, path: { bazaarId }, query: { ...filter, cursor }, signal }),
  });
}

/** Reads all items of one vendor, who has 999 at most, in no particular order. */
export function useAllVendorItems(vendorId: string): UseQueryResult<Item[]> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId() };
  return useQuery({
    queryKey: getBazaarQueryKey(path.bazaarId, 'vendorItems', vendorId),
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        listItems({ client, path, query: { vendorId, cursor, limit: MAX_PAGE_SIZE }, signal }),
      ),
  });
}

/** Puts one vendor's saved items into the result of `useAllVendorItems`, ahead of its refetch. */
export function useCacheVendorItems(): (savedItems: Item[]) => void {
  const queryClient = useQueryClient();
  return (savedItems) => {
    const savedIds = new Set(savedItems.map(({ id }) => id));
    queryClient.setQueryData<Item[]>(
      getBazaarQueryKey(savedItems[0]?.bazaarId, 'vendorItems', savedItems[0]?.vendorId),
      (items) => items && [...items.filter(({ id }) => !savedIds.has(id)), ...savedItems],
    );
  };
}

export function useItemCounts(vendorId: string | undefined): UseQueryResult<ItemCounts> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'itemCounts', vendorId),
    queryFn: async ({ signal }) =>
      (await getItemCounts({ client, path: { bazaarId }, query: { vendorId }, signal })).data,
    subscribed: useIsFocused(),
  });
}

/** Never served from the cache, because the edit form takes its initial values from it. */
export function useItem(id: string): UseQueryResult<Item> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'item', id),
    queryFn: async ({ signal }) => (await getItem({ client, path: { bazaarId, id }, signal })).data,
    gcTime: 0,
  });
}

export function useCreateItems(): UseMutationResult<
  Item[],
  Error,
  { bazaarId: string; items: ItemCreate[] }
> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async ({ bazaarId, items }) =>
      (await createItems({ client, path: { bazaarId }, body: { items } })).data.data,
    onSuccess: useCacheVendorItems(),
    // Omits the retry toast, which the entry queue would repeat on every screen during an outage.
    retry: shouldRetryWrite,
  });
}

export function useUpdateItem(id: string): UseMutationResult<Item, Error, ItemUpdate> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id };
  return useMutation({
    mutationFn: async (body) => (await updateItem({ client, path, body })).data,
  });
}

const itemOperations = { withdraw: withdrawItem, restore: restoreItem, delete: deleteItem };

export type ItemOperation = keyof typeof itemOperations;

export function useItemOperation(): UseMutationResult<
  unknown,
  Error,
  { operation: ItemOperation; id: string }
> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useMutation({
    mutationFn: ({ operation, id }): Promise<unknown> =>
      itemOperations[operation]({ client, path: { bazaarId, id } }),
  });
}
