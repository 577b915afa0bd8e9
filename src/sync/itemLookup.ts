import { ApiError } from '../api/apiError';
import { listItems, type Item } from '../api/generated';
import { queryItems, type CatalogScope } from '../storage/catalogReads';
import { listSalesNewerThanCatalog } from '../storage/saleHistory';
import { selectBazaarQueue, selectRegisterName } from '../storage/selectors';
import type { LocalItem } from '../storage/types';
import type { ItemLookupResult, SyncContext } from './types';

/** A customer waits during this request. */
const LOOKUP_TIMEOUT_MS = 3000;

/**
 * A sale moves from the queue to the history to the catalog. Reading them in that order, with the
 * catalog after this call, cannot miss a sale that moves between two reads.
 */
export async function readCatalogScope(
  context: SyncContext,
  bazaarId: string,
): Promise<CatalogScope> {
  const state = context.store.getState();
  const queuedSales = selectBazaarQueue(state, bazaarId).map(({ sale }) => sale);
  const uploadedSales = await listSalesNewerThanCatalog(context.database, bazaarId);

  const ownSaleTimes = new Map<string, string>();
  for (const sale of [...uploadedSales, ...queuedSales]) {
    for (const { item } of sale.lines) {
      if (item) {
        ownSaleTimes.set(item.id, sale.createdAt);
      }
    }
  }
  const registerName = selectRegisterName(state, context.deviceInfo.suggestedName);
  return { bazaarId, ownSaleTimes, registerName };
}

export async function findCatalogItem(
  context: SyncContext,
  bazaarId: string,
  code: string,
): Promise<LocalItem | null> {
  const scope = await readCatalogScope(context, bazaarId);
  const items = await queryItems(context.database, scope, { code }, { offset: 0, limit: 1 });
  return items.at(0) ?? null;
}

function convertServerItem(item: Item, scope: CatalogScope): LocalItem {
  const ownSaleTime = scope.ownSaleTimes.get(item.id);
  const isSoldHere = ownSaleTime !== undefined;
  return {
    ...item,
    size: item.size ?? null,
    status: isSoldHere ? 'sold' : item.status,
    soldAt: item.soldAt ?? ownSaleTime ?? null,
    soldDeviceName: item.soldDeviceName ?? (isSoldHere ? scope.registerName : null),
  };
}

/** Asks the server for an item that is newer than the catalog. It does not write the catalog. */
export async function fetchServerItem(
  context: SyncContext,
  bazaarId: string,
  code: string,
): Promise<ItemLookupResult> {
  const scope = await readCatalogScope(context, bazaarId);
  try {
    const { data: page } = await listItems({
      client: context.client,
      path: { bazaarId },
      query: { code },
      timeout: LOOKUP_TIMEOUT_MS,
    });
    const item = page.data.at(0);
    return { item: item ? convertServerItem(item, scope) : null, isServerChecked: true };
  } catch (error) {
    if (error instanceof ApiError) {
      return { item: null, isServerChecked: false };
    }
    throw error;
  }
}

export async function findItem(
  context: SyncContext,
  bazaarId: string,
  code: string,
): Promise<ItemLookupResult> {
  const item = await findCatalogItem(context, bazaarId, code);
  return item ? { item, isServerChecked: false } : fetchServerItem(context, bazaarId, code);
}
