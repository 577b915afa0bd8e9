import { createDeferred } from '../../dev/testing/deferred';
import { POLL_DELAY_MS, setUpTestRegisters } from '../../dev/testing/testRegister';
import { changeSettings } from '../storage/settingsSlice';
import { selectBazaar } from './bazaarSelection';
import { createRegisterActions } from './registerActions';

const startRegister = setUpTestRegisters();
const HEARTBEAT_ROUTE = 'PUT /bazaars/:bazaarId/registers/:id';

function getActions(register) {
  return createRegisterActions(register.device, register.bazaar.id);
}

async function startClosedRegister() {
  const register = await startRegister();
  await getActions(register).closeRegister(null);
  await register.waitUntil(() => register.serverRegister.isSyncComplete);
  return register;
}

it('is sent before the catalog download', async () => {
  const { server } = await startRegister();

  const actual = server
    .getRequests('*')
    .map(({ path }) => /registers|catalog/.exec(path)?.[0])
    .find(Boolean);

  expect(actual).toBe('registers');
});

it('is not sent for a helper', async () => {
  const { server } = await startRegister({ role: 'helper' });

  expect(server.getRequests(HEARTBEAT_ROUTE)).toEqual([]);
});

it('counts the sales that are not uploaded yet', async () => {
  const register = await startRegister();
  register.server.dropRequests('POST /sales');
  await register.sellItems();

  await getActions(register).closeRegister(null);
  await register.waitUntil(() => !register.serverRegister.isSelling);

  expect(register.serverRegister).toMatchObject({ saleCount: 1, isSyncComplete: false });
});

it('reports a new register name at once', async () => {
  const register = await startRegister();

  register.device.store.dispatch(changeSettings({ registerName: 'Main door' }));
  await register.waitUntil(() => register.serverRegister.deviceName !== 'Test phone');

  expect(register.serverRegister.deviceName).toBe('Main door');
});

it('reports a float and a count that were entered offline', async () => {
  const register = await startRegister();
  register.services.network.setOffline(true);
  await getActions(register).setFloat(5000);
  await getActions(register).closeRegister(5450);

  await register.restartApp();
  register.services.network.setOffline(false);
  await register.waitUntil(() => !register.serverRegister.isSelling);

  expect(register.serverRegister).toMatchObject({ floatCents: 5000, countedCents: 5450 });
});

it('continues above a higher sequence that the server has stored', async () => {
  const register = await startRegister();
  register.serverRegister.sequence = 500;

  await getActions(register).closeRegister(null);
  await register.waitUntil(() => !register.serverRegister.isSelling);

  expect(register.serverRegister.sequence).toBe(501);
});

describe('when the bazaar closes', () => {
  it('the register stops selling and reports isSelling false', async () => {
    const register = await startRegister();

    register.server.updateBazaar(register.bazaar.id, { status: 'closed' });
    await register.waitUntil(() => register.serverRegister.isSyncComplete);

    expect(register.sellingBlock).toBe('bazaarClosed');
  });

  it('a register reports it while another bazaar is selected', async () => {
    const register = await startRegister();
    selectBazaar(register.device, register.server.seedBazaar());

    register.server.updateBazaar(register.bazaar.id, { status: 'closed' });
    await register.waitUntil(() => !register.serverRegister.isSelling, POLL_DELAY_MS);

    expect(register.serverRegister.isSyncComplete).toBe(true);
  });

  it('the register sells again after the bazaar reopens', async () => {
    const register = await startRegister();
    register.server.updateBazaar(register.bazaar.id, { status: 'closed' });
    await register.waitUntil(() => register.serverRegister.isSyncComplete);

    register.server.updateBazaar(register.bazaar.id, { status: 'open' });
    await register.waitUntil(() => register.sellingBlock === null);

    expect(register.serverRegister.isSelling).toBe(true);
  });
});

describe('a closed register', () => {
  it('stays closed after a restart', async () => {
    const register = await startClosedRegister();

    await register.restartApp();

    expect(register.sellingBlock).toBe('registerClosed');
  });

  it('does not sell after reopening offline', async () => {
    const register = await startClosedRegister();
    register.services.network.setOffline(true);

    await getActions(register).reopenRegister();

    expect(await register.cart.addItem('0042017')).toEqual({
      outcome: 'blocked',
      reason: 'awaitingServer',
    });
  });

  it('sells after the server acknowledges the reopening', async () => {
    const register = await startClosedRegister();

    await getActions(register).reopenRegister();
    await register.waitUntil(() => register.sellingBlock === null);

    expect(register.serverRegister.isSelling).toBe(true);
  });

  it('is not reported while storage still holds it as open', async () => {
    const register = await startRegister();
    const { keyValueStorage, errorReporter } = register.services;
    keyValueStorage.setWriteFault('fail');

    await expect(getActions(register).closeRegister(null)).rejects.toThrow();
    await register.waitUntil(() => errorReporter.reportError.mock.calls.length > 0);

    expect(register.serverRegister.isSelling).toBe(true);
  });

  it('is not reopened by the late response to an earlier heartbeat', async () => {
    const register = await startRegister();
    const { server } = register;
    const delayedResponse = createDeferred();
    server.delayCalls(HEARTBEAT_ROUTE, delayedResponse.promise);
    await getActions(register).setFloat(5000);
    await register.waitUntil(() => server.getRequests(HEARTBEAT_ROUTE).at(-1).body.floatCents);
    await getActions(register).closeRegister(null);
    server.dropResponses(HEARTBEAT_ROUTE);

    delayedResponse.resolve();
    await register.waitUntil(() => register.serverRegister.isSyncComplete);
    register.services.network.setOffline(true);
    await getActions(register).reopenRegister();

    expect(register.sellingBlock).toBe('awaitingServer');
  });
});
