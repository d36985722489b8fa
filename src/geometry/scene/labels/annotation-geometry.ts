import { getPointsBounds, mergeBounds } from '../../figures/bounds';
import { clampNumber } from '../../figures/clamp';
import type { AngleAnnotation, Annotation, Bounds, Figure, RealPoint } from '../../figures/figure';
import { isRightAngle } from '../../figures/marks';
import { mapRealPoint } from '../../figures/matrix';
import { getFloatDistance, toPoint } from '../../figures/real-vector';
import { getWorldMatrix } from '../../figures/transform';
import { getDistance, getDistanceToSegment, getUnitDirection } from '../../figures/vector';
import { RIGHT_ANGLE_SIZE } from '../marks';
import { createArcContour, createSegmentContour, projectArc } from '../outline';
import type { ScreenContour } from '../outline';
import { FULL_TURN_RADIANS, createCircularArc } from '../path-commands';
import type { ScreenAngle } from './anchors';
import type { LabelFrame } from './label-frame';

const ANGLE_ARC_RADIUS = 18;
const ARC_SCALE_EXPONENT = -0.4;
const MIN_ARC_SCALE = 0.7;
const MAX_ARC_SCALE = 1.6;
/** An angle's mark reaches at most this share of its shorter arm. */
const MAX_MARK_FRACTION = 0.3;
/** Points closer than this fraction of a side's length coincide. */
const COINCIDENCE_TOLERANCE = 1e-6;

/** The line or arc that `annotation` measures. */
export function projectAnnotation(annotation: Annotation, frame: LabelFrame): ScreenContour {
  switch (annotation.kind) {
    case 'side':
    case 'dimension':
      return projectLine(annotation.start, annotation.end, frame);
    case 'angle':
      return createArcContour(projectAngle(annotation, frame).arc);
    case 'arc':
      return createArcContour(projectArc(frame.matrix, annotation.arc));
  }
}

export function projectAngle(
  annotation: AngleAnnotation,
  { figure, matrix }: LabelFrame,
): ScreenAngle {
  // A reflection reverses orientation, so the rays swap to keep the angle counterclockwise.
  const { isReflected } = figure.transform;
  const vertex = mapRealPoint(matrix, annotation.vertex);
  const from = mapRealPoint(matrix, isReflected ? annotation.to : annotation.from);
  const to = mapRealPoint(matrix, isReflected ? annotation.from : annotation.to);
  const firstDirection = getUnitDirection(vertex, from);
  const secondDirection = getUnitDirection(vertex, to);
  const startRadians = Math.atan2(firstDirection.y, firstDirection.x);
  const endRadians = Math.atan2(secondDirection.y, secondDirection.x);
  const sweep = (startRadians - endRadians + FULL_TURN_RADIANS) % FULL_TURN_RADIANS;
  const shorterArmLength = Math.min(getDistance(vertex, from), getDistance(vertex, to));
  const maxSize = MAX_MARK_FRACTION * shorterArmLength;
  const { strokeWidth } = figure.shape.style;
  // The radius grows for a narrow angle and shrinks for a wide one, to even out the arc lengths.
  const radiusScale = clampNumber(sweep ** ARC_SCALE_EXPONENT, MIN_ARC_SCALE, MAX_ARC_SCALE);
  const arcRadius = Math.min(maxSize, (ANGLE_ARC_RADIUS + strokeWidth) * radiusScale);
  return {
    vertex,
    firstDirection,
    secondDirection,
    shorterArmLength,
    arc: createCircularArc(vertex, arcRadius, startRadians, -sweep),
    arcRadius,
    rightAngleSize: Math.min(maxSize, RIGHT_ANGLE_SIZE + strokeWidth / 2),
  };
}

/** True for a dimension, and for a central or exterior angle with an arm that is not a side. */
export function hasOwnLines(annotation: Annotation, figure: Figure): boolean {
  return annotation.kind === 'angle'
    ? getOwnArmEnds(annotation, figure).length > 0
    : annotation.kind === 'dimension';
}

/** The straight lines of `annotation` that the outline does not draw. */
export function projectOwnLines(annotation: Annotation, frame: LabelFrame): ScreenContour[] {
  if (annotation.kind === 'dimension') return [projectAnnotation(annotation, frame)];
  if (annotation.kind !== 'angle') return [];
  return getOwnArmEnds(annotation, frame.figure).map((end) =>
    projectLine(annotation.vertex, end, frame),
  );
}

function getOwnArmEnds({ vertex, from, to }: AngleAnnotation, figure: Figure): RealPoint[] {
  // Every angle of a polygon from coordinates lies between two of its sides.
  if (figure.shape.vertices.length > 0) return [];
  const edges = figure.localGeometry.contours[0]?.edges ?? [];
  const tolerance = COINCIDENCE_TOLERANCE * getFloatDistance(vertex, from);
  const isNear = (a: RealPoint, b: RealPoint): boolean =>
    Math.abs(a.x.float - b.x.float) + Math.abs(a.y.float - b.y.float) <= tolerance;
  const isSide = (end: RealPoint): boolean =>
    edges.some(
      (edge) =>
        edge.kind === 'line' &&
        ((isNear(edge.start, vertex) && isNear(edge.end, end)) ||
          (isNear(edge.end, vertex) && isNear(edge.start, end))),
    );
  return [from, to].filter((end) => !isSide(end));
}

function projectLine(start: RealPoint, end: RealPoint, { matrix }: LabelFrame): ScreenContour {
  return createSegmentContour(mapRealPoint(matrix, start), mapRealPoint(matrix, end));
}

/** Extends the world `bounds` to the centres and feet that `annotations` of `figure` draw. */
export function includeAnnotations(
  bounds: Bounds,
  figure: Figure,
  annotations: readonly Annotation[],
): Bounds {
  const matrix = getWorldMatrix(figure.transform);
  const points = annotations.flatMap((annotation) => {
    if (annotation.kind === 'angle') return [annotation.vertex, annotation.from, annotation.to];
    return annotation.kind === 'dimension' ? [annotation.start, annotation.end] : [];
  });
  if (points.length === 0) return bounds;
  return mergeBounds(bounds, getPointsBounds(points.map((point) => mapRealPoint(matrix, point))));
}

/** True for a right angle between two sides. */
export function isMarkedRightAngle(annotation: Annotation, figure: Figure): boolean {
  return isRightAngle(annotation, figure) && !hasOwnLines(annotation, figure);
}

/** True for a side through the point where the figure's outline crosses itself. */
export function isCrossedSide(annotation: Annotation, { localGeometry }: Figure): boolean {
  const { selfIntersection } = localGeometry;
  if (annotation.kind !== 'side' || selfIntersection === null) return false;
  const start = toPoint(annotation.start);
  const end = toPoint(annotation.end);
  return (
    getDistanceToSegment(selfIntersection, start, end) <=
    COINCIDENCE_TOLERANCE * getDistance(start, end)
  );
}
