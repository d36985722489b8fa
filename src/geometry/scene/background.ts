import type { Background } from '../model/drawing';
import type { Shape } from '../model/shape';
import { buildAxes, buildAxisNumbers } from './axes';
import { clipPolyline } from './clipping';
import { mixColors } from './colors';
import { getGridStep, listGridLines } from './grid-steps';
import type { GridLine, GridStep } from './grid-steps';
import { PALETTES } from './palette';
import { createRectangleCommands } from './path-commands';
import { getClipRectangle, projectPoint } from './scene-context';
import type { SceneContext } from './scene-context';
import type { PathCommand, SceneNode } from './scene-node';

export interface BackgroundOptions {
  readonly background: Background;
  readonly baseScale: number;
  /** The coordinate grid overlay: grid lines and numbered axes on any background. */
  readonly hasCoordinateGrid: boolean;
  /** Omits the fill and the ruling. The coordinate grid is an overlay, so it stays. */
  readonly isTransparent?: boolean;
}

const LINE_WIDTH = 1;
const DOT_DIAMETER = 2.2;
const COSINE_30 = Math.sqrt(3) / 2;

export function hasCoordinateGrid(shapes: readonly Shape[]): boolean {
  return shapes.some((shape) => shape.overlays.includes('grid'));
}

export function hasNumberedAxes(options: BackgroundOptions): boolean {
  return getRuling(options) === 'cartesian';
}

/** The background's colour, its ruling and, with a coordinate grid, the numbered axes. */
export function buildBackgroundScene(
  context: SceneContext,
  options: BackgroundOptions,
): SceneNode[] {
  const ruling = getRuling(options);
  const step = getGridStep(options.baseScale, context.viewport.pointsPerUnit);
  const nodes = options.isTransparent
    ? buildRuling(context, ruling, step)
    : buildUnnumberedBackground(context, ruling, step);
  return hasNumberedAxes(options) ? nodes.concat(buildAxisNumbers(context, step)) : nodes;
}

function getRuling(options: BackgroundOptions): Background {
  if (options.hasCoordinateGrid) return 'cartesian';
  return options.isTransparent ? 'plain' : options.background;
}

export function buildUnnumberedBackground(
  context: SceneContext,
  background: Background,
  step: GridStep,
): SceneNode[] {
  const commands = createRectangleCommands(getClipRectangle(context));
  const fill = { color: PALETTES[context.scheme].canvasBackground };
  return [{ kind: 'path', commands, fill }, ...buildRuling(context, background, step)];
}

function buildRuling(context: SceneContext, background: Background, step: GridStep): SceneNode[] {
  switch (background) {
    case 'plain':
      return [];
    case 'grid':
      return buildGrid(context, step);
    case 'dot':
      return [buildDots(context, step)];
    case 'isometric':
      return [buildIsometricLines(context, step)];
    case 'cartesian':
      return [...buildGrid(context, step), buildAxes(context)];
  }
}

function buildGrid(context: SceneContext, step: GridStep): SceneNode[] {
  const { left, top, right, bottom } = getClipRectangle(context);
  const palette = PALETTES[context.scheme];
  const minorCommands: PathCommand[] = [];
  const majorCommands: PathCommand[] = [];
  const getCommands = ({ index }: GridLine): PathCommand[] =>
    index % step.majorInterval === 0 ? majorCommands : minorCommands;
  for (const line of listGridLines(context, 'x', step.size)) {
    getCommands(line).push(['M', line.position, top], ['L', line.position, bottom]);
  }
  for (const line of listGridLines(context, 'y', step.size)) {
    getCommands(line).push(['M', left, line.position], ['L', right, line.position]);
  }
  return [
    createRulingNode(minorCommands, palette.gridMinor),
    createRulingNode(majorCommands, palette.gridMajor),
  ];
}

/** Each row of dots is one line whose dashes have no length. */
function buildDots(context: SceneContext, step: GridStep): SceneNode {
  const { left, right } = getClipRectangle(context);
  const palette = PALETTES[context.scheme];
  const spacing = step.size * context.viewport.pointsPerUnit;
  const startX = (listGridLines(context, 'x', step.size)[0]?.position ?? right + spacing) - spacing;
  const rows = startX <= left ? listGridLines(context, 'y', step.size) : [];
  const commands: PathCommand[] = [];
  for (const { position } of rows) {
    commands.push(['M', startX, position], ['L', right + DOT_DIAMETER, position]);
  }
  const color = mixColors(palette.gridMajor, palette.axis, 0.35);
  return { kind: 'path', commands, stroke: { color, width: DOT_DIAMETER, dash: [0, spacing] } };
}

/** Vertical lines and lines at ±30°, which meet at the points (i·√3/2, j + i/2) steps. */
function buildIsometricLines(context: SceneContext, step: GridStep): SceneNode {
  const clip = getClipRectangle(context);
  const palette = PALETTES[context.scheme];
  const spacing = step.size * context.viewport.pointsPerUnit;
  const origin = projectPoint(context.viewport, { x: 0, y: 0 });
  const commands: PathCommand[] = [];
  for (const { position } of listGridLines(context, 'x', step.size * COSINE_30)) {
    commands.push(['M', position, clip.top], ['L', position, clip.bottom]);
  }
  for (const slope of [0.5 / COSINE_30, -0.5 / COSINE_30]) {
    const rise = slope * (clip.right - clip.left);
    const minY = clip.top - Math.abs(rise) - spacing;
    const firstY = minY + ((origin.y + slope * (clip.left - origin.x) - minY) % spacing);
    for (let y = firstY; y <= clip.bottom + Math.abs(rise); y += spacing) {
      const line = [
        { x: clip.left, y },
        { x: clip.right, y: y + rise },
      ];
      commands.push(...clipPolyline(line, clip));
    }
  }
  return createRulingNode(commands, mixColors(palette.gridMinor, palette.gridMajor, 0.4));
}

function createRulingNode(commands: readonly PathCommand[], color: string): SceneNode {
  return { kind: 'path', commands, stroke: { color, width: LINE_WIDTH } };
}
