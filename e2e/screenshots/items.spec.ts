import { test } from '../support/intakeFixtures';

test('batch entry', async ({ createBazaar, openDevice, createSteps, t }) => {
  const bazaar = await createBazaar({ maxItemsPerVendor: 5, priceStepCents: 50 });
  const vendor = await bazaar.addVendor({ number: 42 });
  const device = await openDevice({ bazaar });
  const { pressButton, fillField, captureState, goBack } = createSteps(device);

  async function enterItem(description: string, price: string, quantity = '1') {
    await fillField(t('items:fields.description'), description);
    await fillField(t('items:fields.size'), '98/104');
    await fillField(t('items:fields.price'), price);
    await fillField(t('items:fields.quantity'), quantity);
    await pressButton(t('items:entry.submit'));
  }

  await device.delayRequests(/\/items(\/counts)?$/);
  await device.openDestination('Items');
  await captureState('list-loading', t('vendors:all'));
  await device.openDestination('Overview');
  await device.refuseRequests(/\/items(\/counts)?$/, 429, 'rate_limited');
  await device.openDestination('Items');
  await captureState('list-error', t('states.error.title'));
  await device.restoreRequests();
  await pressButton(t('actions.retry'));
  await captureState('list-empty', t('items:empty.message'));

  await pressButton(t('items:add'));
  await captureState('vendor-picker', vendor.name);
  await pressButton(vendor.name);
  await captureState('entry-empty', t('items:entry.emptyTitle'));
  await enterItem('', '4.20');
  await captureState('entry-invalid', t('validation.required'));
  await enterItem('Jeans', '4.50', '2');
  await captureState('entry', '0042002');
  await device.refuseRequests(/\/batch$/, 409, 'bazaar_closed');
  await enterItem('Pullover', '6');
  await captureState('entry-refused', t('errors:codes.bazaar_closed'));
  await device.restoreRequests();
  await device.setOffline(true);
  await enterItem('T-Shirt', '2');
  await captureState('entry-offline', t('items:entry.keptOnDevice'));
  await enterItem('Shorts', '2');
  await captureState('entry-limit', t('items:entry.limitTitle'));
  await goBack();
  await captureState('list-unsaved', t('items:entry.openUnsaved'));
  await device.openDestination('Overview');
  await captureState('dashboard-unsaved', t('items:entry.openUnsaved'));
});

test('full list', async ({ createSample, openDevice, createSteps, t }) => {
  const { bazaar, vendors } = await createSample();
  const device = await openDevice({ bazaar });
  const { pressButton, pressRadio, fillField, captureState } = createSteps(device);

  await device.openDestination('Items');
  await captureState('list', '0042016');
  await pressButton('0042016');
  await captureState('sheet', t('items:actions.printLabel'));
  await pressButton(t('items:actions.edit'));
  await fillField(t('items:fields.price'), '12.30');
  await captureState('form', t('items:form.title'));
  await pressButton(t('actions.save'));
  await captureState('list-repriced', t('items:form.print'));

  await pressButton(t('vendors:all'));
  await pressButton(vendors[0].name);
  await pressRadio(t('status.withdrawn'));
  await captureState('list-no-match', t('states.noMatch.title'));
  await pressRadio(t('status.sold'));
  await device.setOffline(true);
  await captureState('list-offline', '00010');
  await pressButton('00010');
  await captureState('sheet-sold', t('items:actions.openVendor'));
});
