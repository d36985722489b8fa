import { getEqualityClasses } from '../polygons/equality-classes';
import { findKnownValue } from '../results/measurement-index';
import { getCyclicItem } from './cyclic-list';
import type {
  AngleAnnotation,
  Annotation,
  Figure,
  LengthAnnotation,
  ShapeGeometry,
} from './figure';
import { appendToGroup } from './groups';
import { memoizeByIdentity } from './memoize';
import {
  getCosineSign,
  getFloatDistance,
  getOrientation,
  getRealSquaredDistance,
} from './real-vector';

/** Both members refer to annotations by key. */
export interface FigureMarks {
  /** Sides of equal length share a number of ticks. A side that equals no other has no entry. */
  readonly tickCounts: ReadonlyMap<string, number>;
  readonly rightAngleKeys: ReadonlySet<string>;
}

/** More ticks on one side are hard to count. */
const MAX_TICK_COUNT = 3;
/** A polygon with more sides has no ticks. */
const MAX_TICKED_SIDE_COUNT = 12;
/** Far above the float error of a length between coordinates within the limits. */
const NEAR_EQUALITY_TOLERANCE = 1e-6;
const NO_TICKS: ReadonlyMap<string, number> = new Map();

const getLocalMarks = memoizeByIdentity((geometry: ShapeGeometry): FigureMarks => {
  const annotations = geometry.isExample
    ? geometry.annotations.filter(({ key }) => findKnownValue(geometry, key) !== null)
    : geometry.annotations;
  return {
    tickCounts: getTickCounts(geometry.vertices.length > MAX_TICKED_SIDE_COUNT ? [] : annotations),
    rightAngleKeys: new Set(
      annotations
        .filter((annotation) => annotation.kind === 'angle' && isRightAngle(annotation))
        .map(({ key }) => key),
    ),
  };
});

/** The marks that are true of `figure`. An assumed value never produces one. */
export function getFigureMarks(figure: Figure): FigureMarks {
  return getLocalMarks(figure.localGeometry);
}

function isRightAngle({ vertex, from, to }: AngleAnnotation): boolean {
  return getCosineSign(vertex, from, to) === 0 && getOrientation(vertex, from, to) > 0;
}

/** Floats rule out most sides, so that only these need an exact comparison. */
function findNearlyEqualSides(annotations: readonly Annotation[]): LengthAnnotation[] {
  const sides = annotations.filter(
    (annotation): annotation is LengthAnnotation => annotation.kind === 'side',
  );
  const lengths = sides.map(({ start, end }) => getFloatDistance(start, end));
  return sides.filter((_, index) => {
    const length = getCyclicItem(lengths, index);
    const tolerance = NEAR_EQUALITY_TOLERANCE * (1 + length);
    return lengths.some(
      (other, otherIndex) => otherIndex !== index && Math.abs(other - length) <= tolerance,
    );
  });
}

function getTickCounts(annotations: readonly Annotation[]): ReadonlyMap<string, number> {
  const candidates = findNearlyEqualSides(annotations);
  if (candidates.length === 0) return NO_TICKS;
  const sides = candidates
    .map(({ key, start, end }) => ({ key, squaredLength: getRealSquaredDistance(start, end) }))
    .filter(({ squaredLength }) => !squaredLength.isZero());
  const classes = getEqualityClasses(sides.map(({ squaredLength }) => squaredLength));
  const keysByClass = new Map<number | undefined, string[]>();
  sides.forEach(({ key }, index) => appendToGroup(keysByClass, classes[index], key));
  const groups = Array.from(keysByClass.values()).filter((keys) => keys.length > 1);
  const tickCounts = new Map<string, number>();
  groups.slice(0, MAX_TICK_COUNT).forEach((keys, groupIndex) => {
    keys.forEach((key) => tickCounts.set(key, groupIndex + 1));
  });
  return tickCounts;
}
