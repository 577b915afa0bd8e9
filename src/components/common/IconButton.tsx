import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createStylesHook, type ForegroundColor } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ForegroundColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'plain' ? 'secondary' : 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
