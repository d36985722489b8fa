import type { Shape } from '../model/shape';
import { memoizeByIndex } from './memoize';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const VERTEX_KEY_PREFIX = 'vertex:';

/** A to Z, then A1 to Z1, A2 and so on. */
export const getDefaultVertexName = memoizeByIndex((index): string => {
  const letter = LETTERS.charAt(index % LETTERS.length);
  return index < LETTERS.length ? letter : `${letter}${Math.floor(index / LETTERS.length)}`;
});

/** The index for which `getDefaultVertexName` returns `name`. */
export function parseDefaultVertexName(name: string): number {
  return LETTERS.indexOf(name.charAt(0)) + LETTERS.length * Number(name.slice(1));
}

export function getVertexName(shape: Pick<Shape, 'vertexNames'>, index: number): string {
  return shape.vertexNames?.[index] ?? getDefaultVertexName(index);
}

/** The first `count` default names that are not in `usedNames`. */
export function findUnusedVertexNames(usedNames: readonly string[], count: number): string[] {
  const usedNameSet = new Set(usedNames);
  const names: string[] = [];
  for (let index = 0; names.length < count; index++) {
    const name = getDefaultVertexName(index);
    if (!usedNameSet.has(name)) names.push(name);
  }
  return names;
}

/** The key of a vertex's handle and of its label. */
export const getVertexKey = memoizeByIndex((index) => `${VERTEX_KEY_PREFIX}${index}`);

/** The index in a key from `getVertexKey`, or null for any other key. */
export function parseVertexKey(key: string): number | null {
  return key.startsWith(VERTEX_KEY_PREFIX) ? Number(key.slice(VERTEX_KEY_PREFIX.length)) : null;
}
