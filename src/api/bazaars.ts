import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaar, useBazaarId } from '../hooks/useBazaar';
import { useBazaarSelection } from '../hooks/useBazaarSelection';
import {
  closeBazaar,
  copyBazaar,
  createBazaar,
  deleteBazaar,
  getBazaar,
  getSummary,
  openBazaar,
  reopenBazaar,
  updateBazaar,
} from './generated';
import type { Bazaar, BazaarCopy, BazaarCreate, BazaarUpdate, Summary } from './generated';
import { getBazaarQueryKey, PERSISTED_QUERY_OPTIONS } from './queryKeys';

const statusTransitions = { open: openBazaar, close: closeBazaar, reopen: reopenBazaar };

export function useSummary(): UseQueryResult<Summary> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    // The dashboard stays mounted behind the register, where every sale would refetch it.
    subscribed: useIsFocused(),
    queryKey: getBazaarQueryKey(bazaarId, 'summary'),
    queryFn: async ({ signal }) => (await getSummary({ client, path: { bazaarId }, signal })).data,
  });
}

/** Reads the bazaar that `nextBazaarId` names. It fails with 404 for a non-member. */
export function useNextBazaar(): UseQueryResult<Bazaar> {
  const client = useApiClient();
  const { id, nextBazaarId } = useBazaar();
  return useQuery({
    queryKey: getBazaarQueryKey(id, 'nextBazaar', nextBazaarId),
    queryFn:
      nextBazaarId === undefined
        ? skipToken
        : async ({ signal }): Promise<Bazaar> =>
            (await getBazaar({ client, path: { bazaarId: nextBazaarId }, signal })).data,
  });
}

export function useCreateBazaar(): UseMutationResult<Bazaar, Error, BazaarCreate> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async ({ id, ...settings }) => {
      const response = await createBazaar({ client, body: { id, ...settings } });
      if (response.status === 201) {
        return response.data;
      }
      // An attempt whose response was lost created the bazaar, and the form may have changed since.
      return (await updateBazaar({ client, path: { bazaarId: id }, body: settings })).data;
    },
  });
}

export function useUpdateBazaar(): UseMutationResult<Bazaar, Error, BazaarUpdate> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  const { storeBazaar } = useBazaarSelection();
  return useMutation({
    mutationFn: async (body) => (await updateBazaar({ client, path: { bazaarId }, body })).data,
    onSuccess: storeBazaar,
  });
}

export function useChangeBazaarStatus(): UseMutationResult<
  Bazaar,
  Error,
  keyof typeof statusTransitions
> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  const { storeBazaar } = useBazaarSelection();
  return useMutation({
    mutationFn: async (transition) =>
      (await statusTransitions[transition]({ client, path: { bazaarId } })).data,
    onSuccess: storeBazaar,
  });
}

export function useDeleteBazaar(): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  const { selectBazaar } = useBazaarSelection();
  return useMutation({
    mutationFn: async () => {
      await deleteBazaar({ client, path: { bazaarId } });
      // Deselecting precedes the refresh that follows every mutation, which would get 404.
      selectBazaar(null);
    },
  });
}

export function useCopyBazaar(): UseMutationResult<Bazaar, Error, BazaarCopy> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useMutation({
    mutationFn: async (body) => (await copyBazaar({ client, path: { bazaarId }, body })).data,
  });
}
