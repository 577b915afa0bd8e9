import type { ReactElement } from 'react';

import type { QueryStatus } from '../../types/queryStatus';
import { PendingState } from '../common/PendingState';
import { StackScreen } from './StackScreen';

interface PendingScreenProps {
  title: string;
  query: QueryStatus;
}

/** The loading and error states of a stack screen whose header or form needs the loaded record. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  return (
    <StackScreen title={title}>
      <PendingState query={query} />
    </StackScreen>
  );
}
