import type { Point } from '../figures/figure';
import { clipPolyline } from './clipping';
import { createDotNode } from './marks';
import { PALETTES } from './palette';
import {
  createArcCommands,
  createCircleCommands,
  createCircularArc,
  createPolygonCommands,
  createPolylineCommands,
} from './path-commands';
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
