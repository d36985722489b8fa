import { screen } from '@testing-library/react-native';
import { FakeServices } from '../../../test/fakes/fake-services';
import { createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import { decodePng, getPixelColor } from '../../../test/painting/png-pixels';
import { createTestPainter } from '../../../test/painting/test-painter';
import { runExport } from '../../../test/screens/editor-actions';
import { pressControl } from '../../../test/screens/press-control';
import { advanceTime, renderDrawing } from '../../../test/screens/render-app';
import type { Drawing } from '../../geometry/model/drawing';
import { PALETTES } from '../../geometry/scene/palette';
import { PROGRESS_DELAY_MS } from './use-export';

const SQUARE = createSolvedFigure('square', { side: '4' }).shape;

/** Opens the sheet at 1×, which keeps the images small. */
async function openExportSheet(
  fields: Partial<Drawing> = {},
  services = new FakeServices(),
): Promise<FakeServices> {
  await renderDrawing(
    { shapes: [SQUARE], ...fields },
    { services, preferences: { theme: 'dark' } },
  );
  await pressControl('Export');
  await pressControl('1×', 'radio');
  return services;
}

test('the default is the view at 4×', async () => {
  await renderDrawing({ shapes: [SQUARE] });

  await pressControl('Export');

  expect(screen.getByText('1560 × 2560 px')).toBeOnTheScreen();
});

test('an export is light when the app is dark', async () => {
  const { sharing } = await openExportSheet({ background: 'plain' });

  await runExport('Share');

  expect(getPixelColor(decodePng(sharing.sharedFiles[0]?.content), 2, 2)).toBe(
    PALETTES.light.canvasBackground,
  );
});

test('a transparent export has no background', async () => {
  const { sharing } = await openExportSheet();

  await pressControl('Transparent', 'radio');
  await runExport('Share');

  expect(getPixelColor(decodePng(sharing.sharedFiles[0]?.content), 2, 2)).toBe('transparent');
});

test('a caption makes the image taller', async () => {
  const { sharing } = await openExportSheet();

  await pressControl('Results as a caption', 'switch');
  await runExport('Share');

  expect(decodePng(sharing.sharedFiles[0]?.content).height).toBeGreaterThan(670);
});

test('a request above the cap is scaled down to 4096 px, with a note', async () => {
  const shapes = [createSolvedFigure('rectangle', { width: '60', height: '1' }).shape];
  const { sharing } = await openExportSheet({ shapes });

  await pressControl('All shapes', 'radio');
  await pressControl('4×', 'radio');
  await runExport('Share');

  expect(screen.getByText(/^4096 × \d+ px, scaled down to the 4096 px limit$/)).toBeOnTheScreen();
  expect(decodePng(sharing.sharedFiles[0]?.content).width).toBe(4096);
});

test('an SVG is shared under a safe file name', async () => {
  const { sharing } = await openExportSheet({ title: '../Area: 1/2' });

  await pressControl('SVG', 'radio');
  await runExport('Share');

  expect(sharing.sharedFiles).toEqual([
    { fileName: 'Area 1 2.svg', type: 'svg', content: expect.stringContaining('<svg') as unknown },
  ]);
});

test('an SVG cannot be saved to Photos', async () => {
  await openExportSheet();

  await pressControl('SVG', 'radio');

  expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull();
});

test('saving to Photos writes the PNG and confirms it', async () => {
  const { photos } = await openExportSheet();

  await runExport('Save to Photos');

  expect(decodePng(photos.savedFiles[0]?.bytes).width).toBe(390);
  expect(screen.getByText('Saved to Photos.')).toBeOnTheScreen();
});

test('the button shows progress before encoding starts', async () => {
  await openExportSheet();

  await pressControl('Share');

  expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
});

test('a second press during an export starts no other', async () => {
  const { sharing, photos } = await openExportSheet();

  await pressControl('Share');
  await pressControl('Save to Photos');
  await advanceTime(PROGRESS_DELAY_MS);

  expect([sharing.sharedFiles.length, photos.savedFiles.length]).toEqual([1, 0]);
});

test('a failed share says so', async () => {
  const { sharing } = await openExportSheet();
  sharing.isFailing = true;

  await runExport('Share');

  expect(screen.getByText(/Couldn’t share the image/)).toBeOnTheScreen();
});

test('a failed save says so', async () => {
  const { photos } = await openExportSheet();
  photos.isFailing = true;

  await runExport('Save to Photos');

  expect(screen.getByText(/Couldn’t save to Photos/)).toBeOnTheScreen();
});

test('an image that cannot be allocated suggests a smaller scale', async () => {
  const services = new FakeServices();
  const painter = createTestPainter();
  services.loadPainter.mockResolvedValue(painter);
  await openExportSheet({}, services);
  jest.spyOn(painter, 'renderPng').mockImplementation(() => {
    throw new Error('Could not allocate a surface.');
  });

  await runExport('Share');

  expect(screen.getByText('Couldn’t create the image. Try a smaller scale.')).toBeOnTheScreen();
});
