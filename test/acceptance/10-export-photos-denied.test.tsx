import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_STYLE } from '../../src/geometry/model/shape';
import { FakeServices } from '../fakes/fake-services';
import { createPolygonFigure } from '../geometry/figure-fixtures';
import { decodePng, getPixelColor } from '../painting/png-pixels';
import { runExport } from '../screens/editor-actions';
import { pressControl } from '../screens/press-control';
import { renderDrawing } from '../screens/render-app';

const CANVAS_SIZE = { width: 360, height: 500 };

async function saveWithPhotosDenied(): Promise<FakeServices> {
  const services = new FakeServices();
  services.photos.isGranted = false;
  await renderDrawing({ shapes: [createPolygonFigure('0,0 4,0 0,3').shape] }, { services });
  await fireEvent(screen.getByTestId('drawing-canvas'), 'layout', {
    nativeEvent: { layout: CANVAS_SIZE },
  });
  await pressControl('Export');
  await pressControl('2×', 'radio');
  await runExport('Save to Photos');
  return services;
}

test('saving with photo access denied shows the permission message', async () => {
  await saveWithPhotosDenied();

  expect(screen.getByText('Photo access is off. You can still share.')).toBeOnTheScreen();
});

test('the permission message links to Settings', async () => {
  const services = await saveWithPhotosDenied();

  await pressControl('Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('Share still produces a PNG of the drawing at twice the canvas size', async () => {
  const services = await saveWithPhotosDenied();

  await runExport('Share');

  const image = decodePng(services.sharing.sharedFiles[0]?.content);
  expect([image.width, image.height]).toEqual([720, 1000]);
  // The midpoint of the hypotenuse, (2, 1.5), at 64 pixels a unit.
  expect(getPixelColor(image, 360 + 128, 500 - 96)).toBe(DEFAULT_STYLE.strokeColor);
});
