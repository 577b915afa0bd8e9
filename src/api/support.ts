import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { createSupportMessage, deleteSupportMessage, listSupportMessages } from './generated';
import type { SupportMessage, SupportMessageCreate } from './generated';
import { fetchAllPages, MAX_PAGE_SIZE } from './pagination';

export function useSupportMessages(): UseQueryResult<SupportMessage[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['supportMessages'],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        listSupportMessages({ client, query: { cursor, limit: MAX_PAGE_SIZE }, signal }),
      ),
  });
}

export function useSendSupportMessage(): UseMutationResult<unknown, Error, SupportMessageCreate> {
  const client = useApiClient();
  return useMutation({ mutationFn: (body) => createSupportMessage({ client, body }) });
}

export function useDeleteSupportMessage(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  return useMutation({ mutationFn: (id) => deleteSupportMessage({ client, path: { id } }) });
}
