import {
  Canvas,
  Group,
  Picture,
  type SkPicture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { memo, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getCameraTransform, toCamera, type Camera } from '../../geometry/editing/camera';
import { memoizeByIdentity } from '../../geometry/figures/memoize';
import type { Viewport } from '../../geometry/scene/viewport';
import type { ScenePainter } from '../../store/services/skia/scene-painter';
import { usePainter, useServices } from '../shell/app-context';

/** The UI thread may still draw a replaced picture within this many milliseconds. */
const PICTURE_DISPOSAL_DELAY_MS = 1000;
const NO_TRANSFORM: Transforms3d = [];

/** A picture is stored with its viewport, so that it is never drawn under another picture's transform. */
interface Recording {
  readonly picture: SkPicture;
  /** Null for the empty recording, which need not follow the camera. */
  readonly viewport: Viewport | null;
}

const getEmptyRecording = memoizeByIdentity((painter: ScenePainter): Recording => ({
  picture: painter.recordPicture([], { left: 0, top: 0, right: 1, bottom: 1 }),
  viewport: null,
}));

interface SceneSurfaceProps {
  readonly camera: SharedValue<Camera>;
  readonly viewport: Viewport;
  /**
   * Records the content for `viewport`, or returns null when there is none. It is called again when
   * its identity changes, and the surface disposes of what it returns.
   */
  readonly recordPicture: () => SkPicture | null;
}

/** A Skia surface that shows a recorded picture through the camera. */
export function SceneSurface({ camera, viewport, recordPicture }: SceneSurfaceProps): ReactElement {
  const emptyRecording = getEmptyRecording(usePainter());
  const recording = useSharedValue(emptyRecording);
  const resumeCount = useResumeCount();
  useLayoutEffect(() => {
    const picture = recordPicture();
    recording.set(picture ? { picture, viewport } : emptyRecording);
    return () => {
      setTimeout(() => picture?.dispose(), PICTURE_DISPOSAL_DELAY_MS);
    };
  }, [recording, emptyRecording, recordPicture, viewport, resumeCount]);
  return <RecordingCanvas camera={camera} recording={recording} />;
}

interface RecordingCanvasProps {
  readonly camera: SharedValue<Camera>;
  readonly recording: SharedValue<Recording>;
}

/** Renders once: rendering a Skia canvas again would rebuild its tree and paint it several times. */
const RecordingCanvas = memo(function RecordingCanvas({
  camera,
  recording,
}: RecordingCanvasProps): ReactElement {
  const pixelRatio = PixelRatio.get();
  const picture = useDerivedValue(() => recording.get().picture);
  const transform = useDerivedValue(() => {
    const { viewport } = recording.get();
    if (viewport === null) return NO_TRANSFORM;
    const { translateX, translateY, scale } = getCameraTransform(
      toCamera(viewport),
      camera.get(),
      viewport,
    );
    // Skia reuses its rasterized text and paths only under a translation by whole pixels.
    return [
      { translateX: Math.round(translateX * pixelRatio) / pixelRatio },
      { translateY: Math.round(translateY * pixelRatio) / pixelRatio },
      { scale },
    ];
  });
  return (
    <Canvas style={styles.surface}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

/** iOS discards GPU drawing in the background, so the surface is drawn again on each resume. */
function useResumeCount(): number {
  const services = useServices();
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(
    () =>
      services.subscribeToAppState((isActive) => {
        if (isActive) setResumeCount((count) => count + 1);
      }),
    [services],
  );
  return resumeCount;
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
