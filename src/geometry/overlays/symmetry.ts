import { getCyclicItem } from '../figures/cyclic-list';
import { isFullCircle } from '../figures/edges';
import type { Figure, Point, ShapeGeometry } from '../figures/figure';
import { getEdgePoint, toFloatEdge } from '../figures/float-edge';
import { memoizeByIdentity } from '../figures/memoize';
import { toPoint } from '../figures/real-vector';
import { getMidpoint, getPerpendicular, getUnitDirection, rotateVector } from '../figures/vector';
import { getEqualityClasses } from '../polygons/equality-classes';
import { getCornerDotProduct, getCorners, getSideClasses } from '../polygons/polygon-outline';
import { getCornerPoints } from './figure-triangle';
import type { Line } from './overlay';

export interface Symmetry {
  readonly axes: readonly Line[];
  /** Every line through the centre is an axis; `axes` holds two of them. */
  readonly isInfinite: boolean;
}

/**
 * Corner i has the outline index 2i and the side after it 2i + 1. An axis crosses the outline at
 * one index and again halfway round, and the angles and sides read the same in both directions.
 */
const findMirrorIndexes = memoizeByIdentity((geometry: ShapeGeometry): readonly number[] => {
  const corners = getCorners(geometry);
  const sideClasses = getSideClasses(geometry);
  // Every axis maps some side to another.
  if (new Set(sideClasses).size === corners.length) return [];
  const angleClasses = getEqualityClasses(corners.map(getCornerDotProduct));
  const sequence = corners.flatMap(({ isReflex }, index) => [
    2 * getCyclicItem(angleClasses, index) + Number(isReflex),
    getCyclicItem(sideClasses, index),
  ]);
  const isMirrorIndex = (index: number): boolean =>
    corners.every(
      (_, offset) =>
        getCyclicItem(sequence, index + offset) === getCyclicItem(sequence, index - offset),
    );
  return corners.map((_, index) => index).filter(isMirrorIndex);
});

/** The axes of a simple polygon or of a curved shape, in world coordinates. */
export const findSymmetry = memoizeByIdentity((figure: Figure): Symmetry => {
  const points = getCornerPoints(figure);
  if (points.length === 0) return findCurveSymmetry(figure);
  const getOutlinePoint = (outlineIndex: number): Point =>
    getMidpoint(
      getCyclicItem(points, Math.floor(outlineIndex / 2)),
      getCyclicItem(points, Math.ceil(outlineIndex / 2)),
    );
  const axes = findMirrorIndexes(figure.localGeometry).map((index) =>
    createLine(getOutlinePoint(index), getOutlinePoint(index + points.length)),
  );
  return { axes, isInfinite: false };
});

function findCurveSymmetry({ contours, isExample }: Figure): Symmetry {
  const curve = contours.flatMap(({ edges }) => edges).find((edge) => edge.kind !== 'line');
  if (curve === undefined) return { axes: [], isInfinite: false };
  const center = toPoint(curve.center);
  if (curve.kind === 'ellipse') {
    return {
      axes: createPerpendicularAxes(center, curve.rotationDegrees.float),
      isInfinite: !isExample && curve.semiAxisX.equals(curve.semiAxisY),
    };
  }
  if (isFullCircle(curve)) {
    return { axes: createPerpendicularAxes(center, 0), isInfinite: true };
  }
  return { axes: [createLine(center, getEdgePoint(toFloatEdge(curve), 0.5))], isInfinite: false };
}

function createLine(start: Point, end: Point): Line {
  return { point: getMidpoint(start, end), direction: getUnitDirection(start, end) };
}

function createPerpendicularAxes(point: Point, rotationDegrees: number): Line[] {
  const direction = rotateVector({ x: 1, y: 0 }, rotationDegrees);
  return [
    { point, direction },
    { point, direction: getPerpendicular(direction) },
  ];
}
