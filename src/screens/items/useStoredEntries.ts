import { useBazaarId } from '../../hooks/useBazaar';
import { useDraft } from '../../hooks/useDraft';
import type { ItemEntry } from './itemEntry.model';

export interface StoredEntries {
  /** Oldest first, for all vendors of the bazaar. */
  entries: ItemEntry[];
  addEntry: (entry: ItemEntry) => void;
  removeEntry: (entryId: string) => void;
}

/** Keeps entered items on the device until the server has saved them. */
export function useStoredEntries(): StoredEntries {
  const { draft = [], updateDraft } = useDraft<ItemEntry[]>(`itemEntries.${useBazaarId()}`);

  function addEntry(entry: ItemEntry): void {
    updateDraft((entries = []) => [...entries, entry]);
  }

  function removeEntry(entryId: string): void {
    updateDraft((entries = []) => entries.filter(({ id }) => id !== entryId));
  }

  return { entries: draft, addEntry, removeEntry };
}
