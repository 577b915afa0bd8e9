import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const REPORTS_ROUTE = 'GET /bazaars/:bazaarId/reports';
const EXPORT_ROUTE = 'GET /bazaars/:bazaarId/exports/revenue-by-hour';
const reports = {
  saleDates: ['2027-03-13'],
  saleCount: 2,
  lineCount: 3,
  revenueCents: 1200,
  itemCount: 4,
  soldItemCount: 3,
  revenueByHour: [{ startsAt: '2027-03-13T09:00:00Z', revenueCents: 1200, saleCount: 2 }],
  itemsSoldByVendor: [],
  sellThroughPct: 75,
  revenueByCashier: [],
  averageBasketCents: 600,
};

const getServer = setUpMemoryServer();

async function openReports(overrides) {
  const server = getServer();
  server.seedResponse(REPORTS_ROUTE, { body: { ...reports, ...overrides } });
  server.seedResponse(EXPORT_ROUTE, { contentType: 'text/csv', body: 'Hour,Revenue' });
  const app = await renderApp(server, { bazaar: server.seedBazaar({ status: 'open' }) });
  await openDestination('Reports');
  return app;
}

test('a bazaar with sales on one day has no day selector', async () => {
  await openReports();

  await screen.findByText('1.5 items per sale');

  expect(screen.queryByRole('radio', { name: 'All days' })).toBeNull();
});

test("a report's CSV file is for the selected day", async () => {
  const { services } = await openReports({ saleDates: ['2027-03-13', '2027-03-14'] });

  fireEvent.press(await screen.findByRole('radio', { name: /14/ }));
  await pressButton('Revenue by hour as CSV');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  expect(getServer().getRequests(EXPORT_ROUTE)[0].query).toEqual({ date: '2027-03-14' });
});

test("the previous day's figures are hidden while the selected day loads", async () => {
  await openReports({ saleDates: ['2027-03-13', '2027-03-14'] });
  await screen.findByText('1.5 items per sale');
  getServer().delayCalls(REPORTS_ROUTE, new Promise(() => undefined));

  fireEvent.press(screen.getByRole('radio', { name: /14/ }));

  expect(screen.queryByText('1.5 items per sale')).toBeNull();
});

test('an unreachable server gives the online-needed notice', async () => {
  getServer().dropRequests(REPORTS_ROUTE);

  await openReports();

  expect(await screen.findByText('You need to be online')).toBeOnTheScreen();
});
