import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import type { AppConfig } from '../../config/appConfig';
import { systemClock } from '../systemClock';
import type { DeviceServices } from '../types';
import { camera } from './camera';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { readDeviceInfo } from './deviceInfo';
import { createErrorReporter } from './errorReporter';
import { filePicker } from './filePicker';
import { keyValueStorage } from './keyValueStorage';
import { createNetwork } from './network';
import { printer } from './printer';
import { createScanFeedback } from './scanFeedback';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

export function createExpoServices(config: AppConfig): DeviceServices {
  return {
    errorReporter: createErrorReporter(config.sentryDsn),
    clock: systemClock,
    network: createNetwork(config.apiUrl),
    tokenStore,
    keyValueStorage,
    openDatabase,
    camera,
    DateTimePicker,
    printer,
    sharing,
    filePicker,
    clipboard: {
      writeText: async (text): Promise<void> => {
        await setStringAsync(text);
      },
    },
    scanFeedback: createScanFeedback(),
    wakeLock: { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake },
    deviceInfo: readDeviceInfo(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
