import { z } from 'zod';

import { SCHEMA_VERSION, type Drawing } from '../../geometry/model/drawing';
import { drawingFieldsSchema } from './drawing-schema';
import { parseJson } from './json';

/** What the Gallery shows of a drawing without reading its record. */
export type IndexEntry = Pick<Drawing, 'id' | 'title' | 'updatedAt' | 'thumbnailFileName'>;

const indexSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  entries: z.array(
    drawingFieldsSchema.pick({ id: true, title: true, updatedAt: true, thumbnailFileName: true }),
  ),
});

export function createIndexEntry({ id, title, updatedAt, thumbnailFileName }: Drawing): IndexEntry {
  return { id, title, updatedAt, thumbnailFileName };
}

export function serializeIndex(entries: readonly IndexEntry[]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, entries });
}

/** Returns no entries for an invalid index, so that every record is read again. */
export function parseIndex(text: string): readonly IndexEntry[] {
  return indexSchema.safeParse(parseJson(text)).data?.entries ?? [];
}
