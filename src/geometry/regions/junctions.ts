import type { Real } from '../exact/real';
import { getBoundsMagnitude, getBoundsSize, mergeBounds } from '../figures/bounds';
import type { ArcEdge, Bounds, RealPoint } from '../figures/figure';
import { appendToGroup } from '../figures/groups';

/** A point at which boundary curves end or meet. Equal points share one junction. */
export interface Junction {
  readonly index: number;
  readonly position: RealPoint;
  /** Bit i is set when the boundary of part i passes through the junction. */
  partMask: number;
}

/** Relative to the smallest part, the distance within which approximate points are equal. */
const APPROXIMATE_TOLERANCE = 1e-9;
/** The terms of `floatMargin`, relative to the region's size and to its distance from the origin. */
const SIZE_MARGIN = 1e-6;
const MAGNITUDE_MARGIN = 1e-12;
const COLUMN_COUNT = 256;

export class JunctionSet {
  /** Exceeds the floating-point error of any coordinate in the region. */
  readonly floatMargin: number;
  hasApproximatePoint = false;
  private readonly tolerance: number;
  private readonly columnWidth: number;
  private readonly columns = new Map<number, Junction[]>();
  private junctionCount = 0;

  constructor(partBounds: readonly Bounds[]) {
    const bounds = partBounds.reduce(mergeBounds);
    this.floatMargin =
      getBoundsSize(bounds) * SIZE_MARGIN + getBoundsMagnitude(bounds) * MAGNITUDE_MARGIN;
    this.tolerance = Math.min(...partBounds.map(getBoundsSize)) * APPROXIMATE_TOLERANCE;
    this.columnWidth = getBoundsSize(bounds) / COLUMN_COUNT + this.floatMargin;
  }

  /** Returns the junction at `position`, which is created if there is none. */
  addPoint(position: RealPoint, partMask: number): Junction {
    const x = position.x.float;
    this.hasApproximatePoint ||= position.x.isApproximate || position.y.isApproximate;
    const leftColumn = this.getColumn(x - this.floatMargin);
    const rightColumn = this.getColumn(x + this.floatMargin);
    const junction =
      this.findInColumn(leftColumn, position) ??
      (rightColumn === leftColumn ? undefined : this.findInColumn(rightColumn, position)) ??
      this.createJunction(position);
    junction.partMask |= partMask;
    return junction;
  }

  arePointsEqual(a: RealPoint, b: RealPoint): boolean {
    if (a === b) return true;
    if (!this.areNear(a.x, b.x) || !this.areNear(a.y, b.y)) return false;
    return this.areEqual(a.x, b.x) && this.areEqual(a.y, b.y);
  }

  areOnSameCircle(a: ArcEdge, b: ArcEdge): boolean {
    return this.arePointsEqual(a.center, b.center) && a.radius.equals(b.radius);
  }

  private areNear(a: Real, b: Real): boolean {
    return Math.abs(a.float - b.float) <= a.error + b.error + this.tolerance;
  }

  private areEqual(a: Real, b: Real): boolean {
    return a.isApproximate || b.isApproximate || a.equals(b);
  }

  private getColumn(x: number): number {
    return Math.floor(x / this.columnWidth);
  }

  private findInColumn(column: number, position: RealPoint): Junction | undefined {
    return this.columns
      .get(column)
      ?.find((junction) => this.arePointsEqual(junction.position, position));
  }

  private createJunction(position: RealPoint): Junction {
    const junction = { index: this.junctionCount++, position, partMask: 0 };
    appendToGroup(this.columns, this.getColumn(position.x.float), junction);
    return junction;
  }
}
