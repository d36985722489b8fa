import type { FileType } from './services';

/** Control characters, and characters that are reserved in a path or a URI. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#[\]^`{}]/g;
/** At 4 bytes a code point, this stays below the file systems' limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns a file name that is valid on iOS, Android and Windows. */
export function createFileName(title: string, extension: FileType): string {
  const baseName = Array.from(title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' '))
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName === '' ? 'Drawing' : baseName}.${extension}`;
}
