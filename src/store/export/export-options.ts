import type { ExportLayout } from '../../geometry/scene/export/export-scene';
import type { Size } from '../../geometry/scene/viewport';

export type ExportScale = 1 | 2 | 4;

export interface ExportOptions extends ExportLayout {
  readonly format: 'png' | 'svg';
  /** Pixels per point of a PNG. */
  readonly scale: ExportScale;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'png',
  scale: 4,
  area: 'view',
  background: 'opaque',
  hasCaption: false,
};

export const MAX_PNG_SIDE_PIXELS = 4096;

/** `scale`, or less where the long side of `size` would exceed `MAX_PNG_SIDE_PIXELS`. */
export function getCappedScale({ width, height }: Size, scale: ExportScale): number {
  return Math.min(scale, MAX_PNG_SIDE_PIXELS / Math.max(width, height));
}
