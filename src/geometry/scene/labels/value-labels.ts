import type { Annotation } from '../../figures/figure';
import { getFigureMarks } from '../../figures/marks';
import { toPoint } from '../../figures/real-vector';
import { getDistance } from '../../figures/vector';
import type { ShapeStyle } from '../../model/shape';
import { findMeasurement } from '../../results/figure-measurements';
import type { Measurement } from '../../results/measurement';
import { mixColors, resolveColor } from '../colors';
import { PALETTES } from '../palette';
import type { ColorScheme } from '../palette';
import type { SceneNode, Stroke } from '../scene-node';
import { createAnnotationAnchor } from './annotation-anchors';
import { hasOwnLines, isCrossedSide } from './annotation-geometry';
import { buildAnnotationNodes } from './annotation-nodes';
import type { LabelFrame } from './label-frame';
import type { LabelRequest } from './label-layout';
import { SERIF_SCALE, createTypedContent, createValueContent, typesetLabel } from './label-text';
import type { LabelText } from './label-text';
import { MAX_SIMPLE_VERTEX_COUNT } from './name-labels';

export interface ValueLabels {
  /** Givens and labels that the user wrote. */
  readonly importantRequests: readonly LabelRequest[];
  /** Derived lengths, then derived angles. */
  readonly derivedRequests: readonly LabelRequest[];
  /** The labelled radii, heights, diagonals and central angles, which need lines of their own. */
  readonly dimensions: readonly Annotation[];
}

const ANGLE_SCALE = 0.86;
/** The length, in label sizes, that a side of a many-sided polygon needs for a value and two names. */
const MIN_SIDE_LENGTH_EM = 3.8;
/** How far the colour of marks and derived angles moves towards the paper's. */
const MUTED_RATIO = 0.3;

const mutedColors = { light: new Map<string, string>(), dark: new Map<string, string>() };

export function requestValueLabels(frame: LabelFrame): ValueLabels {
  const { figure, context } = frame;
  const importantRequests: LabelRequest[] = [];
  const lengthRequests: LabelRequest[] = [];
  const angleRequests: LabelRequest[] = [];
  const dimensions: Annotation[] = [];
  const labelledKeys = new Set<string>();
  for (const annotation of figure.annotations) {
    const { key } = annotation;
    const override = figure.shape.labelOverrides[key];
    if (override?.isHidden || labelledKeys.has(key) || !hasRoomForLabel(annotation, frame))
      continue;
    const measurement = findMeasurement(figure, key);
    const isGiven = measurement?.isGiven === true && context.labelVisibility !== 'none';
    const isImportant = isGiven || override?.text !== undefined;
    if (!isImportant && !(annotation.isPrimary && context.labelVisibility === 'all')) continue;
    const label =
      override?.text === undefined
        ? typesetValue(annotation, measurement, frame)
        : typesetTypedText(override.text, frame);
    if (!label) continue;
    labelledKeys.add(key);
    if (hasOwnLines(annotation, figure)) dimensions.push(annotation);
    const request = createRequest(annotation, label, frame, isImportant, dimensions);
    if (isImportant) importantRequests.push(request);
    else if (annotation.kind === 'angle') angleRequests.push(request);
    else lengthRequests.push(request);
  }
  return { importantRequests, derivedRequests: lengthRequests.concat(angleRequests), dimensions };
}

/** Among many short sides, or where sides cross, a label would not clearly belong to one. */
function hasRoomForLabel(annotation: Annotation, { figure, context }: LabelFrame): boolean {
  const { givens, labelOverrides, style } = figure.shape;
  if (annotation.key in givens || annotation.key in labelOverrides) return true;
  if (isCrossedSide(annotation, figure)) return false;
  if (figure.vertices.length <= MAX_SIMPLE_VERTEX_COUNT || annotation.kind === 'arc') return true;
  const [start, end] =
    annotation.kind === 'angle'
      ? [annotation.vertex, annotation.from]
      : [annotation.start, annotation.end];
  const length = getDistance(toPoint(start), toPoint(end)) * context.viewport.pointsPerUnit;
  return length >= MIN_SIDE_LENGTH_EM * style.annotationSize;
}

/** Null for an unknown value, and for a right angle, whose mark says it all. */
function typesetValue(
  annotation: Annotation,
  measurement: Measurement | null | undefined,
  frame: LabelFrame,
): LabelText | null {
  const isRightAngle =
    annotation.kind === 'angle' && getFigureMarks(frame.figure).rightAngleKeys.has(annotation.key);
  return measurement && !isRightAngle ? typesetMeasurement(annotation, measurement, frame) : null;
}

export function typesetMeasurement(
  annotation: Pick<Annotation, 'kind' | 'symbol'>,
  { result, dimension }: Measurement,
  { figure, context }: LabelFrame,
): LabelText | null {
  if (result.status !== 'known') return null;
  const { displayOptions, measureText } = context;
  const { annotationSize } = figure.shape.style;
  const hasSymbol = annotation.kind === 'dimension' || annotation.kind === 'arc';
  const content = createValueContent(
    result.getDisplayedValue(displayOptions),
    dimension,
    displayOptions,
    hasSymbol ? annotation.symbol : undefined,
  );
  return annotation.kind === 'angle'
    ? typesetLabel(content, 'sans', ANGLE_SCALE * annotationSize, measureText)
    : typesetLabel(content, 'sansMedium', annotationSize, measureText);
}

/** Algebra such as "2x + 1" is set in the serif of variables, and other text like a value. */
function typesetTypedText(text: string, { figure, context }: LabelFrame): LabelText {
  const { annotationSize } = figure.shape.style;
  const content = createTypedContent(text);
  return content.kind === 'text'
    ? typesetLabel(content, 'sansMedium', annotationSize, context.measureText)
    : typesetLabel(content, 'serif', SERIF_SCALE * annotationSize, context.measureText);
}

function createRequest(
  annotation: Annotation,
  label: LabelText,
  frame: LabelFrame,
  isImportant: boolean,
  dimensions: readonly Annotation[],
): LabelRequest {
  const { key, kind } = annotation;
  const { style, labelOverrides } = frame.figure.shape;
  const { scheme } = frame.context;
  const isDerivedAngle = kind === 'angle' && !isImportant;
  const buildArc = (): SceneNode[] =>
    buildAnnotationNodes(annotation, frame, getMarkStroke(style, scheme));
  return {
    key,
    label,
    color: isDerivedAngle
      ? getMutedColor(style, scheme)
      : resolveColor(style.annotationColor, scheme),
    anchor: createAnnotationAnchor(annotation, frame, isImportant, dimensions),
    fallback: isDerivedAngle ? 'drop' : 'coverLines',
    offset: labelOverrides[key]?.offset,
    buildMarks: kind === 'angle' && !hasOwnLines(annotation, frame.figure) ? buildArc : undefined,
  };
}

/** The stroke of angle arcs and right-angle marks. */
export function getMarkStroke(style: ShapeStyle, scheme: ColorScheme): Stroke {
  return { color: getMutedColor(style, scheme), width: style.annotationWidth };
}

function getMutedColor({ annotationColor }: ShapeStyle, scheme: ColorScheme): string {
  const color =
    mutedColors[scheme].get(annotationColor) ??
    mixColors(resolveColor(annotationColor, scheme), PALETTES[scheme].paper, MUTED_RATIO);
  mutedColors[scheme].set(annotationColor, color);
  return color;
}
