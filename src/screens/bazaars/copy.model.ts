import type { Bazaar } from '../../api/generated';
import { createDefaultSchedule, moveSchedule, type Schedule } from './bazaar.model';

export interface CopyFormValues extends Schedule {
  name: string;
  includeTeam: boolean;
  includeVendors: boolean;
  includeUnsoldItems: boolean;
  openImmediately: boolean;
}

/** Returns why the unsold items cannot be carried over, or `null` if they can. */
export function getCarryOverBlock(source: Bazaar): 'notOpened' | 'alreadyCarried' | null {
  if (source.status === 'setup') {
    return 'notOpened';
  }
  return source.nextBazaarId === undefined ? null : 'alreadyCarried';
}

/** A shop's next period starts now with its stock. Any other copy starts in setup, with no items. */
export function createCopyValues(source: Bazaar, nowMs: number): CopyFormValues {
  const isNextPeriod = source.type === 'second_hand_shop' && getCarryOverBlock(source) === null;
  const startsAt = isNextPeriod
    ? new Date(nowMs).toISOString()
    : createDefaultSchedule(nowMs, source.timeZone).startsAt;

  return {
    ...moveSchedule(source, startsAt),
    name: '',
    includeTeam: true,
    includeVendors: true,
    includeUnsoldItems: isNextPeriod,
    openImmediately: isNextPeriod,
  };
}
