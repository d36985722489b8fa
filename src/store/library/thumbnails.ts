import type { ColorScheme } from '../../geometry/scene/palette';
import { buildThumbnailScene } from '../../geometry/scene/thumbnail';
import { getSchemeFileName, removeThumbnail } from '../persistence/thumbnail-files';
import type { ScenePainter } from '../services/skia/scene-painter';
import { requireDrawing, type Library } from './library';

/** Pixels per point: sharp on a 3× screen. */
const THUMBNAIL_SCALE = 3;

export interface ThumbnailRequest {
  readonly id: string;
  readonly thumbnailFileName: string;
  readonly scheme: ColorScheme;
  /** Aborting skips a rendering that has not started. */
  readonly signal: AbortSignal;
}

/**
 * Returns the URI of a thumbnail, and renders the file first when it does not exist. Rendering on
 * demand keeps it out of autosave and import. Returns null when the request is obsolete.
 */
export async function loadThumbnailUri(
  library: Library,
  painter: Pick<ScenePainter, 'renderPng'>,
  { id, thumbnailFileName, scheme, signal }: ThumbnailRequest,
): Promise<string | null> {
  const { thumbnails } = library.services;
  const fileName = getSchemeFileName(thumbnailFileName, scheme);
  const existingUri = await thumbnails.findUri(fileName);
  if (existingUri !== null) return existingUri;

  // Rendering one at a time lets touch events and deletions run in between.
  return library.enqueueThumbnail(async () => {
    if (signal.aborted) return null;
    const drawing = await requireDrawing(library, id);
    if (drawing.thumbnailFileName !== thumbnailFileName) return null;
    const scene = buildThumbnailScene(drawing, scheme);
    await thumbnails.write(fileName, painter.renderPng(scene, THUMBNAIL_SCALE));
    const { entries } = library.store.getState();
    if (!entries.some((entry) => entry.thumbnailFileName === thumbnailFileName)) {
      await removeThumbnail(thumbnails, thumbnailFileName);
    }
    return thumbnails.findUri(fileName);
  });
}
