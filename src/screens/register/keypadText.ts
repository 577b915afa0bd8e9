import type { KeypadKey } from '../../components';

export interface DigitLimits {
  unitDigitCount: number;
  decimalDigitCount: number;
}

export const VENDOR_NUMBER_DIGITS: DigitLimits = { unitDigitCount: 4, decimalDigitCount: 0 };
export const PRICE_DIGITS: DigitLimits = { unitDigitCount: 4, decimalDigitCount: 2 };
/** Covers the largest total, which is 999 lines of 9,999.90. */
export const CASH_DIGITS: DigitLimits = { unitDigitCount: 7, decimalDigitCount: 2 };

/** Returns `text` after `key`, or unchanged if the result would exceed the digit limits. */
export function applyKey(
  text: string,
  key: KeypadKey,
  { unitDigitCount, decimalDigitCount }: DigitLimits,
): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  if (key === '.' || key === '/') {
    return decimalDigitCount === 0 || text.includes('.') ? text : `${text || '0'}.`;
  }
  const nextText = text === '0' ? key : text + key;
  const [units = '', decimals = ''] = nextText.split('.');
  return units.length > unitDigitCount || decimals.length > decimalDigitCount ? text : nextText;
}
