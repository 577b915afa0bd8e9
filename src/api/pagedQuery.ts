import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListPage } from './pagination';

interface PagedQueryOptions<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: Page }>;
}

function mergePages<Page extends ListPage>({ pages }: InfiniteData<Page>): Page {
  return pages.reduce((merged, page) => ({ ...page, data: [...merged.data, ...page.data] }));
}

/**
 * Reads a list route page by page. The result is one page that holds all loaded rows, and it stays
 * in place while the rows for a new `queryKey` load.
 */
export function usePagedQuery<Page extends ListPage>({
  queryKey,
  fetchPage,
}: PagedQueryOptions<Page>): UseInfiniteQueryResult<Page> {
  return useInfiniteQuery({
    queryKey,
    // Hidden screens stay mounted, and would refetch every loaded page after each live event.
    subscribed: useIsFocused(),
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}
