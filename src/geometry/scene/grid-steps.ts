import { getRectangleCenter } from './rectangle';
import { getClipRectangle, projectPoint, unprojectPoint } from './scene-context';
import type { SceneContext } from './scene-context';

export interface GridStep {
  /** World units between neighbouring lines. */
  readonly size: number;
  /** Every `majorInterval`-th line from the origin is a major line. */
  readonly majorInterval: number;
}

export interface GridLine {
  /** The line's world coordinate divided by the step. */
  readonly index: number;
  /** The line's screen coordinate. */
  readonly position: number;
}

const MIN_LINE_SPACING = 12;
/** From this cell size in points, the half cells that points snap to are ruled as well. */
const SUBDIVIDED_CELL_SIZE = 96;

/** One cell of `baseScale` units, half of one when zoomed in, or several when zoomed out. */
export function getGridStep(baseScale: number, pointsPerUnit: number): GridStep {
  const cellSize = baseScale * pointsPerUnit;
  if (cellSize >= SUBDIVIDED_CELL_SIZE) return { size: baseScale / 2, majorInterval: 2 };
  const cellCount = roundUpToPreferredNumber(Math.max(1, MIN_LINE_SPACING / cellSize));
  return { size: baseScale * cellCount, majorInterval: 5 };
}

/** The smallest of 1, 2 and 5 times a power of ten that is at least `value`. */
export function roundUpToPreferredNumber(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([1, 2, 5].find((factor) => factor * power >= value) ?? 10);
}

/** The lines within the clip rectangle at multiples of `stepSize` along the world `axis`. */
export function listGridLines(
  context: SceneContext,
  axis: 'x' | 'y',
  stepSize: number,
): GridLine[] {
  const { viewport } = context;
  const clip = getClipRectangle(context);
  const extent = axis === 'x' ? clip.right - clip.left : clip.bottom - clip.top;
  const stepCount = extent / viewport.pointsPerUnit / stepSize;
  const startSteps =
    unprojectPoint(viewport, getRectangleCenter(clip))[axis] / stepSize - stepCount / 2;
  const firstIndex = Math.ceil(startSteps);
  const lineCount = Math.floor(startSteps + stepCount) - firstIndex + 1;
  return Array.from({ length: lineCount }, (_, offset) => {
    const index = firstIndex + offset;
    const coordinate = index * stepSize;
    return { index, position: projectPoint(viewport, { x: coordinate, y: coordinate })[axis] };
  });
}
