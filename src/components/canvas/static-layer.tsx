import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Camera } from '../../geometry/editing/camera';
import type { Shape } from '../../geometry/model/shape';
import type { FigureScene } from '../../geometry/scene/figure-scenes';
import { buildInteractionScene } from '../../geometry/scene/interaction';
import { buildPaperScene } from '../../geometry/scene/paper';
import type { SceneContext } from '../../geometry/scene/scene-context';
import { getFigureMarkers } from '../../store/editor/canvas-interaction';
import { areSameScenes, getStaticScenes } from '../../store/editor/canvas-scenes';
import type { ScenePainter } from '../../store/services/skia/scene-painter';
import { usePainter } from '../shell/app-context';
import { useEditor, useEditorStore } from './editor-context';
import { ScenePicture, SceneSurface } from './scene-surface';
import { usePaperOptions } from './use-scene-context';

/** An edit records again only the chunks whose shapes it changed. */
const SHAPES_PER_CHUNK = 32;
/** Regions are drawn first, under their parts. */
const REGION_CHUNK_INDEX = -1;

export interface LayerProps {
  readonly camera: SharedValue<Camera>;
  readonly context: SceneContext;
}

/** The paper and the shapes that are not being edited. A drag frame does not repaint it. */
export function StaticLayer({ camera, context }: LayerProps): ReactElement {
  const painter = usePainter();
  const store = useEditorStore();
  const scenes = useEditor((state) => getStaticScenes(state, context));
  const paper = usePaperOptions();
  const isPicking = useEditor((state) => state.panel === 'coordinates');
  const paperNodes = useMemo(() => buildPaperScene(context, paper), [context, paper]);
  const markerNodes = useMemo(
    () => buildInteractionScene(getFigureMarkers(scenes, isPicking), context),
    [scenes, isPicking, context],
  );
  const chunks = splitIntoChunks(scenes, store.getState().drawing.shapes);
  return (
    <SceneSurface camera={camera} viewport={context.viewport}>
      <ScenePicture nodes={paperNodes} context={context} painter={painter} />
      {Array.from(chunks, ([chunkIndex, chunk]) => (
        <ChunkPicture key={chunkIndex} scenes={chunk} context={context} painter={painter} />
      ))}
      <ScenePicture nodes={markerNodes} context={context} painter={painter} />
    </SceneSurface>
  );
}

/** Chunks go by position in `shapes`, so that selecting a shape changes its own chunk only. */
function splitIntoChunks(
  scenes: readonly FigureScene[],
  shapes: readonly Shape[],
): Map<number, FigureScene[]> {
  const indexesById = new Map(shapes.map(({ id }, index) => [id, index]));
  const chunks = new Map<number, FigureScene[]>();
  for (const scene of scenes) {
    const { id, parts } = scene.figure.shape;
    const shapeIndex = indexesById.get(id) ?? 0;
    const chunkIndex =
      parts.length > 0 ? REGION_CHUNK_INDEX : Math.floor(shapeIndex / SHAPES_PER_CHUNK);
    const chunk = chunks.get(chunkIndex) ?? [];
    chunk.push(scene);
    chunks.set(chunkIndex, chunk);
  }
  return chunks;
}

interface ChunkPictureProps {
  readonly scenes: readonly FigureScene[];
  readonly context: SceneContext;
  readonly painter: ScenePainter;
}

const ChunkPicture = memo(
  function ChunkPicture({ scenes, context, painter }: ChunkPictureProps): ReactElement {
    const nodes = scenes.flatMap((scene) => scene.nodes);
    return <ScenePicture nodes={nodes} context={context} painter={painter} />;
  },
  (previous, next) =>
    previous.context === next.context && areSameScenes(previous.scenes, next.scenes),
);
