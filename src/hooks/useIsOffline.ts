import { getErrorKind } from '../api/apiError';
import { useIsOnline } from './useIsOnline';

/** Whether the device is offline, or the request behind `queryError` got no response. */
export function useIsOffline(queryError: unknown): boolean {
  const isOnline = useIsOnline();
  return !isOnline || getErrorKind(queryError) === 'network';
}
