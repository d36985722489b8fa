import type { ShapeTransform } from '../model/shape';
import {
  getContourBounds,
  getEdgeBounds,
  getPointsBounds,
  mergeAllBounds,
  translateBounds,
} from './bounds';
import type { Bounds, Point, ShapeGeometry } from './figure';
import { mapRealPoint } from './matrix';
import { memoizeByIdentity } from './memoize';
import { toPoint } from './real-vector';
import { createPointMapper, getWorldMatrix, toWorldEdge } from './transform';

const getLocalBounds = memoizeByIdentity(
  ({ contours, vertices }: ShapeGeometry): Bounds =>
    mergeAllBounds(contours.map(getContourBounds)) ??
    getPointsBounds(vertices.map(({ position }) => toPoint(position))),
);

/** The bounds of the local `geometry` after `transform`. Straight sides are mapped in floats. */
export function getWorldBounds(geometry: ShapeGeometry, transform: ShapeTransform): Bounds {
  const matrix = getWorldMatrix(transform);
  const isTranslation = matrix.xx === 1 && matrix.yy === 1 && matrix.xy === 0;
  if (isTranslation) {
    return translateBounds(getLocalBounds(geometry), { x: matrix.offsetX, y: matrix.offsetY });
  }
  const mapPoint = createPointMapper(transform);
  const corners: Point[] = [];
  const boundsList: Bounds[] = [];
  for (const { edges, isClosed } of geometry.contours) {
    for (const edge of edges) {
      if (edge.kind === 'line') {
        corners.push(mapRealPoint(matrix, edge.start));
        if (!isClosed) corners.push(mapRealPoint(matrix, edge.end));
      } else boundsList.push(getEdgeBounds(toWorldEdge(transform, edge, mapPoint)));
    }
  }
  if (corners.length > 0) boundsList.push(getPointsBounds(corners));
  return (
    mergeAllBounds(boundsList) ??
    getPointsBounds(geometry.vertices.map(({ position }) => mapRealPoint(matrix, position)))
  );
}
