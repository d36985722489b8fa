import { getCyclicItem } from '../figures/cyclic-list';
import type { Annotation, Vertex } from '../figures/figure';
import { createSymbol } from '../notation/math-builders';
import { getAngleKey, getSideKey } from './polygon-measurements';
import type { PolygonRing } from './polygon-ring';

/** Every side, and every interior angle that is defined. */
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
  return annotations;
}
