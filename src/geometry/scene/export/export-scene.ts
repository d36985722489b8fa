import { getBoundsSize, mergeAllBounds } from '../../figures/bounds';
import { clampNumber } from '../../figures/clamp';
import type { Bounds, Figure } from '../../figures/figure';
import { resolveFigures } from '../../figures/resolve-figures';
import type { DisplayOptions } from '../../model/display-options';
import type { Drawing } from '../../model/drawing';
import { isRegion } from '../../model/shape';
import { getOverlayBounds } from '../../overlays/overlay-geometry';
import { buildScene } from '../build-scene';
import { buildFigureScenes, getRegionPartIds } from '../figure-scenes';
import type { FigureScene } from '../scene-entry';
import { includeAnnotations } from '../labels/annotation-geometry';
import { createLabelFrame } from '../labels/label-frame';
import { requestValueLabels } from '../labels/value-labels';
import { hasCoordinateGrid, hasNumberedAxes } from '../background';
import { createFittedViewport } from '../picture-context';
import { getRectangleCenter, mergeRectangles, projectBounds } from '../rectangle';
import { unprojectPoint } from '../scene-context';
import type { SceneContext } from '../scene-context';
import type { Rectangle, Scene } from '../scene-node';
import type { MeasureText } from '../text-metrics';
import { createViewport } from '../viewport';
import type { Size, Viewport } from '../viewport';
import { appendCaption } from './caption';

export interface ExportSource {
  readonly drawing: Drawing;
  readonly canvasSize: Size;
  /** The caption describes this shape, or every shape when it is null. */
  readonly selectedShapeId: string | null;
  readonly displayOptions: DisplayOptions;
  readonly measureText: MeasureText;
}

export interface ExportLayout {
  readonly area: 'view' | 'all';
  readonly background: 'opaque' | 'transparent';
  readonly hasCaption: boolean;
}

export interface ExportScene extends Scene {
  readonly pointsPerUnit: number;
}

/** "All shapes" keeps the canvas's zoom while the shapes' long side is in this range of points. */
const MIN_CONTENT_SIZE = 280;
const MAX_CONTENT_SIZE = 2000;
const MARGIN = 24;
const MIN_CAPTION_WIDTH = 360;
/** The overscan for labels, moved ones included, while the extent of the content is measured. */
const MEASUREMENT_OVERSCAN = 4000;

/** The picture to export: in the light theme, and without selection or handles. */
export function buildExportScene(source: ExportSource, layout: ExportLayout): ExportScene {
  const { drawing, canvasSize, displayOptions, measureText } = source;
  const { shapes, view, baseScale, background, labelVisibility } = drawing;
  const figures = resolveFigures(shapes);
  const isOpaque = layout.background === 'opaque';
  const backgroundOptions = {
    background,
    baseScale,
    hasCoordinateGrid: hasCoordinateGrid(shapes),
    isTransparent: !isOpaque,
  };
  const viewSize = { width: Math.round(canvasSize.width), height: Math.round(canvasSize.height) };
  const viewContext: SceneContext = {
    viewport: createViewport(view, baseScale, viewSize),
    scheme: 'light',
    measureText,
    displayOptions,
    labelVisibility,
    overscan: 0,
    hasNumberedAxes: hasNumberedAxes(backgroundOptions),
  };
  const viewport =
    layout.area === 'all'
      ? getContentViewport(figures, viewContext, layout.hasCaption ? MIN_CAPTION_WIDTH : 0)
      : viewContext.viewport;
  const context = { ...viewContext, viewport };
  const scene = buildScene(figures, context, backgroundOptions);
  const captionFigures = layout.hasCaption
    ? selectCaptionFigures(figures, source.selectedShapeId)
    : [];
  return {
    ...appendCaption(scene, captionFigures, context, isOpaque),
    pointsPerUnit: viewport.pointsPerUnit,
  };
}

/** The viewport around every figure, overlay and label, with a margin. */
function getContentViewport(
  figures: readonly Figure[],
  context: SceneContext,
  minWidth: number,
): Viewport {
  const drawnFigures = figures.filter(({ shape }) => !isRegion(shape));
  const bounds = mergeAllBounds(
    drawnFigures.map((figure) =>
      includeAnnotations(
        getOverlayBounds(figure),
        figure,
        requestValueLabels(createLabelFrame(figure, context)).dimensions,
      ),
    ),
  );
  if (!bounds) return context.viewport;
  const viewport = getBoundsViewport(bounds, context.viewport.pointsPerUnit);
  const scenes = buildFigureScenes(figures, {
    ...context,
    viewport,
    overscan: MEASUREMENT_OVERSCAN,
  });
  const extent = scenes
    .flatMap(listExtents)
    .reduce(mergeRectangles, projectBounds(viewport, bounds));

  return {
    width: Math.max(minWidth, Math.ceil(extent.right - extent.left + 2 * MARGIN)),
    height: Math.ceil(extent.bottom - extent.top + 2 * MARGIN),
    center: unprojectPoint(viewport, getRectangleCenter(extent)),
    pointsPerUnit: viewport.pointsPerUnit,
  };
}

function getBoundsViewport(bounds: Bounds, pointsPerUnit: number): Viewport {
  const longSide = pointsPerUnit * getBoundsSize(bounds);
  const size = clampNumber(longSide, MIN_CONTENT_SIZE, MAX_CONTENT_SIZE);
  const viewport = createFittedViewport(
    bounds,
    { width: size, height: size },
    { width: 0, height: 0 },
  );
  return longSide === 0 ? { ...viewport, pointsPerUnit } : viewport;
}

/** Rectangles around the labels and overlay lines, which reach beyond the figure's bounds. */
function listExtents({ body, labelBoxes }: FigureScene): Rectangle[] {
  return [...labelBoxes, ...body.getOverlayObstacles()];
}

/** The selected figure, or else every figure that is not a region's part. */
function selectCaptionFigures(
  figures: readonly Figure[],
  selectedShapeId: string | null,
): Figure[] {
  if (selectedShapeId !== null) return figures.filter(({ shape }) => shape.id === selectedShapeId);
  const partIds = getRegionPartIds(figures);
  return figures.filter(({ shape }) => !partIds.has(shape.id));
}
