import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_FONT_SCALE, useTheme, type ForegroundColor, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[theme.typography[variant], { color: theme.colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
