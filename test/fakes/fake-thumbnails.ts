import type { ThumbnailFiles } from '../../src/store/services/services';

export const THUMBNAIL_URI_PREFIX = 'file:///thumbnails/';

export class FakeThumbnails implements ThumbnailFiles {
  readonly files = new Map<string, Uint8Array>();
  /** While true, every call rejects and has no effect. */
  isFailing = false;

  findUri(fileName: string): Promise<string | null> {
    return this.runCall(() => (this.files.has(fileName) ? THUMBNAIL_URI_PREFIX + fileName : null));
  }

  write(fileName: string, bytes: Uint8Array): Promise<void> {
    return this.runCall(() => void this.files.set(fileName, bytes));
  }

  remove(fileName: string): Promise<void> {
    return this.runCall(() => void this.files.delete(fileName));
  }

  removeAll(): Promise<void> {
    return this.runCall(() => this.files.clear());
  }

  private runCall<Result>(call: () => Result): Promise<Result> {
    return this.isFailing
      ? Promise.reject(new Error('File call failed.'))
      : Promise.resolve(call());
  }
}
