import type { Figure } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { isRegion } from '../model/shape';
import { getSceneEntry } from './scene-entry';
import type { FigureScene, Neighbor, SceneEntry } from './scene-entry';
import { NO_LABELS } from './labels/figure-labels';
import { LABEL_REACH } from './labels/label-layout';
import { doRectanglesIntersect, expandRectangle } from './rectangle';
import { getClipRectangle, getScreenRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode } from './scene-node';
import { SpatialIndex } from './spatial-index';

interface StaticLayer {
  readonly index: SpatialIndex<Neighbor>;
  readonly regionPartIds: ReadonlySet<string>;
}

/** Bounds the cost of labelling a figure that many others overlap. */
const MAX_NEIGHBOR_COUNT = 12;
const NO_SCENES: readonly FigureScene[] = [];

const staticLayers = new IdentityCache<readonly FigureScene[], StaticLayer>();

/**
 * The scenes of the visible `figures` in drawing order, with labels that avoid each other and
 * `staticScenes`. A scene keeps its identity while its figure, neighbours and page do.
 */
export function buildFigureScenes(
  figures: readonly Figure[],
  context: SceneContext,
  staticScenes: readonly FigureScene[] = NO_SCENES,
): FigureScene[] {
  const staticLayer = staticScenes.length > 0 ? getStaticLayer(staticScenes, context) : null;
  const regionPartIds = getRegionPartIds(figures);
  const clip = getClipRectangle(context);
  const labeledArea = context.window
    ? getScreenRectangle(context, context.window.labelOverscan)
    : clip;
  const items: (Neighbor & { readonly entry: SceneEntry })[] = [];
  for (const figure of sortRegionsFirst(figures)) {
    const { id } = figure.shape;
    const isRegionPart = regionPartIds.has(id) || staticLayer?.regionPartIds.has(id) === true;
    const entry = getSceneEntry(figure, context, isRegionPart);
    if (entry && doRectanglesIntersect(entry.body.reach, clip)) {
      const { body } = entry;
      items.push({
        body,
        rectangle: body.rectangle,
        labelObstacle: NO_LABELS.labelObstacle,
        entry,
      });
    }
  }
  const index = items.length > 1 ? indexNeighbors(items, context) : null;
  return items.map((item) => {
    const { body, entry } = item;
    if (!doRectanglesIntersect(body.reach, labeledArea) || !body.canFitLabels()) {
      return entry.getUnlabeledScene();
    }
    const area = expandRectangle(body.rectangle, LABEL_REACH);
    const neighbors = (index?.findItems(area, MAX_NEIGHBOR_COUNT) ?? [])
      .filter((neighbor) => neighbor !== item)
      .concat(staticLayer?.index.findItems(area, MAX_NEIGHBOR_COUNT) ?? []);
    const scene = entry.getLabeledScene(neighbors);
    item.labelObstacle = scene.labelObstacle;
    return scene;
  });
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
  const neighbors = scenes.map(({ body, labelObstacle }) => ({
    body,
    rectangle: body.rectangle,
    labelObstacle,
  }));
  const layer = {
    index: indexNeighbors(neighbors, context),
    regionPartIds: getRegionPartIds(scenes.map(({ figure }) => figure)),
  };
  staticLayers.set(scenes, layer);
  return layer;
}

/** A region has no lines or labels besides those of its parts, so its changes move no label. */
function indexNeighbors(
  neighbors: readonly Neighbor[],
  context: SceneContext,
): SpatialIndex<Neighbor> {
  const obstructing = neighbors.filter(({ body }) => !isRegion(body.figure.shape));
  return new SpatialIndex(getClipRectangle(context), obstructing);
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
