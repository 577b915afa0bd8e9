import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { createStylesHook } from '../../../theme';

export function Logo(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <View style={styles.symbol}>
        <Icon icon={Tag} size="large" color="onFill" />
      </View>
      <AppText variant="figureSmall">Tagtill</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, sizes }) => ({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbol: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentFill,
  },
}));
