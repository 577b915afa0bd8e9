import {
  skipToken,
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
  createVendor,
  deleteVendor,
  getVendor,
  listVendors,
  updateVendor,
  type Vendor,
  type VendorCreate,
  type VendorList,
  type VendorUpdate,
} from './generated';
import { usePagedQuery } from './pagedQuery';
import { getBazaarQueryKey } from './queryKeys';

export function useVendorList(search: string): UseInfiniteQueryResult<VendorList> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return usePagedQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'vendors', search),
    fetchPage: (cursor, signal) =>
      listVendors({
        client,
        path: { bazaarId },
        query: { search: search || undefined, cursor },
        signal,
      }),
  });
}

/** Disabled while `id` is `undefined`. */
export function useVendor(id: string | undefined): UseQueryResult<Vendor> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'vendor', id),
    queryFn:
      id === undefined
        ? skipToken
        : async ({ signal }): Promise<Vendor> =>
            (await getVendor({ client, path: { bazaarId, id }, signal })).data,
  });
}

/** Caches a saved vendor, so that the next screen does not show the previous values first. */
function useCacheVendor(): (vendor: Vendor) => void {
  const queryClient = useQueryClient();
  return (vendor) => {
    queryClient.setQueryData(getBazaarQueryKey(vendor.bazaarId, 'vendor', vendor.id), vendor);
  };
}

export function useCreateVendor(): UseMutationResult<Vendor, Error, VendorCreate> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId() };
  return useMutation({
    mutationFn: async ({ id, number, ...fields }) => {
      const response = await createVendor({ client, path, body: { id, number, ...fields } });
      if (response.status === 201) {
        return response.data;
      }
      // An attempt whose response was lost created the vendor, and the form may have changed since.
      return (await updateVendor({ client, path: { ...path, id }, body: fields })).data;
    },
    onSuccess: useCacheVendor(),
  });
}

export function useUpdateVendor(id: string): UseMutationResult<Vendor, Error, VendorUpdate> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id };
  return useMutation({
    mutationFn: async (body) => (await updateVendor({ client, path, body })).data,
    onSuccess: useCacheVendor(),
  });
}

export function useDeleteVendor(id: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id };
  return useMutation({ mutationFn: () => deleteVendor({ client, path }) });
}
