import { getCyclicItem } from '../figures/cyclic-list';
import { compareVertices } from './sweep-ring';
import type { SweepRing, SweepVertex } from './sweep-ring';

/** A column's number and a vertex's index fit into the 53 bits of one sort key. */
const COLUMN_COUNT = 2 ** 32;

const { floor } = Math;

/**
 * The vertices in the order of `compareVertices`. A typed array sorts them into narrow columns five
 * times as fast as a comparator does on Hermes, and the comparator orders only those in a cluster.
 */
export function sortVertices(ring: SweepRing): SweepVertex[] {
  const { vertices, bounds, differenceError } = ring;
  const columnWidth = (bounds.maxX - bounds.minX) / COLUMN_COUNT + Number.MIN_VALUE;
  const keys = new Float64Array(vertices.length);
  for (const { x, index } of vertices) {
    keys[index] = floor((x - bounds.minX) / columnWidth) * vertices.length + index;
  }
  keys.sort();
  const sorted = vertices.map((_, rank) => {
    const key = keys[rank] ?? 0;
    return getCyclicItem(vertices, key - floor(key / vertices.length) * vertices.length);
  });

  const clusterGap = 3 * columnWidth + differenceError;
  let startRank = 0;
  let rank = 0;
  let previousX = -Infinity;
  for (const { x } of sorted) {
    if (x - previousX > clusterGap) {
      if (rank - startRank > 1) sortRange(ring, sorted, startRank, rank);
      startRank = rank;
    }
    previousX = x;
    rank++;
  }
  sortRange(ring, sorted, startRank, rank);
  return sorted;
}

function sortRange(ring: SweepRing, vertices: SweepVertex[], start: number, end: number): void {
  let index = start;
  for (const vertex of vertices.slice(start, end).sort((a, b) => compareVertices(ring, a, b))) {
    vertices[index++] = vertex;
  }
}
