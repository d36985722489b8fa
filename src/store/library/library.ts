import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Drawing } from '../../geometry/model/drawing';
import { createIndexEntry, type IndexEntry } from '../persistence/drawing-index';
import {
  DrawingRepository,
  type ReadResult,
  type SkipReason,
} from '../persistence/drawing-repository';
import { createTaskQueue, type Enqueue } from '../persistence/task-queue';
import type { Services } from '../services/services';

export interface LibraryState {
  readonly status: 'loading' | 'ready' | 'failed';
  /** Stored and unsaved drawings, most recently edited first. */
  readonly entries: readonly IndexEntry[];
  /** One reason for each stored record that cannot be opened. */
  readonly skipReasons: readonly SkipReason[];
  /** The drawings whose last write failed. */
  readonly failedSaveIds: readonly string[];
}

export type LibraryServices = Pick<Services, 'storage' | 'thumbnails' | 'createId'>;

/** All drawings on the device. It outlives the Canvas, so a failed save can be retried later. */
export interface Library {
  readonly store: StoreApi<LibraryState>;
  readonly services: LibraryServices;
  readonly repository: DrawingRepository;
  /** The latest version of each drawing that is newer than its record. */
  readonly unsavedDrawings: Map<string, Drawing>;
  /** Every repository call runs in this queue. */
  readonly enqueue: Enqueue;
  readonly enqueueThumbnail: Enqueue;
}

export function createLibrary(services: LibraryServices): Library {
  return {
    store: createStore<LibraryState>(() => ({
      status: 'loading',
      entries: [],
      skipReasons: [],
      failedSaveIds: [],
    })),
    services,
    repository: new DrawingRepository(services.storage),
    unsavedDrawings: new Map(),
    enqueue: createTaskQueue(),
    enqueueThumbnail: createTaskQueue(),
  };
}

/** Derives the store's state from the repository and the unsaved drawings. */
export function publishEntries({ store, repository, unsavedDrawings }: Library): void {
  const entries = new Map(repository.getEntries());
  for (const drawing of unsavedDrawings.values()) {
    entries.set(drawing.id, createIndexEntry(drawing));
  }
  store.setState(({ failedSaveIds }) => ({
    entries: [...entries.values()].sort(compareNewestFirst),
    skipReasons: [...repository.getSkipReasons().values()],
    failedSaveIds: failedSaveIds.filter((id) => unsavedDrawings.has(id)),
  }));
}

function compareNewestFirst(first: IndexEntry, second: IndexEntry): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

export function hasFailedSave({ failedSaveIds }: LibraryState): boolean {
  return failedSaveIds.length > 0;
}

export function hasDrawing({ repository, unsavedDrawings }: Library, id: string): boolean {
  return unsavedDrawings.has(id) || repository.getEntries().has(id);
}

/** Never rejects: a failure sets the status. */
export function loadLibrary(library: Library): Promise<void> {
  library.store.setState({ status: 'loading' });
  return library.enqueue(async () => {
    try {
      await library.repository.load();
    } catch {
      library.store.setState({ status: 'failed' });
      return;
    }
    publishEntries(library);
    const { entries, skipReasons } = library.store.getState();
    const hasOnlyFailedReads = entries.length === 0 && skipReasons.includes('unreadable');
    library.store.setState({ status: hasOnlyFailedReads ? 'failed' : 'ready' });
  });
}

/** Returns the latest version of a drawing, saved or not. Never rejects. */
export function readDrawing(library: Library, id: string): Promise<ReadResult> {
  return library.enqueue(async () => {
    const unsavedDrawing = library.unsavedDrawings.get(id);
    if (unsavedDrawing !== undefined) return { status: 'valid', drawing: unsavedDrawing };
    const result = await library.repository.read(id);
    if (result.status !== 'valid') publishEntries(library);
    return result;
  });
}

/** Like `readDrawing`, but rejects when the drawing cannot be opened. */
export async function requireDrawing(library: Library, id: string): Promise<Drawing> {
  const result = await readDrawing(library, id);
  if (result.status !== 'valid')
    throw new Error(`The record of drawing ${id} is ${result.status}.`);
  return result.drawing;
}
