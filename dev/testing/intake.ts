import { screen } from '@testing-library/react-native';

import type { Bazaar, Item, Vendor } from '../../src/api/generated';
import type { MemoryServer } from '../memory-server/memoryServer';
import type { FakeServices } from './fakeServices';
import { openDestination, pressButton, renderApp } from './renderApp';

interface IntakeRecords {
  bazaar: Bazaar;
  vendor: Vendor;
  jacket: Item;
  boots: Item;
}

/** Seeds vendor 42, Mira Hoffmann, with a labeled jacket and registered boots. */
export function seedIntake(
  server: MemoryServer,
  bazaarFields?: Partial<Bazaar>,
  vendorFields?: Partial<Vendor>,
): IntakeRecords {
  const bazaar = server.seedBazaar(bazaarFields);
  const vendor = server.seedVendor(bazaar.id, {
    number: 42,
    name: 'Mira Hoffmann',
    ...vendorFields,
  });
  const jacket = server.seedItem(bazaar.id, {
    code: '0042001',
    description: 'Rain jacket',
    size: '104',
    status: 'labeled',
  });
  const boots = server.seedItem(bazaar.id, {
    code: '0042002',
    description: 'Winter boots',
    priceCents: 800,
  });
  return { bazaar, vendor, jacket, boots };
}

export async function renderDestination(
  server: MemoryServer,
  bazaar: Bazaar,
  destinationName: string,
): Promise<FakeServices> {
  const { services } = await renderApp(server, { bazaar });
  await openDestination(destinationName);
  return services;
}

/** Starts the app, and opens the page of the vendor from `seedIntake`. */
export async function renderVendorDetail(
  server: MemoryServer,
  bazaar: Bazaar,
): Promise<FakeServices> {
  const services = await renderDestination(server, bazaar, 'Vendors');
  await pressButton(/Mira Hoffmann/);
  await screen.findByRole('heading', { name: 'Mira Hoffmann' });
  return services;
}
