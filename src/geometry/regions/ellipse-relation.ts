import { doBoundsIntersect, expandBounds, getBoundsSize, getEdgeBounds } from '../figures/bounds';
import { isPointInsideContours } from '../figures/containment';
import type { Edge, EllipseEdge } from '../figures/figure';
import {
  getDistanceToEdge,
  getEdgePoint,
  toEllipseFrame,
  toFloatEdge,
  type FloatEdge,
  type FloatEllipse,
} from '../figures/float-edge';
import { getLength } from '../figures/vector';
import { hasValueBelow } from './minimization';
import { listEdgeLoops } from './part-outline';
import type { PartOutline } from './part-outline';

/** Where a closed curve lies. One that is inside or outside the ellipse may touch it. */
export type EllipseRelation = 'inside' | 'outside' | 'identical' | 'crossing';

const SAMPLE_COUNT = 24;
const TOUCH_TOLERANCE = 1e-12;
/** Irregular, so that the points do not all fall where a symmetric figure touches the ellipse. */
const PROBE_PARAMETERS = [0.071, 0.193, 0.337, 0.419, 0.563, 0.701, 0.887];
/** Relative to the ellipse's size, the distance beyond which an edge is clear of every probe. */
const PROBE_REACH = 0.1;

export function getEllipseRelation(loop: readonly Edge[], edge: EllipseEdge): EllipseRelation {
  const ellipse = toFloatEllipse(edge);
  const leastSemiAxis = Math.min(ellipse.semiAxisX, ellipse.semiAxisY);
  const extent = getLength(ellipse.center) + ellipse.semiAxisX + ellipse.semiAxisY;
  const tolerance = TOUCH_TOLERANCE + (16 * Number.EPSILON * extent) / leastSemiAxis;
  let hasInnerPoint = false;
  let hasOuterPoint = false;
  const reach = expandBounds(getEdgeBounds(edge), 2 * tolerance * extent);
  for (const curve of loop) {
    if (hasInnerPoint && hasOuterPoint) break;
    if (!doBoundsIntersect(getEdgeBounds(curve), reach)) {
      hasOuterPoint = true;
      continue;
    }
    const floatEdge = toFloatEdge(curve);
    const getExcess = (parameter: number): number => getRadialExcess(floatEdge, parameter, ellipse);
    const sampleCount = floatEdge.kind === 'line' ? 2 : SAMPLE_COUNT;
    hasInnerPoint ||= hasValueBelow(getExcess, -tolerance, sampleCount);
    hasOuterPoint ||= hasValueBelow((parameter) => -getExcess(parameter), -tolerance, sampleCount);
  }
  if (hasInnerPoint) return hasOuterPoint ? 'crossing' : 'inside';
  return hasOuterPoint ? 'outside' : 'identical';
}

function toFloatEllipse(edge: EllipseEdge): FloatEllipse {
  const floatEdge = toFloatEdge(edge);
  if (floatEdge.kind !== 'ellipse')
    throw new TypeError(`Expected an ellipse, not a ${floatEdge.kind}.`);
  return floatEdge;
}

/** Negative inside `ellipse`, zero on it and positive outside. */
function getRadialExcess(edge: FloatEdge, parameter: number, ellipse: FloatEllipse): number {
  const { x, y } = toEllipseFrame(getEdgePoint(edge, parameter), ellipse);
  return getLength({ x: x / ellipse.semiAxisX, y: y / ellipse.semiAxisY }) - 1;
}

/** `part` is an ellipse. Its boundary and `outline` neither cross nor coincide. */
export function isEllipseInsidePart(part: PartOutline, outline: PartOutline): boolean {
  if (part.ellipse === null || !doBoundsIntersect(part.bounds, outline.bounds)) return false;
  const ellipse = toFloatEdge(part.ellipse);
  const edges = listEdgeLoops(outline).flat();
  const reach = expandBounds(part.bounds, PROBE_REACH * getBoundsSize(part.bounds));
  const nearEdges = edges.filter((edge) => doBoundsIntersect(getEdgeBounds(edge), reach));
  const floatEdges = nearEdges.map((edge) => toFloatEdge(edge));
  const probes = PROBE_PARAMETERS.map((parameter) => {
    const point = getEdgePoint(ellipse, parameter);
    return {
      point,
      clearance: Math.min(...floatEdges.map((edge) => getDistanceToEdge(point, edge))),
    };
  });
  const { point } = probes.reduce((best, probe) =>
    probe.clearance > best.clearance ? probe : best,
  );
  return isPointInsideContours(point, [{ edges, isClosed: true }]);
}
