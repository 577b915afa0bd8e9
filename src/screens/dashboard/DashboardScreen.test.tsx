import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setUpMemoryServer } from '../../../dev/testing/renderApp';
import type { Bazaar, Summary } from '../../api/generated';

const SUMMARY_ROUTE = 'GET /bazaars/:bazaarId/summary';

const summary: Summary = {
  vendorCount: 118,
  itemCount: 5640,
  soldCount: 2914,
  unlabeledCount: 0,
  memberCount: 6,
  todayRevenueCents: 1_248_650,
  totalRevenueCents: 1_248_650,
  todayRevenueByHour: [],
  conflictCount: 2,
};

const getServer = setUpMemoryServer();

async function renderDashboard(fields: Partial<Bazaar>) {
  getServer().seedResponse(SUMMARY_ROUTE, { body: summary });
  await renderApp(getServer(), { bazaar: getServer().seedBazaar(fields) });
}

describe('Dashboard', () => {
  it('shows the revenue and the counts of an open bazaar', async () => {
    await renderDashboard({ status: 'open' });

    expect(await screen.findByText('€12,486.50')).toBeVisible();
    expect(screen.getByText('5,640')).toBeVisible();
    expect(screen.getByText('Sold · 52%')).toBeVisible();
  });

  it('shows a skeleton, and no zero, for figures that are still loading', async () => {
    getServer().delayCalls(SUMMARY_ROUTE, new Promise(() => undefined));

    await renderDashboard({ status: 'open', role: 'cashier' });

    expect(await screen.findByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('0')).toBeNull();
  });

  it('opens the sale after a confirmation', async () => {
    await renderDashboard({ status: 'setup' });

    await pressButton('Open the sale');
    await pressButton('Open sale');

    expect(await screen.findByText('Open')).toBeVisible();
    expect(getServer().records.bazaars).toMatchObject([{ status: 'open' }]);
  });

  it('tells an organizer of conflicts', async () => {
    await renderDashboard({ status: 'open' });

    expect(await screen.findByText('2 conflicts to resolve')).toBeVisible();
  });

  it('tells a cashier nothing of conflicts', async () => {
    await renderDashboard({ status: 'open', role: 'cashier' });
    await screen.findByText('5,640');

    expect(screen.queryByText('2 conflicts to resolve')).toBeNull();
  });

  it('points to the settlement once the sale is closed', async () => {
    await renderDashboard({ status: 'closed' });

    expect(await screen.findByText('Settle with your vendors')).toBeVisible();
  });

  it('says when the phone is ready to sell offline', async () => {
    await renderDashboard({ status: 'open', role: 'cashier' });

    expect(await screen.findByText('Ready to sell offline')).toBeVisible();
  });

  it('leads to the bazaar that the stock was carried to', async () => {
    const nextBazaar = getServer().seedBazaar({ name: 'April', role: 'cashier' });
    await renderDashboard({ status: 'closed', role: 'cashier', nextBazaarId: nextBazaar.id });

    await pressButton(/Continue in April/);

    expect(await screen.findByLabelText('Switch bazaar: April')).toBeVisible();
  });

  it('asks for an invitation to a next bazaar whose team was not copied', async () => {
    const nextBazaar = getServer().seedBazaar();
    getServer().setRole(nextBazaar.id, null);

    await renderDashboard({ status: 'closed', role: 'cashier', nextBazaarId: nextBazaar.id });

    expect(await screen.findByText('Ask an organizer to invite you to it.')).toBeVisible();
  });
});
