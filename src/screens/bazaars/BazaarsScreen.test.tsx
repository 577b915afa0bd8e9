import { act, screen } from '@testing-library/react-native';

import { pressButton, renderApp, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

describe('Bazaars', () => {
  it('lists each bazaar with its date, role and status', async () => {
    getServer().seedBazaar({
      name: 'Bike Market',
      startsAt: '2027-03-13T09:00:00Z',
      role: 'helper',
    });
    await renderApp(getServer());

    const actual = await screen.findByRole('button', { name: /Bike Market/ });

    expect(actual).toHaveTextContent(/Mar 13, 2027 · Helper.*Setup/);
  });

  it('switches to another bazaar from the dashboard', async () => {
    getServer().seedBazaar({ name: 'Bike Market' });
    await renderApp(getServer(), { bazaar: getServer().seedBazaar({ name: 'Ski Swap' }) });

    await pressButton('Switch bazaar: Ski Swap');
    await pressButton(/Bike Market/);

    expect(await screen.findByLabelText('Switch bazaar: Bike Market')).toBeVisible();
  });

  it('loads the list on a retry after an error', async () => {
    getServer().seedBazaar({ name: 'Bike Market' });
    getServer().refuseCalls('GET /bazaars', 500, 'internal_error');
    await renderApp(getServer());
    await screen.findByText('This could not be loaded');

    getServer().clearFaults();
    await pressButton('Try again');

    expect(await screen.findByText('Bike Market')).toBeVisible();
  });

  it('keeps its rows under a banner while offline', async () => {
    getServer().seedBazaar({ name: 'Bike Market' });
    const { services } = await renderApp(getServer());
    await screen.findByText('Bike Market');

    act(() => services.network.setOffline(true));

    expect(await screen.findByText('Showing saved data.')).toBeVisible();
    expect(screen.getByText('Bike Market')).toBeVisible();
  });
});
