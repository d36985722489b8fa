import { useCallback, useEffect, useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/vanilla/shallow';
import { getOverscanUsage, toCamera, type Camera } from '../../geometry/editing/camera';
import { toView } from '../../geometry/editing/view-fitting';
import type { View } from '../../geometry/model/drawing';
import { getDisplayedView, getDisplayedViewport } from '../../store/editor/selectors';
import { previewView, setView } from '../../store/editor/view-actions';
import { ANIMATION_DURATION_MS } from '../ui/tokens';
import { useEditorStore } from './editor-context';

export interface CameraControl {
  readonly camera: SharedValue<Camera>;
  /** Passes the camera to the store, which records the scene again. `isFinal` also stores it. */
  readonly reportCamera: (isFinal: boolean) => void;
}

/** The view on the UI thread. It follows the store, except for changes that came from itself. */
export function useCamera(): CameraControl {
  const store = useEditorStore();
  const camera = useSharedValue(toCamera(getDisplayedViewport(store.getState())));
  const reportedView = useRef<View | null>(null);

  useEffect(() => {
    camera.set(toCamera(getDisplayedViewport(store.getState())));
    return store.subscribe((state, previousState) => {
      const view = getDisplayedView(state);
      const isSameScale = state.drawing.baseScale === previousState.drawing.baseScale;
      if (isSameScale && view === getDisplayedView(previousState)) return;
      const isReported = view === reportedView.current;
      reportedView.current = null;
      if (isReported) return;
      const target = toCamera(getDisplayedViewport(state));
      // The animation shows the target's recording, so it must start inside that recording.
      const canAnimate = getOverscanUsage(target, camera.get(), state.canvasSize) <= 1;
      camera.set(canAnimate ? withTiming(target, { duration: ANIMATION_DURATION_MS }) : target);
    });
  }, [store, camera]);

  const reportCamera = useCallback(
    (isFinal: boolean) => {
      const state = store.getState();
      const { centerX: x, centerY: y, pointsPerUnit } = camera.get();
      const displayedView = getDisplayedView(state);
      const cameraView = toView({ center: { x, y }, pointsPerUnit }, state.drawing.baseScale);
      const view = shallow(cameraView, displayedView) ? displayedView : cameraView;
      reportedView.current = view;
      if (isFinal) setView(store, view);
      else previewView(store, view);
    },
    [store, camera],
  );

  return { camera, reportCamera };
}
