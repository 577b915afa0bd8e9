import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { scanText } from '../../../dev/testing/checkout';
import { renderDestination, seedIntake } from '../../../dev/testing/intake';
import { pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();
const PICKUP_ROUTE = 'PUT /bazaars/:bazaarId/vendors/:id/pickup';

async function renderPickup() {
  const server = getServer();
  const { bazaar } = seedIntake(server, { status: 'closed', role: 'helper', scanMode: 'laser' });
  server.seedResponse(PICKUP_ROUTE, ({ body }) => {
    body.items.forEach(({ itemId, pickupStatus }) => server.updateItem(itemId, { pickupStatus }));
    return { body: { data: server.records.items } };
  });
  await renderDestination(server, bazaar, 'Pickup');
  await pressButton(/Mira Hoffmann/);
  await screen.findByText('0 of 2 checked');
}

async function waitForStatuses(expected) {
  await waitFor(() => {
    const actual = getServer().records.items.map(({ pickupStatus }) => pickupStatus);
    expect(actual).toEqual(expected);
  });
}

describe('Pickup', () => {
  it('records a scanned item as returned', async () => {
    await renderPickup();

    scanText('0042001');

    await waitForStatuses(['returned', undefined]);
  });

  it('warns about the item of another vendor, and records nothing', async () => {
    await renderPickup();

    scanText('0007001');

    expect(await screen.findByText(/This belongs to vendor 7/)).toBeVisible();
    expect(getServer().getRequests(PICKUP_ROUTE)).toEqual([]);
  });

  it('records one status for the items that were not ticked', async () => {
    await renderPickup();
    fireEvent.press(screen.getByRole('radio', { name: 'Donated' }));
    fireEvent.press(await screen.findByRole('checkbox', { name: /Rain jacket/ }));

    await pressButton('Mark the remaining item');
    await pressButton(/Neither sold nor found/);

    await waitForStatuses(['donated', 'missing']);
  });

  it('removes a tick that the server refused', async () => {
    await renderPickup();
    getServer().refuseCalls(PICKUP_ROUTE, 409, 'item_sold');

    fireEvent.press(await screen.findByRole('checkbox', { name: /Rain jacket/ }));

    await screen.findByText(/This item is sold/);
    expect(await screen.findByText('0 of 2 checked')).toBeVisible();
  });

  it('shows no amount', async () => {
    await renderPickup();

    await screen.findByText('Rain jacket');
    expect(screen.queryByText(/€/)).toBeNull();
  });
});
