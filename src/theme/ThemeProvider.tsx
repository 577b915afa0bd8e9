import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { createPaperTheme } from './libraryThemes';
import { darkTheme, lightTheme, type AppTheme } from './theme';

const ThemeContext = createContext<AppTheme>(lightTheme);

interface ThemeProviderProps {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(
    () => ({ ...createPaperTheme(theme), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [theme, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): AppTheme {
  return useContext(ThemeContext);
}
