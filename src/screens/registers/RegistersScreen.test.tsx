import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setUpMemoryServer } from '../../../dev/testing/renderApp';
import type { RegisterDetail } from '../../api/generated';

const getServer = setUpMemoryServer();

describe('Registers', () => {
  it('shows the expected cash, the counted cash and their difference', async () => {
    const bazaar = getServer().seedBazaar({ status: 'open' });
    const register: RegisterDetail = {
      id: 'register',
      bazaarId: bazaar.id,
      deviceName: 'Gym',
      sequence: 9,
      saleCount: 1,
      receivedSaleCount: 1,
      completedSaleCount: 1,
      isSelling: false,
      isSyncComplete: true,
      lastHeartbeatAt: '2026-03-14T13:02:00Z',
      revenueCents: 2000,
      voidedCents: 0,
      voids: [],
      floatCents: 10_000,
      expectedCents: 12_000,
      countedCents: 11_950,
      differenceCents: -50,
    };
    getServer().seedResponse('GET /bazaars/:bazaarId/registers', {
      body: { data: [register], nextCursor: null },
    });
    await renderApp(getServer(), { bazaar });

    await pressButton(/Gym/);

    expect(await screen.findByText('€120.00')).toBeOnTheScreen();
    expect(screen.getByText('€119.50')).toBeOnTheScreen();
    expect(screen.getByText('€0.50 short')).toBeOnTheScreen();
  });
});
