import { createStore } from 'zustand/vanilla';
import { launchLibrary, waitUntilIdle } from '../../../test/store/launch-library';
import { createTestDrawing, getStoredDrawing } from '../../../test/store/stored-drawings';
import { attachAutosave, attachBackgroundSave, AUTOSAVE_DELAY_MS } from './autosave';

const DRAWING = createTestDrawing({ title: 'Original' });
const EDITED = { ...DRAWING, title: 'Edited' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openEditor() {
  const launch = await launchLibrary([DRAWING]);
  const editorStore = createStore(() => ({ drawing: DRAWING, selectedShapeId: '' }));
  const detach = attachAutosave(launch.library, editorStore);
  return { ...launch, editorStore, detach };
}

test('writes one second after the last change, not the first', async () => {
  const { storage, editorStore } = await openEditor();
  editorStore.setState({ drawing: { ...DRAWING, title: 'First edit' } });
  await jest.advanceTimersByTimeAsync(600);
  editorStore.setState({ drawing: EDITED });

  await jest.advanceTimersByTimeAsync(999);
  expect(getStoredDrawing(storage).title).toBe('Original');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStoredDrawing(storage).title).toBe('Edited');
});

test('writes at once on leaving the editor', async () => {
  const { library, storage, editorStore, detach } = await openEditor();
  editorStore.setState({ drawing: EDITED });

  detach();
  await waitUntilIdle(library);

  expect(getStoredDrawing(storage).title).toBe('Edited');
});

test('writes without a timer when the app becomes inactive', async () => {
  const { library, storage, editorStore } = await openEditor();
  editorStore.setState({ drawing: EDITED });

  attachBackgroundSave(library, (listener) => {
    listener(false);
    return () => undefined;
  });
  await waitUntilIdle(library);

  expect(getStoredDrawing(storage).title).toBe('Edited');
});

test('moving the view is saved, but is not an edit', async () => {
  const { storage, editorStore } = await openEditor();
  const movedDrawing = { ...DRAWING, view: { zoom: 2, panX: 1, panY: -3 }, baseScale: 5 };

  editorStore.setState({ drawing: movedDrawing });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(getStoredDrawing(storage)).toEqual(movedDrawing);
});

test('the time of an edit survives a later move of the view', async () => {
  const { storage, editorStore } = await openEditor();
  const editTimestamp = new Date().toISOString();
  editorStore.setState({ drawing: EDITED });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  editorStore.setState({ drawing: { ...EDITED, view: { zoom: 2, panX: 0, panY: 0 } } });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(getStoredDrawing(storage).updatedAt).toBe(editTimestamp);
});

test('writes nothing when the drawing did not change', async () => {
  const { storage, editorStore, detach } = await openEditor();
  storage.calls.length = 0;

  editorStore.setState({ selectedShapeId: 'shape' });
  detach();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(storage.calls).toEqual([]);
});
