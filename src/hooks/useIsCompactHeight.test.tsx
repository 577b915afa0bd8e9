import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsCompactHeight } from './useIsCompactHeight';

it.each([
  { fontScale: 1, expected: false },
  { fontScale: 1.5, expected: true },
])('is $expected for 740 pt at fontScale $fontScale', ({ fontScale, expected }) => {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });

  expect(renderHook(useIsCompactHeight).result.current).toBe(expected);
});
