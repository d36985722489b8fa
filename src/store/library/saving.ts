import type { Drawing } from '../../geometry/model/drawing';
import { removeThumbnail, assignThumbnailFileName } from '../persistence/thumbnail-files';
import { hasDrawing, publishEntries, type Library } from './library';

/** Marks a new version as unsaved. It is ignored when the drawing has been deleted. */
export function stageDrawing(library: Library, drawing: Drawing): void {
  if (hasDrawing(library, drawing.id)) stageNewDrawing(library, drawing);
}

export function stageNewDrawing(library: Library, drawing: Drawing): void {
  library.unsavedDrawings.set(drawing.id, assignThumbnailFileName(drawing));
}

/** Writes every unsaved drawing. Never rejects: a drawing whose write fails stays unsaved. */
export function saveDrawings(library: Library): Promise<void> {
  return library.enqueue(async () => {
    if (library.unsavedDrawings.size === 0) return;
    const failedSaveIds: string[] = [];
    for (const drawing of [...library.unsavedDrawings.values()]) {
      await writeDrawing(library, drawing).catch(() => failedSaveIds.push(drawing.id));
    }
    library.store.setState({ failedSaveIds });
    publishEntries(library);
  });
}

async function writeDrawing(library: Library, drawing: Drawing): Promise<void> {
  const { repository, unsavedDrawings, services } = library;
  const previousFileName = repository.getEntries().get(drawing.id)?.thumbnailFileName ?? null;
  await repository.write(drawing);
  // A version that was staged during the write is still unsaved.
  if (unsavedDrawings.get(drawing.id) === drawing) unsavedDrawings.delete(drawing.id);
  if (previousFileName !== drawing.thumbnailFileName) {
    await removeThumbnail(services.thumbnails, previousFileName);
  }
}
