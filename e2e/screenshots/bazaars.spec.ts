import { BazaarFixture } from '../../dev/fixtures/BazaarFixture';
import { test } from '../support/screenshotFixtures';

test('list', async ({ createSample, openDevice, captureScreen }) => {
  const { bazaar, organizer } = await createSample();
  await BazaarFixture.create(organizer, { name: 'Velobörse', type: 'bicycle' });
  const device = await openDevice({ account: organizer });
  await device.page.getByText(bazaar.name).waitFor();
  await captureScreen(device, 'list');

  await device.setOffline(true);
  await captureScreen(device, 'list-offline');
});

test('list without data', async ({ createAccount, openDevice, captureScreen, t }) => {
  const account = await createAccount();
  const device = await openDevice({
    account,
    onBeforeLoad: (target) => target.delayRequests(/^\/bazaars$/),
  });
  await device.page.getByRole('progressbar').waitFor();
  await captureScreen(device, 'list-loading');

  await device.refuseRequests(/^\/bazaars$/);
  await device.page.reload();
  await device.page.getByText(t('states.error.title')).waitFor();
  await captureScreen(device, 'list-error');
});

test('creation', async ({ createAccount, openDevice, captureScreen, t }) => {
  const device = await openDevice({ account: await createAccount() });
  const { page } = device;
  await page.getByText(t('bazaars:list.empty.title')).waitFor();
  await captureScreen(device, 'list-empty');

  await page.getByRole('button', { name: t('bazaars:create.title') }).click();
  await captureScreen(device, 'form');
  await page.getByText(t('bazaars:form.sections.region')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'form-modules');

  await page.getByRole('button', { name: t('bazaars:form.sections.rules') }).click();
  await page.getByRole('textbox', { name: t('bazaars:form.priceStep.label') }).fill('0.25');
  await page.getByRole('button', { name: t('bazaars:create.submit') }).click();
  await page.getByRole('alert').last().scrollIntoViewIfNeeded();
  await captureScreen(device, 'form-rules-invalid');

  await page.getByRole('button', { name: t('bazaars:form.sections.portal') }).click();
  await page.getByRole('switch', { name: t('bazaars:form.useVendorPortal.label') }).click();
  await page.getByRole('switch', { name: t('bazaars:form.allowVendorSignUp.label') }).click();
  await captureScreen(device, 'form-portal');

  await page.getByRole('button', { name: t('actions.back') }).click();
  await captureScreen(device, 'form-discard');
  await page.getByRole('button', { name: t('discard.cancel') }).click();
  await page.getByRole('button', { name: t('bazaars:form.currency.label') }).click();
  await captureScreen(device, 'form-currency');
});

test('joining', async ({ createAccount, openDevice, captureScreen, t }) => {
  const device = await openDevice({ account: await createAccount() });
  await device.page.getByRole('button', { name: t('bazaars:join.title') }).click();
  await captureScreen(device, 'join');

  await device.setCameraDenied(true);
  await device.page.getByRole('button', { name: t('bazaars:join.scan') }).click();
  await captureScreen(device, 'join-camera-denied');
});

test('next period', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar } = await createSample({ type: 'second_hand_shop' });
  const register = await bazaar.addRegister();
  const device = await openDevice({ bazaar });
  const { page } = device;
  await device.openDestination('NextPeriod');
  await page.getByRole('textbox', { name: t('bazaars:form.name.label') }).fill('April');
  await captureScreen(device, 'copy');

  await page.getByRole('button', { name: t('bazaars:copy.continue') }).click();
  await captureScreen(device, 'carry-over-closing');
  await page.getByRole('button', { name: t('bazaars:carryOver.close.action') }).click();
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(device, 'carry-over-blocked');

  await register.sendHeartbeat({ isSelling: false });
  await page.getByText(t('bazaars:carryOver.ready.title')).waitFor();
  await captureScreen(device, 'carry-over-ready');
});
