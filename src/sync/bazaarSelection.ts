import { v4 as generateUuid } from 'uuid';

import type { Bazaar } from '../api/generated';
import { changeRegister, ensureRegister } from '../storage/registersSlice';
import { setSelectedBazaar } from '../storage/sessionSlice';
import { setPauseReason } from '../storage/syncStatusSlice';
import type { SyncContext } from './types';

export function getSelectedBazaar(context: SyncContext): Bazaar | null {
  return context.store.getState().session.selectedBazaar;
}

export function canActivateRegister(bazaar: Bazaar): boolean {
  return bazaar.role !== 'helper' && (bazaar.status === 'setup' || bazaar.status === 'open');
}

/** Selects a bazaar, or stores a later record of the selected one. */
export function selectBazaar(context: SyncContext, bazaar: Bazaar | null): void {
  const { store, events } = context;
  const previous = getSelectedBazaar(context);
  store.dispatch(setSelectedBazaar(bazaar));
  if (!bazaar) {
    return;
  }
  const { id: bazaarId, role, status } = bazaar;
  if (role !== 'helper') {
    store.dispatch(ensureRegister({ bazaarId, id: generateUuid() }));
  }
  const isActive = canActivateRegister(bazaar) && !store.getState().syncStatus.isSigningOut;
  store.dispatch(changeRegister({ bazaarId, changes: { isActive } }));
  if (previous?.id !== bazaarId || previous.role !== role || previous.status !== status) {
    store.dispatch(setPauseReason({ bazaarId, reason: undefined }));
  }
  events.emit('bazaarReceived', bazaar);
}

/** Stores the bazaar that a write returned, unless a later version has arrived meanwhile. */
export function storeBazaar(context: SyncContext, bazaar: Bazaar): void {
  const selected = getSelectedBazaar(context);
  if (selected?.id === bazaar.id && selected.version <= bazaar.version) {
    selectBazaar(context, bazaar);
  }
}
