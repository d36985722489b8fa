import type { Figure } from '../figures/figure';
import { buildFigureScenes, listNodeGroups } from './figure-scenes';
import { buildBackgroundScene } from './background';
import type { BackgroundOptions } from './background';
import type { SceneContext } from './scene-context';
import type { Scene } from './scene-node';

/** The figures with their overlays and labels, on the background. */
export function buildScene(
  figures: readonly Figure[],
  context: SceneContext,
  backgroundOptions: BackgroundOptions,
): Scene {
  const { width, height } = context.viewport;
  const figureNodes = listNodeGroups(buildFigureScenes(figures, context)).flat();
  return {
    width,
    height,
    nodes: buildBackgroundScene(context, backgroundOptions).concat(figureNodes),
  };
}
