import { Real } from '../exact/real';
import { FULL_ANGLE, arctan2Degrees } from '../exact/trigonometry';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint, Vertex, VertexMapper } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { getRealCrossProduct, getRealDotProduct } from '../figures/real-vector';
import { MAX_WRITTEN_TERM_COUNT } from '../formulas/expression';
import { createKnownResult } from '../formulas/known-result';
import type { Variable } from '../formulas/variable';
import { createDeferredResult } from '../results/deferred-result';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { KnownResult, Measurement, MeasurementLookup } from '../results/measurement';
import { createLookup } from '../results/measurement-lookup';
import { createUnavailableResult } from '../results/unavailable-result';
import { getMeasuredEdge, getMeasuredEdges } from './measured-edge';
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
import { findKeyIndex, getAngleKey, getSideKey } from './polygon-keys';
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

/** The area and perimeter, then every side, then every angle. A triangle has all of its results. */
export function measurePolygon(vertices: readonly Vertex[]): readonly Measurement[] {
  const points = vertices.map(({ position }) => position);
  return new MeasuredPolygon(vertices, points, analyzePolygon(points)).listMeasurements();
}

/** Creates a polygon's measurements one by one, so that a frame computes only those that it shows. */
export class MeasuredPolygon {
  readonly area: Measurement;
  readonly perimeter: Measurement;
  private cachedAngleKinds?: readonly AngleKind[];

  /** `points` are the positions of `vertices`. */
  constructor(
    readonly vertices: readonly Vertex[],
    points: readonly RealPoint[],
    readonly ring: PolygonRing,
  ) {
    this.area = new LazyMeasurement('area', 'Area', 'area', () =>
      ring.kind === 'selfIntersecting' ? UNDEFINED_AREA : measureArea(vertices, points),
    );
    this.perimeter = new LazyMeasurement('perimeter', 'Perimeter', 'length', () =>
      measurePerimeter(vertices, points),
    );
  }

  /** The side that starts at the vertex `index`, and the angle there. */
  measureVertex(index: number): EdgeMeasurements {
    const { vertices } = this;
    return this.measureCorner(
      index,
      getCyclicItem(vertices, index - 1),
      getCyclicItem(vertices, index),
      getCyclicItem(vertices, index + 1),
    );
  }

  /** The measurements after the rigid motion `mapVertex`. A long polygon maps only the vertices that the steps quote. */
  measureMapped(mapVertex: VertexMapper): MeasurementLookup {
    const { vertices } = this;
    if (vertices.length <= MAX_WRITTEN_TERM_COUNT) {
      return createLookup(() => measurePolygon(vertices.map(mapVertex)));
    }
    return (key) => {
      const hasKey = (measurement: Measurement): boolean => measurement.key === key;
      const index = findKeyIndex(key, vertices.length);
      if (index === null) return [this.area, this.perimeter].find(hasKey);
      const { side, angle } = this.measureCorner(
        index,
        mapVertex(getCyclicItem(vertices, index - 1)),
        mapVertex(getCyclicItem(vertices, index)),
        mapVertex(getCyclicItem(vertices, index + 1)),
      );
      return [side, angle].find(hasKey);
    };
  }

  listMeasurements(): readonly Measurement[] {
    const { vertices, ring } = this;
    const entries = vertices.map((_, index) => this.measureVertex(index));
    const measurements = [this.area, this.perimeter].concat(
      entries.map(({ side }) => side),
      entries.map(({ angle }) => angle),
    );
    const isTriangle = vertices.length === 3 && ring.kind === 'simple';
    return isTriangle ? measureTriangle(getMeasuredEdges(vertices), measurements) : measurements;
  }

  private measureCorner(
    index: number,
    previous: Vertex,
    vertex: Vertex,
    next: Vertex,
  ): EdgeMeasurements {
    const vertexCount = this.vertices.length;
    const incoming = getMeasuredEdge(previous, vertex);
    const angleKinds = (this.cachedAngleKinds ??= findAngleKinds(this.ring, vertexCount));
    return measureEdge(
      getMeasuredEdge(vertex, next),
      index,
      vertexCount,
      incoming,
      angleKinds[index],
    );
  }
}

function deferDerivation(value: Real, derive: () => Variable): KnownResult {
  return createDeferredResult(value, () => createKnownResult(derive()));
}

function measureArea(
  vertices: readonly Vertex[],
  points: readonly RealPoint[],
): KnownResult | Variable {
  if (points.length > MAX_WRITTEN_TERM_COUNT) {
    return deriveLongShoelaceArea(getRingShoelaceSum(points));
  }
  const edges = getMeasuredEdges(vertices);
  const area = getShoelaceSum(edges).abs().divide(Real.TWO);
  return deferDerivation(area, () => deriveShoelaceArea(edges));
}

function measurePerimeter(
  vertices: readonly Vertex[],
  points: readonly RealPoint[],
): KnownResult | Variable {
  if (points.length > MAX_WRITTEN_TERM_COUNT) {
    return deriveLongPerimeter(points.length, getRingLength(points));
  }
  const edges = getMeasuredEdges(vertices);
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
