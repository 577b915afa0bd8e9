import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '../../hooks/useFormatter';
import { TextField, type TextFieldProps } from './TextField';

/** An amount in the selected bazaar's currency. The value is text, which `parseCents` converts. */
export function AmountField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const { currencySymbol } = useFormatter();
  return <TextField kind="decimal" suffix={currencySymbol} {...props} />;
}
