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

/** Returns the message for the user, or null when `names` gives each vertex its own name. */
export function getVertexNamesError(names: readonly string[], vertexCount: number): string | null {
  if (names.length !== vertexCount) {
    return vertexCount === 1 ? 'Enter one name' : `Enter ${vertexCount} names, one for each vertex`;
  }
  if (names.some((name) => Array.from(name).length > MAX_VERTEX_NAME_LENGTH)) {
    return `Use at most ${MAX_VERTEX_NAME_LENGTH} characters in a name`;
  }
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  return duplicateName === undefined ? null : `Two vertices would be named ${duplicateName}`;
}
