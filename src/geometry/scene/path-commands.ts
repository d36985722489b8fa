import type { Point } from '../figures/figure';
import { getLength } from '../figures/vector';
import type { PathCommand, Rectangle } from './scene-node';

/** The screen curve `center + xAxis·cos t + yAxis·sin t`: an arc of a circle or an ellipse. */
export interface ScreenArc {
  readonly center: Point;
  readonly xAxis: Point;
  readonly yAxis: Point;
  readonly startRadians: number;
  readonly sweepRadians: number;
}

export const FULL_TURN_RADIANS = 2 * Math.PI;
/** A cubic curve is within 3·10⁻⁴ radii of a quarter circle, and 5·10⁻⁶ of an eighth. */
const MAX_QUARTER_CURVE_RADIUS = 60;

/** Angles run clockwise on the screen, from the positive x axis. */
export function createCircularArc(
  center: Point,
  radius: number,
  startRadians = 0,
  sweepRadians = FULL_TURN_RADIANS,
): ScreenArc {
  const xAxis = { x: radius, y: 0 };
  return { center, xAxis, yAxis: { x: 0, y: radius }, startRadians, sweepRadians };
}

export function getArcPoint({ center, xAxis, yAxis }: ScreenArc, radians: number): Point {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return {
    x: center.x + xAxis.x * cosine + yAxis.x * sine,
    y: center.y + xAxis.y * cosine + yAxis.y * sine,
  };
}

export function getMaxRadius({ xAxis, yAxis }: ScreenArc): number {
  return Math.max(getLength(xAxis), getLength(yAxis));
}

/** Appends the cubic curves of `arc` to a path whose current point is the arc's start. */
export function appendArc(commands: PathCommand[], arc: ScreenArc): void {
  const { center, xAxis, yAxis, startRadians, sweepRadians } = arc;
  const maxCurveRadians = getMaxRadius(arc) <= MAX_QUARTER_CURVE_RADIUS ? Math.PI / 2 : Math.PI / 4;
  const curveCount = Math.max(1, Math.ceil(Math.abs(sweepRadians) / maxCurveRadians));
  const step = sweepRadians / curveCount;
  const controlScale = (4 / 3) * Math.tan(step / 4);
  let controlX = 0;
  let controlY = 0;
  for (let index = 0; index <= curveCount; index++) {
    const cosine = Math.cos(startRadians + index * step);
    const sine = Math.sin(startRadians + index * step);
    const x = center.x + xAxis.x * cosine + yAxis.x * sine;
    const y = center.y + xAxis.y * cosine + yAxis.y * sine;
    const tangentX = controlScale * (yAxis.x * cosine - xAxis.x * sine);
    const tangentY = controlScale * (yAxis.y * cosine - xAxis.y * sine);
    if (index > 0) commands.push(['C', controlX, controlY, x - tangentX, y - tangentY, x, y]);
    controlX = x + tangentX;
    controlY = y + tangentY;
  }
}

export function createArcCommands(arc: ScreenArc): PathCommand[] {
  const start = getArcPoint(arc, arc.startRadians);
  const commands: PathCommand[] = [['M', start.x, start.y]];
  appendArc(commands, arc);
  return commands;
}

/** For a handle or a dot. */
export function createCircleCommands({ x, y }: Point, radius: number): PathCommand[] {
  return [['R', x - radius, y - radius, 2 * radius, 2 * radius, radius]];
}

export function createPolylineCommands(points: readonly Point[]): PathCommand[] {
  return points.map(({ x, y }, index) => [index === 0 ? 'M' : 'L', x, y]);
}

export function createPolygonCommands(points: readonly Point[]): PathCommand[] {
  const commands = createPolylineCommands(points);
  if (commands.length > 0) commands.push(['Z']);
  return commands;
}

export function createRectangleCommands({ left, top, right, bottom }: Rectangle): PathCommand[] {
  return [['M', left, top], ['L', right, top], ['L', right, bottom], ['L', left, bottom], ['Z']];
}

export function createRoundedRectangleCommands(
  { left, top, right, bottom }: Rectangle,
  radius: number,
): PathCommand[] {
  return [['R', left, top, right - left, bottom - top, radius]];
}
