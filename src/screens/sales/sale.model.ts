import type { Sale } from '../../api/generated';
import type { LocalSale } from '../../storage/types';
import { convertServerSale } from '../../sync/historyDownload';
import { getRegisterName } from '../registers/register.view';

/** A sale from this device's history or from the server. Only the latter has the optional fields. */
export interface SaleRecord
  extends LocalSale, Partial<Pick<Sale, 'cashierName' | 'isSettled' | 'replacedBySaleId'>> {
  registerName: string;
}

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
