import { Asset } from 'expo-asset';

import acceptedSound from '../../assets/sounds/accepted.wav';
import refusedSound from '../../assets/sounds/refused.wav';
import { version } from '../../package.json';
import { openDatabase } from '../../src/services/expo/database';
import { noopErrorReporter } from '../../src/services/noopErrorReporter';
import { systemClock } from '../../src/services/systemClock';
import type { DeviceServices, KeyValueStorage } from '../../src/services/types';
import { bindWebSocket } from '../../src/services/webSocket';
import { createBrowserCamera } from './browserCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createHtmlFile, downloadToDisk, pickFile } from './browserFiles';
import { createKeyValueTokenStore } from './keyValueTokenStore';
import type { PreviewControls } from './previewControls';
import { createSwitchableNetwork } from './switchableNetwork';

const SOUNDS = { accepted: acceptedSound, refused: refusedSound };

const keyValueStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  removeItem: (key) => {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};

export function createBrowserServices(apiUrl: string, controls: PreviewControls): DeviceServices {
  return {
    clock: systemClock,
    network: createSwitchableNetwork(
      {
        apiUrl,
        httpAdapter: 'xhr',
        openSocket: (options) => bindWebSocket(new WebSocket(options.url), options),
      },
      controls.offline,
    ),
    tokenStore: createKeyValueTokenStore(keyValueStorage),
    keyValueStorage,
    openDatabase,
    camera: createBrowserCamera(controls),
    DateTimePicker: BrowserDateTimePicker,
    printer: { printPdf: downloadToDisk, renderPdf: createHtmlFile },
    sharing: {
      shareFile: downloadToDisk,
      shareText: (text) => navigator.clipboard.writeText(text),
    },
    filePicker: { pickFile },
    clipboard: {
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    scanFeedback: {
      playSound: (outcome) => new Audio(Asset.fromModule(SOUNDS[outcome]).uri).play(),
      playVibration: () => Promise.resolve(),
    },
    wakeLock: { acquireLock: () => Promise.resolve(), releaseLock: () => Promise.resolve() },
    deviceInfo: {
      suggestedName: 'Browser',
      appVersion: version,
      getLocale: () => ({
        languageTag: navigator.language,
        currencyCode: 'EUR',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
    },
    // Stands for a user who allows the camera in the system settings and returns.
    openSystemSettings: (): Promise<void> => {
      window.tagtill.setCameraDenied(false);
      return Promise.resolve();
    },
    errorReporter: {
      ...noopErrorReporter,
      reportError: (error, source): void => {
        console.info(`Error report from ${source}:`, error);
      },
    },
  };
}
