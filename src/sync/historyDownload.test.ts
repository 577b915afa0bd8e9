import { setUpTestRegisters } from '../../dev/testing/testRegister';
import { listLocalSales } from './localSales';

const startRegister = setUpTestRegisters();

/** Another register sells 0042017, while this one sells it offline together with 0009001. */
async function startWithConflict() {
  const register = await startRegister();
  const { server, services, bazaar } = register;
  const bike = server.seedItem(bazaar.id, { code: '0009001', priceCents: 2000 });
  await register.waitUntil(() => register.findItem('0009001'));
  services.network.setOffline(true);
  const firstSale = server.seedSale(bazaar.id, [register.jacket]);
  const saleId = await register.sellItems('0042017', '0009001');
  services.network.setOffline(false);
  await register.waitUntilSynced();
  return { register, bike, firstSale, saleId };
}

it('marks a sale as a conflict when another register sold its item first', async () => {
  const { register, saleId } = await startWithConflict();

  expect(await register.findSale(saleId)).toMatchObject({
    syncState: 'conflict',
    conflictReason: 'item_already_sold',
  });
});

it('adds a notice for a conflict', async () => {
  const { register } = await startWithConflict();

  expect(register.state.syncStatus.notices).toContain('saleInConflict');
});

it('downloads the resolution of a conflict whose other sale was voided', async () => {
  const { register, firstSale, saleId } = await startWithConflict();

  register.server.voidSale(firstSale.id);
  await register.waitUntil(async () => (await register.findSale(saleId)).syncState === 'synced');

  expect(await register.findSale(saleId)).toMatchObject({
    status: 'completed',
    conflictReason: null,
  });
});

it('downloads the replacement that keeps the undisputed line', async () => {
  const { register, bike, saleId } = await startWithConflict();

  register.server.voidSale(saleId, [
    { id: 'line-1', itemId: bike.id, vendorNumber: 9, priceCents: 2000 },
  ]);
  await register.waitUntil(async () => (await register.findSale(saleId)).status === 'voided');

  expect(await listLocalSales(register.device, register.bazaar.id)).toMatchObject([
    {
      status: 'completed',
      replacesSaleId: saleId,
      totalCents: 2000,
      lines: [{ item: { code: '0009001' } }],
    },
    { status: 'voided', id: saleId, totalCents: 2450 },
  ]);
  expect(await register.findItem('0009001')).toMatchObject({ status: 'sold' });
});

it('sells an item again after its sale was voided', async () => {
  const register = await startRegister();
  const saleId = await register.sellItems('0042017');
  await register.waitUntilSynced();

  register.server.voidSale(saleId);
  await register.waitUntil(async () => (await register.findItem('0042017')).status === 'labeled');

  expect(await register.cart.addItem('0042017')).toMatchObject({ outcome: 'added' });
});

it('lists synced and pending sales together, newest first', async () => {
  const register = await startRegister();
  const olderSaleId = await register.sellItems();
  await register.waitUntilSynced();
  register.services.network.setOffline(true);
  const newerSaleId = await register.sellItems();

  expect(await listLocalSales(register.device, register.bazaar.id)).toMatchObject([
    { id: newerSaleId, syncState: 'pending' },
    { id: olderSaleId, syncState: 'synced' },
  ]);
});
