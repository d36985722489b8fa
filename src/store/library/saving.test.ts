import type { FakeStorage } from '../../../test/fakes/fake-storage';
import { launchLibrary, relaunchLibrary, waitUntilIdle } from '../../../test/store/launch-library';
import { createTestDrawing, getStoredDrawing } from '../../../test/store/stored-drawings';
import { getRecordKey, INDEX_KEY } from '../persistence/drawing-repository';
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
