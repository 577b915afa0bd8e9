import { useCallback } from 'react';

import type { Bazaar } from '../api/generated';
import { useDevice } from '../context/DeviceContext';
import { selectBazaar, storeBazaar } from '../sync/bazaarSelection';
import { useAppSelector } from './useAppSelector';

interface BazaarSelection {
  selectedBazaar: Bazaar | null;
  selectBazaar: (bazaar: Bazaar | null) => void;
  /** Takes the response of a write that changed the selected bazaar. */
  storeBazaar: (bazaar: Bazaar) => void;
}

export function useBazaarSelection(): BazaarSelection {
  const device = useDevice();
  return {
    selectedBazaar: useAppSelector((state) => state.session.selectedBazaar),
    selectBazaar: useCallback(
      (bazaar) => {
        selectBazaar(device, bazaar);
      },
      [device],
    ),
    storeBazaar: useCallback(
      (bazaar) => {
        storeBazaar(device, bazaar);
      },
      [device],
    ),
  };
}
