import type { Figure } from '../figures/figure';
import { buildFigureScenes } from './figure-scenes';
import { buildPaperScene } from './paper';
import type { PaperOptions } from './paper';
import type { SceneContext } from './scene-context';
import type { Scene } from './scene-node';

/** The figures with their overlays and labels, on `paper`. */
export function buildScene(
  figures: readonly Figure[],
  context: SceneContext,
  paper: PaperOptions,
): Scene {
  const { width, height } = context.viewport;
  const figureNodes = buildFigureScenes(figures, context).flatMap(({ nodes }) => nodes);
  return { width, height, nodes: buildPaperScene(context, paper).concat(figureNodes) };
}
