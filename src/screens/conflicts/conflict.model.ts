import type { Conflict, DisputedLine, DisputeReason } from '../../api/generated';
import type { CartLine } from '../../storage/types';
import { applyCorrections, type LineCorrections } from '../sales/correction.model';
import { createSaleRecord, type SaleRecord } from '../sales/sale.model';

export type Resolution =
  'correctLines' | 'duplicateCode' | 'keepItems' | 'countLateSale' | 'voidSale';

export interface Dispute {
  line: CartLine;
  reason: DisputeReason;
}

/** A sale that the organizer can void to resolve a conflict, with its disputed lines. */
export interface Candidate {
  sale: SaleRecord;
  disputes: Dispute[];
}

function isDoubleSale({ reason }: DisputedLine): boolean {
  return reason === 'already_sold' || reason === 'sold_in_next_bazaar';
}

export function isLateSale({ sale }: Conflict): boolean {
  return sale.conflictReason === 'bazaar_closed' || sale.conflictReason === 'bazaar_settled';
}

/**
 * Returns the sale in conflict. A double sale on a sale with another `conflictReason` is left out:
 * the server raises it again on the replacement, where the organizer can compare both sales.
 */
export function getOwnCandidate(conflict: Conflict): Candidate {
  const sale = createSaleRecord(conflict.sale);
  const isSoldTwice = sale.conflictReason === 'item_already_sold';
  const disputes = sale.lines.flatMap((line) => {
    const disputedLine = conflict.disputedLines.find(({ lineId }) => lineId === line.id);
    return disputedLine && isDoubleSale(disputedLine) === isSoldTwice
      ? [{ line, reason: disputedLine.reason }]
      : [];
  });
  return { sale, disputes };
}

/** Returns the earlier sales of this bazaar that own an item which was sold twice. */
export function getOtherCandidates(conflict: Conflict): Candidate[] {
  const { sale: ownSale, disputes: ownDisputes } = getOwnCandidate(conflict);
  const itemIds = new Set(ownDisputes.map(({ line }) => line.item?.id));
  const candidates = new Map<string, Candidate>();

  for (const { otherSale } of conflict.disputedLines) {
    if (otherSale?.bazaarId === ownSale.bazaarId && otherSale.id !== ownSale.id) {
      const sale = createSaleRecord(otherSale);
      const disputes = sale.lines
        .filter(({ item }) => item !== null && itemIds.has(item.id))
        .map((line): Dispute => ({ line, reason: 'already_sold' }));
      candidates.set(sale.id, { sale, disputes });
    }
  }
  return [...candidates.values()].filter(({ disputes }) => disputes.length > 0);
}

/** The first resolution is preselected. It never takes money from an undisputed line. */
export function getResolutions(conflict: Conflict): [Resolution, ...Resolution[]] {
  const hasDisputes = getOwnCandidate(conflict).disputes.length > 0;
  if (isLateSale(conflict)) {
    return hasDisputes
      ? ['countLateSale', 'correctLines', 'voidSale']
      : ['countLateSale', 'voidSale'];
  }
  if (!hasDisputes) {
    // The withdrawal was undone after the sale arrived.
    return ['keepItems', 'voidSale'];
  }
  const isSoldTwice = conflict.sale.conflictReason === 'item_already_sold';
  return ['correctLines', isSoldTwice ? 'duplicateCode' : 'keepItems', 'voidSale'];
}

/** Returns `corrections`, with a removal for each disputed line that has no correction. */
export function addDefaultRemovals(
  { disputes }: Candidate,
  corrections: LineCorrections,
): LineCorrections {
  return Object.fromEntries(disputes.map(({ line }) => [line.id, corrections[line.id] ?? null]));
}

export function getReplacementLines(
  candidate: Candidate,
  resolution: Resolution,
  corrections: LineCorrections,
): CartLine[] {
  const { sale, disputes } = candidate;
  switch (resolution) {
    case 'correctLines':
      return applyCorrections(sale.lines, addDefaultRemovals(candidate, corrections));
    case 'duplicateCode':
      return applyCorrections(
        sale.lines,
        Object.fromEntries(disputes.map(({ line }) => [line.id, { ...line, item: null }])),
      );
    case 'keepItems':
    case 'countLateSale':
      return sale.lines;
    case 'voidSale':
      return [];
  }
}
