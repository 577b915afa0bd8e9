import type { TextStyle } from 'react-native';

/** Layouts are designed for text up to 150% of its size. */
export const MAX_FONT_SCALE = 1.5;

/** One family per weight: Android ignores `fontWeight` for fonts that are loaded at runtime. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const { regular, semiBold, bold, extraBold } = fontFamilies;
const fontVariant: TextStyle['fontVariant'] = ['tabular-nums'];

export const typography = {
  display: { fontFamily: extraBold, fontSize: 48, lineHeight: 56, letterSpacing: -1, fontVariant },
  figure: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5, fontVariant },
  figureSmall: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2, fontVariant },
  amount: { fontFamily: bold, fontSize: 16, lineHeight: 22, fontVariant },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
