import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../common/SwitchRow';
import type { FieldProps } from './FieldFrame';

interface SwitchFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  isDisabled?: boolean;
  onValueChange?: (value: boolean) => void;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isDisabled,
  onValueChange,
}: SwitchFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      description={hint}
      value={value}
      onChange={(isOn) => {
        onChange(isOn);
        onValueChange?.(isOn);
      }}
      isDisabled={isDisabled}
    />
  );
}
