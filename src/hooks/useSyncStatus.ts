import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { useDevice } from '../context/DeviceContext';
import { selectQueueStatus, type QueueStatus } from '../storage/selectors';
import { resyncSelectedBazaar } from '../sync/resync';
import { useAppSelector } from './useAppSelector';
import { useIsOnline } from './useIsOnline';

interface SyncStatus extends QueueStatus {
  isOnline: boolean;
  /** Resolves once the resync has started. Rejects with `ApiError` when the device is offline. */
  resyncBazaar: () => Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const device = useDevice();
  return {
    ...useAppSelector(selectQueueStatus, shallowEqual),
    isOnline: useIsOnline(),
    resyncBazaar: useCallback(() => resyncSelectedBazaar(device), [device]),
  };
}
