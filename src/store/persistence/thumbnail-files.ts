import type { Drawing } from '../../geometry/model/drawing';
import type { ColorScheme } from '../../geometry/scene/palette';
import type { ThumbnailFiles } from '../services/services';

const COLOR_SCHEMES: readonly ColorScheme[] = ['light', 'dark'];

/** Each edit gets a new name, because image views cache by URI. */
export function assignThumbnailFileName(drawing: Drawing): Drawing {
  return { ...drawing, thumbnailFileName: `${drawing.id}-${Date.parse(drawing.updatedAt)}.png` };
}

/** A thumbnail has one file per colour scheme. */
export function getSchemeFileName(thumbnailFileName: string, scheme: ColorScheme): string {
  return `${scheme}-${thumbnailFileName}`;
}

/** Never rejects: a file that is left behind only takes space. */
export async function removeThumbnail(
  thumbnails: ThumbnailFiles,
  thumbnailFileName: string | null,
): Promise<void> {
  if (thumbnailFileName === null) return;
  await Promise.allSettled(
    COLOR_SCHEMES.map((scheme) => thumbnails.remove(getSchemeFileName(thumbnailFileName, scheme))),
  );
}
