import { screen } from '@testing-library/react-native';
import type { PNG } from 'pngjs';
import { createShape, DEFAULT_STYLE } from '../../src/geometry/model/shape';
import { AUTOSAVE_DELAY_MS } from '../../src/store/library/autosave';
import { FakeServices } from '../fakes/fake-services';
import { FakeStorage } from '../fakes/fake-storage';
import { THUMBNAIL_URI_PREFIX } from '../fakes/fake-thumbnails';
import { countPixels, decodePng } from '../painting/png-pixels';
import { tapCanvasAt } from '../screens/canvas-gestures';
import { runExport } from '../screens/editor-actions';
import { pressControl } from '../screens/press-control';
import { advanceTime, renderApp, type RenderedApp } from '../screens/render-app';
import { createTestDrawing } from '../store/stored-drawings';

const CIRCLE = createShape({ id: 'circle', type: 'circle', givens: { radius: '2' } });
const PINK = '#BE185D';

/** The exported view shows the shapes, their styles and the view at once. */
async function exportView({ services }: RenderedApp): Promise<Buffer> {
  await pressControl('Export');
  await pressControl('1×', 'radio');
  await runExport('Share');
  return decodePng(services.sharing.sharedFiles[0]?.content).data;
}

/** Keeps only what is on disk now: nothing that the app writes while it unmounts. */
async function forceQuit(app: RenderedApp): Promise<FakeServices> {
  const services = new FakeServices(new FakeStorage(app.services.storage.items));
  for (const [name, bytes] of app.services.thumbnails.files)
    services.thumbnails.files.set(name, bytes);
  await app.unmount();
  return services;
}

function decodeDisplayedThumbnail({ thumbnails }: FakeServices): PNG {
  const [{ uri }] = screen.getByTestId('thumbnail').props.source as [{ uri: string }];
  return decodePng(thumbnails.files.get(uri.slice(THUMBNAIL_URI_PREFIX.length)));
}

test('shapes, styles, view and thumbnail are restored after a force quit', async () => {
  const firstRun = await renderApp({ drawings: [createTestDrawing({ shapes: [CIRCLE] })] });
  await pressControl(/^Test drawing, /);
  await tapCanvasAt([0, 1]);
  await pressControl('Style');
  await pressControl('Pink', 'radio');
  await pressControl('Close');
  await pressControl('Duplicate');
  await tapCanvasAt([-5, 8]);
  await pressControl('Fit');
  await advanceTime(AUTOSAVE_DELAY_MS);
  const expectedPixels = await exportView(firstRun);

  const secondRun = await renderApp({ services: await forceQuit(firstRun) });

  const thumbnail = decodeDisplayedThumbnail(secondRun.services);
  expect(countPixels(thumbnail, PINK)).toBeGreaterThan(0);
  expect(countPixels(thumbnail, DEFAULT_STYLE.strokeColor)).toBe(0);
  await pressControl('Test drawing, Just now');
  expect(screen.queryByText('100%')).toBeNull();
  expect((await exportView(secondRun)).equals(expectedPixels)).toBe(true);
});
