export type Language = 'en' | 'de';

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode === 'en' || languageCode === 'de';
}

/** With the preference `system`, returns the first supported language of the device, or English. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLocales: readonly DeviceLocale[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceLocales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';
}

/** Returns the device's regional variant of `language`, such as `de-CH`, for numbers and dates. */
export function resolveLocale(language: string, deviceLocales: readonly DeviceLocale[]): string {
  const deviceLocale = deviceLocales.find(({ languageCode }) => languageCode === language);
  return deviceLocale?.languageTag ?? language;
}
