import { memoizeByIndex } from '../figures/memoize';
import { getDefaultVertexName, parseDefaultVertexName } from '../figures/vertex-names';

/** Captures the name of the vertex at which an angle lies or a side starts. */
const VERTEX_NAME_PATTERN = /^(?:angle|side)([A-Z]\d*)/;

export const getAngleKey = memoizeByIndex((index) => `angle${getDefaultVertexName(index)}`);

const getInnerSideKey = memoizeByIndex(
  (index) => `side${getDefaultVertexName(index)}${getDefaultVertexName(index + 1)}`,
);

/** The key of the side that starts at `index`. A triangle's is named after the opposite vertex. */
export function getSideKey(index: number, vertexCount: number): string {
  if (vertexCount === 3) return `side${getDefaultVertexName((index + 2) % 3)}`;
  if (index === vertexCount - 1) return `side${getDefaultVertexName(index)}A`;
  return getInnerSideKey(index);
}

/** The inverse of `getAngleKey` and `getSideKey` for a `vertexCount` above 3; null for any other `key`. */
export function findKeyIndex(key: string, vertexCount: number): number | null {
  const name = VERTEX_NAME_PATTERN.exec(key)?.[1];
  if (name === undefined) return null;
  const index = parseDefaultVertexName(name);
  if (index >= vertexCount) return null;
  return key === getAngleKey(index) || key === getSideKey(index, vertexCount) ? index : null;
}
