import type { Item } from '../../src/api/generated';
import type { Random } from '../demo/random';
import type { BazaarFixture } from '../fixtures/BazaarFixture';

const MAX_LINES_PER_BASKET = 3;
const ITEMS_PER_VENDOR = 150;
const MANUAL_LINE_PERCENTAGE = 10;
const REPEATED_ITEM_PERCENTAGE = 2;
/** A repeated item is one of this many latest ones, so that other registers still offer it. */
const REPEAT_WINDOW = 40;
/** Manual lines also name this many vendor numbers that do not exist. */
const UNKNOWN_VENDOR_COUNT = 2;

export interface BasketLine {
  /** Absent for a manual line. */
  code?: string;
  vendorNumber: number;
  priceCents: number;
}

export type Basket = BasketLine[];

/** Draws the customers' baskets, and creates the vendors and items that they need. */
export async function createBaskets(
  bazaar: BazaarFixture,
  random: Random,
  basketCount: number,
): Promise<Basket[]> {
  const drawPriceCents = (): number => random.drawInteger(1, 300) * 10;
  const lineCounts = Array.from({ length: basketCount }, () =>
    random.drawInteger(1, MAX_LINES_PER_BASKET),
  );
  const totalLineCount = lineCounts.reduce((sum, lineCount) => sum + lineCount, 0);
  const vendorCount = Math.ceil(totalLineCount / ITEMS_PER_VENDOR);

  const unusedItems: Item[] = [];
  for (let vendorIndex = 0; vendorIndex < vendorCount; vendorIndex += 1) {
    const fieldsList = Array.from({ length: ITEMS_PER_VENDOR }, () => ({
      priceCents: drawPriceCents(),
    }));
    unusedItems.push(...(await bazaar.addItems(await bazaar.addVendor(), fieldsList)));
  }

  const usedItems: Item[] = [];
  function drawLine(): BasketLine {
    const percentile = random.drawInteger(1, 100);
    if (percentile <= MANUAL_LINE_PERCENTAGE) {
      return {
        vendorNumber: random.drawInteger(1, vendorCount + UNKNOWN_VENDOR_COUNT),
        priceCents: drawPriceCents(),
      };
    }
    if (percentile <= MANUAL_LINE_PERCENTAGE + REPEATED_ITEM_PERCENTAGE && usedItems.length > 0) {
      return random.drawElement(usedItems.slice(-REPEAT_WINDOW));
    }
    const [item] = unusedItems.splice(random.drawInteger(0, unusedItems.length - 1), 1);
    usedItems.push(item);
    return item;
  }

  return lineCounts.map((length) => Array.from({ length }, drawLine));
}
