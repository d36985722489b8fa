import { getCyclicItem } from '../figures/cyclic-list';
import type { Vertex } from '../figures/figure';
import { createLazy, memoizeByIndex } from '../figures/memoize';
import { getDefaultVertexName } from '../figures/vertex-names';
import { LazyMeasurement, createUnavailableResult } from '../results/lazy-measurement';
import type { Measurement } from '../results/measurement';
import { getTriangleSideSymbol, measureTriangleFromSides } from '../shapes/triangle';
import { getMeasuredEdges } from './measured-edge';
import type { MeasuredEdge } from './measured-edge';
import { deriveInteriorAngle, derivePerimeter, deriveShoelaceArea } from './polygon-formulas';
import { analyzePolygon } from './polygon-ring';
import type { PolygonRing } from './polygon-ring';

export const SELF_INTERSECTION_REASON = 'not defined for self-intersecting polygon';

const UNDEFINED_AREA = createUnavailableResult(SELF_INTERSECTION_REASON);
const UNDEFINED_ANGLE = createUnavailableResult('—');

export const getAngleKey = memoizeByIndex((index) => `angle${getDefaultVertexName(index)}`);

const getInnerSideKey = memoizeByIndex(
  (index) => `side${getDefaultVertexName(index)}${getDefaultVertexName(index + 1)}`,
);

/** The key of the side that starts at `index`. A triangle's is named after the opposite vertex. */
export function getSideKey(index: number, vertexCount: number): string {
  if (vertexCount === 3) return `side${getDefaultVertexName((index + 2) % 3)}`;
  if (index === vertexCount - 1) return `side${getDefaultVertexName(index)}A`;
  return getInnerSideKey(index);
}

export function measurePolygon(
  vertices: readonly Vertex[],
  ring = analyzePolygon(vertices.map(({ position }) => position)),
): readonly Measurement[] {
  const edges = getMeasuredEdges(vertices);
  const triangleMeasurements =
    edges.length === 3 && ring.kind === 'simple' && measureTriangle(edges);
  if (triangleMeasurements) return triangleMeasurements;
  const area = new LazyMeasurement('area', 'Area', 'area', () =>
    ring.kind === 'selfIntersecting' ? UNDEFINED_AREA : deriveShoelaceArea(edges),
  );
  const perimeter = new LazyMeasurement('perimeter', 'Perimeter', 'length', () =>
    derivePerimeter(edges),
  );
  return [area, perimeter].concat(measureSides(edges), measureAngles(edges, ring));
}

/** Null for a sliver whose approximate sides fail the triangle inequality within tolerance. */
function measureTriangle(edges: readonly MeasuredEdge[]): readonly Measurement[] | null {
  const names = edges.map(({ startVertex }) => startVertex.name);
  const sides = names.map((_, index) => ({
    ...getCyclicItem(edges, index + 1).length,
    symbol: getTriangleSideSymbol(index, names),
  }));
  const measurements = measureTriangleFromSides(sides, names, deriveShoelaceArea(edges));
  return measurements.every(({ result }) => result.status === 'known') ? measurements : null;
}

function measureSides(edges: readonly MeasuredEdge[]): LazyMeasurement[] {
  return edges.map((edge, index) => {
    const label = `Side ${edge.startVertex.name}${edge.endVertex.name}`;
    return new LazyMeasurement(getSideKey(index, edges.length), label, 'length', () => edge.length);
  });
}

function measureAngles(edges: readonly MeasuredEdge[], ring: PolygonRing): LazyMeasurement[] {
  const getReflexFlags = createLazy(() => findReflexFlags(ring));
  return edges.map(
    (edge, index) =>
      new LazyMeasurement(getAngleKey(index), `Angle ${edge.startVertex.name}`, 'angle', () => {
        const isReflex = getReflexFlags().get(index);
        if (isReflex === undefined) return UNDEFINED_ANGLE;
        return deriveInteriorAngle(getCyclicItem(edges, index - 1), edge, isReflex);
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
