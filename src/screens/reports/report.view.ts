import type { CashierRevenue, VendorSales } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';

export interface RankingEntry {
  id: string;
  label: string;
  valueText: string;
  /** The value divided by the highest value of the ranking. */
  ratio: number;
}

export function getVendorRanking(
  vendors: readonly VendorSales[],
  { formatCount }: Formatter,
): RankingEntry[] {
  const maxSoldCount = Math.max(1, ...vendors.map((vendor) => vendor.soldCount));
  return vendors.map((vendor) => ({
    id: vendor.vendorId,
    label: joinCaption(String(vendor.vendorNumber), vendor.vendorName),
    valueText: formatCount(vendor.soldCount),
    ratio: vendor.soldCount / maxSoldCount,
  }));
}

export function getCashierRanking(
  cashiers: readonly CashierRevenue[],
  { formatAmount }: Formatter,
): RankingEntry[] {
  const maxRevenueCents = Math.max(1, ...cashiers.map((cashier) => cashier.revenueCents));
  return cashiers.map((cashier) => ({
    id: cashier.cashierId,
    label: cashier.displayName || i18n.t('reports:deletedAccount'),
    valueText: formatAmount(cashier.revenueCents),
    ratio: cashier.revenueCents / maxRevenueCents,
  }));
}

/** `date` is `YYYY-MM-DD`, which `Date` parses as midnight in UTC. */
export function formatSaleDate(date: string, locale: string): string {
  return new Date(date).toLocaleDateString(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}
