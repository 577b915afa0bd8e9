import { createDeferred } from '../../dev/testing/deferred';
import { setUpTestRegisters } from '../../dev/testing/testRegister';

const startRegister = setUpTestRegisters();
const CATALOG_ROUTE = 'GET /bazaars/:bazaarId/catalog';

describe('adding an item', () => {
  it('keeps the order of scans that do not wait for each other, offline too', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);

    await Promise.all([register.cart.addItem('0042018'), register.cart.addItem('0042017')]);

    expect(register.cartLines).toMatchObject([
      { vendorNumber: 42, priceCents: 300, item: { code: '0042018', description: 'Boots' } },
      { vendorNumber: 42, priceCents: 450, item: { code: '0042017', description: 'Jacket' } },
    ]);
  });

  it('refuses the second of two simultaneous scans of one item', async () => {
    const { cart } = await startRegister();

    const actual = await Promise.all([cart.addItem('0042017'), cart.addItem('0042017')]);

    expect(actual).toMatchObject([{ outcome: 'added' }, { outcome: 'alreadyInCart' }]);
  });

  it.each(['sold', 'withdrawn'])(
    'refuses an item that a live event reported as %s',
    async (status) => {
      const register = await startRegister();
      register.server.updateItem(register.jacket.id, { status });
      await register.waitUntil(async () => (await register.findItem('0042017')).status === status);

      expect(await register.cart.addItem('0042017')).toMatchObject({ outcome: status });
      expect(register.cartLines).toEqual([]);
    },
  );

  it("refuses an item of the register's own unsynced sale", async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);
    await register.sellItems('0042017');

    const actual = await register.cart.addItem('0042017');

    const soldAt = new Date(register.clock.now()).toISOString();
    expect(actual).toMatchObject({
      outcome: 'sold',
      item: { soldAt, soldDeviceName: 'Test phone' },
    });
  });

  it('refuses an item of an uploaded sale that is newer than the catalog', async () => {
    const register = await startRegister();
    register.server.dropRequests(CATALOG_ROUTE);
    await register.sellItems('0042017');
    await register.waitUntilSynced();

    expect(await register.cart.addItem('0042017')).toMatchObject({ outcome: 'sold' });
  });
});

describe('a code that the catalog lacks', () => {
  async function startWithNewItem() {
    const register = await startRegister();
    register.server.dropRequests(CATALOG_ROUTE);
    register.server.seedItem(register.bazaar.id, { code: '0042019', priceCents: 800 });
    return register;
  }

  it('is fetched and added when the server has it', async () => {
    const { cart } = await startWithNewItem();

    expect(await cart.addItem('0042019')).toMatchObject({
      outcome: 'added',
      line: { priceCents: 800 },
    });
  });

  it('is refused while its sale on this register is unsynced', async () => {
    const register = await startWithNewItem();
    register.server.dropRequests('POST /sales');
    await register.sellItems('0042019');

    expect(await register.cart.addItem('0042019')).toMatchObject({ outcome: 'sold' });
  });

  it('is unknown and unchecked offline', async () => {
    const { cart, services } = await startWithNewItem();
    services.network.setOffline(true);

    expect(await cart.addItem('0042019')).toEqual({
      outcome: 'unknownCode',
      isServerChecked: false,
    });
  });

  it('is unknown and checked when the server lacks it too', async () => {
    const { cart } = await startRegister();

    expect(await cart.addItem('0042099')).toEqual({
      outcome: 'unknownCode',
      isServerChecked: true,
    });
  });

  it("does not enter the next customer's cart when the response comes after the payment", async () => {
    const register = await startWithNewItem();
    const delayedResponse = createDeferred();
    register.server.delayCalls('GET /bazaars/:bazaarId/items', delayedResponse.promise);

    const slowScan = register.cart.addItem('0042019');
    await register.sellItems('0042017');
    delayedResponse.resolve();

    expect(await slowScan).toMatchObject({ outcome: 'unknownCode' });
    expect(register.cartLines).toEqual([]);
  });
});

describe('a manual line', () => {
  it('needs a confirmation for a vendor number that the catalog lacks', async () => {
    const { cart } = await startRegister();

    expect(await cart.addManualLine({ vendorNumber: 7, priceCents: 300 })).toEqual({
      outcome: 'unknownVendor',
    });
  });

  it('is added for an unknown vendor once confirmed', async () => {
    const register = await startRegister();

    await register.cart.addManualLine({
      vendorNumber: 7,
      priceCents: 300,
      isVendorConfirmed: true,
    });

    expect(register.cartLines).toMatchObject([{ vendorNumber: 7, priceCents: 300, item: null }]);
  });

  it.each([
    [0, 300],
    [10_000, 300],
    [42, 455],
    [42, 0],
    [42, 1_000_000],
    [42, NaN],
  ])(
    'rejects vendor %d at %d cents, which the server would refuse',
    async (vendorNumber, priceCents) => {
      const { cart } = await startRegister();

      await expect(cart.addManualLine({ vendorNumber, priceCents })).rejects.toThrow(RangeError);
    },
  );

  it('is refused as line 1,000', async () => {
    const { cart } = await startRegister();
    const line = { vendorNumber: 42, priceCents: 10, isVendorConfirmed: true };
    await Promise.all(Array.from({ length: 999 }, () => cart.addManualLine(line)));

    expect(await cart.addManualLine(line)).toEqual({ outcome: 'cartFull' });
  });
});

describe('changing a line', () => {
  it('puts a removed line back at its index', async () => {
    const register = await startRegister();
    await Promise.all([register.cart.addItem('0042017'), register.cart.addItem('0042018')]);
    const expected = register.cartLines;

    await register.cart.removeLine(expected[0].id);
    await register.cart.restoreRemovedLine();

    expect(register.cartLines).toEqual(expected);
  });

  it('does not put a removed item back after it was scanned again', async () => {
    const register = await startRegister();
    const { line } = await register.cart.addItem('0042017');
    await register.cart.removeLine(line.id);
    await register.cart.addItem('0042017');

    await register.cart.restoreRemovedLine();

    expect(register.cartLines).toHaveLength(1);
  });

  it('uploads an overridden price', async () => {
    const register = await startRegister({ allowPriceOverride: true });
    const { line } = await register.cart.addItem('0042017');

    await register.cart.setLinePrice(line.id, 400);
    await register.cart.completeSale(400);
    await register.waitUntilSynced();

    expect(register.server.records.sales[0].lines).toMatchObject([
      { code: '0042017', priceCents: 400 },
    ]);
  });
});
