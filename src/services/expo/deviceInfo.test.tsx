import { Platform } from 'react-native';

import { readDeviceInfo } from './deviceInfo';

jest.mock('expo-device', () => ({ deviceName: 'Device name', modelName: 'Model name' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', currencyCode: 'CHF' },
    { languageTag: 'en-US', currencyCode: 'USD' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/Zurich' }],
}));

it.each([
  ['android', 'Device name'],
  ['ios', 'Model name'],
])('on %s, suggests "%s" for the register', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(readDeviceInfo().suggestedName).toBe(expected);
});

it("reads the user's first locale and the time zone", () => {
  const expected = { languageTag: 'de-CH', currencyCode: 'CHF', timeZone: 'Europe/Zurich' };

  expect(readDeviceInfo().getLocale()).toEqual(expected);
});
