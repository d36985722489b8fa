import { createPointVariables, deriveDistance } from '../coordinates/point-formulas';
import type { PointVariables } from '../coordinates/point-formulas';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Vertex } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { getDefaultVertexName } from '../figures/vertex-names';
import type { Variable } from '../formulas/variable';
import { LazyMeasurement, createUnavailableResult } from '../results/lazy-measurement';
import type { Measurement } from '../results/measurement';
import { measureTriangleFromSides } from '../shapes/triangle';
import { deriveInteriorAngle, derivePerimeter, deriveShoelaceArea } from './polygon-formulas';
import { analyzePolygon } from './polygon-ring';
import type { PolygonRing } from './polygon-ring';

export const SELF_INTERSECTION_REASON = 'not defined for self-intersecting polygon';

const UNDEFINED_AREA = createUnavailableResult(SELF_INTERSECTION_REASON);
const UNDEFINED_ANGLE = createUnavailableResult('—');

/** The key of the side that starts at `index`. A triangle's is named after the opposite vertex. */
export function getSideKey(index: number, vertexCount: number): string {
  if (vertexCount === 3) return `side${getDefaultVertexName((index + 2) % 3)}`;
  return `side${getDefaultVertexName(index)}${getDefaultVertexName((index + 1) % vertexCount)}`;
}

export function getAngleKey(index: number): string {
  return `angle${getDefaultVertexName(index)}`;
}

export function measurePolygon(
  vertices: readonly Vertex[],
  ring: PolygonRing = analyzePolygon(vertices.map(({ position }) => position)),
): readonly Measurement[] {
  const points = vertices.map(createPointVariables);
  const sideGetters = points.map((point, index) =>
    createLazy(() => deriveDistance(point, getCyclicItem(points, index + 1))),
  );
  const getSide = (index: number): Variable => getCyclicItem(sideGetters, index)();
  if (points.length === 3 && ring.kind === 'simple') {
    return measureTriangleFromSides(
      [getSide(1), getSide(2), getSide(0)],
      vertices.map(({ name }) => name),
      deriveShoelaceArea(points),
    );
  }
  const sides = points.map((point, index) => {
    const label = `Side ${point.name}${getCyclicItem(points, index + 1).name}`;
    const key = getSideKey(index, points.length);
    return new LazyMeasurement(key, label, 'length', getCyclicItem(sideGetters, index));
  });
  const area = new LazyMeasurement('area', 'Area', 'area', () =>
    ring.kind === 'selfIntersecting' ? UNDEFINED_AREA : deriveShoelaceArea(points),
  );
  const perimeter = new LazyMeasurement('perimeter', 'Perimeter', 'length', () =>
    derivePerimeter(sideGetters.map((getLength) => getLength())),
  );
  return [area, perimeter].concat(sides, measureAngles(points, ring));
}

function measureAngles(points: readonly PointVariables[], ring: PolygonRing): LazyMeasurement[] {
  const getReflexFlags = createLazy(() => findReflexFlags(ring));
  return points.map(
    (point, index) =>
      new LazyMeasurement(getAngleKey(index), `Angle ${point.name}`, 'angle', () => {
        const isReflex = getReflexFlags().get(index);
        if (isReflex === undefined) return UNDEFINED_ANGLE;
        const previous = getCyclicItem(points, index - 1);
        return deriveInteriorAngle([previous, point, getCyclicItem(points, index + 1)], isReflex);
      }),
  );
}

/** Vertex index to whether its angle is reflex, for the vertices that have an angle. */
function findReflexFlags(ring: PolygonRing): Map<number, boolean> {
  const flags = new Map<number, boolean>();
  if (ring.kind !== 'simple') return flags;
  for (const { index, isMerged, turn } of ring.vertices) {
    if (!isMerged) flags.set(index, turn === -ring.winding);
  }
  return flags;
}
