import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../types';

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('tagtill.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = {}): Promise<void> => {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = {}) => database.getAllAsync(sql, parameters),
  };
}
