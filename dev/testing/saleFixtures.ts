import type { Sale, SaleLine } from '../../src/api/generated';
import { sumLinePrices } from '../../src/utils/amount';

/** Builds a sale with one line for each entry of `pricesByCode`. An item's id is its code. */
export function buildSale(
  id: string,
  pricesByCode: Record<string, number>,
  fields: Partial<Sale> = {},
): Sale {
  const lines = Object.entries(pricesByCode).map(([code, priceCents]): SaleLine => ({
    id: `${id}-${code}`,
    saleId: id,
    itemId: code,
    code,
    description: `Item ${code}`,
    vendorId: code.slice(0, 4),
    vendorNumber: Number(code.slice(0, 4)),
    priceCents,
    manual: false,
  }));
  const totalCents = sumLinePrices(lines);
  return {
    id,
    bazaarId: 'bazaar',
    registerId: 'register',
    deviceName: 'Main door',
    cashierId: 'cashier',
    cashierName: 'Anna Berger',
    createdAt: '2027-03-13T09:47:00Z',
    totalCents,
    tenderedCents: totalCents,
    changeCents: 0,
    status: 'completed',
    syncState: fields.conflictReason ? 'conflict' : 'synced',
    isSettled: false,
    version: 1,
    lines,
    ...fields,
  };
}
