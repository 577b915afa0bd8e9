import type { Item, ItemCreate, Vendor } from '../../src/api/generated';
import type { BazaarFixture, VendorFields } from '../fixtures/BazaarFixture';
import type { SampleContent } from './content';
import { createRandom, type Random } from './random';

/** This vendor's items stay unsold, so that the codes 0042001 to 0042016 can be scanned. */
export const RESERVED_VENDOR_NUMBER = 42;
const RESERVED_ITEM_COUNT = 16;
const PRICE_STEP_CENTS = 50;

export interface CatalogOptions {
  content: SampleContent;
  /** Includes vendor 42, also if it is below 42. */
  vendorCount: number;
  /** The average. With 0, no vendor has items. */
  itemsPerVendor: number;
}

export interface SampleCatalog {
  vendors: Vendor[];
  items: Item[];
}

/** The name lists have coprime lengths, so names repeat only after all combinations. */
export function generateVendor(
  number: number,
  content: SampleContent,
  random: Random,
): VendorFields {
  const firstName = content.firstNames[(number - 1) % content.firstNames.length];
  const lastName = content.lastNames[(number - 1) % content.lastNames.length];
  const localPart = `${firstName}.${lastName}`.normalize('NFD').replace(/[^a-z.-]/gi, '');
  return {
    number,
    name: `${firstName} ${lastName}`,
    email: `${localPart.toLowerCase()}@example.com`,
    // Ofcom reserves 07700 900000 to 900999 for fiction.
    phone: `+44 7700 ${900_000 + (number % 1000)}`,
    payoutNote: number % 4 === 1 ? random.drawElement(content.payoutNotes) : undefined,
    iban: number % 5 === 1 ? 'DE89370400440532013000' : undefined,
  };
}

export function generateItem(
  content: SampleContent,
  random: Random,
): Pick<ItemCreate, 'description' | 'size' | 'priceCents'> {
  const { descriptions, details, sizes, priceRangeCents } = random.drawElement(content.categories);
  const priceCents = random.drawInteger(...priceRangeCents);
  return {
    description: `${random.drawElement(descriptions)}, ${random.drawElement(details)}`,
    size: random.drawElement(sizes) || undefined,
    priceCents: priceCents - (priceCents % PRICE_STEP_CENTS),
  };
}

export async function addSampleCatalog(
  bazaar: BazaarFixture,
  { content, vendorCount, itemsPerVendor }: CatalogOptions,
): Promise<SampleCatalog> {
  const random = createRandom(1);
  const catalog: SampleCatalog = { vendors: [], items: [] };
  for (let position = 1; position <= vendorCount; position += 1) {
    const number = position < vendorCount ? position : Math.max(position, RESERVED_VENDOR_NUMBER);
    const vendor = await bazaar.addVendor(generateVendor(number, content, random));
    catalog.vendors.push(vendor);
    if (itemsPerVendor > 0) {
      const itemCount =
        number === RESERVED_VENDOR_NUMBER
          ? RESERVED_ITEM_COUNT
          : Math.round((itemsPerVendor * random.drawInteger(50, 150)) / 100);
      const fieldsList = Array.from({ length: itemCount }, () => generateItem(content, random));
      catalog.items.push(...(await bazaar.addItems(vendor, fieldsList)));
    }
  }
  return catalog;
}
