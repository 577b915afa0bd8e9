import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';

/** Two to four short options side by side. They wrap when large text needs the width. */
export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value> & { isDisabled?: boolean }): ReactElement {
  const styles = useStyles();
  // Segments are equally wide unless a label needs more, for which it can take the other 28%.
  const minWidth = `${72 / options.length}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isHighlighted={isSelected}
            isDisabled={isDisabled}
            onPress={() => {
              onChange(option.value);
            }}
            style={[styles.segment, { minWidth }]}
          >
            {option.icon && <Icon icon={option.icon} color={color} />}
            <AppText variant="label" color={color} align="center">
              {option.label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
}));
