import { useEffect, useEffectEvent, useState } from 'react';

import { isTransientError } from '../../api/apiError';
import { useCreateItems } from '../../api/items';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildBatch, type ItemEntry } from './itemEntry.model';
import { useStoredEntries, type StoredEntries } from './useStoredEntries';

export interface EntryQueue extends StoredEntries {
  /** The errors of the entries that the server refused, by entry id. The upload skips these. */
  refusals: Partial<Record<string, unknown>>;
  /** A transient error has stopped the upload. */
  isPaused: boolean;
  resumeUpload: () => void;
  /** The highest code of the last upload, once that has succeeded. */
  lastCode: string | undefined;
}

/** Uploads the stored entries one at a time, so that item numbers follow the order of input. */
export function useEntryQueue(): EntryQueue {
  const { entries, addEntry, removeEntry } = useStoredEntries();
  const createItems = useCreateItems();
  const isOnline = useIsOnline();
  const [refusals, setRefusals] = useState<EntryQueue['refusals']>({});
  const [isPaused, setIsPaused] = useState(false);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const nextEntry = isPaused ? undefined : entries.find(({ id }) => !(id in refusals));
  const lastCode = createItems.data?.at(-1)?.code;

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    setIsPaused(isPaused && !isOnline);
  }

  async function uploadEntry(entry: ItemEntry): Promise<void> {
    try {
      await createItems.mutateAsync(buildBatch(entry));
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

  function resumeUpload(): void {
    setIsPaused(false);
  }

  function enqueueEntry(entry: ItemEntry): void {
    addEntry(entry);
    if (isOnline) {
      resumeUpload();
    }
  }

  return {
    entries,
    addEntry: enqueueEntry,
    removeEntry,
    refusals,
    isPaused,
    resumeUpload,
    lastCode,
  };
}
