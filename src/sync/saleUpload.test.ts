import { createDeferred } from '../../dev/testing/deferred';
import { POLL_DELAY_MS, setUpTestRegisters } from '../../dev/testing/testRegister';
import { selectQueueStatus } from '../storage/selectors';
import { retrySale } from './saleUpload';

const startRegister = setUpTestRegisters();

describe('a reachable server', () => {
  it('receives a completed sale, which the history then shows as synced', async () => {
    const register = await startRegister();

    const saleId = await register.sellItems('0042017', '0042018');
    await register.waitUntilSynced();

    expect(register.server.records.sales).toMatchObject([{ id: saleId, totalCents: 750 }]);
    expect(await register.findSale(saleId)).toMatchObject({ syncState: 'synced' });
  });

  it('receives the sales of an offline register in order after it reconnects', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);
    const expected = [
      await register.sellItems(),
      await register.sellItems(),
      await register.sellItems(),
    ];

    register.services.network.setOffline(false);
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual(expected);
  });

  it('accepts a sale from before the close that is uploaded after it', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);
    const saleId = await register.sellItems('0042017');
    const closedAt = new Date(register.clock.now() + 5 * 60_000).toISOString();
    register.server.updateBazaar(register.bazaar.id, { status: 'closed', closedAt });

    register.clock.advanceTime(10 * 60_000);
    register.services.network.setOffline(false);
    await register.waitUntilSynced();

    expect(register.server.records.sales).toMatchObject([{ id: saleId, syncState: 'synced' }]);
  });
});

