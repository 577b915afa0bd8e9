import type { KeypadKey } from '../../components';
import { applyKey, PRICE_DIGITS, VENDOR_NUMBER_DIGITS } from './keypadText';

describe('applyKey', () => {
  it.each<[rule: string, text: string, key: KeypadKey, expected: string]>([
    ['appends a digit', '2', '0', '20'],
    ['replaces a leading zero', '0', '5', '5'],
    ['puts a zero before a leading decimal point', '', '.', '0.'],
    ['ignores a second decimal point', '4.5', '.', '4.5'],
    ['ignores a third decimal', '4.50', '1', '4.50'],
    ['ignores a fifth unit digit', '9999', '9', '9999'],
    ['deletes the last character', '4.', 'backspace', '4'],
  ])('%s', (_, text, key, expected) => {
    const actual = applyKey(text, key, PRICE_DIGITS);

    expect(actual).toBe(expected);
  });

  it('ignores a decimal point in a vendor number', () => {
    expect(applyKey('7', '.', VENDOR_NUMBER_DIGITS)).toBe('7');
  });
});
