import type { ReactElement } from 'react';

import { ErrorState } from '../common/ErrorState';
import { SkeletonRows } from '../common/Skeleton';
import type { QueryStatus } from '../common/StaleDataBanner';
import { StackScreen } from './StackScreen';

interface PendingScreenProps {
  title: string;
  query: QueryStatus;
}

/** The loading and error states of a stack screen whose header or form needs the loaded record. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  return (
    <StackScreen title={title}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonRows />}
    </StackScreen>
  );
}
