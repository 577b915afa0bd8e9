import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import {
  acceptLateSales,
  getSale,
  listConflicts,
  listSales,
  voidSale,
  type ConflictList,
  type LateSaleAcceptance,
  type Sale,
  type SaleList,
  type SaleVoid,
} from './generated';
import { usePagedQuery } from './pagedQuery';
import { getBazaarQueryKey } from './queryKeys';

/** Lists the sales of one register, or of all registers without `registerId`. */
export function useSaleList(registerId?: string): UseInfiniteQueryResult<SaleList> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return usePagedQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'sales', { registerId }),
    fetchPage: (cursor, signal) =>
      listSales({ client, path: { bazaarId }, query: { registerId, cursor }, signal }),
  });
}

export function useSale(id: string, { enabled }: { enabled: boolean }): UseQueryResult<Sale> {
  const client = useApiClient();
  return useQuery({
    queryKey: getBazaarQueryKey(useBazaarId(), 'sale', id),
    queryFn: async ({ signal }) => (await getSale({ client, path: { id }, signal })).data,
    enabled,
  });
}

/** Resolves to the voided sale. */
export function useVoidSale(): UseMutationResult<Sale, Error, SaleVoid & { id: string }> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async ({ id, ...body }) => (await voidSale({ client, path: { id }, body })).data,
  });
}

export function useConflictList(): UseInfiniteQueryResult<ConflictList> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return usePagedQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'conflicts'),
    fetchPage: (cursor, signal) =>
      listConflicts({ client, path: { bazaarId }, query: { cursor }, signal }),
  });
}

export function useAcceptLateSales(): UseMutationResult<LateSaleAcceptance, Error, void> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useMutation({
    mutationFn: async () => (await acceptLateSales({ client, path: { bazaarId } })).data,
  });
}
