import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchBazaarList } from '../api/bazaarList';
import type { Bazaar } from '../api/generated';
import { BAZAAR_LIST_QUERY_KEY, PERSISTED_QUERY_OPTIONS } from '../api/queryKeys';
import { useApiClient } from './useApiClient';

export function useBazaarList(): UseQueryResult<Bazaar[]> {
  const client = useApiClient();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: BAZAAR_LIST_QUERY_KEY,
    queryFn: () => fetchBazaarList(client),
  });
}
