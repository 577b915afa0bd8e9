import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TileProps {
  icon?: LucideIcon;
  /** Shown when there is no icon: a vendor number or initials. */
  text?: string | number;
  tone?: Tone;
}

export function Tile({ icon, text, tone = 'accent' }: TileProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: theme.tints[tone] }]}>
      {icon ? (
        <Icon icon={icon} color={tone} />
      ) : (
        <AppText variant="label" color={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  tile: {
    minWidth: sizes.tile,
    height: sizes.tile,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
}));
