import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './apiClient';
import { listBazaars, type Bazaar } from './generated';
import { fetchAllPages, MAX_PAGE_SIZE } from './pagination';
import { BAZAAR_LIST_QUERY_KEY } from './queryKeys';

export function fetchBazaarList(client: ApiClient): Promise<Bazaar[]> {
  return fetchAllPages((cursor) =>
    listBazaars({ client, query: { limit: MAX_PAGE_SIZE, cursor } }),
  );
}

export function upsertListedBazaar(queryClient: QueryClient, bazaar: Bazaar): void {
  queryClient.setQueryData<Bazaar[]>(BAZAAR_LIST_QUERY_KEY, (bazaars) => {
    if (bazaars?.every(({ id }) => id !== bazaar.id)) {
      return [bazaar, ...bazaars];
    }
    return bazaars?.map((listed) => (listed.id === bazaar.id ? bazaar : listed));
  });
}

export function removeListedBazaar(queryClient: QueryClient, bazaarId: string): void {
  queryClient.setQueryData<Bazaar[]>(BAZAAR_LIST_QUERY_KEY, (bazaars) =>
    bazaars?.filter(({ id }) => id !== bazaarId),
  );
}
