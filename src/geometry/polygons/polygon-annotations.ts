import { getCyclicItem } from '../figures/cyclic-list';
import type { Annotation } from '../figures/figure';
import { createSymbol } from '../notation/math-builders';
import type { MeasuredPolygon } from './polygon-measurements';

/** The side that starts at each vertex of `indexes`, and then the interior angles that are defined. */
export function annotatePolygon(
  polygon: MeasuredPolygon,
  indexes: readonly number[],
): Annotation[] {
  const { vertices, ring } = polygon;
  const sides: Annotation[] = [];
  const angles: Annotation[] = [];
  for (const index of indexes) {
    const { name, position } = getCyclicItem(vertices, index);
    const next = getCyclicItem(vertices, index + 1);
    const { side, angle, angleKind } = polygon.measureVertex(index);
    sides.push({
      kind: 'side',
      key: side.key,
      symbol: createSymbol(name + next.name),
      isPrimary: true,
      measurement: side,
      start: position,
      end: next.position,
    });
    if (ring.kind !== 'simple' || angleKind === undefined) continue;
    angles.push({
      kind: 'angle',
      key: angle.key,
      symbol: createSymbol(name),
      isPrimary: true,
      measurement: angle,
      vertex: position,
      from: getCyclicItem(vertices, index + ring.winding).position,
      to: getCyclicItem(vertices, index - ring.winding).position,
    });
  }
  return sides.concat(angles);
}
