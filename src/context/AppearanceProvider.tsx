import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useSettings } from '../hooks/useSettings';
import { i18n } from '../i18n';
import { resolveLanguage } from '../i18n/language';
import type { Settings } from '../storage/settingsSlice';
import { ThemeProvider } from '../theme';
import { fontAssets } from '../theme/fonts';

// expo-splash-screen requires this call at module level, before the first render.
void SplashScreen.preventAutoHideAsync();

interface AppearanceProviderProps extends Pick<Settings, 'theme' | 'language'> {
  children: ReactNode;
}

/** Applies the fonts, theme and language, and hides the splash screen once they are ready. */
export function AppearanceProvider({
  theme,
  language: languagePreference,
  children,
}: AppearanceProviderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isLanguageApplied, setIsLanguageApplied] = useState(false);
  const language = resolveLanguage(languagePreference, useLocales());
  // After a font error the app still works, in the system font.
  const isReady = isLanguageApplied && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void i18n.changeLanguage(language, () => {
      setIsLanguageApplied(true);
    });
  }, [language]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? <ThemeProvider preference={theme}>{children}</ThemeProvider> : null;
}

export function StoredAppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { settings } = useSettings();
  return (
    <AppearanceProvider theme={settings.theme} language={settings.language}>
      {children}
    </AppearanceProvider>
  );
}
