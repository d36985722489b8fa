import type { Annotation, RealPoint } from '../../figures/figure';
import { memoizeByIdentity } from '../../figures/memoize';
import { toPoint } from '../../figures/real-vector';
import { getDistance } from '../../figures/vector';
import type { DisplayOptions } from '../../model/display-options';
import type { ShapeStyle } from '../../model/shape';
import { findMeasurement } from '../../results/figure-measurements';
import type { Measurement } from '../../results/measurement';
import { mixColors, resolveColor } from '../colors';
import { PALETTES } from '../palette';
import type { ColorScheme } from '../palette';
import type { Stroke } from '../scene-node';
import type { MeasureText } from '../text-metrics';
import { createAnnotationAnchor } from './annotation-anchors';
import { hasOwnLines, isCrossedSide, isMarkedRightAngle } from './annotation-geometry';
import { isInLabelReach } from './label-frame';
import type { LabelFrame } from './label-frame';
import type { LabelRequest } from './label-layout';
import { SERIF_SCALE, createTypedContent, createValueContent, typesetLabel } from './label-text';
import type { LabelText } from './label-text';
import { MAX_SIMPLE_VERTEX_COUNT } from './name-labels';

export interface ValueLabels {
  /** Givens, labels that the user wrote, and the values of an answer key. */
  readonly importantRequests: readonly LabelRequest[];
  /** Derived lengths, then derived angles. */
  readonly derivedRequests: readonly LabelRequest[];
  /** The labelled radii, heights, diagonals and central angles, which need lines of their own. */
  readonly dimensions: readonly Annotation[];
}

interface CachedValue {
  readonly annotationSize: number;
  readonly measureText: MeasureText;
  readonly label: LabelText;
}

const ANGLE_SCALE = 0.86;
/** The length in label sizes that an angle's arms, or a side between two names, need for a value. */
const MIN_SIDE_LENGTH_EM = 3.6;
const MIN_DIMENSION_LENGTH_EM = 1;
/** How far the colour of marks and derived angles moves towards the background's. */
const MUTED_RATIO = 0.3;

/** Measurements keep their identity while a figure moves and while the view does. */
const getValueCache = memoizeByIdentity<DisplayOptions, WeakMap<Measurement, CachedValue>>(
  () => new WeakMap(),
);
const mutedColors = { light: new Map<string, string>(), dark: new Map<string, string>() };

export function requestValueLabels(frame: LabelFrame): ValueLabels {
  const { figure, context } = frame;
  const { labelVisibility } = context;
  const importantRequests: LabelRequest[] = [];
  const lengthRequests: LabelRequest[] = [];
  const angleRequests: LabelRequest[] = [];
  const dimensions: Annotation[] = [];
  const labeledKeys = new Set<string>();
  for (const annotation of figure.annotations) {
    const { key } = annotation;
    const override = figure.shape.labelOverrides[key];
    const isGiven = labelVisibility !== 'none' && key in figure.shape.givens;
    const isAnswer =
      labelVisibility === 'answers' && annotation.isPrimary && canFitLabel(annotation, frame);
    const isImportant = isGiven || isAnswer || override?.text !== undefined;
    const isShown =
      isImportant ||
      ((labelVisibility === 'all' || labelVisibility === 'answers') &&
        annotation.isPrimary &&
        (override !== undefined || canFitLabel(annotation, frame)));
    if (!isShown || override?.isHidden || labeledKeys.has(key)) continue;
    const label =
      override?.text === undefined
        ? typesetValue(annotation, frame)
        : (typesetAnswer(override.text, annotation, frame) ??
          typesetTypedText(override.text, frame));
    if (!label) continue;
    labeledKeys.add(key);
    if (hasOwnLines(annotation, figure)) dimensions.push(annotation);
    const request = createRequest(annotation, label, frame, isImportant, dimensions);
    if (isImportant) importantRequests.push(request);
    else if (annotation.kind === 'angle') angleRequests.push(request);
    else lengthRequests.push(request);
  }
  return { importantRequests, derivedRequests: lengthRequests.concat(angleRequests), dimensions };
}

/**
 * False where a derived value could not fit or would not clearly belong to one line, which spares
 * measuring it: in an angle with short arms, among many short sides, or where sides cross.
 */
