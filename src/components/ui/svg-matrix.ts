import type { ColumnMajorTransformMatrix } from 'react-native-svg';

/** A `transform` prop. react-native-svg runs a parser on every other form, on each render. */
export function createSvgMatrix(x: number, y: number, scale = 1): ColumnMajorTransformMatrix {
  return [scale, 0, 0, scale, x, y];
}
