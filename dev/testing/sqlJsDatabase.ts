import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlParameters } from '../../src/services/types';

/** Opens an empty in-memory SQLite database. Like the device's, it answers asynchronously. */
export async function openSqlJsDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();

  async function queryRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    await Promise.resolve();
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: async (sql): Promise<void> => {
      await Promise.resolve();
      database.exec(sql);
    },
    runStatement: async (sql, parameters): Promise<void> => {
      await queryRows(sql, parameters);
    },
    queryRows,
  };
}
