import { Real } from '../exact/real';
import { getEdgeBounds, mergeBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import { createCircleContour, reverseEdge } from '../figures/edges';
import type {
  ArcEdge,
  Bounds,
  Contour,
  EllipseEdge,
  Figure,
  LineEdge,
  RealPoint,
} from '../figures/figure';
import { toFloatEdge } from '../figures/float-edge';
import { memoizeByIdentity } from '../figures/memoize';
import {
  areRealPointsEqual,
  getRealCrossProduct,
  subtractRealPoints,
} from '../figures/real-vector';
import type { RegionOperation } from '../model/shape';

export interface ResolvedPart {
  readonly figure: Figure;
  readonly operation: RegionOperation;
}

export type Curve = LineEdge | ArcEdge;

export interface BoundedCurve {
  readonly curve: Curve;
  readonly bounds: Bounds;
}

/** A part's boundary: either an ellipse, or closed loops that have the interior on their left. */
export interface PartOutline {
  readonly loops: readonly (readonly BoundedCurve[])[];
  readonly ellipse: EllipseEdge | null;
  readonly bounds: Bounds;
}

/** `figure` must have no `getPartRefusal`. */
export const getPartOutline = memoizeByIdentity(({ contours, bounds }: Figure): PartOutline => {
  const firstEdge = contours[0]?.edges[0];
  if (firstEdge?.kind !== 'ellipse') return { loops: orientLoops(contours), ellipse: null, bounds };
  if (!firstEdge.semiAxisX.equals(firstEdge.semiAxisY))
    return { loops: [], ellipse: firstEdge, bounds };
  const circle = createCircleContour(firstEdge.center, firstEdge.semiAxisX);
  return { loops: orientLoops([circle]), ellipse: null, bounds };
});

/** The widest contour runs counterclockwise. The others are holes in it and run clockwise. */
function orientLoops(contours: readonly Contour[]): BoundedCurve[][] {
  const loops = contours.map(({ edges }) =>
    edges
      .filter(
        (edge): edge is Curve =>
          edge.kind === 'arc' ||
          (edge.kind === 'line' && !areRealPointsEqual(edge.start, edge.end)),
      )
      .map((curve) => ({ curve, bounds: getEdgeBounds(toFloatEdge(curve)) })),
  );
  const widths = loops.map((loop) => {
    const { minX, maxX } = loop.map(({ bounds }) => bounds).reduce(mergeBounds);
    return maxX - minX;
  });
  const outerIndex = widths.indexOf(Math.max(...widths));
  return loops.map((loop, index) =>
    isCounterclockwise(loop) === (index === outerIndex)
      ? loop
      : loop.map(({ curve, bounds }) => ({ curve: reverseEdge(curve), bounds })).reverse(),
  );
}

/** Every arc of a part's loop bulges outward, so it turns the same way as the loop. */
function isCounterclockwise(loop: readonly BoundedCurve[]): boolean {
  for (const { curve } of loop) {
    if (curve.kind === 'arc') return curve.sweepDegrees.float > 0;
  }
  return getPolygonWinding(loop.map(({ curve }) => curve.start)) > 0;
}

/** The sign of the shoelace sum: 1 for a counterclockwise polygon and 0 for one without area. */
export function getPolygonWinding(points: readonly RealPoint[]): number {
  const offsets = points.map((point) => subtractRealPoints(point, getCyclicItem(points, 0)));
  return Real.sum(
    offsets.map((offset, index) => getRealCrossProduct(offset, getCyclicItem(offsets, index + 1))),
  ).getSign();
}

export function getSweepSign(curve: Curve): number {
  return curve.kind === 'arc' ? Math.sign(curve.sweepDegrees.float) : 0;
}
