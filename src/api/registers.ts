import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import { listRegisters, type RegisterDetail } from './generated';
import { fetchAllPages, MAX_PAGE_SIZE } from './pagination';
import { getBazaarQueryKey } from './queryKeys';

/** A heartbeat causes no live event, so the list is polled. */
const POLL_INTERVAL_MS = 5000;

export function useRegisterList(): UseQueryResult<RegisterDetail[]> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'registers'),
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        listRegisters({
          client,
          path: { bazaarId },
          query: { limit: MAX_PAGE_SIZE, cursor },
          signal,
        }),
      ),
    // Without data, each poll would replace the error state with the skeleton.
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL_MS : false),
    // The dashboard stays mounted behind the other tabs.
    subscribed: useIsFocused(),
  });
}
