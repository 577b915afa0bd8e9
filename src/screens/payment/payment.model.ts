const COIN_CENTS = [100, 200];
const NOTE_CENTS = [500, 1000, 2000, 5000, 10_000, 20_000, 50_000];
/** From this total on, only two amounts fit the row of buttons on a 360 pt screen. */
const LARGE_TOTAL_CENTS = 100_000;

/** Returns the lowest amounts above `totalCents` that one coin or a stack of equal notes gives. */
export function getQuickAmounts(totalCents: number): number[] {
  const noteAmounts = NOTE_CENTS.map((noteCents) => Math.ceil(totalCents / noteCents) * noteCents);
  return [...new Set([...COIN_CENTS, ...noteAmounts])]
    .filter((cents) => cents > totalCents)
    .sort((first, second) => first - second)
    .slice(0, totalCents < LARGE_TOTAL_CENTS ? 3 : 2);
}
