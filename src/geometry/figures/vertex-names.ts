import type { Shape } from '../model/shape';
import { memoizeByIndex } from './memoize';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then A1 to Z1, A2 and so on. */
export const getDefaultVertexName = memoizeByIndex((index): string => {
  const letter = LETTERS.charAt(index % LETTERS.length);
  return index < LETTERS.length ? letter : `${letter}${Math.floor(index / LETTERS.length)}`;
});

export function getVertexName(shape: Pick<Shape, 'vertexNames'>, index: number): string {
  return shape.vertexNames?.[index] ?? getDefaultVertexName(index);
}
