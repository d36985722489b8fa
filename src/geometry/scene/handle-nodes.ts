import type { Point } from '../figures/figure';
import type { MathNode } from '../notation/math-node';
import { clipPolyline } from './clipping';
import { typesetLabel } from './labels/label-text';
import { createDotNode } from './marks';
import { appendMathNodes } from './math-nodes';
import { PALETTES } from './palette';
import {
  createArcCommands,
  createCircleCommands,
  createCircularArc,
  createPolygonCommands,
  createPolylineCommands,
  createRoundedRectangleCommands,
} from './path-commands';
import { createCenteredRectangle } from './rectangle';
import { getClipRectangle, projectPoint } from './scene-context';
import type { SceneContext } from './scene-context';
import type { PathCommand, SceneNode } from './scene-node';

export interface InteractionHandle {
  readonly kind: 'vertex' | 'radius' | 'angle' | 'rotation';
  readonly position: Point;
  /** True while the handle is dragged or selected. */
  readonly isActive?: boolean;
  /** Where the stem of a rotation handle starts. */
  readonly anchor?: Point;
}

const HANDLE_RADIUS = 6.25;
const HANDLE_LINE_WIDTH = 2.25;
const HALO_RADIUS = 18;
const READOUT_FONT_SIZE = 14;
const READOUT_PADDING = { x: 10, y: 8 };
/** Points from the touch to the readout's centre: more than a fingertip's radius. */
const READOUT_DISTANCE = 64;
const READOUT_MARGIN = 8;
/** The floating controls cover this many points at the top of the canvas. */
const READOUT_TOP_MARGIN = 64;

export function buildHandle(
  handle: InteractionHandle,
  center: Point,
  context: SceneContext,
): SceneNode[] {
  const { accent, canvasBackground } = PALETTES[context.scheme];
  const halo = createCircleCommands(center, HALO_RADIUS);
  const nodes: SceneNode[] = handle.isActive
    ? [{ kind: 'path', commands: halo, fill: { color: accent, opacity: 0.16 } }]
    : [];
  if (handle.kind === 'rotation') return nodes.concat(buildRotationHandle(handle, center, context));
  return nodes.concat({
    kind: 'path',
    commands:
      handle.kind === 'angle'
        ? createPolygonCommands(
            offsetPoints(center, [
              [0, -8],
              [8, 0],
              [0, 8],
              [-8, 0],
            ]),
          )
        : createCircleCommands(center, HANDLE_RADIUS),
    fill: { color: handle.isActive ? accent : canvasBackground },
    stroke: { color: accent, width: HANDLE_LINE_WIDTH },
  });
}

function buildRotationHandle(
  { anchor }: InteractionHandle,
  center: Point,
  context: SceneContext,
): SceneNode[] {
  const { accent, canvasBackground } = PALETTES[context.scheme];
  const stem = anchor ? [projectPoint(context.viewport, anchor), center] : [];
  const arrowCommands = [
    ...createArcCommands(createCircularArc(center, 5, 0.12 * Math.PI, 1.68 * Math.PI)),
    ...createPolylineCommands(
      offsetPoints(center, [
        [4.9, -5.6],
        [4.9, -2.2],
        [1.5, -2.2],
      ]),
    ),
  ];
  return [
    {
      kind: 'path',
      commands: clipPolyline(stem, getClipRectangle(context)),
      stroke: { color: accent, width: 1.25, opacity: 0.55, dash: [0, 4] },
    },
    {
      kind: 'path',
      commands: createCircleCommands(center, 11),
      fill: { color: canvasBackground },
      stroke: { color: accent, width: 1.25 },
    },
    { kind: 'path', commands: arrowCommands, stroke: { color: accent, width: 1.5 } },
  ];
}

/** A ring with cross hairs, large enough to show around a fingertip. */
export function buildSnapIndicator(center: Point, { scheme }: SceneContext): SceneNode[] {
  const stroke = { color: PALETTES[scheme].overlay, width: 1.5 };
  const commands = [...createCircleCommands(center, 13), ...createCrossCommands(center, 13, 30)];
  return [{ kind: 'path', commands, stroke }];
}

export function buildPickablePoint(center: Point, { scheme }: SceneContext): SceneNode[] {
  const { accent, canvasBackground } = PALETTES[scheme];
  const commands = createCircleCommands(center, 5);
  return [
    {
      kind: 'path',
      commands,
      fill: { color: canvasBackground },
      stroke: { color: accent, width: 2 },
    },
  ];
}

export function buildWarningBadge(center: Point, { scheme }: SceneContext): SceneNode[] {
  const { warning, warningMuted } = PALETTES[scheme];
  return [
    {
      kind: 'path',
      commands: createCircleCommands(center, 12.5),
      fill: { color: warningMuted },
      stroke: { color: warning, width: 1.5 },
    },
    {
      kind: 'path',
      commands: createPolylineCommands(
        offsetPoints(center, [
          [0, -5],
          [0, 1],
        ]),
      ),
      stroke: { color: warning, width: 2 },
    },
    createDotNode({ x: center.x, y: center.y + 5 }, 1.3, warning),
  ];
}

/** A rounded label above `touch`, or beside it when it does not fit above. */
export function buildReadout(content: MathNode, touch: Point, context: SceneContext): SceneNode[] {
  const { viewport, scheme, measureText } = context;
  const label = typesetLabel(content, 'sansMedium', READOUT_FONT_SIZE, measureText);
  const size = {
    width: label.width + 2 * READOUT_PADDING.x,
    height: label.height + 2 * READOUT_PADDING.y,
  };
  const isAbove = touch.y - READOUT_DISTANCE - size.height / 2 >= READOUT_TOP_MARGIN;
  const side = touch.x > viewport.width / 2 ? -1 : 1;
  const x = isAbove ? touch.x : touch.x + side * (READOUT_DISTANCE / 1.5 + size.width / 2);
  const minX = READOUT_MARGIN + size.width / 2;
  const center = {
    x: Math.max(minX, Math.min(viewport.width - minX, x)),
    y: isAbove
      ? touch.y - READOUT_DISTANCE
      : Math.max(touch.y, READOUT_TOP_MARGIN + size.height / 2),
  };
  const rectangle = createCenteredRectangle(center, size);
  const commands = createRoundedRectangleCommands(rectangle, 9);
  const nodes: SceneNode[] = [{ kind: 'path', commands, fill: { color: PALETTES[scheme].text } }];
  const origin = {
    x: rectangle.left + READOUT_PADDING.x,
    y: rectangle.top + READOUT_PADDING.y + label.box.ascent,
  };
  appendMathNodes(nodes, label.box, origin, PALETTES[scheme].canvasBackground);
  return nodes;
}

function createCrossCommands(
  center: Point,
  innerRadius: number,
  outerRadius: number,
): PathCommand[] {
  const directions = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ] as const;
  return directions.flatMap(([x, y]) =>
    createPolylineCommands(
      offsetPoints(center, [
        [x * innerRadius, y * innerRadius],
        [x * outerRadius, y * outerRadius],
      ]),
    ),
  );
}

function offsetPoints(origin: Point, offsets: readonly (readonly [number, number])[]): Point[] {
  return offsets.map(([x, y]) => ({ x: origin.x + x, y: origin.y + y }));
}
