import { Real } from '../../geometry/exact/real';
import { formatDecimal } from '../../geometry/format/decimal';
import type { DisplayOptions } from '../../geometry/model/display-options';
import type { ExportScene } from '../../geometry/scene/export/export-scene';
import { getPixelSize } from '../../geometry/scene/viewport';
import { MAX_PNG_SIDE_PIXELS, getCappedScale } from './export-options';
import type { ExportOptions } from './export-options';

/** The size of the exported file for the user: a PNG's pixels, or an SVG's true size. */
export function describeExportSize(
  scene: ExportScene,
  options: ExportOptions,
  { unit, decimalSeparator }: DisplayOptions,
): string {
  if (options.format === 'png') {
    const scale = getCappedScale(scene, options.scale);
    const { width, height } = getPixelSize(scene, scale);
    const note =
      scale < options.scale ? `, scaled down to the ${MAX_PNG_SIDE_PIXELS} px limit` : '';
    return `${width} × ${height} px${note}`;
  }
  if (unit === 'none') return `${scene.width} × ${scene.height} px`;
  const formatLength = (points: number): string =>
    formatDecimal(Real.fromFloat(points / scene.pointsPerUnit), { precision: 1, decimalSeparator })
      .text;
  return `True size: ${formatLength(scene.width)} × ${formatLength(scene.height)} ${unit}`;
}
