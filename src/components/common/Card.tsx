import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  onPress?: () => void;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  isHighlighted = false,
  isDisabled,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];

  if (onPress) {
    return <Touchable onPress={onPress} isDisabled={isDisabled} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors, tints, spacing, radii }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accentFill, backgroundColor: tints.accent },
}));
