import { test } from '../support/intakeFixtures';

test('labels', async ({ createSample, openDevice, createSteps, t }) => {
  const { bazaar, vendors, items } = await createSample();
  const [vendor] = vendors;
  await bazaar.addItems(
    vendor,
    items
      .slice(0, 9)
      .map(({ description, size, priceCents }) => ({ description, size, priceCents })),
  );
  const device = await openDevice({ bazaar });
  const { pressButton, pressRadio, captureState } = createSteps(device);

  await device.delayRequests(/\/label-layouts$/);
  await device.openDestination('Labels');
  await captureState('loading', t('destinations.Labels'));
  await device.refuseRequests(/\/label-layouts$/);
  await device.page.reload();
  await device.openDestination('Labels');
  await captureState('error', t('states.error.title'));
  await device.restoreRequests();
  await pressButton(t('actions.retry'));
  await captureState('all-vendors', t('labels:share'));

  await device.openDestination('Vendors');
  await pressButton(vendor.name);
  await pressButton(t('destinations.Labels'));
  await captureState('vendor', t('labels:share'));
  await pressRadio(t('labels:scope.choose'));
  await device.page.getByRole('checkbox').first().click();
  await captureState('item-picker', t('labels:picker.clear'));
  await pressButton(t('labels:picker.clear'));
  await pressButton(t('actions.done'));
  await pressButton(t('labels:printer.title'));
  await pressButton(t('labels:printer.move.left'));
  await captureState('printer-options', t('labels:printer.hint'));
  await pressButton(t('actions.close'));
  await pressRadio('4 × 10');
  await pressButton(t('labels:start.title'));
  await captureState('start-position', t('labels:start.hint'));
  await pressRadio(t('labels:start.position', { position: 6 }));
  await captureState('sheet', t('labels:share'));

  await device.captureDownload(() => pressButton(t('labels:share')));
  await device.page.getByText(t('labels:repeat.title')).scrollIntoViewIfNeeded();
  await captureState('printed', t('labels:repeat.title'));
  await pressRadio(t('labels:scope.new', { labelCount: 0 }));
  await captureState('empty', t('labels:preview.allLabeled.title'));
  await device.setOffline(true);
  await captureState('offline', t('states.onlineNeeded.title'));
});
