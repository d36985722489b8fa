import type { Figure } from '../../geometry/figures/figure';
import { getFigureClassification } from '../../geometry/figures/figure-title';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { createShape } from '../../geometry/model/shape';
import type { Shape, ShapeType } from '../../geometry/model/shape';
import { VERTEX_COUNT_RANGES } from './vertex-rows';

/** The figure of the vertices typed so far: a point, then a line segment, then a polygon. */
export function createPreviewFigure(
  geometry: Pick<Shape, 'vertices' | 'vertexNames'>,
): Figure | null {
  const vertexCount = geometry.vertices.length;
  if (vertexCount === 0) return null;
  const openType: ShapeType = vertexCount === 1 ? 'point' : 'lineSegment';
  const type = vertexCount < VERTEX_COUNT_RANGES.polygon.min ? openType : 'polygon';
  return resolveFigure(createShape({ id: 'preview', type, ...geometry }));
}

export function describeVertices(figure: Figure): string {
  const classification = getFigureClassification(figure);
  if (figure.shape.type !== 'polygon') return classification;
  return `${classification} · ${figure.shape.vertices.length} corners`;
}
