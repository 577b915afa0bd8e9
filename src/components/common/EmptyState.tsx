import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { createStylesHook, useTheme, type Tone } from '../../theme';
import { AppButton, type Action } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactWidth();

  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={[styles.circle, { backgroundColor: theme.tints[tone] }]}>
          <Icon icon={icon} color={tone} size="huge" />
        </View>
      )}
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {action && <AppButton size="medium" style={styles.action} {...action} />}
      {secondaryAction && <AppButton variant="text" {...secondaryAction} />}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  circle: {
    width: sizes.stateIcon,
    height: sizes.stateIcon,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
}));
