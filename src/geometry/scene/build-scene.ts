import type { Figure } from '../figures/figure';
import { buildFigureScenes } from './figure-scenes';
import { buildPaperScene, hasNumberedAxes } from './paper';
import type { PaperOptions } from './paper';
import type { SceneContext } from './scene-context';
import type { Scene } from './scene-node';

/** The figures with their overlays and labels, on `paper` or on a transparent background. */
export function buildScene(
  figures: readonly Figure[],
  context: SceneContext,
  paper: PaperOptions | null,
): Scene {
  const { width, height } = context.viewport;
  const figureContext = { ...context, hasNumberedAxes: paper !== null && hasNumberedAxes(paper) };
  const figureNodes = buildFigureScenes(figures, figureContext).flatMap(({ nodes }) => nodes);
  return {
    width,
    height,
    nodes: (paper ? buildPaperScene(context, paper) : []).concat(figureNodes),
  };
}
