import { act, screen } from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/memory-server/inserts';
import {
  fillField,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

async function submitCredentials(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('Sign-in', () => {
  it('navigates to the bazaar list', async () => {
    const { user } = getServer().seedUser();
    await renderApp(getServer(), { isSignedIn: false });

    await submitCredentials(user.email, DEFAULT_PASSWORD);

    expect(await screen.findByRole('heading', { name: 'Bazaars' })).toBeVisible();
  });

  it('shows the invalid_credentials error', async () => {
    const { user } = getServer().seedUser();
    await renderApp(getServer(), { isSignedIn: false });

    await submitCredentials(user.email, 'wrong password');

    expect(await screen.findByText('Wrong e-mail address or password.')).toBeVisible();
  });

  it('keeps the e-mail address after a failed sign-in', async () => {
    const { user } = getServer().seedUser();
    await renderApp(getServer(), { isSignedIn: false });

    await submitCredentials(user.email, 'wrong password');

    await screen.findByText('Wrong e-mail address or password.');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
  });

  it('sends no request for a malformed address', async () => {
    await renderApp(getServer(), { isSignedIn: false });

    await submitCredentials('ada@example', DEFAULT_PASSWORD);

    expect(await screen.findByText('Enter an address like name@example.org.')).toBeVisible();
    expect(getServer().getRequests('POST /auth/login')).toEqual([]);
  });

  it('shows a notice while the device is offline', async () => {
    const { services } = await renderApp(getServer(), { isSignedIn: false });

    act(() => services.network.setOffline(true));

    expect(await screen.findByText('You are offline')).toBeVisible();
  });
});

describe('Account creation', () => {
  async function submitAccount(email: string) {
    await renderApp(getServer(), { isSignedIn: false });
    await pressButton('Create an account');
    await fillField('Your name', 'Ada Lovelace');
    await fillField('E-mail', email);
    await fillField('Password', DEFAULT_PASSWORD);
    await pressButton('Create account');
  }

  it('signs the new user in, with no bazaars', async () => {
    await submitAccount('ada@example.org');

    expect(await screen.findByText('Create your first bazaar')).toBeVisible();
  });

  it('shows the email_duplicate error', async () => {
    await submitAccount(getServer().seedUser().user.email);

    expect(await screen.findByText(/already has an account/)).toBeVisible();
  });
});

describe('Password reset', () => {
  async function submitReset() {
    getServer().seedResponse('POST /auth/password-reset', { status: 204 });
    await renderApp(getServer(), { isSignedIn: false });
    await fillField('E-mail', getServer().seedUser().user.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillField('Code', 'K7QD-92MX');
    await fillField('New password', DEFAULT_PASSWORD);
    await pressButton('Set password');
  }

  it('signs in with the new password', async () => {
    getServer().seedResponse('POST /auth/password-reset/confirm', { status: 204 });

    await submitReset();

    expect(await screen.findByRole('heading', { name: 'Bazaars' })).toBeVisible();
  });

  it('shows the invalid_code error', async () => {
    getServer().refuseCalls('POST /auth/password-reset/confirm', 422, 'invalid_code');

    await submitReset();

    expect(await screen.findByText('This code is wrong, used or expired.')).toBeVisible();
  });
});
