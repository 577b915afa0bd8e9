import type { CatalogPage } from '../api/generated';
import type { SqlDatabase } from '../services/types';
import type { DownloadCursor } from './downloadCursors';
import { normalizeSearchText } from './searchText';

// Each statement stores all rows of a page atomically. The join yields no row after a resync or a
// sign-out has superseded the download.
const PAGE_ROWS = `
  FROM download_cursors CROSS JOIN json_each($rows)
  WHERE bazaar_id = $bazaarId AND generation = $generation`;

const UPSERT_VENDORS = `
  INSERT OR REPLACE INTO vendors (bazaar_id, generation, id, number, name, search_text, is_deleted)
  SELECT bazaar_id, generation, value ->> 'id', value ->> 'number', value ->> 'name',
    value ->> 'searchText', coalesce(value ->> 'isDeleted', 0)
  ${PAGE_ROWS}`;

const UPSERT_ITEMS = `
  INSERT OR REPLACE INTO items (bazaar_id, generation, id, code, description, size, price_cents,
    status, sold_at, sold_device_name, search_text, is_deleted)
  SELECT bazaar_id, generation, value ->> 'id', value ->> 'code', value ->> 'description',
    value ->> 'size', value ->> 'priceCents', value ->> 'status', value ->> 'soldAt',
    value ->> 'soldDeviceName', value ->> 'searchText', coalesce(value ->> 'isDeleted', 0)
  ${PAGE_ROWS}`;

export async function saveCatalogPage(
  database: SqlDatabase,
  cursor: DownloadCursor,
  page: Pick<CatalogPage, 'vendors' | 'items'>,
): Promise<void> {
  async function upsertRows(sql: string, rows: object[]): Promise<void> {
    if (rows.length > 0) {
      await database.runStatement(sql, {
        $bazaarId: cursor.bazaarId,
        $generation: cursor.generation,
        $rows: JSON.stringify(rows),
      });
    }
  }

  await upsertRows(
    UPSERT_VENDORS,
    page.vendors.map((vendor) => ({
      ...vendor,
      searchText: normalizeSearchText(`${vendor.number} ${vendor.name}`),
    })),
  );
  await upsertRows(
    UPSERT_ITEMS,
    page.items.map((item) => ({
      ...item,
      searchText: normalizeSearchText(`${item.code} ${item.description} ${item.size ?? ''}`),
    })),
  );
}

/**
 * Deletes the rows that a download of the whole catalog did not bring again. A superseded download
 * deletes nothing, because its later pages were not saved.
 */
export async function deleteEarlierGenerations(
  database: SqlDatabase,
  cursor: DownloadCursor,
): Promise<void> {
  for (const table of ['items', 'vendors']) {
    await database.runStatement(
      `DELETE FROM ${table} WHERE bazaar_id = $bazaarId AND generation < $generation
         AND $generation = (SELECT generation FROM download_cursors WHERE bazaar_id = $bazaarId)`,
      { $bazaarId: cursor.bazaarId, $generation: cursor.generation },
    );
  }
}

/** The foreign keys cascade to the vendors and items. The sale history stays. */
export function deleteCatalog(database: SqlDatabase, bazaarId: string): Promise<void> {
  return database.runStatement('DELETE FROM download_cursors WHERE bazaar_id = $bazaarId', {
    $bazaarId: bazaarId,
  });
}

export function deleteAllCatalogs(database: SqlDatabase): Promise<void> {
  return database.runStatement('DELETE FROM download_cursors');
}
