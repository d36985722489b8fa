import type { Point } from '../figures/figure';
import { getPerpendicular, movePoint } from '../figures/vector';
import { createCircleCommands } from './path-commands';
import type { PathCommand, PathNode, Stroke } from './scene-node';

export const RIGHT_ANGLE_SIZE = 10;
const TICK_HALF_LENGTH = 5;
const TICK_SPACING = 3;

export function createDotNode(center: Point, radius: number, color: string): PathNode {
  return { kind: 'path', commands: createCircleCommands(center, radius), fill: { color } };
}

/** The square corner between two perpendicular unit vectors at `vertex`. */
export function createRightAngleCommands(
  vertex: Point,
  firstDirection: Point,
  secondDirection: Point,
  size: number,
): PathCommand[] {
  const first = movePoint(vertex, firstDirection, size);
  const second = movePoint(vertex, secondDirection, size);
  const corner = movePoint(first, secondDirection, size);
  return [
    ['M', first.x, first.y],
    ['L', corner.x, corner.y],
    ['L', second.x, second.y],
  ];
}

/** `tickCount` short strokes across a side with the unit `direction`, centred on `center`. */
export function createTickCommands(
  center: Point,
  direction: Point,
  tickCount: number,
  lineWidth: number,
): PathCommand[] {
  const normal = getPerpendicular(direction);
  const commands: PathCommand[] = [];
  for (let index = 0; index < tickCount; index++) {
    const offset = (index - (tickCount - 1) / 2) * (TICK_SPACING + lineWidth);
    const middle = movePoint(center, direction, offset);
    const start = movePoint(middle, normal, -TICK_HALF_LENGTH);
    const end = movePoint(middle, normal, TICK_HALF_LENGTH);
    commands.push(['M', start.x, start.y], ['L', end.x, end.y]);
  }
  return commands;
}

/** A stroke whose dashes and gaps are given in line widths, so they look alike at any weight. */
export function createDashedStroke(
  color: string,
  width: number,
  pattern: readonly number[],
): Stroke {
  const unit = Math.max(width, 1.25);
  return { color, width, dash: pattern.map((length) => length * unit) };
}

/** The dash pattern of a line that continues a side or an altitude. */
export const EXTENSION_PATTERN = [2, 3];
