import type { CartLine, LocalItem } from '../../storage/types';

/** By line id: the line that takes its position, or `null` if it is removed. */
export type LineCorrections = Partial<Record<string, CartLine | null>>;

export function applyCorrections(lines: CartLine[], corrections: LineCorrections): CartLine[] {
  return lines
    .filter(({ id }) => corrections[id] !== null)
    .map((line) => corrections[line.id] ?? line);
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
