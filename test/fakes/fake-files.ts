import type {
  Clipboard,
  Photos,
  PickedFile,
  SharedFile,
  Sharing,
} from '../../src/store/services/services';

/** Rejects while `isFailing` is true, and otherwise appends `item` to `items`. */
function recordItem<Item>(items: Item[], item: Item, isFailing: boolean): Promise<void> {
  if (isFailing) return Promise.reject(new Error('Simulated failure.'));
  items.push(item);
  return Promise.resolve();
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];
  isFailing = false;

  shareFile(file: SharedFile): Promise<void> {
    return recordItem(this.sharedFiles, file, this.isFailing);
  }

  shareText(text: string): Promise<void> {
    return recordItem(this.sharedTexts, text, this.isFailing);
  }
}

export class FakePhotos implements Photos {
  readonly savedFiles: { readonly fileName: string; readonly bytes: Uint8Array }[] = [];
  isGranted = true;
  isFailing = false;

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.isGranted);
  }

  savePng(fileName: string, bytes: Uint8Array): Promise<void> {
    return recordItem(this.savedFiles, { fileName, bytes }, this.isFailing || !this.isGranted);
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }

  readText(): Promise<string> {
    return Promise.resolve(this.text);
  }
}

export function createPickedFile(text: string): PickedFile {
  return { byteCount: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
}
