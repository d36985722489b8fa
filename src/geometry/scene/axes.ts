import { clampNumber } from '../figures/clamp';
import { listGridLines, roundUpToPreferredNumber } from './grid-steps';
import type { GridStep } from './grid-steps';
import { createAreaObstacle } from './labels/obstacles';
import type { Obstacle } from './labels/obstacles';
import { PALETTES } from './palette';
import { getRectangleCenter, isPointInRectangle } from './rectangle';
import {
  getClipRectangle,
  getScreenRectangle,
  projectPoint,
  unprojectPoint,
} from './scene-context';
import type { SceneContext } from './scene-context';
import type { PathCommand, SceneNode, TextNode } from './scene-node';

const AXIS_WIDTH = 1.25;
const FONT_SIZE = 11;
const DIGIT_HEIGHT = 8;
/** Points between a number and its axis, or the edge of the viewport. */
const NUMBER_GAP = 6;
const TYPICAL_NUMBER_WIDTH = 14;
const MIN_NUMBER_SPACING = 28;

export function buildAxes(context: SceneContext): SceneNode {
  const { left, top, right, bottom } = getClipRectangle(context);
  const { x, y } = projectPoint(context.viewport, { x: 0, y: 0 });
  const commands: PathCommand[] = [];
  if (y >= top && y <= bottom) commands.push(['M', left, y], ['L', right, y]);
  if (x >= left && x <= right) commands.push(['M', x, top], ['L', x, bottom]);
  const stroke = { color: PALETTES[context.scheme].axis, width: AXIS_WIDTH };
  return { kind: 'path', commands, stroke };
}

/** The strips that the two axes and their numbers occupy, if the background has them. */
export function getAxisStrips(context: SceneContext): Obstacle[] {
  if (!context.hasNumberedAxes) return [];
  const clip = getClipRectangle(context);
  const { x, y } = projectPoint(context.viewport, { x: 0, y: 0 });
  return [
    createAreaObstacle({ ...clip, top: y, bottom: y + NUMBER_GAP + DIGIT_HEIGHT }),
    createAreaObstacle({ ...clip, left: x - NUMBER_GAP - TYPICAL_NUMBER_WIDTH, right: x }),
  ];
}

/** The numbers of an axis that is out of view stay at the nearest edge of the screen. */
export function buildAxisNumbers(context: SceneContext, gridStep: GridStep): TextNode[] {
  const { viewport } = context;
  const origin = projectPoint(viewport, { x: 0, y: 0 });
  const screen = getScreenRectangle(context);
  const stepSize = getNumberStep(context, gridStep);
  const rowBaseline = clampNumber(
    origin.y + NUMBER_GAP + DIGIT_HEIGHT,
    screen.top + NUMBER_GAP + DIGIT_HEIGHT,
    screen.bottom - NUMBER_GAP,
  );
  const isOriginInView = isPointInRectangle(origin, screen);
  const nodes: TextNode[] = [];
  for (const { index, position } of listGridLines(context, 'x', stepSize)) {
    const text = formatAxisNumber(context, index, stepSize);
    const width = context.measureText(text, 'sans', FONT_SIZE);
    const x = index === 0 ? position - NUMBER_GAP - width : position - width / 2;
    nodes.push(createNumberNode(context, text, x, rowBaseline));
  }
  for (const { index, position } of listGridLines(context, 'y', stepSize)) {
    const y = position + DIGIT_HEIGHT / 2;
    const overlapsRow = Math.abs(y - rowBaseline) < FONT_SIZE;
    if (overlapsRow || (index === 0 && isOriginInView)) continue;
    const text = formatAxisNumber(context, index, stepSize);
    const width = context.measureText(text, 'sans', FONT_SIZE);
    const x = clampNumber(
      origin.x - NUMBER_GAP - width,
      screen.left + NUMBER_GAP,
      screen.right - NUMBER_GAP - width,
    );
    nodes.push(createNumberNode(context, text, x, index === 0 ? position - NUMBER_GAP : y));
  }
  return nodes;
}

/** The smallest 1-2-5 multiple of the grid step at which the widest number in view fits. */
function getNumberStep(context: SceneContext, { size }: GridStep): number {
  const { width, pointsPerUnit } = context.viewport;
  const center = unprojectPoint(context.viewport, getRectangleCenter(getScreenRectangle(context)));
  const widestIndex = -Math.ceil((Math.abs(center.x) + width / 2 / pointsPerUnit) / size);
  const textWidths = [widestIndex, widestIndex + 1].map((index) =>
    context.measureText(formatAxisNumber(context, index, size), 'sans', FONT_SIZE),
  );
  const spacing = Math.max(MIN_NUMBER_SPACING, Math.max(...textWidths) + 1.5 * NUMBER_GAP);
  return size * roundUpToPreferredNumber(Math.max(1, spacing / (size * pointsPerUnit)));
}

function formatAxisNumber(context: SceneContext, index: number, stepSize: number): string {
  // A step has at most two significant digits, as in 0.25.
  const decimalCount = clampNumber(1 - Math.floor(Math.log10(stepSize)), 0, 100);
  const [integerDigits = '', fractionDigits = ''] = Math.abs(index * stepSize)
    .toFixed(decimalCount)
    .split('.');
  const significantDigits = fractionDigits.replace(/0+$/, '');
  const separator = significantDigits === '' ? '' : context.displayOptions.decimalSeparator;
  return `${index < 0 ? '−' : ''}${integerDigits}${separator}${significantDigits}`;
}

function createNumberNode(context: SceneContext, text: string, x: number, y: number): TextNode {
  const color = PALETTES[context.scheme].textMuted;
  return { kind: 'text', text, x, y, font: 'sans', fontSize: FONT_SIZE, color };
}
