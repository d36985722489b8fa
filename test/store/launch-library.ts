import { randomUUID } from 'node:crypto';

import type { Drawing } from '../../src/geometry/model/drawing';
import { createLibrary, loadLibrary, type Library } from '../../src/store/library/library';
import { FakeStorage } from '../fakes/fake-storage';
import { FakeThumbnails } from '../fakes/fake-thumbnails';
import { storeRecords } from './stored-drawings';

export interface LaunchedLibrary {
  readonly library: Library;
  readonly storage: FakeStorage;
  readonly thumbnails: FakeThumbnails;
}

export async function launchLibrary(
  drawings: readonly Drawing[] = [],
  storage = new FakeStorage(),
): Promise<LaunchedLibrary> {
  storeRecords(storage, drawings);
  const thumbnails = new FakeThumbnails();
  const library = createLibrary({ storage, thumbnails, createId: randomUUID });
  await loadLibrary(library);
  return { library, storage, thumbnails };
}

/** Launches on a healthy copy of what `storage` holds now, as after a force quit. */
export function relaunchLibrary(storage: FakeStorage): Promise<LaunchedLibrary> {
  return launchLibrary([], new FakeStorage(storage.items));
}

/** Resolves once every queued storage task has ended. */
export function waitUntilIdle(library: Library): Promise<void> {
  return library.enqueue(() => Promise.resolve());
}
