import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';
import type { QueryStatus } from './StaleDataBanner';

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error state or data. A failed refresh keeps the data on screen. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
