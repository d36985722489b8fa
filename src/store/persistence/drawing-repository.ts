import { z } from 'zod';

import type { Drawing } from '../../geometry/model/drawing';
import type { KeyValueStorage } from '../services/services';
import { createIndexEntry, parseIndex, serializeIndex, type IndexEntry } from './drawing-index';
import { parseDrawing } from './drawing-schema';
import { parseJson } from './json';

export const INDEX_KEY = 'index';
/** Lists the ids whose records can be newer than their index entries. */
const STALE_IDS_KEY = 'index:stale';
const RECORD_KEY_PREFIX = 'drawing:';

export type SkipReason = 'corrupt' | 'unknownVersion' | 'unreadable';

export type ReadResult =
  | { readonly status: 'valid'; readonly drawing: Drawing }
  | { readonly status: SkipReason | 'missing' };

export function getRecordKey(id: string): string {
  return RECORD_KEY_PREFIX + id;
}

/**
 * Stores each drawing as one record, and an index that caches what the Gallery shows. A record is
 * replaced by a single write, so an interruption leaves the previous or the new drawing.
 * The caller serializes all calls.
 */
export class DrawingRepository {
  private readonly storage: KeyValueStorage;
  private readonly entries = new Map<string, IndexEntry>();
  private readonly skipReasons = new Map<string, SkipReason>();
  private readonly staleIds = new Set<string>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  getEntries(): ReadonlyMap<string, IndexEntry> {
    return this.entries;
  }

  /** Maps the id of each record that is stored but cannot be opened to the reason. */
  getSkipReasons(): ReadonlyMap<string, SkipReason> {
    return this.skipReasons;
  }

  /** Loads the index, and reads only the records that it lacks or that can be newer than it. */
  async load(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    const trustedEntries = await this.readTrustedEntries();
    const ids = keys
      .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
      .map((key) => key.slice(RECORD_KEY_PREFIX.length));

    this.entries.clear();
    this.skipReasons.clear();
    for (const id of ids) {
      const entry = trustedEntries.get(id);
      if (entry === undefined) await this.read(id);
      else this.entries.set(id, entry);
    }
    if (this.staleIds.size > 0) await this.writeIndex();
  }

  /** Never rejects. A record that turns out to be invalid leaves the index but stays stored. */
  async read(id: string): Promise<ReadResult> {
    const result = await this.readRecord(id);
    if (result.status === 'valid') {
      this.skipReasons.delete(id);
      if (!this.entries.has(id)) this.updateEntry(result.drawing);
      return result;
    }
    // A failed read can be transient, so it does not remove a listed drawing.
    if (result.status === 'unreadable' && this.entries.has(id)) return result;
    if (result.status !== 'missing') this.skipReasons.set(id, result.status);
    if (this.entries.delete(id)) await this.writeIndex();
    return result;
  }

  async write(drawing: Drawing): Promise<void> {
    this.staleIds.add(drawing.id);
    await this.storage.setItem(STALE_IDS_KEY, JSON.stringify([...this.staleIds]));
    await this.storage.setItem(getRecordKey(drawing.id), JSON.stringify(drawing));
    this.updateEntry(drawing);
    await this.writeIndex();
  }

  /** Stores drawings whose ids are unused. When a write fails, it removes them all and rejects. */
  async addAll(drawings: readonly Drawing[]): Promise<void> {
    try {
      for (const drawing of drawings) {
        await this.storage.setItem(getRecordKey(drawing.id), JSON.stringify(drawing));
        this.entries.set(drawing.id, createIndexEntry(drawing));
      }
    } catch (error) {
      await this.removeAll(drawings.map(({ id }) => id));
      throw error;
    }
    await this.writeIndex();
  }

  async removeAll(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.storage.multiRemove(ids.map(getRecordKey));
    for (const id of ids) this.entries.delete(id);
    await this.writeIndex();
  }

  private updateEntry(drawing: Drawing): void {
    this.entries.set(drawing.id, createIndexEntry(drawing));
    this.staleIds.add(drawing.id);
  }

  private async readRecord(id: string): Promise<ReadResult> {
    let text: string | null;
    try {
      text = await this.storage.getItem(getRecordKey(id));
    } catch {
      return { status: 'unreadable' };
    }
    if (text === null) return { status: 'missing' };
    const result = parseDrawing(parseJson(text));
    return result.status === 'valid' && result.drawing.id !== id ? { status: 'corrupt' } : result;
  }

  private async readTrustedEntries(): Promise<ReadonlyMap<string, IndexEntry>> {
    try {
      const indexText = (await this.storage.getItem(INDEX_KEY)) ?? '';
      const staleIdsText = (await this.storage.getItem(STALE_IDS_KEY)) ?? '[]';
      const entries = new Map(parseIndex(indexText).map((entry) => [entry.id, entry]));
      for (const id of z.array(z.string()).parse(JSON.parse(staleIdsText))) entries.delete(id);
      return entries;
    } catch {
      return new Map();
    }
  }

  /** A failure loses nothing: `load` repairs the index from the keys and the stale ids. */
  private async writeIndex(): Promise<void> {
    try {
      await this.storage.setItem(INDEX_KEY, serializeIndex([...this.entries.values()]));
      this.staleIds.clear();
    } catch {
      // `staleIds` stays set, so the next write records the ids again.
    }
  }
}
