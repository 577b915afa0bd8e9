import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isServerUnreachable } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isReadOnly` marks a mutation that changes no data, such as a download or a dry run. */
    mutationMeta: { isReadOnly?: boolean };
  }
}

const WRITE_RETRY_COUNT = 2;

interface QueryClientOptions {
  onWriteSucceeded: () => void;
  /** Called once for a write, before its first retry. */
  onWriteRetrying: () => void;
}

export function shouldRetryWrite(failureCount: number, error: Error): boolean {
  return failureCount < WRITE_RETRY_COUNT && isServerUnreachable(error);
}

export function createQueryClient(options: QueryClientOptions): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // `always`, because the connectivity status can be wrong and must not hold a request back.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: {
        networkMode: 'always',
        gcTime: 0,
        retry: (failureCount, error): boolean => {
          const shouldRetry = shouldRetryWrite(failureCount, error);
          if (shouldRetry && failureCount === 0) {
            options.onWriteRetrying();
          }
          return shouldRetry;
        },
      },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation): void => {
        if (!mutation.meta?.isReadOnly) {
          void queryClient.invalidateQueries();
          options.onWriteSucceeded();
        }
      },
    }),
  });
  return queryClient;
}

/**
 * Refetches the visible queries under a key prefix. One that is in flight finishes first: cancelling it
 * at every change would let a slow query never finish, and joining it could return older data.
 */
export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) {
    void Promise.allSettled([query.promise]).then(() =>
      queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      ),
    );
  }
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'idle' });
}
