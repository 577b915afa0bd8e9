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

const server = setUpMemoryServer();

describe('Sales history for a cashier', () => {
  it('opens a sale offline, with its receipt and without a void', async () => {
    const { bazaar, jacket } = seedCatalog(server());
    await setOffline(await renderRegister(server(), bazaar), true);
    await sellItem(jacket);

    await openDestination('Sales');
    await pressButton(/Pending/);

    expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
    expect(screen.getByText('Share receipt')).toBeOnTheScreen();
    expect(screen.queryByText('Void sale')).toBeNull();
  });
});

describe('another register’s sale, for an organizer', () => {
  async function renderSale({ isSettled = false } = {}) {
    const catalog = seedCatalog(server(), { role: 'organizer' });
    server().seedSale(catalog.bazaar.id, [catalog.jacket, catalog.bike]);
    server().records.sales[0].isSettled = isSettled;
    await renderWithCatalog(server(), catalog.bazaar, 'Sales history');
    fireEvent.press(await screen.findByText('All registers'));
    await pressButton(/2 items/);
    return catalog;
  }

  async function submitCorrection() {
    await pressButton('Void and correct');
    await screen.findByText('Show the original');
    return server().records.sales.find(({ replacesSaleId }) => replacesSaleId)?.lines;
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

  it('cannot be voided once a final settlement counts it', async () => {
    await renderSale({ isSettled: true });

    expect(await screen.findByText(/cannot be changed/)).toBeOnTheScreen();
    expect(screen.queryByText('Void sale')).toBeNull();
  });
});
