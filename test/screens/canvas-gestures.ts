import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { DEFAULT_VIEW } from '../../src/geometry/model/drawing';
import { createViewport, toScreenPoint } from '../../src/geometry/scene/viewport';
import type { Coordinates } from '../store/test-editor';
import { advanceTime } from './render-app';

const CANVAS_SIZE = { width: 390, height: 640 };

interface ActiveTouch {
  readonly moveTo: (point: Coordinates) => Promise<void>;
  readonly release: () => Promise<void>;
  readonly cancel: () => Promise<void>;
}

/** The gesture event's position for the world `point`, in the default view. */
function toEventPosition([x, y]: Coordinates): { x: number; y: number } {
  const { screenX, screenY } = toScreenPoint(createViewport(DEFAULT_VIEW, 1, CANVAS_SIZE), {
    x,
    y,
  });
  return { x: screenX, y: screenY };
}

/** Emits gesture events and runs the JavaScript callbacks that their worklets schedule. */
export async function emitGesture(emit: () => void): Promise<void> {
  await act(emit);
  await advanceTime(0);
}

async function layOutCanvas(): Promise<void> {
  const nativeEvent = { layout: { x: 0, y: 0, ...CANVAS_SIZE } };
  await fireEvent(screen.getByTestId('drawing-canvas'), 'layout', { nativeEvent });
}

export async function tapCanvasAt(point: Coordinates): Promise<void> {
  await layOutCanvas();
  const tap = createGestureController('canvas-tap');
  await emitGesture(() => {
    tap.begin(toEventPosition(point));
    tap.activate(toEventPosition(point));
    tap.end(toEventPosition(point));
  });
}

/** Puts one finger on the world `point`. */
export async function pressCanvasAt(point: Coordinates): Promise<ActiveTouch> {
  await layOutCanvas();
  const pan = createGestureController('canvas-pan');
  const start = toEventPosition(point);
  await emitGesture(() => pan.begin(start));
  await emitGesture(() => pan.activate(start));
  return {
    moveTo: (target) => {
      const { x, y } = toEventPosition(target);
      return emitGesture(() =>
        pan.update({ x, y, translationX: x - start.x, translationY: y - start.y }),
      );
    },
    release: () => emitGesture(() => pan.end()),
    cancel: () => emitGesture(() => pan.cancel()),
  };
}
