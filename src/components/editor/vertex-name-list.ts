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
