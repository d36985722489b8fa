import { getCyclicItem } from '../figures/cyclic-list';
import { isFullCircle } from '../figures/edges';
import type { Figure, Point, ShapeGeometry } from '../figures/figure';
import { getEdgePoint, toFloatEdge } from '../figures/float-edge';
import { memoizeByIdentity } from '../figures/memoize';
import { getFloatDistance, toPoint } from '../figures/real-vector';
import { getMidpoint, getPerpendicular, getUnitDirection, rotateVector } from '../figures/vector';
import { areLengthsDistinct, getEqualityClasses } from '../polygons/equality-classes';
import {
  getCornerDotProduct,
  getCorners,
  getSideClasses,
  type Corner,
} from '../polygons/polygon-outline';
import { getCornerPoints, getFigureCorners } from './figure-triangle';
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
  const candidates = findCandidateIndexes(corners);
  if (candidates.length === 0) return [];
  const sideClasses = getSideClasses(geometry);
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
  return candidates.filter(isMirrorIndex);
});

/** The outline indexes that the float lengths of the sides do not rule out. */
function findCandidateIndexes(corners: readonly Corner[]): number[] {
  const lengths = corners.map(({ position, next }) => getFloatDistance(position, next));
  const mayMirrorSide = (outlineIndex: number, length: number, sideIndex: number): boolean =>
    !areLengthsDistinct(length, getCyclicItem(lengths, outlineIndex - 1 - sideIndex));
  return corners
    .map((_, index) => index)
    .filter((index) =>
      lengths.every((length, sideIndex) => mayMirrorSide(index, length, sideIndex)),
    );
}

/** The axes of a simple polygon or of a curved shape, in world coordinates. */
export const findSymmetry = memoizeByIdentity((figure: Figure): Symmetry => {
  const corners = getFigureCorners(figure);
  if (corners.length === 0) return findCurveSymmetry(figure);
  const getOutlinePoint = (outlineIndex: number): Point =>
    getMidpoint(
      getCyclicItem(getCornerPoints(figure), Math.floor(outlineIndex / 2)),
      getCyclicItem(getCornerPoints(figure), Math.ceil(outlineIndex / 2)),
    );
  const axes = findMirrorIndexes(figure.localGeometry).map((index) =>
    createLine(getOutlinePoint(index), getOutlinePoint(index + corners.length)),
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
