import type { Rectangle, SceneNode } from './scene-node';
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
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;

  function includePoint(x: number, y: number, margin: number): void {
    if (x - margin < left) left = x - margin;
    if (y - margin < top) top = y - margin;
    if (x + margin > right) right = x + margin;
    if (y + margin > bottom) bottom = y + margin;
  }

  for (const node of nodes) {
    if (node.kind === 'text') {
      const { text, x, y, font, fontSize } = node;
      const margin = MAX_OVERHANG_EM * fontSize;
      includePoint(x, y + margin - MAX_ASCENT_EM * fontSize, margin);
      includePoint(x + measureText(text, font, fontSize), y, margin);
      continue;
    }
    const margin = (node.stroke?.width ?? 0) / 2 + ANTIALIASING_MARGIN;
    for (const command of node.commands) {
      if (command[0] === 'Z') continue;
      includePoint(command[1], command[2], margin);
      if (command[0] === 'R')
        includePoint(command[1] + command[3], command[2] + command[4], margin);
      if (command[0] !== 'C') continue;
      // A cubic curve lies within the hull of its control points.
      includePoint(command[3], command[4], margin);
      includePoint(command[5], command[6], margin);
    }
  }
  return left <= right ? { left, top, right, bottom } : null;
}
