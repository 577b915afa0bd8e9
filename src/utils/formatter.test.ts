import fc from 'fast-check';

import { parseAmount } from './amount';
import { createFormatter } from './formatter';

const english = createFormatter({ locale: 'en-GB', currency: 'EUR', timeZone: 'Europe/Berlin' });
const german = createFormatter({ locale: 'de-DE', currency: 'EUR', timeZone: 'Europe/Berlin' });

describe('createFormatter', () => {
  it('formats an amount in the locale', () => {
    expect(german.formatAmount(120_050)).toBe('1.200,50\u00a0€');
  });

  it('drops the decimals of a short amount only when they are zero', () => {
    expect([5000, 450].map(english.formatShortAmount)).toEqual(['€50', '€4.50']);
  });

  it('formats an input value that parses to the same cents', () => {
    fc.assert(
      fc.property(fc.nat(2_000_000_000), fc.constantFrom(english, german), (cents, formatter) => {
        expect(parseAmount(formatter.formatAmountInput(cents))).toEqual({ cents });
      }),
      { seed: 1 },
    );
  });

  it('formats a time in the time zone of the bazaar', () => {
    expect(english.formatTime('2027-03-13T09:47:00Z')).toBe('10:47');
  });

  it('starts a day at midnight in the time zone of the bazaar', () => {
    expect(english.isSameDay('2027-03-12T23:30:00Z', '2027-03-13T12:00:00Z')).toBe(true);
  });
});
