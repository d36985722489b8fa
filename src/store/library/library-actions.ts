import { createDrawing, type Drawing } from '../../geometry/model/drawing';
import { createCopyTitle, normalizeTitle } from '../persistence/title';
import { publishEntries, requireDrawing, type Library } from './library';
import { saveDrawings, stageDrawing, stageNewDrawing } from './saving';
import { removeThumbnail } from '../persistence/thumbnail-files';

/** Returns the new id at once. The drawing can be opened before it is written, or if that fails. */
export function addDrawing(
  library: Library,
  fields: Pick<Drawing, 'title'> & Partial<Drawing>,
): string {
  const id = library.services.createId();
  const timestamp = new Date().toISOString();
  const title = normalizeTitle(fields.title);
  stageNewDrawing(
    library,
    createDrawing({ ...fields, id, title, createdAt: timestamp, updatedAt: timestamp }),
  );
  void saveDrawings(library);
  return id;
}

export function getTitles(library: Library): string[] {
  return library.store.getState().entries.map(({ title }) => title);
}

/** Rejects when the drawing cannot be read. */
export async function duplicateDrawing(library: Library, id: string): Promise<void> {
  const drawing = await requireDrawing(library, id);
  const title = createCopyTitle(drawing.title, new Set(getTitles(library)));
  addDrawing(library, { ...drawing, title });
}

/** Rejects when the drawing cannot be read. */
export async function renameDrawing(library: Library, id: string, text: string): Promise<void> {
  const drawing = await requireDrawing(library, id);
  const title = normalizeTitle(text);
  if (title === drawing.title) return;
  stageDrawing(library, { ...drawing, title, updatedAt: new Date().toISOString() });
  await saveDrawings(library);
}

/** Rejects, and keeps the drawing, when its record cannot be removed. */
export function deleteDrawing(library: Library, id: string): Promise<void> {
  return library.enqueue(async () => {
    const entry = library.store.getState().entries.find((candidate) => candidate.id === id);
    await removeDrawings(library, [id]);
    await removeThumbnail(library.services.thumbnails, entry?.thumbnailFileName ?? null);
  });
}

/** Keeps the records that cannot be opened, which a later version of the app may recover. */
export function deleteAllDrawings(library: Library): Promise<void> {
  return library.enqueue(async () => {
    const { repository, unsavedDrawings, services } = library;
    await removeDrawings(library, [...repository.getEntries().keys(), ...unsavedDrawings.keys()]);
    await services.thumbnails.removeAll();
  });
}

async function removeDrawings(library: Library, ids: readonly string[]): Promise<void> {
  await library.repository.removeAll(ids);
  for (const id of ids) library.unsavedDrawings.delete(id);
  publishEntries(library);
}
