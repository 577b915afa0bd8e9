import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const COMPACT_WIDTH_LIMIT = 300;

/** True where large text needs the width that decorative icons would otherwise take. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width / useFontScale() < COMPACT_WIDTH_LIMIT;
}
