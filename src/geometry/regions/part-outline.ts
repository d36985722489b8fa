import { Real } from '../exact/real';
import { getEdgeBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import { createCircleContour, reverseEdge } from '../figures/edges';
import type {
  ArcEdge,
  Bounds,
  Contour,
  Edge,
  EllipseEdge,
  Figure,
  LineEdge,
} from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { areRealPointsEqual } from '../figures/real-vector';
import type { RegionOperation } from '../model/shape';
import { getWorldWinding } from '../polygons/polygon-outline';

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

/** `figure` must have no `getPartRejectionReason`. */
export const getPartOutline = memoizeByIdentity((figure: Figure): PartOutline => {
  const { contours, bounds } = figure;
  const firstEdge = contours[0]?.edges[0];
  if (firstEdge?.kind !== 'ellipse')
    return { loops: orientLoops(contours, figure), ellipse: null, bounds };
  if (!firstEdge.semiAxisX.equals(firstEdge.semiAxisY))
    return { loops: [], ellipse: firstEdge, bounds };
  const circle = createCircleContour(firstEdge.center, firstEdge.semiAxisX);
  return { loops: orientLoops([circle], figure), ellipse: null, bounds };
});

/** An outline runs counterclockwise. A hole, which is the smaller of two circles, runs clockwise. */
function orientLoops(contours: readonly Contour[], figure: Figure): BoundedCurve[][] {
  const radii = contours.map(({ edges }) => edges.find(isArc)?.radius ?? Real.ZERO);
  return contours.map(({ edges }, index) => {
    const isHole = radii.some((radius) => radius.compareTo(getCyclicItem(radii, index)) > 0);
    const curves = edges.filter(isProperCurve);
    const orientedCurves =
      isCounterclockwise(curves, figure) === isHole
        ? curves.map(reverseEdge).filter(isCurve).reverse()
        : curves;
    return joinCurves(orientedCurves).map((curve) => ({
      curve,
      bounds: getEdgeBounds(curve),
    }));
  });
}

/** Makes neighbours share one point, so that rounding cannot put a corner on two sides of a ray. */
function joinCurves(loop: readonly Curve[]): Curve[] {
  return loop.map((curve, index) => {
    const end = (loop[index + 1] ?? getCyclicItem(loop, 0)).start;
    return curve.end === end ? curve : { ...curve, end };
  });
}

function isArc(edge: Edge): edge is ArcEdge {
  return edge.kind === 'arc';
}

function isCurve(edge: Edge): edge is Curve {
  return edge.kind !== 'ellipse';
}

/** Excludes the side between two merged vertices. */
function isProperCurve(edge: Edge): edge is Curve {
  return isArc(edge) || (edge.kind === 'line' && !areRealPointsEqual(edge.start, edge.end));
}

/** Every arc of a part's loop bulges outward, so it turns the same way as the loop. */
function isCounterclockwise(loop: readonly Curve[], figure: Figure): boolean {
  const winding = getWorldWinding(figure);
  if (winding !== 0) return winding > 0;
  return loop.some((curve) => getSweepSign(curve) > 0);
}

/** `concat` copies a long list in a twentieth of the time of `flat` on Hermes. */
export function flattenCurves(pieces: readonly (Curve | readonly Curve[])[]): Curve[] {
  return new Array<Curve>().concat(...pieces);
}

export function listArcs(curves: readonly Curve[]): ArcEdge[] {
  return curves.filter(isArc);
}

export function listSides(curves: readonly Curve[]): LineEdge[] {
  return curves.filter((curve) => curve.kind === 'line');
}

export function getSweepSign(curve: Curve): number {
  return curve.kind === 'arc' ? Math.sign(curve.sweepDegrees.float) : 0;
}

export function listEdgeLoops({ loops, ellipse }: PartOutline): Edge[][] {
  return ellipse ? [[ellipse]] : loops.map((loop) => loop.map(({ curve }) => curve));
}
