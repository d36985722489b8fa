import type { DecimalSeparator } from '../../geometry/model/display-options';
import type { ScenePainter } from './skia/scene-painter';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. Any call can reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** PNG files addressed by name, because the directory's path changes when iOS updates the app. */
export interface ThumbnailFiles {
  /** Returns a URI for an image view, or null when the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  write(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(fileName: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface PickedFile {
  readonly byteCount: number;
  readText(): Promise<string>;
}

export const MIME_TYPES = {
  png: 'image/png',
  svg: 'image/svg+xml',
  json: 'application/json',
} as const;
export type FileType = keyof typeof MIME_TYPES;

export interface SharedFile {
  /** A name from `createFileName`. */
  readonly fileName: string;
  readonly type: FileType;
  readonly content: string | Uint8Array;
}

/** The system share sheet. A call also resolves when the user cancels it. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Photos {
  /** Requests add-only access, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  savePng(fileName: string, bytes: Uint8Array): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

/** Everything that the app needs from the device. An entry point passes in one implementation. */
export interface Services {
  readonly storage: KeyValueStorage;
  readonly thumbnails: ThumbnailFiles;
  readonly sharing: Sharing;
  readonly photos: Photos;
  readonly clipboard: Clipboard;
  /** The separator of the device's region at launch. */
  readonly decimalSeparator: DecimalSeparator;
  /** Resolves to null when the user cancels. */
  readonly pickFile: () => Promise<PickedFile | null>;
  readonly triggerHaptic: () => void;
  readonly createId: () => string;
  readonly openSystemSettings: () => void;
  readonly subscribeToAppState: (listener: (isActive: boolean) => void) => Unsubscribe;
  readonly loadPainter: () => Promise<ScenePainter>;
}
