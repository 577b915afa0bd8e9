import { nativeApplicationVersion } from 'expo-application';
import { deviceName, modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo, DeviceLocale } from '../types';

export function readDeviceInfo(): DeviceInfo {
  // Since iOS 16, `deviceName` is only "iPhone", so the model says more.
  const names = Platform.OS === 'ios' ? [modelName] : [deviceName, modelName];
  return {
    suggestedName: names.find((name) => name?.trim()) ?? 'Tagtill',
    appVersion: nativeApplicationVersion ?? 'unknown',
    getLocale: (): DeviceLocale => {
      const [{ languageTag, currencyCode }] = getLocales();
      const [{ timeZone }] = getCalendars();
      return { languageTag, currencyCode, timeZone: timeZone ?? 'UTC' };
    },
  };
}
