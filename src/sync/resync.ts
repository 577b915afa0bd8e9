import { headHealth } from '../api/generated';
import { resetDownloadCursor } from '../storage/downloadCursors';
import { requeueSales } from '../storage/queueSlice';
import { resetHistory } from '../storage/saleHistory';
import type { SyncContext } from './types';

/** Marks the catalog for replacement, and queues every sale that this device recorded again. */
export async function startResync(context: SyncContext, bazaarId: string): Promise<void> {
  const { database, store, events, registerMutex } = context;
  await registerMutex.runExclusive(async () => {
    await resetDownloadCursor(database, bazaarId);
    store.dispatch(requeueSales(await resetHistory(database, bazaarId)));
  });
  events.emit('resyncStarted');
  events.emit('salesChanged');
}

/** Rejects when the server is unreachable, since every sale would then show as unsynced. */
export async function resyncSelectedBazaar(context: SyncContext): Promise<void> {
  await headHealth({ client: context.client });
  const bazaar = context.store.getState().session.selectedBazaar;
  if (bazaar) {
    await startResync(context, bazaar.id);
  }
}
