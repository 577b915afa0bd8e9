export type { ForegroundColor, Tone } from './colors';
export { createStylesHook } from './createStylesHook';
export type { AppTheme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { MAX_FONT_SCALE, type TextVariant } from './typography';
