import {
  ClipOp,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Rectangle, Scene, SceneNode } from '../../../geometry/scene/scene-node';
import type { FontFiles, MeasureText } from '../../../geometry/scene/text-metrics';
import { getPixelSize } from '../../../geometry/scene/viewport';
import { createPathPainter } from './path-painter';
import { recordCanvas } from './record-canvas';
import { createTextPainter } from './text-painter';

/** Paints scenes with Skia, for the screen, thumbnails and exports. */
export interface ScenePainter {
  readonly fontFiles: FontFiles;
  readonly measureText: MeasureText;
  readonly drawScene: (canvas: SkCanvas, nodes: readonly SceneNode[]) => void;
  /** The caller disposes of the picture. */
  readonly recordPicture: (nodes: readonly SceneNode[], bounds: Rectangle) => SkPicture;
  /** Encodes `scene` at `scale` pixels per point. Throws when memory is short. */
  readonly renderPng: (scene: Scene, scale: number) => Uint8Array;
}

export function createScenePainter(fontFiles: FontFiles): ScenePainter {
  const { measureText, drawText } = createTextPainter(fontFiles);
  const { drawPath, getFillPaint } = createPathPainter();

  function drawScene(canvas: SkCanvas, nodes: readonly SceneNode[]): void {
    for (const node of nodes) {
      if (node.kind === 'path') drawPath(canvas, node);
      else drawText(canvas, node, getFillPaint(node));
    }
  }

  function recordPicture(nodes: readonly SceneNode[], bounds: Rectangle): SkPicture {
    return recordCanvas(bounds, (canvas) => drawScene(canvas, nodes));
  }

  function renderPng(scene: Scene, scale: number): Uint8Array {
    const { width, height } = getPixelSize(scene, scale);
    // A CPU surface, because iOS refuses GPU work while the app is in the background.
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Could not allocate a ${width} × ${height} px surface.`);
    let image: SkImage | null = null;
    try {
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      canvas.scale(width / scene.width, height / scene.height);
      if (scene.caption) {
        drawScene(canvas, scene.caption.nodes);
        canvas.clipRect(
          Skia.XYWHRect(0, 0, scene.width, scene.caption.top),
          ClipOp.Intersect,
          false,
        );
      }
      drawScene(canvas, scene.nodes);
      image = surface.makeImageSnapshot();
      return image.encodeToBytes(ImageFormat.PNG);
    } finally {
      image?.dispose();
      surface.dispose();
    }
  }

  return { fontFiles, measureText, drawScene, recordPicture, renderPng };
}
