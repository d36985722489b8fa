import type { IndexEntry } from '../persistence/drawing-index';

/** Ignores letter case, accents and the style of apostrophe. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns the entries whose titles contain every word of `query`, in any order. */
export function searchEntries(
  entries: readonly IndexEntry[],
  query: string,
): readonly IndexEntry[] {
  const words = foldText(query)
    .split(/\s+/)
    .filter((word) => word !== '');
  if (words.length === 0) return entries;
  return entries.filter(({ title }) => {
    const foldedTitle = foldText(title);
    return words.every((word) => foldedTitle.includes(word));
  });
}
