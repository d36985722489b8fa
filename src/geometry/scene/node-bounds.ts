import { expandRectangle, mergeRectangles } from './rectangle';
import type { PathCommand, Rectangle, SceneNode } from './scene-node';
import type { MeasureText } from './text-metrics';

/** In font sizes: how far a glyph can reach above its baseline, and beyond its box elsewhere. */
const MAX_ASCENT_EM = 1.2;
const MAX_OVERHANG_EM = 0.4;
/** In points. */
const ANTIALIASING_MARGIN = 1;

/** A rectangle that encloses all that `nodes` paint, or null when they paint nothing. */
export function getNodesRectangle(
  nodes: readonly SceneNode[],
  measureText: MeasureText,
): Rectangle | null {
  if (nodes.length === 0) return null;
  const rectangle = nodes
    .map((node) => getNodeRectangle(node, measureText))
    .reduce(mergeRectangles);
  return rectangle.left <= rectangle.right ? rectangle : null;
}

function getNodeRectangle(node: SceneNode, measureText: MeasureText): Rectangle {
  if (node.kind === 'path') {
    const margin = (node.stroke?.width ?? 0) / 2 + ANTIALIASING_MARGIN;
    return expandRectangle(getCommandsRectangle(node.commands), margin);
  }
  const { text, x, y, font, fontSize } = node;
  const overhang = MAX_OVERHANG_EM * fontSize;
  return {
    left: x - overhang,
    top: y - MAX_ASCENT_EM * fontSize,
    right: x + measureText(text, font, fontSize) + overhang,
    bottom: y + overhang,
  };
}

/** Encloses the path, since a curve lies within its control points. Infinite and inverted for none. */
export function getCommandsRectangle(commands: readonly PathCommand[]): Rectangle {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;

  function includePoint(x: number, y: number): void {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x > right) right = x;
    if (y > bottom) bottom = y;
  }

  for (const command of commands) {
    if (command[0] === 'Z') continue;
    includePoint(command[1], command[2]);
    if (command[0] === 'R') includePoint(command[1] + command[3], command[2] + command[4]);
    if (command[0] !== 'C') continue;
    includePoint(command[3], command[4]);
    includePoint(command[5], command[6]);
  }
  return { left, top, right, bottom };
}
