import { i18n } from '../../i18n';
import type { CartLine, LocalSale } from '../../storage/types';
import { sumLinePrices } from '../../utils/amount';
import type { Formatter } from '../../utils/formatter';
import type { SaleRecord } from './sale.model';

/** Returns the start of the sale's id, which matches a customer's receipt to its sale. */
export function getReceiptNumber(sale: SaleRecord): string {
  return sale.id.slice(0, 8);
}

/** The total comes first. A replacement has no other entry, since no cash changed hands for it. */
export function getSaleTotals(sale: LocalSale): { label: string; cents: number }[] {
  const total = { label: i18n.t('register:payment.total'), cents: sale.totalCents };
  if (sale.replacesSaleId !== null) {
    return [total];
  }
  return [
    total,
    { label: i18n.t('register:payment.received'), cents: sale.tenderedCents },
    { label: i18n.t('register:payment.change'), cents: sale.changeCents },
  ];
}

export function getVoidLabel(replacementLines: CartLine[]): string {
  return i18n.t(replacementLines.length === 0 ? 'sales:void.confirm' : 'sales:correction.submit');
}

/** Names the amount that voiding `sale` with `replacementLines` removes from the vendors. */
export function describeVoid(
  sale: Pick<SaleRecord, 'registerName' | 'totalCents'>,
  replacementLines: CartLine[],
  { formatAmount }: Formatter,
): string {
  const replacementCents = sumLinePrices(replacementLines);
  const values = {
    register: sale.registerName,
    total: formatAmount(replacementCents),
    difference: formatAmount(Math.abs(sale.totalCents - replacementCents)),
  };
  if (replacementLines.length === 0) {
    return i18n.t('sales:effect.voided', values);
  }
  if (replacementCents === sale.totalCents) {
    return i18n.t('sales:effect.unchanged', values);
  }
  return i18n.t(
    replacementCents < sale.totalCents ? 'sales:effect.lower' : 'sales:effect.higher',
    values,
  );
}
