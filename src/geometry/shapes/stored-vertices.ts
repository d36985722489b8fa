import type { Handle, Vertex } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { parseStoredPoint } from '../figures/real-vector';
import { getVertexKey, getVertexName } from '../figures/vertex-names';
import type { Shape, StoredPoint } from '../model/shape';

const parsedVertices = new IdentityCache<StoredPoint, Vertex>();

/**
 * The vertices of a polygon, line segment or point, in local coordinates. While one vertex is
 * dragged the others keep their identity, and with it everything that was measured between them.
 */
export function parseVertices(shape: Shape): Vertex[] {
  return shape.vertices.map((point, index) => {
    const name = getVertexName(shape, index);
    let vertex = parsedVertices.get(point);
    if (vertex?.name !== name) {
      vertex = { name, position: parseStoredPoint(point) };
      parsedVertices.set(point, vertex);
    }
    return vertex;
  });
}

export function createVertexHandles(vertices: readonly Vertex[]): Handle[] {
  return vertices.map(({ position }, index) => ({
    key: getVertexKey(index),
    kind: 'vertex',
    position,
  }));
}
