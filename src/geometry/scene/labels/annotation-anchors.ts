import type { AngleAnnotation, Annotation, LengthAnnotation, Point } from '../../figures/figure';
import { getTickCounts } from '../../figures/marks';
import { mapRealPoint } from '../../figures/matrix';
import {
  getDistanceToSegment,
  getMidpoint,
  getPerpendicular,
  getUnitDirection,
  scalePoint,
} from '../../figures/vector';
import { projectArc } from '../outline';
import {
  combineAnchors,
  createAngleAnchor,
  createArcAnchor,
  createOnLineAnchor,
  createOuterAngleAnchor,
  createPointAnchor,
  createSegmentAnchor,
  getUpwardNormal,
  restrictAnchor,
} from './anchors';
import type { LabelAnchor } from './anchors';
import { hasOwnLines, projectAngle } from './annotation-geometry';
import { getLabelGap, getOutwardSign, isInsideFigure, isInward } from './label-frame';
import type { LabelFrame } from './label-frame';

const DIMENSION_GAP = 5;
const TICK_CLEARANCE = 2.5;
/** A label clearly belongs to a line when every other line is this many times as far away. */
const MIN_DISTANCE_RATIO = 1.7;

/**
 * Where the label of `annotation` can go. With `isImportant`, it may sit outside an angle that is
 * too narrow for it. `drawnAnnotations` is read when the label is positioned.
 */
export function createAnnotationAnchor(
  annotation: Annotation,
  frame: LabelFrame,
  isImportant: boolean,
  drawnAnnotations: readonly Annotation[],
): LabelAnchor {
  switch (annotation.kind) {
    case 'side':
      return createSideAnchor(annotation, frame);
    case 'dimension':
      return createDimensionAnchor(annotation, frame, drawnAnnotations);
    case 'angle':
      return createInteriorAngleAnchor(annotation, frame, isImportant);
    case 'arc':
      return createArcAnchor(projectArc(frame.matrix, annotation.arc), getLabelGap(frame));
  }
}

function createSideAnchor(annotation: LengthAnnotation, frame: LabelFrame): LabelAnchor {
  const start = mapRealPoint(frame.matrix, annotation.start);
  const end = mapRealPoint(frame.matrix, annotation.end);
  const outward = getOutwardNormal(frame, start, end);
  const hasTicks = getTickCounts(frame.figure).has(annotation.key);
  const gap = getLabelGap(frame) + (hasTicks ? TICK_CLEARANCE : 0);
  // Beyond the opposite side of a thin polygon, a label would seem to measure that side.
  return createSegmentAnchor(
    start,
    end,
    outward,
    gap,
    (center) => frame.figure.localGeometry.vertices.length < 3 || isInsideFigure(frame, center),
  );
}

/** Where neither side of the line is the figure's inside, the upward normal. */
function getOutwardNormal(frame: LabelFrame, start: Point, end: Point): Point {
  const direction = getUnitDirection(start, end);
  const sign = getOutwardSign(frame.figure);
  if (sign !== 0) return getPerpendicular(sign > 0 ? direction : scalePoint(direction, -1));
  const normal = getUpwardNormal(direction);
  return isInward(frame, getMidpoint(start, end), normal) ? scalePoint(normal, -1) : normal;
}

/** Beside the line and away from the other dimensions if it can be, and otherwise on the line. */
function createDimensionAnchor(
  annotation: LengthAnnotation,
  frame: LabelFrame,
  drawnAnnotations: readonly Annotation[],
): LabelAnchor {
  const start = mapRealPoint(frame.matrix, annotation.start);
  const end = mapRealPoint(frame.matrix, annotation.end);
  const direction = getUnitDirection(start, end);
  const measureDistance = (center: Point, line: LengthAnnotation): number =>
    getDistanceToSegment(
      center,
      mapRealPoint(frame.matrix, line.start),
      mapRealPoint(frame.matrix, line.end),
    );
  const isUnambiguous = (center: Point): boolean =>
    drawnAnnotations.every(
      (other) =>
        other === annotation ||
        other.kind !== 'dimension' ||
        measureDistance(center, other) >= MIN_DISTANCE_RATIO * measureDistance(center, annotation),
    );
  const sideAnchor = createSegmentAnchor(start, end, getUpwardNormal(direction), DIMENSION_GAP);
  const endAnchor = createPointAnchor(end, direction, getLabelGap(frame));
  const onLineAnchor = createOnLineAnchor(start, end);
  // On a polygon, the position past the end of a line belongs to the name of a vertex.
  const fallbackAnchors =
    frame.figure.localGeometry.vertices.length === 0 ? [endAnchor, onLineAnchor] : [onLineAnchor];
  return [restrictAnchor(sideAnchor, isUnambiguous), sideAnchor, ...fallbackAnchors].reduce(
    combineAnchors,
  );
}

/** An angle between sides is labelled inside the figure, never beyond an opposite side. */
function createInteriorAngleAnchor(
  annotation: AngleAnnotation,
  frame: LabelFrame,
  isImportant: boolean,
): LabelAnchor {
  const angle = projectAngle(annotation, frame);
  const bisectorAnchor = createAngleAnchor(angle, isImportant);
  const innerAnchor = hasOwnLines(annotation, frame.figure)
    ? bisectorAnchor
    : restrictAnchor(bisectorAnchor, (center) => isInsideFigure(frame, center));
  return isImportant ? combineAnchors(innerAnchor, createOuterAngleAnchor(angle)) : innerAnchor;
}
