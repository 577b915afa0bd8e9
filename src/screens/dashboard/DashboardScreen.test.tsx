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

  it('shows the conflict banner to an organizer', async () => {
    await renderDashboard({ status: 'open' });

    expect(await screen.findByText('2 conflicts to resolve')).toBeVisible();
  });

  it('hides the conflict banner from a cashier', async () => {
    await renderDashboard({ status: 'open', role: 'cashier' });
    await screen.findByText('5,640');

    expect(screen.queryByText('2 conflicts to resolve')).toBeNull();
  });

  it('shows the settlement link for status closed', async () => {
    await renderDashboard({ status: 'closed' });

    expect(await screen.findByText('Settle with your vendors')).toBeVisible();
  });

  it('shows offline readiness after the catalog download', async () => {
    await renderDashboard({ status: 'open', role: 'cashier' });

    expect(await screen.findByText('Ready to sell offline')).toBeVisible();
  });

  it('selects the bazaar of nextBazaarId from the banner', async () => {
    const nextBazaar = getServer().seedBazaar({ name: 'April', role: 'cashier' });
    await renderDashboard({ status: 'closed', role: 'cashier', nextBazaarId: nextBazaar.id });

    await pressButton(/Continue in April/);

    expect(await screen.findByLabelText('Switch bazaar: April')).toBeVisible();
  });

  it('shows the invitation hint when the next bazaar returns 404', async () => {
    const nextBazaar = getServer().seedBazaar();
    getServer().setRole(nextBazaar.id, null);

    await renderDashboard({ status: 'closed', role: 'cashier', nextBazaarId: nextBazaar.id });

    expect(await screen.findByText('Ask an organizer to invite you to it.')).toBeVisible();
  });
});
