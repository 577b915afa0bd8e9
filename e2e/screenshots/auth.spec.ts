import { test } from '../support/screenshotFixtures';

test('sign-in', async ({ openDevice, captureScreen, t }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByText(t('auth:signIn.subtitle')).waitFor();
  await captureScreen(device, 'sign-in');

  await device.setOffline(true);
  await page.getByRole('button', { name: t('auth:signIn.submit') }).click();
  await captureScreen(device, 'sign-in-offline-invalid');
});

test('account creation', async ({ openDevice, captureScreen, t }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('button', { name: t('auth:signIn.createAccount') }).click();
  await captureScreen(device, 'create-account');
});

test('password reset', async ({ openDevice, captureScreen, t }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('textbox', { name: t('auth:email') }).fill('mia.novak@tagtill.test');
  await page.getByRole('button', { name: t('auth:signIn.forgotPassword') }).click();
  await captureScreen(device, 'reset-request');

  await page.getByRole('button', { name: t('auth:reset.request.submit') }).click();
  await page.getByText(t('auth:reset.confirm.section')).waitFor();
  await captureScreen(device, 'reset-confirmation');
});

test('unreadable storage', async ({ openDevice, captureScreen, t }) => {
  const device = await openDevice({
    onBeforeLoad: async ({ page }) => {
      await page.addInitScript(() => localStorage.setItem('persist:tagtill', 'not JSON'));
    },
  });
  await device.page.getByText(t('states.storageError.title')).waitFor();
  await captureScreen(device, 'storage-error');
});
