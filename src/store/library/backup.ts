import { MAX_FILE_BYTE_COUNT, serializeDrawingFile } from '../persistence/drawing-file';
import { getUtf8ByteCount } from '../persistence/json';
import { createFileName } from '../services/file-name';
import type { SharedFile } from '../services/services';
import { readDrawing, requireDrawing, type Library } from './library';

/** The drawings that a backup has yet to write. */
export interface BackupCursor {
  readonly ids: readonly string[];
  /** The number of the next file, from 1. */
  readonly partNumber: number;
}

export interface BackupPart {
  readonly file: SharedFile;
  /** Null after the last file. */
  readonly nextCursor: BackupCursor | null;
}

/** Rejects when the drawing cannot be read. */
export async function createDrawingFile(library: Library, id: string): Promise<SharedFile> {
  const drawing = await requireDrawing(library, id);
  return createJsonFile(drawing.title, [JSON.stringify(drawing)]);
}

export function createBackupCursor(library: Library): BackupCursor {
  return { ids: library.store.getState().entries.map(({ id }) => id), partNumber: 1 };
}

/**
 * Writes as many drawings as fit in a file that the app can open again. It rejects when a read
 * fails, and leaves out a record that turns out to be invalid, which the library then reports.
 */
export async function createBackupPart(
  library: Library,
  { ids, partNumber }: BackupCursor,
  maxByteCount: number = MAX_FILE_BYTE_COUNT,
): Promise<BackupPart> {
  const records: string[] = [];
  let byteCount = serializeDrawingFile([]).length;
  let nextCursor: BackupCursor | null = null;
  for (const [index, id] of ids.entries()) {
    const result = await readDrawing(library, id);
    if (result.status === 'unreadable') throw new Error(`Reading drawing ${id} failed.`);
    if (result.status !== 'valid') continue;
    const record = JSON.stringify(result.drawing);
    byteCount += getUtf8ByteCount(record) + ','.length;
    if (byteCount > maxByteCount && records.length > 0) {
      nextCursor = { ids: ids.slice(index), partNumber: partNumber + 1 };
      break;
    }
    records.push(record);
  }
  const suffix = partNumber > 1 || nextCursor !== null ? ` part ${partNumber}` : '';
  const title = `Apothem backup ${formatLocalDate(new Date())}${suffix}`;
  return { file: createJsonFile(title, records), nextCursor };
}

function createJsonFile(title: string, records: readonly string[]): SharedFile {
  return {
    fileName: createFileName(title, 'json'),
    type: 'json',
    content: serializeDrawingFile(records),
  };
}

/** Returns YYYY-MM-DD in the device's time zone. */
function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((value) => String(value).padStart(2, '0'))
    .join('-');
}
