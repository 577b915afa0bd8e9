import type { Sale } from '../api/generated';
import type { SqlDatabase, SqlParameters } from '../services/types';
import type { LocalSale, RecordedSale } from './types';

export interface HistoryEntry {
  /** Stored with the first entry for a sale id, and never replaced. */
  recordedSale: RecordedSale;
  serverSale: Sale;
}

interface HistoryRow extends Pick<
  LocalSale,
  'status' | 'syncState' | 'conflictReason' | 'replacesSaleId'
> {
  saleJson: string;
}

/** A sale's state never goes back to an earlier version, so responses can arrive in any order. */
export function saveHistoryEntries(database: SqlDatabase, entries: HistoryEntry[]): Promise<void> {
  const rows = entries.map(({ recordedSale, serverSale }) => ({
    ...serverSale,
    lines: undefined,
    recordedSale,
  }));
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return database.runStatement(
    `INSERT INTO sales
       (id, bazaar_id, sale_json, status, sync_state, conflict_reason, replaces_sale_id, version)
     SELECT value ->> 'id', value ->> 'bazaarId', value -> 'recordedSale', value ->> 'status',
       value ->> 'syncState', value ->> 'conflictReason', value ->> 'replacesSaleId',
       value ->> 'version'
     FROM json_each($rows) WHERE true
     ON CONFLICT (id) DO UPDATE SET status = excluded.status, sync_state = excluded.sync_state,
       conflict_reason = excluded.conflict_reason, version = excluded.version
     WHERE excluded.version >= sales.version`,
    { $rows: JSON.stringify(rows) },
  );
}

/** Returns the sales in the order in which they entered the history. */
async function querySales(
  database: SqlDatabase,
  condition: string,
  parameters: SqlParameters,
): Promise<LocalSale[]> {
  const rows = await database.queryRows<HistoryRow>(
    `SELECT sale_json AS saleJson, status, sync_state AS syncState,
       conflict_reason AS conflictReason, replaces_sale_id AS replacesSaleId
     FROM sales WHERE ${condition} ORDER BY position`,
    parameters,
  );
  return rows.map(({ saleJson, ...state }) => ({
    ...(JSON.parse(saleJson) as RecordedSale),
    ...state,
    rejectionCode: null,
  }));
}

export function listHistorySales(database: SqlDatabase, bazaarId: string): Promise<LocalSale[]> {
  return querySales(database, 'bazaar_id = $bazaarId', { $bazaarId: bazaarId });
}

export async function findHistorySale(
  database: SqlDatabase,
  saleId: string,
): Promise<LocalSale | null> {
  const sales = await querySales(database, 'id = $saleId', { $saleId: saleId });
  return sales.at(0) ?? null;
}

export function listSalesNewerThanCatalog(
  database: SqlDatabase,
  bazaarId: string,
): Promise<LocalSale[]> {
  return querySales(
    database,
    `bazaar_id = $bazaarId AND status = 'completed' AND version >
       coalesce((SELECT catalog_version FROM download_cursors WHERE bazaar_id = $bazaarId), -1)`,
    { $bazaarId: bazaarId },
  );
}

/**
 * Discards what the history knows from the server's version sequence, which a restored backup
 * repeats: the replacement sales and the versions. Returns the sales that this device recorded.
 */
export async function resetHistory(
  database: SqlDatabase,
  bazaarId: string,
): Promise<RecordedSale[]> {
  const parameters = { $bazaarId: bazaarId };
  await database.runStatement(
    'DELETE FROM sales WHERE bazaar_id = $bazaarId AND replaces_sale_id IS NOT NULL',
    parameters,
  );
  await database.runStatement(
    'UPDATE sales SET version = 0 WHERE bazaar_id = $bazaarId',
    parameters,
  );
  const rows = await database.queryRows<Pick<HistoryRow, 'saleJson'>>(
    `SELECT sale_json AS saleJson FROM sales
     WHERE bazaar_id = $bazaarId AND replaces_sale_id IS NULL ORDER BY position`,
    parameters,
  );
  return rows.map(({ saleJson }) => JSON.parse(saleJson) as RecordedSale);
}
