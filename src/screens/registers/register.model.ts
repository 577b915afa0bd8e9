import type { RegisterDetail } from '../../api/generated';

/** Returns the registers that may still hold sales, except those of `ignoredIds`. */
export function getIncompleteRegisters(
  registers: readonly RegisterDetail[],
  ignoredIds: readonly string[] = [],
): RegisterDetail[] {
  return registers.filter(({ id, isSyncComplete }) => !isSyncComplete && !ignoredIds.includes(id));
}
