import { test } from '../support/screenshotFixtures';

test('settings', async ({ createSample, openDevice, captureScreen, t }) => {
  const device = await openDevice({ bazaar: (await createSample({ status: 'setup' })).bazaar });
  const { page } = device;
  await device.openDestination('Settings');
  await captureScreen(device, 'settings');

  await page.getByRole('button', { name: t('settings:registerName.label') }).click();
  await captureScreen(device, 'register-name');
  await page.getByRole('button', { name: t('actions.save') }).click();

  await device.setOffline(true);
  await page.getByRole('button', { name: t('settings:signOut.action') }).click();
  await captureScreen(device, 'sign-out-offline');
  await page.getByRole('button', { name: t('settings:signOut.cancel') }).click();

  await page.getByRole('button', { name: t('settings:deletion.title') }).click();
  await captureScreen(device, 'delete-account');
});

test('support', async ({ createBazaar, openDevice, captureScreen, t }) => {
  const device = await openDevice({ bazaar: await createBazaar() });
  const { page } = device;
  await device.openDestination('Support');
  await captureScreen(device, 'support');

  await page.getByRole('textbox', { name: t('support:subject') }).fill('Labels are offset');
  await page.getByRole('textbox', { name: t('support:body.label') }).fill('They print too low.');
  await page.getByRole('button', { name: t('support:submit') }).click();
  await page.getByText(t('support:sent')).waitFor();
  await captureScreen(device, 'support-sent');

  await page.getByRole('button', { name: 'Labels are offset' }).click();
  await captureScreen(device, 'support-message');
});
