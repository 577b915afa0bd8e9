import { setUpTestRegisters } from '../../dev/testing/testRegister';
import {
  ensureDownloadCursor,
  isCatalogComplete,
  resetDownloadCursor,
} from '../storage/downloadCursors';
import { downloadCatalog } from './catalogDownload';
import { findCatalogItem } from './itemLookup';

const startRegister = setUpTestRegisters();

function createItem(code) {
  return { id: `item-${code}`, code, description: 'Hat', priceCents: 100, status: 'labeled' };
}

/** Serves a bazaar that is not selected, so that only the test downloads its two pages. */
async function startWithTwoPages(secondReply) {
  const { server, device } = await startRegister();
  const bazaar = server.seedBazaar();
  const firstPage = {
    version: 7,
    totalItemCount: 2,
    vendors: [],
    items: [createItem('0001001')],
    nextCursor: 'next',
  };
  server.seedResponse(`GET /bazaars/${bazaar.id}/catalog`, ({ query }) =>
    query.cursor ? secondReply : { body: firstPage },
  );
  return { device, bazaar };
}

const secondPage = { version: 9, vendors: [], items: [createItem('0001002')], nextCursor: null };

it("stores the first page's version after the last page", async () => {
  const { device, bazaar } = await startWithTwoPages({ body: secondPage });

  await downloadCatalog(device, bazaar);

  expect(await ensureDownloadCursor(device.database, bazaar.id)).toMatchObject({
    catalogVersion: 7,
  });
});

it('reports the progress of the first download', async () => {
  const { device, bazaar } = await startWithTwoPages({ body: secondPage });
  const actual = new Set();
  device.store.subscribe(() =>
    actual.add(device.store.getState().syncStatus.downloadProgress[bazaar.id]),
  );

  await downloadCatalog(device, bazaar);

  expect(actual).toEqual(new Set([0, 0.5, 1, undefined]));
});

it('does not count an interrupted download as a catalog', async () => {
  const { device, bazaar } = await startWithTwoPages({
    status: 502,
    contentType: 'text/html',
    body: '',
  });

  await expect(downloadCatalog(device, bazaar)).rejects.toMatchObject({ kind: 'network' });

  expect(await isCatalogComplete(device.database, bazaar.id)).toBe(false);
});

it('keeps the old catalog when a second resync supersedes the download of the first', async () => {
  const { device, server } = await startRegister();
  const bazaar = server.seedBazaar();
  const { id } = server.seedItem(bazaar.id);
  await downloadCatalog(device, bazaar);
  await resetDownloadCursor(device.database, bazaar.id);

  const download = downloadCatalog(device, bazaar);
  await resetDownloadCursor(device.database, bazaar.id);
  await download;

  expect(await findCatalogItem(device, bazaar.id, '0001001')).toMatchObject({ id });
});

it('asks only for the changes after the first download', async () => {
  const register = await startRegister();
  const expected = String(register.server.records.bazaars[0].version);

  register.server.updateItem(register.jacket.id, { priceCents: 500 });
  await register.waitUntil(async () => (await register.findItem('0042017')).priceCents === 500);

  const actual = register.server.getRequests('GET /bazaars/:bazaarId/catalog')[1].query
    .sinceVersion;
  expect(actual).toBe(expected);
});
