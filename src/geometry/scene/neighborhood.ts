import { IdentityCache } from '../figures/identity-cache';
import { areListsEqual } from '../figures/equality';
import { isRegion } from '../model/shape';
import type { FigureBody } from './figure-body';
import { LABEL_REACH } from './labels/label-layout';
import type { Obstacle } from './labels/obstacles';
import { expandRectangle } from './rectangle';
import { getClipRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { Rectangle } from './scene-node';
import { SpatialIndex } from './spatial-index';
import type { Viewport } from './viewport';

/** The figures whose lines and labels the labels of one figure avoid. */
export interface Neighbors {
  /** Their indexes in the neighbourhood's `bodies`. */
  readonly indexes: readonly number[];
  readonly lineObstacles: readonly Obstacle[];
}

interface IndexedBody {
  readonly rectangle: Rectangle;
  readonly body: FigureBody;
  readonly index: number;
}

/** Bounds the cost of labelling a figure that many others overlap. */
const MAX_NEIGHBOR_COUNT = 12;

const latestNeighborhoods = new IdentityCache<Viewport, Neighborhood>();

/** Finds which of `bodies` lie near a figure. */
export class Neighborhood {
  private readonly spatialIndex: SpatialIndex<IndexedBody>;
  private readonly cachedNeighbors = new Map<FigureBody, Neighbors>();

  constructor(
    readonly bodies: readonly FigureBody[],
    context: SceneContext,
  ) {
    // A region has no lines or labels besides those of its parts, so its changes move no label.
    const items = bodies
      .map((body, index) => ({ rectangle: body.rectangle, body, index }))
      .filter(({ body }) => !isRegion(body.figure.shape));
    this.spatialIndex = new SpatialIndex(getClipRectangle(context), items);
  }

  /** Like `findNeighbors`, for one of `bodies`. The result is cached. */
  getNeighbors(body: FigureBody): Neighbors {
    const neighbors = this.cachedNeighbors.get(body) ?? this.findNeighbors(body);
    this.cachedNeighbors.set(body, neighbors);
    return neighbors;
  }

  findNeighbors(body: FigureBody): Neighbors {
    const items = this.spatialIndex
      .findItems(expandRectangle(body.rectangle, LABEL_REACH), MAX_NEIGHBOR_COUNT)
      .filter((item) => item.body !== body);
    return {
      indexes: items.map(({ index }) => index),
      lineObstacles: items.map((item) => item.body.getLineObstacle()),
    };
  }
}

/** The latest neighbourhood while its `bodies` are the same, as they are between label stages. */
export function getNeighborhood(
  bodies: readonly FigureBody[],
  context: SceneContext,
): Neighborhood {
  const latest = latestNeighborhoods.get(context.viewport);
  if (latest && areListsEqual(latest.bodies, bodies)) return latest;
  const neighborhood = new Neighborhood(bodies, context);
  latestNeighborhoods.set(context.viewport, neighborhood);
  return neighborhood;
}
