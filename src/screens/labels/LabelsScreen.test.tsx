import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderDestination, seedIntake } from '../../../dev/testing/intake';
import { openDestination, pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();
const GENERATE_ROUTE = 'POST /bazaars/:bazaarId/labels';
const page = { pageName: 'A4', pageWidthMm: 210, pageHeightMm: 297, isDefault: true };
const layouts = [
  { ...page, id: 'a4-70x36', columnCount: 3, rowCount: 8, labelWidthMm: 70, labelHeightMm: 36 },
  {
    ...page,
    id: 'a4-48x25',
    columnCount: 4,
    rowCount: 10,
    labelWidthMm: 48.5,
    labelHeightMm: 25.4,
  },
];

function seedLabelRoutes(server) {
  server.seedResponse('GET /label-layouts', { body: { data: layouts, nextCursor: null } });
  server.seedResponse('POST /bazaars/:bazaarId/labels/preview', ({ body }) => {
    const items = server.records.items.filter(
      ({ status }) => !body.onlyUnlabeled || status === 'registered',
    );
    const itemIds = body.itemIds ?? items.map(({ id }) => id);
    const firstLabel = { code: '0042002', texts: [], bars: [] };
    return { body: { itemIds, labelCount: itemIds.length, pageCount: 1, firstLabel } };
  });
  server.seedResponse(GENERATE_ROUTE, ({ body }) => {
    body.itemIds.forEach((id) => server.updateItem(id, { status: 'labeled' }));
    return { contentType: 'application/pdf', body: '%PDF' };
  });
}

async function renderLabels() {
  const records = seedIntake(getServer());
  seedLabelRoutes(getServer());
  const services = await renderDestination(getServer(), records.bazaar, 'Labels');
  return { ...records, services };
}

async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function getRequestBodies() {
  return getServer()
    .getRequests(GENERATE_ROUTE)
    .map(({ body }) => body);
}

describe('Labels', () => {
  it('repeats a failed print with the same items, although they are labeled now', async () => {
    const { boots, services } = await renderLabels();
    services.printer.printPdf.mockRejectedValueOnce(new Error('printer is unreachable'));

    await pressButton('Print 1 label');
    await screen.findByRole('radio', { name: 'New · 0' });
    await pressButton('Print 1 label');

    await waitFor(() => expect(services.printer.printPdf).toHaveBeenCalledTimes(2));
    const actual = getRequestBodies().map(({ itemIds }) => itemIds);
    expect(actual).toEqual([[boots.id], [boots.id]]);
  });

  it('shares the labels of the chosen items', async () => {
    const { jacket, services } = await renderLabels();

    await pressRadio('Choose…');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Rain jacket/ }));
    await pressButton('Done');
    await screen.findByRole('radio', { name: 'Chosen · 1' });
    await pressButton('Share PDF');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    expect(getRequestBodies()).toMatchObject([{ itemIds: [jacket.id] }]);
  });

  it('sends the layout, the start position and the printer options', async () => {
    const { services } = await renderLabels();

    await pressRadio('4 × 10');
    await pressButton('Start position: label 1');
    await pressRadio('Label 30');
    await pressButton(/Printer options/);
    await pressButton('Move left');
    await pressButton('Move down');
    fireEvent(screen.getByLabelText('Cut lines'), 'valueChange', true);
    await pressButton('Close');
    await pressButton('Print 1 label');

    await waitFor(() => expect(services.printer.printPdf).toHaveBeenCalled());
    const expected = {
      layoutId: 'a4-48x25',
      startIndex: 29,
      offsetXMm: -0.5,
      offsetYMm: 0.5,
      showCutLines: true,
    };
    expect(getRequestBodies()).toMatchObject([expected]);
  });

  it('resets the start position when another Labels screen changes the layout', async () => {
    await renderLabels();
    await pressRadio('4 × 10');
    await pressButton('Start position: label 1');
    await pressRadio('Label 30');

    await openDestination('Vendors');
    await pressButton(/Mira Hoffmann/);
    await pressButton('Labels');
    await pressRadio('3 × 8');
    await pressButton('Back');
    await pressButton('Back');
    await openDestination('Labels');

    expect(await screen.findByRole('button', { name: 'Start position: label 1' })).toBeVisible();
  });

  it('announces a changed printer offset', async () => {
    await renderLabels();
    await pressButton(/Printer options/);

    await pressButton('Move left');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('0.5'),
    );
  });

  it('shows the online-needed notice while the server is unreachable', async () => {
    getServer().dropRequests('GET /label-layouts');

    await renderLabels();

    expect(await screen.findByText('You need to be online')).toBeVisible();
  });
});
