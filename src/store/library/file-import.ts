import type { Drawing } from '../../geometry/model/drawing';
import { MAX_FILE_BYTE_COUNT, parseDrawingFile } from '../persistence/drawing-file';
import { assignThumbnailFileName } from '../persistence/thumbnail-files';
import { createCopyTitle } from '../persistence/title';
import type { PickedFile } from '../services/services';
import { hasDrawing, publishEntries, type Library } from './library';
import { getTitles } from './library-actions';

const BYTES_PER_MEGABYTE = 1_000_000;

export type ImportResult =
  | {
      readonly status: 'imported';
      readonly addedIds: readonly string[];
      /** The file's drawings that the library already had, unchanged. */
      readonly existingIds: readonly string[];
    }
  /** Nothing was changed. `message` is text for the user. */
  | { readonly status: 'invalid'; readonly message: string };

/** Adds all of a file's drawings or none, and never overwrites a record. Never rejects. */
export async function importFile(library: Library, file: PickedFile): Promise<ImportResult> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) {
    const size = Math.ceil(file.byteCount / BYTES_PER_MEGABYTE);
    const limit = MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE;
    const message = `This file is ${size} MB. Apothem opens files of up to ${limit} MB.`;
    return { status: 'invalid', message };
  }
  const text = await file.readText().catch(() => null);
  if (text === null) {
    const message = 'This file couldn’t be read. Check that it is an Apothem drawing or backup.';
    return { status: 'invalid', message };
  }
  const parsedFile = await parseDrawingFile(text);
  if (parsedFile.status === 'invalid') return parsedFile;
  try {
    return await library.enqueue(() => storeDrawings(library, parsedFile.drawings));
  } catch {
    const message = 'The drawings couldn’t be saved. Free up some space and try again.';
    return { status: 'invalid', message };
  } finally {
    publishEntries(library);
  }
}

async function storeDrawings(
  library: Library,
  drawings: readonly Drawing[],
): Promise<ImportResult> {
  const { repository, services } = library;
  const additions = new Map<string, Drawing>();
  const existingIds: string[] = [];
  const titles = new Set(getTitles(library));
  for (const drawing of drawings) {
    const { id, title } = drawing;
    if (await hasIdenticalDrawing(library, drawing)) {
      existingIds.push(id);
      continue;
    }
    const isIdInUse =
      hasDrawing(library, id) || repository.getSkipReasons().has(id) || additions.has(id);
    const addition = isIdInUse
      ? {
          ...drawing,
          id: services.createId(),
          title: titles.has(title) ? createCopyTitle(title, titles) : title,
        }
      : drawing;
    additions.set(addition.id, assignThumbnailFileName(addition));
    titles.add(addition.title);
  }
  await repository.addAll([...additions.values()]);
  return { status: 'imported', addedIds: [...additions.keys()], existingIds };
}

/** Reading the record also adds it to the repository's entries, even when `load` has failed. */
async function hasIdenticalDrawing(library: Library, drawing: Drawing): Promise<boolean> {
  if (library.unsavedDrawings.has(drawing.id)) return false;
  const result = await library.repository.read(drawing.id);
  return (
    result.status === 'valid' && serializeContent(result.drawing) === serializeContent(drawing)
  );
}

function serializeContent(drawing: Drawing): string {
  return JSON.stringify({ ...drawing, view: null, baseScale: null, thumbnailFileName: null });
}
