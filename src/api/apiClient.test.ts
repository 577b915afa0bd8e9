import { startMemoryServer } from '../../dev/memory-server/memoryServer';
import { createApiClient } from './apiClient';
import { getFieldErrors } from './apiError';
import { fetchBazaarList } from './bazaarList';
import { downloadFile, getUploadOptions } from './files';
import { getCurrentUser, getExport, importItems, listVendors } from './generated';

const EXPORT_ROUTE = 'GET /bazaars/:bazaarId/exports/:name';
const path = { bazaarId: 'bazaar-1', name: 'items' };
let server, token, client, onUnauthorized;

beforeEach(async () => {
  server = await startMemoryServer();
  token = server.seedUser().token;
  onUnauthorized = jest.fn();
  client = createApiClient({
    network: { apiUrl: server.url, httpAdapter: 'http' },
    getToken: () => token,
    onUnauthorized,
  });
});

afterEach(() => server.stop());

function downloadExport() {
  return downloadFile('items.csv', (options) => getExport({ client, path, ...options }));
}

it.each([
  [401, 'unauthenticated', 'unauthorized'],
  [403, 'forbidden', 'forbidden'],
  [404, 'not_found', 'notFound'],
  [409, 'item_sold', 'conflict'],
  [413, 'body_too_large', 'invalid'],
  [422, 'validation_failed', 'invalid'],
  [429, 'rate_limited', 'rateLimited'],
  [500, 'internal_error', 'server'],
])('classifies %d %s as %s', async (status, code, kind) => {
  server.refuseCalls('*', status, code);

  await expect(getCurrentUser({ client })).rejects.toMatchObject({ status, code, kind });
});

it('exposes the invalid fields', async () => {
  const expected = [{ field: 'priceCents', code: 'invalid_step' }];
  server.refuseCalls('*', 422, 'validation_failed', { errors: expected });

  expect(await getCurrentUser({ client }).catch(getFieldErrors)).toEqual(expected);
});

it('classifies a timeout as a network error', async () => {
  server.delayCalls('*', new Promise(jest.fn()));

  await expect(getCurrentUser({ client, timeout: 1 })).rejects.toMatchObject({ kind: 'network' });
});

it('does not end a new session for the 401 of the one before it', async () => {
  server.seedResponse('GET /me', () => {
    token = 'new-token';
    return { status: 401, body: { status: 401, code: 'unauthenticated' } };
  });

  await expect(getCurrentUser({ client })).rejects.toThrow('session ended');
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('keeps a search term out of the error message', async () => {
  const actual = await listVendors({ client, path, query: { search: 'Berger' } }).catch(String);

  expect(actual).toMatch(/vendors returned status 404 with not_found$/);
});

it('fetches every page of a list', async () => {
  const expected = Array.from({ length: 201 }, () => server.seedBazaar().id);

  expect((await fetchBazaarList(client)).map(({ id }) => id)).toEqual(expected);
});

describe('a file', () => {
  it('is downloaded byte for byte, with its byte order mark', async () => {
    const body = Buffer.from('\uFEFFGröße');
    server.seedResponse(EXPORT_ROUTE, { contentType: 'text/csv; charset=utf-8', body });

    expect(await downloadExport()).toEqual({
      name: 'items.csv',
      mimeType: 'text/csv',
      bytes: new Uint8Array(body),
    });
  });

  it("that is refused gives the problem's code", async () => {
    server.refuseCalls(EXPORT_ROUTE, 403, 'forbidden');

    await expect(downloadExport()).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is not taken from a Wi-Fi login page', async () => {
    server.interceptCalls('*', { contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' });

    await expect(downloadExport()).rejects.toMatchObject({ kind: 'network' });
  });

  it('is uploaded without the rest of the buffer that it is a view of', async () => {
    const route = 'POST /bazaars/:bazaarId/items/import';
    server.seedResponse(route, { body: {} });
    const bytes = Uint8Array.of(1, 255, 0, 4).subarray(1, 3);

    await importItems({
      client,
      path,
      query: { importId: 'import-1' },
      ...getUploadOptions(bytes),
    });

    expect([...server.getRequests(route)[0].body]).toEqual([255, 0]);
  });
});
