import { listSales, listSettlements } from '../../src/api/generated';
import { fetchAllPages, MAX_PAGE_SIZE } from '../../src/api/pagination';
import type { BazaarFixture } from '../fixtures/BazaarFixture';
import type { CashRecord } from './cashier';

export interface Discrepancies {
  lostSaleCount: number;
  doubledSaleCount: number;
  /** The sum of each vendor's absolute difference between final gross and cash taken. */
  differenceCents: number;
}

export async function findDiscrepancies(
  { requestOptions }: BazaarFixture,
  cashRecord: CashRecord,
): Promise<Discrepancies> {
  const sales = await fetchAllPages((cursor) =>
    listSales({ ...requestOptions, query: { limit: MAX_PAGE_SIZE, cursor } }),
  );
  const settlements = await fetchAllPages((cursor) =>
    listSettlements({ ...requestOptions, query: { limit: MAX_PAGE_SIZE, cursor } }),
  );

  const uploadedIds = new Set(sales.filter((sale) => !sale.replacesSaleId).map(({ id }) => id));
  const differences = new Map(
    settlements.map(({ vendorNumber, grossCents }) => [vendorNumber, grossCents]),
  );
  for (const { vendorNumber, priceCents } of [...cashRecord.values()].flat()) {
    differences.set(vendorNumber, (differences.get(vendorNumber) ?? 0) - priceCents);
  }

  return {
    lostSaleCount: [...cashRecord.keys()].filter((id) => !uploadedIds.has(id)).length,
    doubledSaleCount: [...uploadedIds].filter((id) => !cashRecord.has(id)).length,
    differenceCents: [...differences.values()].reduce((sum, cents) => sum + Math.abs(cents), 0),
  };
}
