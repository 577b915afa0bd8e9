import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText, Card, FittedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createStylesHook } from '../../../theme';

interface KeypadDisplayProps {
  label: string;
  value: string;
  /** Shown while `value` is empty. */
  placeholder: string;
  /** Whether the keypad writes to this display. */
  isActive?: boolean;
  hasError?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows what the keypad typed. It is no text input, so a scanner cannot write an amount into it. */
export function KeypadDisplay({
  label,
  value,
  placeholder,
  isActive = true,
  hasError = false,
  onPress,
  style,
}: KeypadDisplayProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(isActive && value !== '' ? `${label} ${value}` : undefined);

  return (
    <Card
      accessible
      role={onPress && 'radio'}
      aria-checked={onPress && isActive}
      isHighlighted={isActive}
      onPress={onPress}
      style={[styles.display, hasError && styles.error, style]}
    >
      <FittedText variant="caption" color="secondary">
        {label}
      </FittedText>
      <FittedText variant="figureSmall" color={value === '' ? 'secondary' : 'text'}>
        {value || placeholder}
      </FittedText>
    </Card>
  );
}

export function KeypadError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message === undefined ? null : (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, sizes }) => ({
  display: {
    justifyContent: 'center',
    gap: 0,
    minHeight: sizes.mainControl,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  error: { borderColor: colors.errorFill },
}));
