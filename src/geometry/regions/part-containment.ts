import type { ArcEdge, RealPoint } from '../figures/figure';
import { getOrientation, getRealSquaredDistance } from '../figures/real-vector';
import { isFullCircle } from './intersections';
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
  const isStartAbove = curve.start.y.compareTo(point.y) > 0;
  const isEndAbove = curve.end.y.compareTo(point.y) > 0;
  return isStartAbove !== isEndAbove && getChordSide(point, curve) > 0 === isEndAbove;
}

function isInsideSegment(point: RealPoint, arc: ArcEdge): boolean {
  if (getRealSquaredDistance(point, arc.center).compareTo(arc.radius.square()) >= 0) return false;
  return isFullCircle(arc) || getChordSide(point, arc) !== getSweepSign(arc);
}

/** 1 on the left and −1 on the right. A point on the chord is displaced right, and then up. */
function getChordSide(point: RealPoint, { start, end }: Curve): number {
  return getOrientation(start, end, point) || start.y.compareTo(end.y) || end.x.compareTo(start.x);
}
