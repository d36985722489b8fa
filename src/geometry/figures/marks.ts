import { getLengthClasses } from '../polygons/equality-classes';
import { findKnownValue } from '../results/measurement-index';
import type {
  AngleAnnotation,
  Annotation,
  Figure,
  LengthAnnotation,
  ShapeGeometry,
} from './figure';
import { appendToGroup } from './groups';
import { memoizeByIdentity } from './memoize';
import { areRealPointsEqual, getCosineSign, getOrientation } from './real-vector';

/** More ticks on one side are hard to count. */
const MAX_TICK_COUNT = 3;
/** A polygon with more sides has no ticks. */
const MAX_TICKED_SIDE_COUNT = 12;
const NO_TICKS: ReadonlyMap<string, number> = new Map();

const getLocalTickCounts = memoizeByIdentity((geometry: ShapeGeometry) =>
  geometry.vertices.length > MAX_TICKED_SIDE_COUNT
    ? NO_TICKS
    : countTicks(geometry.annotations.filter((annotation) => isKnown(annotation, geometry))),
);

const isCounterclockwiseRightAngle = memoizeByIdentity(
  ({ vertex, from, to }: AngleAnnotation): boolean =>
    getCosineSign(vertex, from, to) === 0 && getOrientation(vertex, from, to) > 0,
);

/** By annotation key. Sides of equal length share a number of ticks, and any other has no entry. */
export function getTickCounts(figure: Figure): ReadonlyMap<string, number> {
  return getLocalTickCounts(figure.localGeometry);
}

export function isRightAngle(annotation: Annotation, figure: Figure): boolean {
  return (
    annotation.kind === 'angle' &&
    isCounterclockwiseRightAngle(annotation) &&
    isKnown(annotation, figure.localGeometry)
  );
}

/** An assumed value never produces a mark. */
function isKnown({ key }: Annotation, geometry: ShapeGeometry): boolean {
  return !geometry.isExample || findKnownValue(geometry, key) !== null;
}

function countTicks(annotations: readonly Annotation[]): ReadonlyMap<string, number> {
  const sides = annotations.filter(
    (annotation): annotation is LengthAnnotation =>
      annotation.kind === 'side' && !areRealPointsEqual(annotation.start, annotation.end),
  );
  const classes = getLengthClasses(sides);
  if (classes.every((lengthClass, index) => lengthClass === index)) return NO_TICKS;
  const keysByClass = new Map<number | undefined, string[]>();
  sides.forEach(({ key }, index) => appendToGroup(keysByClass, classes[index], key));
  const groups = Array.from(keysByClass.values()).filter((keys) => keys.length > 1);
  const tickCounts = new Map<string, number>();
  groups.slice(0, MAX_TICK_COUNT).forEach((keys, groupIndex) => {
    keys.forEach((key) => tickCounts.set(key, groupIndex + 1));
  });
  return tickCounts;
}
