import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { AppTheme } from './theme';
import { fontFamilies } from './typography';

export function createPaperTheme({ isDark, colors, tints }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentFill,
      onPrimary: colors.onFill,
      primaryContainer: tints.accent,
      onPrimaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.secondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.errorFill,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: AppTheme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.errorFill,
    },
  };
}
