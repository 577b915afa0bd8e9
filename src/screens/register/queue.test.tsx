import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/memory-server/inserts';
import {
  renderRegister,
  scanText,
  seedCatalog,
  sellItem,
  setOffline,
} from '../../../dev/testing/checkout';
import {
  fillField,
  openDestination,
  pressButton,
  restartApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

async function expireSessionAndRestart(services) {
  getServer().records.usersByToken.clear();
  await setOffline(services, false);
  await screen.findByLabelText('E-mail');
  await restartApp(services);
  await fillField('E-mail', getServer().seedUser().user.email);
  await fillField('Password', DEFAULT_PASSWORD);
  await pressButton('Sign in');
  await pressButton(/Spring Kids Sale/);
  await openDestination('Register');
}

describe('the sale queue on screen', () => {
  it('sells after a cold start without a network', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    const services = await renderRegister(getServer(), bazaar);
    await setOffline(services, true);
    await restartApp(services);
    await openDestination('Register');

    await sellItem(jacket);

    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });

  it('keeps a cart of 120 lines through a 401 and a restart', async () => {
    const { bazaar } = seedCatalog(getServer());
    const items = Array.from({ length: 120 }, () => getServer().seedItem(bazaar.id));
    const services = await renderRegister(getServer(), bazaar);
    await setOffline(services, true);
    items.forEach(({ code }) => scanText(code));
    await screen.findByText('120 items');

    await expireSessionAndRestart(services);

    expect(await screen.findByText('120 items')).toBeOnTheScreen();
  });

  it('uploads pending sales after a 401 and a restart', async () => {
    const { bazaar, jacket, boots } = seedCatalog(getServer());
    const services = await renderRegister(getServer(), bazaar);
    await setOffline(services, true);
    await sellItem(jacket);
    await sellItem(boots);

    await expireSessionAndRestart(services);

    const expected = [{ totalCents: 450 }, { totalCents: 300 }];
    await waitFor(() => expect(getServer().records.sales).toMatchObject(expected));
  });

  describe('a rejected sale', () => {
    beforeEach(async () => {
      const { bazaar, jacket } = seedCatalog(getServer());
      await renderRegister(getServer(), bazaar);
      getServer().refuseCalls('POST /sales', 422, 'validation_failed');
      await sellItem(jacket);
    });

    it('is listed after a press on its banner', async () => {
      await pressButton(/The server refused 1 sale/);

      expect(await screen.findByText('Refused')).toBeOnTheScreen();
    });

    it('syncs on a retry', async () => {
      await pressButton(/The server refused 1 sale/);
      getServer().clearFaults();

      await pressButton('Try again');

      expect(await screen.findByText('Synced')).toBeOnTheScreen();
    });
  });

  it('says why uploads are paused', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);
    getServer().refuseCalls('POST /sales', 422, 'bazaar_not_open');

    await sellItem(jacket);

    expect(await screen.findByText('Syncs once an organizer opens the sale.')).toBeOnTheScreen();
  });
});
