import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../common/SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isDisabled,
}: FieldProps<Values> & { isDisabled?: boolean }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      description={hint}
      value={value}
      onChange={onChange}
      isDisabled={isDisabled}
    />
  );
}
