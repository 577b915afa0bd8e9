import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  addItem,
  pressKeys,
  renderRegister,
  scanText,
  seedCatalog,
} from '../../../dev/testing/checkout';
import {
  openDestination,
  pressButton,
  restartApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

/** Opens Payment with a total of 4.50. */
async function renderPayment() {
  const { bazaar, jacket } = seedCatalog(getServer());
  const services = await renderRegister(getServer(), bazaar);
  await addItem(jacket);
  await pressButton('Pay cash');
  return { bazaar, services };
}

describe('Payment', () => {
  it('computes the change for a quick amount', async () => {
    await renderPayment();

    fireEvent.press(screen.getByText('€10'));

    expect(screen.getByLabelText('Change €5.50')).toBeOnTheScreen();
  });

  it('starts a new amount on a key press after a quick amount', async () => {
    await renderPayment();
    fireEvent.press(screen.getByText('€10'));

    await pressKeys('7');

    expect(screen.getByLabelText('Received €7.00')).toBeOnTheScreen();
  });

  it('cannot be completed with less than the total', async () => {
    await renderPayment();

    await pressKeys('4');

    expect(screen.getByLabelText('Still due €0.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Complete sale')).toBeDisabled();
  });

  it('cannot be completed after the sale closes', async () => {
    const { bazaar } = await renderPayment();
    await pressKeys('5');

    getServer().updateBazaar(bazaar.id, { status: 'closed' });

    expect(await screen.findByText('Sale closed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Complete sale')).toBeDisabled();
  });

  it('neither sets the amount nor completes the sale on a scan', async () => {
    await renderPayment();
    await pressKeys('5');

    scanText('0042018');

    await screen.findByText('Not added. Go back to scan more items.');
    expect(screen.getByLabelText('Received €5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Complete sale')).toBeEnabled();
  });

  it('starts with an empty amount after a cancel', async () => {
    await renderPayment();
    await pressKeys('50');

    await pressButton('Back');
    await pressButton('Pay cash');

    expect(await screen.findByLabelText('Received €0.00')).toBeOnTheScreen();
  });

  it('returns to the intact cart on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPayment();

    act(() => addListener.mock.calls.forEach(([, handleBackPress]) => handleBackPress()));

    expect(await screen.findByLabelText('1 item, total €4.50')).toBeOnTheScreen();
  });

  it('leaves an empty cart for the next start of the app', async () => {
    const { services } = await renderPayment();
    await pressKeys('5');
    await pressButton('Complete sale');
    await screen.findByText('Next customer');

    await restartApp(services);
    await openDestination('Register');

    expect(await screen.findByLabelText('0 items, total €0.00')).toBeOnTheScreen();
  });

  describe('after a failed storage write', () => {
    async function completeSaleWithWriteFault() {
      const { services } = await renderPayment();
      await pressKeys('5');
      services.keyValueStorage.setWriteFault('fail');
      await pressButton('Complete sale');
      await screen.findByText('The sale was not saved');
      services.keyValueStorage.setWriteFault(null);
    }

    it('keeps the cart', async () => {
      await completeSaleWithWriteFault();

      expect(screen.getByLabelText('Total €4.50')).toBeOnTheScreen();
    });

    it('records one sale on a retry', async () => {
      await completeSaleWithWriteFault();

      await pressButton('Complete sale');

      await screen.findByText('Synced');
      expect(getServer().records.sales).toMatchObject([{ totalCents: 450, changeCents: 50 }]);
    });
  });
});
