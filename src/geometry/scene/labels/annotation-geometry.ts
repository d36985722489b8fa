import type { AngleAnnotation, Annotation, LengthAnnotation, Point } from '../../figures/figure';
import {
  getDistance,
  getDistanceToSegment,
  getMidpoint,
  getPerpendicular,
  getProjectionParameter,
  normalizeVector,
  scalePoint,
  subtractPoints,
} from '../../figures/vector';
import {
  EXTENSION_PATTERN,
  RIGHT_ANGLE_SIZE,
  createDashedStroke,
  createDotNode,
  createRightAngleCommands,
} from '../marks';
import { buildOutlineNodes, createArcContour, createSegmentContour, projectArc } from '../outline';
import type { ScreenContour } from '../outline';
import { FULL_TURN, createCircularArc } from '../path-commands';
import { isPointInRectangle } from '../rectangle';
import { getClipRectangle, projectRealPoint } from '../scene-context';
import type { SceneContext } from '../scene-context';
import type { SceneNode, Stroke } from '../scene-node';
import {
  combineAnchors,
  createAngleAnchor,
  createArcAnchor,
  createPointAnchor,
  createSegmentAnchor,
} from './anchors';
import type { LabelAnchor, ScreenAngle } from './anchors';
import { getLabelGap, isInsideFigure, isInward } from './label-frame';
import type { LabelFrame } from './label-frame';

const ANGLE_ARC_RADIUS = 20;
/** An angle's mark reaches at most this share of its shorter arm. */
const MAX_MARK_FRACTION = 0.3;
const DIMENSION_GAP = 5;

/** The line or arc that `annotation` measures. */
export function projectAnnotation(annotation: Annotation, context: SceneContext): ScreenContour {
  const { viewport } = context;
  switch (annotation.kind) {
    case 'side':
    case 'dimension':
      return createSegmentContour(
        projectRealPoint(viewport, annotation.start),
        projectRealPoint(viewport, annotation.end),
      );
    case 'angle':
      return createArcContour(projectAngle(annotation, context).arc);
    case 'arc':
      return createArcContour(projectArc(viewport, annotation.arc));
  }
}

export function projectAngle(annotation: AngleAnnotation, { viewport }: SceneContext): ScreenAngle {
  const vertex = projectRealPoint(viewport, annotation.vertex);
  const from = projectRealPoint(viewport, annotation.from);
  const to = projectRealPoint(viewport, annotation.to);
  const firstDirection = normalizeVector(subtractPoints(from, vertex));
  const secondDirection = normalizeVector(subtractPoints(to, vertex));
  const startRadians = Math.atan2(firstDirection.y, firstDirection.x);
  const endRadians = Math.atan2(secondDirection.y, secondDirection.x);
  const sweep = (startRadians - endRadians + FULL_TURN) % FULL_TURN;
  const shorterArmLength = Math.min(getDistance(vertex, from), getDistance(vertex, to));
  // A narrow angle needs a larger arc to be seen, and a wide one looks heavy unless it is smaller.
  const preferredRadius = ANGLE_ARC_RADIUS * Math.min(1.6, Math.max(0.7, sweep ** -0.4));
  const radius = Math.min(preferredRadius, MAX_MARK_FRACTION * shorterArmLength);
  const arc = createCircularArc(vertex, radius, startRadians, -sweep);
  return { vertex, firstDirection, secondDirection, shorterArmLength, arc };
}

export function getRightAngleSize(angle: ScreenAngle): number {
  return Math.min(RIGHT_ANGLE_SIZE + 1, MAX_MARK_FRACTION * angle.shorterArmLength);
}

/** With `isImportant`, an angle's label may sit outside an angle that is too narrow for it. */
export function createAnnotationAnchor(
  annotation: Annotation,
  frame: LabelFrame,
  isImportant: boolean,
): LabelAnchor {
  switch (annotation.kind) {
    case 'side':
    case 'dimension':
      return createLengthAnchor(annotation, frame);
    case 'arc':
      return createArcAnchor(
        projectArc(frame.context.viewport, annotation.arc),
        getLabelGap(frame),
      );
    case 'angle': {
      // The interior angle of a polygon is labelled inside it, never beyond an opposite side.
      const isInterior = frame.figure.contours.every(
        ({ edges, isClosed }) => isClosed && edges.every(({ kind }) => kind === 'line'),
      );
      const isAllowed = (center: Point): boolean => !isInterior || isInsideFigure(frame, center);
      return createAngleAnchor(projectAngle(annotation, frame.context), isAllowed, isImportant);
    }
  }
}

