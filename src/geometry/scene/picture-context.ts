import { getBoundsCenter } from '../figures/bounds';
import type { Bounds } from '../figures/figure';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import type { ColorScheme } from './palette';
import type { SceneContext } from './scene-context';
import type { MeasureText } from './text-metrics';
import { CELL_SIZE } from './viewport';
import type { Size, Viewport } from './viewport';

/** The viewport of `size` that shows `bounds` as large as it can with `padding` on each side. */
export function createFittedViewport(bounds: Bounds, size: Size, padding: Size): Viewport {
  const pointsPerUnit = Math.min(
    Math.max(1, size.width - 2 * padding.width) / (bounds.maxX - bounds.minX),
    Math.max(1, size.height - 2 * padding.height) / (bounds.maxY - bounds.minY),
  );
  return {
    width: size.width,
    height: size.height,
    center: getBoundsCenter(bounds),
    pointsPerUnit: Number.isFinite(pointsPerUnit) ? pointsPerUnit : CELL_SIZE,
  };
}

/** The context of a picture that shows no values. One without text needs no `measureText`. */
export function createPictureContext(
  viewport: Viewport,
  scheme: ColorScheme,
  measureText: MeasureText = (): number => 0,
): SceneContext {
  return {
    viewport,
    scheme,
    measureText,
    displayOptions: DEFAULT_DISPLAY_OPTIONS,
    labelVisibility: 'none',
    overscan: 0,
  };
}
