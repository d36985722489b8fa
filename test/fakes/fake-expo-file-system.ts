// An in-memory expo-file-system that throws where the native module does.
export const fileContents = new Map<string, string | Uint8Array>();
export const directoryUris = new Set<string>();

abstract class Path {
  readonly uri: string;
  abstract readonly exists: boolean;

  constructor(...segments: readonly (string | Path)[]) {
    this.uri = segments.map((item) => (typeof item === 'string' ? item : item.uri)).join('/');
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    directoryUris.delete(this.uri);
    for (const uri of fileContents.keys()) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) fileContents.delete(uri);
    }
  }
}

export class Directory extends Path {
  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    directoryUris.add(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

export class File extends Path {
  static readonly pickFileAsync = jest.fn();

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  get size(): number {
    return Buffer.byteLength(fileContents.get(this.uri) ?? '');
  }

  text(): Promise<string> {
    return Promise.resolve(String(fileContents.get(this.uri)));
  }

  async write(content: string | Uint8Array): Promise<void> {
    await new Promise(setImmediate);
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (parentUri !== Paths.cache.uri && !directoryUris.has(parentUri)) {
      throw new Error(`${parentUri} does not exist.`);
    }
    fileContents.set(this.uri, content);
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists.`);
    await destination.write(fileContents.get(this.uri) ?? '');
    this.delete();
  }
}
