import type { Point } from '../../figures/figure';
import { memoizeByIdentity } from '../../figures/memoize';
import { addPoints, getLength, interpolatePoints } from '../../figures/vector';
import { clipPolyline, clipSegment } from '../clipping';
import { appendMathNodes } from '../math-nodes';
import { PALETTES } from '../palette';
import { createArcCommands, createRoundedRectangleCommands } from '../path-commands';
import {
  createCenteredRectangle,
  expandRectangle,
  getRectangleCenter,
  isPointInRectangle,
} from '../rectangle';
import { getClipRectangle } from '../scene-context';
import type { SceneContext } from '../scene-context';
import type { Rectangle, SceneNode, Stroke } from '../scene-node';
import type { LabelAnchor } from './anchors';
import type { LabelText } from './label-text';
import { createAreaObstacle, findObstacle, findObstacleWithin } from './obstacles';
import type { Obstacle, Obstacles } from './obstacles';

export interface LabelRequest {
  readonly key: string;
  readonly label: LabelText;
  readonly color: string;
  readonly anchor: LabelAnchor;
  /** Without a free position: drop the label, let it cover a thin line, or show it regardless. */
  readonly fallback: 'drop' | 'coverLines' | 'show';
  /** The user's displacement from the automatic position. */
  readonly offset?: Point;
  /** The stroke of the anchor's arc, which is drawn only together with the label. */
  readonly arcStroke?: Stroke;
}

export interface PositionedLabel {
  readonly request: LabelRequest;
  readonly rectangle: Rectangle;
  /** What other labels avoid. */
  readonly obstacle: Obstacle;
  readonly coversLine: boolean;
}

/** The least distance from a label to a line, and to another label. */
const LINE_CLEARANCE = 2.5;
const LABEL_CLEARANCE = 4;
/** A label whose anchor is this far outside the clip rectangle cannot reach into it. */
export const LABEL_REACH = 56;
/** A label that was moved further than this is joined to its anchor by a line. */
const MIN_LEADER_OFFSET = 28;
const LEADER_WIDTH = 0.75;
/** Nearly opaque, so that an axis number below a label does not show through its digits. */
const BACKING_OPACITY = 0.96;

/** The area from which a label can reach into the clip rectangle. */
export const getLabelArea = memoizeByIdentity((context: SceneContext): Rectangle =>
  expandRectangle(getClipRectangle(context), LABEL_REACH),
);

/** Keeps other labels at their distance from the label at `rectangle`. */
export function createLabelObstacle(rectangle: Rectangle): Obstacle {
  return createAreaObstacle(rectangle, LABEL_CLEARANCE - LINE_CLEARANCE);
}

/** Positions `requests` in order, so a label is dropped only in favour of more important ones. */
export function positionLabels(
  requests: readonly LabelRequest[],
  { hard, soft }: Obstacles,
  context: SceneContext,
): PositionedLabel[] {
  const labelArea = getLabelArea(context);
  const obstacles = { hard: hard.slice(), soft };
  const positionedLabels: PositionedLabel[] = [];
  for (const request of requests) {
    const { anchor, offset } = request;
    const position = offset ? addPoints(anchor.position, offset) : anchor.position;
    if (!isPointInRectangle(position, labelArea)) continue;
    const positionedLabel = positionLabel(request, obstacles);
    if (!positionedLabel) continue;
    positionedLabels.push(positionedLabel);
    obstacles.hard.push(positionedLabel.obstacle);
  }
  return positionedLabels;
}

