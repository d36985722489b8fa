import { Real } from '../exact/real';
import { FULL_ANGLE, arctan2Degrees } from '../exact/trigonometry';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Vertex } from '../figures/figure';
import { sumInBlocks } from '../figures/long-sum';
import { createLazy, memoizeByIndex } from '../figures/memoize';
import { getRealCrossProduct, getRealDotProduct } from '../figures/real-vector';
import { getDefaultVertexName } from '../figures/vertex-names';
import { createKnownResult } from '../formulas/known-result';
import type { Variable } from '../formulas/variable';
import { createDeferredResult } from '../results/deferred-result';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { KnownResult, Measurement } from '../results/measurement';
import { createUnavailableResult } from '../results/unavailable-result';
import { getMeasuredEdges } from './measured-edge';
import type { MeasuredEdge } from './measured-edge';
import {
  deriveInteriorAngle,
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
  const area = new LazyMeasurement('area', 'Area', 'area', () =>
    ring.kind === 'selfIntersecting'
      ? UNDEFINED_AREA
      : deferDerivation(getShoelaceSum(edges).abs().divide(Real.TWO), () =>
          deriveShoelaceArea(edges),
        ),
  );
  const perimeter = new LazyMeasurement('perimeter', 'Perimeter', 'length', () =>
    deferDerivation(sumInBlocks(edges.map(({ length }) => length)), () => derivePerimeter(edges)),
  );
  const measurements = [area, perimeter].concat(measureSides(edges), measureAngles(edges, ring));
  const isTriangle = edges.length === 3 && ring.kind === 'simple';
  return isTriangle ? measureTriangle(edges, measurements) : measurements;
}

function deferDerivation(value: Real, derive: () => Variable): KnownResult {
  return createDeferredResult(value, () => createKnownResult(derive()));
}

function measureSides(edges: readonly MeasuredEdge[]): LazyMeasurement[] {
  return edges.map((edge, index) => {
    const label = `Side ${edge.startVertex.name}${edge.endVertex.name}`;
    return new LazyMeasurement(getSideKey(index, edges.length), label, 'length', () =>
      deferDerivation(edge.length, () => edge.lengthVariable),
    );
  });
}

function measureAngles(edges: readonly MeasuredEdge[], ring: PolygonRing): LazyMeasurement[] {
  const getReflexFlags = createLazy(() => findReflexFlags(ring));
  return edges.map(
    (edge, index) =>
      new LazyMeasurement(getAngleKey(index), `Angle ${edge.startVertex.name}`, 'angle', () => {
        const isReflex = getReflexFlags().get(index);
        if (isReflex === undefined) return UNDEFINED_ANGLE;
        return measureInteriorAngle(getCyclicItem(edges, index - 1), edge, isReflex);
      }),
  );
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

/** Vertex index to whether its angle is reflex, for the vertices that have an angle. */
function findReflexFlags(ring: PolygonRing): Map<number, boolean> {
  const flags = new Map<number, boolean>();
  if (ring.kind !== 'simple') return flags;
  for (const { index, isMerged, turn } of ring.vertices) {
    if (!isMerged) flags.set(index, turn === -ring.winding);
  }
  return flags;
}
