import type { Annotation, Figure } from '../../figures/figure';
import { IdentityCache } from '../../figures/identity-cache';
import type { DisplayOptions } from '../../model/display-options';
import { findMeasurement } from '../../results/figure-measurements';
import type { Measurement } from '../../results/measurement';
import type { MeasureText } from '../text-metrics';
import { isMarkedRightAngle } from './annotation-geometry';
import type { LabelFrame } from './label-frame';
import { SERIF_SCALE, createTypedContent, createValueContent, typesetLabel } from './label-text';
import type { LabelText } from './label-text';

interface CachedValue {
  readonly displayOptions: DisplayOptions;
  readonly annotationSize: number;
  readonly measureText: MeasureText;
  readonly label: LabelText;
}

const ANGLE_SCALE = 0.86;

/** Measurements keep their identity while a figure moves and while the view does. */
const cachedValues = new IdentityCache<Measurement, CachedValue>();

/** The label of `annotation`: the text that the user typed for it, or else its value. */
export function typesetAnnotation(annotation: Annotation, frame: LabelFrame): LabelText | null {
  const text = frame.figure.shape.labelOverrides[annotation.key]?.text;
  if (text === undefined) return typesetValue(annotation, frame);
  return typesetAnswer(text, annotation, frame) ?? typesetTypedText(text, frame);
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
  const measurement = findAnnotatedMeasurement(annotation, figure);
  const result = measurement?.result;
  if (!measurement || result?.status !== 'known') return null;
  const { displayOptions, measureText } = context;
  const { annotationSize } = figure.shape.style;
  const entry = cachedValues.get(measurement);
  if (
    entry?.displayOptions === displayOptions &&
    entry.annotationSize === annotationSize &&
    entry.measureText === measureText
  )
    return entry.label;
  const symbol =
    annotation.kind === 'dimension' || annotation.kind === 'arc' ? annotation.symbol : undefined;
  const value = result.getDisplayedValue(displayOptions);
  const content = createValueContent(value, measurement.dimension, displayOptions, symbol);
  const label =
    annotation.kind === 'angle'
      ? typesetLabel(content, 'sans', ANGLE_SCALE * annotationSize, measureText)
      : typesetLabel(content, 'sansMedium', annotationSize, measureText);
  cachedValues.set(measurement, { displayOptions, annotationSize, measureText, label });
  return label;
}

/** "`text` = value". Null outside an answer key, and for an unknown value. */
function typesetAnswer(
  text: string,
  annotation: Annotation,
  { figure, context }: LabelFrame,
): LabelText | null {
  if (context.labelVisibility !== 'answers') return null;
  const measurement = findAnnotatedMeasurement(annotation, figure);
  if (measurement?.result.status !== 'known') return null;
  const { displayOptions, measureText } = context;
  const value = measurement.result.getDisplayedValue(displayOptions);
  const symbol = createTypedContent(text);
  const content = createValueContent(value, measurement.dimension, displayOptions, symbol);
  return typesetLabel(content, 'sansMedium', figure.shape.style.annotationSize, measureText);
}

function findAnnotatedMeasurement(annotation: Annotation, figure: Figure): Measurement | null {
  return annotation.measurement ?? findMeasurement(figure, annotation.key);
}

/** Algebra such as "2x + 1" is set in the serif of variables, and other text like a value. */
function typesetTypedText(text: string, { figure, context }: LabelFrame): LabelText {
  const { annotationSize } = figure.shape.style;
  const content = createTypedContent(text);
  return content.kind === 'text'
    ? typesetLabel(content, 'sansMedium', annotationSize, context.measureText)
    : typesetLabel(content, 'serif', SERIF_SCALE * annotationSize, context.measureText);
}
