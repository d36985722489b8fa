import { MAX_TITLE_LENGTH } from '../../geometry/model/limits';

export function normalizeTitle(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the message for the user, or null when `text` is a valid title. */
export function getTitleError(text: string): string | null {
  const length = Array.from(normalizeTitle(text)).length;
  if (length === 0) return 'Enter a title';
  return length > MAX_TITLE_LENGTH ? `Use at most ${MAX_TITLE_LENGTH} characters` : null;
}

/** Returns "Untitled n", numbered after the highest such title in `titles`. */
export function createDefaultTitle(titles: readonly string[]): string {
  const highestNumber = titles.reduce(
    (highest, title) => Math.max(highest, Number(/^Untitled (\d{1,9})$/.exec(title)?.[1] ?? 0)),
    0,
  );
  return `Untitled ${highestNumber + 1}`;
}

/** Returns "`title` copy", or "`title` copy n" when that is in `usedTitles`, within the length limit. */
export function createCopyTitle(title: string, usedTitles: ReadonlySet<string>): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = Array.from(title).slice(0, MAX_TITLE_LENGTH - suffix.length);
    const candidate = prefix.join('').trimEnd() + suffix;
    if (!usedTitles.has(candidate)) return candidate;
  }
}
