import type { KeyValueStorage } from '../../src/services/types';

/** An operation fails, or waits until the promise settles. */
type StorageFault = 'fail' | Promise<unknown> | null;

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  setReadFault: (fault: StorageFault) => void;
  setWriteFault: (fault: StorageFault) => void;
}

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  const faults: Record<'read' | 'write', StorageFault> = { read: null, write: null };

  async function applyFault(operation: 'read' | 'write'): Promise<void> {
    if ((await faults[operation]) === 'fail') {
      throw new Error(`The storage ${operation} failed, as set by a fault`);
    }
  }

  return {
    entries,
    getItem: async (key): Promise<string | null> => {
      await applyFault('read');
      return entries.get(key) ?? null;
    },
    setItem: async (key, value): Promise<void> => {
      await applyFault('write');
      entries.set(key, value);
    },
    removeItem: async (key): Promise<void> => {
      await applyFault('write');
      entries.delete(key);
    },
    setReadFault: (fault): void => {
      faults.read = fault;
    },
    setWriteFault: (fault): void => {
      faults.write = fault;
    },
  };
}
