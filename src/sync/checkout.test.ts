import { createDeferred } from '../../dev/testing/deferred';
import { setUpTestRegisters } from '../../dev/testing/testRegister';
import { openStore } from '../storage/store';
import { selectNextUpload } from './saleUpload';

const startRegister = setUpTestRegisters();

async function startWithCart() {
  const register = await startRegister();
  await register.cart.addItem('0042017');
  return register;
}

it('records the total, the tendered amount, the change and the cashier', async () => {
  const register = await startWithCart();

  const { saleId } = await register.cart.completeSale(1000);

  const expected = {
    totalCents: 450,
    tenderedCents: 1000,
    changeCents: 550,
    cashierId: register.server.seedUser().user.id,
  };
  expect(await register.findSale(saleId)).toMatchObject(expected);
});

it('has the sale and the empty cart in storage when it reports completion', async () => {
  const register = await startWithCart();
  register.services.network.setOffline(true);

  const { saleId } = await register.cart.completeSale(450);
  register.services.keyValueStorage.setWriteFault('fail');

  const actual = (await openStore(register.services.keyValueStorage)).store.getState();
  expect(actual.queue).toMatchObject([{ sale: { id: saleId } }]);
  expect(actual.carts).toEqual({});
});

it('refuses an amount below the total', async () => {
  const register = await startWithCart();

  expect(await register.cart.completeSale(440)).toEqual({ outcome: 'insufficientAmount' });
});

it('records one sale for a double tap', async () => {
  const register = await startWithCart();

  const actual = await Promise.all([
    register.cart.completeSale(450),
    register.cart.completeSale(450),
  ]);

  expect(actual).toMatchObject([{ outcome: 'completed' }, { outcome: 'emptyCart' }]);
});

it('refuses a cart that was filled before the bazaar closed', async () => {
  const register = await startWithCart();
  register.server.updateBazaar(register.bazaar.id, { status: 'closed' });
  await register.waitUntil(() => register.sellingBlock);

  expect(await register.cart.completeSale(450)).toEqual({
    outcome: 'blocked',
    reason: 'bazaarClosed',
  });
});

describe('when the storage write fails', () => {
  it('reports the failure, keeps the cart and records nothing', async () => {
    const register = await startWithCart();
    const expectedLines = register.cartLines;
    register.services.keyValueStorage.setWriteFault('fail');

    const actual = await register.cart.completeSale(450);

    expect(actual).toEqual({ outcome: 'storageFailed' });
    expect(register.cartLines).toEqual(expectedLines);
    expect(register.state.queue).toEqual([]);
    expect(register.state.registers[register.bazaar.id].saleCount).toBe(0);
  });

  it('gives one sale when the cashier tries again', async () => {
    const register = await startWithCart();
    register.services.keyValueStorage.setWriteFault('fail');
    await register.cart.completeSale(450);
    register.services.keyValueStorage.setWriteFault(null);

    const { saleId } = await register.cart.completeSale(450);
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual([saleId]);
  });
});

describe('while the storage write is in progress', () => {
  async function startSlowSale() {
    const register = await startWithCart();
    const write = createDeferred();
    register.services.keyValueStorage.setWriteFault(write.promise);
    const completion = register.cart.completeSale(450);
    await register.waitUntil(() => register.state.queue.length === 1);
    return { register, completion, finishWrite: write.resolve };
  }

  it('does not upload the sale', async () => {
    const { register } = await startSlowSale();

    expect(selectNextUpload(register.state)).toBeUndefined();
  });

  it('still shows the cart', async () => {
    const { register } = await startSlowSale();

    expect(register.cartLines).toMatchObject([{ item: { code: '0042017' } }]);
  });

  it('puts a scan into the next cart', async () => {
    const { register, completion, finishWrite } = await startSlowSale();

    const scan = register.cart.addItem('0042018');
    finishWrite();
    await Promise.all([completion, scan]);

    expect(register.cartLines).toMatchObject([{ item: { code: '0042018' } }]);
  });
});
