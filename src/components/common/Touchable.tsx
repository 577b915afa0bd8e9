import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createStylesHook } from '../../theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: the platform's press feedback, a role and the disabled state. */
export function Touchable({
  isDisabled = false,
  role = 'button',
  onPress,
  style,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={[style, isDisabled && styles.disabled]}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((theme) => ({
  disabled: { opacity: theme.opacities.disabled },
}));
