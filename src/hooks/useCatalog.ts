import { isServerUnreachable } from '../api/apiError';
import type { ItemCounts } from '../api/generated';
import { useAllVendorItems, useItemCounts, useItemList, type ItemListFilter } from '../api/items';
import { useVendor, useVendorList } from '../api/vendors';
import type { ItemSummary, VendorDetails, VendorSummary } from '../types/catalog';
import type { QueryStatus } from '../types/queryStatus';
import { sumItemCounts } from '../utils/itemCounts';
import { useIsOnline } from './useIsOnline';
import { useCatalogStatus, useLocalItems, useLocalVendors } from './useLocalCatalog';

// These hooks read from the server, and from the device's catalog while the server is unreachable.

/** `error` is the server's, also while `data` comes from the device. */
interface CatalogQuery<Data> extends QueryStatus {
  data: Data | undefined;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

function useShouldReadLocally(serverError: unknown): boolean {
  const isOnline = useIsOnline();
  const { isReady } = useCatalogStatus();
  return isReady && (!isOnline || isServerUnreachable(serverError));
}

export function useCatalogVendors(
  search: string,
): CatalogQuery<VendorSummary[]> & { totalCount: number | undefined } {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useVendorList(search);
  const isLocal = useShouldReadLocally(error);
  const localVendors = useLocalVendors({ search }, { enabled: isLocal }).data;

  if (isLocal) {
    return { data: localVendors, totalCount: localVendors?.length, error, refetch };
  }
  const totalCount = data?.totalCount;
  return { data: data?.data, totalCount, error, refetch, hasNextPage, fetchNextPage };
}

/** Has no data while `vendorId` is `undefined`. */
export function useCatalogVendor(vendorId: string | undefined): CatalogQuery<VendorDetails> {
  const { data, error, refetch } = useVendor(vendorId);
  const isLocal = useShouldReadLocally(error);
  const localVendors = useLocalVendors({}, { enabled: isLocal }).data;
  const localVendor = isLocal ? localVendors?.find(({ id }) => id === vendorId) : undefined;
  return { data: localVendor ? { ...data, ...localVendor } : data, error, refetch };
}

export function useCatalogItems(filter: ItemListFilter): CatalogQuery<ItemSummary[]> {
  const serverQuery = useItemList(filter);
  const { error, refetch } = serverQuery;
  const isLocal = useShouldReadLocally(error);
  const localQuery = useLocalItems(filter, { enabled: isLocal });
  const { hasNextPage, fetchNextPage } = isLocal ? localQuery : serverQuery;
  const data = isLocal ? localQuery.data : serverQuery.data?.data;
  return { data, error, refetch, hasNextPage, fetchNextPage };
}

/** Lists all items of one vendor newest first, or the device's copy of them in code order. */
export function useCatalogVendorItems(vendorId: string): CatalogQuery<ItemSummary[]> {
  const { data, error, refetch } = useAllVendorItems(vendorId);
  const isLocal = useShouldReadLocally(error) && data === undefined;
  const localQuery = useLocalItems({ vendorId }, { enabled: isLocal });

  if (isLocal) {
    const { hasNextPage, fetchNextPage } = localQuery;
    return { data: localQuery.data, error, refetch, hasNextPage, fetchNextPage };
  }
  const items = data && [...data].sort((first, second) => second.itemNo - first.itemNo);
  return { data: items, error, refetch };
}

/** Counts the items of one vendor, or of all if `vendorId` is `undefined`. */
export function useCatalogItemCounts(vendorId: string | undefined): ItemCounts | undefined {
  const { data, error } = useItemCounts(vendorId);
  const isLocal = useShouldReadLocally(error);
  const localVendors = useLocalVendors({}, { enabled: isLocal }).data;

  if (!isLocal || !localVendors) {
    return data;
  }
  const vendors = localVendors.filter(({ id }) => vendorId === undefined || id === vendorId);
  return sumItemCounts(vendors.map((vendor) => vendor.itemCounts));
}
