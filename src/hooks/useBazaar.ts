import type { Bazaar } from '../api/generated';
import type { RootState } from '../storage/store';
import { useAppSelector } from './useAppSelector';

function selectCurrentBazaar(state: RootState): Bazaar | null {
  return state.session.selectedBazaar ?? state.syncStatus.lastSelectedBazaar;
}

/** Returns the selected bazaar, or the last selected one while its screens are closing. */
export function useBazaar(): Bazaar {
  const bazaar = useAppSelector(selectCurrentBazaar);
  if (!bazaar) {
    throw new Error('useBazaar must be called after a bazaar was selected');
  }
  return bazaar;
}

/** Unlike `useBazaar`, does not render again when the bazaar's version rises. */
export function useBazaarId(): string {
  const bazaarId = useAppSelector((state) => selectCurrentBazaar(state)?.id);
  if (bazaarId === undefined) {
    throw new Error('useBazaarId must be called after a bazaar was selected');
  }
  return bazaarId;
}
