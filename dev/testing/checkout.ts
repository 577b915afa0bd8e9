import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Bazaar, Item } from '../../src/api/generated';
import { isCatalogComplete } from '../../src/storage/downloadCursors';
import type { MemoryServer } from '../memory-server/memoryServer';
import type { FakeServices } from './fakeServices';
import { openDestination, pressButton, renderApp } from './renderApp';

interface SeededCatalog {
  bazaar: Bazaar;
  /** 0042017 at 4.50 */
  jacket: Item;
  /** 0042018 at 3.00 */
  boots: Item;
  /** 0009001 at 20.00 */
  bike: Item;
}

/** Seeds an open bazaar in laser mode, with the default user as its cashier. */
export function seedCatalog(server: MemoryServer, fields: Partial<Bazaar> = {}): SeededCatalog {
  const bazaar = server.seedBazaar({
    status: 'open',
    scanMode: 'laser',
    role: 'cashier',
    ...fields,
  });
  function seedItem(code: string, description: string, priceCents: number): Item {
    return server.seedItem(bazaar.id, { code, description, priceCents, status: 'labeled' });
  }
  return {
    bazaar,
    jacket: seedItem('0042017', 'Rain jacket', 450),
    boots: seedItem('0042018', 'Winter boots', 300),
    bike: seedItem('0009001', 'Balance bike', 2000),
  };
}

/** Renders the app at `destination`, with the whole catalog on the device. */
export async function renderWithCatalog(
  server: MemoryServer,
  bazaar: Bazaar,
  destination: string,
  preparedServices?: FakeServices,
): Promise<FakeServices> {
  const { services } = await renderApp(server, { bazaar, services: preparedServices });
  const database = await services.openDatabase();
  await waitFor(async () => {
    expect(await isCatalogComplete(database, bazaar.id)).toBe(true);
  });
  await openDestination(destination);
  return services;
}

export function renderRegister(
  server: MemoryServer,
  bazaar = seedCatalog(server).bazaar,
  services?: FakeServices,
): Promise<FakeServices> {
  return renderWithCatalog(server, bazaar, 'Register', services);
}

export async function setOffline(services: FakeServices, isOffline: boolean): Promise<void> {
  await act(() => {
    services.network.setOffline(isOffline);
    return Promise.resolve();
  });
}

/** The field also receives keys behind a sheet. */
export function scanText(text: string): void {
  const field = screen.getByLabelText('Scanner input', { hidden: true });
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
}

export async function addItem(item: Item): Promise<void> {
  scanText(item.code);
  await screen.findByLabelText(`Remove ${item.description}`);
}

/** Presses the keys of the topmost keypad. */
export async function pressKeys(keys: string): Promise<void> {
  const labels: Partial<Record<string, string>> = { '.': 'Decimal point', '/': 'Slash' };
  for (const key of keys) {
    const buttons = await screen.findAllByLabelText(labels[key] ?? key);
    fireEvent.press(buttons[buttons.length - 1]);
  }
}

/** Ends on the receipt. */
export async function payExactAmount(): Promise<void> {
  await pressButton('Pay cash');
  fireEvent.press(await screen.findByText('Exact'));
  await pressButton('Complete sale');
  await screen.findByText('Share receipt');
}

/** Ends on the empty register. */
export async function sellItem(item: Item): Promise<void> {
  await addItem(item);
  await payExactAmount();
  await pressButton('Next customer');
}
