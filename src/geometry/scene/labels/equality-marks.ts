import { getTickCounts } from '../../figures/marks';
import { mapRealPoint } from '../../figures/matrix';
import {
  addPoints,
  getDistance,
  getMidpoint,
  getUnitDirection,
  movePoint,
} from '../../figures/vector';
import { resolveColor } from '../colors';
import { createRightAngleCommands, createTickCommands } from '../marks';
import { createCenteredRectangle, isPointInRectangle } from '../rectangle';
import { getClipRectangle } from '../scene-context';
import type { LabelBox, PathCommand, PathNode, SceneNode } from '../scene-node';
import { isCrossedSide, isMarkedRightAngle, projectAngle } from './annotation-geometry';
import type { LabelFrame } from './label-frame';
import { getMarkStroke } from './mark-style';

export interface EqualityMarks {
  readonly nodes: readonly SceneNode[];
  /** A right-angle mark is that angle's label: the user can select it to hide or replace it. */
  readonly labelBoxes: readonly LabelBox[];
}

/** In points. Smaller marks, or ticks on shorter sides, would be illegible. */
const MIN_RIGHT_ANGLE_SIZE = 4;
const MIN_TICKED_LENGTH = 20;

const NO_MARKS: EqualityMarks = { nodes: [], labelBoxes: [] };

/** The figure's right-angle marks and equal-side ticks. */
export function buildEqualityMarks(frame: LabelFrame): EqualityMarks {
  const { figure, context, matrix } = frame;
  const tickCounts = getTickCounts(figure);
  const annotations = frame
    .getAnnotations()
    .filter(
      (annotation) => tickCounts.has(annotation.key) || isMarkedRightAngle(annotation, figure),
    );
  if (annotations.length === 0) return NO_MARKS;
  const { id: shapeId, style, labelOverrides } = figure.shape;
  const clip = getClipRectangle(context);
  const tickWidth = Math.max(style.annotationWidth, 0.6 * style.strokeWidth);
  const tickCommands: PathCommand[] = [];
  const cornerCommands: PathCommand[] = [];
  const labelBoxes: LabelBox[] = [];
  for (const annotation of annotations) {
    const { key } = annotation;
    const tickCount = tickCounts.get(key);
    if (
      annotation.kind === 'side' &&
      tickCount !== undefined &&
      !isCrossedSide(annotation, figure)
    ) {
      const start = mapRealPoint(matrix, annotation.start);
      const end = mapRealPoint(matrix, annotation.end);
      const middle = getMidpoint(start, end);
      if (getDistance(start, end) < MIN_TICKED_LENGTH || !isPointInRectangle(middle, clip))
        continue;
      const direction = getUnitDirection(start, end);
      tickCommands.push(...createTickCommands(middle, direction, tickCount, tickWidth));
    } else if (annotation.kind === 'angle') {
      const override = labelOverrides[key];
      if (override?.isHidden || override?.text !== undefined) continue;
      const {
        vertex,
        firstDirection,
        secondDirection,
        rightAngleSize: size,
      } = projectAngle(annotation, frame);
      if (size < MIN_RIGHT_ANGLE_SIZE || !isPointInRectangle(vertex, clip)) continue;
      cornerCommands.push(
        ...createRightAngleCommands(vertex, firstDirection, secondDirection, size),
      );
      const center = movePoint(vertex, addPoints(firstDirection, secondDirection), 0.75 * size);
      const rectangle = createCenteredRectangle(center, { width: size / 2, height: size / 2 });
      labelBoxes.push({ ...rectangle, shapeId, key, text: '90°' });
    }
  }
  const tickStroke = { color: resolveColor(style.strokeColor, context.scheme), width: tickWidth };
  const nodes: PathNode[] = [
    { kind: 'path', commands: cornerCommands, stroke: getMarkStroke(style, context.scheme) },
    { kind: 'path', commands: tickCommands, stroke: tickStroke },
  ];
  return { nodes: nodes.filter(({ commands }) => commands.length > 0), labelBoxes };
}
