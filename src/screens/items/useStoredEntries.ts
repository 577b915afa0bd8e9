import { useDraft } from '../../hooks/useDraft';
import type { ItemEntry } from './itemEntry.model';

export interface StoredEntries {
  /** Oldest first. */
  entries: ItemEntry[];
  addEntry: (entry: ItemEntry) => void;
  markEntrySent: (entryId: string) => void;
  removeEntry: (entryId: string) => void;
}

/** Keeps the user's entered items, of all bazaars, on the device until the server has saved them. */
export function useStoredEntries(): StoredEntries {
  const { draft = [], updateDraft } = useDraft<ItemEntry[]>('itemEntries');

  function addEntry(entry: ItemEntry): void {
    updateDraft((entries = []) => [...entries, entry]);
  }

  function markEntrySent(entryId: string): void {
    updateDraft((entries = []) =>
      entries.map((entry) => (entry.id === entryId ? { ...entry, isSent: true } : entry)),
    );
  }

  function removeEntry(entryId: string): void {
    updateDraft((entries = []) => entries.filter(({ id }) => id !== entryId));
  }

  return { entries: draft, addEntry, markEntrySent, removeEntry };
}
