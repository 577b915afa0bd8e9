import { POLL_DELAY_MS, setUpTestRegisters } from '../../dev/testing/testRegister';
import { storeBazaar } from './bazaarSelection';

const startRegister = setUpTestRegisters();

it('finds a change through the poll when no live event announces it', async () => {
  const register = await startRegister();
  register.server.records.events.all.clear();

  register.server.updateBazaar(register.bazaar.id, { status: 'closed' });
  await register.waitUntil(() => register.sellingBlock, POLL_DELAY_MS);

  expect(register.sellingBlock).toBe('bazaarClosed');
});

it('deselects the bazaar when the membership ends', async () => {
  const register = await startRegister();

  register.server.setRole(register.bazaar.id, null);
  await register.waitUntil(() => register.state.session.selectedBazaar === null);

  expect(register.state.syncStatus.notices).toEqual(['membershipEnded']);
});

it('deletes the catalog of a bazaar that the user was removed from', async () => {
  const register = await startRegister();

  register.server.setRole(register.bazaar.id, null);
  await register.waitUntil(() => register.state.session.selectedBazaar === null);

  expect(await register.findItem('0042017')).toBeNull();
});

it('lets a helper sell after becoming a cashier', async () => {
  const register = await startRegister({ role: 'helper' });

  register.server.setRole(register.bazaar.id, 'cashier');
  await register.waitUntil(() => register.sellingBlock === null);

  expect(register.serverRegister.isSelling).toBe(true);
});

it('ignores a bazaar record that is older than the stored one', async () => {
  const register = await startRegister();
  register.server.updateBazaar(register.bazaar.id, { status: 'closed' });
  await register.waitUntil(() => register.sellingBlock);

  storeBazaar(register.device, register.bazaar);

  expect(register.sellingBlock).toBe('bazaarClosed');
});

it('is offline while the server is unreachable, although the network is connected', async () => {
  const register = await startRegister();
  register.server.dropRequests('*');
  await register.sellItems();
  await register.waitUntil(() => !register.state.syncStatus.isOnline);

  register.server.clearFaults();
  await register.waitUntilSynced(POLL_DELAY_MS);

  expect(register.state.syncStatus.isOnline).toBe(true);
});
