import { expandBounds, isPointInBounds } from '../figures/bounds';
import { isPointInsideContours } from '../figures/containment';
import type { Figure, Point, RealPoint } from '../figures/figure';
import { getDistanceToEdge, toFloatEdge } from '../figures/float-edge';
import { toPoint } from '../figures/real-vector';
import { getDistance } from '../figures/vector';
import { isRegion } from '../model/shape';

/** Half of a 44 pt touch target. */
export const HANDLE_HIT_RADIUS = 22;
/** An outline is hit from this many points away. */
export const OUTLINE_HIT_DISTANCE = 12;

interface FigureHit {
  readonly figure: Figure;
  readonly index: number;
  /** Regions come before their parts, and outlines before interiors. */
  readonly rank: number;
  readonly extent: number;
}

/** The figures under the world `point`, the most likely target first. */
export function findFiguresAt(
  figures: readonly Figure[],
  point: Point,
  pointsPerUnit: number,
): Figure[] {
  const hits: FigureHit[] = [];
  const margin = HANDLE_HIT_RADIUS / pointsPerUnit;
  figures.forEach((figure, index) => {
    const { bounds } = figure;
    if (!isPointInBounds(point, expandBounds(bounds, margin))) return;
    const isOnOutline = isOutlineHit(figure, point, pointsPerUnit);
    if (!isOnOutline && !isPointInsideContours(point, figure.contours)) return;
    const partRank = isOnOutline ? 1 : 2;
    const rank = isRegion(figure.shape) ? 0 : partRank;
    hits.push({
      figure,
      index,
      rank,
      extent: bounds.maxX - bounds.minX + bounds.maxY - bounds.minY,
    });
  });
  hits.sort((a, b) => a.rank - b.rank || a.extent - b.extent || b.index - a.index);
  return hits.map(({ figure }) => figure);
}

function isOutlineHit(figure: Figure, point: Point, pointsPerUnit: number): boolean {
  if (figure.contours.length === 0) {
    return findNearestIndex(figure.vertices, point, HANDLE_HIT_RADIUS / pointsPerUnit) !== null;
  }
  return isPointNearOutline(point, figure, OUTLINE_HIT_DISTANCE / pointsPerUnit);
}

export function isPointNearOutline(point: Point, figure: Figure, distance: number): boolean {
  return figure.contours.some(({ edges }) =>
    edges.some((edge) => getDistanceToEdge(point, toFloatEdge(edge)) <= distance),
  );
}

/** The index of the item nearest to `point`, if it is within `radius` world units. */
export function findNearestIndex(
  items: readonly { readonly position: RealPoint }[],
  point: Point,
  radius: number,
): number | null {
  const getItemDistance = ({ position }: { readonly position: RealPoint }): number => {
    const deltaX = position.x.float - point.x;
    return deltaX > radius || deltaX < -radius ? Infinity : getDistance(toPoint(position), point);
  };
  return findMinimumIndex(items, getItemDistance, radius);
}

export function findNearestItem<Item extends { readonly position: RealPoint }>(
  items: readonly Item[],
  point: Point,
  radius: number,
): Item | null {
  return items[findNearestIndex(items, point, radius) ?? -1] ?? null;
}

/** The index of the first item with the least value, unless that value exceeds `limit`. */
export function findMinimumIndex<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  limit: number,
): number | null {
  let minimumIndex: number | null = null;
  let minimum = limit;
  let index = 0;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimum || (value === minimum && minimumIndex === null)) {
      minimumIndex = index;
      minimum = value;
    }
    index++;
  }
  return minimumIndex;
}
