import { openSqlJsDatabase } from '../../dev/testing/sqlJsDatabase';
import { migrateDatabase } from './databaseMigrations';
import storedStateV1 from './fixtures/storedStateV1.json';
import { findHistorySale, saveHistoryEntries } from './saleHistory';

const recordedSale = storedStateV1.queue[0].sale;
const serverSale = { ...recordedSale, status: 'completed', syncState: 'synced', version: 5 };

async function saveEntriesInOrder(...entries) {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  for (const entry of entries) {
    await saveHistoryEntries(database, [{ recordedSale, serverSale, ...entry }]);
  }
  return findHistorySale(database, recordedSale.id);
}

it('keeps a void when an older upload response arrives after it', async () => {
  const actual = await saveEntriesInOrder(
    { serverSale: { ...serverSale, status: 'voided', version: 6 } },
    { serverSale },
  );

  expect(actual.status).toBe('voided');
});

it('keeps the lines as the register recorded them', async () => {
  const actual = await saveEntriesInOrder(
    { recordedSale },
    { recordedSale: { ...recordedSale, lines: [] } },
  );

  expect(actual.lines).toEqual(recordedSale.lines);
});
