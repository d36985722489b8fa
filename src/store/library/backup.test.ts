import { createPickedFile } from '../../../test/fakes/fake-files';
import { launchLibrary } from '../../../test/store/launch-library';
import {
  createTestDrawing,
  getStoredDrawing,
  createFileText,
} from '../../../test/store/stored-drawings';
import { createShape } from '../../geometry/model/shape';
import { getRecordKey } from '../persistence/drawing-repository';
import {
  createBackupCursor,
  createBackupPart,
  createDrawingFile,
  type BackupCursor,
} from './backup';
import { importFile } from './file-import';
import type { Library } from './library';
import { saveDrawings, stageDrawing } from './saving';

const CIRCLE = createShape({ id: 'circle', type: 'circle', givens: { radius: '2½' } });
const FIRST = createTestDrawing({ id: 'first', title: 'Größe π', shapes: [CIRCLE] });
const SECOND = createTestDrawing({ id: 'second', title: 'Second' });

const DRAWINGS = Array.from({ length: 10 }, (_, n) =>
  createTestDrawing({ ...FIRST, id: `id-${n}`, title: `${'π'.repeat(50)} ${n}` }),
);

async function writeBackup(library: Library, maxByteCount?: number): Promise<string[]> {
  const texts: string[] = [];
  let cursor: BackupCursor | null = createBackupCursor(library);
  while (cursor !== null) {
    const part = await createBackupPart(library, cursor, maxByteCount);
    texts.push(String(part.file.content));
    cursor = part.nextCursor;
  }
  return texts;
}

test('keeps each file within the limit, counted in bytes', async () => {
  const { library } = await launchLibrary(DRAWINGS);
  const maxByteCount = Buffer.byteLength(createFileText(...DRAWINGS.slice(0, 4))) - 1;

  const texts = await writeBackup(library, maxByteCount);

  expect(texts).toHaveLength(4);
  for (const text of texts) expect(Buffer.byteLength(text)).toBeLessThanOrEqual(maxByteCount);
});

test('restores every drawing from several files', async () => {
  const texts = await writeBackup((await launchLibrary(DRAWINGS)).library, 3000);
  const { library, storage } = await launchLibrary();

  for (const text of texts) await importFile(library, createPickedFile(text));

  expect(DRAWINGS.map(({ id }) => getStoredDrawing(storage, id))).toEqual(DRAWINGS);
});

test('includes an edit that could not be saved', async () => {
  const { library, storage } = await launchLibrary([FIRST]);
  storage.shouldFail = (method) => method === 'setItem';
  stageDrawing(library, { ...FIRST, title: 'Unsaved' });
  await saveDrawings(library);

  expect(await writeBackup(library)).toEqual([createFileText({ ...FIRST, title: 'Unsaved' })]);
});

test('fails instead of leaving out a drawing that cannot be read', async () => {
  const { library, storage } = await launchLibrary([FIRST, SECOND]);
  storage.shouldFail = (_, key) => key === getRecordKey(SECOND.id);
  await expect(writeBackup(library)).rejects.toThrow('second');
});

test.each([
  ['Homework 4.2', 'Homework 4.2.json'],
  ['../a/b: 50%?', 'a b 50.json'],
  ['...', 'Drawing.json'],
])('names the file of %j safely', async (title, expectedName) => {
  const { library } = await launchLibrary([{ ...FIRST, title }]);
  expect((await createDrawingFile(library, FIRST.id)).fileName).toBe(expectedName);
});
