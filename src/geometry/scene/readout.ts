import type { Point } from '../figures/figure';
import type { MathNode } from '../notation/math-node';
import { typesetLabel } from './labels/label-text';
import { appendMathNodes } from './math-nodes';
import { PALETTES } from './palette';
import { createRoundedRectangleCommands } from './path-commands';
import { createCenteredRectangle } from './rectangle';
import { getScreenRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode } from './scene-node';

const READOUT_FONT_SIZE = 14;
const READOUT_PADDING = { x: 10, y: 8 };
/** Points from the touch to the readout's centre: more than the radius of the touch area. */
const READOUT_DISTANCE = 64;
const READOUT_MARGIN = 8;
/** The floating controls cover this many points at the top of the canvas. */
const READOUT_TOP_MARGIN = 64;

/** A rounded label above `touch`, or beside it when it does not fit above. A side panel covers `rightInset` points. */
export function buildReadout(
  content: MathNode,
  touch: Point,
  context: SceneContext,
  rightInset: number,
): SceneNode[] {
  const { scheme, measureText } = context;
  const screen = getScreenRectangle(context);
  const right = screen.right - rightInset;
  const label = typesetLabel(content, 'sansMedium', READOUT_FONT_SIZE, measureText);
  const size = {
    width: label.width + 2 * READOUT_PADDING.x,
    height: label.height + 2 * READOUT_PADDING.y,
  };
  const minY = screen.top + READOUT_TOP_MARGIN + size.height / 2;
  const isAbove = touch.y - READOUT_DISTANCE >= minY;
  const side = touch.x > (screen.left + right) / 2 ? -1 : 1;
  const x = isAbove ? touch.x : touch.x + side * (READOUT_DISTANCE / 1.5 + size.width / 2);
  const inset = READOUT_MARGIN + size.width / 2;
  const center = {
    x: Math.max(screen.left + inset, Math.min(right - inset, x)),
    y: isAbove ? touch.y - READOUT_DISTANCE : Math.max(touch.y, minY),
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
