import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressKeys,
  renderRegister,
  renderWithCatalog,
  seedCatalog,
  sellItem,
  setOffline,
} from '../../../dev/testing/checkout';
import { openDestination, pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

describe('Sales history for a cashier', () => {
  it('opens a sale offline, with its receipt', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    await setOffline(await renderRegister(getServer(), bazaar), true);
    await sellItem(jacket);

    await openDestination('Sales');
    await pressButton(/Pending/);

    expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
    expect(screen.getByText('Share receipt')).toBeOnTheScreen();
  });

  it('offers no void for a synced sale', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);
    await sellItem(jacket);

    await openDestination('Sales');
    await pressButton(/Synced/);

    await screen.findByText('Rain jacket');
    expect(screen.queryByText('Void sale')).toBeNull();
    expect(screen.queryByText('Tap an item to take it back or correct it.')).toBeNull();
  });
});

describe('another register’s sale, for an organizer', () => {
  async function renderSale({ isSettled = false } = {}) {
    const catalog = seedCatalog(getServer(), { role: 'organizer' });
    getServer().seedSale(catalog.bazaar.id, [catalog.jacket, catalog.bike]);
    getServer().records.sales[0].isSettled = isSettled;
    await renderWithCatalog(getServer(), catalog.bazaar, 'Sales history');
    fireEvent.press(await screen.findByText('All registers'));
    await pressButton(/2 items/);
    return catalog;
  }

  async function submitCorrection() {
    await pressButton('Void and correct');
    await screen.findByText('Show the original');
    return getServer().records.sales.find(({ replacesSaleId }) => replacesSaleId)?.lines;
  }

  it('keeps the other lines when one item is returned', async () => {
    await renderSale();
    await pressButton(/Rain jacket/);
    await pressButton(/Remove from the sale/);

    const actual = await submitCorrection();

    expect(actual).toMatchObject([{ code: '0009001', priceCents: 2000 }]);
  });

  it('corrects a line to another item at the price that was paid', async () => {
    await renderSale();
    await pressButton(/Rain jacket/);
    await pressButton('It was another item');
    await pressKeys('42/18');
    await pressButton('Use this item');

    const actual = await submitCorrection();

    expect(actual?.[0]).toMatchObject({ code: '0042018', priceCents: 450 });
  });

  it('corrects a line to another vendor', async () => {
    await renderSale();
    await pressButton(/Rain jacket/);
    await pressButton('It was another vendor’s');
    await pressKeys('9');
    await pressButton('Use this vendor');

    const actual = await submitCorrection();

    expect(actual?.[0]).toMatchObject({ vendorNumber: 9, priceCents: 450, manual: true });
  });

  it('asks for a confirmation of a vendor number that the catalog lacks', async () => {
    await renderSale();
    await pressButton(/Rain jacket/);
    await pressButton('It was another vendor’s');
    await pressKeys('777');

    await pressButton('Use this vendor');

    expect(await screen.findByText('Sell for vendor 777?')).toBeOnTheScreen();
  });

  it('keeps unsent corrections while the original sale is open', async () => {
    await renderSale();
    await pressButton(/Rain jacket/);
    await pressButton(/Remove from the sale/);
    await submitCorrection();
    await pressButton(/Balance bike/);
    await pressButton('It was another vendor’s');
    await pressKeys('42');
    await pressButton('Use this vendor');

    await pressButton(/Show the original/);
    await screen.findByText('Rain jacket');
    await pressButton('Back');

    expect(await screen.findByText('Void and correct')).toBeOnTheScreen();
  });

  it('cannot be voided once a final settlement counts it', async () => {
    await renderSale({ isSettled: true });

    expect(await screen.findByText(/cannot be changed/)).toBeOnTheScreen();
    expect(screen.queryByText('Void sale')).toBeNull();
  });
});
