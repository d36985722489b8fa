import type { ColumnMajorTransformMatrix } from 'react-native-svg';

/** A `transform` prop. react-native-svg runs a parser on every other form, on each render. */
export function createSvgTranslation(x: number, y: number): ColumnMajorTransformMatrix {
  return [1, 0, 0, 1, x, y];
}
