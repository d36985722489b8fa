import type { Handle, Vertex } from '../figures/figure';
import { parseStoredPoint } from '../figures/real-vector';
import { getVertexName } from '../figures/vertex-names';
import type { Shape } from '../model/shape';

/** The vertices of a polygon, line segment or point, in local coordinates. */
export function parseVertices(shape: Shape): Vertex[] {
  return shape.vertices.map((point, index) => ({
    name: getVertexName(shape, index),
    position: parseStoredPoint(point),
  }));
}

export function createVertexHandles(vertices: readonly Vertex[]): Handle[] {
  return vertices.map(({ position }, index) => ({
    key: `vertex:${index}`,
    kind: 'vertex',
    position,
  }));
}
