import { Real } from '../exact/real';
import type { Figure, Handle, Point } from '../figures/figure';
import { toApproximatePoint, toPoint } from '../figures/real-vector';
import { toLocalPoint } from '../figures/transform';
import {
  addPoints,
  getDirectionDegrees,
  normalizeDegrees,
  rotateVector,
  subtractPoints,
} from '../figures/vector';
import type { Shape } from '../model/shape';
import { getShapeDefinition } from '../shapes/definitions';
import { createDragFunction } from './drag-frame';
import type { DragFunction } from './drag-frame';
import { getRotation, rotateShape } from './shape-transforms';
import { getLengthStep, hasGridSnap, shouldTriggerHaptic } from './snapping';
import type { SnapContext } from './snapping';
import { getAnchor } from './typed-transform';

const SNAPPED_ROTATION_STEP = 15;
const SNAPPED_ANGLE_STEP = 5;
const UNSNAPPED_ANGLE_STEP = 1;

/** Drags a radius or angle handle of a curved shape. */
export function createCurveHandleDrag(
  { shape }: Figure,
  handle: Handle,
  start: Point,
  context: SnapContext,
): DragFunction {
  const { moveHandle } = getShapeDefinition(shape.type);
  const grabOffset = subtractPoints(toPoint(handle.position), start);
  const lengthStep = getLengthStep(context).float;
  const angleStep = context.index ? SNAPPED_ANGLE_STEP : UNSNAPPED_ANGLE_STEP;
  const getShape = (pointer: Point): Shape => {
    const worldPoint = toApproximatePoint(addPoints(pointer, grabOffset));
    const localPoint = toLocalPoint(shape.transform, worldPoint);
    const drag = { position: toPoint(localPoint), lengthStep, angleStep };
    return moveHandle?.(shape, handle.key, drag) ?? shape;
  };
  return createDragFunction(getShape, haveSameGivens, (movedShape) => ({
    shapes: haveSameGivens(movedShape, shape) ? [] : [movedShape],
    feedback: { kind: 'handle', handleKey: handle.key },
    isSnapped: hasGridSnap(context) && shouldTriggerHaptic('grid', context),
  }));
}

function haveSameGivens(first: Shape, second: Shape): boolean {
  return (
    JSON.stringify([first.givens, first.transform]) ===
    JSON.stringify([second.givens, second.transform])
  );
}

/** Rotates `movedFigures` about the anchor of `figure`, whose handle is at `handlePosition`. */
export function createRotationDrag(
  figure: Figure,
  movedFigures: readonly Figure[],
  handlePosition: Point,
  start: Point,
  isSnapEnabled: boolean,
): DragFunction {
  const center = getAnchor(figure);
  const anchor = toPoint(center);
  const startDegrees = getDirectionDegrees(subtractPoints(start, anchor));
  const startRotation = getRotation(figure.shape);
  const step = isSnapEnabled ? SNAPPED_ROTATION_STEP : UNSNAPPED_ANGLE_STEP;
  const getSteppedRotation = (pointer: Point): number => {
    const turn = getDirectionDegrees(subtractPoints(pointer, anchor)) - startDegrees;
    return normalizeDegrees(Math.round((startRotation.float + turn) / step) * step);
  };
  return createDragFunction(getSteppedRotation, Object.is, (rotation) => {
    const turn = Real.fromInteger(rotation).subtract(startRotation);
    const arm = rotateVector(subtractPoints(handlePosition, anchor), turn.float);
    const degrees = turn.subtract(Real.fromInteger(360 * Math.round(turn.float / 360)));
    return {
      shapes: degrees.isZero()
        ? []
        : movedFigures.map(({ shape }) => rotateShape(shape, turn, center)),
      feedback: { kind: 'rotation', position: addPoints(anchor, arm), anchor, degrees },
      isSnapped: isSnapEnabled,
    };
  });
}

/** Displaces the label `key` by whole screen points. */
export function createLabelDrag(
  { shape }: Figure,
  key: string,
  start: Point,
  pointsPerUnit: number,
): DragFunction {
  const override = shape.labelOverrides[key];
  const startOffset = override?.offset ?? { x: 0, y: 0 };
  return createDragFunction(
    (pointer): Point => ({
      x: Math.round(startOffset.x + (pointer.x - start.x) * pointsPerUnit) || 0,
      y: Math.round(startOffset.y - (pointer.y - start.y) * pointsPerUnit) || 0,
    }),
    (first, second) => first.x === second.x && first.y === second.y,
    (offset) => ({
      shapes: [
        { ...shape, labelOverrides: { ...shape.labelOverrides, [key]: { ...override, offset } } },
      ],
      feedback: { kind: 'label', key },
      isSnapped: false,
    }),
  );
}
