import type { Point } from '../figures/figure';
import type { MathBox } from '../notation/math-box';
import { roundCoordinate } from './scene-node';
import type { SceneNode } from './scene-node';

/** Appends the nodes of `box`, with the left end of its baseline at `origin`. */
export function appendMathNodes(
  nodes: SceneNode[],
  box: MathBox,
  origin: Point,
  color: string,
): void {
  for (const { text, x, y, font, fontSize } of box.runs) {
    // Renderers snap a baseline to a pixel, and agree only if the SVG keeps its coordinate as it is.
    const baseline = roundCoordinate(origin.y + y);
    nodes.push({ kind: 'text', text, x: origin.x + x, y: baseline, font, fontSize, color });
  }
  for (const { points, width } of box.strokes) {
    nodes.push({
      kind: 'path',
      commands: points.map(([x, y], index) => [
        index === 0 ? 'M' : 'L',
        origin.x + x,
        origin.y + y,
      ]),
      stroke: { color, width },
    });
  }
}
