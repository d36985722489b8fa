import type { Annotation, RealPoint } from '../../figures/figure';
import { getFloatDistance } from '../../figures/real-vector';
import { resolveColor } from '../colors';
import { createAnnotationAnchor } from './annotation-anchors';
import { hasOwnLines, isCrossedSide } from './annotation-geometry';
import { isInLabelReach } from './label-frame';
import type { LabelFrame } from './label-frame';
import type { LabelRequest } from './label-layout';
import type { LabelText } from './label-text';
import { getMarkStroke, getMutedColor } from './mark-style';
import { MAX_SIMPLE_VERTEX_COUNT } from './name-labels';
import { typesetAnnotation } from './value-text';

export interface ValueLabels {
  /** Givens, labels that the user wrote, and the values of an answer key. */
  readonly importantRequests: readonly LabelRequest[];
  /** Derived lengths, then derived angles. */
  readonly derivedRequests: readonly LabelRequest[];
  /** The labelled radii, heights, diagonals and central angles, which need lines of their own. */
  readonly dimensions: readonly Annotation[];
}

/** The length in label sizes that an angle's arms, or a side between two names, need for a value. */
const MIN_SIDE_LENGTH_EM = 3.6;
const MIN_DIMENSION_LENGTH_EM = 1;

export function requestValueLabels(frame: LabelFrame): ValueLabels {
  const { figure, context } = frame;
  const { labelVisibility } = context;
  const importantRequests: LabelRequest[] = [];
  const lengthRequests: LabelRequest[] = [];
  const angleRequests: LabelRequest[] = [];
  const dimensions: Annotation[] = [];
  const labeledKeys = new Set<string>();
  for (const annotation of frame.getAnnotations()) {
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
    const label = typesetAnnotation(annotation, frame);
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
  const isSimple = figure.localGeometry.vertices.length <= MAX_SIMPLE_VERTEX_COUNT;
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
  const minLength = minLengthEm * figure.shape.style.annotationSize;
  return getFloatDistance(start, end) * context.viewport.pointsPerUnit >= minLength;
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
