import { getCyclicItem } from '../figures/cyclic-list';
import { compareVertices } from './sweep-ring';
import type { SweepRing, SweepVertex } from './sweep-ring';

/** A sort key holds a column and an index. The remainder of a small one is quick to compute. */
const COLUMN_COUNT = 2 ** 21;

/**
 * The vertices in the order of `compareVertices`. A typed array sorts them into narrow columns five
 * times as fast as a comparator does on Hermes, and the comparator orders only those in a cluster.
 */
export function sortVertices(ring: SweepRing): SweepVertex[] {
  const { vertices, bounds, differenceError } = ring;
  const columnWidth = (bounds.maxX - bounds.minX) / COLUMN_COUNT + Number.MIN_VALUE;
  const count = vertices.length;
  const keys = new Float64Array(count);
  for (const { x, index } of vertices) {
    keys[index] = Math.floor((x - bounds.minX) / columnWidth) * count + index;
  }
  keys.sort();

  const sorted = vertices.slice();
  const clusterGap = 3 * columnWidth + differenceError;
  let startRank = 0;
  let previousX = -Infinity;
  for (let rank = 0; rank < count; rank++) {
    const vertex = getCyclicItem(vertices, (keys[rank] ?? 0) % count);
    sorted[rank] = vertex;
    if (vertex.x - previousX > clusterGap) {
      if (rank - startRank > 1) sortRange(ring, sorted, startRank, rank);
      startRank = rank;
    }
    previousX = vertex.x;
  }
  sortRange(ring, sorted, startRank, count);
  return sorted;
}

function sortRange(ring: SweepRing, vertices: SweepVertex[], start: number, end: number): void {
  let index = start;
  for (const vertex of vertices.slice(start, end).sort((a, b) => compareVertices(ring, a, b))) {
    vertices[index++] = vertex;
  }
}
