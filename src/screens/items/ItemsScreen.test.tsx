import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderDestination, seedIntake } from '../../../dev/testing/intake';
import { fillField, pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();
const UPDATE_ROUTE = 'PATCH /bazaars/:bazaarId/items/:id';

async function renderItems(bazaarFields?) {
  const records = seedIntake(getServer(), bazaarFields);
  getServer().seedItem(records.bazaar.id, { code: '0007001', description: 'Balance bike' });
  await renderDestination(getServer(), records.bazaar, 'Items');
  await screen.findByText('Rain jacket');
  return records;
}

async function waitForRemoval(text: string) {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

describe('Items', () => {
  it('filters by status', async () => {
    await renderItems();

    fireEvent.press(screen.getByRole('radio', { name: /Labeled/ }));

    await waitForRemoval('Winter boots');
    expect(screen.getByText('Rain jacket')).toBeVisible();
  });

  it('filters and counts by vendor', async () => {
    await renderItems();

    await pressButton('All vendors');
    await pressButton(/Mira Hoffmann/);

    await screen.findByRole('button', { name: 'Vendor 42' });
    await waitForRemoval('Balance bike');
    expect(await screen.findByText('2 items')).toBeVisible();
  });

  it('lists and counts the items in the device catalog while the server is unreachable', async () => {
    getServer().dropRequests('GET /bazaars/:bazaarId/items');
    getServer().dropRequests('GET /bazaars/:bazaarId/items/counts');

    await renderItems();

    expect(await screen.findByText('3 items')).toBeVisible();
  });

  it('undoes a withdrawal from the toast', async () => {
    const { boots } = await renderItems();

    await pressButton(/Winter boots/);
    await pressButton('Withdraw');
    await pressButton('Undo');

    await screen.findByText('Winter boots is back on sale.');
    const actual = getServer().records.items.find(({ id }) => id === boots.id).status;
    expect(actual).toBe('registered');
  });

  it('deletes an item after a confirmation', async () => {
    await renderItems();

    await pressButton(/Winter boots/);
    await pressButton('Delete');
    await screen.findByText('Delete Winter boots?');
    await pressButton('Delete');

    await screen.findByText('2 items');
    await waitForRemoval('Winter boots');
  });

  it('offers a cashier no way to add items', async () => {
    await renderItems({ role: 'cashier' });

    expect(screen.queryByRole('button', { name: /Add items|Import/ })).toBeNull();
  });
});

describe('Item form', () => {
  async function saveJacketPrice(price: string) {
    await pressButton(/Rain jacket/);
    await pressButton('Edit');
    await fillField('Price', price);
    await pressButton('Save');
  }

  it('refuses a price outside the price step of the bazaar', async () => {
    await renderItems({ priceStepCents: 50 });

    await saveJacketPrice('4.20');

    expect(await screen.findByHintText('Use steps of €0.50.')).toHaveDisplayValue('4.20');
    expect(getServer().getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('shows the new-label warning after a price change', async () => {
    const { jacket } = await renderItems();
    getServer().seedResponse(UPDATE_ROUTE, { body: { ...jacket, status: 'registered' } });

    await saveJacketPrice('5');

    expect(await screen.findByText(/Rain jacket needs a new label/)).toBeOnTheScreen();
  });
});
