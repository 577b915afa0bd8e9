import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setOffline } from '../../../dev/testing/checkout';
import { createDeferred } from '../../../dev/testing/deferred';
import { createFakeClock } from '../../../dev/testing/fakeClock';
import { renderVendorDetail, seedIntake } from '../../../dev/testing/intake';
import {
  fillField,
  openDestination,
  pressButton,
  restartApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();
const BATCH_ROUTE = 'POST /bazaars/:bazaarId/items/batch';

async function renderItemEntry(bazaarFields?) {
  const services = await renderVendorDetail(
    getServer(),
    seedIntake(getServer(), bazaarFields).bazaar,
  );
  await pressButton('Add items');
  await screen.findByRole('heading', { name: 'Add items' });
  return services;
}

async function submitEntry(description: string, quantity = '1') {
  await fillField('Description', description);
  await fillField('Price', '4,50');
  await fillField('Quantity', quantity);
  fireEvent(screen.getByLabelText('Price'), 'submitEditing');
}

async function enterItem(description: string, quantity?: string) {
  await submitEntry(description, quantity);
  await waitFor(() => expect(screen.getByLabelText('Description')).toHaveDisplayValue(''));
}

function getSavedDescriptions() {
  return getServer()
    .records.items.slice(2)
    .map(({ description }) => description);
}

describe('Batch entry', () => {
  it('shows a code for each of several identical items', async () => {
    await renderItemEntry();

    await enterItem('Bodysuit', '2');

    expect(await screen.findByRole('button', { name: /0042004/ })).toBeVisible();
    expect(screen.getByText('0042003')).toBeVisible();
  });

  it('clears the form while an upload is pending', async () => {
    getServer().delayCalls(BATCH_ROUTE, createDeferred().promise);
    await renderItemEntry();

    await submitEntry('Hat');

    await screen.findByText('Hat');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  it('uploads entries in input order', async () => {
    const response = createDeferred();
    getServer().delayCalls(BATCH_ROUTE, response.promise);
    await renderItemEntry();

    await enterItem('Hat');
    await enterItem('Scarf');
    response.resolve();

    await screen.findByRole('button', { name: /0042004/ });
    expect(getSavedDescriptions()).toEqual(['Hat', 'Scarf']);
  });

  it('saves the items entered offline when the connection returns', async () => {
    const services = await renderItemEntry();
    await setOffline(services, true);
    await enterItem('Hat');
    await screen.findByText('1 item is not saved yet');

    await setOffline(services, false);

    expect(await screen.findByRole('button', { name: /0042003/ })).toBeVisible();
  });

  it('continues the upload after the screen has closed', async () => {
    const services = await renderItemEntry();
    await setOffline(services, true);
    await enterItem('Hat');
    await enterItem('Scarf');
    await pressButton('Done');

    await setOffline(services, false);

    await waitFor(() => expect(getSavedDescriptions()).toEqual(['Hat', 'Scarf']));
  });

  it('retries the upload by itself after a transient error', async () => {
    const clock = createFakeClock();
    getServer().refuseCalls(BATCH_ROUTE, 429, 'rate_limited');
    const services = await renderItemEntry();
    await enterItem('Hat');
    await screen.findByText('1 item is not saved yet');
    await restartApp({ ...services, clock });
    await waitFor(() => expect(getServer().getRequests(BATCH_ROUTE)).toHaveLength(2));

    getServer().clearFaults();

    await waitFor(() => {
      clock.advanceTime(5000);
      expect(getSavedDescriptions()).toEqual(['Hat']);
    });
  });

  it('warns before signing out with an unsaved item', async () => {
    getServer().refuseCalls(BATCH_ROUTE, 429, 'rate_limited');
    const services = await renderItemEntry();
    await enterItem('Hat');
    await restartApp(services);
    await openDestination('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 item is not saved yet. It stays/)).toBeVisible();
  });

  it('offers to remove only the waiting entries that were never sent', async () => {
    const services = await renderItemEntry();
    await setOffline(services, true);

    await enterItem('Hat');
    await enterItem('Scarf');

    await screen.findByLabelText('Remove Scarf');
    expect(screen.queryByRole('button', { name: /Hat/ })).toBeNull();
  });

  it('lists the items in the device catalog when the first load fails', async () => {
    getServer().dropRequests('GET /bazaars/:bazaarId/items');

    await renderItemEntry();

    expect(await screen.findByText('Winter boots')).toBeVisible();
  });

  it('discards the entries of a deleted vendor', async () => {
    getServer().refuseCalls(BATCH_ROUTE, 404, 'not_found');
    const services = await renderItemEntry();
    await enterItem('Hat');
    const { deletedIds, vendors } = getServer().records;
    deletedIds.add(vendors[0].id);
    await restartApp(services);

    await pressButton(/1 item is not saved yet/);
    await pressButton('Discard 1 item');

    await screen.findByRole('heading', { name: 'Dashboard' });
    expect(screen.queryByText('1 item is not saved yet')).toBeNull();
  });

  it('announces a refused entry', async () => {
    getServer().refuseCalls(BATCH_ROUTE, 409, 'item_limit_reached');
    await renderItemEntry();

    await enterItem('Hat');

    await screen.findByText('Refused');
    const [actual] = AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall;
    expect(actual).toBe('1 item is not saved yet');
  });

  it('keeps an unsaved item across a restart', async () => {
    getServer().refuseCalls(BATCH_ROUTE, 429, 'rate_limited');
    const services = await renderItemEntry();
    await enterItem('Hat');
    await screen.findByText('1 item is not saved yet');
    getServer().clearFaults();

    await restartApp(services);

    await waitFor(() => expect(getSavedDescriptions()).toEqual(['Hat']));
  });

  it('saves an item once when the first response is lost', async () => {
    getServer().dropResponses(BATCH_ROUTE);
    await renderItemEntry();

    await enterItem('Hat');

    await waitFor(() => expect(getServer().getRequests(BATCH_ROUTE).length).toBeGreaterThan(1));
    expect(getSavedDescriptions()).toEqual(['Hat']);
  });

  it('returns a refused entry to the form', async () => {
    getServer().refuseCalls(BATCH_ROUTE, 409, 'item_limit_reached');
    await renderItemEntry();
    await enterItem('Hat', '3');

    await pressButton(/more items than this bazaar allows/);

    expect(await screen.findByDisplayValue('Hat')).toBeVisible();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  it('does not move an unsaved entry into the form of another vendor', async () => {
    getServer().refuseCalls(BATCH_ROUTE, 409, 'item_limit_reached');
    const services = await renderItemEntry();
    await enterItem('Hat');
    await screen.findByText('Refused');
    getServer().seedVendor(getServer().records.bazaars[0].id, { name: 'Jonas Weber' });

    await restartApp(services);
    await openDestination('Items');
    await pressButton('Add items');
    await pressButton(/Jonas Weber/);

    await screen.findByText('Refused');
    expect(screen.queryByRole('button', { name: /Refused/ })).toBeNull();
  });

  it('limits the quantity to what maxItemsPerVendor leaves', async () => {
    await renderItemEntry({ maxItemsPerVendor: 5 });

    await submitEntry('Hat', '4');

    expect(await screen.findByHintText('Enter a whole number from 1 to 3.')).toHaveDisplayValue(
      '4',
    );
  });

  it('replaces the form with a notice at maxItemsPerVendor', async () => {
    await renderItemEntry({ maxItemsPerVendor: 2 });

    expect(await screen.findByText('This vendor’s list is full')).toBeVisible();
    expect(screen.queryByLabelText('Description')).toBeNull();
  });
});
