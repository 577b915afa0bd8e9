import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;

/** True on phones where a full-size keypad would push the main action off the screen. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
