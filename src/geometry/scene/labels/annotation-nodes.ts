import type { Annotation, LengthAnnotation } from '../../figures/figure';
import { mapRealPoint } from '../../figures/matrix';
import {
  getDistance,
  getDistanceToSegment,
  getProjectionParameter,
  getUnitDirection,
  isNearerToStart,
} from '../../figures/vector';
import {
  EXTENSION_PATTERN,
  RIGHT_ANGLE_SIZE,
  createDashedStroke,
  createDotNode,
  createRightAngleCommands,
} from '../marks';
import { buildOutlineNodes, createArcContour, createSegmentContour } from '../outline';
import { createCircularArc } from '../path-commands';
import { isPointInRectangle } from '../rectangle';
import { getClipRectangle } from '../scene-context';
import type { SceneNode, Stroke } from '../scene-node';
import { projectAnnotation, projectOwnLines } from './annotation-geometry';
import type { LabelFrame } from './label-frame';

/** In points. */
const COINCIDENCE_TOLERANCE = 0.01;
const MAX_MARK_WIDTH = 1.5;

/** Draws what `annotation` measures, with a central angle's arms or a dimension's end marks. */
export function buildAnnotationNodes(
  annotation: Annotation,
  frame: LabelFrame,
  stroke: Stroke,
): SceneNode[] {
  const clip = getClipRectangle(frame.context);
  const nodes: SceneNode[] = buildOutlineNodes(
    [projectAnnotation(annotation, frame)],
    { stroke },
    clip,
  );
  if (annotation.kind === 'dimension') {
    return nodes.concat(
      buildFootNodes(annotation, frame, stroke),
      buildCenterDot(annotation, frame, stroke),
      buildIncircle(annotation, frame, stroke),
    );
  }
  const armStroke = createDashedStroke(
    stroke.color,
    Math.min(stroke.width, MAX_MARK_WIDTH),
    EXTENSION_PATTERN,
  );
  return nodes.concat(
    buildOutlineNodes(projectOwnLines(annotation, frame), { stroke: armStroke }, clip),
  );
}

/** The incircle, when the annotation is an inradius. */
function buildIncircle(
  { key, start, end }: LengthAnnotation,
  { context, matrix }: LabelFrame,
  { color, width }: Stroke,
): SceneNode[] {
  if (key !== 'inradius') return [];
  const center = mapRealPoint(matrix, start);
  const circle = createCircularArc(center, getDistance(center, mapRealPoint(matrix, end)));
  const stroke = createDashedStroke(color, Math.min(width, MAX_MARK_WIDTH), EXTENSION_PATTERN);
  return buildOutlineNodes([createArcContour(circle, true)], { stroke }, getClipRectangle(context));
}

/** The centre, on a radius, an apothem or a diameter. */
function buildCenterDot(
  annotation: LengthAnnotation,
  { figure: { localGeometry }, context, matrix }: LabelFrame,
  { color, width }: Stroke,
): SceneNode[] {
  if (!localGeometry.center) return [];
  const center = mapRealPoint(matrix, localGeometry.center);
  const start = mapRealPoint(matrix, annotation.start);
  const end = mapRealPoint(matrix, annotation.end);
  // A polygon's diagonal can pass through its centroid without being a diameter.
  const distance =
    localGeometry.vertices.length === 0
      ? getDistanceToSegment(center, start, end)
      : getDistance(center, start);
  const isShown =
    distance < COINCIDENCE_TOLERANCE && isPointInRectangle(center, getClipRectangle(context));
  return isShown ? [createDotNode(center, 2.25 + width / 2, color)] : [];
}

/** The right-angle mark at the foot of a height, and the extension of its base to that foot. */
function buildFootNodes(
  { base, start, end }: LengthAnnotation,
  { context, matrix }: LabelFrame,
  { color, width }: Stroke,
): SceneNode[] {
  if (!base) return [];
  const clip = getClipRectangle(context);
  const apex = mapRealPoint(matrix, start);
  const foot = mapRealPoint(matrix, end);
  const baseStart = mapRealPoint(matrix, base.start);
  const baseEnd = mapRealPoint(matrix, base.end);
  const parameter = getProjectionParameter(foot, baseStart, baseEnd);
  const [nearEnd, farEnd] = isNearerToStart(foot, baseStart, baseEnd)
    ? [baseStart, baseEnd]
    : [baseEnd, baseStart];
  const markWidth = Math.min(width, MAX_MARK_WIDTH);
  const extensions = parameter < 0 || parameter > 1 ? [createSegmentContour(nearEnd, foot)] : [];
  const stroke = createDashedStroke(color, markWidth, EXTENSION_PATTERN);
  const nodes: SceneNode[] = buildOutlineNodes(extensions, { stroke }, clip);
  if (isPointInRectangle(foot, clip)) {
    const commands = createRightAngleCommands(
      foot,
      getUnitDirection(foot, apex),
      getUnitDirection(foot, farEnd),
      Math.min(RIGHT_ANGLE_SIZE - 1, getDistance(apex, foot) / 3),
    );
    nodes.push({ kind: 'path', commands, stroke: { color, width: markWidth } });
  }
  return nodes;
}
