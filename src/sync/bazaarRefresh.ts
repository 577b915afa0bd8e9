import { v4 as generateUuid } from 'uuid';

import { getErrorKind } from '../api/apiError';
import { fetchBazaarList } from '../api/bazaarList';
import { getBazaar, type Bazaar } from '../api/generated';
import { deleteCatalog } from '../storage/catalogWrites';
import { changeRegister, ensureRegister } from '../storage/registersSlice';
import { setSelectedBazaar } from '../storage/sessionSlice';
import { addNotice, setPauseReason } from '../storage/syncStatusSlice';
import type { SyncContext } from './types';
import { canUploadSales } from './uploadPause';

function getSelectedBazaar(context: SyncContext): Bazaar | null {
  return context.store.getState().session.selectedBazaar;
}

function canActivateRegister(bazaar: Bazaar): boolean {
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

export async function refreshSelectedBazaar(context: SyncContext): Promise<void> {
  const { client, store, events } = context;
  const before = getSelectedBazaar(context);
  if (!before) {
    return;
  }
  try {
    const { data: bazaar } = await getBazaar({ client, path: { bazaarId: before.id } });
    if (getSelectedBazaar(context) !== before || bazaar.id !== before.id) {
      storeBazaar(context, bazaar);
    } else if (JSON.stringify(bazaar) !== JSON.stringify(before)) {
      // The response is newer than `before` even with a lower version, as after a restored backup.
      selectBazaar(context, bazaar);
      events.emit('serverDataChanged', bazaar.id);
    }
  } catch (error) {
    if (getErrorKind(error) !== 'notFound') {
      throw error;
    }
    if (getSelectedBazaar(context)?.id === before.id) {
      selectBazaar(context, null);
      store.dispatch(addNotice('membershipEnded'));
      events.emit('membershipEnded', before.id);
      await deleteCatalog(context.database, before.id);
    }
  }
}

/** Lets the registers and queues of the other bazaars learn of a close or a new role. */
export async function refreshAllBazaars(context: SyncContext): Promise<void> {
  const { client, store, events } = context;
  if (!store.getState().session.user) {
    return;
  }
  for (const bazaar of await fetchBazaarList(client)) {
    if (canUploadSales(bazaar)) {
      store.dispatch(setPauseReason({ bazaarId: bazaar.id, reason: undefined }));
    }
    if (bazaar.id !== getSelectedBazaar(context)?.id) {
      if (!canActivateRegister(bazaar)) {
        store.dispatch(changeRegister({ bazaarId: bazaar.id, changes: { isActive: false } }));
      }
      events.emit('bazaarReceived', bazaar);
    }
  }
}
