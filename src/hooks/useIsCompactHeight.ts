import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const COMPACT_HEIGHT_LIMIT = 700;

/** True on phones where a full-size keypad would push the main action off the screen. */
export function useIsCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const fontScale = useFontScale();
  return (height - top - bottom) / Math.max(fontScale, 1) < COMPACT_HEIGHT_LIMIT;
}
