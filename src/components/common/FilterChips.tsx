import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceProps, Option } from './option';
import { Touchable } from './Touchable';

interface FilterChipsProps<Value> extends ChoiceProps<Value> {
  /** A count that is not known yet stays `undefined`, and is left out. */
  options: readonly (Option<Value> & { count?: number })[];
}

export function FilterChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const { formatCount } = useFormatter();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onChange(option.value);
              }}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <AppText variant="label" color={isSelected ? 'accent' : 'text'}>
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText variant="caption" color={isSelected ? 'accent' : 'secondary'}>
                  {formatCount(option.count)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, tints, spacing, radii, sizes }) => ({
  // The negative margin lets the chips scroll to the edges of the screen.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.page },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accentFill, backgroundColor: tints.accent },
}));
