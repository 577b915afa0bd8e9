import { getDeviceRegion } from './region.model';

const deviceLocale = { languageTag: 'de-CH', currencyCode: 'CHF', timeZone: 'Europe/Zurich' };

describe('getDeviceRegion', () => {
  it('takes the currency of the device', () => {
    expect(getDeviceRegion(deviceLocale).currency).toBe('CHF');
  });

  it.each(['JPY', 'KWD', null])(
    'replaces the currency %s, which lacks two decimals',
    (currencyCode) => {
      expect(getDeviceRegion({ ...deviceLocale, currencyCode }).currency).toBe('EUR');
    },
  );

  it('removes the regional preferences from a language tag', () => {
    const actual = getDeviceRegion({ ...deviceLocale, languageTag: 'en-US-u-fw-mon-mu-celsius' });

    expect(actual.locale).toBe('en-US');
  });
});
