import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme';

/** Returns the system's font scale, limited to the `MAX_FONT_SCALE` that the app's text follows. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
