import { selectCartLines } from '../storage/selectors';
import type { CartLine } from '../storage/types';
import { sumLinePrices } from '../utils/amount';
import { useAppSelector } from './useAppSelector';
import { useBazaarId } from './useBazaar';

interface CartContents {
  /** Oldest first. An unchanged line keeps its identity. */
  lines: CartLine[];
  totalCents: number;
  removedLine: CartLine | null;
}

export function useCart(): CartContents {
  const bazaarId = useBazaarId();
  const lines = useAppSelector((state) => selectCartLines(state, bazaarId));
  const removedLine = useAppSelector((state) => state.carts[bazaarId]?.removal?.line ?? null);
  return { lines, totalCents: sumLinePrices(lines), removedLine };
}
