import cases from '../../server/internal/money/testdata/amounts.json';
import { getPriceLimits, parseAmount, parseCents, validateAmount } from './amount';

describe('parseAmount', () => {
  it.each(cases.amounts)('reads "$input" as the server does', ({ input, ...expected }) => {
    expect(parseAmount(input)).toEqual(expected);
  });
});

describe('validateAmount', () => {
  it.each(cases.prices)(
    'validates the price "$input" in steps of $stepCents as the server does',
    ({ input, stepCents, ...expected }) => {
      expect(validateAmount(input, getPriceLimits(stepCents))).toEqual(expected);
    },
  );
});

describe('parseCents', () => {
  it('reads an empty field as 0', () => {
    expect(parseCents(' ')).toBe(0);
  });

  it('throws for text that is not an amount', () => {
    expect(() => parseCents('free')).toThrow(RangeError);
  });
});
