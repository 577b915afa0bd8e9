import type { Dispatch, ReactElement, SetStateAction } from 'react';

import { Keypad } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { parseCents } from '../../../utils/amount';
import { applyKey, type DigitLimits } from '../keypadText';
import { KeypadDisplay, KeypadError } from './KeypadDisplay';

interface AmountEntryProps {
  label: string;
  text: string;
  onChangeText: Dispatch<SetStateAction<string>>;
  digitLimits: DigitLimits;
  placeholderCents: number;
  errorMessage?: string;
}

export function AmountEntry({
  label,
  text,
  onChangeText,
  digitLimits,
  placeholderCents,
  errorMessage,
}: AmountEntryProps): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <>
      <KeypadDisplay
        label={label}
        value={text && formatAmount(parseCents(text))}
        placeholder={formatAmount(placeholderCents)}
        hasError={errorMessage !== undefined}
      />
      <KeypadError message={errorMessage} />
      <Keypad
        onKeyPress={(key) => {
          onChangeText((previous) => applyKey(previous, key, digitLimits));
        }}
        onClear={() => {
          onChangeText('');
        }}
      />
    </>
  );
}
