import { resolveLanguage, resolveLocale } from './language';

const french = { languageCode: 'fr', languageTag: 'fr-CH' };
const german = { languageCode: 'de', languageTag: 'de-CH' };

describe('resolveLanguage', () => {
  it('takes the first supported language of the device', () => {
    expect(resolveLanguage('system', [french, german])).toBe('de');
  });

  it('falls back to English when the device has no supported language', () => {
    expect(resolveLanguage('system', [french])).toBe('en');
  });

  it('prefers an explicit setting to the language of the device', () => {
    expect(resolveLanguage('en', [german])).toBe('en');
  });
});

describe('resolveLocale', () => {
  it('takes the region of the device for the same language', () => {
    expect(resolveLocale('de', [french, german])).toBe('de-CH');
  });

  it('ignores the region of another language', () => {
    expect(resolveLocale('en', [german])).toBe('en');
  });
});
