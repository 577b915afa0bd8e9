import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  findTabBar,
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
  TAB_ROLE,
} from '../../dev/testing/renderApp';
import type { Bazaar } from '../api/generated';

const getServer = setUpMemoryServer();

function getLabels(controls: ReturnType<typeof screen.getAllByRole>) {
  return controls.flatMap((control) => within(control).queryByText(/./)?.children ?? []);
}

async function getMoreLabels(fields: Partial<Bazaar>) {
  await renderApp(getServer(), { bazaar: getServer().seedBazaar(fields) });
  fireEvent.press((await findTabBar()).getByText('More'));
  return getLabels(within(await screen.findByLabelText('More')).getAllByRole('button'));
}

describe('Tab bar', () => {
  it.each([
    { role: 'organizer', expected: ['Overview', 'Vendors', 'Items', 'Register', 'More'] },
    { role: 'cashier', expected: ['Overview', 'Register', 'Sales', 'Lookup', 'More'] },
    { role: 'helper', expected: ['Overview', 'Vendors', 'Items', 'Lookup', 'More'] },
  ] as const)('has the tabs of the role $role', async ({ role, expected }) => {
    await renderApp(getServer(), { bazaar: getServer().seedBazaar({ role }) });

    expect(getLabels((await findTabBar()).getAllByRole(TAB_ROLE))).toEqual(expected);
  });
});

describe('More sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await getMoreLabels({});

    expect(screen.queryByRole('heading', { name: 'Dashboard' })).toBeNull();
  });

  it.each([
    { role: 'cashier', expected: ['Vendors', 'Items', 'Support', 'Settings'] },
    { role: 'helper', expected: ['Labels', 'Pickup', 'Support', 'Settings'] },
  ] as const)('has the destinations of the role $role', async ({ role, expected }) => {
    expect(await getMoreLabels({ role })).toEqual(expected);
  });

  it.each([
    { module: 'useLabels', label: 'Labels', isOn: true },
    { module: 'useLabels', label: 'Labels', isOn: false },
    { module: 'useVendorPortal', label: 'Vendor portal', isOn: true },
    { module: 'useVendorPortal', label: 'Vendor portal', isOn: false },
  ])('lists $label only if $module is true (value: $isOn)', async ({ module, label, isOn }) => {
    const labels = await getMoreLabels({ [module]: isOn });

    expect(labels.includes(label)).toBe(isOn);
  });
});

describe('Screen guard', () => {
  async function revokeRoleOfOpenScreen() {
    const bazaar = getServer().seedBazaar();
    await renderApp(getServer(), { bazaar });
    await openDestination('Edit bazaar');
    getServer().setRole(bazaar.id, 'helper');
  }

  it('replaces an open screen when the role is revoked', async () => {
    await revokeRoleOfOpenScreen();

    expect(await screen.findByText('Not available for your role')).toBeVisible();
  });

  it('opens the dashboard from a denied screen', async () => {
    await revokeRoleOfOpenScreen();

    await pressButton('Go to overview');

    expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeVisible();
  });

  it('returns to the list of bazaars when the user is removed', async () => {
    const bazaar = getServer().seedBazaar();
    await renderApp(getServer(), { bazaar });

    getServer().setRole(bazaar.id, null);

    expect(await screen.findByRole('heading', { name: 'Bazaars' })).toBeVisible();
  });

  it('returns to Sign-in after a 401', async () => {
    getServer().refuseCalls('*', 401, 'unauthenticated');

    await renderApp(getServer());

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
