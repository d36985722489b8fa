import { z } from 'zod';

import { SCHEMA_VERSION, type Drawing } from '../../geometry/model/drawing';
import { hasUnknownVersion, parseDrawing, titleSchema } from './drawing-schema';
import { isDrawingTooLarge } from './drawing-size';
import { parseJson } from './json';

export const MAX_FILE_BYTE_COUNT = 50_000_000;

/** Touches are handled between batches of drawings that have about this many shapes. */
const BATCH_SHAPE_COUNT = 1000;
const FORMAT_NAME = 'apothem';
const NEWER_VERSION_MESSAGE =
  'This file was made by a newer version of Apothem. Update the app to open it.';

const headerSchema = z.object({ format: z.literal(FORMAT_NAME) });
const fileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  drawings: z.array(z.unknown()),
});
const titledSchema = z.object({ title: titleSchema });

export type ParsedFile =
  | { readonly status: 'valid'; readonly drawings: readonly Drawing[] }
  /** `message` is text for the user. */
  | { readonly status: 'invalid'; readonly message: string };

/** A shared drawing and a backup have the same format. `records` are serialized drawings. */
export function serializeDrawingFile(records: readonly string[]): string {
  return `{"format":"${FORMAT_NAME}","schemaVersion":${SCHEMA_VERSION},"drawings":[${records.join(',')}]}`;
}

/** One invalid drawing makes the whole file invalid. */
export async function parseDrawingFile(text: string): Promise<ParsedFile> {
  // `trim` also removes a byte order mark.
  const value = parseJson(text.trim());
  const isTruncated = value === undefined && text.includes(`"${FORMAT_NAME}"`);
  if (!isTruncated && !headerSchema.safeParse(value).success) {
    return createFailure('This file isn’t an Apothem drawing or backup.');
  }
  if (hasUnknownVersion(value)) return createFailure(NEWER_VERSION_MESSAGE);
  const records = fileSchema.safeParse(value).data?.drawings;
  if (records === undefined) return createFailure('This file is damaged or incomplete.');
  if (records.length === 0) return createFailure('This file has no drawings in it.');
  return parseRecords(records);
}

async function parseRecords(records: readonly unknown[]): Promise<ParsedFile> {
  const drawings: Drawing[] = [];
  let batchShapeCount = 0;
  for (const [index, record] of records.entries()) {
    if (batchShapeCount >= BATCH_SHAPE_COUNT) {
      await yieldToEventLoop();
      batchShapeCount = 0;
    }
    const result = parseDrawing(record);
    if (result.status === 'unknownVersion') return createFailure(NEWER_VERSION_MESSAGE);
    if (result.status === 'corrupt') {
      const detail = result.path === '' ? '' : ` (at ${result.path})`;
      return createFailure(`${describeRecord(record, index)} in this file is damaged${detail}.`);
    }
    if (isDrawingTooLarge(result.drawing)) {
      return createFailure(`${describeRecord(record, index)} is over a drawing’s limit of 1.5 MB.`);
    }
    drawings.push(result.drawing);
    batchShapeCount += result.drawing.shapes.length;
  }
  return { status: 'valid', drawings };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function describeRecord(record: unknown, index: number): string {
  const title = titledSchema.safeParse(record).data?.title;
  return title === undefined ? `Drawing ${index + 1}` : `“${title}”`;
}

function createFailure(message: string): ParsedFile {
  return { status: 'invalid', message };
}
