import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { getCameraTransform, toCamera } from '../../geometry/editing/camera';
import type { Camera } from '../../geometry/editing/camera';
import { getClipRectangle } from '../../geometry/scene/scene-context';
import type { SceneContext } from '../../geometry/scene/scene-context';
import type { SceneNode } from '../../geometry/scene/scene-node';
import type { Viewport } from '../../geometry/scene/viewport';
import type { ScenePainter } from '../../store/services/skia/scene-painter';
import { useServices } from '../shell/app-context';

/** A draw that was queued before a picture left the tree may still read it, within this many ms. */
const PICTURE_DISPOSAL_DELAY = 1000;

interface SceneSurfaceProps {
  readonly camera: SharedValue<Camera>;
  /** The viewport that the pictures in `children` were recorded for. */
  readonly viewport: Viewport;
  /** Without any, the surface does not follow the camera, and so is not repainted by a pan. */
  readonly children: ReactNode;
}

/** A Skia surface that shows recorded pictures through the camera. No React context reaches them. */
export function SceneSurface({ camera, viewport, children }: SceneSurfaceProps): ReactElement {
  const resumeCount = useResumeCount();
  // A new key gives new pictures their own transform, so that both change in the same frame.
  const key = JSON.stringify([viewport, resumeCount]);
  return (
    <Canvas style={styles.surface}>
      {children && (
        <CameraGroup key={key} camera={camera} viewport={viewport}>
          {children}
        </CameraGroup>
      )}
    </Canvas>
  );
}

function CameraGroup({ camera, viewport, children }: SceneSurfaceProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { translateX, translateY, scale } = getCameraTransform(
      toCamera(viewport),
      camera.get(),
      viewport,
    );
    return [{ translateX }, { translateY }, { scale }];
  });
  return <Group transform={transform}>{children}</Group>;
}

/** iOS discards GPU drawing in the background, so the surface is drawn again on each resume. */
function useResumeCount(): number {
  const { subscribeToAppState } = useServices();
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(
    () =>
      subscribeToAppState((isActive) => {
        if (isActive) setResumeCount((count) => count + 1);
      }),
    [subscribeToAppState],
  );
  return resumeCount;
}

interface ScenePictureProps {
  readonly nodes: readonly SceneNode[];
  readonly context: SceneContext;
  readonly painter: ScenePainter;
}

/** Records `nodes` once for each identity of the array, and owns the picture. */
export function ScenePicture({ nodes, context, painter }: ScenePictureProps): ReactElement {
  const picture = useMemo(
    () => painter.recordPicture(nodes, getClipRectangle(context)),
    [nodes, context, painter],
  );
  useEffect(
    () => () => {
      setTimeout(() => picture.dispose(), PICTURE_DISPOSAL_DELAY);
    },
    [picture],
  );
  return <Picture picture={picture} />;
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
