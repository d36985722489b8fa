import { Real } from '../exact/real';
import { isFullCircle } from '../figures/edges';
import type { ArcEdge, LineEdge, RealPoint } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import {
  addRealPoints,
  getCosineSign,
  getOrientation,
  getRealCrossProduct,
  getRealDotProduct,
  scaleRealPoint,
  subtractRealPoints,
} from '../figures/real-vector';
import { areCurvesSeparate } from './curve-separation';
import type { JunctionSet } from './junctions';
import { getSweepSign, type Curve } from './part-outline';

export interface Contacts {
  /** Where two curves cross or touch, and the ends of any stretch that they share. */
  readonly points: readonly RealPoint[];
  readonly isTangent: boolean;
}

const NO_CONTACTS: Contacts = { points: [], isTangent: false };

/** During a drag, only the curves of the dragged part are new. */
const getContactCache = memoizeByIdentity<Curve, WeakMap<Curve, Contacts>>(() => new WeakMap());

export function findContacts(a: Curve, b: Curve, junctions: JunctionSet): Contacts {
  if (areCurvesSeparate(a, b, junctions.floatMargin)) return NO_CONTACTS;
  const cache = getContactCache(a);
  let contacts = cache.get(b);
  if (contacts === undefined) {
    const candidates = findCandidates(a, b, junctions);
    contacts = {
      points: candidates.filter(
        (point) => isWithinCurve(point, a, junctions) && isWithinCurve(point, b, junctions),
      ),
      isTangent: candidates.length === 1 && (a.kind === 'arc' || b.kind === 'arc'),
    };
    cache.set(b, contacts);
  }
  return contacts;
}

/** Points on the lines or circles of both curves that include all of their contact points. */
function findCandidates(a: Curve, b: Curve, junctions: JunctionSet): RealPoint[] {
  if (a.kind === 'line')
    return b.kind === 'line' ? intersectLines(a, b) : intersectLineWithCircle(a, b);
  if (b.kind === 'line') return intersectLineWithCircle(b, a);
  if (!junctions.arePointsEqual(a.center, b.center)) return intersectCircles(a, b);
  return a.radius.equals(b.radius) ? [a.start, a.end, b.start, b.end] : [];
}

/** `point` lies on the line or circle of `curve`. */
function isWithinCurve(point: RealPoint, curve: Curve, junctions: JunctionSet): boolean {
  const { start, end } = curve;
  if (junctions.arePointsEqual(point, start) || junctions.arePointsEqual(point, end)) return true;
  if (curve.kind === 'line') return getCosineSign(point, start, end) < 0;
  return isFullCircle(curve) || getOrientation(start, point, end) === getSweepSign(curve);
}

function intersectLines(a: LineEdge, b: LineEdge): RealPoint[] {
  const directionA = subtractRealPoints(a.end, a.start);
  const startSide = getRealCrossProduct(directionA, subtractRealPoints(b.start, a.start));
  const endSide = getRealCrossProduct(directionA, subtractRealPoints(b.end, a.start));
  const startSign = startSide.getSign();
  const endSign = endSide.getSign();
  if (startSign === endSign) return startSign === 0 ? [a.start, a.end, b.start, b.end] : [];
  if (startSign === 0) return [b.start];
  if (endSign === 0) return [b.end];
  const parameter = startSide.divide(startSide.subtract(endSide));
  return [addRealPoints(b.start, scaleRealPoint(subtractRealPoints(b.end, b.start), parameter))];
}

function intersectLineWithCircle(
  { start, end }: LineEdge,
  { center, radius }: ArcEdge,
): RealPoint[] {
  const direction = subtractRealPoints(end, start);
  const offset = subtractRealPoints(center, start);
  const squaredLength = getRealDotProduct(direction, direction);
  const discriminant = radius
    .square()
    .multiply(squaredLength)
    .subtract(getRealCrossProduct(direction, offset).square());
  if (discriminant.getSign() < 0) return [];
  const footParameter = getRealDotProduct(direction, offset).divide(squaredLength);
  const foot = addRealPoints(start, scaleRealPoint(direction, footParameter));
  return getChordEnds(foot, direction, discriminant.sqrt().divide(squaredLength));
}

function intersectCircles(a: ArcEdge, b: ArcEdge): RealPoint[] {
  const axis = subtractRealPoints(b.center, a.center);
  const squaredDistance = getRealDotProduct(axis, axis);
  const outerGap = a.radius.add(b.radius).square().subtract(squaredDistance);
  const innerGap = squaredDistance.subtract(a.radius.subtract(b.radius).square());
  if (outerGap.getSign() < 0 || innerGap.getSign() < 0) return [];
  const divisor = Real.TWO.multiply(squaredDistance);
  const footParameter = squaredDistance
    .add(a.radius.square())
    .subtract(b.radius.square())
    .divide(divisor);
  const foot = addRealPoints(a.center, scaleRealPoint(axis, footParameter));
  if (outerGap.isZero() || innerGap.isZero()) return [foot];
  const normal = { x: axis.y.negate(), y: axis.x };
  return getChordEnds(foot, normal, outerGap.multiply(innerGap).sqrt().divide(divisor));
}

/** midpoint ± scale · direction; a tangent has only the one point. */
function getChordEnds(midpoint: RealPoint, direction: RealPoint, scale: Real): RealPoint[] {
  if (scale.float === 0) return [midpoint];
  const halfChord = scaleRealPoint(direction, scale);
  return [subtractRealPoints(midpoint, halfChord), addRealPoints(midpoint, halfChord)];
}
