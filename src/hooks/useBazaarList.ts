import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchBazaarList } from '../api/bazaarList';
import type { Bazaar } from '../api/generated';
import { BAZAAR_LIST_QUERY_KEY } from '../api/queryKeys';
import { useApiClient } from './useApiClient';

export function useBazaarList(): UseQueryResult<Bazaar[]> {
  const client = useApiClient();
  return useQuery({ queryKey: BAZAAR_LIST_QUERY_KEY, queryFn: () => fetchBazaarList(client) });
}
