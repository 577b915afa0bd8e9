import { test } from '../support/screenshotFixtures';

test('invitation', async ({ createBazaar, openDevice, captureScreen, t }) => {
  const device = await openDevice({ bazaar: await createBazaar() });
  const { page } = device;
  await device.openDestination('Team');
  await captureScreen(device, 'empty');

  await page.getByRole('button', { name: t('team:invite.title') }).click();
  await page.getByRole('textbox').fill('mia.novak@tagtill.test');
  await captureScreen(device, 'invite');

  await page.getByRole('button', { name: t('team:invite.submit') }).click();
  await page.getByRole('img', { name: t('team:invitation.qrCode') }).waitFor();
  await captureScreen(device, 'invitation');
});

test('members', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar, organizer } = await createSample({ status: 'setup' });
  await bazaar.addMember('organizer');
  await bazaar.inviteMember('cashier', 'maximiliane.oberhuber@tagtill.test');
  const device = await openDevice({ bazaar });
  const { page } = device;
  await device.openDestination('Team');
  await captureScreen(device, 'list');

  await device.setOffline(true);
  await page.getByRole('button', { name: 'maximiliane.oberhuber' }).click();
  await captureScreen(device, 'member-offline');
  await page.getByRole('button', { name: t('actions.close') }).click();
  await device.setOffline(false);

  await page.getByRole('button', { name: organizer.user.displayName }).click();
  await page.getByRole('radio', { name: t('team:role.helper') }).click();
  await page.getByRole('button', { name: t('team:demotion.confirm') }).click();
  await page.getByText(t('states.wrongRole.title')).waitFor();
  await captureScreen(device, 'wrong-role');
});
