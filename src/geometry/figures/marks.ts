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

function getTickCounts(annotations: readonly Annotation[]): ReadonlyMap<string, number> {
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
