import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type AppTheme } from './theme';
import { useTheme } from './ThemeProvider';

/** Builds a component's style sheet once per theme, and returns the hook that selects it. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  const lightStyles = StyleSheet.create(createStyles(lightTheme));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
