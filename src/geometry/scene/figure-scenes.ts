import type { Figure } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { isRegion } from '../model/shape';
import type { FigureBody } from './figure-body';
import { NO_LABELS } from './labels/figure-labels';
import type { Obstacle, Obstacles } from './labels/obstacles';
import { Neighborhood, getNeighborhood } from './neighborhood';
import type { Neighbors } from './neighborhood';
import { doRectanglesIntersect } from './rectangle';
import { getClipRectangle, getScreenRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import { getSceneEntry } from './scene-entry';
import type { FigureScene, SceneEntry } from './scene-entry';
import type { SceneNode } from './scene-node';

/** Scenes that are already laid out, and that other labels avoid. */
interface StaticLayer {
  readonly scenes: readonly FigureScene[];
  readonly neighborhood: Neighborhood;
  readonly regionPartIds: ReadonlySet<string>;
}

const NO_SCENES: readonly FigureScene[] = [];
const NO_OBSTACLES: Obstacles = { hard: [], soft: [] };

const staticLayers = new IdentityCache<readonly FigureScene[], StaticLayer>();

/**
 * The scenes of the visible `figures` in drawing order, with labels that avoid each other and
 * `staticScenes`. A scene keeps its identity while its figure, neighbours and page do.
 */
export function buildFigureScenes(
  figures: readonly Figure[],
  context: SceneContext,
  staticScenes = NO_SCENES,
): FigureScene[] {
  const staticLayer = staticScenes.length > 0 ? getStaticLayer(staticScenes, context) : null;
  const entries = listVisibleEntries(figures, context, staticLayer);
  const bodies = entries.map(({ body }) => body);
  const neighborhood = bodies.length > 1 ? getNeighborhood(bodies, context) : null;
  const labeledArea = getScreenRectangle(
    context,
    context.window?.labelOverscan ?? context.overscan,
  );
  const scenes: FigureScene[] = [];
  const findObstacles = (body: FigureBody): Obstacles => {
    const own = neighborhood ? toObstacles(neighborhood.getNeighbors(body), scenes) : NO_OBSTACLES;
    if (!staticLayer) return own;
    const other = toObstacles(staticLayer.neighborhood.findNeighbors(body), staticLayer.scenes);
    return { hard: own.hard.concat(other.hard), soft: own.soft.concat(other.soft) };
  };
  for (const entry of entries) {
    const { body } = entry;
    const isLabeled = doRectanglesIntersect(body.reach, labeledArea) && body.canFitLabels();
    scenes.push(isLabeled ? entry.getLabeledScene(findObstacles(body)) : entry.getUnlabeledScene());
  }
  return scenes;
}

function listVisibleEntries(
  figures: readonly Figure[],
  context: SceneContext,
  staticLayer: StaticLayer | null,
): SceneEntry[] {
  const regionPartIds = getRegionPartIds(figures);
  const clip = getClipRectangle(context);
  return sortRegionsFirst(figures)
    .map((figure) => {
      const { id } = figure.shape;
      const isRegionPart = regionPartIds.has(id) || staticLayer?.regionPartIds.has(id) === true;
      return getSceneEntry(figure, context, isRegionPart);
    })
    .filter(
      (entry): entry is SceneEntry => !!entry && doRectanglesIntersect(entry.body.reach, clip),
    );
}

/** A neighbour that is not in `scenes` yet has no labels to avoid. */
function toObstacles(
  { indexes, lineObstacles }: Neighbors,
  scenes: readonly FigureScene[],
): Obstacles {
  const hard = indexes
    .map((index) => (index < scenes.length ? scenes[index]?.labelObstacle : undefined))
    .filter(
      (obstacle): obstacle is Obstacle =>
        obstacle !== undefined && obstacle !== NO_LABELS.labelObstacle,
    );
  return { hard, soft: lineObstacles };
}

/** The node lists of `scenes` in painting order. Labels come last, so that no outline crosses one. */
export function listNodeGroups(scenes: readonly FigureScene[]): (readonly SceneNode[])[] {
  return scenes
    .map(({ shapeNodes }) => shapeNodes)
    .concat(scenes.map(({ labelNodes }) => labelNodes));
}

/** `scenes` lie on the page of `context`, so they alone identify the layer. */
function getStaticLayer(scenes: readonly FigureScene[], context: SceneContext): StaticLayer {
  const cachedLayer = staticLayers.get(scenes);
  if (cachedLayer) return cachedLayer;
  const layer = {
    scenes,
    neighborhood: new Neighborhood(
      scenes.map(({ body }) => body),
      context,
    ),
    regionPartIds: getRegionPartIds(scenes.map(({ figure }) => figure)),
  };
  staticLayers.set(scenes, layer);
  return layer;
}

/** A region's shading lies under the outlines and labels of its parts. */
export function sortRegionsFirst(figures: readonly Figure[]): Figure[] {
  const regions = figures.filter(({ shape }) => isRegion(shape));
  return regions.concat(figures.filter(({ shape }) => !isRegion(shape)));
}

export function getRegionPartIds(figures: readonly Figure[]): Set<string> {
  const partIds = new Set<string>();
  for (const { shape } of figures) for (const part of shape.parts) partIds.add(part.shapeId);
  return partIds;
}
