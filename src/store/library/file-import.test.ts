import { createPickedFile } from '../../../test/fakes/fake-files';
import { FakeStorage } from '../../../test/fakes/fake-storage';
import { launchLibrary } from '../../../test/store/launch-library';
import {
  createTestDrawing,
  getStoredDrawing,
  createFileText,
} from '../../../test/store/stored-drawings';
import { createShape } from '../../geometry/model/shape';
import { getRecordKey } from '../persistence/drawing-repository';
import { importFile } from './file-import';
import { getTitles } from './library-actions';

const CIRCLE = createShape({ id: 'circle', type: 'circle', givens: { radius: '2½' } });
const FIRST = createTestDrawing({ id: 'first', title: 'Größe π', shapes: [CIRCLE] });
const SECOND = createTestDrawing({ id: 'second', title: 'Second' });

test.each([
  ['as written', createFileText(FIRST)],
  ['with a byte order mark', `\uFEFF${createFileText(FIRST)}`],
  [
    'indented, with CRLF line endings',
    JSON.stringify(JSON.parse(createFileText(FIRST)), null, 2).replaceAll('\n', '\r\n'),
  ],
])('stores the drawing of a file %s', async (_, text) => {
  const { library, storage } = await launchLibrary();
  await importFile(library, createPickedFile(text));
  expect(getStoredDrawing(storage, FIRST.id)).toEqual(FIRST);
});

test('adds a copy beside a different drawing with the same id', async () => {
  const { library, storage } = await launchLibrary([FIRST]);

  await importFile(library, createPickedFile(createFileText({ ...FIRST, shapes: [] })));

  expect(getTitles(library)).toEqual(['Größe π', 'Größe π copy']);
  expect(getStoredDrawing(storage, FIRST.id)).toEqual(FIRST);
});

test('skips a drawing that the library already has', async () => {
  const { library } = await launchLibrary([FIRST]);

  const result = await importFile(library, createPickedFile(createFileText(FIRST, SECOND)));

  expect(result).toEqual({ status: 'imported', addedIds: ['second'], existingIds: ['first'] });
});

test('lets other tasks run while it validates a large backup', async () => {
  const { library } = await launchLibrary();
  const shapes = Array.from({ length: 500 }, (_, index) => ({ ...CIRCLE, id: `circle-${index}` }));
  const drawings = ['a', 'b', 'c'].map((id) => createTestDrawing({ id, shapes }));
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);

  await importFile(library, createPickedFile(createFileText(...drawings)));

  expect(otherTask).toHaveBeenCalled();
});

test('does not overwrite a corrupt record with the same id', async () => {
  const storage = new FakeStorage([[getRecordKey(FIRST.id), 'corrupt']]);
  const { library } = await launchLibrary([], storage);

  await importFile(library, createPickedFile(createFileText(FIRST)));

  expect(getTitles(library)).toEqual([FIRST.title]);
  expect(storage.items.get(getRecordKey(FIRST.id))).toBe('corrupt');
});

test('keeps both of two drawings that share an id in the file', async () => {
  const { library } = await launchLibrary();
  await importFile(library, createPickedFile(createFileText(FIRST, { ...SECOND, id: FIRST.id })));
  expect(getTitles(library)).toEqual([FIRST.title, SECOND.title]);
});

test('adds nothing when a write fails part way', async () => {
  const { library, storage } = await launchLibrary();
  storage.shouldFail = (method, key) => method === 'setItem' && key === getRecordKey(SECOND.id);

  const result = await importFile(library, createPickedFile(createFileText(FIRST, SECOND)));

  expect(result.status).toBe('invalid');
  expect(storage.items.has(getRecordKey(FIRST.id))).toBe(false);
});

test('refuses an oversized file without reading it', async () => {
  const { library } = await launchLibrary();
  const readText = jest.fn();

  expect(await importFile(library, { byteCount: 50_000_001, readText })).toEqual({
    status: 'invalid',
    message: 'This file is 51 MB. Apothem opens files of up to 50 MB.',
  });
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', '', 'isn’t an Apothem drawing'],
  ['other JSON', '{"drawings":[]}', 'isn’t an Apothem drawing'],
  ['a truncated file', createFileText(FIRST).slice(0, -9), 'damaged or incomplete'],
  ['a file without drawings', createFileText(), 'has no drawings'],
  ['a newer file', '{"format":"apothem","schemaVersion":2}', 'newer version'],
  ['a newer drawing', createFileText(SECOND, { ...FIRST, schemaVersion: 2 }), 'newer version'],
  [
    'a damaged drawing',
    createFileText(SECOND, { ...FIRST, shapes: [{ ...CIRCLE, givens: { radius: '1/0' } }] }),
    '“Größe π” in this file is damaged (at shapes.0.givens.radius).',
  ],
])('refuses %s, names the cause and stores nothing', async (_, text, expectedText) => {
  const { library, storage } = await launchLibrary();

  const result = await importFile(library, createPickedFile(text));

  expect(result.status === 'invalid' && result.message).toContain(expectedText);
  expect(storage.items.size).toBe(0);
});
