import { screen, waitFor } from '@testing-library/react-native';

import {
  addItem,
  payExactAmount,
  renderRegister,
  scanText,
  seedCatalog,
  setOffline,
} from '../../../dev/testing/checkout';
import { pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

async function renderOfflineReceipt() {
  const { bazaar, jacket } = seedCatalog(getServer());
  const services = await renderRegister(getServer(), bazaar);
  await setOffline(services, true);
  await addItem(jacket);
  await payExactAmount();
  return services;
}

describe('Receipt', () => {
  it('starts the next cart on a scan', async () => {
    await renderOfflineReceipt();

    scanText('0042018');

    expect(await screen.findByLabelText('1 item, total €3.00')).toBeOnTheScreen();
  });

  it('refuses a scan of the item that was just sold', async () => {
    await renderOfflineReceipt();

    scanText('0042017');

    expect(await screen.findByText('Already sold. Not added.')).toBeOnTheScreen();
  });

  it('shares a PDF offline', async () => {
    const { printer, sharing } = await renderOfflineReceipt();

    await pressButton('Share receipt');

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
    expect(printer.renderPdf).toHaveBeenCalledWith(
      expect.stringContaining('Rain jacket'),
      expect.stringMatching(/^Receipt \w{8}\.pdf$/),
    );
  });
});
