import { openSqlJsDatabase } from '../../dev/testing/sqlJsDatabase';
import { migrateDatabase } from './databaseMigrations';

it('refuses a database from a later release', async () => {
  const database = await openSqlJsDatabase();
  await database.executeScript('PRAGMA user_version = 99');

  await expect(migrateDatabase(database)).rejects.toThrow('received 99');
});

it('leaves nothing of a failed migration, so that it can be repeated', async () => {
  const database = await openSqlJsDatabase();
  await database.executeScript('CREATE TABLE sales (id)');
  await expect(migrateDatabase(database)).rejects.toThrow('already exists');
  await database.executeScript('DROP TABLE sales');

  await migrateDatabase(database);

  expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});
