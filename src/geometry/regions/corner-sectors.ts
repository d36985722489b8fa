import { getCyclicItem } from '../figures/cyclic-list';
import type { ArcEdge, Figure, RealPoint } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { areRealPointsEqual, getOrientation } from '../figures/real-vector';
import { createSymbol } from '../notation/math-builders';
import { getCornerVertices } from '../overlays/figure-triangle';
import { deriveAngleSum } from '../polygons/polygon-formulas';
import { createRadiusVariable, type ArcInputs } from './arc-variables';
import type { Region } from './combine-parts';
import { getSweepSign, type Curve } from './part-outline';

/** The sectors that were cut from the first part, a polygon, at its corners or along its sides. */
export interface CornerSectors {
  readonly arcs: readonly ArcEdge[];
  /** All sectors as one, when every corner has a sector of the same radius. */
  readonly joinedInputs: ArcInputs | null;
}

/** Returns null unless the region is its first part without such sectors. */
export const findCornerSectors = memoizeByIdentity(
  ({ parts, loops, ellipses, arcs }: Region): CornerSectors | null => {
    const [loop] = loops;
    const [firstArc] = arcs;
    if (loop === undefined || loops.length > 1 || ellipses.length > 0) return null;
    if (firstArc === undefined || arcs.some((arc) => getSweepSign(arc) > 0)) return null;
    const { figure } = getCyclicItem(parts, 0);
    if (!canBeCornerSector(firstArc, figure)) return null;
    const corners = getCornerVertices(figure).map(({ position }) => position);
    if (!areSamePolygon(restoreCorners(loop), corners)) return null;
    return { arcs, joinedInputs: joinSectors(arcs, corners) };
  },
);

/** Radii that are not in line meet at a corner. This rules out most regions without a pass over their loop. */
function canBeCornerSector({ start, center, end }: ArcEdge, { vertices }: Figure): boolean {
  return (
    getOrientation(start, center, end) === 0 ||
    vertices.some(({ position }) => areRealPointsEqual(position, center))
  );
}

/** The corners of the outline that runs along the two radii of each arc. */
function restoreCorners(loop: readonly Curve[]): RealPoint[] {
  const points = loop.flatMap((curve) =>
    curve.kind === 'arc' ? [curve.start, curve.center] : [curve.start],
  );
  return points.filter(
    (point, index) =>
      getOrientation(getCyclicItem(points, index - 1), point, getCyclicItem(points, index + 1)) !==
      0,
  );
}

function areSamePolygon(first: readonly RealPoint[], second: readonly RealPoint[]): boolean {
  if (first.length === 0 || first.length !== second.length) return false;
  const offset = second.findIndex((point) => areRealPointsEqual(point, getCyclicItem(first, 0)));
  return [1, -1].some((step) =>
    first.every((point, index) =>
      areRealPointsEqual(point, getCyclicItem(second, offset + step * index)),
    ),
  );
}

/** The sum of the angles is exact even where no single angle is. */
function joinSectors(arcs: readonly ArcEdge[], corners: readonly RealPoint[]): ArcInputs | null {
  const firstArc = getCyclicItem(arcs, 0);
  const isAtEveryCorner =
    arcs.length === corners.length &&
    corners.every((corner) =>
      arcs.some(
        ({ center, radius }) =>
          areRealPointsEqual(center, corner) && radius.equals(firstArc.radius),
      ),
    );
  if (!isAtEveryCorner) return null;
  const angleSum = deriveAngleSum(corners.length, createSymbol('θ'));
  // A radius can run along a side's extension, which changes that sweep by 180°.
  const sweepSum = arcs.reduce((sum, { sweepDegrees }) => sum - sweepDegrees.float, 0);
  if (Math.round(sweepSum) !== angleSum.value.float) return null;
  return { r: createRadiusVariable(firstArc), θ: angleSum };
}
