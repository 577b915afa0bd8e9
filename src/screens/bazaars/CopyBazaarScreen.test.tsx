import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';
import type { Bazaar } from '../../api/generated';

const COPY_ROUTE = 'POST /bazaars/:bazaarId/copy';

const offlineRegister = {
  id: 'offline-register',
  deviceName: 'Gym',
  saleCount: 3,
  receivedSaleCount: 3,
  completedSaleCount: 3,
  revenueCents: 2100,
  isSelling: true,
  isSyncComplete: false,
  lastHeartbeatAt: '2027-03-31T14:02:00Z',
};

const getServer = setUpMemoryServer();

async function openCopyForm(fields: Partial<Bazaar>, registers: object[] = []) {
  const server = getServer();
  server.seedResponse(COPY_ROUTE, { status: 201, body: server.seedBazaar({ name: 'April' }) });
  server.seedResponse('GET /bazaars/:bazaarId/registers', {
    body: { data: registers, nextCursor: null },
  });
  await renderApp(server, { bazaar: server.seedBazaar(fields) });
  await openDestination(fields.type === 'second_hand_shop' ? 'Start next period' : 'Copy bazaar');
  await fillField('Name', 'April');
}

async function findCopyRequest() {
  await screen.findByLabelText('Switch bazaar: April');
  return getServer().getRequests(COPY_ROUTE)[0].body;
}

describe('Copy bazaar', () => {
  it('copies the team and the vendors of a bazaar, and no items', async () => {
    await openCopyForm({ status: 'settled' });

    await pressButton('Create bazaar');

    expect(await findCopyRequest()).toMatchObject({
      includeTeam: true,
      includeVendors: true,
      includeUnsoldItems: false,
      openImmediately: false,
    });
  });

  it('closes the period of a shop, then opens the next one with its stock', async () => {
    await openCopyForm({ type: 'second_hand_shop', status: 'open' });

    await pressButton('Continue');
    await pressButton('Close sale');
    await pressButton('Carry over and start');

    expect(await findCopyRequest()).toMatchObject({
      includeUnsoldItems: true,
      openImmediately: true,
    });
  });

  it("disables the carry-over while a register's sync is incomplete", async () => {
    await openCopyForm({ type: 'second_hand_shop', status: 'closed' }, [offlineRegister]);

    await pressButton('Continue');
    await screen.findByRole('checkbox', { name: /Gym/ });

    expect(screen.getByRole('button', { name: 'Carry over and start' })).toBeDisabled();
  });

  it('sends an ignored register in ignoredRegisterIds', async () => {
    await openCopyForm({ type: 'second_hand_shop', status: 'closed' }, [offlineRegister]);
    await pressButton('Continue');

    fireEvent.press(await screen.findByRole('checkbox', { name: /Gym/ }));
    await pressButton('Carry over and start');

    expect(await findCopyRequest()).toMatchObject({ ignoredRegisterIds: [offlineRegister.id] });
  });

  it('clears includeUnsoldItems when includeVendors is switched off', async () => {
    await openCopyForm({ type: 'second_hand_shop', status: 'closed' });

    fireEvent(screen.getByRole('switch', { name: 'Vendors' }), 'valueChange', false);
    await pressButton('Create bazaar');

    expect(await findCopyRequest()).toMatchObject({ includeUnsoldItems: false });
  });
});
