import { darkColors, darkTints, lightColors, lightTints, type Colors, type Tints } from './colors';
import { typography } from './typography';

const sharedTokens = {
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 16 },
  radii: { small: 6, tile: 12, control: 14, card: 16, sheet: 22, pill: 999 },
  sizes: { tile: 40, touchTarget: 44, control: 48, mainControl: 56, stateIcon: 72 },
  iconSizes: { small: 16, medium: 20, large: 24, huge: 32 },
  opacities: { pressed: 0.7, disabled: 0.45 },
  durations: { short: 150, long: 250 },
  shadows: { floating: '0 6px 20px #00000040' },
} as const;

export type AppTheme = typeof sharedTokens & { isDark: boolean; colors: Colors; tints: Tints };

export const darkTheme: AppTheme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  tints: darkTints,
};

export const lightTheme: AppTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  tints: lightTints,
};
