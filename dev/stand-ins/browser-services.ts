import { subscribeToAppState } from '../../src/store/services/app-state';
import {
  MIME_TYPES,
  type KeyValueStorage,
  type PickedFile,
  type Services,
} from '../../src/store/services/services';
import { loadScenePainter } from '../../src/store/services/skia/load-scene-painter';
import { openKeyValueStorage, openThumbnailFiles } from './indexed-db';

/** Stands in for the share sheet and the photo library. */
function downloadFile(fileName: string, type: string, content: string | Uint8Array): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.slice()], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Each of the query's `failSaves` and `failReads` makes those storage calls reject. */
function injectFailures(storage: KeyValueStorage, query: URLSearchParams): KeyValueStorage {
  const rejectCall = (): Promise<never> => Promise.reject(new Error('Simulated storage failure.'));
  return {
    ...storage,
    ...(query.has('failSaves') && { setItem: rejectCall }),
    ...(query.has('failReads') && { getItem: rejectCall, getAllKeys: rejectCall }),
  };
}

export async function createBrowserServices(query: URLSearchParams): Promise<Services> {
  return {
    storage: injectFailures(await openKeyValueStorage(), query),
    thumbnails: await openThumbnailFiles(),
    sharing: {
      shareFile: ({ fileName, type, content }) => downloadFile(fileName, MIME_TYPES[type], content),
      shareText: (text) => downloadFile('Shared text.txt', 'text/plain', text),
    },
    photos: {
      requestPermission: () => Promise.resolve(!query.has('denyPhotos')),
      savePng: (fileName, bytes) => downloadFile(fileName, MIME_TYPES.png, bytes),
    },
    clipboard: {
      copyText: (text) => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    decimalSeparator: (0.5).toLocaleString().includes(',') ? ',' : '.',
    pickFile,
    triggerHaptic: () => undefined,
    // `crypto.randomUUID` requires a secure origin, which a preview on the local network is not.
    createId: () => crypto.getRandomValues(new Uint32Array(4)).join('-'),
    openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
    subscribeToAppState,
    loadPainter: () => loadScenePainter(fetchBytes),
  };
}
