import { useAppSelector } from './useAppSelector';

/** Whether the server is reachable, as far as the device knows. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.syncStatus.isOnline);
}
