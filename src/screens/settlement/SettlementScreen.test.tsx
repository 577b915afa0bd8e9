import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';
import { createSettlement, createSettlementList } from '../../../dev/testing/settlementFixtures';

const SETTLEMENTS_PATH = '/bazaars/:bazaarId/settlements';
const incompleteRegister = {
  id: 'register-gym',
  deviceName: 'Gym',
  isSelling: true,
  isSyncComplete: false,
  saleCount: 99,
  receivedSaleCount: 97,
  completedSaleCount: 97,
  revenueCents: 289400,
  voidedCents: 0,
  voids: [],
  lastHeartbeatAt: '2027-03-13T13:02:00Z',
};

const getServer = setUpMemoryServer();

async function openList({ settlement = createSettlement(), registers = [], ...overrides } = {}) {
  const server = getServer();
  const list = createSettlementList(settlement, overrides);
  server.seedResponse(`GET ${SETTLEMENTS_PATH}`, { body: list });
  server.seedResponse(`GET ${SETTLEMENTS_PATH}/${settlement.id}`, { body: settlement });
  server.seedResponse(`GET ${SETTLEMENTS_PATH}/cash-breakdown`, { body: settlement.cashBreakdown });
  server.seedResponse(`POST ${SETTLEMENTS_PATH}/finalize`, { body: list });
  server.seedResponse(`PUT ${SETTLEMENTS_PATH}/:id/payment`, { body: settlement });
  server.seedResponse('GET /bazaars/:bazaarId/registers', {
    body: { data: registers, nextCursor: null },
  });
  const status = settlement.status === 'draft' ? 'closed' : 'settled';
  const app = await renderApp(server, { bazaar: server.seedBazaar({ status }) });
  await openDestination('Settlement');
  await screen.findByText('Anna Keller');
  return app;
}

async function openDetail(overrides) {
  await openList({ settlement: createSettlement(overrides) });
  await pressButton(/Anna Keller/);
}

async function waitForRequestBody(route) {
  await waitFor(() => expect(getServer().getRequests(route)).toHaveLength(1));
  return getServer().getRequests(route)[0].body;
}

test('the online-needed notice replaces the figures when the connection is lost', async () => {
  const { services } = await openList();

  await act(async () => services.network.setOffline(true));

  expect(await screen.findByText('You need to be online')).toBeOnTheScreen();
  expect(screen.queryByText('Anna Keller')).toBeNull();
});

test('outdated drafts offer regenerating instead of finalizing', async () => {
  await openList({ isOutdated: true });

  expect(screen.getByRole('button', { name: 'Regenerate payouts' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Finalize payouts' })).toBeNull();
});

test('a register with an incomplete sync blocks finalizing', async () => {
  await openList({ registers: [incompleteRegister] });

  await pressButton('Finalize payouts');

  expect(await screen.findByText(/At least 2 sales are still on the phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finalize now' })).toBeDisabled();
});

test('finalizing sends the id of a register that the organizer ignores', async () => {
  await openList({ registers: [incompleteRegister] });
  await pressButton('Finalize payouts');

  fireEvent.press(await screen.findByRole('checkbox', { name: /Go on without Gym/ }));
  await pressButton('Finalize now');

  const actual = await waitForRequestBody(`POST ${SETTLEMENTS_PATH}/finalize`);
  expect(actual).toEqual({ ignoredRegisterIds: ['register-gym'] });
});

test('the totals show the difference between grossCents and registerRevenueCents', async () => {
  await openList({ settlement: createSettlement({ grossCents: 4550 }) });

  await pressButton(/Totals and cash needed/);

  expect(await screen.findByText('€4.50 off the registers’ total')).toBeOnTheScreen();
});

test('paying for a late sale adds to the amount that was already handed over', async () => {
  await openDetail({ status: 'paid', paidCents: 3800, outstandingCents: 360 });

  await pressButton('Mark paid · €3.60');

  const actual = await waitForRequestBody(`PUT ${SETTLEMENTS_PATH}/:id/payment`);
  expect(actual).toEqual({ paidCents: 4160 });
});

test('an ambiguous payment amount is refused at its field', async () => {
  await openDetail({ status: 'final' });
  await pressButton('Other amount');

  await fillField('Total handed over', '1.200');
  await pressButton('Mark paid');

  expect(await screen.findByText(/can be read in two ways/)).toBeOnTheScreen();
  expect(getServer().getRequests(`PUT ${SETTLEMENTS_PATH}/:id/payment`)).toEqual([]);
});

test('a payout with an EPC payload offers its QR code', async () => {
  await openDetail({ status: 'final', iban: 'DE89370400440532013000', epcPayload: 'BCD' });

  await pressButton(/Pay by bank transfer/);

  expect(await screen.findByLabelText('QR code for the bank transfer')).toBeOnTheScreen();
});
