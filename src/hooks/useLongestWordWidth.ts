import { useTheme, type TextVariant } from '../theme';
import { useFontScale } from './useFontScale';

const AVERAGE_LETTER_WIDTH_EM = 0.55;
/** Covers a short word of wide letters, such as "Summe". */
const MARGIN_EM = 1;

/** Estimates the width below which `text` would break inside a word. */
export function useLongestWordWidth(text: string, variant: TextVariant): number {
  const { fontSize } = useTheme().typography[variant];
  const letterCount = Math.max(...text.split(/[ \n-]/).map((word) => word.length));
  return (letterCount * AVERAGE_LETTER_WIDTH_EM + MARGIN_EM) * fontSize * useFontScale();
}
