import { mergeAllBounds } from '../figures/bounds';
import { resolveFigures } from '../figures/resolve-figures';
import type { Background, Drawing } from '../model/drawing';
import { isRegion } from '../model/shape';
import { getOverlayBounds } from '../overlays/overlay-geometry';
import { buildFigureBody } from './figure-body';
import { getRegionPartIds, sortRegionsFirst } from './figure-scenes';
import { getGridStep, roundUpToPreferredNumber } from './grid-steps';
import type { ColorScheme } from './palette';
import { buildUnnumberedBackground, hasCoordinateGrid } from './background';
import { createFittedViewport, createPictureContext } from './picture-context';
import type { Scene, SceneNode } from './scene-node';
import type { Size, Viewport } from './viewport';

const THUMBNAIL_SIZE: Size = { width: 172, height: 152 };
const THUMBNAIL_PADDING: Size = { width: 24, height: 24 };
const THUMBNAIL_LINE_SCALE = 0.75;
const MIN_THUMBNAIL_CELL_SIZE = 12;
const SWATCH_CELL_SIZE = 12;
const EMPTY_THUMBNAIL_CELL_SIZE = 16;

/** All of the drawing's figures on its background, without labels. */
export function buildThumbnailScene(
  drawing: Pick<Drawing, 'shapes' | 'background'>,
  scheme: ColorScheme = 'light',
): Scene {
  const figures = sortRegionsFirst(resolveFigures(drawing.shapes));
  const drawnFigures = figures.filter(({ shape }) => !isRegion(shape));
  const bounds = mergeAllBounds(drawnFigures.map(getOverlayBounds));
  const viewport = bounds
    ? createFittedViewport(bounds, THUMBNAIL_SIZE, THUMBNAIL_PADDING)
    : createOriginViewport(THUMBNAIL_SIZE, EMPTY_THUMBNAIL_CELL_SIZE);
  const context = createPictureContext(viewport, scheme);
  const cellSize = roundUpToPreferredNumber(MIN_THUMBNAIL_CELL_SIZE / viewport.pointsPerUnit);
  const background = hasCoordinateGrid(drawing.shapes) ? 'cartesian' : drawing.background;
  const regionPartIds = getRegionPartIds(figures);
  const figureNodes = figures.flatMap((figure) => {
    const body = buildFigureBody(figure, context, regionPartIds.has(figure.shape.id));
    return body ? body.interiorNodes.concat(body.outlineNodes).map(scaleStrokeWidth) : [];
  });
  const step = getGridStep(cellSize, viewport.pointsPerUnit);
  return {
    ...THUMBNAIL_SIZE,
    nodes: buildUnnumberedBackground(context, background, step).concat(figureNodes),
  };
}

/** A square sample of a background, `size` points wide. */
export function buildSwatchScene(background: Background, size: number, scheme: ColorScheme): Scene {
  const viewport = createOriginViewport({ width: size, height: size }, SWATCH_CELL_SIZE);
  const context = createPictureContext(viewport, scheme);
  const nodes = buildUnnumberedBackground(context, background, { size: 1, majorInterval: 1 });
  return { width: size, height: size, nodes };
}

function createOriginViewport(size: Size, pointsPerUnit: number): Viewport {
  return { ...size, center: { x: 0, y: 0 }, pointsPerUnit };
}

function scaleStrokeWidth(node: SceneNode): SceneNode {
  if (node.kind !== 'path' || !node.stroke) return node;
  return { ...node, stroke: { ...node.stroke, width: THUMBNAIL_LINE_SCALE * node.stroke.width } };
}
