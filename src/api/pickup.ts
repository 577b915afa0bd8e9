import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import { recordPickup, type Item, type PickupEntry } from './generated';
import { useCacheVendorItems } from './items';

const PICKUP_MUTATION_KEY = ['pickup'];

export function useRecordPickup(vendorId: string): UseMutationResult<Item[], Error, PickupEntry[]> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id: vendorId };
  return useMutation({
    mutationKey: PICKUP_MUTATION_KEY,
    // Mutations with one scope run in order, so the last change to an item wins.
    scope: { id: vendorId },
    mutationFn: async (items) => (await recordPickup({ client, path, body: { items } })).data.data,
    onSuccess: useCacheVendorItems(),
  });
}

/** Returns the entries that the server has not answered yet, oldest first. */
export function usePendingPickupEntries(): PickupEntry[] {
  return useMutationState({
    filters: { mutationKey: PICKUP_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as PickupEntry[],
  }).flat();
}
