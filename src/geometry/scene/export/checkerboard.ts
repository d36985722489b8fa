import { PALETTES } from '../palette';
import { createRectangleCommands } from '../path-commands';
import type { PathCommand, Scene, SceneNode } from '../scene-node';

const DISPLAYED_SQUARE_SIZE = 8;

/** Puts the pattern that stands for transparency under a scene that is shown at `scale`. */
export function addCheckerboard(scene: Scene, scale: number): Scene {
  const { width, height, nodes, caption } = scene;
  const size = DISPLAYED_SQUARE_SIZE / scale;
  // Under the even-odd rule, crossing stripes leave their intersections empty.
  const stripes: PathCommand[] = [];
  for (let left = 0; left < width; left += 2 * size) {
    stripes.push(...createRectangleCommands({ left, top: 0, right: left + size, bottom: height }));
  }
  for (let top = 0; top < height; top += 2 * size) {
    stripes.push(...createRectangleCommands({ left: 0, top, right: width, bottom: top + size }));
  }
  const page = createRectangleCommands({ left: 0, top: 0, right: width, bottom: height });
  const pattern: SceneNode[] = [
    { kind: 'path', commands: page, fill: { color: PALETTES.light.surface } },
    { kind: 'path', commands: stripes, fill: { color: PALETTES.light.surfaceMuted } },
  ];
  return {
    width,
    height,
    nodes: pattern.concat(nodes),
    caption: caption && { top: caption.top, nodes: pattern.concat(caption.nodes) },
  };
}
