import { getErrorCode, getErrorKind } from '../api/apiError';
import type { Bazaar } from '../api/generated';
import type { PauseReason } from '../storage/types';

/** Classifies the errors that last until the user, the role or the bazaar's status changes. */
export function getPauseReason(error: unknown): PauseReason | undefined {
  const kind = getErrorKind(error);
  if (kind === 'unauthorized' || kind === 'forbidden' || kind === 'notFound') {
    return kind;
  }
  return getErrorCode(error) === 'bazaar_not_open' ? 'bazaarNotOpen' : undefined;
}

export function canUploadSales(bazaar: Bazaar): boolean {
  return bazaar.role !== 'helper' && bazaar.status !== 'setup';
}
