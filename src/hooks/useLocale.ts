import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { resolveLocale } from '../i18n/language';

// Read once: getLocales is a synchronous native call, and every list row needs the locale.
const deviceLocales = getLocales();

/** Returns the BCP 47 tag that numbers and dates are formatted with. */
export function useLocale(): string {
  const { i18n } = useTranslation();
  return resolveLocale(i18n.language, deviceLocales);
}
