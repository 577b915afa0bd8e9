import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { LOCAL_QUERY_PREFIX } from '../api/queryKeys';
import { useDevice } from '../context/DeviceContext';
import { queryItems, queryVendors, type ItemFilter } from '../storage/catalogReads';
import { isCatalogComplete } from '../storage/downloadCursors';
import type { LocalItem, LocalVendor } from '../storage/types';
import { findItem, readCatalogScope } from '../sync/itemLookup';
import type { ItemLookupResult } from '../sync/types';
import { useAppSelector } from './useAppSelector';
import { useBazaarId } from './useBazaar';

const PAGE_SIZE = 100;

interface CatalogStatus {
  /** A whole catalog is stored. */
  isReady: boolean;
  isReadyToSellOffline: boolean;
  /** From 0 to 1 while the whole catalog is being downloaded. */
  downloadProgress: number | null;
}

interface LocalQueryOptions {
  enabled?: boolean;
}

export function useCatalogStatus(): CatalogStatus {
  const { database } = useDevice();
  const bazaarId = useBazaarId();
  const { data: isReady = false } = useQuery({
    queryKey: [...LOCAL_QUERY_PREFIX, 'catalogStatus', bazaarId],
    queryFn: () => isCatalogComplete(database, bazaarId),
  });
  const canSell = useAppSelector(
    (state) => state.registers[bazaarId]?.isSellingAcknowledged ?? false,
  );
  const downloadProgress = useAppSelector(
    (state) => state.syncStatus.downloadProgress[bazaarId] ?? null,
  );
  return { isReady, isReadyToSellOffline: isReady && canSell, downloadProgress };
}

/** Looks a code up in the device's catalog, and asks the server for one that is not in it. */
export function useFindItem(): (code: string) => Promise<ItemLookupResult> {
  const device = useDevice();
  const bazaarId = useBazaarId();
  return useCallback((code) => findItem(device, bazaarId, code), [device, bazaarId]);
}

/** Lists items in code order. */
export function useLocalItems(
  filter: ItemFilter,
  { enabled = true }: LocalQueryOptions = {},
): UseInfiniteQueryResult<LocalItem[]> {
  const device = useDevice();
  const bazaarId = useBazaarId();
  return useInfiniteQuery({
    queryKey: [...LOCAL_QUERY_PREFIX, 'items', bazaarId, filter],
    queryFn: async ({ pageParam: offset }) => {
      const scope = await readCatalogScope(device, bazaarId);
      return queryItems(device.database, scope, filter, { offset, limit: PAGE_SIZE });
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useLocalVendors(
  { search = '' }: { search?: string },
  { enabled = true }: LocalQueryOptions = {},
): UseQueryResult<LocalVendor[]> {
  const device = useDevice();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: [...LOCAL_QUERY_PREFIX, 'vendors', bazaarId, search],
    queryFn: async () =>
      queryVendors(device.database, await readCatalogScope(device, bazaarId), search),
    placeholderData: keepPreviousData,
    enabled,
  });
}
