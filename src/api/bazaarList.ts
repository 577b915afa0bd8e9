import type { ApiClient } from './apiClient';
import { listBazaars, type Bazaar } from './generated';
import { fetchAllPages, MAX_PAGE_SIZE } from './pagination';

export function fetchBazaarList(client: ApiClient): Promise<Bazaar[]> {
  return fetchAllPages((cursor) =>
    listBazaars({ client, query: { limit: MAX_PAGE_SIZE, cursor } }),
  );
}
