import type { Real } from '../exact/real';
import { FULL_ANGLE } from '../exact/trigonometry';
import type { ArcEdge, LineEdge, RealPoint } from '../figures/figure';
import { getOrientation, getRealDistance } from '../figures/real-vector';
import type { Region } from './combine-parts';
import { getPartOutline, getSweepSign, listArcs } from './part-outline';

/**
 * A boundary of concentric arcs and of sides along their radii, as that of a ring sector. It is
 * measured from radii and angles, which are exact even where its corners are not.
 */
export interface RadialBoundary {
  readonly arcs: readonly ArcEdge[];
  readonly sideLengths: readonly Real[];
}

export function findRadialBoundary({ arcs, sides, parts }: Region): RadialBoundary | null {
  const center = arcs[0]?.center;
  const isRadial =
    center !== undefined &&
    sides.length > 0 &&
    arcs.every((arc) => isCenteredAt(arc, center)) &&
    sides.every(({ start, end }) => getOrientation(start, end, center) === 0);
  if (!isRadial) return null;

  const partCurves = parts.flatMap(({ figure }) => getPartOutline(figure).loops.flat());
  const partAngles = listArcs(partCurves.map(({ curve }) => curve))
    .filter((arc) => isCenteredAt(arc, center))
    .flatMap(({ sweepDegrees }) => [sweepDegrees.abs(), FULL_ANGLE.subtract(sweepDegrees.abs())]);
  return {
    arcs: arcs.map((arc) => substitutePartAngle(arc, partAngles)),
    sideLengths: sides.map((side) => getRadialLength(side, center, arcs)),
  };
}

function isCenteredAt(arc: ArcEdge, center: RealPoint): boolean {
  return getRealDistance(arc.center, center).isDisplayedAsZero();
}

/** Replaces a sweep that was measured between corners with the equal angle of a part. */
function substitutePartAngle(arc: ArcEdge, partAngles: readonly Real[]): ArcEdge {
  const sweep = arc.sweepDegrees.abs();
  const angle = sweep.isApproximate ? undefined : partAngles.find((other) => other.equals(sweep));
  if (angle === undefined) return arc;
  return { ...arc, sweepDegrees: getSweepSign(arc) > 0 ? angle : angle.negate() };
}

/** The difference of the radii at both ends, or their sum when the side passes the centre. */
function getRadialLength(side: LineEdge, center: RealPoint, arcs: readonly ArcEdge[]): Real {
  const getRadius = (point: RealPoint): Real =>
    arcs.find(({ start, end }) => start === point || end === point)?.radius ??
    getRealDistance(center, point);
  const startRadius = getRadius(side.start);
  const endRadius = getRadius(side.end);
  const passesCenter =
    getRealDistance(side.start, side.end).float > Math.max(startRadius.float, endRadius.float);
  return passesCenter ? startRadius.add(endRadius) : startRadius.subtract(endRadius).abs();
}
