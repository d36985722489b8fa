import type { Point } from '../../figures/figure';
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
import { doesCrossAnyLine, doesOverlapAny } from './obstacles';
import type { Obstacles } from './obstacles';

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

/** Positions `requests` in order, so a label is dropped only in favour of more important ones. */
export function positionLabels(
  requests: readonly LabelRequest[],
  obstacles: Obstacles,
  context: SceneContext,
): PositionedLabel[] {
  const visibleArea = expandRectangle(getClipRectangle(context), LABEL_REACH);
  const occupied = obstacles.labels.slice();
  const positionedLabels: PositionedLabel[] = [];
  for (const request of requests) {
    const { anchor, offset } = request;
    const position = offset ? addPoints(anchor.position, offset) : anchor.position;
    if (!isPointInRectangle(position, visibleArea)) continue;
    const positionedLabel = positionLabel(request, obstacles, occupied);
    if (!positionedLabel) continue;
    positionedLabels.push(positionedLabel);
    // The figure’s own labels are the likeliest to block a candidate, so they are tested first.
    occupied.unshift(positionedLabel.rectangle);
  }
  return positionedLabels;
}

/** Takes the first free candidate, or else applies the request's fallback. */
function positionLabel(
  request: LabelRequest,
  obstacles: Obstacles,
  occupied: readonly Rectangle[],
): PositionedLabel | null {
  const { anchor, label, fallback, offset } = request;
  let firstCenter: Point | null = null;
  let coveringCenter: Point | null = null;
  for (let index = 0; index < anchor.candidateCount; index++) {
    const center = anchor.getCandidate(index, label);
    if (!center) continue;
    firstCenter ??= center;
    const area = createCenteredRectangle(center, label, LINE_CLEARANCE);
    if (doesCrossAnyLine(area, obstacles.outline)) continue;
    if (doesOverlapAny(area, occupied, LABEL_CLEARANCE - LINE_CLEARANCE)) continue;
    if (!doesCoverLine(area, obstacles)) {
      if (offset) return createPositionedLabel(request, center, obstacles);
      return { request, rectangle: createCenteredRectangle(center, label), coversLine: false };
    }
    coveringCenter ??= center;
  }
  if (fallback === 'show' || offset) {
    return createPositionedLabel(
      request,
      coveringCenter ?? firstCenter ?? anchor.position,
      obstacles,
    );
  }
  return coveringCenter && fallback === 'coverLines'
    ? createPositionedLabel(request, coveringCenter, obstacles)
    : null;
}

function createPositionedLabel(
  request: LabelRequest,
  center: Point,
  obstacles: Obstacles,
): PositionedLabel {
  const { label, offset } = request;
  const rectangle = createCenteredRectangle(offset ? addPoints(center, offset) : center, label);
  return { request, rectangle, coversLine: doesCoverLine(rectangle, obstacles) };
}

function doesCoverLine(rectangle: Rectangle, { lines, strips }: Obstacles): boolean {
  return doesCrossAnyLine(rectangle, lines) || doesOverlapAny(rectangle, strips);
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
