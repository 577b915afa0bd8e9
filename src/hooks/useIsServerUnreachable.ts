import { getErrorKind } from '../api/apiError';
import { useIsOnline } from './useIsOnline';

/** For screens that show the online-needed notice instead of cached data. */
export function useIsServerUnreachable(queryError: unknown): boolean {
  const isOnline = useIsOnline();
  return !isOnline || getErrorKind(queryError) === 'network';
}
