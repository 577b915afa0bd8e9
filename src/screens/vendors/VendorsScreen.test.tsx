import { screen, waitFor } from '@testing-library/react-native';

import { renderDestination, renderVendorDetail, seedIntake } from '../../../dev/testing/intake';
import { fillField, pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();
const CREATE_ROUTE = 'POST /bazaars/:bazaarId/vendors';
const UPDATE_ROUTE = 'PATCH /bazaars/:bazaarId/vendors/:id';

async function openNewVendorForm() {
  await renderDestination(getServer(), seedIntake(getServer()).bazaar, 'Vendors');
  await pressButton('Add vendor');
  await fillField('Name', 'Jonas Weber');
}

describe('Vendors', () => {
  it('finds a vendor by name', async () => {
    const { bazaar } = seedIntake(getServer());
    getServer().seedVendor(bazaar.id, { name: 'Jonas Weber' });
    await renderDestination(getServer(), bazaar, 'Vendors');

    await fillField('Search number or name', 'weber');

    await screen.findByText('1 vendor');
    expect(screen.getByText('Jonas Weber')).toBeVisible();
    expect(screen.queryByText('Mira Hoffmann')).toBeNull();
  });

  it('lists the vendors in the device catalog while the server is unreachable', async () => {
    const { bazaar } = seedIntake(getServer());
    getServer().dropRequests('GET /bazaars/:bazaarId/vendors');

    await renderDestination(getServer(), bazaar, 'Vendors');

    expect(await screen.findByRole('button', { name: /Mira Hoffmann/ })).toHaveTextContent(
      /2 items/,
    );
  });

  it('offers a cashier no way to change a vendor', async () => {
    const { bazaar } = seedIntake(getServer(), { role: 'cashier' });

    await renderVendorDetail(getServer(), bazaar);

    expect(
      screen.queryByRole('button', { name: /Edit vendor|Add items|Import|Labels/ }),
    ).toBeNull();
  });

  it('shares the export as a CSV file named after the bazaar', async () => {
    const { bazaar } = seedIntake(getServer());
    getServer().seedResponse('GET /bazaars/:bazaarId/exports/vendors', {
      contentType: 'text/csv',
      body: 'Name',
    });
    const services = await renderDestination(getServer(), bazaar, 'Vendors');

    await pressButton('Import and export');
    await pressButton(/Export all vendors/);

    const expected = { name: 'Spring-Kids-Sale-Vendors.csv', mimeType: 'text/csv' };
    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining(expected)),
    );
  });
});

describe('Vendor form', () => {
  it('opens the page of a new vendor, with the assigned number', async () => {
    await openNewVendorForm();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Jonas Weber' })).toBeVisible();
    expect(screen.getByText('Vendor 1')).toBeVisible();
  });

  it('keeps a malformed e-mail address and sends no request', async () => {
    await openNewVendorForm();

    await fillField('E-mail', 'jonas@');
    await pressButton('Save');

    expect(await screen.findByText('Enter an address like name@example.org.')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('jonas@');
    expect(getServer().getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('shows a duplicate number at its field', async () => {
    await openNewVendorForm();

    await fillField('Vendor number', '42');
    await pressButton('Save');

    expect(await screen.findByHintText('This vendor number is taken.')).toHaveDisplayValue('42');
  });

  it('moves from the payout note to the vendor number on the return key', async () => {
    await openNewVendorForm();

    expect(screen.getByLabelText('Payout note')).toHaveProp('enterKeyHint', 'next');
  });

  describe('after a lost response', () => {
    beforeEach(async () => {
      getServer().dropResponses(CREATE_ROUTE);
      await openNewVendorForm();
      await pressButton('Save');
      await screen.findByText(/The server cannot be reached/);
      getServer().clearFaults();
    });

    it('saves a corrected name', async () => {
      await fillField('Name', 'Jonas Webber');
      await pressButton('Save');

      expect(await screen.findByRole('heading', { name: 'Jonas Webber' })).toBeVisible();
    });

    it('warns that a corrected number is not saved', async () => {
      await fillField('Vendor number', '7');
      await pressButton('Save');

      expect(await screen.findByText(/already saved with number 1/)).toBeOnTheScreen();
    });
  });

  it('saves only the fields that changed', async () => {
    const { bazaar } = seedIntake(getServer(), {}, { phone: '0171 234' });
    await renderVendorDetail(getServer(), bazaar);
    await pressButton('Edit vendor');

    await pressButton(/Bank and fees/);
    await fillField('Own commission', '7,5');
    await pressButton('Save');

    await screen.findByText('Vendor saved.');
    const actual = getServer().getRequests(UPDATE_ROUTE)[0].body;
    expect(actual).toEqual({ commissionPct: 7.5 });
  });

  it('shows a refused IBAN at its field', async () => {
    getServer().refuseCalls(CREATE_ROUTE, 422, 'validation_failed', {
      errors: [{ field: 'iban', code: 'invalid' }],
    });
    await openNewVendorForm();

    await pressButton(/Bank and fees/);
    await fillField('IBAN', 'DE00 1234');
    await pressButton('Save');

    expect(await screen.findByHintText('Check this entry.')).toHaveDisplayValue('DE00 1234');
  });

  it('hides the bank details and fees from a helper', async () => {
    await renderVendorDetail(getServer(), seedIntake(getServer(), { role: 'helper' }).bazaar);

    await pressButton('Edit vendor');

    await screen.findByLabelText('Payout note');
    expect(screen.queryByText('Bank and fees')).toBeNull();
  });

  it('deletes a vendor after a confirmation that counts their items', async () => {
    await renderVendorDetail(getServer(), seedIntake(getServer()).bazaar);
    await pressButton('Edit vendor');

    await pressButton('Delete vendor');
    await screen.findByText(/Their 2 items are deleted too/);
    await pressButton('Delete');

    expect(await screen.findByText('No vendors yet')).toBeVisible();
  });

  it('offers no deletion for a vendor with a sold item', async () => {
    const { bazaar, jacket } = seedIntake(getServer(), { status: 'open' });
    getServer().seedSale(bazaar.id, [jacket]);
    await renderVendorDetail(getServer(), bazaar);

    await pressButton('Edit vendor');

    expect(await screen.findByText(/cannot be deleted/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete vendor' })).toBeNull();
  });
});
