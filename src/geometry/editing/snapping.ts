import { getPowerOfTen } from '../exact/integer';
import { Real } from '../exact/real';
import type { Point, RealPoint } from '../figures/figure';
import { toPoint } from '../figures/real-vector';
import { getDistance } from '../figures/vector';
import type { Background } from '../model/drawing';
import type { SnapIndex } from './snap-index';

export interface Snap {
  readonly position: RealPoint;
  /** `shape` is a point of another shape; `none` is only rounded to a short decimal. */
  readonly kind: 'shape' | 'grid' | 'none';
}

export interface SnapContext {
  readonly background: Background;
  readonly baseScale: number;
  readonly pointsPerUnit: number;
  /** Null when snapping is off. */
  readonly index: SnapIndex | null;
}

const MIN_HAPTIC_CELL_SIZE = 16;
const HALF_ROOT_THREE = Real.fromInteger(3).sqrt().divide(Real.TWO);

/** The exact point to which the world `point` snaps. */
export function snapPoint(point: Point, context: SnapContext): Snap {
  const target = context.index?.findTarget(point);
  return target ? { position: target, kind: 'shape' } : snapToGrid(point, context);
}

/** Like `snapPoint`, but ignores other shapes. */
export function snapToGrid(point: Point, context: SnapContext): Snap {
  const { background, baseScale, pointsPerUnit } = context;
  if (hasGridSnap(context)) {
    return { position: getGridPoint(point, background, baseScale), kind: 'grid' };
  }
  const step = getDecimalStep(pointsPerUnit);
  return {
    position: { x: roundToStep(point.x, step), y: roundToStep(point.y, step) },
    kind: 'none',
  };
}

/** The nearest lattice point on an isometric background, and the nearest half cell on any other. */
export function getGridPoint(point: Point, background: Background, baseScale: number): RealPoint {
  const cellSize = toExactStep(baseScale);
  if (background === 'isometric') return getLatticePoint(point, cellSize);
  const step = cellSize.divide(Real.TWO);
  return { x: roundToStep(point.x, step), y: roundToStep(point.y, step) };
}

/** The step to which a dragged length is rounded: half a cell with a grid, else a decimal step. */
export function getLengthStep(context: SnapContext): Real {
  if (!hasGridSnap(context)) return getDecimalStep(context.pointsPerUnit);
  return toExactStep(context.baseScale).divide(Real.TWO);
}

export function hasGridSnap({ index, background }: SnapContext): boolean {
  return index !== null && background !== 'plain';
}

/** False below `MIN_HAPTIC_CELL_SIZE`, where consecutive haptics would be indistinguishable. */
export function shouldTriggerHaptic(kind: Snap['kind'], context: SnapContext): boolean {
  const cellSize = context.baseScale * context.pointsPerUnit;
  return kind === 'shape' || (kind === 'grid' && cellSize >= MIN_HAPTIC_CELL_SIZE);
}

function roundToStep(value: number, step: Real): Real {
  return Real.fromInteger(Math.round(value / step.float)).multiply(step);
}

/** The power of ten nearest to one screen point, in world units. */
function getDecimalStep(pointsPerUnit: number): Real {
  return getRealPowerOfTen(Math.round(Math.log10(0.5 / pointsPerUnit)));
}

/** `baseScale` is 1, 2 or 5 times a power of ten, which a float may not hold exactly. */
function toExactStep(baseScale: number): Real {
  // The factor keeps the logarithm of a power of ten from rounding to below its exponent.
  const exponent = Math.floor(Math.log10(baseScale * 1.5));
  const power = getRealPowerOfTen(exponent);
  return roundToStep(baseScale, power);
}

function getRealPowerOfTen(exponent: number): Real {
  return exponent < 0 ? Real.fromDecimal(1, -exponent) : Real.fromInteger(getPowerOfTen(exponent));
}

/** Lattice columns are √3/2 cells apart, and every other one is offset by half a cell. */
function getLatticePoint(point: Point, cellSize: Real): RealPoint {
  const columnWidth = cellSize.multiply(HALF_ROOT_THREE);
  const getPointInColumn = (column: number): RealPoint => {
    const row = Math.round(point.y / cellSize.float - column / 2);
    return {
      x: Real.fromInteger(column).multiply(columnWidth),
      y: Real.fromRatio(2 * row + column, 2).multiply(cellSize),
    };
  };
  const leftColumn = Math.floor(point.x / columnWidth.float);
  const left = getPointInColumn(leftColumn);
  const right = getPointInColumn(leftColumn + 1);
  return getDistance(toPoint(left), point) <= getDistance(toPoint(right), point) ? left : right;
}
