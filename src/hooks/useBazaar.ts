import type { Bazaar } from '../api/generated';
import type { RootState } from '../storage/store';
import { useAppSelector } from './useAppSelector';

function selectCurrentBazaar(state: RootState): Bazaar {
  const bazaar = state.session.selectedBazaar ?? state.syncStatus.lastSelectedBazaar;
  if (!bazaar) {
    throw new Error('useBazaar and useBazaarField must be called after a bazaar was selected');
  }
  return bazaar;
}

/** Returns the selected bazaar, or the last selected one while its screens are closing. */
export function useBazaar(): Bazaar {
  return useAppSelector(selectCurrentBazaar);
}

/** Unlike `useBazaar`, does not render again when the bazaar's version rises. */
export function useBazaarField<Key extends keyof Bazaar>(key: Key): Bazaar[Key] {
  return useAppSelector((state) => selectCurrentBazaar(state)[key]);
}

export function useBazaarId(): string {
  return useBazaarField('id');
}
