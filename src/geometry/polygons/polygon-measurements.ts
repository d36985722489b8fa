import { Real } from '../exact/real';
import { FULL_ANGLE, arctan2Degrees } from '../exact/trigonometry';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint, Vertex } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { memoizeByIndex } from '../figures/memoize';
import { getRealCrossProduct, getRealDotProduct } from '../figures/real-vector';
import { getDefaultVertexName } from '../figures/vertex-names';
import { MAX_WRITTEN_TERM_COUNT } from '../formulas/expression';
import { createKnownResult } from '../formulas/known-result';
import type { Variable } from '../formulas/variable';
import { createDeferredResult } from '../results/deferred-result';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { KnownResult, Measurement } from '../results/measurement';
import { createUnavailableResult } from '../results/unavailable-result';
import { getMeasuredEdges } from './measured-edge';
import type { MeasuredEdge } from './measured-edge';
import { getRingLength, getRingShoelaceSum } from './path-sums';
import {
  deriveInteriorAngle,
  deriveLongPerimeter,
  deriveLongShoelaceArea,
  derivePerimeter,
  deriveShoelaceArea,
  getShoelaceSum,
} from './polygon-formulas';
import { analyzePolygon } from './polygon-ring';
import type { PolygonRing } from './polygon-ring';
import { measureTriangle } from './triangle-measurements';

export const SELF_INTERSECTION_REASON = 'not defined for self-intersecting polygon';

const UNDEFINED_AREA = createUnavailableResult(SELF_INTERSECTION_REASON);
const UNDEFINED_ANGLE = createUnavailableResult('—');

/** An interior angle is undefined at a merged vertex, and in a polygon that is not simple. */
type AngleKind = 'convex' | 'reflex' | undefined;

/** The side that an edge is and the angle at its start, with everything else that they depend on. */
interface EdgeMeasurements {
  readonly index: number;
  readonly edgeCount: number;
  readonly incoming: MeasuredEdge;
  readonly angleKind: AngleKind;
  readonly side: Measurement;
  readonly angle: Measurement;
}

const measurementsByEdge = new IdentityCache<MeasuredEdge, EdgeMeasurements>();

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
  points: readonly RealPoint[] = vertices.map(({ position }) => position),
  ring = analyzePolygon(points),
): readonly Measurement[] {
  const edges = getMeasuredEdges(vertices);
  const area = new LazyMeasurement('area', 'Area', 'area', () =>
    ring.kind === 'selfIntersecting' ? UNDEFINED_AREA : measureArea(edges, points),
  );
  const perimeter = new LazyMeasurement('perimeter', 'Perimeter', 'length', () =>
    measurePerimeter(edges, points),
  );
  const angleKinds = findAngleKinds(ring, edges.length);
  // The area and perimeter, then every side, then every angle.
  const measurements = new Array<Measurement>(2 + 2 * edges.length);
  measurements[0] = area;
  measurements[1] = perimeter;
  let incoming = getCyclicItem(edges, -1);
  let index = 0;
  for (const edge of edges) {
    const { side, angle } = measureEdge(edge, index, edges.length, incoming, angleKinds[index]);
    measurements[2 + index] = side;
    measurements[2 + edges.length + index] = angle;
    incoming = edge;
    index++;
  }
  const isTriangle = edges.length === 3 && ring.kind === 'simple';
  return isTriangle ? measureTriangle(edges, measurements) : measurements;
}

function deferDerivation(value: Real, derive: () => Variable): KnownResult {
  return createDeferredResult(value, () => createKnownResult(derive()));
}

function measureArea(
  edges: readonly MeasuredEdge[],
  points: readonly RealPoint[],
): KnownResult | Variable {
  if (edges.length > MAX_WRITTEN_TERM_COUNT) {
    return deriveLongShoelaceArea(getRingShoelaceSum(points));
  }
  const area = getShoelaceSum(edges).abs().divide(Real.TWO);
  return deferDerivation(area, () => deriveShoelaceArea(edges));
}

function measurePerimeter(
  edges: readonly MeasuredEdge[],
  points: readonly RealPoint[],
): KnownResult | Variable {
  if (edges.length > MAX_WRITTEN_TERM_COUNT) {
    return deriveLongPerimeter(edges.length, getRingLength(points));
  }
  return deferDerivation(Real.sum(edges.map(({ length }) => length)), () => derivePerimeter(edges));
}

/** A drag frame creates only the measurements next to the dragged vertex. */
function measureEdge(
  edge: MeasuredEdge,
  index: number,
  edgeCount: number,
  incoming: MeasuredEdge,
  angleKind: AngleKind,
): EdgeMeasurements {
  const cached = measurementsByEdge.get(edge);
  const isUnchanged =
    cached?.index === index &&
    cached.edgeCount === edgeCount &&
    cached.incoming === incoming &&
    cached.angleKind === angleKind;
  if (isUnchanged) return cached;
  const { name } = edge.startVertex;
  const sideLabel = `Side ${name}${edge.endVertex.name}`;
  const side = new LazyMeasurement(getSideKey(index, edgeCount), sideLabel, 'length', () =>
    deferDerivation(edge.length, () => edge.lengthVariable),
  );
  const angle = new LazyMeasurement(getAngleKey(index), `Angle ${name}`, 'angle', () =>
    angleKind ? measureInteriorAngle(incoming, edge, angleKind === 'reflex') : UNDEFINED_ANGLE,
  );
  const measurements = { index, edgeCount, incoming, angleKind, side, angle };
  measurementsByEdge.set(edge, measurements);
  return measurements;
}

/** The arctangent is accurate near 0° and 180°, where the arccosine that the steps show is not. */
function measureInteriorAngle(
  incoming: MeasuredEdge,
  outgoing: MeasuredEdge,
  isReflex: boolean,
): KnownResult {
  const degrees = arctan2Degrees(
    getRealCrossProduct(incoming.vector, outgoing.vector).abs(),
    getRealDotProduct(incoming.vector, outgoing.vector).negate(),
  );
  const value = isReflex ? FULL_ANGLE.subtract(degrees) : degrees;
  return deferDerivation(value, () => ({
    ...deriveInteriorAngle(incoming, outgoing, isReflex),
    value,
  }));
}

function findAngleKinds(ring: PolygonRing, vertexCount: number): AngleKind[] {
  const kinds = new Array<AngleKind>(vertexCount);
  if (ring.kind !== 'simple') return kinds;
  for (const { index, isMerged, turn } of ring.vertices) {
    if (!isMerged) kinds[index] = turn === -ring.winding ? 'reflex' : 'convex';
  }
  return kinds;
}
