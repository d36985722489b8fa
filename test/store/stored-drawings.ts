import { createDrawing, type Drawing } from '../../src/geometry/model/drawing';
import { serializeDrawingFile } from '../../src/store/persistence/drawing-file';
import { getRecordKey } from '../../src/store/persistence/drawing-repository';
import { parseDrawing } from '../../src/store/persistence/drawing-schema';
import { assignThumbnailFileName } from '../../src/store/persistence/thumbnail-files';
import { FakeStorage } from '../fakes/fake-storage';

export const TEST_DRAWING_ID = 'test-drawing';

export function createTestDrawing(fields: Partial<Drawing> = {}): Drawing {
  return assignThumbnailFileName(
    createDrawing({
      id: TEST_DRAWING_ID,
      title: 'Test drawing',
      createdAt: '2020-01-01T12:00:00.000Z',
      ...fields,
    }),
  );
}

export function storeRecords(storage: FakeStorage, drawings: readonly Drawing[]): void {
  for (const drawing of drawings) {
    storage.items.set(getRecordKey(drawing.id), JSON.stringify(drawing));
  }
}

/** Throws unless the record is one that the next launch could open. */
export function getStoredDrawing(storage: FakeStorage, id: string = TEST_DRAWING_ID): Drawing {
  const result = parseDrawing(JSON.parse(storage.items.get(getRecordKey(id)) ?? 'null'));
  if (result.status !== 'valid') throw new Error(`Record ${id}: ${JSON.stringify(result)}`);
  return result.drawing;
}

/** The text of a shared file or backup. `drawings` can be invalid. */
export function createFileText(...drawings: readonly unknown[]): string {
  return serializeDrawingFile(drawings.map((drawing) => JSON.stringify(drawing)));
}
