import type { ReactElement } from 'react';

import type { ChoiceProps } from './option';
import { RadioGroup } from './RadioGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet of radio buttons that closes on the first choice. */
export function OptionSheet<Value extends string | number>({
  isOpen,
  onClose,
  onChange,
  ...choiceProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={choiceProps.label} isOpen={isOpen} onClose={onClose}>
      <RadioGroup
        {...choiceProps}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
