import { getTitleError } from '../persistence/title';

const MAX_VERTEX_NAME_LENGTH = 8;

/**
 * Splits typed vertex names. Spaces, commas or semicolons separate them; without any, each name is
 * one character with the digits and primes that follow it, so "PQ'R1" has three.
 */
export function parseVertexNames(text: string, vertexCount: number): string[] {
  const names = text
    .replace(/['’]/g, '′')
    .split(/[\s,;]+/)
    .filter((name) => name !== '');
  const [joinedNames] = names;
  if (joinedNames === undefined || names.length > 1 || vertexCount === 1) return names;
  return joinedNames.match(/.[\d′]*/gu) ?? [];
}

export function getVertexNamesError(names: readonly string[]): string | null {
  if (names.some((name) => Array.from(name).length > MAX_VERTEX_NAME_LENGTH)) {
    return `A vertex name has at most ${MAX_VERTEX_NAME_LENGTH} characters`;
  }
  return new Set(names).size < names.length ? 'Give each vertex its own name' : null;
}

export function getNameListError(names: readonly string[], vertexCount: number): string | null {
  if (names.length === vertexCount) return getVertexNamesError(names);
  return vertexCount === 1 ? 'Enter one name' : `Enter ${vertexCount} names, one for each vertex`;
}

/** Blank text is valid: it restores the automatic text. */
export function getOptionalTextError(text: string): string | null {
  return text.trim() === '' ? null : getTitleError(text);
}
