import { mergeAllBounds } from '../figures/bounds';
import type { Figure } from '../figures/figure';
import { resolveFigure } from '../figures/resolve-figures';
import { DEFAULT_STYLE } from '../model/shape';
import type { ShapeStyle } from '../model/shape';
import { buildScene } from './build-scene';
import { roundUpToPreferredNumber } from './grid-steps';
import { PALETTES } from './palette';
import { createFittedViewport, createPictureContext } from './picture-context';
import type { PreviewOptions } from './preview-scene';
import type { Scene } from './scene-node';
import type { Size } from './viewport';

const PADDING: Size = { width: 32, height: 26 };
const MIN_CELL_SIZE = 14;
const IMAGE_STYLE: ShapeStyle = { ...DEFAULT_STYLE, strokeWidth: 2, annotationSize: 12 };
const ORIGINAL_STYLE: ShapeStyle = {
  ...IMAGE_STYLE,
  strokeColor: PALETTES.light.axis,
  strokeWidth: 1.5,
  isDashed: true,
  fillColor: null,
  annotationColor: PALETTES.light.textMuted,
};

/** Figures before a transform, dashed, and their images, on a Cartesian background fitted to both. */
export function buildTransformScene(
  originals: readonly Figure[],
  images: readonly Figure[],
  { size, scheme, measureText }: Pick<PreviewOptions, 'size' | 'scheme' | 'measureText'>,
): Scene {
  const figures = [
    ...restyleFigures(originals, 'original', ORIGINAL_STYLE),
    ...restyleFigures(images, 'image', IMAGE_STYLE),
  ];
  const bounds = mergeAllBounds(figures.map((figure) => figure.bounds));
  if (bounds === null) return { ...size, nodes: [] };
  const viewport = createFittedViewport(bounds, size, PADDING);
  const context = createPictureContext(viewport, scheme, measureText);
  return buildScene(figures, context, {
    background: 'cartesian',
    baseScale: roundUpToPreferredNumber(MIN_CELL_SIZE / viewport.pointsPerUnit),
    hasCoordinateGrid: false,
  });
}

function restyleFigures(figures: readonly Figure[], idPrefix: string, style: ShapeStyle): Figure[] {
  return figures.map(({ shape }) =>
    resolveFigure({ ...shape, id: idPrefix + shape.id, style, overlays: [], labelOverrides: {} }),
  );
}
