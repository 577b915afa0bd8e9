import { listSales, type Bazaar, type Sale, type SaleLine } from '../api/generated';
import { fetchAllPages, MAX_PAGE_SIZE } from '../api/pagination';
import { ensureDownloadCursor, saveHistoryVersion } from '../storage/downloadCursors';
import { saveHistoryEntries } from '../storage/saleHistory';
import type { CartLine, RecordedSale } from '../storage/types';
import type { SyncContext } from './types';

function convertServerLine(line: SaleLine): CartLine {
  const { id, itemId, vendorNumber, priceCents, code = '', description = '', size = null } = line;
  const item = itemId === undefined ? null : { id: itemId, code, description, size, priceCents };
  return { id, vendorNumber, priceCents, item };
}

export function convertServerSale(sale: Sale): RecordedSale {
  return {
    id: sale.id,
    bazaarId: sale.bazaarId,
    registerId: sale.registerId,
    cashierId: sale.cashierId,
    createdAt: sale.createdAt,
    totalCents: sale.totalCents,
    tenderedCents: sale.tenderedCents,
    changeCents: sale.changeCents,
    lines: sale.lines.map(convertServerLine),
  };
}

/** Downloads the voids, resolved conflicts and replacements among this register's sales. */
export async function downloadHistory(context: SyncContext, bazaar: Bazaar): Promise<void> {
  const { client, database, store, events } = context;
  const register = store.getState().registers[bazaar.id];
  if (bazaar.role === 'helper' || !register || register.saleCount === 0) {
    return;
  }
  const cursor = await ensureDownloadCursor(database, bazaar.id);
  if (cursor.historyVersion === bazaar.version) {
    return;
  }

  const newestFirst = await fetchAllPages((pageCursor) =>
    listSales({
      client,
      path: { bazaarId: bazaar.id },
      query: {
        registerId: register.id,
        sinceVersion: cursor.historyVersion ?? undefined,
        limit: MAX_PAGE_SIZE,
        cursor: pageCursor,
      },
    }),
  );
  if (newestFirst.length > 0) {
    const entries = newestFirst
      .map((serverSale) => ({ recordedSale: convertServerSale(serverSale), serverSale }))
      .reverse();
    await saveHistoryEntries(database, entries);
    events.emit('salesChanged');
  }
  await saveHistoryVersion(database, cursor, bazaar.version);
}
