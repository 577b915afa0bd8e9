import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderRegister, seedCatalog, sellItem } from '../../../dev/testing/checkout';
import {
  fillField,
  findTabBar,
  openDestination,
  pressButton,
  renderApp,
  restartApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';
import { darkTheme } from '../../theme/theme';

const getServer = setUpMemoryServer();

async function openSettings() {
  const bazaar = getServer().seedBazaar({ status: 'open', role: 'cashier' });
  const { services } = await renderApp(getServer(), { bazaar });
  await openDestination('Settings');
  return services;
}

describe('Settings', () => {
  it('sends a new register name to the server', async () => {
    await openSettings();

    await pressButton(/Register name/);
    await fillField('Register name', 'Main door');
    await pressButton('Save');

    await waitFor(() => {
      const actual = getServer().getRequests('PUT /bazaars/:bazaarId/registers/:id').at(-1);
      expect(actual?.body).toMatchObject({ deviceName: 'Main door' });
    });
  });

  it('changes the display name', async () => {
    await openSettings();

    await pressButton(/Anna Berger/);
    await fillField('Your name', 'Anna Keller');
    await pressButton('Save');

    expect(await screen.findByText('Anna Keller')).toBeVisible();
  });

  it('applies the dark theme', async () => {
    await openSettings();

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(await screen.findByText('Scan sound')).toHaveStyle({ color: darkTheme.colors.text });
  });

  it('keeps the chosen language after a restart', async () => {
    const services = await openSettings();
    fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
    await screen.findByText('Einstellungen');

    await restartApp(services);

    expect((await findTabBar()).getByText('Kasse')).toBeVisible();
  });

  it('signs out without a confirmation while online and synced', async () => {
    await openSettings();

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('warns before signing out with an unsynced sale', async () => {
    getServer().dropRequests('POST /sales');
    const { bazaar, jacket } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);
    await sellItem(jacket);
    await openDestination('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 sale has not synced yet/)).toBeVisible();
  });

  it('warns before signing out while offline', async () => {
    const services = await openSettings();
    act(() => services.network.setOffline(true));

    await pressButton('Sign out');

    expect(await screen.findByText(/nobody can sign in and sell/)).toBeVisible();
  });
});

describe('Account deletion', () => {
  async function submitDeletion() {
    await openSettings();
    await pressButton('Delete account');
    await fillField('Your password', 'a password');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('returns to Sign-in', async () => {
    getServer().seedResponse('DELETE /me', { status: 204 });

    await submitDeletion();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('reports isSelling false before the session is revoked', async () => {
    getServer().seedResponse('DELETE /me', () => {
      getServer().records.usersByToken.clear();
      return { status: 204 };
    });

    await submitDeletion();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(getServer().records.registers).toMatchObject([{ isSelling: false }]);
  });

  it('shows the invalid_password error', async () => {
    getServer().refuseCalls('DELETE /me', 422, 'invalid_password');

    await submitDeletion();

    expect(await screen.findByText('That is not your password.')).toBeVisible();
  });

  it('shows the last_organizer error', async () => {
    getServer().refuseCalls('DELETE /me', 409, 'last_organizer');

    await submitDeletion();

    expect(await screen.findByText('A running bazaar still needs you')).toBeVisible();
  });
});
