import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

/** The system's font scale, up to `maxScale`. */
export function useFontScale(maxScale: number = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}
