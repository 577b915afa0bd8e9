import type { Region } from './bazaar.model';

// Hermes has no Intl.supportedValuesOf. The form adds the values of the device to these lists.

export const CURRENCIES = [
  'EUR',
  'CHF',
  'GBP',
  'USD',
  'AUD',
  'CAD',
  'CZK',
  'DKK',
  'NOK',
  'NZD',
  'PLN',
  'RON',
  'SEK',
];

export const LOCALES = ['de-DE', 'de-AT', 'de-CH', 'en-GB', 'en-US'];

export const TIME_ZONES = [
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/New_York',
  'America/Toronto',
  'Australia/Sydney',
  'Europe/Amsterdam',
  'Europe/Berlin',
  'Europe/Bucharest',
  'Europe/Dublin',
  'Europe/Helsinki',
  'Europe/London',
  'Europe/Paris',
  'Europe/Rome',
  'Europe/Stockholm',
  'Europe/Vienna',
  'Europe/Warsaw',
  'Europe/Zurich',
  'Pacific/Auckland',
];

const FALLBACK_CURRENCY = 'EUR';

interface DeviceLocale {
  languageTag: string;
  currencyCode: string | null;
  timeZone: string;
}

function hasTwoDecimals(currency: string): boolean {
  return (1).toLocaleString('en-US', { style: 'currency', currency }).endsWith('1.00');
}

export function getDeviceRegion({ languageTag, currencyCode, timeZone }: DeviceLocale): Region {
  const isSupported = currencyCode !== null && hasTwoDecimals(currencyCode);
  // Android appends regional preferences, as in "en-US-u-fw-mon-mu-celsius".
  const locale = languageTag.replace(/-u-.*$/, '');
  return { currency: isSupported ? currencyCode : FALLBACK_CURRENCY, timeZone, locale };
}
