import { MAX_POLYGON_VERTEX_COUNT } from './limits';
import type { Shape, ShapeType } from './shape';

export const VERTEX_COUNT_RANGES = {
  point: { min: 1, max: 1 },
  lineSegment: { min: 2, max: 2 },
  polygon: { min: 3, max: MAX_POLYGON_VERTEX_COUNT },
} as const;

/** A shape type that is defined by `vertices`. Every other type has none. */
export type VertexShapeType = keyof typeof VERTEX_COUNT_RANGES;

export function isVertexShapeType(type: ShapeType): type is VertexShapeType {
  return type in VERTEX_COUNT_RANGES;
}

/** The type of the shape through `vertexCount` points, which is at least 1. */
export function getVertexShapeType(vertexCount: number): VertexShapeType {
  if (vertexCount === 1) return 'point';
  return vertexCount === 2 ? 'lineSegment' : 'polygon';
}

export function countVertices(shapes: readonly Shape[]): number {
  return shapes.reduce((count, { vertices }) => count + vertices.length, 0);
}
