import { test } from '../support/intakeFixtures';

test('vendor links', async ({ createSample, openDevice, createSteps, t }) => {
  const { bazaar, vendors } = await createSample({
    status: 'setup',
    useVendorPortal: true,
    maxVendorCount: 100,
  });
  const device = await openDevice({ bazaar });
  const { pressButton, captureState, goBack } = createSteps(device);

  await device.openDestination('VendorPortal');
  await captureState('portal', t('portal:introduction'));
  await pressButton(t('portal:mailing.links.title'));
  await captureState('mailing', t('portal:mailing.links.message'));
  await pressButton(t('portal:mailing.send'));
  await device.page.getByRole('switch').click();
  await device.page.getByRole('button', { name: t('portal:link.copy') }).scrollIntoViewIfNeeded();
  await captureState('sign-up', t('portal:link.copy'));
  await goBack();

  await device.openDestination('Vendors');
  await pressButton(vendors[0].name);
  await pressButton(t('vendors:detail.link'));
  await captureState('vendor-link', t('portal:vendorLink.message'));
  await pressButton(t('portal:revoke.action'));
  await captureState('revoke', t('portal:revoke.message'));
  await pressButton(t('portal:revoke.keep'));
  await device.setOffline(true);
  await pressButton(t('vendors:detail.link'));
  await captureState('vendor-link-offline', t('states.onlineNeeded.title'));
  await device.refuseRequests(/\/portal-link$/, 403, 'forbidden');
  await device.setOffline(false);
  await pressButton(t('actions.retry'));
  await captureState('vendor-link-wrong-role', t('states.wrongRole.title'));
});
