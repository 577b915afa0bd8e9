import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { LOCAL_QUERY_PREFIX } from '../../api/queryKeys';
import { useBazaar } from '../../hooks/useBazaar';
import { useFindItem } from '../../hooks/useLocalCatalog';
import type { ItemLookupResult } from '../../sync/types';

/** Looks `code` up, offline too, and follows the item's later changes. */
export function useItemLookup(code: string | null): UseQueryResult<ItemLookupResult> {
  const bazaar = useBazaar();
  const findItem = useFindItem();
  return useQuery({
    queryKey: [...LOCAL_QUERY_PREFIX, bazaar.id, 'itemLookup', code],
    queryFn: code === null ? skipToken : (): Promise<ItemLookupResult> => findItem(code),
    gcTime: 0,
  });
}