function canFitLabel(annotation: Annotation, frame: LabelFrame): boolean {
  const { figure } = frame;
  const isSimple = figure.vertices.length <= MAX_SIMPLE_VERTEX_COUNT;
  if (annotation.kind === 'angle') {
    const { vertex, from, to } = annotation;
    return (
      (isSimple || isInLabelReach(frame, vertex)) &&
      isLongEnough(vertex, from, frame) &&
      isLongEnough(vertex, to, frame)
    );
  }
  if (annotation.kind === 'arc') return true;
  const { start, end } = annotation;
  if (annotation.kind === 'dimension')
    return isLongEnough(start, end, frame, MIN_DIMENSION_LENGTH_EM);
  if (isSimple) return !isCrossedSide(annotation, figure);
  return (
    (isInLabelReach(frame, start) || isInLabelReach(frame, end)) &&
    isLongEnough(start, end, frame) &&
    !isCrossedSide(annotation, figure)
  );
}

function isLongEnough(
  start: RealPoint,
  end: RealPoint,
  { figure, context }: LabelFrame,
  minLengthEm = MIN_SIDE_LENGTH_EM,
): boolean {
  const length = getDistance(toPoint(start), toPoint(end)) * context.viewport.pointsPerUnit;
  return length >= minLengthEm * figure.shape.style.annotationSize;
}

/** Null for an unknown value, and for a right angle, which has a mark instead. */
function typesetValue(annotation: Annotation, frame: LabelFrame): LabelText | null {
  return isMarkedRightAngle(annotation, frame.figure)
    ? null
    : typesetMeasurement(annotation, frame);
}

/** The value of the measurement that `annotation` shows, or null when it is unknown. */
export function typesetMeasurement(
  annotation: Annotation,
  { figure, context }: LabelFrame,
): LabelText | null {
  const measurement = findMeasurement(figure, annotation.key);
  const result = measurement?.result;
  if (!measurement || result?.status !== 'known') return null;
  const { displayOptions, measureText } = context;
  const { annotationSize } = figure.shape.style;
  const cache = getValueCache(displayOptions);
  const entry = cache.get(measurement);
  if (entry?.annotationSize === annotationSize && entry.measureText === measureText)
    return entry.label;
  const symbol =
    annotation.kind === 'dimension' || annotation.kind === 'arc' ? annotation.symbol : undefined;
  const value = result.getDisplayedValue(displayOptions);
  const content = createValueContent(value, measurement.dimension, displayOptions, symbol);
  const label =
    annotation.kind === 'angle'
      ? typesetLabel(content, 'sans', ANGLE_SCALE * annotationSize, measureText)
      : typesetLabel(content, 'sansMedium', annotationSize, measureText);
  cache.set(measurement, { annotationSize, measureText, label });
  return label;
}

/** "`text` = value". Null outside an answer key, and for an unknown value. */
function typesetAnswer(
  text: string,
  { key }: Annotation,
  { figure, context }: LabelFrame,
): LabelText | null {
  if (context.labelVisibility !== 'answers') return null;
  const measurement = findMeasurement(figure, key);
  if (measurement?.result.status !== 'known') return null;
  const { displayOptions, measureText } = context;
  const value = measurement.result.getDisplayedValue(displayOptions);
  const symbol = createTypedContent(text);
  const content = createValueContent(value, measurement.dimension, displayOptions, symbol);
  return typesetLabel(content, 'sansMedium', figure.shape.style.annotationSize, measureText);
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

  return {
    key,
    label,
    color: isDerivedAngle
      ? getMutedColor(style, scheme)
      : resolveColor(style.annotationColor, scheme),
    anchor: createAnnotationAnchor(annotation, frame, isImportant, dimensions),
    fallback: isDerivedAngle ? 'drop' : 'coverLines',
    offset: labelOverrides[key]?.offset,
    arcStroke:
      kind === 'angle' && !dimensions.includes(annotation)
        ? getMarkStroke(style, scheme)
        : undefined,
  };
}

/** The stroke of angle arcs and right-angle marks. */
export function getMarkStroke(style: ShapeStyle, scheme: ColorScheme): Stroke {
  return { color: getMutedColor(style, scheme), width: style.annotationWidth };
}

function getMutedColor({ annotationColor }: ShapeStyle, scheme: ColorScheme): string {
  const color =
    mutedColors[scheme].get(annotationColor) ??
    mixColors(
      resolveColor(annotationColor, scheme),
      PALETTES[scheme].canvasBackground,
      MUTED_RATIO,
    );
  mutedColors[scheme].set(annotationColor, color);
  return color;
}
