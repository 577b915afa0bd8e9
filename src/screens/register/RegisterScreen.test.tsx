import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  addItem,
  pressKeys,
  renderRegister,
  scanText,
  seedCatalog,
  setOffline,
} from '../../../dev/testing/checkout';
import {
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';
import * as lineView from './line.view';

const getServer = setUpMemoryServer();

describe('the cart', () => {
  it('restores a removed line', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);
    await addItem(jacket);
    await pressButton('Remove Rain jacket');
    await screen.findByLabelText('0 items, total €0.00');

    await pressButton('Put back');

    expect(await screen.findByLabelText('1 item, total €4.50')).toBeOnTheScreen();
  });

  it('changes the price of a line with allowPriceOverride', async () => {
    const { bazaar, bike } = seedCatalog(getServer(), { allowPriceOverride: true });
    await renderRegister(getServer(), bazaar);
    await addItem(bike);

    await pressButton('Change the price of Balance bike');
    await pressKeys('17.5');
    await pressButton('Set price');

    expect(await screen.findByLabelText('1 item, total €17.50')).toBeOnTheScreen();
    expect(screen.getByText('0009001 · Label €20.00')).toBeOnTheScreen();
  });

  it('offers no price change by default', async () => {
    const { bazaar, bike } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);

    await addItem(bike);

    expect(screen.queryByLabelText(/Change the price/)).toBeNull();
  });

  describe('with 200 lines', () => {
    async function renderFullCart() {
      const catalog = seedCatalog(getServer());
      const items = Array.from({ length: 200 }, () => getServer().seedItem(catalog.bazaar.id));
      await renderRegister(getServer(), catalog.bazaar);
      items.forEach(({ code }) => scanText(code));
      await screen.findByText('200 items');
      return catalog;
    }

    it('mounts only the rows near the viewport', async () => {
      await renderFullCart();

      expect(screen.getAllByLabelText(/^Remove /).length).toBeLessThan(40);
    });

    it('renders only the new line and the one that leaves the top card', async () => {
      const { jacket } = await renderFullCart();
      // FlashList mounts the rows below the viewport, down to this one, in a later frame.
      await screen.findByLabelText('Remove Item 179');
      const captionSpy = jest.spyOn(lineView, 'getLineCaption');

      await addItem(jacket);

      const actual = captionSpy.mock.calls.map(([line]) => line.item?.description).sort();
      expect(actual).toEqual(['Item 200', 'Rain jacket']);
    });
  });
});

describe('no-code mode', () => {
  async function typeLine(vendorNumber: string, price: string) {
    await renderRegister(getServer(), seedCatalog(getServer(), { scanMode: 'none' }).bazaar);
    await pressKeys(vendorNumber);
    await pressButton('Next');
    await pressKeys(price);
  }

  it('adds a line from a vendor number and a price', async () => {
    await typeLine('42', '3');

    await pressButton('Add');

    expect(await screen.findByLabelText('1 item, total €3.00')).toBeOnTheScreen();
  });

  it('announces what the keypad typed', async () => {
    await typeLine('42', '3');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Price €3.00',
      { queue: false },
    );
  });

  it('charges a line that is typed but not added', async () => {
    await typeLine('42', '3');

    await pressButton('Pay cash');

    expect(await screen.findByLabelText('Total €3.00')).toBeOnTheScreen();
  });

  it('shows the step for a price that is no multiple of it', async () => {
    await typeLine('42', '4.55');

    await pressButton('Add');

    expect(await screen.findByText('Use steps of €0.10.')).toBeOnTheScreen();
    expect(screen.getByText('€4.55')).toBeOnTheScreen();
  });

  it('sells for an unknown vendor after a confirmation', async () => {
    await typeLine('777', '3');
    await pressButton('Add');

    await pressButton('Sell anyway');

    expect(await screen.findByLabelText('Remove Vendor 777')).toBeOnTheScreen();
  });

  it('removes a refusal when an item is added through Find item', async () => {
    await renderRegister(getServer(), seedCatalog(getServer(), { scanMode: 'none' }).bazaar);
    await pressButton('Type code');
    await pressKeys('42/99');
    await pressButton('Add to cart');
    await screen.findByText(/Not added/);

    await pressButton('Find item');
    await pressButton(/Rain jacket/);

    await screen.findByLabelText('1 item, total €4.50');
    expect(screen.queryByText(/Not added/)).toBeNull();
  });
});

describe('the register', () => {
  it('waits for the sale to open', async () => {
    await renderRegister(getServer(), seedCatalog(getServer(), { status: 'setup' }).bazaar);

    expect(await screen.findByText('The sale is not open yet')).toBeOnTheScreen();
  });

  it('shows the progress of the first catalog download', async () => {
    getServer().delayCalls('GET /bazaars/:bazaarId/catalog', new Promise(() => undefined));
    await renderApp(getServer(), seedCatalog(getServer()));

    await openDestination('Register');

    expect(await screen.findByLabelText('Saving items for offline use')).toBeOnTheScreen();
  });

  it('keeps the screen awake until another tab opens', async () => {
    const { wakeLock } = await renderRegister(getServer());
    expect(wakeLock.acquireLock).toHaveBeenCalledTimes(1);

    await openDestination('Overview');

    expect(wakeLock.releaseLock).toHaveBeenCalledTimes(1);
  });

  it('reports floatCents in its heartbeat', async () => {
    await renderRegister(getServer());

    await pressButton('Register options');
    await pressButton('Enter the float');
    await pressKeys('150');
    await pressButton('Save float');

    const expected = [{ floatCents: 15_000 }];
    await waitFor(() => expect(getServer().records.registers).toMatchObject(expected));
  });

  it('reports countedCents when it is closed', async () => {
    await renderRegister(getServer());

    await pressButton('Register options');
    await pressButton(/Close this register/);
    await pressKeys('149.5');
    await pressButton('Save count and close');

    const expected = [{ countedCents: 14_950, isSyncComplete: true }];
    await waitFor(() => expect(getServer().records.registers).toMatchObject(expected));
  });

  it('sells after an offline reopening only once the server acknowledges isSelling', async () => {
    const services = await renderRegister(getServer());
    await pressButton('Register options');
    await pressButton(/Close this register/);
    await pressButton('Close without counting');
    await waitFor(() =>
      expect(getServer().records.registers).toMatchObject([{ isSelling: false }]),
    );
    await setOffline(services, true);

    await pressButton('Reopen register');
    scanText('0042017');
    await screen.findByText('Connect once to start selling. Not added.');
    await setOffline(services, false);

    expect(await screen.findByLabelText('0 items, total €0.00')).toBeOnTheScreen();
  });
});
