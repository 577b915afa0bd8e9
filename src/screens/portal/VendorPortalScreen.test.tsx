import { screen, waitFor } from '@testing-library/react-native';

import { renderDestination, renderVendorDetail, seedIntake } from '../../../dev/testing/intake';
import { pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();
const LINK_PATH = '/bazaars/:bazaarId/vendors/:id/portal-link';
const MAILING_ROUTE = 'POST /bazaars/:bazaarId/vendor-mailings';
const url = 'https://tagtill.example/portal/token';

function seedPortalBazaar(bazaarFields?) {
  return seedIntake(getServer(), { useVendorPortal: true, ...bazaarFields }).bazaar;
}

describe('Vendor link', () => {
  async function openLinkSheet() {
    getServer().seedResponse(`POST ${LINK_PATH}`, { body: { url } });
    getServer().seedResponse(`DELETE ${LINK_PATH}`, {});
    const services = await renderVendorDetail(getServer(), seedPortalBazaar({ role: 'helper' }));
    await pressButton('Link');
    return services;
  }

  it('is passed to the share sheet', async () => {
    const services = await openLinkSheet();

    await pressButton('Share link');

    expect(services.sharing.shareText).toHaveBeenCalledWith(url);
  });

  it('is revoked without a new link being created', async () => {
    await openLinkSheet();

    await pressButton('Revoke link');
    await screen.findByText('Revoke the link of Mira Hoffmann?');
    await pressButton('Revoke link');

    await screen.findByText('Link revoked.');
    expect(getServer().getRequests(`POST ${LINK_PATH}`)).toHaveLength(1);
  });

  it('is not offered while useVendorPortal is false', async () => {
    await renderVendorDetail(getServer(), seedPortalBazaar({ useVendorPortal: false }));

    expect(screen.queryByRole('button', { name: 'Link' })).toBeNull();
  });

  it('is not offered to a helper in a settled bazaar', async () => {
    await renderVendorDetail(getServer(), seedPortalBazaar({ role: 'helper', status: 'settled' }));

    expect(screen.queryByRole('button', { name: 'Link' })).toBeNull();
  });

  it('is replaced by the role message after a 403', async () => {
    getServer().refuseCalls(`POST ${LINK_PATH}`, 403, 'forbidden');

    await openLinkSheet();

    expect(await screen.findByText('Not available for your role')).toBeVisible();
  });

  it('can still be revoked after a 403', async () => {
    getServer().refuseCalls(`POST ${LINK_PATH}`, 403, 'forbidden');

    await openLinkSheet();

    expect(await screen.findByRole('button', { name: 'Revoke link' })).toBeVisible();
  });
});

describe('Vendor portal', () => {
  async function sendLinks() {
    await pressButton(/E-mail everyone their link/);
    await pressButton('Send e-mails');
  }

  it('copies the sign-up link', async () => {
    getServer().seedResponse('GET /bazaars/:bazaarId/sign-up-link', { body: { url } });
    const services = await renderDestination(
      getServer(),
      seedPortalBazaar({ allowVendorSignUp: true }),
      'Vendor portal',
    );

    await pressButton('Copy link');

    await screen.findByText('Link copied.');
    expect(services.clipboard.writeText).toHaveBeenCalledWith(url);
  });

  it('counts the vendors that a mailing reached and skipped', async () => {
    getServer().seedResponse(MAILING_ROUTE, ({ body }) => ({
      body: { ...body, recipientCount: 12, skippedCount: 3 },
    }));
    await renderDestination(getServer(), seedPortalBazaar(), 'Vendor portal');

    await sendLinks();

    expect(
      await screen.findByRole('button', { name: /12 e-mails .* 3 vendors have no address/ }),
    ).toBeVisible();
  });

  it('repeats a failed mailing with the same id', async () => {
    getServer().refuseCalls(MAILING_ROUTE, 429, 'rate_limited');
    await renderDestination(getServer(), seedPortalBazaar(), 'Vendor portal');

    await sendLinks();
    await screen.findByText(/Too many attempts/);
    await sendLinks();

    await waitFor(() => expect(getServer().getRequests(MAILING_ROUTE)).toHaveLength(2));
    const [expected, actual] = getServer().getRequests(MAILING_ROUTE);
    expect(actual.body).toEqual(expected.body);
  });

  it('offers no mailing of results before the bazaar is settled', async () => {
    await renderDestination(getServer(), seedPortalBazaar({ status: 'closed' }), 'Vendor portal');

    expect(await screen.findByText('Available once the payouts are final.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /their result/ })).toBeNull();
  });
});
