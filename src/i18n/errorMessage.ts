import { i18n } from '.';
import { getErrorCode, getErrorKind } from '../api/apiError';

/** Returns the user-facing message for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (getErrorKind(error) === 'network') {
    return i18n.t('errors:network');
  }
  const code = getErrorCode(error);
  // A newer server can send a code that this release has no message for.
  const defaultValue = i18n.t('errors:unknown');
  return code === undefined ? defaultValue : i18n.t(`errors:codes.${code}`, { defaultValue });
}
