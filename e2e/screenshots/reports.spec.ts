import { subDays } from 'date-fns';

import { test } from '../support/screenshotFixtures';

test('reports with sales', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar, unsoldItems } = await createSample({ status: 'open' });
  const device = await openDevice({ bazaar });
  const { page } = device;

  await device.delayRequests(/\/reports$/);
  await device.openDestination('Reports');
  await captureScreen(device, 'loading');

  await device.restoreRequests();
  await page.getByText(t('reports:revenueByHour')).waitFor();
  await captureScreen(device, 'charts');

  await bazaar.recordSale([unsoldItems[0]], { createdAt: subDays(new Date(), 2).toISOString() });
  await page.getByRole('radio', { name: t('reports:allDays') }).waitFor();
  await captureScreen(device, 'several-days');

  await page.getByText(t('reports:revenueByCashier')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'rankings');

  await page.getByRole('button', { name: /\d+/ }).click();
  await captureScreen(device, 'vendor-ranking');
});

test('reports without sales', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar } = await createSample({ status: 'setup' });
  const device = await openDevice({ bazaar });

  await device.openDestination('Reports');
  await device.page.getByText(t('reports:empty.message')).waitFor();
  await captureScreen(device, 'empty');

  await device.setOffline(true);
  await device.page.getByText(t('states.onlineNeeded.title')).waitFor();
  await captureScreen(device, 'offline');

  await device.setOffline(false);
  await device.openDestination('AuditLog');
  await device.page.getByText(t('audit:empty.title')).waitFor();
  await captureScreen(device, 'audit-log-empty');
});
