import { FakeStorage } from '../../../test/fakes/fake-storage';
import { launchLibrary, relaunchLibrary, waitUntilIdle } from '../../../test/store/launch-library';
import { createTestDrawing } from '../../../test/store/stored-drawings';
import { createShape } from '../../geometry/model/shape';
import { getRecordKey, INDEX_KEY } from '../persistence/drawing-repository';
import { loadLibrary, readDrawing, requireDrawing } from './library';
import {
  deleteAllDrawings,
  deleteDrawing,
  duplicateDrawing,
  getTitles,
  renameDrawing,
} from './library-actions';

const OLDER = createTestDrawing({
  id: 'older',
  title: 'Older',
  shapes: [createShape({ id: 'circle', type: 'circle', givens: { radius: '2' } })],
});
const NEWER = createTestDrawing({
  id: 'newer',
  title: 'Newer',
  updatedAt: '2021-01-01T00:00:00.000Z',
});

describe('loading', () => {
  test('lists the most recently edited drawing first', async () => {
    const { library } = await launchLibrary([OLDER, NEWER]);
    expect(getTitles(library)).toEqual(['Newer', 'Older']);
  });

  test.each(['', '{"entries":', '[]', '{"schemaVersion":2,"entries":[]}'])(
    'rebuilds the invalid index %j from the records',
    async (indexText) => {
      const storage = new FakeStorage([[INDEX_KEY, indexText]]);
      const { library } = await launchLibrary([OLDER, NEWER], storage);
      expect(getTitles(library)).toEqual(['Newer', 'Older']);
    },
  );

  test('drops an index entry that has no record', async () => {
    const { storage } = await launchLibrary([OLDER, NEWER]);
    storage.items.delete(getRecordKey(NEWER.id));

    const { library } = await relaunchLibrary(storage);

    expect(getTitles(library)).toEqual(['Older']);
  });

  test('lists 1,000 drawings without reading their records', async () => {
    const drawings = Array.from({ length: 1000 }, (_, n) => createTestDrawing({ id: `id-${n}` }));
    const firstLaunch = await launchLibrary(drawings);

    const { library, storage } = await relaunchLibrary(firstLaunch.storage);

    expect(getTitles(library)).toHaveLength(1000);
    expect(storage.calls.filter(({ key }) => key?.startsWith('drawing:'))).toEqual([]);
  });

  test.each(['getAllKeys', 'getItem'])('fails when %s fails', async (failingMethod) => {
    const storage = new FakeStorage();
    storage.shouldFail = (method) => method === failingMethod;

    const { library } = await launchLibrary([OLDER], storage);

    expect(library.store.getState().status).toBe('failed');
  });

  test('lists the other drawings when one record cannot be read', async () => {
    const storage = new FakeStorage();
    storage.shouldFail = (_, key) => key === getRecordKey(OLDER.id);

    const { library } = await launchLibrary([OLDER, NEWER], storage);

    expect(getTitles(library)).toEqual(['Newer']);
    expect(library.store.getState().skipReasons).toEqual(['unreadable']);
  });

  test('finds a record on retry after its read failed', async () => {
    const storage = new FakeStorage();
    storage.shouldFail = (_, key) => key === getRecordKey(OLDER.id);
    const { library } = await launchLibrary([OLDER, NEWER], storage);
    storage.shouldFail = () => false;

    await loadLibrary(library);

    expect(getTitles(library)).toEqual(['Newer', 'Older']);
  });
});

describe.each([
  { name: 'truncated', reason: 'corrupt', text: JSON.stringify(OLDER).slice(0, 200) },
  { name: 'mismatched', reason: 'corrupt', text: JSON.stringify(NEWER) },
  { name: 'newer', reason: 'unknownVersion', text: '{"schemaVersion":2}' },
])('a $name record', ({ reason, text }) => {
  const key = getRecordKey(OLDER.id);

  test(`is skipped as ${reason}`, async () => {
    const { library } = await launchLibrary([NEWER], new FakeStorage([[key, text]]));

    expect(getTitles(library)).toEqual(['Newer']);
    expect(library.store.getState().skipReasons).toEqual([reason]);
  });

  test('leaves the list when it is opened through an outdated index', async () => {
    const { library, storage } = await launchLibrary([OLDER, NEWER]);
    storage.items.set(key, text);

    expect(await readDrawing(library, OLDER.id)).toMatchObject({ status: reason });
    expect(getTitles(library)).toEqual(['Newer']);
  });

  test('is preserved when all drawings are deleted', async () => {
    const { library, storage } = await launchLibrary([NEWER], new FakeStorage([[key, text]]));
    await deleteAllDrawings(library);
    expect(storage.items.get(key)).toBe(text);
  });
});

describe('actions', () => {
  test('renaming stores the title without surplus whitespace', async () => {
    const { library, storage } = await launchLibrary([OLDER]);

    await renameDrawing(library, OLDER.id, '  Page 12\n (a) ');

    expect(getTitles((await relaunchLibrary(storage)).library)).toEqual(['Page 12 (a)']);
  });

  test('a duplicate is the newest drawing and has the same shapes', async () => {
    const { library } = await launchLibrary([OLDER, NEWER]);

    await duplicateDrawing(library, OLDER.id);
    await waitUntilIdle(library);

    const copy = await requireDrawing(library, library.store.getState().entries[0]?.id ?? '');
    expect(copy).toMatchObject({ title: 'Older copy', shapes: OLDER.shapes });
  });

  test('a failed deletion keeps the drawing', async () => {
    const { library, storage } = await launchLibrary([OLDER]);
    storage.shouldFail = () => true;

    await expect(deleteDrawing(library, OLDER.id)).rejects.toThrow('multiRemove');

    expect(getTitles(library)).toEqual(['Older']);
  });
});
