import type { Figure } from '../../geometry/figures/figure';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { createShape, type Shape } from '../../geometry/model/shape';
import {
  VERTEX_COUNT_RANGES,
  getVertexShapeType,
  type VertexShapeType,
} from '../../geometry/model/vertex-shapes';

const PLACEHOLDER_VERTICES = [
  { x: '0', y: '0' },
  { x: '6', y: '1' },
  { x: '5', y: '4' },
  { x: '1', y: '3.5' },
];

/** The figure of the vertices typed so far: a point, then a line segment, then a polygon. */
export function createPreviewFigure(
  geometry: Pick<Shape, 'vertices' | 'vertexNames'>,
): Figure | null {
  const vertexCount = geometry.vertices.length;
  if (vertexCount === 0) return null;
  const type = getVertexShapeType(vertexCount);
  return resolveFigure(createShape({ id: 'preview', type, ...geometry }));
}

/** The figure that an empty form shows in grey. */
export function getPlaceholderFigure(type: VertexShapeType): Figure | null {
  const vertices = PLACEHOLDER_VERTICES.slice(0, VERTEX_COUNT_RANGES[type].max);
  return createPreviewFigure({ vertices, vertexNames: null });
}