describe('a transient failure', () => {
  it('gives one sale when the response is dropped after the commit', async () => {
    const register = await startRegister();
    register.server.dropResponses('POST /sales');
    const saleId = await register.sellItems('0042017');
    await register.waitUntil(() => register.serverSaleIds.length === 1, 0);

    register.server.clearFaults();
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual([saleId]);
    expect(await register.findSale(saleId)).toMatchObject({ syncState: 'synced' });
  });

  it('is retried with no further connectivity event and no poll', async () => {
    const register = await startRegister();
    const maxRetryDelayMs = 4000;
    register.services.network.setOffline(true);
    const saleId = await register.sellItems();
    register.server.dropRequests('POST /sales');
    register.services.network.setOffline(false);
    await register.waitUntil(() => register.server.getRequests('POST /sales').length >= 2, 2000);

    register.server.clearFaults();
    await register.waitUntilSynced(maxRetryDelayMs);

    expect(register.serverSaleIds).toEqual([saleId]);
  });

  const loginPage = { contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' };
  it.each([
    ['408', { status: 408, body: { status: 408, code: 'malformed_request' } }],
    ['429', { status: 429, body: { status: 429, code: 'rate_limited' } }],
    ['503', { status: 503, body: { status: 503, code: 'service_unavailable' } }],
    ['a login page with 200', { ...loginPage, status: 200 }],
    ['a login page with 401', { ...loginPage, status: 401 }],
    ['a login page with 409', { ...loginPage, status: 409 }],
    ['JSON of another server', { status: 200, body: { success: true } }],
    ['an empty 204', { status: 204 }],
  ])('keeps the sale pending after %s, and retries it', async (_name, reply) => {
    const register = await startRegister();
    register.server.interceptCalls('POST /sales', reply);
    const saleId = await register.sellItems();
    await register.waitUntil(() => register.state.syncStatus.notices.includes('uploadFailed'), 0);

    register.server.clearFaults();
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual([saleId]);
  });

  it('adds one notice and one error report for repeated failures', async () => {
    const register = await startRegister();
    register.server.refuseCalls('POST /sales', 503, 'service_unavailable');

    await register.sellItems();
    await register.waitUntil(
      () => register.server.getRequests('POST /sales').length >= 10,
      POLL_DELAY_MS,
    );

    expect(register.state.syncStatus.notices).toEqual(['uploadFailed']);
    expect(register.services.errorReporter.reportError.mock.calls).toEqual([
      [expect.any(Error), 'saleUpload'],
    ]);
  });

  it('leaves the sale in the queue when the history write fails', async () => {
    const register = await startRegister();
    await register.device.database.executeScript('PRAGMA query_only = ON');

    const saleId = await register.sellItems();
    await register.waitUntil(() => register.state.syncStatus.notices.includes('uploadFailed'));

    expect(register.state.queue).toMatchObject([{ sale: { id: saleId } }]);
  });
});

describe('a refused sale', () => {
  async function rejectSale(register) {
    register.server.refuseCalls('POST /sales', 422, 'validation_failed');
    const saleId = await register.sellItems();
    await register.waitUntil(() => selectQueueStatus(register.state).rejectedCount === 1);
    register.server.clearFaults();
    return saleId;
  }

  /** The server rejects the second of four sales. */
  async function uploadWithRejection() {
    const register = await startRegister();
    const { server, services } = register;
    services.network.setOffline(true);
    const [saleA, saleB, saleC] = [
      await register.sellItems(),
      await register.sellItems(),
      await register.sellItems(),
    ];
    server.seedSale(register.bazaar.id, [register.boots], { id: saleB });
    const release = createDeferred();
    server.delayCalls('POST /sales', release.promise);
    services.network.setOffline(false);
    await register.waitUntil(() => server.getRequests('POST /sales').length === 1);

    const saleD = await register.sellItems();
    release.resolve();
    await register.waitUntil(() => register.state.queue.length === 1);
    return { register, rejectedSaleId: saleB, acceptedSaleIds: [saleA, saleC, saleD] };
  }

  it('does not block the sales after it', async () => {
    const { register, acceptedSaleIds } = await uploadWithRejection();

    expect(register.serverSaleIds.slice(1)).toEqual(acceptedSaleIds);
  });

  it('stays in the queue with its rejection code', async () => {
    const { register, rejectedSaleId } = await uploadWithRejection();

    expect(await register.findSale(rejectedSaleId)).toMatchObject({
      syncState: 'pending',
      rejectionCode: 'sale_id_reused',
    });
  });

  it('is not sent again by itself, even after a restart', async () => {
    const register = await startRegister();
    await rejectSale(register);

    await register.restartApp();
    const expected = [await register.sellItems()];
    await register.waitUntil(() => register.state.queue.length === 1);

    expect(register.serverSaleIds).toEqual(expected);
  });

  it('is sent again when the user retries it', async () => {
    const register = await startRegister();
    const saleId = await rejectSale(register);

    retrySale(register.device, saleId);
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual([saleId]);
  });
});

describe('a pause', () => {
  it.each([
    ['helper', 'forbidden'],
    [null, 'notFound'],
  ])(
    'keeps the sale while the role is %s, and ends when the role returns',
    async (role, reason) => {
      const register = await startRegister();
      const { server, services, bazaar } = register;
      services.network.setOffline(true);
      const saleId = await register.sellItems();
      server.setRole(bazaar.id, role);
      services.network.setOffline(false);
      await register.waitUntil(() => register.state.syncStatus.pauseReasons[bazaar.id] === reason);

      server.setRole(bazaar.id, 'cashier');
      await register.waitUntilSynced(POLL_DELAY_MS);

      expect(register.serverSaleIds).toEqual([saleId]);
    },
  );

  it('keeps a sale from before the opening until the bazaar opens', async () => {
    const register = await startRegister({ status: 'setup', startsAt: '2020-01-01T09:00:00Z' });
    register.services.network.setOffline(true);
    const saleId = await register.sellItems();
    register.services.network.setOffline(false);
    await register.waitUntil(
      () => selectQueueStatus(register.state).pauseReason === 'bazaarNotOpen',
    );

    register.server.updateBazaar(register.bazaar.id, { status: 'open' });
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual([saleId]);
  });
});
