import { test } from '../support/intakeFixtures';

test('pickup', async ({ createSample, openDevice, createSteps, t }) => {
  const { bazaar, helper, vendors, unsoldItems } = await createSample({ status: 'closed' });
  const emptyVendor = await bazaar.addVendor({ name: 'Zoe Quandt' });
  const device = await openDevice({ bazaar, account: helper });
  const { pressButton, captureState } = createSteps(device);
  const scannerField = device.page.getByLabel(t('register:scanner.input'));

  await device.openDestination('Pickup');
  await captureState('vendors', vendors[0].name);
  await pressButton(vendors[0].name);
  await captureState('start', t('pickup:mode'));
  await scannerField.pressSequentially(`${unsoldItems[0].code}\n0042001\n`);
  await captureState('other-vendor', t('pickup:scan.otherVendor', { number: 42 }));
  await pressButton(t('register:camera.open'));
  await captureState('camera', t('destinations.Pickup'));
  await pressButton(new RegExp(t('pickup:remaining.action', { count: 2 }).replace('2', '\\d+')));
  await captureState('remaining', t('pickup:statusHint.donated'));
  await pressButton(t('pickup:statusHint.donated'));
  await captureState('complete', t('actions.undo'));
  await pressButton(t('actions.done'));

  await device.page.getByRole('searchbox').fill(emptyVendor.name);
  await pressButton(emptyVendor.name);
  await captureState('empty', t('pickup:empty.title'));
});
