import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';

import { createStylesHook } from '../../theme';
import type { Action } from '../common/AppButton';
import { Icon } from '../common/Icon';

function renderIcon(): ReactElement {
  return <Icon icon={Plus} size="large" color="onFill" />;
}

export function AddButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  return (
    <FAB
      accessibilityLabel={label}
      animated={false}
      icon={renderIcon}
      mode="flat"
      onPress={() => {
        onPress();
      }}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.floating,
  },
}));
