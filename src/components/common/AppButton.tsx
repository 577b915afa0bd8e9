import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { createStylesHook, useTheme, type ForegroundColor } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onFill',
  secondary: 'text',
  tinted: 'accent',
  text: 'accent',
  danger: 'error',
  dangerFilled: 'onFill',
} satisfies Record<string, ForegroundColor>;

/** A button that another component renders, such as the remedy of an empty state. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface AppButtonProps extends Action {
  variant?: keyof typeof labelColors;
  /** Defaults to `large` for the primary variant, and to `medium` for the others. */
  size?: 'large' | 'medium';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's Button truncates a label that needs a second line. */
export function AppButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = variant === 'primary' ? 'large' : 'medium',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: AppButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const color = labelColors[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {!isLoading && !isCompact && icon && (
        <Icon icon={icon} color={color} size={size === 'large' ? 'medium' : 'small'} />
      )}
      <AppText
        variant={size === 'large' ? 'section' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints, spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.mainControl, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.control, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: tints.accent, borderWidth: 1, borderColor: colors.accentFill },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: tints.error },
  dangerFilled: { backgroundColor: colors.errorFill },
  label: { flexShrink: 1 },
}));
