import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DEFAULT_PASSWORD } from '../../../dev/memory-server/inserts';
import {
  fillField,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const CODE = '7K3M-Q9XD-42TB';
const LINK = `tagtill://join?code=${CODE}`;
const ACCEPT_ROUTE = 'POST /invitations/accept';

const getServer = setUpMemoryServer();

async function expectJoined() {
  expect(await screen.findByLabelText('Switch bazaar: Spring Kids Sale')).toBeVisible();
  expect(getServer().getRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { code: CODE } }]);
}

describe('Join with a code', () => {
  beforeEach(() => {
    const bazaar = getServer().seedBazaar({ role: 'cashier' });
    getServer().seedResponse(ACCEPT_ROUTE, { body: { bazaarId: bazaar.id } });
  });

  it('joins with a typed code', async () => {
    await renderApp(getServer());

    await pressButton('Join with a code');
    await fillField('Invitation code', CODE);
    await pressButton('Join bazaar');

    await expectJoined();
  });

  async function openViewfinder() {
    await renderApp(getServer());
    await pressButton('Join with a code');
    await pressButton('Scan QR code');
    return screen.findByTestId('viewfinder');
  }

  it('joins with a scanned QR code', async () => {
    const viewfinder = await openViewfinder();

    fireEvent(viewfinder, 'codeScanned', LINK);

    await expectJoined();
  });

  it('keeps scanning after a QR code that is not an invitation', async () => {
    const viewfinder = await openViewfinder();

    fireEvent(viewfinder, 'codeScanned', 'https://example.org/menu');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('keeps the code of a link through the sign-in', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(LINK);
    await renderApp(getServer(), { isSignedIn: false });
    await screen.findByText('You are invited to a bazaar');

    await fillField('E-mail', getServer().seedUser().user.email);
    await fillField('Password', DEFAULT_PASSWORD);
    await pressButton('Sign in');
    await pressButton('Join bazaar');

    await expectJoined();
  });

  it('links to the system settings when the camera is denied', async () => {
    const { services } = await renderApp(getServer());
    services.camera.getPermission.mockResolvedValue('denied');
    services.camera.requestPermission.mockResolvedValue('denied');

    await pressButton('Join with a code');
    await pressButton('Scan QR code');
    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('shows the invalid_code error', async () => {
    getServer().refuseCalls(ACCEPT_ROUTE, 422, 'invalid_code');
    await renderApp(getServer());

    await pressButton('Join with a code');
    await fillField('Invitation code', 'WRONG');
    await pressButton('Join bazaar');

    expect(await screen.findByText('This code is wrong, used or expired.')).toBeVisible();
  });
});
