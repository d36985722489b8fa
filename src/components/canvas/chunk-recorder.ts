import type { SkPicture } from '@shopify/react-native-skia';
import { isRegion, type Shape } from '../../geometry/model/shape';
import type { FigureScene } from '../../geometry/scene/figure-scenes';
import { getClipRectangle, type SceneContext } from '../../geometry/scene/scene-context';
import type { SceneNode } from '../../geometry/scene/scene-node';
import { areSameScenes } from '../../store/editor/canvas-scenes';
import { recordCanvas } from '../../store/services/skia/record-canvas';
import type { ScenePainter } from '../../store/services/skia/scene-painter';

/** An edit records again only the chunks whose shapes it changed. */
const SHAPES_PER_CHUNK = 32;
/** Regions are drawn first, under their parts. */
const REGION_CHUNK_INDEX = -1;

interface Chunk {
  readonly scenes: readonly FigureScene[];
  readonly picture: SkPicture;
}

export interface StaticContent {
  readonly backgroundNodes: readonly SceneNode[];
  readonly scenes: readonly FigureScene[];
  /** All shapes of the drawing. Their order assigns each scene to a chunk. */
  readonly shapes: readonly Shape[];
  readonly markerNodes: readonly SceneNode[];
}

/** Records the static layer from pictures of a few shapes each, which it caches until they change. */
export class ChunkRecorder {
  private chunks = new Map<number, Chunk>();

  constructor(private readonly painter: ScenePainter) {}

  /** The caller disposes of the picture. It holds its own references to the chunks. */
  recordPicture(content: StaticContent, context: SceneContext): SkPicture {
    this.updateChunks(content, context);
    return recordCanvas(getClipRectangle(context), (canvas) => {
      this.painter.drawScene(canvas, content.backgroundNodes);
      this.chunks.forEach(({ picture }) => canvas.drawPicture(picture));
      this.painter.drawScene(canvas, content.markerNodes);
    });
  }

  disposeChunks(): void {
    this.chunks.forEach(({ picture }) => picture.dispose());
    this.chunks.clear();
  }

  private updateChunks(content: StaticContent, context: SceneContext): void {
    const chunks = new Map<number, Chunk>();
    splitIntoChunks(content).forEach((scenes, index) => {
      const previousChunk = this.chunks.get(index);
      if (previousChunk && areSameScenes(previousChunk.scenes, scenes)) {
        chunks.set(index, previousChunk);
        this.chunks.delete(index);
        return;
      }
      const nodes = scenes.flatMap((scene) => scene.nodes);
      chunks.set(index, {
        scenes,
        picture: this.painter.recordPicture(nodes, getClipRectangle(context)),
      });
    });
    this.disposeChunks();
    this.chunks = chunks;
  }
}

/** A chunk is chosen by the index in `shapes`, so that selecting a shape changes its own chunk only. */
function splitIntoChunks({ scenes, shapes }: StaticContent): Map<number, FigureScene[]> {
  const indexesById = new Map(shapes.map(({ id }, index) => [id, index]));
  const chunks = new Map<number, FigureScene[]>();
  for (const scene of scenes) {
    const { shape } = scene.figure;
    const shapeIndex = indexesById.get(shape.id) ?? 0;
    const chunkIndex = isRegion(shape)
      ? REGION_CHUNK_INDEX
      : Math.floor(shapeIndex / SHAPES_PER_CHUNK);
    const chunk = chunks.get(chunkIndex) ?? [];
    chunk.push(scene);
    chunks.set(chunkIndex, chunk);
  }
  return chunks;
}
