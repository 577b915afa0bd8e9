import { getQuickAmounts } from './payment.model';

describe('getQuickAmounts', () => {
  it.each([
    [50, [100, 200, 500]],
    [450, [500, 1000, 2000]],
    [2750, [3000, 4000, 5000]],
    [4200, [4500, 5000, 6000]],
  ])('rounds a total of %i cents up to %j', (totalCents, expected) => {
    const actual = getQuickAmounts(totalCents);

    expect(actual).toEqual(expected);
  });

  it('leaves out the exact total', () => {
    expect(getQuickAmounts(2000)).toEqual([5000, 10_000, 20_000]);
  });
});
