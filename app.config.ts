import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

// The themes' backgrounds. Expo's configuration loader cannot import them from a TypeScript file.
const DARK_BACKGROUND = '#0f172a';
const LIGHT_BACKGROUND = '#fef7ed';
const APPLICATION_ID = 'app.tagtill.mobile';

const config: ExpoConfig = {
  name: 'Tagtill',
  slug: 'tagtill',
  version,
  scheme: 'tagtill',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would clone a register's id and its queue of sales.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Expo's template and dependencies declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    'expo-sqlite',
  ],
};

// A function, because `expo export` loads this module once before it sets NODE_ENV.
export default function getConfig(): ExpoConfig {
  const isReleaseBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (isReleaseBuild && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS URL for a release build, received ${String(apiUrl)}`,
    );
  }
  return config;
}
