import type {
  Settlement,
  SettlementDetail,
  SettlementLine,
  SettlementTotals,
  UnsoldItem,
} from '../../api/generated';
import { i18n } from '../../i18n';
import type { Formatter } from '../../utils/formatter';
import { getVendorName } from '../vendors/vendor.view';

export interface AmountLine {
  label: string;
  /** Negative for a deduction. */
  cents: number;
}

export type DetailEntry = { id: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'soldLine'; line: SettlementLine }
  | { kind: 'unsoldItem'; item: UnsoldItem }
);

export function getSettlementVendorName({ vendorName }: Settlement): string {
  return getVendorName({ name: vendorName });
}

/** Returns `€50.00 − €10.00 − €2.00`, then any waived or rounded amount, so that it adds up. */
export function formatPayoutFormula(settlement: Settlement, { formatAmount }: Formatter): string {
  const { grossCents, commissionCents, feesCents, waivedCents, roundingCents } = settlement;
  const formula = [grossCents, commissionCents, feesCents].map(formatAmount).join(' −\u00a0');
  const adjustmentCents = waivedCents + roundingCents;
  if (adjustmentCents === 0) {
    return formula;
  }
  const operator = adjustmentCents > 0 ? '+' : '−';
  return `${formula} ${operator}\u00a0${formatAmount(Math.abs(adjustmentCents))}`;
}

function getAdjustmentLines(amounts: Settlement | SettlementTotals): AmountLine[] {
  return [
    { label: i18n.t('settlement:lines.waived'), cents: amounts.waivedCents },
    { label: i18n.t('settlement:lines.rounding'), cents: amounts.roundingCents },
  ].filter((line) => line.cents !== 0);
}

/** Returns the lines whose sum is `settlement.payoutCents`. */
export function getPayoutLines(settlement: Settlement, formatter: Formatter): AmountLine[] {
  const { participationFeeCents, participationFeeStatus } = settlement;
  const lines: AmountLine[] = [
    { label: i18n.t('settlement:lines.gross'), cents: settlement.grossCents },
    {
      label: i18n.t('settlement:lines.commissionRate', {
        rate: formatter.formatPercentage(settlement.commissionPct),
      }),
      cents: -settlement.commissionCents,
    },
    {
      label: i18n.t('settlement:lines.labelFees', { count: settlement.labelFeeItemCount }),
      cents: -settlement.labelFeesCents,
    },
  ];
  if (participationFeeCents > 0 || participationFeeStatus !== 'due') {
    lines.push({
      label: i18n.t(`settlement:lines.participationFee.${participationFeeStatus}`),
      cents: -participationFeeCents,
    });
  }
  return [...lines, ...getAdjustmentLines(settlement)];
}

/** Returns the lines whose sum is `totals.payoutCents`. */
export function getTotalLines(totals: SettlementTotals): AmountLine[] {
  return [
    { label: i18n.t('settlement:lines.gross'), cents: totals.grossCents },
    { label: i18n.t('settlement:lines.commission'), cents: -totals.commissionCents },
    { label: i18n.t('settlement:lines.fees'), cents: -totals.feesCents },
    ...getAdjustmentLines(totals),
  ];
}

function createSection(id: 'sold' | 'manual' | 'unsold', entries: DetailEntry[]): DetailEntry[] {
  const title = i18n.t(`settlement:detail.${id}`, { entryCount: entries.length });
  return entries.length === 0 ? [] : [{ id, kind: 'heading', title }, ...entries];
}

function createLineEntry(line: SettlementLine): DetailEntry {
  return { id: line.id, kind: 'soldLine', line };
}

export function getDetailEntries({ soldLines, unsoldItems }: SettlementDetail): DetailEntry[] {
  return [
    ...createSection('sold', soldLines.filter((line) => !line.manual).map(createLineEntry)),
    ...createSection('manual', soldLines.filter((line) => line.manual).map(createLineEntry)),
    ...createSection(
      'unsold',
      unsoldItems.map((item) => ({ id: item.id, kind: 'unsoldItem', item })),
    ),
  ];
}
