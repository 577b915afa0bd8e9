import { submitNewAccount } from './support/account';
import { expect, test } from './support/fixtures';
import { extractCode } from './support/mail';

test('a new account creates a bazaar, which is listed in setup with its organizer', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await submitNewAccount(page, 'first-bazaar@tagtill.test');
  await expect(page.getByText('Create your first bazaar')).toBeVisible();

  await page.getByRole('button', { name: 'New bazaar' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring Kids Sale');
  await page.getByRole('textbox', { name: 'Commission' }).fill('20');
  await page.getByRole('button', { name: 'Create bazaar' }).click();

  await device.openDestination('BazaarForm');
  await expect(page.getByRole('textbox', { name: 'Commission' })).toHaveValue('20');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Switch bazaar' }).click();
  await expect(page.getByRole('button', { name: /^Spring Kids Sale/ })).toHaveText(
    /Organizer.*Setup/,
  );
});

test('a user resets the password with the mailed code', async ({
  createAccount,
  openDevice,
  readMail,
}) => {
  const { email } = await createAccount();
  const { page } = await openDevice();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(extractCode(await readMail(email)));
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await page.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByRole('heading', { name: 'Bazaars' })).toBeVisible();
});

test('a deleted account cannot sign in again', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ account });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Your password' }).fill(account.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Wrong e-mail address or password.')).toBeVisible();
});
