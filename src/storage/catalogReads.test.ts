import { openSqlJsDatabase } from '../../dev/testing/sqlJsDatabase';
import { hasVendor, queryItems, queryVendors } from './catalogReads';
import { saveCatalogPage } from './catalogWrites';
import { migrateDatabase } from './databaseMigrations';
import { ensureDownloadCursor, resetDownloadCursor } from './downloadCursors';

const scope = { bazaarId: 'bazaar-1', ownSaleTimes: new Map(), registerName: 'Stage' };
const allRows = { offset: 0, limit: 100 };

function createItem(code, description, fields) {
  return { id: `item-${code}`, code, description, priceCents: 450, status: 'labeled', ...fields };
}

async function openCatalog() {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  const cursor = await ensureDownloadCursor(database, scope.bazaarId);
  await saveCatalogPage(database, cursor, {
    vendors: [
      { id: 'vendor-42', number: 42, name: 'Jörg Müller' },
      { id: 'vendor-7', number: 7, name: 'Mia' },
      { id: 'vendor-8', number: 8, name: 'Deleted', isDeleted: true },
    ],
    items: [
      createItem('0042017', 'Regenjacke gelb', { size: '104' }),
      createItem('0042018', 'JÄCKCHEN weiß', { status: 'sold' }),
      createItem('0042019', 'Jacke', { isDeleted: true }),
      createItem('0007001', 'Jacke 100% Wolle'),
    ],
  });
  return { database, cursor };
}

it('returns an item with its vendor', async () => {
  const { database } = await openCatalog();

  const actual = await queryItems(database, scope, { code: '0042017' }, allRows);

  expect(actual).toEqual([
    {
      ...createItem('0042017', 'Regenjacke gelb', { size: '104' }),
      vendorId: 'vendor-42',
      vendorNumber: 42,
      vendorName: 'Jörg Müller',
      soldAt: null,
      soldDeviceName: null,
    },
  ]);
});

it.each([
  [{}, ['0007001', '0042017', '0042018']],
  [{ vendorNumber: 42, search: 'jacke' }, ['0042017']],
  [{ search: 'jäckchen WEISS' }, ['0042018']],
  [{ search: '104 gelb' }, ['0042017']],
  [{ search: '%' }, ['0007001']],
  [{ search: "' OR 1 --" }, []],
  [{ vendorId: 'vendor-7' }, ['0007001']],
  [{ status: 'sold' }, ['0042018']],
  [{ code: '0042019' }, []],
])('the filter %j selects %j', async (filter, expected) => {
  const { database } = await openCatalog();

  const actual = (await queryItems(database, scope, filter, allRows)).map(({ code }) => code);

  expect(actual).toEqual(expected);
});

it("returns no other bazaar's item", async () => {
  const { database } = await openCatalog();

  expect(await queryItems(database, { ...scope, bazaarId: 'bazaar-2' }, {}, allRows)).toEqual([]);
});

it("counts an item of the register's own sale as sold", async () => {
  const { database } = await openCatalog();
  const ownSaleTimes = new Map([['item-0042017', '2027-03-13T09:47:00Z']]);

  const actual = await queryVendors(database, { ...scope, ownSaleTimes }, 'muller');

  expect(actual).toMatchObject([
    { number: 42, itemCounts: { registered: 0, labeled: 0, sold: 2, withdrawn: 0 } },
  ]);
});

it('hasVendor returns false for a deleted vendor', async () => {
  const { database } = await openCatalog();

  expect(await hasVendor(database, scope.bazaarId, 8)).toBe(false);
});

it('ignores a page of a download that a resync superseded', async () => {
  const { database, cursor } = await openCatalog();
  await resetDownloadCursor(database, scope.bazaarId);

  await saveCatalogPage(database, cursor, { vendors: [], items: [createItem('0007002', 'Hat')] });

  expect(await queryItems(database, scope, { code: '0007002' }, allRows)).toEqual([]);
});
