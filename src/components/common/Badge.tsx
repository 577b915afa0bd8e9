import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** Marks a live state, such as an open sale or a ready scanner. */
  hasDot?: boolean;
}

export function Badge({ label, tone, hasDot = false }: BadgeProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: theme.tints[tone] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: theme.colors[tone] }]} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radii }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
}));
