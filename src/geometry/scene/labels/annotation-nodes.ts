import type { Annotation, LengthAnnotation } from '../../figures/figure';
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
import { getClipRectangle, projectRealPoint } from '../scene-context';
import type { SceneContext } from '../scene-context';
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
      buildFootNodes(annotation, frame.context, stroke),
      buildCenterDot(annotation, frame, stroke),
      buildIncircle(annotation, frame.context, stroke),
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
  context: SceneContext,
  { color, width }: Stroke,
): SceneNode[] {
  if (key !== 'inradius') return [];
  const center = projectRealPoint(context.viewport, start);
  const circle = createCircularArc(
    center,
    getDistance(center, projectRealPoint(context.viewport, end)),
  );
  const stroke = createDashedStroke(color, Math.min(width, MAX_MARK_WIDTH), EXTENSION_PATTERN);
  return buildOutlineNodes([createArcContour(circle, true)], { stroke }, getClipRectangle(context));
}

/** The centre, on a radius, an apothem or a diameter. */
function buildCenterDot(
  annotation: LengthAnnotation,
  { figure, context }: LabelFrame,
  { color, width }: Stroke,
): SceneNode[] {
  if (!figure.center) return [];
  const center = projectRealPoint(context.viewport, figure.center);
  const start = projectRealPoint(context.viewport, annotation.start);
  const end = projectRealPoint(context.viewport, annotation.end);
  // A polygon's diagonal can pass through its centroid without being a diameter.
  const distance =
    figure.vertices.length === 0
      ? getDistanceToSegment(center, start, end)
      : getDistance(center, start);
  const isShown =
    distance < COINCIDENCE_TOLERANCE && isPointInRectangle(center, getClipRectangle(context));
  return isShown ? [createDotNode(center, 2.25 + width / 2, color)] : [];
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
