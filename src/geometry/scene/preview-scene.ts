import { getPointsBounds, mergeBounds } from '../figures/bounds';
import type { Annotation, Bounds, Figure } from '../figures/figure';
import { toPoint } from '../figures/real-vector';
import { resolveFigure } from '../figures/resolve-figures';
import { DEFAULT_STYLE } from '../model/shape';
import { formatMathAsText } from '../notation/plain-text';
import { buildFigureBody } from './figure-body';
import { buildMeasurementHighlight } from './highlight';
import {
  buildAnnotationNodes,
  createAnnotationAnchor,
  projectAnnotation,
} from './labels/annotation-geometry';
import type { LabelFrame } from './labels/label-frame';
import { buildLabelNodes, placeLabels } from './labels/label-layout';
import type { LabelRequest } from './labels/label-layout';
import { typesetLabel } from './labels/label-text';
import { SERIF_SCALE, requestVertexNames } from './labels/name-labels';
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

const LABELLED_PADDING: Size = { width: 40, height: 29 };
const UNLABELLED_PADDING: Size = { width: 40, height: 16 };
const FONT_SIZE = 13.5;
const LINE_WIDTH = 2;
const EMPHASIZED_LINE_WIDTH = 3.5;

/** A form's picture of `figure`: fitted to `options.size`, and labelled with symbols only. */
export function buildPreviewScene(figure: Figure, options: PreviewOptions): Scene {
  const { size, scheme, focusedKey, invalidKeys } = options;
  const palette = PALETTES[scheme];
  const annotations = selectAnnotations(figure, options);
  const hasOuterLabels =
    figure.vertices.length > 0 || annotations.some(({ kind }) => kind !== 'dimension');
  const padding = hasOuterLabels ? LABELLED_PADDING : UNLABELLED_PADDING;
  const viewport = createFittedViewport(getPreviewBounds(figure), size, padding);
  const context = createPictureContext(viewport, scheme, options.measureText);
  const frame = { figure: restyleFigure(figure, options.isMuted), context };
  const body = buildFigureBody(frame.figure, context, false);
  if (!body) return { ...size, nodes: [] };

  const getColor = (key: string): string | null => {
    if (invalidKeys.includes(key)) return palette.danger;
    return key === focusedKey ? palette.overlay : null;
  };
  const plainNodes: SceneNode[] = [];
  const emphasizedNodes: SceneNode[] = [];
  const requests: LabelRequest[] = [];
  for (const annotation of annotations) {
    const color = getColor(annotation.key);
    const isOnOutline = annotation.kind === 'side' || annotation.kind === 'arc';
    if (color !== null) {
      const width = isOnOutline ? EMPHASIZED_LINE_WIDTH : LINE_WIDTH;
      emphasizedNodes.push(...buildAnnotationNodes(annotation, frame, { color, width }));
    } else if (!isOnOutline && !isNamedByVertex(annotation, figure)) {
      plainNodes.push(
        ...buildAnnotationNodes(annotation, frame, { color: palette.axis, width: 1.25 }),
      );
    }
    const isRepeated = requests.some(({ key }) => key === annotation.key);
    if (!isRepeated && !isNamedByVertex(annotation, figure)) {
      requests.push(requestSymbol(annotation, frame, color ?? palette.text));
    }
  }
  for (const key of focusedKey === null ? invalidKeys : [focusedKey, ...invalidKeys]) {
    emphasizedNodes.push(
      ...buildMeasurementHighlight(frame, key, getColor(key) ?? palette.overlay),
    );
  }
  const obstacles = {
    outline: body.getOutlineObstacles(),
    lines: createLineObstacles(
      annotations
        .filter(({ kind }) => kind === 'dimension')
        .map((annotation) => projectAnnotation(annotation, context)),
      getClipRectangle(context),
    ),
    labels: [],
    strips: [],
  };
  const names = body.hasRoomForLabels() ? requestVertexNames(frame) : [];
  const labelNodes = buildLabelNodes(
    placeLabels(requests.concat(names), obstacles, context),
    context,
  );
  return {
    ...size,
    nodes: body.interiorNodes.concat(plainNodes, body.outlineNodes, emphasizedNodes, labelNodes),
  };
}

/** The annotations of the form's fields that are prominent, filled in, focused or invalid. */
function selectAnnotations(
  figure: Figure,
  { focusedKey, invalidKeys }: PreviewOptions,
): Annotation[] {
  const isFromCoordinates = figure.shape.vertices.length > 0;
  return figure.annotations.filter(
    ({ key, isPrimary }) =>
      (isPrimary && !isFromCoordinates) ||
      key in figure.shape.givens ||
      key === focusedKey ||
      invalidKeys.includes(key),
  );
}

/** Includes every annotation, so that the figure stays still as the focus moves between fields. */
function getPreviewBounds({ bounds, annotations }: Figure): Bounds {
  const points = annotations.flatMap((annotation) =>
    annotation.kind === 'dimension' ? [toPoint(annotation.start), toPoint(annotation.end)] : [],
  );
  return points.length > 0 ? mergeBounds(bounds, getPointsBounds(points)) : bounds;
}

/** True for a polygon's angle such as A, which its vertex's name already labels. */
function isNamedByVertex(annotation: Annotation, { vertices }: Figure): boolean {
  const symbolText = formatMathAsText(annotation.symbol);
  return annotation.kind === 'angle' && vertices.some(({ name }) => symbolText.endsWith(name));
}

function requestSymbol(annotation: Annotation, frame: LabelFrame, color: string): LabelRequest {
  const fontSize = SERIF_SCALE * FONT_SIZE;
  return {
    key: annotation.key,
    label: typesetLabel(annotation.symbol, 'serif', fontSize, frame.context.measureText),
    color,
    anchor: createAnnotationAnchor(annotation, frame, true),
    fallback: 'coverLines',
  };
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
