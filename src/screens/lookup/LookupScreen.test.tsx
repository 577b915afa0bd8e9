import { screen } from '@testing-library/react-native';

import {
  pressKeys,
  renderWithCatalog,
  scanText,
  seedCatalog,
  setOffline,
} from '../../../dev/testing/checkout';
import { pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

describe('Item lookup', () => {
  it('shows a helper the status, vendor and sale time of a scanned item offline', async () => {
    const { bazaar, jacket } = seedCatalog(getServer(), { role: 'helper' });
    getServer().seedSale(bazaar.id, [jacket], { createdAt: '2026-03-14T09:42:00Z' });
    await setOffline(await renderWithCatalog(getServer(), bazaar, 'Lookup'), true);

    scanText('0042017');

    expect(await screen.findByText('Sold')).toBeOnTheScreen();
    expect(screen.getByText('42 · Vendor 42')).toBeOnTheScreen();
    expect(screen.getByText(/2026.*10:42/)).toBeOnTheScreen();
  });

  it('follows a later sale of a typed item', async () => {
    const { bazaar, jacket } = seedCatalog(getServer());
    await renderWithCatalog(getServer(), bazaar, 'Lookup');
    await pressButton('Type code');
    await pressKeys('0042017');
    await pressButton('Look up');
    await screen.findByText('Labeled');

    getServer().seedSale(bazaar.id, [jacket]);

    expect(await screen.findByText('Sold')).toBeOnTheScreen();
  });

  it('names an unknown code', async () => {
    await renderWithCatalog(getServer(), seedCatalog(getServer()).bazaar, 'Lookup');

    scanText('0042999');

    expect(await screen.findByText('No item with code 0042999 was found.')).toBeOnTheScreen();
  });
});
