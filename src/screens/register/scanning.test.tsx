import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, TextInput } from 'react-native';

import {
  addItem,
  pressKeys,
  renderRegister,
  scanText,
  seedCatalog,
  setOffline,
} from '../../../dev/testing/checkout';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

describe('laser scanning', () => {
  it.each([
    ['CR', ['0042017', '0042018']],
    ['CR LF', ['0042017', '', '0042018', '']],
    ['CR, with clear() ignored', ['0042017', '00420170042018']],
    ['CR LF, with clear() ignored', ['0042017', '0042017', '00420170042018', '00420170042018']],
    ['LF as a character', ['0042017\n0042018\n']],
  ])('adds two scans with no render between them, ended by %s', async (_, submissions) => {
    await renderRegister(getServer());
    const { onSubmitEditing } = screen.getByLabelText('Scanner input').props;

    act(() => submissions.forEach((text) => onSubmitEditing({ nativeEvent: { text } })));

    expect(await screen.findByLabelText('2 items, total €7.50')).toBeOnTheScreen();
    expect(screen.queryByText(/Not added/)).toBeNull();
  });

  it.each([']C00042017', "àà'éà&è", '٠٠٤٢٠١٧'])('adds 0042017 for the scan %s', async (text) => {
    await renderRegister(getServer());

    scanText(text);

    expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
  });

  it('shows the item of a short code from a hardware keyboard before adding it', async () => {
    await renderRegister(getServer());

    scanText('42-17');

    expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove Rain jacket', { hidden: true })).toBeNull();
  });

  it('requests the focus again on returning from the background', async () => {
    await renderRegister(getServer());
    fireEvent(screen.getByLabelText('Scanner input'), 'focus');
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    const { calls } = jest.mocked(AppState.addEventListener).mock;

    await act(async () => calls.forEach(([, handleChange]) => handleChange('active')));

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('announces an added line', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);

    await addItem(jacket);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Added Rain jacket, €4.50',
    );
  });

  it('plays different feedback for an accepted and a refused scan', async () => {
    const { scanFeedback } = await renderRegister(getServer());

    scanText('0042017');
    scanText('0042017');

    await screen.findByText('Already in the cart. Not added.');
    const expected = [['accepted'], ['refused']];
    expect(scanFeedback.playSound.mock.calls).toEqual(expected);
    expect(scanFeedback.playVibration.mock.calls).toEqual(expected);
  });

  it.each([
    ['a sold item', '0042017', 'Already sold. Not added.'],
    ['a withdrawn item', '0042018', 'Withdrawn. Not added.'],
    ['an unknown code', '0042999', 'No item with code 0042999 was found.'],
    ['a manufacturer’s barcode', '4006381333931', /not a bazaar label/],
  ])('refuses %s', async (_, text, expected) => {
    const { bazaar, jacket, boots } = seedCatalog(getServer());
    getServer().seedSale(bazaar.id, [jacket]);
    getServer().updateItem(boots.id, { status: 'withdrawn' });
    await renderRegister(getServer(), bazaar);

    scanText(text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('0 items, total €0.00')).toBeOnTheScreen();
  });
});

describe('an item that is newer than the catalog', () => {
  it('is fetched and added online', async () => {
    const { bazaar } = seedCatalog(getServer());
    await renderRegister(getServer(), bazaar);
    getServer().refuseCalls('GET /bazaars/:bazaarId/catalog', 429, 'rate_limited');
    getServer().seedItem(bazaar.id, { code: '0042019', priceCents: 600 });

    scanText('0042019');

    expect(await screen.findByLabelText('1 item, total €6.00')).toBeOnTheScreen();
  });

  it('can be sold offline as a manual line for its vendor', async () => {
    await setOffline(await renderRegister(getServer()), true);

    scanText('0042019');
    await pressButton('Enter a price for vendor 42');
    await pressKeys('6');
    await pressButton('Add to cart');

    expect(await screen.findByLabelText('Remove Vendor 42')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 item, total €6.00')).toBeOnTheScreen();
  });

  it('keeps the typed price when another item is scanned', async () => {
    await setOffline(await renderRegister(getServer()), true);
    scanText('0042019');
    await pressButton('Enter a price for vendor 42');
    await pressKeys('6');

    scanText('0042017');
    await screen.findByText('Rain jacket', { hidden: true });
    await pressButton('Add to cart');

    expect(await screen.findByLabelText('2 items, total €10.50')).toBeOnTheScreen();
  });

  it('shows the offline message for its typed code', async () => {
    await setOffline(await renderRegister(getServer()), true);
    await pressButton('Type code');

    await pressKeys('42/19');

    expect(await screen.findByText(/0042019 is not saved on this phone/)).toBeOnTheScreen();
  });
});

describe('camera scanning', () => {
  it('adds one line for 30 reads with one misread', async () => {
    await renderRegister(getServer(), seedCatalog(getServer(), { scanMode: 'camera' }).bazaar);
    await pressButton('Scan');
    const { onCodeScanned } = (await screen.findByTestId('viewfinder')).props;

    for (let index = 0; index < 30; index += 1) {
      onCodeScanned(index === 12 ? '0042018' : '0042017');
    }

    expect(await screen.findByLabelText('1 item, total €4.50')).toBeOnTheScreen();
    expect(screen.queryByText(/Not added/)).toBeNull();
    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('turns the flashlight on', async () => {
    await renderRegister(getServer(), seedCatalog(getServer(), { scanMode: 'camera' }).bazaar);
    await pressButton('Scan');

    await pressButton('Turn flashlight on');

    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
  });

  describe('without the permission', () => {
    async function renderDeniedCamera() {
      const services = createFakeServices({ apiUrl: getServer().url });
      services.camera.getPermission.mockResolvedValue('denied');
      return renderRegister(
        getServer(),
        seedCatalog(getServer(), { scanMode: 'camera' }).bazaar,
        services,
      );
    }

    it('links to the system settings', async () => {
      const services = await renderDeniedCamera();

      await pressButton('Open settings');

      expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it('accepts a laser scan', async () => {
      await renderDeniedCamera();

      scanText('0042017');

      expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
    });
  });
});

describe('entry without a scan', () => {
  it('shows the description and price of a typed code', async () => {
    await renderRegister(getServer());
    await pressButton('Type code');

    await pressKeys('42/17');

    expect(await screen.findByText('Rain jacket')).toBeOnTheScreen();
    expect(screen.getByText('€4.50')).toBeOnTheScreen();
  });

  it('adds a typed code', async () => {
    await renderRegister(getServer());
    await pressButton('Type code');

    await pressKeys('42/17');
    await pressButton('Add to cart');

    expect(await screen.findByLabelText('1 item, total €4.50')).toBeOnTheScreen();
  });

  it('finds the item of a torn label offline, by vendor and description', async () => {
    const { bazaar } = seedCatalog(getServer());
    getServer().seedItem(bazaar.id, {
      code: '0042001',
      description: 'Regenjacke',
      priceCents: 700,
    });
    getServer().seedItem(bazaar.id, { code: '0009002', description: 'Strickjacke' });
    await setOffline(await renderRegister(getServer(), bazaar), true);

    await pressButton('Find item');
    await pressButton('Vendor');
    await pressKeys('42');
    await pressButton('Show items');
    fireEvent.changeText(await screen.findByLabelText('Search items'), 'jacke');
    await waitFor(() => expect(screen.queryAllByText(/Winter boots|Strickjacke/).length).toBe(0));
    fireEvent.press(screen.getByText('Regenjacke'));

    expect(await screen.findByLabelText('1 item, total €7.00')).toBeOnTheScreen();
  });
});
