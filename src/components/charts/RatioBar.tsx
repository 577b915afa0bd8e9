import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** A horizontal bar that is filled to `ratio`, from 0 to 1. The text beside it names the value. */
export function RatioBar({ ratio }: { ratio: number }): ReactElement {
  const { colors, spacing } = useTheme();
  const height = spacing.sm;
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} rx={height / 2} fill={colors.raised} />
      <Rect width={`${ratio * 100}%`} height={height} rx={height / 2} fill={colors.accentFill} />
    </Svg>
  );
}
