import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { PathBlock } from './path-block';

const BLOCK_EDGE_COUNT = 32;

/** A drag frame measures again only the blocks whose points have changed. */
const blocksByFirstPoint = new IdentityCache<RealPoint, PathBlock>();

/** The length of the open path through `points`. */
export function getPathLength(points: readonly RealPoint[]): Real {
  // Exact evaluation stops at the first block that has no exact form, and a reused one remembers that.
  const reusedLengths: Real[] = [];
  const newLengths: Real[] = [];
  for (const block of splitIntoBlocks(points)) {
    (block.hasCachedLength ? reusedLengths : newLengths).push(block.length);
  }
  return Real.sum(reusedLengths.concat(newLengths));
}

export function getRingLength(points: readonly RealPoint[]): Real {
  return getPathLength(points.concat(getCyclicItem(points, 0)));
}

/**
 * Twice the area: positive for a counterclockwise polygon, and negative for a clockwise one. It is
 * that of the polygon of the blocks' chords, plus those between each block and its chord.
 */
export function getRingShoelaceSum(points: readonly RealPoint[]): Real {
  const blocks = splitIntoBlocks(points.concat(getCyclicItem(points, 0)));
  const chordPolygon = new PathBlock(blocks.map((block) => getCyclicItem(block.points, 0)));
  return Real.sum(blocks.map(({ shoelaceSum }) => shoelaceSum)).add(chordPolygon.shoelaceSum);
}

/** Neighbouring blocks share a point. A new block ends early where a cached one starts. */
function splitIntoBlocks(points: readonly RealPoint[]): PathBlock[] {
  const blocks: PathBlock[] = [];
  for (let startIndex = 0; startIndex < points.length - 1;) {
    const block = findCachedBlock(points, startIndex) ?? createBlock(points, startIndex);
    blocks.push(block);
    startIndex += block.points.length - 1;
  }
  return blocks;
}

function findCachedBlock(points: readonly RealPoint[], startIndex: number): PathBlock | null {
  const start = points[startIndex];
  const block = start && blocksByFirstPoint.get(start);
  if (block === undefined) return null;
  let index = startIndex;
  for (const point of block.points) if (point !== points[index++]) return null;
  return block;
}

/** Only a full block is cached, so that blocks do not get shorter as a path's ends move. */
function createBlock(points: readonly RealPoint[], startIndex: number): PathBlock {
  const maxEndIndex = Math.min(startIndex + BLOCK_EDGE_COUNT, points.length - 1);
  let endIndex = startIndex + 1;
  while (endIndex < maxEndIndex && findCachedBlock(points, endIndex) === null) endIndex++;
  const block = new PathBlock(points.slice(startIndex, endIndex + 1));
  if (endIndex - startIndex === BLOCK_EDGE_COUNT) {
    blocksByFirstPoint.set(getCyclicItem(points, startIndex), block);
  }
  return block;
}
