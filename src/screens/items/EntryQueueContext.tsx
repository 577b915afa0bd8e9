import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { useBazaarId } from '../../hooks/useBazaar';
import { useEntryUpload, type EntryQueue } from './useEntryUpload';

const EntryQueueContext = createContext<EntryQueue | null>(null);

/** Lies above the navigator, so that the upload continues after batch entry has closed. */
export function EntryQueueProvider({ children }: { children: ReactNode }): ReactElement {
  return <EntryQueueContext value={useEntryUpload()}>{children}</EntryQueueContext>;
}

export function useEntryQueue(): EntryQueue {
  const queue = useContext(EntryQueueContext);
  if (!queue) {
    throw new Error('useEntryQueue requires an EntryQueueProvider ancestor');
  }
  return queue;
}

/** Returns the queue with only the entries of the selected bazaar. */
export function useBazaarEntryQueue(): EntryQueue {
  const queue = useEntryQueue();
  const bazaarId = useBazaarId();
  return { ...queue, entries: queue.entries.filter((entry) => entry.bazaarId === bazaarId) };
}
