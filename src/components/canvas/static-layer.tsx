import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Camera } from '../../geometry/editing/camera';
import { buildBackgroundScene } from '../../geometry/scene/background';
import { buildInteractionScene } from '../../geometry/scene/interaction';
import type { SceneContext } from '../../geometry/scene/scene-context';
import { getFigureMarkers } from '../../store/editor/canvas-interaction';
import { getStaticScenes } from '../../store/editor/canvas-scenes';
import { usePainter } from '../shell/app-context';
import { useEditor } from './editor-context';
import { SceneSurface } from './scene-surface';
import { StaticRecorder } from './static-recorder';
import { useBackgroundOptions } from './use-scene-context';

export interface LayerProps {
  readonly camera: SharedValue<Camera>;
  readonly context: SceneContext;
}

/** The background and the shapes that are not being edited. A drag frame does not repaint it. */
export function StaticLayer({ camera, context }: LayerProps): ReactElement {
  const painter = usePainter();
  const scenes = useEditor((state) => getStaticScenes(state, context));
  const backgroundOptions = useBackgroundOptions();
  const isPicking = useEditor((state) => state.panel === 'coordinates');
  const recorder = useMemo(() => new StaticRecorder(painter), [painter]);
  useEffect(() => () => recorder.disposePictures(), [recorder]);
  const recordPicture = useCallback(() => {
    const content = {
      backgroundNodes: buildBackgroundScene(context, backgroundOptions),
      scenes,
      markerNodes: buildInteractionScene(getFigureMarkers(scenes, isPicking), context),
    };
    return recorder.recordPicture(content, context);
  }, [recorder, context, backgroundOptions, scenes, isPicking]);
  return <SceneSurface camera={camera} viewport={context.viewport} recordPicture={recordPicture} />;
}
