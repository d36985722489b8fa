import { getBoundsCenter } from '../../figures/bounds';
import { getCyclicItem } from '../../figures/cyclic-list';
import type { Point } from '../../figures/figure';
import { mapRealPoint } from '../../figures/matrix';
import { memoizeByText } from '../../figures/memoize';
import {
  addPoints,
  getCrossProduct,
  getDistance,
  getLength,
  getPerpendicular,
  getUnitDirection,
  normalizeVector,
  scalePoint,
  subtractPoints,
} from '../../figures/vector';
import { getVertexKey, getVertexName } from '../../figures/vertex-names';
import { createText } from '../../notation/math-builders';
import type { MathNode } from '../../notation/math-node';
import { getOverlayGeometry } from '../../overlays/overlay-geometry';
import { resolveColor } from '../colors';
import { PALETTES } from '../palette';
import { isPointInRectangle } from '../rectangle';
import { projectPoint } from '../scene-context';
import { createPointAnchor } from './anchors';
import type { LabelAnchor } from './anchors';
import { getLabelGap, getOutwardSign, isInward } from './label-frame';
import type { LabelFrame } from './label-frame';
import { getLabelArea } from './label-layout';
import type { LabelRequest } from './label-layout';
import { SERIF_SCALE, createNameContent, createTypedContent, typesetLabel } from './label-text';

export const MAX_SIMPLE_VERTEX_COUNT = 6;
/** With more vertices, one is named only between sides of at least this many label sizes. */
const MIN_SIDE_LENGTH_EM = 1.6;

const UP_RIGHT: Point = { x: Math.SQRT1_2, y: -Math.SQRT1_2 };
const DOWN_LEFT: Point = { x: -Math.SQRT1_2, y: Math.SQRT1_2 };
const DOWN: Point = { x: 0, y: 1 };
const CENTER_GAP = 7;
const HANDLE_CLEARANCE = 3;
const EXAMPLE_NOTE = 'Example figure';
const EXAMPLE_NOTE_GAP = 34;
/** The unit vectors of a straight angle's sides have a sum shorter than this. */
const STRAIGHT_ANGLE_TOLERANCE = 1e-6;

const getCenterContent = memoizeByText(createTypedContent);

export function requestVertexNames(frame: LabelFrame): LabelRequest[] {
  const { figure, context, matrix } = frame;
  const { shape } = figure;
  const { vertices } = figure.localGeometry;
  const { annotationColor, annotationSize } = shape.style;
  const color = resolveColor(annotationColor, context.scheme);
  const isSimple = vertices.length <= MAX_SIMPLE_VERTEX_COUNT;
  const minSideLength = MIN_SIDE_LENGTH_EM * annotationSize;
  const gap = getLabelGap(frame) + HANDLE_CLEARANCE;
  const projectVertex = (index: number): Point =>
    mapRealPoint(matrix, getCyclicItem(vertices, index).position);
  const labelArea = getLabelArea(context);
  const requests: LabelRequest[] = [];
  frame.getVertexIndexes().forEach((index) => {
    const position = projectVertex(index);
    if (!isSimple && !isPointInRectangle(position, labelArea)) return;
    const previous = projectVertex(index - 1);
    const next = projectVertex(index + 1);
    if (
      !isSimple &&
      Math.min(getDistance(position, previous), getDistance(position, next)) < minSideLength
    )
      return;
    const direction = getOutwardDirection(frame, previous, position, next);
    const request = requestName(frame, {
      key: getVertexKey(index),
      content: createNameContent(getVertexName(shape, index)),
      anchor: createPointAnchor(
        position,
        direction,
        gap,
        (rotatedDirection) => !isInward(frame, position, rotatedDirection),
      ),
      color,
      fontSize: SERIF_SCALE * annotationSize,
    });
    if (request) requests.push(request);
  });
  return requests;
}

/** Along the bisector of a polygon's exterior angle, or away from another figure's middle. */
function getOutwardDirection(
  frame: LabelFrame,
  previous: Point,
  vertex: Point,
  next: Point,
): Point {
  const { vertices, contours } = frame.figure.localGeometry;
  if (vertices.length < 3 || contours[0]?.edges.length !== vertices.length) {
    const offset = subtractPoints(
      vertex,
      projectPoint(frame.context.viewport, getBoundsCenter(frame.figure.bounds)),
    );
    return getLength(offset) < 1 ? UP_RIGHT : normalizeVector(offset);
  }
  const incoming = getUnitDirection(previous, vertex);
  const sum = addPoints(incoming, getUnitDirection(next, vertex));
  const bisector =
    getLength(sum) < STRAIGHT_ANGLE_TOLERANCE ? getPerpendicular(incoming) : normalizeVector(sum);
  const outwardProduct = getOutwardSign(frame.figure) * getCrossProduct(incoming, bisector);
  const isBisectorInward =
    outwardProduct === 0 ? isInward(frame, vertex, bisector) : outwardProduct < 0;
  return isBisectorInward ? scalePoint(bisector, -1) : bisector;
}

/** The names of the centres that the figure's overlays mark. */
export function requestCenterNames(frame: LabelFrame): LabelRequest[] {
  const { figure, context } = frame;
  const { style, overlays } = figure.shape;
  if (overlays.length === 0) return [];
  return getOverlayGeometry(figure).flatMap((overlay) =>
    overlay.centers.flatMap(
      ({ name, position }) =>
        requestName(frame, {
          key: `center:${name}`,
          content: getCenterContent(name),
          anchor: createPointAnchor(
            projectPoint(context.viewport, position),
            DOWN_LEFT,
            CENTER_GAP,
          ),
          color: resolveColor(style.overlayColor, context.scheme),
          fontSize: 1.1 * style.annotationSize,
        }) ?? [],
    ),
  );
}

/** The note under a figure whose givens do not fix its shape. */
export function requestExampleNote({ figure, context }: LabelFrame): LabelRequest[] {
  const override = figure.shape.labelOverrides['example'];
  if (!figure.isExample || override?.isHidden) return [];
  const { bounds } = figure;
  const bottom = projectPoint(context.viewport, { x: getBoundsCenter(bounds).x, y: bounds.minY });
  const content = createText(override?.text ?? EXAMPLE_NOTE);
  const fontSize = 0.82 * figure.shape.style.annotationSize;
  return [
    {
      key: 'example',
      label: typesetLabel(content, 'sans', fontSize, context.measureText),
      color: PALETTES[context.scheme].textMuted,
      anchor: createPointAnchor(bottom, DOWN, EXAMPLE_NOTE_GAP),
      fallback: 'show',
      offset: override?.offset,
    },
  ];
}

interface NameLabel {
  readonly key: string;
  readonly content: MathNode;
  readonly anchor: LabelAnchor;
  readonly color: string;
  readonly fontSize: number;
}

function requestName({ figure, context }: LabelFrame, name: NameLabel): LabelRequest | null {
  const { key, anchor, color, fontSize } = name;
  const override = figure.shape.labelOverrides[key];
  if (override?.isHidden) return null;
  const content = override?.text === undefined ? name.content : createNameContent(override.text);
  const label = typesetLabel(content, 'serif', fontSize, context.measureText);
  return { key, label, color, anchor, fallback: 'coverLines', offset: override?.offset };
}
