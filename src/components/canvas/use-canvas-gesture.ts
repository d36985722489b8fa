import type { RefObject } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  isRecordingStale,
  panCamera,
  zoomCamera,
  type Camera,
} from '../../geometry/editing/camera';
import type { LabelBox } from '../../geometry/scene/scene-node';
import type { ScreenPoint } from '../../geometry/scene/viewport';
import {
  beginDrag,
  cancelDrag,
  endDrag,
  hasDragTarget,
  updateDrag,
} from '../../store/editor/drag-actions';
import { tapCanvas } from '../../store/editor/tap-actions';
import { useEditor, useEditorStore } from './editor-context';
import type { CameraControl } from './use-camera';

/** A finger that travels fewer points than this is a tap. */
const TOUCH_SLOP = 7;
/** A slow tap on a small target exceeds the default maximum. */
const MAX_TAP_DURATION_MS = 2000;
const ORIGIN: ScreenPoint = { screenX: 0, screenY: 0 };

function toScreenPoint({ x, y }: { readonly x: number; readonly y: number }): ScreenPoint {
  'worklet';
  return { screenX: x, screenY: y };
}

/**
 * Tap, drag, pan and pinch. A finger that lands on a shape drags it on the JavaScript thread. Any
 * other finger, or a second one, moves the camera on the UI thread.
 */
export function useCanvasGesture(
  { camera, reportCamera }: CameraControl,
  labelBoxesRef: RefObject<readonly LabelBox[]>,
): ComposedGesture {
  const store = useEditorStore();
  const size = useEditor((state) => state.canvasSize);
  const baseScale = useEditor((state) => state.drawing.baseScale);
  const isPanning = useSharedValue(false);
  const isMultiTouch = useSharedValue(false);
  const startPoint = useSharedValue(ORIGIN);
  const latestPoint = useSharedValue(ORIGIN);
  const appliedTranslation = useSharedValue({ x: 0, y: 0 });
  /** The camera that the scene was last recorded for; null until the gesture moves the camera. */
  const recordedCamera = useSharedValue<Camera | null>(null);

  const classifyTouch = (point: ScreenPoint): void => {
    if (!hasDragTarget(store.getState(), point, labelBoxesRef.current)) isPanning.set(true);
  };
  const handleTap = (point: ScreenPoint): void => tapCanvas(store, point, labelBoxesRef.current);
  const startDrag = (point: ScreenPoint): void => {
    if (beginDrag(store, point, labelBoxesRef.current)) updateDrag(store, latestPoint.get());
  };
  // Reading the latest point lets a busy thread skip the frames that it has missed.
  const moveDrag = (): void => updateDrag(store, latestPoint.get());
  const abortDrag = (): void => cancelDrag(store);
  const finishDrag = (point: ScreenPoint): void => {
    updateDrag(store, point);
    endDrag(store);
  };

  const moveCamera = (nextCamera: Camera): void => {
    'worklet';
    const recorded = recordedCamera.get() ?? camera.get();
    const isStale = isRecordingStale(recorded, nextCamera, size);
    recordedCamera.set(isStale ? nextCamera : recorded);
    camera.set(nextCamera);
    if (isStale) scheduleOnRN(reportCamera, false);
  };
  const releaseCamera = (): void => {
    'worklet';
    if (recordedCamera.get() === null) return;
    recordedCamera.set(null);
    scheduleOnRN(reportCamera, true);
  };

  const tap = useTapGesture({
    testID: 'canvas-tap',
    maxDistance: TOUCH_SLOP,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: (event) => {
      'worklet';
      if (!isMultiTouch.get()) scheduleOnRN(handleTap, toScreenPoint(event));
    },
  });

  const pan = usePanGesture({
    testID: 'canvas-pan',
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: (event) => {
      'worklet';
      const hasSeveralTouches = event.numberOfPointers > 1;
      isPanning.set(hasSeveralTouches);
      isMultiTouch.set(hasSeveralTouches);
      appliedTranslation.set({ x: 0, y: 0 });
      startPoint.set(toScreenPoint(event));
      scheduleOnRN(classifyTouch, toScreenPoint(event));
    },
    onTouchesDown: (event) => {
      'worklet';
      if (event.numberOfTouches < 2) return;
      isMultiTouch.set(true);
      scheduleOnRN(abortDrag);
    },
    onActivate: (event) => {
      'worklet';
      latestPoint.set(toScreenPoint(event));
      if (!isPanning.get() && !isMultiTouch.get()) scheduleOnRN(startDrag, startPoint.get());
    },
    onUpdate: (event) => {
      'worklet';
      const { translationX: x, translationY: y } = event;
      if (isPanning.get()) {
        const applied = appliedTranslation.get();
        moveCamera(panCamera(camera.get(), x - applied.x, y - applied.y));
      } else if (isMultiTouch.get()) {
        // The distance of the cancelled drag must not become a pan.
        isPanning.set(true);
      } else {
        latestPoint.set(toScreenPoint(event));
        scheduleOnRN(moveDrag);
        return;
      }
      appliedTranslation.set({ x, y });
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.canceled || isMultiTouch.get() || isPanning.get()) scheduleOnRN(abortDrag);
      else scheduleOnRN(finishDrag, latestPoint.get());
      releaseCamera();
    },
  });

  const pinch = usePinchGesture({
    testID: 'canvas-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalOffset = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      if (scaleChange > 0)
        moveCamera(zoomCamera(camera.get(), scaleChange, focalOffset, baseScale));
    },
    onDeactivate: releaseCamera,
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
