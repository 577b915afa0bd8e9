import type { ReactNode } from 'react';

import type { QueryStatus } from '../../types/queryStatus';
import { PendingState } from './PendingState';

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error state or data. A failed refresh keeps the data on screen. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return <PendingState query={query} skeleton={skeleton} />;
}
