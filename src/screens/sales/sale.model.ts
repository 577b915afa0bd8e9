import type { Sale } from '../../api/generated';
import type { CartLine, LocalItem, LocalSale } from '../../storage/types';
import { convertServerSale } from '../../sync/historyDownload';
import { getRegisterName } from '../registers/register.view';

/** A sale from this device's history or from the server. Only the latter has the optional fields. */
export interface SaleRecord
  extends LocalSale, Partial<Pick<Sale, 'cashierName' | 'isSettled' | 'replacedBySaleId'>> {
  registerName: string;
}

/** By line id: the line that takes its position, or `null` if it is removed. */
export type LineCorrections = Partial<Record<string, CartLine | null>>;

export function createSaleRecord(sale: Sale): SaleRecord {
  return {
    ...sale,
    ...convertServerSale(sale),
    conflictReason: sale.conflictReason ?? null,
    replacesSaleId: sale.replacesSaleId ?? null,
    rejectionCode: null,
    registerName: getRegisterName(sale),
  };
}

export function applyCorrections(lines: CartLine[], corrections: LineCorrections): CartLine[] {
  return lines
    .filter(({ id }) => corrections[id] !== null)
    .map((line) => corrections[line.id] ?? line);
}

export function summarizeSales(sales: LocalSale[]): { saleCount: number; revenueCents: number } {
  const completedSales = sales.filter(({ status }) => status === 'completed');
  return {
    saleCount: completedSales.length,
    revenueCents: completedSales.reduce((sum, { totalCents }) => sum + totalCents, 0),
  };
}

/** Lists refused sales first, and keeps every sale that is not synced, whatever its day. */
export function selectVisibleSales(
  sales: LocalSale[],
  isInPeriod: (sale: LocalSale) => boolean,
): LocalSale[] {
  const visibleSales = sales.filter((sale) => isInPeriod(sale) || sale.syncState !== 'synced');
  return [
    ...visibleSales.filter(({ rejectionCode }) => rejectionCode !== null),
    ...visibleSales.filter(({ rejectionCode }) => rejectionCode === null),
  ];
}

/** Returns whether `item` can join the corrected sale without being sold twice. */
export function isItemAvailable(
  item: Pick<LocalItem, 'id' | 'status'>,
  saleLines: CartLine[],
  corrections: LineCorrections,
): boolean {
  function hasItem(lines: CartLine[]): boolean {
    return lines.some((line) => line.item?.id === item.id);
  }
  const isSoldElsewhere = item.status === 'sold' && !hasItem(saleLines);
  return !isSoldElsewhere && !hasItem(applyCorrections(saleLines, corrections));
}