/** Takes the first free candidate, or else applies the request's fallback. */
function positionLabel(request: LabelRequest, { hard, soft }: Obstacles): PositionedLabel | null {
  const { anchor, label, fallback, offset } = request;
  const isAlwaysShown = fallback === 'show' || offset !== undefined;
  const mayCoverLine = isAlwaysShown || fallback === 'coverLines';
  // What has blocked one candidate is the likeliest to block the next, so it is tested first.
  const blockers: Obstacle[] = [];
  const halfWidth = label.width / 2 + LINE_CLEARANCE;
  const halfHeight = label.height / 2 + LINE_CLEARANCE;
  const { candidateCount, getCandidate } = anchor;
  let coveringCenter: Point | null = null;
  for (let index = 0; index < candidateCount; index++) {
    const center = getCandidate(index, label);
    if (!center) continue;
    const left = center.x - halfWidth;
    const top = center.y - halfHeight;
    const right = center.x + halfWidth;
    const bottom = center.y + halfHeight;
    if (index > 0 && findObstacleWithin(left, top, right, bottom, blockers)) continue;
    const needsFreeArea = coveringCenter !== null || !mayCoverLine;
    const blocker =
      (needsFreeArea && findObstacleWithin(left, top, right, bottom, soft)) ||
      findObstacleWithin(left, top, right, bottom, hard);
    if (blocker) {
      blockers.push(blocker);
    } else if (anchor.isAllowed(index, center)) {
      const line = needsFreeArea ? null : findObstacleWithin(left, top, right, bottom, soft);
      if (!line) return createPositionedLabel(request, center, offset ? soft : []);
      blockers.push(line);
      coveringCenter = center;
    }
  }
  const center = coveringCenter ?? (isAlwaysShown ? findFirstCandidate(anchor, label) : null);
  return center && createPositionedLabel(request, center, soft);
}

function findFirstCandidate(anchor: LabelAnchor, label: LabelText): Point {
  for (let index = 0; index < anchor.candidateCount; index++) {
    const center = anchor.getCandidate(index, label);
    if (center && anchor.isAllowed(index, center)) return center;
  }
  return anchor.position;
}

/** `lines` are those that the label may cover. */
function createPositionedLabel(
  request: LabelRequest,
  center: Point,
  lines: readonly Obstacle[],
): PositionedLabel {
  const { label, offset } = request;
  const rectangle = createCenteredRectangle(offset ? addPoints(center, offset) : center, label);
  return {
    request,
    rectangle,
    obstacle: createLabelObstacle(rectangle),
    coversLine: findObstacle(rectangle, lines) !== null,
  };
}

export function buildLabelNodes(
  positionedLabels: readonly PositionedLabel[],
  context: SceneContext,
): SceneNode[] {
  const nodes: SceneNode[] = [];
  for (const positionedLabel of positionedLabels) {
    const { request, rectangle, coversLine } = positionedLabel;
    const { anchor, arcStroke } = request;
    if (anchor.arc && arcStroke)
      nodes.push({ kind: 'path', commands: createArcCommands(anchor.arc), stroke: arcStroke });
    if (request.offset && getLength(request.offset) > MIN_LEADER_OFFSET) {
      nodes.push(createLeaderNode(positionedLabel, context));
    }
    if (coversLine) {
      const commands = createRoundedRectangleCommands(expandRectangle(rectangle, 2), 3);
      const fill = { color: PALETTES[context.scheme].canvasBackground, opacity: BACKING_OPACITY };
      nodes.push({ kind: 'path', commands, fill });
    }
    const { box } = request.label;
    appendMathNodes(
      nodes,
      box,
      { x: rectangle.left, y: rectangle.top + box.ascent },
      request.color,
    );
  }
  return nodes;
}

function createLeaderNode(
  { request, rectangle }: PositionedLabel,
  context: SceneContext,
): SceneNode {
  const start = request.anchor.position;
  const center = getRectangleCenter(rectangle);
  const [entryFraction = 0] =
    clipSegment(start, center, expandRectangle(rectangle, LABEL_CLEARANCE)) ?? [];
  const end = interpolatePoints(start, center, entryFraction);
  return {
    kind: 'path',
    commands: clipPolyline([start, end], getClipRectangle(context)),
    stroke: { color: PALETTES[context.scheme].axis, width: LEADER_WIDTH },
  };
}
