import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import type { ChoiceProps } from './option';
import { OptionRow } from './OptionRow';

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value> & { isDisabled?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          title={option.label}
          caption={option.description}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => {
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  options: { gap: spacing.sm },
}));
