import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import { getReports, type Reports } from './generated';
import { getBazaarQueryKey } from './queryKeys';

/** `date` is one day as `YYYY-MM-DD`, or `undefined` for the whole bazaar. */
export function useReports(date: string | undefined): UseQueryResult<Reports> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'reports', { date }),
    queryFn: async ({ signal }) =>
      (await getReports({ client, path: { bazaarId }, query: { date }, signal })).data,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
