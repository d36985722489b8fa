import type { SkPicture } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { FakeServices } from '../../../test/fakes/fake-services';
import { createTestPainter } from '../../../test/painting/test-painter';
import { emitGesture, pressCanvasAt, tapCanvasAt } from '../../../test/screens/canvas-gestures';
import {
  advanceTime,
  readSavedDrawing,
  renderDrawing,
  readSavedShapes,
} from '../../../test/screens/render-app';
import { RIGHT_TRIANGLE } from '../../../test/screens/shape-fixtures';

const DRAWING = { shapes: [RIGHT_TRIANGLE] };

test('has the shape count in its accessible name', async () => {
  await renderDrawing(DRAWING);
  expect(screen.getByLabelText('Canvas with 1 shape')).toBeOnTheScreen();
});

test('one finger on the empty canvas pans the view', async () => {
  const { services } = await renderDrawing(DRAWING);
  const touch = await pressCanvasAt([-4, -4]);
  await touch.moveTo([-2, -5]);
  await touch.release();
  expect((await readSavedDrawing(services)).view).toEqual({ zoom: 1, panX: -2, panY: 1 });
});

test('a pinch zooms the view', async () => {
  const { services } = await renderDrawing(DRAWING);
  const pinch = createGestureController('canvas-pinch');
  const focalPoint = { focalX: 195, focalY: 320 };
  await emitGesture(() => {
    pinch.begin();
    pinch.activate({ ...focalPoint, scale: 1 });
    pinch.update({ ...focalPoint, scale: 2 });
    pinch.end();
  });
  expect((await readSavedDrawing(services)).view).toEqual({ zoom: 2, panX: 0, panY: 0 });
});

test('a drag that the system cancels changes nothing', async () => {
  const { services } = await renderDrawing(DRAWING);
  const touch = await pressCanvasAt([4, 0]);
  await touch.moveTo([5, 0]);
  await touch.cancel();
  expect(await readSavedShapes(services)).toEqual([RIGHT_TRIANGLE]);
});

/** Opens the drawing with its shape selected, and tracks the recorded pictures until disposal. */
async function renderTrackedDrawing(): Promise<{
  services: FakeServices;
  livePictures: Set<SkPicture>;
}> {
  const services = new FakeServices();
  const painter = createTestPainter();
  const livePictures = new Set<SkPicture>();
  const recordPicture: typeof painter.recordPicture = (nodes, bounds) => {
    const picture = painter.recordPicture(nodes, bounds);
    livePictures.add(picture);
    jest.spyOn(picture, 'dispose').mockImplementation(() => void livePictures.delete(picture));
    return picture;
  };
  jest.spyOn(services, 'loadPainter').mockResolvedValue({ ...painter, recordPicture });
  await renderDrawing(DRAWING, { services });
  await tapCanvasAt([1, 1]);
  await advanceTime(2000);
  return { services, livePictures };
}

test('records the selection again when the app resumes', async () => {
  const { services, livePictures } = await renderTrackedDrawing();
  const initialCount = livePictures.size;
  await act(() => services.setAppState(true));
  expect(livePictures.size).toBe(initialCount + 1);
});

test('disposes of the picture of every finished drag frame', async () => {
  const { livePictures } = await renderTrackedDrawing();
  const initialCount = livePictures.size;

  const touch = await pressCanvasAt([4, 0]);
  for (const y of [1, 2, 3]) await touch.moveTo([5, y]);
  await touch.release();
  await advanceTime(2000);
  expect(initialCount).toBeGreaterThan(0);
  expect(livePictures.size).toBe(initialCount);
});
