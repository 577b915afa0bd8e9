import type { RootState } from '../storage/store';
import type { SellingBlock } from './types';

/** Returns why the register of the bazaar cannot sell at `now`, or `null` when it can. */
export function selectSellingBlock(
  state: RootState,
  bazaarId: string,
  now: number,
): SellingBlock | null {
  const bazaar = state.session.selectedBazaar;
  const register = state.registers[bazaarId];
  if (bazaar?.id !== bazaarId || bazaar.role === 'helper') {
    return 'wrongRole';
  }
  if (bazaar.status === 'closed' || bazaar.status === 'settled') {
    return 'bazaarClosed';
  }
  // An offline device cannot learn that the bazaar opened, so it relies on the start time.
  const isPresumedOpen = !state.syncStatus.isOnline && now >= Date.parse(bazaar.startsAt);
  if (bazaar.status === 'setup' && !isPresumedOpen) {
    return 'bazaarNotOpen';
  }
  if (register?.isClosedByUser) {
    return 'registerClosed';
  }
  return register?.isSellingAcknowledged ? null : 'awaitingServer';
}
