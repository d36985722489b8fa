import { Directory, File, Paths } from 'expo-file-system';

import type { PickedFile, ThumbnailFiles } from './services';

const THUMBNAIL_DIRECTORY_NAME = 'thumbnails';

/** Writes to the cache directory, which the system can clear at any time. */
export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array,
): Promise<File> {
  const file = new File(Paths.cache, fileName);
  await file.write(content);
  return file;
}

function getThumbnailDirectory(): Directory {
  return new Directory(Paths.document, THUMBNAIL_DIRECTORY_NAME);
}

/** Turns the exception of a synchronous file system call into a rejection. */
function runAsync<Result>(call: () => Result): Promise<Result> {
  return Promise.resolve().then(call);
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const expoThumbnails: ThumbnailFiles = {
  findUri: (fileName) =>
    runAsync(() => {
      const file = new File(getThumbnailDirectory(), fileName);
      return file.exists ? file.uri : null;
    }),
  async write(fileName, bytes) {
    const directory = getThumbnailDirectory();
    directory.create({ idempotent: true });
    // Moving a complete file into the directory leaves no truncated image after an interruption.
    const temporaryFile = await writeTemporaryFile(fileName, bytes);
    await temporaryFile.move(new File(directory, fileName), { overwrite: true });
  },
  remove: (fileName) =>
    runAsync(() => deleteIfPresent(new File(getThumbnailDirectory(), fileName))),
  removeAll: () => runAsync(() => deleteIfPresent(getThumbnailDirectory())),
};

/** Offers every file type, because messaging apps often drop a file's MIME type. */
export async function pickExpoFile(): Promise<PickedFile | null> {
  const selection = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (selection.canceled) return null;
  const file = selection.result;
  return { byteCount: file.size, readText: () => file.text() };
}

export function readFileBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