function createLengthAnchor(annotation: LengthAnnotation, frame: LabelFrame): LabelAnchor {
  const { viewport } = frame.context;
  const start = projectRealPoint(viewport, annotation.start);
  const end = projectRealPoint(viewport, annotation.end);
  const direction = normalizeVector(subtractPoints(end, start));
  const normal = getUpwardNormal(direction);
  if (annotation.kind === 'dimension') {
    return combineAnchors(
      createSegmentAnchor(start, end, normal, DIMENSION_GAP),
      createPointAnchor(end, direction, getLabelGap(frame)),
    );
  }
  const outward = isInward(frame, getMidpoint(start, end), normal)
    ? scalePoint(normal, -1)
    : normal;
  return createSegmentAnchor(start, end, outward, getLabelGap(frame));
}

/** The normal of a line that points up the screen, or to the right of a vertical line. */
export function getUpwardNormal(direction: Point): Point {
  const normal = getPerpendicular(direction);
  const isUpward = Math.abs(normal.y) < 1e-6 ? normal.x > 0 : normal.y < 0;
  return isUpward ? normal : scalePoint(normal, -1);
}

/** Draws what `annotation` measures, with a dimension's centre dot or right-angle mark. */
export function buildAnnotationNodes(
  annotation: Annotation,
  { figure, context }: LabelFrame,
  stroke: Stroke,
): SceneNode[] {
  const clip = getClipRectangle(context);
  const contour = projectAnnotation(annotation, context);
  const nodes: SceneNode[] = buildOutlineNodes([contour], { stroke }, clip);
  if (annotation.kind !== 'dimension') return nodes;
  nodes.push(...buildFootNodes(annotation, context, stroke));
  const center = figure.center && projectRealPoint(context.viewport, figure.center);
  const end = projectRealPoint(context.viewport, annotation.end);
  const isOnLine = center !== null && getDistanceToSegment(center, contour.start, end) < 0.01;
  const isRadial =
    isOnLine && (figure.vertices.length === 0 || getDistance(center, contour.start) < 0.01);
  if (isRadial && isPointInRectangle(center, clip)) {
    nodes.push(createDotNode(center, 2.25 + stroke.width / 2, stroke.color));
  }
  return nodes;
}

/** The right-angle mark at the foot of a height, and the extension of its base to that foot. */
function buildFootNodes(
  { base, start, end }: LengthAnnotation,
  context: SceneContext,
  { color, width }: Stroke,
): SceneNode[] {
  if (!base) return [];
  const { viewport } = context;
  const clip = getClipRectangle(context);
  const apex = projectRealPoint(viewport, start);
  const foot = projectRealPoint(viewport, end);
  const baseStart = projectRealPoint(viewport, base.start);
  const baseEnd = projectRealPoint(viewport, base.end);
  const parameter = getProjectionParameter(foot, baseStart, baseEnd);
  const [nearEnd, farEnd] = parameter < 0.5 + 1e-9 ? [baseStart, baseEnd] : [baseEnd, baseStart];
  const markWidth = Math.min(width, 1.5);
  const extensions = parameter < 0 || parameter > 1 ? [createSegmentContour(nearEnd, foot)] : [];
  const stroke = createDashedStroke(color, markWidth, EXTENSION_PATTERN);
  const nodes: SceneNode[] = buildOutlineNodes(extensions, { stroke }, clip);
  if (isPointInRectangle(foot, clip)) {
    const commands = createRightAngleCommands(
      foot,
      normalizeVector(subtractPoints(apex, foot)),
      normalizeVector(subtractPoints(farEnd, foot)),
      Math.min(RIGHT_ANGLE_SIZE - 1, MAX_MARK_FRACTION * getDistance(apex, foot)),
    );
    nodes.push({ kind: 'path', commands, stroke: { color, width: markWidth } });
  }
  return nodes;
}
