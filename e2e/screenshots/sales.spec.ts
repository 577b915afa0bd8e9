import { withdrawItem } from '../../src/api/generated';
import {
  clickButton,
  getVisibleText,
  payExactAmount,
  pressKeys,
  scanCode,
} from '../support/checkout';
import { test } from '../support/screenshotFixtures';

test('this register’s sales', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar, cashier } = await createSample({ scanMode: 'laser' });
  const device = await openDevice({ bazaar, account: cashier });
  const { page } = device;
  await device.openDestination('Sales');
  await page.getByText(t('sales:empty.today')).waitFor();
  await captureScreen(device, 'history-empty');

  await device.openDestination('Register');
  await page.getByText(t('register:empty.title')).waitFor();
  await scanCode(page, '0042001', t);
  await payExactAmount(page, t);
  await page.getByText(t('status.synced'), { exact: true }).last().waitFor();
  await device.refuseRequests(/^\/sales$/, 422, 'validation_failed');
  await scanCode(page, '0042002', t);
  await payExactAmount(page, t);
  await clickButton(page, t('register:receipt.next'));
  await device.openDestination('Sales');
  await page.getByText(t('sales:rejected.title')).waitFor();
  await captureScreen(device, 'history-refused');
  await clickButton(page, new RegExp(t('sales:rejected.badge')));
  await captureScreen(device, 'detail-refused');
});

test('all sales and registers', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar, unsoldItems } = await createSample();
  const register = await bazaar.addRegister({ deviceName: 'Aula', floatCents: 15_000 });
  const { totalCents } = await register.recordSale(unsoldItems.slice(0, 3));
  await register.sendHeartbeat({ isSelling: false, countedCents: 15_000 + totalCents });
  const device = await openDevice({ bazaar });
  const { page } = device;

  await device.refuseRequests(/\/sales$/);
  await clickButton(page, t('registers:allSales'));
  await page.getByText(t('states.error.title')).waitFor();
  await captureScreen(device, 'all-error');
  await device.restoreRequests();
  await clickButton(page, t('actions.retry'));
  await page.getByRole('button', { name: /Aula/ }).waitFor();
  await captureScreen(device, 'all');

  await clickButton(page, /Aula/);
  await page.getByText(t('sales:detail.correctionHint')).waitFor();
  await captureScreen(device, 'detail');
  await clickButton(page, t('sales:void.confirm'));
  await captureScreen(device, 'void');
  await clickButton(page, t('sales:void.cancel'));
  await clickButton(page, new RegExp(unsoldItems[0].code));
  await captureScreen(device, 'line-correction');
  await clickButton(page, new RegExp(t('sales:correction.remove')));
  await captureScreen(device, 'detail-corrected');
  await clickButton(page, t('sales:correction.submit'));
  await page.getByText(t('sales:detail.showOriginal')).waitFor();
  await captureScreen(device, 'detail-replacement');

  await clickButton(page, t('actions.back'));
  await device.delayRequests(/^\/sales\//);
  await page
    .getByRole('button', { name: t('status.synced') })
    .filter({ hasNotText: 'Aula' })
    .first()
    .click();
  await captureScreen(device, 'detail-loading');
  await clickButton(page, t('actions.back'));
  await device.openDestination('Overview');
  await clickButton(page, /Aula/);
  await page.getByText(t('registers:cash.difference')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'registers');

  await device.setOffline(true);
  await getVisibleText(page, t('states.offline.title')).waitFor();
  await captureScreen(device, 'registers-offline');
});

test('registers without data', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar } = await createSample();
  await bazaar.addRegister({ deviceName: 'Aula' });
  const device = await openDevice({ bazaar });
  const { page } = device;
  await clickButton(page, /Aula/);

  await device.refuseRequests(/\/registers$/);
  await page.getByRole('button', { name: t('actions.retry') }).waitFor({ timeout: 60_000 });
  await captureScreen(device, 'registers-error');

  // The organizer's own phone is a register, so only a restored backup has none.
  await page.route(/\/registers\?/, (route) =>
    route.fulfill({ json: { data: [], nextCursor: null } }),
  );
  await clickButton(page, t('actions.retry'));
  await page.getByText(t('registers:empty.title')).waitFor();
  await captureScreen(device, 'registers-empty');
});

test('conflicts', async ({ createSample, openDevice, captureScreen, t }) => {
  const { bazaar, soldItems, unsoldItems } = await createSample();
  const [withdrawnItem, ...otherItems] = unsoldItems;
  const register = await bazaar.addRegister({ deviceName: 'Aula' });
  await register.recordSale([soldItems[0], otherItems[0]]);
  await withdrawItem({
    client: bazaar.organizer.client,
    path: { bazaarId: bazaar.id, id: withdrawnItem.id },
  });
  await register.recordSale([withdrawnItem, otherItems[1]]);
  await bazaar.closeSale();
  await register.recordSale([otherItems[2]]);
  await register.recordSale([otherItems[3]]);
  const device = await openDevice({ bazaar });
  const { page } = device;

  await device.refuseRequests(/\/conflicts$/);
  await clickButton(page, new RegExp(t('settlement:checks.conflicts', { count: 4 })));
  await page.getByText(t('states.error.title')).waitFor();
  await captureScreen(device, 'conflicts-error');
  await device.restoreRequests();
  await clickButton(page, t('actions.retry'));
  await page.getByText(t('conflicts:whichSale')).waitFor();
  await captureScreen(device, 'conflict-sold-twice');

  await clickButton(page, t('conflicts:correctLine', { title: soldItems[0].description }));
  await clickButton(page, t('sales:correction.item'));
  await pressKeys(page, '42/3', t);
  await page.getByText('0042003').waitFor();
  await captureScreen(device, 'conflict-other-item');
  await clickButton(page, t('sales:correction.useItem'));
  await page.getByText(t('conflicts:instead')).waitFor();
  await captureScreen(device, 'conflict-corrected');
  await clickButton(page, t('sales:correction.submit'));
  await page.getByText(t('conflicts:reason.item_unavailable')).waitFor();
  await page.getByText(t('conflicts:resolved')).waitFor({ state: 'hidden' });
  await captureScreen(device, 'conflict-withdrawn');
  await clickButton(page, t('sales:correction.submit'));
  await page.getByText(t('conflicts:reason.bazaar_closed')).waitFor();
  await page.getByText(t('conflicts:resolved')).waitFor({ state: 'hidden' });
  await captureScreen(device, 'conflict-late');
  await clickButton(page, t('conflicts:lateSales.action', { saleCount: 2 }));
  await clickButton(page, t('conflicts:lateSales.confirm'));
  await getVisibleText(page, t('conflicts:empty.title')).waitFor();
  await captureScreen(device, 'conflicts-empty');
});
