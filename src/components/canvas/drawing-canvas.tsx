import { memo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Camera } from '../../geometry/editing/camera';
import type { LabelBox } from '../../geometry/scene/scene-node';
import { setCanvasSize } from '../../store/editor/view-actions';
import { formatCount } from '../ui/format-count';
import { createThemedStyles } from '../ui/theme';
import { useEditor, useEditorStore } from './editor-context';
import { LiveLayer } from './live-layer';
import { StaticLayer } from './static-layer';
import { useCamera } from './use-camera';
import { useCanvasGesture } from './use-canvas-gesture';
import { useWindowContext } from './use-window-context';

/** The open drawing and its gestures. It fills its parent and reports its size to the store. */
export const DrawingCanvas = memo(function DrawingCanvas(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const shapeCount = useEditor((state) => state.drawing.shapes.length);
  const [hasSize, setHasSize] = useState(false);
  const labelBoxesRef = useRef<readonly LabelBox[]>([]);
  const cameraControl = useCamera();
  const gesture = useCanvasGesture(cameraControl, labelBoxesRef);

  const reportSize = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setCanvasSize(store, { width, height });
    setHasSize(true);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Canvas with ${formatCount(shapeCount, 'shape')}`}
        accessibilityHint="Select a shape from More, then Shapes"
        testID="drawing-canvas"
        collapsable={false}
        style={styles.canvas}
        onLayout={reportSize}
      >
        {hasSize && <CanvasLayers camera={cameraControl.camera} labelBoxesRef={labelBoxesRef} />}
      </View>
    </GestureDetector>
  );
});

interface CanvasLayersProps {
  readonly camera: SharedValue<Camera>;
  readonly labelBoxesRef: RefObject<readonly LabelBox[]>;
}

/** Separate from `DrawingCanvas`, so that recording again does not rebuild a gesture in progress. */
function CanvasLayers({ camera, labelBoxesRef }: CanvasLayersProps): ReactElement {
  const context = useWindowContext();
  return (
    <>
      <StaticLayer camera={camera} context={context} />
      <LiveLayer camera={camera} context={context} labelBoxesRef={labelBoxesRef} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { position: 'absolute', inset: 0, backgroundColor: colors.canvasBackground },
}));
