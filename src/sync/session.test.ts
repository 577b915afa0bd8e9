import { setUpTestRegisters } from '../../dev/testing/testRegister';
import { setDraft } from '../storage/draftsSlice';
import { selectDraftJson } from '../storage/selectors';
import { selectBazaar } from './bazaarSelection';

const startRegister = setUpTestRegisters();

async function expireSession(register) {
  register.server.records.usersByToken.clear();
  register.services.network.setOffline(false);
  register.device.engine.requestSync();
  await register.waitUntil(() => register.state.session.user === null);
}

it('reaches a working register with a stored token and no network', async () => {
  const register = await startRegister();
  register.services.network.setOffline(true);
  await register.restartApp();

  const saleId = await register.sellItems('0042017');

  expect(await register.findSale(saleId)).toMatchObject({ syncState: 'pending', totalCents: 450 });
});

it('starts signed out when the token is missing', async () => {
  const register = await startRegister();
  await register.services.tokenStore.deleteToken();

  await register.restartApp();

  expect(register.state.session).toEqual({ user: null, selectedBazaar: null });
});

it('rejects a wrong password with no notice of an expired session', async () => {
  const register = await startRegister();
  await register.device.session.signOut();

  const actual = register.device.session.signIn({ email: 'user1@example.com', password: 'wrong' });

  await expect(actual).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(register.state.syncStatus.notices).toEqual([]);
});

describe('a 401', () => {
  it('keeps a cart of 120 lines through a restart', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);
    for (let lineIndex = 0; lineIndex < 120; lineIndex += 1) {
      await register.cart.addManualLine({ vendorNumber: 42, priceCents: 10 + lineIndex * 10 });
    }
    const expected = register.cartLines;

    await expireSession(register);
    await register.restartApp();
    await register.signIn();

    expect(register.cartLines).toEqual(expected);
  });

  it('uploads each pending sale once after the next sign-in', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);
    const expected = [await register.sellItems('0042017'), await register.sellItems()];

    await expireSession(register);
    await register.restartApp();
    await register.signIn();
    await register.waitUntilSynced();

    expect(register.serverSaleIds).toEqual(expected);
  });

  it('adds one notice, although several requests receive it', async () => {
    const register = await startRegister();

    await expireSession(register);
    await register.signIn();

    expect(register.state.syncStatus.notices).toEqual(['sessionExpired']);
  });
});

describe('signing out', () => {
  it.each([
    ['the same user', 'user1@example.com', '"text"'],
    ['no other user', 'other@example.com', undefined],
  ])('keeps the drafts for %s', async (_name, email, expected) => {
    const register = await startRegister();
    const { server, device } = register;
    server.seedUser({ email: 'other@example.com' });
    device.store.dispatch(
      setDraft({ userId: server.seedUser().user.id, key: 'support', json: '"text"' }),
    );

    await device.session.signOut();
    await register.signIn('other@example.com');
    await device.session.signOut();
    await register.signIn(email);

    expect(selectDraftJson(register.state, 'support')).toBe(expected);
  });

  it('tells the server that the register stopped selling', async () => {
    const register = await startRegister();

    await register.device.session.signOut();

    expect(register.serverRegister.isSyncComplete).toBe(true);
  });

  it('revokes the session on the server', async () => {
    const register = await startRegister();

    await register.device.session.signOut();

    expect(register.server.records.usersByToken.size).toBe(0);
  });

  it('deletes the stored token', async () => {
    const register = await startRegister();

    await register.device.session.signOut();

    expect(await register.services.tokenStore.readToken()).toBeNull();
  });

  it('deletes the catalog, offline too', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);

    await register.device.session.signOut();

    const actual = await register.device.database.queryRows(
      'SELECT id FROM items UNION SELECT id FROM vendors',
    );
    expect(actual).toEqual([]);
  });

  it("keeps the cart, the sale history and the register's id", async () => {
    const register = await startRegister();
    const saleId = await register.sellItems('0042017');
    await register.waitUntilSynced();
    await register.cart.addItem('0042018');

    await register.device.session.signOut();
    await register.restartApp();

    expect(register.cartLines).toHaveLength(1);
    expect(await register.findSale(saleId)).toMatchObject({ syncState: 'synced' });
    expect(register.state.registers[register.bazaar.id].id).toBe(register.serverRegister.id);
  });

  it('leaves a pending sale to the next user, who uploads it to its bazaar under its cashier', async () => {
    const register = await startRegister();
    const { server, services, bazaar } = register;
    const nextUser = server.seedUser({ email: 'next@example.com' }).user;
    server.setRole(bazaar.id, 'cashier', nextUser);
    services.network.setOffline(true);
    const saleId = await register.sellItems('0042017');
    selectBazaar(register.device, server.seedBazaar({ status: 'open' }));
    await register.device.session.signOut();

    services.network.setOffline(false);
    await register.signIn(nextUser.email);
    await register.waitUntilSynced();

    const expected = [{ id: saleId, bazaarId: bazaar.id, cashierId: server.seedUser().user.id }];
    expect(server.records.sales).toMatchObject(expected);
  });
});
