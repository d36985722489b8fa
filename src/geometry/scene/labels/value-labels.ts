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
import { buildAnnotationNodes, createAnnotationAnchor } from './annotation-geometry';
import type { LabelFrame } from './label-frame';
import type { LabelRequest } from './label-layout';
import { createTypedContent, createValueContent, typesetLabel } from './label-text';
import type { LabelText } from './label-text';
import { MAX_SIMPLE_VERTEX_COUNT, MIN_SIDE_LENGTH_EM, SERIF_SCALE } from './name-labels';

export interface ValueLabels {
  /** Givens and labels that the user wrote. */
  readonly importantRequests: readonly LabelRequest[];
  /** Derived lengths, then derived angles. */
  readonly derivedRequests: readonly LabelRequest[];
  /** The labelled radii, heights and diagonals, which need lines of their own. */
  readonly dimensions: readonly Annotation[];
}

const ANGLE_SCALE = 0.86;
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
    const request = createRequest(annotation, label, frame, isImportant);
    if (annotation.kind === 'dimension') dimensions.push(annotation);
    if (isImportant) importantRequests.push(request);
    else if (annotation.kind === 'angle') angleRequests.push(request);
    else lengthRequests.push(request);
  }
  return { importantRequests, derivedRequests: lengthRequests.concat(angleRequests), dimensions };
}

/** Among many short sides, a label would not clearly belong to one of them. */
function hasRoomForLabel(annotation: Annotation, { figure, context }: LabelFrame): boolean {
  if (figure.vertices.length <= MAX_SIMPLE_VERTEX_COUNT) return true;
  if (annotation.kind !== 'side' || annotation.key in figure.shape.givens) return true;
  const length = getDistance(toPoint(annotation.start), toPoint(annotation.end));
  const minLength = MIN_SIDE_LENGTH_EM * figure.shape.style.annotationSize;
  return length * context.viewport.pointsPerUnit >= minLength;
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
    anchor: createAnnotationAnchor(annotation, frame, isImportant),
    fallback: isDerivedAngle ? 'drop' : 'coverLines',
    offset: labelOverrides[key]?.offset,
    buildMarks: kind === 'angle' ? buildArc : undefined,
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
