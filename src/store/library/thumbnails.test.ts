import { launchLibrary } from '../../../test/store/launch-library';
import { createTestDrawing } from '../../../test/store/stored-drawings';
import { PALETTES } from '../../geometry/scene/palette';
import type { Library } from './library';
import { deleteAllDrawings, deleteDrawing } from './library-actions';
import { saveDrawings, stageDrawing } from './saving';
import { loadThumbnailUri, type ThumbnailRequest } from './thumbnails';

const DRAWING = createTestDrawing();

const renderPng = jest.fn((scene: unknown) => new TextEncoder().encode(JSON.stringify(scene)));
beforeEach(() => renderPng.mockClear());

function loadUri(
  library: Library,
  changes: Partial<ThumbnailRequest> = {},
): Promise<string | null> {
  return loadThumbnailUri(
    library,
    { renderPng },
    {
      id: DRAWING.id,
      thumbnailFileName: library.store.getState().entries[0]?.thumbnailFileName ?? '',
      scheme: 'light',
      signal: new AbortController().signal,
      ...changes,
    },
  );
}

test('an existing thumbnail is not rendered again', async () => {
  const { library } = await launchLibrary([DRAWING]);
  await loadUri(library);
  await loadUri(library);
  expect(renderPng).toHaveBeenCalledTimes(1);
});

test('a missing thumbnail is rendered again', async () => {
  const { library, thumbnails } = await launchLibrary([DRAWING]);
  const uri = await loadUri(library);
  thumbnails.files.clear();

  expect(await loadUri(library)).toBe(uri);
  expect(thumbnails.files.size).toBe(1);
});

test('the dark theme has its own file, with a dark background', async () => {
  const { library } = await launchLibrary([DRAWING]);
  const lightUri = await loadUri(library);

  expect(await loadUri(library, { scheme: 'dark' })).not.toBe(lightUri);
  expect(JSON.stringify(renderPng.mock.lastCall)).toContain(PALETTES.dark.canvasBackground);
});

test('an edit replaces the file with one at a new URI', async () => {
  const { library, thumbnails } = await launchLibrary([DRAWING]);
  const previousUri = await loadUri(library);

  stageDrawing(library, { ...DRAWING, background: 'dot', updatedAt: '2021-01-01T00:00:00.000Z' });
  await saveDrawings(library);

  expect(await loadUri(library)).not.toBe(previousUri);
  expect(thumbnails.files.size).toBe(1);
});

test('an aborted request renders nothing', async () => {
  const { library } = await launchLibrary([DRAWING]);
  await loadUri(library, { signal: AbortSignal.abort() });
  expect(renderPng).not.toHaveBeenCalled();
});

test('a thumbnail failure does not fail the save', async () => {
  const { library, thumbnails } = await launchLibrary([DRAWING]);
  thumbnails.isFailing = true;

  stageDrawing(library, { ...DRAWING, updatedAt: '2021-01-01T00:00:00.000Z' });
  await saveDrawings(library);

  expect(library.store.getState().failedSaveIds).toEqual([]);
});

test.each([
  ['the drawing', (library: Library) => deleteDrawing(library, DRAWING.id)],
  ['all drawings', deleteAllDrawings],
])('deleting %s removes the files of both themes', async (_, deleteDrawings) => {
  const { library, thumbnails } = await launchLibrary([DRAWING]);
  await loadUri(library);
  await loadUri(library, { scheme: 'dark' });

  await deleteDrawings(library);

  expect(thumbnails.files.size).toBe(0);
});
