import { createStore } from 'zustand/vanilla';
import type { FakeStorage } from '../../../test/fakes/fake-storage';
import { launchLibrary, relaunchLibrary, waitUntilIdle } from '../../../test/store/launch-library';
import { createTestDrawing, getStoredDrawing } from '../../../test/store/stored-drawings';
import { getRecordKey, INDEX_KEY } from '../persistence/drawing-repository';
import { attachAutosave, attachBackgroundSave, AUTOSAVE_DELAY_MS } from './autosave';
import { requireDrawing } from './library';
import { addDrawing, deleteAllDrawings, deleteDrawing, getTitles } from './library-actions';
import { saveDrawings, stageDrawing } from './saving';

const DRAWING = createTestDrawing({ title: 'Original' });
const EDITED = { ...DRAWING, title: 'Edited' };
const RECORD_KEY = getRecordKey(DRAWING.id);

/** Blocks the record's next write. Resolves, once it is blocked, to the function that resumes it. */
function blockRecordWrite(storage: FakeStorage): Promise<() => void> {
  return new Promise((reportBlocked) => {
    storage.beforeCall = ({ method, key }) => {
      if (method !== 'setItem' || key !== RECORD_KEY) return undefined;
      storage.beforeCall = () => undefined;
      return new Promise((resume) => reportBlocked(resume));
    };
  });
}

describe('overlapping writes', () => {
  test('a slow write does not overwrite a later one', async () => {
    const { library, storage } = await launchLibrary([DRAWING]);
    const blockedWrite = blockRecordWrite(storage);
    stageDrawing(library, EDITED);
    void saveDrawings(library);
    const resumeWrite = await blockedWrite;

    stageDrawing(library, { ...DRAWING, title: 'Latest' });
    const secondSave = saveDrawings(library);
    resumeWrite();
    await secondSave;

    expect(getStoredDrawing(storage).title).toBe('Latest');
  });

  test('an edit made during a save stays unsaved', async () => {
    const { library, storage } = await launchLibrary([DRAWING]);
    const blockedWrite = blockRecordWrite(storage);
    stageDrawing(library, EDITED);
    const save = saveDrawings(library);
    const resumeWrite = await blockedWrite;

    stageDrawing(library, { ...DRAWING, title: 'Latest' });
    resumeWrite();
    await save;

    expect(library.unsavedDrawings.get(DRAWING.id)?.title).toBe('Latest');
  });

  test('a write in progress does not restore a deleted drawing', async () => {
    const { library, storage } = await launchLibrary([DRAWING]);
    const blockedWrite = blockRecordWrite(storage);
    stageDrawing(library, EDITED);
    void saveDrawings(library);
    const resumeWrite = await blockedWrite;

    const deletion = deleteDrawing(library, DRAWING.id);
    resumeWrite();
    await deletion;

    expect(storage.items.has(RECORD_KEY)).toBe(false);
  });

  test('a pending save does not restore a deleted drawing', async () => {
    const { library, storage } = await launchLibrary([DRAWING]);
    stageDrawing(library, EDITED);

    await deleteAllDrawings(library);
    await saveDrawings(library);

    expect(storage.items.has(RECORD_KEY)).toBe(false);
  });

  test('an edit after the deletion does not restore the drawing', async () => {
    const { library, storage } = await launchLibrary([DRAWING]);
    await deleteDrawing(library, DRAWING.id);

    stageDrawing(library, EDITED);
    await saveDrawings(library);

    expect(storage.items.has(RECORD_KEY)).toBe(false);
  });
});

describe('a failed write', () => {
  async function failSave(): ReturnType<typeof launchLibrary> {
    const launch = await launchLibrary([DRAWING]);
    launch.storage.shouldFail = (method) => method === 'setItem';
    stageDrawing(launch.library, EDITED);
    await saveDrawings(launch.library);
    return launch;
  }

  test('is reported', async () => {
    const { library } = await failSave();
    expect(library.store.getState().failedSaveIds).toEqual([DRAWING.id]);
  });

  test('keeps the edited drawing available', async () => {
    const { library } = await failSave();
    expect(await requireDrawing(library, DRAWING.id)).toEqual(EDITED);
  });

  test('is written by a retry', async () => {
    const { library, storage } = await failSave();
    storage.shouldFail = () => false;

    await saveDrawings(library);

    expect(getStoredDrawing(storage)).toEqual(EDITED);
    expect(library.store.getState().failedSaveIds).toEqual([]);
  });

  test('is no longer reported once the drawing is deleted', async () => {
    const { library } = await failSave();
    await deleteDrawing(library, DRAWING.id);
    expect(library.store.getState().failedSaveIds).toEqual([]);
  });

  test('of a new drawing still lists it', async () => {
    const { library, storage } = await launchLibrary();
    storage.shouldFail = () => true;

    addDrawing(library, { title: 'New' });
    await waitUntilIdle(library);

    expect(getTitles(library)).toEqual(['New']);
  });

  test('of the index alone is repaired by the next launch', async () => {
    const { library, storage } = await launchLibrary([DRAWING]);
    storage.shouldFail = (_, key) => key === INDEX_KEY;
    stageDrawing(library, EDITED);
    await saveDrawings(library);

    const relaunch = await relaunchLibrary(storage);

    expect(getTitles(relaunch.library)).toEqual(['Edited']);
  });
});

describe('autosave', () => {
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
});
