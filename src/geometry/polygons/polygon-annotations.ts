import { getCyclicItem } from '../figures/cyclic-list';
import type { Annotation, RealPoint, Vertex } from '../figures/figure';
import { createSymbol } from '../notation/math-builders';
import { annotateTriangleDimensions } from '../shapes/triangle';
import { getAngleKey, getSideKey } from './polygon-measurements';
import type { PolygonRing } from './polygon-ring';

/** Every side, every interior angle that is defined, and a triangle's heights and radii. */
export function annotatePolygon(vertices: readonly Vertex[], ring: PolygonRing): Annotation[] {
  const annotations = vertices.map((vertex, index): Annotation => {
    const next = getCyclicItem(vertices, index + 1);
    return {
      kind: 'side',
      key: getSideKey(index, vertices.length),
      symbol: createSymbol(vertex.name + next.name),
      isPrimary: true,
      start: vertex.position,
      end: next.position,
    };
  });
  if (ring.kind !== 'simple') return annotations;
  for (const { index, position, isMerged } of ring.vertices) {
    if (isMerged) continue;
    annotations.push({
      kind: 'angle',
      key: getAngleKey(index),
      symbol: createSymbol(getCyclicItem(vertices, index).name),
      isPrimary: true,
      vertex: position,
      from: getCyclicItem(vertices, index + ring.winding).position,
      to: getCyclicItem(vertices, index - ring.winding).position,
    });
  }
  return vertices.length === 3 ? annotations.concat(annotateDimensions(vertices)) : annotations;
}

function annotateDimensions(triangle: readonly Vertex[]): Annotation[] {
  const getPosition = (index: number): RealPoint => getCyclicItem(triangle, index).position;
  return annotateTriangleDimensions(
    [getPosition(0), getPosition(1), getPosition(2)],
    triangle.map(({ name }) => name),
  );
}
