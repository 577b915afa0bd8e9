import type { SqlDatabase } from '../services/types';

/** The entry at index N converts a database whose `user_version` is N. Only append to this list. */
const MIGRATIONS = [
  `
  CREATE TABLE download_cursors (
    bazaar_id TEXT PRIMARY KEY,
    generation INTEGER NOT NULL DEFAULT 0,
    catalog_version INTEGER,
    history_version INTEGER,
    is_catalog_complete INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE vendors (
    id TEXT PRIMARY KEY,
    bazaar_id TEXT NOT NULL REFERENCES download_cursors ON DELETE CASCADE,
    generation INTEGER NOT NULL,
    number INTEGER NOT NULL,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    is_deleted INTEGER NOT NULL
  );
  CREATE INDEX vendors_by_number ON vendors (bazaar_id, number);

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    bazaar_id TEXT NOT NULL REFERENCES download_cursors ON DELETE CASCADE,
    generation INTEGER NOT NULL,
    code TEXT NOT NULL,
    description TEXT NOT NULL,
    size TEXT,
    price_cents INTEGER NOT NULL,
    status TEXT NOT NULL,
    sold_at TEXT,
    sold_device_name TEXT,
    search_text TEXT NOT NULL,
    is_deleted INTEGER NOT NULL
  );
  CREATE INDEX items_by_code ON items (bazaar_id, code);

  CREATE TABLE sales (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    bazaar_id TEXT NOT NULL,
    sale_json TEXT NOT NULL,
    status TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    conflict_reason TEXT,
    replaces_sale_id TEXT,
    version INTEGER NOT NULL
  );
  CREATE INDEX sales_by_version ON sales (bazaar_id, version);
  `,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  await database.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
  );
  const [{ user_version: storedVersion }] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`);
  }
  if (storedVersion === MIGRATIONS.length) {
    return;
  }

  await database.executeScript('BEGIN');
  try {
    await database.executeScript(
      `${MIGRATIONS.slice(storedVersion).join('')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`,
    );
  } catch (error) {
    await database.executeScript('ROLLBACK');
    throw error;
  }
}
