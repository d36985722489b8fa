import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Rectangle } from '../../../geometry/scene/scene-node';

/** Records what `draw` draws within `bounds`. The caller disposes of the picture. */
export function recordCanvas(bounds: Rectangle, draw: (canvas: SkCanvas) => void): SkPicture {
  const { left, top, right, bottom } = bounds;
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(Skia.XYWHRect(left, top, right - left, bottom - top)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
