import type { Figure } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { memoizeByIdentity } from '../figures/memoize';
import { isRegion } from '../model/shape';
import { buildFigureBody } from './figure-body';
import type { FigureBody } from './figure-body';
import { NO_LABELS, buildFigureLabels } from './labels/figure-labels';
import type { NeighborObstacles } from './labels/figure-labels';
import { LABEL_REACH } from './labels/label-layout';
import type { PositionedLabel } from './labels/label-layout';
import type { LineObstacle } from './labels/obstacles';
import { expandRectangle } from './rectangle';
import { getClipRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { LabelBox, Rectangle, SceneNode } from './scene-node';
import { SpatialIndex } from './spatial-index';

/** One figure as it is drawn, with its overlays and labels. */
export interface FigureScene {
  readonly figure: Figure;
  readonly body: FigureBody;
  readonly nodes: readonly SceneNode[];
  readonly labels: readonly PositionedLabel[];
  readonly labelBoxes: readonly LabelBox[];
}

/** A figure near the one being labelled. It has label boxes once its own labels are positioned. */
interface Neighbor {
  readonly body: FigureBody;
  readonly rectangle: Rectangle;
  labelBoxes: readonly LabelBox[];
}

interface CacheEntry {
  readonly figure: Figure;
  readonly isRegionPart: boolean;
  readonly body: FigureBody | null;
  scene?: FigureScene;
  /** The bodies and label boxes of the neighbours that `scene` was laid out among. */
  dependencies?: readonly object[];
}

interface StaticLayer {
  readonly index: SpatialIndex<Neighbor>;
  readonly regionPartIds: ReadonlySet<string>;
}

/** Bounds the cost of labelling a figure that many others overlap. */
const MAX_NEIGHBOR_COUNT = 12;
const NO_SCENES: readonly FigureScene[] = [];

/** By shape id, so that each frame of a drag replaces the one before. */
const getEntries = memoizeByIdentity<SceneContext, Map<string, CacheEntry>>(() => new Map());
const staticLayers = new IdentityCache<readonly FigureScene[], StaticLayer>();

/**
 * The scenes of the visible `figures` in drawing order, with labels that avoid each other and
 * `staticScenes`. A scene keeps its identity while its figure, neighbours and `context` do.
 */
export function buildFigureScenes(
  figures: readonly Figure[],
  context: SceneContext,
  staticScenes: readonly FigureScene[] = NO_SCENES,
): FigureScene[] {
  const staticLayer = getStaticLayer(staticScenes, context);
  const regionPartIds = getRegionPartIds(figures);
  const items: (Neighbor & { readonly entry: CacheEntry })[] = [];
  for (const figure of sortRegionsFirst(figures)) {
    const { id } = figure.shape;
    const entry = getEntry(
      figure,
      context,
      regionPartIds.has(id) || staticLayer.regionPartIds.has(id),
    );
    const { body } = entry;
    if (body)
      items.push({ body, rectangle: body.rectangle, labelBoxes: NO_LABELS.labelBoxes, entry });
  }
  const index = indexNeighbors(items, context);
  return items.map((item) => {
    const area = expandRectangle(item.rectangle, LABEL_REACH);
    const neighbors = item.body.canFitLabels()
      ? index
          .findItems(area, MAX_NEIGHBOR_COUNT)
          .filter((neighbor) => neighbor !== item)
          .concat(staticLayer.index.findItems(area, MAX_NEIGHBOR_COUNT))
      : [];
    const scene = getScene(item.entry, item.body, neighbors, context);
    item.labelBoxes = scene.labelBoxes;
    return scene;
  });
}

/** `scenes` were built for `context`, so they alone identify the layer. */
function getStaticLayer(scenes: readonly FigureScene[], context: SceneContext): StaticLayer {
  const cachedLayer = staticLayers.get(scenes);
  if (cachedLayer) return cachedLayer;
  const neighbors = scenes.map(({ body, labelBoxes }) => createNeighbor(body, labelBoxes));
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

function createNeighbor(body: FigureBody, labelBoxes: readonly LabelBox[]): Neighbor {
  return { body, rectangle: body.rectangle, labelBoxes };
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

function getEntry(figure: Figure, context: SceneContext, isRegionPart: boolean): CacheEntry {
  const entries = getEntries(context);
  const cachedEntry = entries.get(figure.shape.id);
  if (cachedEntry?.figure === figure && cachedEntry.isRegionPart === isRegionPart)
    return cachedEntry;
  const entry = { figure, isRegionPart, body: buildFigureBody(figure, context, isRegionPart) };
  entries.set(figure.shape.id, entry);
  return entry;
}

function getScene(
  entry: CacheEntry,
  body: FigureBody,
  neighbors: readonly Neighbor[],
  context: SceneContext,
): FigureScene {
  const dependencies: object[] = [];
  for (const neighbor of neighbors) dependencies.push(neighbor.body, neighbor.labelBoxes);
  const previousScene = entry.scene;
  if (previousScene && areListsEqual(entry.dependencies ?? [], dependencies, Object.is)) {
    return previousScene;
  }
  const { markNodes, labelNodes, labels, labelBoxes } = body.canFitLabels()
    ? buildFigureLabels(body, getNeighborObstacles(neighbors), context)
    : NO_LABELS;
  // Unmoved labels keep their identity, so that a change does not spread through the drawing.
  const isUnmoved = previousScene && areListsEqual(previousScene.labelBoxes, labelBoxes, isSameBox);
  entry.dependencies = dependencies;
  entry.scene = {
    figure: body.figure,
    body,
    nodes: body.interiorNodes.concat(markNodes, body.outlineNodes, labelNodes),
    labels,
    labelBoxes: isUnmoved ? previousScene.labelBoxes : labelBoxes,
  };
  return entry.scene;
}

function getNeighborObstacles(neighbors: readonly Neighbor[]): NeighborObstacles {
  let lines: readonly LineObstacle[] = [];
  let labels: readonly Rectangle[] = [];
  for (const { body, labelBoxes } of neighbors) {
    lines = lines.concat(body.getOutlineObstacles(), body.getOverlayObstacles());
    labels = labels.concat(labelBoxes);
  }
  return { lines, labels };
}

function isSameBox(first: LabelBox, second: LabelBox): boolean {
  return first.key === second.key && first.left === second.left && first.top === second.top;
}

function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (first: Item, second: Item) => boolean,
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => {
      const other = second[index];
      return other !== undefined && isEqual(item, other);
    })
  );
}
