import { findHistorySale, listHistorySales } from '../storage/saleHistory';
import { selectBazaarQueue, selectConfirmedQueue } from '../storage/selectors';
import type { LocalSale, QueueEntry } from '../storage/types';
import type { SyncContext } from './types';

// A sale enters the history before it leaves the queue, so both functions read the queue first.

function convertQueueEntry({ sale, rejectionCode }: QueueEntry): LocalSale {
  return {
    ...sale,
    status: 'completed',
    syncState: 'pending',
    conflictReason: null,
    replacesSaleId: null,
    rejectionCode,
  };
}

/** Returns this register's sales, newest first. */
export async function listLocalSales(context: SyncContext, bazaarId: string): Promise<LocalSale[]> {
  const queuedSales = selectBazaarQueue(context.store.getState(), bazaarId).map(convertQueueEntry);
  const queuedIds = new Set(queuedSales.map(({ id }) => id));
  const historySales = await listHistorySales(context.database, bazaarId);
  return [...historySales.filter(({ id }) => !queuedIds.has(id)), ...queuedSales]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .reverse();
}

export async function findLocalSale(
  context: SyncContext,
  saleId: string,
): Promise<LocalSale | null> {
  const entry = selectConfirmedQueue(context.store.getState()).find(
    ({ sale }) => sale.id === saleId,
  );
  return entry ? convertQueueEntry(entry) : findHistorySale(context.database, saleId);
}
