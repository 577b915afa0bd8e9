export type Tone = 'accent' | 'success' | 'info' | 'warning' | 'error' | 'neutral' | 'purple';

/** Colors for text and icons. */
export type ForegroundColor = Tone | 'text' | 'secondary' | 'onFill' | 'ink';

export interface Colors extends Record<ForegroundColor, string> {
  background: string;
  surface: string;
  raised: string;
  border: string;
  inputBorder: string;
  accentFill: string;
  errorFill: string;
  scrim: string;
  /** `paper` and `ink` are equal in both themes: labels and QR codes must stay dark on white. */
  paper: string;
}

/** Translucent backgrounds, each for the foreground color of the same name. */
export type Tints = Record<Tone, string>;

const printColors = { paper: '#ffffff', ink: '#000000' };

export const darkColors: Colors = {
  ...printColors,
  background: '#0f172a',
  surface: '#1e293b',
  raised: '#334155',
  text: '#f1f5f9',
  secondary: '#a8b5c7',
  border: '#3b4a61',
  inputBorder: '#7c8ca3',
  accentFill: '#f97316',
  errorFill: '#ff7e7e',
  onFill: '#0f172a',
  scrim: '#00000099',
  accent: '#fb923c',
  success: '#34d399',
  info: '#60a5fa',
  warning: '#fbbf24',
  error: '#ff7e7e',
  neutral: '#b6c2d0',
  purple: '#dcaaff',
};

export const lightColors: Colors = {
  ...printColors,
  background: '#fef7ed',
  surface: '#ffffff',
  raised: '#f5ead8',
  text: '#1c1917',
  secondary: '#6b645f',
  border: '#e7d9c2',
  inputBorder: '#9a8a70',
  accentFill: '#b45309',
  errorFill: '#b91c1c',
  onFill: '#ffffff',
  scrim: '#00000066',
  accent: '#92400e',
  success: '#004a30',
  info: '#0035a1',
  warning: '#6c3403',
  error: '#800000',
  neutral: '#323d4e',
  purple: '#3e0094',
};

const statusTints = {
  success: '#10b98126',
  info: '#3b82f626',
  warning: '#f59e0b26',
  error: '#ef444426',
  purple: '#a855f726',
};

export const darkTints: Tints = { ...statusTints, accent: '#f9731620', neutral: '#b6c2d01f' };

export const lightTints: Tints = { ...statusTints, accent: '#d977061a', neutral: '#323d4e17' };
