import type { ReactNode } from 'react';

import type { QueryStatus } from '../../types/queryStatus';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface PendingStateProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** Renders the error state or the skeleton of a query that has no data. */
export function PendingState({ query, skeleton = <SkeletonRows /> }: PendingStateProps): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
