import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import { listAuditEvents, type AuditEventList } from './generated';
import { usePagedQuery } from './pagedQuery';
import { getBazaarQueryKey } from './queryKeys';

export function useAuditEventList(): UseInfiniteQueryResult<AuditEventList> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return usePagedQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'auditEvents'),
    fetchPage: (cursor, signal) =>
      listAuditEvents({ client, path: { bazaarId }, query: { cursor }, signal }),
  });
}
