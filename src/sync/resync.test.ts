import { POLL_DELAY_MS, setUpTestRegisters } from '../../dev/testing/testRegister';
import { selectBazaar } from './bazaarSelection';
import { resyncSelectedBazaar } from './resync';

const startRegister = setUpTestRegisters();

it('uploads every recorded sale again when a heartbeat finds fewer on the server', async () => {
  const register = await startRegister();
  const expected = [await register.sellItems(), await register.sellItems()];
  await register.waitUntilSynced();

  register.server.records.sales.pop();
  await register.waitUntil(() => register.serverSaleIds.length === 2, POLL_DELAY_MS);

  expect(register.serverSaleIds).toEqual(expected);
});

it('uploads the missing sales of a closed bazaar that is not selected', async () => {
  const register = await startRegister();
  const { server, bazaar } = register;
  const expected = [await register.sellItems()];
  await register.waitUntilSynced();
  server.updateBazaar(bazaar.id, { status: 'closed' });
  await register.waitUntil(
    () => !register.state.registers[bazaar.id].acknowledgedHeartbeat.isSelling,
  );
  selectBazaar(register.device, server.seedBazaar());

  server.records.sales.pop();
  await register.waitUntil(() => register.serverSaleIds.length === 1, POLL_DELAY_MS);

  expect(register.serverSaleIds).toEqual(expected);
});

it('sends a sale with the same body as its first upload', async () => {
  const register = await startRegister();
  await register.sellItems('0042017');
  await register.waitUntilSynced();

  await resyncSelectedBazaar(register.device);
  await register.waitUntilSynced();

  const [expected, actual] = register.server.getRequests('POST /sales');
  expect(actual.body).toEqual(expected.body);
});

it('does not upload a replacement sale, which the server recorded', async () => {
  const register = await startRegister();
  const saleId = await register.sellItems('0042017');
  await register.waitUntilSynced();
  register.server.voidSale(saleId, [{ id: 'line-1', vendorNumber: 42, priceCents: 100 }]);
  await register.waitUntil(async () => (await register.findSale(saleId)).status === 'voided');

  await resyncSelectedBazaar(register.device);
  await register.waitUntilSynced();

  const actual = register.server.getRequests('POST /sales').map(({ body }) => body.id);
  expect(actual).toEqual([saleId, saleId]);
});

it("replaces the catalog when the server's version went back", async () => {
  const register = await startRegister();
  const { records } = register.server;

  records.items.pop();
  records.bazaars[0].version -= 1;
  await register.waitUntil(async () => !(await register.findItem('0042018')), POLL_DELAY_MS);

  expect(await register.findItem('0042017')).toMatchObject({ description: 'Jacket' });
});

it('keeps selling from the old catalog until the new one has arrived', async () => {
  const register = await startRegister();
  register.server.dropRequests('GET /bazaars/:bazaarId/catalog');

  await resyncSelectedBazaar(register.device);
  register.services.network.setOffline(true);

  expect(await register.cart.addItem('0042017')).toMatchObject({ outcome: 'added' });
});

it('does not start offline', async () => {
  const register = await startRegister();
  await register.sellItems();
  await register.waitUntilSynced();
  register.services.network.setOffline(true);

  await expect(resyncSelectedBazaar(register.device)).rejects.toMatchObject({ kind: 'network' });
  expect(register.state.queue).toEqual([]);
});
