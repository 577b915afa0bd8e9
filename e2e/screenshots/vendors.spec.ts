import { test } from '../support/intakeFixtures';

test('first vendor', async ({ createBazaar, openDevice, createSteps, t }) => {
  const device = await openDevice({ bazaar: await createBazaar({ participationFeeCents: 300 }) });
  const { pressButton, fillField, captureState } = createSteps(device);

  await device.delayRequests(/\/vendors$/);
  await device.openDestination('Vendors');
  await captureState('list-loading', t('destinations.Vendors'));
  await device.openDestination('Overview');
  await device.refuseRequests(/\/vendors$/, 429, 'rate_limited');
  await device.openDestination('Vendors');
  await captureState('list-error', t('states.error.title'));
  await device.restoreRequests();
  await pressButton(t('actions.retry'));
  await captureState('list-empty', t('vendors:empty.title'));

  await pressButton(t('vendors:add'));
  await captureState('form-empty', t('vendors:form.addTitle'));
  await fillField(t('vendors:fields.email'), 'mira@');
  await pressButton(t('actions.save'));
  await captureState('form-invalid', t('validation.email'));
  await fillField(t('vendors:fields.name'), 'Mira Hoffmann');
  await fillField(t('vendors:fields.email'), 'mira@example.com');
  await pressButton(t('vendors:form.feeSection'));
  await fillField(t('vendors:fields.iban'), 'de89 3704 0044 0532 0130 00');
  await fillField(t('vendors:fields.commission'), '10');
  await device.page.getByText(t('vendors:feeStatusHint.due')).scrollIntoViewIfNeeded();
  await captureState('form-fees', t('vendors:feeStatusHint.due'));
  await pressButton(t('actions.save'));
  await captureState('detail-empty', t('items:empty.message'));

  await pressButton(t('vendors:edit'));
  await pressButton(t('vendors:delete.action'));
  await captureState('delete', t('vendors:delete.message'));
});

test('full list', async ({ createSample, openDevice, createSteps, t }) => {
  const { bazaar, vendors } = await createSample({ useVendorPortal: true, maxItemsPerVendor: 60 });
  await bazaar.recordSale([{ vendorNumber: 9999, priceCents: 300 }]);
  const device = await openDevice({ bazaar });
  const { pressButton, captureState, goBack } = createSteps(device);

  await device.openDestination('Vendors');
  await captureState('list', vendors[0].name);
  await pressButton(vendors[0].name);
  await captureState('detail', t('vendors:detail.contact'));
  await pressButton(t('vendors:detail.contact'));
  await captureState('detail-contact', t('vendors:fields.phone'));
  await goBack();
  await device.page.getByRole('searchbox').fill('9999');
  await pressButton(t('vendors:unnamed'));
  await captureState('detail-placeholder', t('vendors:detail.placeholderTitle'));
  await goBack();
  await device.page.getByRole('searchbox').fill('xyz');
  await captureState('list-no-match', t('states.noMatch.title'));
  await pressButton(t('states.noMatch.action'));
  await device.setOffline(true);
  await captureState('list-offline', t('states.offline.message'));
});

test('cashier', async ({ createSample, openDevice, createSteps, t }) => {
  const { bazaar, cashier, vendors } = await createSample();
  const device = await openDevice({ bazaar, account: cashier });
  const { pressButton, captureState } = createSteps(device);

  await device.openDestination('Vendors');
  await pressButton(vendors[0].name);
  await captureState('detail-cashier', t('vendors:detail.unlabeled'));
});
