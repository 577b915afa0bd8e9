import { setUpTestRegisters } from '../../dev/testing/testRegister';

const startRegister = setUpTestRegisters();
const PAST = '2020-01-01T09:00:00Z';
const FUTURE = '2099-01-01T09:00:00Z';

it.each([
  [{ status: 'open' }, 'offline', null],
  [{ status: 'open', role: 'helper' }, 'online', 'wrongRole'],
  [{ status: 'closed' }, 'offline', 'bazaarClosed'],
  [{ status: 'settled' }, 'online', 'bazaarClosed'],
  [{ status: 'setup', startsAt: PAST }, 'online', 'bazaarNotOpen'],
  [{ status: 'setup', startsAt: FUTURE }, 'offline', 'bazaarNotOpen'],
  [{ status: 'setup', startsAt: PAST }, 'offline', null],
])('in bazaar %j, an %s register has the block %s', async (fields, connection, expected) => {
  const register = await startRegister(fields);

  register.services.network.setOffline(connection === 'offline');

  expect(register.sellingBlock).toBe(expected);
});
