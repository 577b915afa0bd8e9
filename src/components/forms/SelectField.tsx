import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { Option } from '../common/option';
import { OptionSheet } from '../common/OptionSheet';
import { SegmentedChoice } from '../common/SegmentedChoice';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<string | number>[];
  variant?: 'sheet' | 'segments';
  isDisabled?: boolean;
}

/** Without a `hint`, it shows the description of the selected option. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  options,
  variant = 'sheet',
  isDisabled,
}: SelectFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { isOpen, onOpen, onClose } = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  const choiceProps = { label, options, value: selectedOption?.value, onChange };

  return (
    <FieldFrame
      label={label}
      hint={hint ?? selectedOption?.description}
      isOptional={isOptional}
      errorMessage={error?.message}
    >
      {variant === 'segments' ? (
        <SegmentedChoice isDisabled={isDisabled} {...choiceProps} />
      ) : (
        <PickerButton
          label={label}
          valueText={selectedOption?.label}
          icon={ChevronDown}
          hasError={error !== undefined}
          isDisabled={isDisabled}
          onPress={onOpen}
        />
      )}
      <OptionSheet isOpen={isOpen} onClose={onClose} {...choiceProps} />
    </FieldFrame>
  );
}
