import { getCatalog, type Bazaar, type CatalogPage } from '../api/generated';
import { deleteEarlierGenerations, saveCatalogPage } from '../storage/catalogWrites';
import {
  ensureDownloadCursor,
  saveCatalogVersion,
  type DownloadCursor,
} from '../storage/downloadCursors';
import { setDownloadProgress } from '../storage/syncStatusSlice';
import { startResync } from './resync';
import type { SyncContext } from './types';

/** A page of 5,000 items has about 200 KB after compression. */
const PAGE_TIMEOUT_MS = 30_000;

async function fetchCatalogPage(
  context: SyncContext,
  cursor: DownloadCursor,
  pageCursor?: string,
): Promise<CatalogPage> {
  const { data: page } = await getCatalog({
    client: context.client,
    path: { bazaarId: cursor.bazaarId },
    query: { sinceVersion: cursor.catalogVersion ?? undefined, cursor: pageCursor },
    timeout: PAGE_TIMEOUT_MS,
  });
  return page;
}

/** Downloads the changes since the stored version, or else the whole catalog. */
export async function downloadCatalog(context: SyncContext, bazaar: Bazaar): Promise<void> {
  const { database, store, events } = context;
  const cursor = await ensureDownloadCursor(database, bazaar.id);
  if (cursor.catalogVersion === bazaar.version) {
    return;
  }
  const isWholeCatalog = cursor.catalogVersion === null;

  function reportProgress(progress: number | undefined): void {
    if (isWholeCatalog) {
      store.dispatch(setDownloadProgress({ bazaarId: bazaar.id, progress }));
    }
  }

  try {
    reportProgress(0);
    let page: CatalogPage | null = await fetchCatalogPage(context, cursor);
    // The server read the first page's version before any row, so this cursor misses no change.
    const { version, totalItemCount = 0 } = page;
    if (version < (cursor.catalogVersion ?? 0)) {
      await startResync(context, bazaar.id);
      return;
    }

    let savedItemCount = 0;
    while (page) {
      await saveCatalogPage(database, cursor, page);
      savedItemCount += page.items.length;
      reportProgress(savedItemCount < totalItemCount ? savedItemCount / totalItemCount : 1);
      page =
        page.nextCursor === null ? null : await fetchCatalogPage(context, cursor, page.nextCursor);
    }
    if (isWholeCatalog) {
      await deleteEarlierGenerations(database, cursor);
    }
    await saveCatalogVersion(database, cursor, version);
    events.emit('catalogChanged');
  } finally {
    reportProgress(undefined);
  }
}
