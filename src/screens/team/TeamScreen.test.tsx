import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const INVITE_ROUTE = 'POST /bazaars/:bazaarId/memberships';

const getServer = setUpMemoryServer();

async function inviteHelper() {
  await pressButton('Invite someone');
  await fillField('E-mail', 'mia@example.org');
  fireEvent.press(screen.getByRole('radio', { name: /Helper/ }));
  await pressButton('Send invitation');
}

describe('Team', () => {
  let services;

  beforeEach(async () => {
    const bazaar = getServer().seedBazaar();
    const cashier = getServer().seedUser({ displayName: 'Ben Okafor' }).user;
    getServer().setRole(bazaar.id, 'cashier', cashier);
    ({ services } = await renderApp(getServer(), { bazaar }));
    await openDestination('Team');
  });

  it('sends invitedEmail and role', async () => {
    await inviteHelper();

    const expected = { invitedEmail: 'mia@example.org', role: 'helper' };
    await waitFor(() => expect(getServer().records.memberships.at(-1)).toMatchObject(expected));
  });

  it('shows the QR code of a new invitation', async () => {
    await inviteHelper();

    expect(await screen.findByLabelText('QR code of the invitation')).toBeVisible();
  });

  it("shares a link to the server's join page", async () => {
    await inviteHelper();

    await pressButton('Share invitation');

    const expected = expect.stringContaining(`${getServer().url}/join?code=`);
    expect(services.sharing.shareText).toHaveBeenCalledWith(expected);
  });

  it('repeats a failed invitation with the same id', async () => {
    getServer().refuseCalls(INVITE_ROUTE, 429, 'rate_limited');
    await inviteHelper();
    await screen.findByText(/Too many attempts/);

    await pressButton('Send invitation');

    await waitFor(() => expect(getServer().getRequests(INVITE_ROUTE)).toHaveLength(2));
    const [expected, actual] = getServer().getRequests(INVITE_ROUTE);
    expect(actual.body).toEqual(expected.body);
  });

  it('shows the membership_duplicate error', async () => {
    getServer().refuseCalls(INVITE_ROUTE, 409, 'membership_duplicate');

    await inviteHelper();

    expect(await screen.findByText('This person is already on the team or invited.')).toBeVisible();
  });

  it('shows the new code of a resent invitation', async () => {
    getServer().seedResponse('POST /bazaars/:bazaarId/memberships/:id/resend', {
      body: { invitedEmail: 'mia@example.org', invitationCode: '7K3M-Q9XD-42TB' },
    });
    await inviteHelper();
    await pressButton('Done');

    await pressButton(/mia@example.org/);
    await pressButton('Resend with a new code');

    expect(await screen.findByText('7K3M-Q9XD-42TB')).toBeVisible();
  });

  it('changes a role', async () => {
    await pressButton(/Ben Okafor/);

    fireEvent.press(await screen.findByRole('radio', { name: /Helper/ }));

    expect(await screen.findByText('Ben Okafor now has the role Helper')).toBeVisible();
    expect(getServer().records.memberships.at(-1)?.role).toBe('helper');
  });

  it('removes a member after a confirmation', async () => {
    await pressButton(/Ben Okafor/);

    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByText('1 person')).toBeVisible();
  });

  it('lets the last organizer neither leave nor change role', async () => {
    await pressButton(/Anna Berger/);

    expect(await screen.findByText('You are the only organizer')).toBeVisible();
    expect(screen.queryByText('Leave this bazaar')).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
