import type { Real } from '../exact/real';
import { isFullCircle } from '../figures/edges';
import type { ArcEdge, RealPoint } from '../figures/figure';
import {
  getRealCrossProduct,
  getRealSquaredDistance,
  subtractRealPoints,
} from '../figures/real-vector';
import { getSweepSign, type Curve, type PartOutline } from './part-outline';

/**
 * The even-odd rule with exact predicates, which a sliver between two boundaries needs. An arc
 * counts as its chord plus its circular segment. `point` must not lie on the outline.
 */
export function isPointInsideLoops(
  point: RealPoint,
  { loops }: PartOutline,
  floatMargin: number,
): boolean {
  const y = point.y.float;
  let isInside = false;
  for (const loop of loops) {
    for (const { curve, bounds } of loop) {
      if (y < bounds.minY - floatMargin || y > bounds.maxY + floatMargin) continue;
      const isInSegment = curve.kind === 'arc' && isInsideSegment(point, curve);
      if (doesRayCrossChord(point, curve) !== isInSegment) isInside = !isInside;
    }
  }
  return isInside;
}

/** The ray leaves `point` in the positive x direction. */
function doesRayCrossChord(point: RealPoint, curve: Curve): boolean {
  if (curve.start === curve.end) return false;
  const isStartAbove = isAbove(curve.start.y, point.y);
  const isEndAbove = isAbove(curve.end.y, point.y);
  return isStartAbove !== isEndAbove && getChordSide(point, curve) > 0 === isEndAbove;
}

function isInsideSegment(point: RealPoint, arc: ArcEdge): boolean {
  if (getStrictSign(getRealSquaredDistance(point, arc.center).subtract(arc.radius.square())) >= 0)
    return false;
  return isFullCircle(arc) || getChordSide(point, arc) !== getSweepSign(arc);
}

/** 1 on the left and −1 on the right. A point on the chord is displaced right, and then up. */
function getChordSide(point: RealPoint, { start, end }: Curve): number {
  const chord = subtractRealPoints(end, start);
  const side = getRealCrossProduct(chord, subtractRealPoints(point, start));
  return getStrictSign(side) || -getStrictSign(chord.y) || getStrictSign(chord.x);
}

function isAbove(y: Real, referenceY: Real): boolean {
  return getStrictSign(y.subtract(referenceY)) > 0;
}

/** The point is known to be off the outline, so an approximate value gets no tolerance. */
function getStrictSign(value: Real): number {
  return value.isApproximate ? Math.sign(value.float) : value.getSign();
}
