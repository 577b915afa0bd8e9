import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../services/types';

interface ConfirmedStorage extends KeyValueStorage {
  /** Resolves when the last value given to `setItem`, or a later one, is stored; else rejects. */
  confirmLastWrite: () => Promise<void>;
}

/**
 * Wraps the engine for redux-persist, which writes its one key without waiting for the previous
 * write, ignores a failure, and resolves `flush()` regardless. Here writes run one at a time, and
 * each stores the latest value.
 */
export function createConfirmedStorage(storage: KeyValueStorage): ConfirmedStorage {
  const mutex = new Mutex();
  let latestEntry = { key: '', value: '', revision: 0 };
  let storedRevision = 0;

  function confirmLastWrite(): Promise<void> {
    const requiredRevision = latestEntry.revision;
    return mutex.runExclusive(async () => {
      if (storedRevision < requiredRevision) {
        const { key, value, revision } = latestEntry;
        await storage.setItem(key, value);
        storedRevision = revision;
      }
    });
  }

  return {
    ...storage,
    setItem: (key, value): Promise<void> => {
      latestEntry = { key, value, revision: latestEntry.revision + 1 };
      // After a failure, the next `setItem` or `confirmLastWrite` writes again.
      return confirmLastWrite().catch(() => undefined);
    },
    confirmLastWrite,
  };
}
