import { fireEvent, screen } from '@testing-library/react-native';

import { seedCatalog } from '../../../dev/testing/checkout';
import { pressButton, renderApp, setUpMemoryServer } from '../../../dev/testing/renderApp';
import type { Bazaar, Conflict } from '../../api/generated';

const getServer = setUpMemoryServer();

async function renderConflicts(bazaar: Bazaar, data: Conflict[], lateSaleCount = 0) {
  getServer().seedResponse('GET /bazaars/:bazaarId/conflicts', {
    body: {
      data,
      nextCursor: null,
      totalCount: data.length,
      lateSaleCount,
      lateSaleTotalCents: 750,
    },
  });
  await renderApp(getServer(), { bazaar });
  await pressButton(/conflict/i);
}

async function renderDoubleSale() {
  const { bazaar, jacket, bike } = seedCatalog(getServer(), { role: 'organizer' });
  const otherSale = getServer().seedSale(bazaar.id, [jacket]);
  const sale = { ...getServer().seedSale(bazaar.id, [jacket, bike]), deviceName: 'Gym' };
  await renderConflicts(bazaar, [
    { sale, disputedLines: [{ lineId: sale.lines[0].id, reason: 'already_sold', otherSale }] },
  ]);
  return { otherSale };
}

describe('Conflicts', () => {
  it('names the amount that the preselected resolution removes', async () => {
    await renderDoubleSale();

    const expected =
      'The Gym sale is voided and recorded again at €20.00. €4.50 is credited to nobody.';
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('voids the earlier sale if the organizer selects it', async () => {
    const { otherSale } = await renderDoubleSale();

    fireEvent.press(await screen.findByRole('radio', { name: /1 item/ }));
    await pressButton('Void sale');

    await screen.findByText('Decision saved');
    const actual = getServer().records.sales.filter(({ status }) => status === 'voided');
    expect(actual).toMatchObject([{ id: otherSale.id }]);
  });

  it('counts all late sales at once', async () => {
    const route = 'POST /bazaars/:bazaarId/conflicts/accept-late-sales';
    const { bazaar, jacket, boots } = seedCatalog(getServer(), {
      role: 'organizer',
      status: 'settled',
    });
    const conflicts = [jacket, boots].map((item) => ({
      sale: getServer().seedSale(bazaar.id, [item]),
      disputedLines: [],
    }));
    getServer().seedResponse(route, { body: { acceptedCount: 2 } });
    await renderConflicts(bazaar, conflicts, 2);

    await pressButton('Count all 2 late sales');
    await pressButton('Count all');

    await screen.findByText('Late sales counted');
    expect(getServer().getRequests(route)).toHaveLength(1);
  });
});
