import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type AppTheme, type ForegroundColor } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof AppTheme['iconSizes'];
  color?: ForegroundColor;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 'medium', color = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={theme.iconSizes[size]} color={theme.colors[color]} />
    </View>
  );
}
