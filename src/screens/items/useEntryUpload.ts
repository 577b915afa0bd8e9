import { useEffect, useEffectEvent, useState } from 'react';

import { isTransientError } from '../../api/apiError';
import type { Item } from '../../api/generated';
import { useCreateItems } from '../../api/items';
import { useServices } from '../../context/ServicesContext';
import { useAuth } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildBatch, type ItemEntry } from './itemEntry.model';
import { useStoredEntries, type StoredEntries } from './useStoredEntries';

const RETRY_DELAY_MS = 30_000;

export interface EntryQueue extends Omit<StoredEntries, 'markEntrySent'> {
  /** The errors of the entries that the server refused, by entry id. The upload skips these. */
  refusals: Partial<Record<string, unknown>>;
  /** A transient error has stopped the upload. */
  isPaused: boolean;
  /** Resumes the upload, and sends the refused entries again. */
  retryUpload: () => void;
  /** The item with the highest code of the last upload, once that has succeeded. */
  lastItem: Item | undefined;
}

/** Uploads the stored entries one at a time, so that item numbers follow the order of input. */
export function useEntryUpload(): EntryQueue {
  const { entries, addEntry, markEntrySent, removeEntry } = useStoredEntries();
  const { clock } = useServices();
  const createItems = useCreateItems();
  const isOnline = useIsOnline();
  const userId = useAuth().user?.id;
  const [refusals, setRefusals] = useState<EntryQueue['refusals']>({});
  const [isPaused, setIsPaused] = useState(false);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [previousUserId, setPreviousUserId] = useState(userId);
  const nextEntry = isPaused ? undefined : entries.find(({ id }) => !(id in refusals));

  function retryUpload(): void {
    setRefusals({});
    setIsPaused(false);
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    setIsPaused(isPaused && !isOnline);
  }
  if (userId !== previousUserId) {
    setPreviousUserId(userId);
    retryUpload();
  }

  async function uploadEntry(entry: ItemEntry): Promise<void> {
    markEntrySent(entry.id);
    try {
      await createItems.mutateAsync({ bazaarId: entry.bazaarId, items: buildBatch(entry) });
      removeEntry(entry.id);
    } catch (error) {
      if (isTransientError(error)) {
        setIsPaused(true);
      } else {
        setRefusals((previous) => ({ ...previous, [entry.id]: error }));
      }
    }
  }

  const uploadNextEntry = useEffectEvent(() => {
    if (nextEntry) {
      void uploadEntry(nextEntry);
    }
  });

  useEffect(() => {
    uploadNextEntry();
  }, [nextEntry?.id]);

  useEffect(() => {
    if (!isPaused || !isOnline) {
      return undefined;
    }
    return clock.startTimer(() => {
      setIsPaused(false);
    }, RETRY_DELAY_MS);
  }, [isPaused, isOnline, clock]);

  function enqueueEntry(entry: ItemEntry): void {
    addEntry(entry);
    if (isOnline) {
      setIsPaused(false);
    }
  }

  return {
    entries,
    addEntry: enqueueEntry,
    removeEntry,
    refusals,
    isPaused,
    retryUpload,
    lastItem: createItems.data?.at(-1),
  };
}
