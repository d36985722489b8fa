import { getPointsBounds, mergeBounds } from '../figures/bounds';
import type { Bounds, Figure, Point, RealPoint } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { getRealMidpoint, toPoint } from '../figures/real-vector';
import type { Viewport } from '../scene/viewport';
import { findNearestItem } from './hit-testing';

/** The distance in points within which a dragged point snaps to a point of another shape. */
const SNAP_RADIUS = 10;
const BUCKET_SIZE = 48;

/** A vertex, a midpoint or the centre of a figure. */
interface SnapTarget {
  readonly position: RealPoint;
}

const getSnapTargets = memoizeByIdentity((figure: Figure): readonly SnapTarget[] => {
  const midpoints = figure.contours.flatMap(({ edges }) =>
    edges.flatMap((edge) => (edge.kind === 'line' ? [getRealMidpoint(edge.start, edge.end)] : [])),
  );
  const positions = figure.center ? [...midpoints, figure.center] : midpoints;
  return [...figure.vertices, ...positions.map((position) => ({ position }))];
});

/** The centre of an arc can lie outside the figure's bounds. */
const getSnapBounds = memoizeByIdentity((figure: Figure): Bounds => {
  const firstArc = figure.contours[0]?.edges.find((edge) => edge.kind === 'arc');
  if (firstArc === undefined) return figure.bounds;
  return mergeBounds(figure.bounds, getPointsBounds([toPoint(firstArc.center)]));
});

/**
 * A uniform grid of the figures on screen. It is built from their bounds alone: a figure's snap
 * targets are computed when a query first reaches one of its buckets.
 */
export class SnapIndex {
  private readonly buckets: (Figure[] | undefined)[] = [];
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly radius: number;

  constructor(
    figures: readonly Figure[],
    private readonly viewport: Viewport,
  ) {
    this.columnCount = Math.ceil(viewport.width / BUCKET_SIZE);
    this.rowCount = Math.ceil(viewport.height / BUCKET_SIZE);
    this.radius = SNAP_RADIUS / viewport.pointsPerUnit;
    figures.forEach((figure) => this.insertFigure(figure));
  }

  /** The snap target nearest to `point`, when one is within the snap radius. */
  findTarget(point: Point): RealPoint | null {
    const column = this.getColumn(point.x);
    if (column < 0 || column >= this.columnCount) return null;
    const candidates: SnapTarget[] = [];
    this.buckets[this.getRow(point.y) * this.columnCount + column]?.forEach((figure) => {
      if (!this.isNearBounds(point, getSnapBounds(figure))) return;
      const candidate = findNearestItem(getSnapTargets(figure), point, this.radius);
      if (candidate) candidates.push(candidate);
    });
    return findNearestItem(candidates, point, this.radius)?.position ?? null;
  }

  private insertFigure(figure: Figure): void {
    const { minX, minY, maxX, maxY } = getSnapBounds(figure);
    const firstColumn = Math.max(0, this.getColumn(minX - this.radius));
    const lastColumn = Math.min(this.columnCount - 1, this.getColumn(maxX + this.radius));
    const firstRow = Math.max(0, this.getRow(minY - this.radius));
    const lastRow = Math.min(this.rowCount - 1, this.getRow(maxY + this.radius));
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        (this.buckets[row * this.columnCount + column] ??= []).push(figure);
      }
    }
  }

  private isNearBounds({ x, y }: Point, { minX, minY, maxX, maxY }: Bounds): boolean {
    const { radius } = this;
    return x >= minX - radius && x <= maxX + radius && y >= minY - radius && y <= maxY + radius;
  }

  private getColumn(x: number): number {
    const { center, pointsPerUnit, width } = this.viewport;
    return Math.floor(((x - center.x) * pointsPerUnit + width / 2) / BUCKET_SIZE);
  }

  private getRow(y: number): number {
    const { center, pointsPerUnit, height } = this.viewport;
    return Math.floor(((y - center.y) * pointsPerUnit + height / 2) / BUCKET_SIZE);
  }
}
