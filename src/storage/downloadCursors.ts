import type { SqlDatabase } from '../services/types';

/** How far this device has downloaded a bazaar. A `null` version means that nothing is. */
export interface DownloadCursor {
  bazaarId: string;
  /** Rises with each resync. A write that carries an earlier generation has no effect. */
  generation: number;
  catalogVersion: number | null;
  historyVersion: number | null;
}

export async function ensureDownloadCursor(
  database: SqlDatabase,
  bazaarId: string,
): Promise<DownloadCursor> {
  const parameters = { $bazaarId: bazaarId };
  const cursors = await database.queryRows<DownloadCursor>(
    `SELECT bazaar_id AS bazaarId, generation, catalog_version AS catalogVersion,
       history_version AS historyVersion
     FROM download_cursors WHERE bazaar_id = $bazaarId`,
    parameters,
  );
  if (cursors.length > 0) {
    return cursors[0];
  }
  await database.runStatement(
    'INSERT INTO download_cursors (bazaar_id) VALUES ($bazaarId)',
    parameters,
  );
  return { bazaarId, generation: 0, catalogVersion: null, historyVersion: null };
}

export function saveCatalogVersion(
  database: SqlDatabase,
  cursor: DownloadCursor,
  version: number,
): Promise<void> {
  return database.runStatement(
    `UPDATE download_cursors SET catalog_version = $version, is_catalog_complete = 1
     WHERE bazaar_id = $bazaarId AND generation = $generation`,
    { $bazaarId: cursor.bazaarId, $generation: cursor.generation, $version: version },
  );
}

export function saveHistoryVersion(
  database: SqlDatabase,
  cursor: DownloadCursor,
  version: number,
): Promise<void> {
  return database.runStatement(
    `UPDATE download_cursors SET history_version = $version
     WHERE bazaar_id = $bazaarId AND generation = $generation`,
    { $bazaarId: cursor.bazaarId, $generation: cursor.generation, $version: version },
  );
}

/** The stored catalog stays usable until the next download has replaced it. */
export function resetDownloadCursor(database: SqlDatabase, bazaarId: string): Promise<void> {
  return database.runStatement(
    `UPDATE download_cursors
     SET generation = generation + 1, catalog_version = NULL, history_version = NULL
     WHERE bazaar_id = $bazaarId`,
    { $bazaarId: bazaarId },
  );
}

export async function isCatalogComplete(database: SqlDatabase, bazaarId: string): Promise<boolean> {
  const rows = await database.queryRows(
    'SELECT 1 FROM download_cursors WHERE bazaar_id = $bazaarId AND is_catalog_complete',
    { $bazaarId: bazaarId },
  );
  return rows.length > 0;
}
