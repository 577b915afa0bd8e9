// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { germanMessages } from './locales/de';
import { englishMessages } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishMessages;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: englishMessages, de: germanMessages },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not markup. Code that builds HTML escapes its own output.
  interpolation: { escapeValue: false },
});
