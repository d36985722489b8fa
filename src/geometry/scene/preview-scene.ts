import type { Annotation, Figure } from '../figures/figure';
import { resolveFigure } from '../figures/resolve-figures';
import { DEFAULT_STYLE } from '../model/shape';
import { formatMathAsText } from '../notation/plain-text';
import { buildFigureBody } from './figure-body';
import type { FigureBody } from './figure-body';
import { buildEmphasis } from './highlight';
import { createAnnotationAnchor } from './labels/annotation-anchors';
import { includeAnnotations, projectOwnLines } from './labels/annotation-geometry';
import { buildAnnotationNodes } from './labels/annotation-nodes';
import { createLabelFrame } from './labels/label-frame';
import type { LabelFrame } from './labels/label-frame';
import { buildLabelNodes, positionLabels } from './labels/label-layout';
import type { LabelRequest } from './labels/label-layout';
import { SERIF_SCALE, typesetLabel } from './labels/label-text';
import { requestVertexNames } from './labels/name-labels';
import { createLineObstacles } from './labels/obstacles';
import { PALETTES } from './palette';
import type { ColorScheme } from './palette';
import { createFittedViewport, createPictureContext } from './picture-context';
import { getClipRectangle } from './scene-context';
import type { Scene, SceneNode } from './scene-node';
import type { MeasureText } from './text-metrics';
import type { Size } from './viewport';

export interface PreviewOptions {
  readonly size: Size;
  readonly scheme: ColorScheme;
  readonly measureText: MeasureText;
  /** The quantity whose field has the focus. */
  readonly focusedKey: string | null;
  readonly invalidKeys: readonly string[];
  /** Draws a grey placeholder rather than the user's figure. */
  readonly isMuted: boolean;
}

const LABELED_PADDING: Size = { width: 40, height: 29 };
const UNLABELED_PADDING: Size = { width: 40, height: 16 };
const FONT_SIZE = 13.5;
const LINE_WIDTH = 2;
const DIMENSION_LINE_WIDTH = 1.25;

/** A form's picture of `figure`: fitted to `options.size`, and labelled with symbols only. */
export function buildPreviewScene(figure: Figure, options: PreviewOptions): Scene {
  const { size, scheme, focusedKey, invalidKeys } = options;
  const annotations = selectAnnotations(figure, options);
  // Every annotation counts, so that the figure stays still as the focus moves between fields.
  const bounds = includeAnnotations(figure.bounds, figure, listFieldAnnotations(figure));
  const padding = figure.vertices.length > 0 ? LABELED_PADDING : UNLABELED_PADDING;
  const viewport = createFittedViewport(bounds, size, padding);
  const context = createPictureContext(viewport, scheme, options.measureText);
  const frame = createLabelFrame(restyleFigure(figure, options.isMuted), context);
  const body = buildFigureBody(frame.figure, context, false);
  if (!body) return { ...size, nodes: [] };

  const stroke = { color: PALETTES[scheme].axis, width: DIMENSION_LINE_WIDTH };
  const dimensionNodes = annotations
    .filter((annotation) => annotation.kind === 'dimension' || annotation.kind === 'angle')
    .filter((annotation) => !isNamedByVertex(annotation, figure))
    .flatMap((annotation) => buildAnnotationNodes(annotation, frame, stroke));
  const emphasizedKeys = new Set(invalidKeys.concat(focusedKey ?? []));
  const emphasisNodes = Array.from(emphasizedKeys).flatMap((key) =>
    buildEmphasis(frame, key, getKeyColor(key, options)),
  );
  const labelNodes = buildSymbolLabels(annotations, body, frame, options);
  return {
    ...size,
    nodes: body.interiorNodes.concat(dimensionNodes, body.outlineNodes, emphasisNodes, labelNodes),
  };
}

function getKeyColor(key: string, { scheme, focusedKey, invalidKeys }: PreviewOptions): string {
  if (invalidKeys.includes(key)) return PALETTES[scheme].danger;
  return key === focusedKey ? PALETTES[scheme].accent : PALETTES[scheme].text;
}

function buildSymbolLabels(
  annotations: readonly Annotation[],
  body: FigureBody,
  frame: LabelFrame,
  options: PreviewOptions,
): SceneNode[] {
  const { figure, context } = frame;
  const symbolRequests = annotations
    .filter(
      (annotation, index) => annotations.findIndex(({ key }) => key === annotation.key) === index,
    )
    .filter((annotation) => !isNamedByVertex(annotation, figure))
    .map((annotation): LabelRequest => ({
      key: annotation.key,
      label: typesetLabel(annotation.symbol, 'serif', SERIF_SCALE * FONT_SIZE, context.measureText),
      color: getKeyColor(annotation.key, options),
      anchor: createAnnotationAnchor(annotation, frame, true, annotations),
      fallback: 'coverLines',
    }));
  const requests = symbolRequests.concat(body.canFitLabels() ? requestVertexNames(frame) : []);
  const ownLines = annotations.flatMap((annotation) => projectOwnLines(annotation, frame));
  const obstacles = {
    hard: body.getOutlineObstacles(),
    soft: createLineObstacles(ownLines, getClipRectangle(context)),
  };
  return buildLabelNodes(positionLabels(requests, obstacles, context), context);
}

/** A shape from coordinates has no fields for its sides and angles, which can be thousands. */
function listFieldAnnotations({ shape, localGeometry }: Figure): readonly Annotation[] {
  return shape.vertices.length > 0 ? [] : localGeometry.annotations;
}

/** The annotations of the form's fields that are prominent, filled in, focused or invalid. */
function selectAnnotations(
  figure: Figure,
  { focusedKey, invalidKeys }: PreviewOptions,
): Annotation[] {
  return listFieldAnnotations(figure).filter(
    ({ key, isPrimary }) =>
      isPrimary || key in figure.shape.givens || key === focusedKey || invalidKeys.includes(key),
  );
}

/** True for a polygon's angle such as A, which its vertex's name already labels. */
function isNamedByVertex(annotation: Annotation, { vertices }: Figure): boolean {
  const symbolText = formatMathAsText(annotation.symbol);
  return annotation.kind === 'angle' && vertices.some(({ name }) => symbolText.endsWith(name));
}

function restyleFigure(figure: Figure, isMuted: boolean): Figure {
  const color = isMuted ? PALETTES.light.axis : DEFAULT_STYLE.strokeColor;
  const style = {
    ...DEFAULT_STYLE,
    strokeColor: color,
    fillColor: color,
    strokeWidth: LINE_WIDTH,
    annotationSize: FONT_SIZE,
  };
  return resolveFigure({ ...figure.shape, style, overlays: [], labelOverrides: {} });
}
