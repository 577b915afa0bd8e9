import { getErrorKind } from '../api/apiError';
import { fetchBazaarList } from '../api/bazaarList';
import { getBazaar } from '../api/generated';
import { deleteCatalog } from '../storage/catalogWrites';
import { changeRegister } from '../storage/registersSlice';
import { addNotice, setPauseReason } from '../storage/syncStatusSlice';
import {
  canActivateRegister,
  getSelectedBazaar,
  selectBazaar,
  storeBazaar,
} from './bazaarSelection';
import type { SyncContext } from './types';
import { canUploadSales } from './uploadPause';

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

/** Applies the status and role of each bazaar that is not selected to its register and queue. */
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
      if (bazaar.role !== 'helper' && bazaar.status !== 'settled') {
        // Makes a heartbeat due, whose response reveals the sales that a restored backup lacks.
        store.dispatch(
          changeRegister({ bazaarId: bazaar.id, changes: { acknowledgedHeartbeat: null } }),
        );
      }
      events.emit('bazaarReceived', bazaar);
    }
  }
}
