import type { Point, RealPoint } from './figure';

/** The affine map of (x, y) to (xx·x + xy·y + offsetX, yx·x + yy·y + offsetY), in floats. */
export interface Matrix {
  readonly xx: number;
  readonly xy: number;
  readonly yx: number;
  readonly yy: number;
  readonly offsetX: number;
  readonly offsetY: number;
}

export function mapRealPoint(matrix: Matrix, point: RealPoint): Point {
  const x = point.x.float;
  const y = point.y.float;
  return {
    x: matrix.xx * x + matrix.xy * y + matrix.offsetX,
    y: matrix.yx * x + matrix.yy * y + matrix.offsetY,
  };
}

/** Maps the difference of two points, which the offset does not change. */
export function mapVector({ xx, xy, yx, yy }: Matrix, { x, y }: Point): Point {
  return { x: xx * x + xy * y, y: yx * x + yy * y };
}

/** The point that `matrix` maps to `point`. */
export function unmapPoint(matrix: Matrix, point: Point): Point {
  const x = point.x - matrix.offsetX;
  const y = point.y - matrix.offsetY;
  const determinant = getDeterminant(matrix);
  return {
    x: (matrix.yy * x - matrix.xy * y) / determinant,
    y: (matrix.xx * y - matrix.yx * x) / determinant,
  };
}

/** Negative when `matrix` reverses the orientation. */
export function getDeterminant({ xx, xy, yx, yy }: Matrix): number {
  return xx * yy - xy * yx;
}
