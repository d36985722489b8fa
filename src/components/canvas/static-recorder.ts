import type { SkPicture } from '@shopify/react-native-skia';
import { listNodeGroups } from '../../geometry/scene/figure-scenes';
import { getNodesRectangle } from '../../geometry/scene/node-bounds';
import { getClipRectangle, type SceneContext } from '../../geometry/scene/scene-context';
import type { FigureScene } from '../../geometry/scene/scene-entry';
import type { SceneNode } from '../../geometry/scene/scene-node';
import { recordCanvas } from '../../store/services/skia/record-canvas';
import type { ScenePainter } from '../../store/services/skia/scene-painter';

export interface StaticContent {
  readonly backgroundNodes: readonly SceneNode[];
  readonly scenes: readonly FigureScene[];
  readonly markerNodes: readonly SceneNode[];
}

/**
 * Records the static layer from small pictures, one for a figure's shape and one for its labels,
 * which it caches until they change. Each has tight bounds, so Skia skips it while it is off screen.
 */
export class StaticRecorder {
  private pictures = new Map<readonly SceneNode[], SkPicture>();

  constructor(private readonly painter: ScenePainter) {}

  /** The caller disposes of the picture. It holds its own references to the figures' pictures. */
  recordPicture(content: StaticContent, context: SceneContext): SkPicture {
    this.updatePictures(content.scenes);
    return recordCanvas(getClipRectangle(context), (canvas) => {
      this.painter.drawScene(canvas, content.backgroundNodes);
      this.pictures.forEach((picture) => canvas.drawPicture(picture));
      this.painter.drawScene(canvas, content.markerNodes);
    });
  }

  disposePictures(): void {
    this.pictures.forEach((picture) => picture.dispose());
    this.pictures.clear();
  }

  private updatePictures(scenes: readonly FigureScene[]): void {
    const pictures = new Map<readonly SceneNode[], SkPicture>();
    for (const nodes of listNodeGroups(scenes)) {
      const picture = this.pictures.get(nodes) ?? this.recordNodes(nodes);
      if (picture) pictures.set(nodes, picture);
      this.pictures.delete(nodes);
    }
    this.disposePictures();
    this.pictures = pictures;
  }

  private recordNodes(nodes: readonly SceneNode[]): SkPicture | null {
    const rectangle = getNodesRectangle(nodes, this.painter.measureText);
    return rectangle && this.painter.recordPicture(nodes, rectangle);
  }
}
