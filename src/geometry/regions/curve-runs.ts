import { doBoundsIntersect, expandBounds, mergeAllBounds } from '../figures/bounds';
import type { Bounds } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { areCurvesSeparate } from './curve-separation';
import type { BoundedCurve, Curve, PartOutline } from './part-outline';

/** A curve, or the first of a `run` of sides that are far from every other part. */
export interface OutlinePiece extends BoundedCurve {
  readonly run?: readonly Curve[];
}

/** Consecutive curves of a loop. */
interface Chunk {
  readonly curves: readonly BoundedCurve[];
  readonly startIndex: number;
  readonly bounds: Bounds;
}

const CHUNK_LENGTH = 24;

const getChunks = memoizeByIdentity((loop: readonly BoundedCurve[]): readonly Chunk[] => {
  const chunks: Chunk[] = [];
  for (let startIndex = 0; startIndex < loop.length; startIndex += CHUNK_LENGTH) {
    const curves = loop.slice(startIndex, startIndex + CHUNK_LENGTH);
    const bounds = mergeAllBounds(curves.map((curve) => curve.bounds));
    if (bounds !== null) chunks.push({ curves, startIndex, bounds });
  }
  return chunks;
});

const getCurves = memoizeByIdentity((loop: readonly BoundedCurve[]): readonly Curve[] =>
  loop.map(({ curve }) => curve),
);

/**
 * Replaces each stretch of a long polygon that no other part comes near by one piece, so that an
 * arrangement's size depends on its contacts and not on its vertices. The first side, the sides near
 * another part and their neighbours stay single, so a run ends at no other part's junction.
 */
export function groupIntoRuns(
  loop: readonly BoundedCurve[],
  partIndex: number,
  outlines: readonly PartOutline[],
  floatMargin: number,
): readonly OutlinePiece[] {
  // Only a polygon has this many curves.
  if (loop.length <= CHUNK_LENGTH) return loop;
  const otherChunks = outlines.flatMap((outline, index) =>
    index === partIndex ? [] : outline.loops.flatMap(getChunks),
  );
  const pieces: OutlinePiece[] = [];
  let nextIndex = 0;
  const appendPieces = (startIndex: number, endIndex: number): void => {
    const firstCurve = loop[nextIndex];
    if (firstCurve && nextIndex < startIndex) {
      pieces.push({ ...firstCurve, run: getCurves(loop).slice(nextIndex, startIndex) });
      nextIndex = startIndex;
    }
    for (const curve of loop.slice(nextIndex, endIndex)) pieces.push(curve);
    nextIndex = Math.max(nextIndex, endIndex);
  };
  appendPieces(0, 2);
  for (const index of findNearIndexes(loop, otherChunks, floatMargin)) {
    appendPieces(index - 1, index + 2);
  }
  appendPieces(loop.length - 1, loop.length);
  return pieces;
}

/** The ascending indexes of the curves of `loop` that may touch one in `otherChunks`. */
function findNearIndexes(
  loop: readonly BoundedCurve[],
  otherChunks: readonly Chunk[],
  floatMargin: number,
): number[] {
  const indexes: number[] = [];
  for (const { curves, startIndex, bounds } of getChunks(loop)) {
    const area = expandBounds(bounds, 2 * floatMargin);
    const candidates: BoundedCurve[] = [];
    for (const chunk of otherChunks) {
      if (!doBoundsIntersect(area, chunk.bounds)) continue;
      for (const other of chunk.curves) {
        if (!doBoundsIntersect(area, other.bounds)) continue;
        candidates.push({
          curve: other.curve,
          bounds: expandBounds(other.bounds, 2 * floatMargin),
        });
      }
    }
    if (candidates.length === 0) continue;
    curves.forEach((curve, index) => {
      if (isNearAny(curve, candidates, floatMargin)) indexes.push(startIndex + index);
    });
  }
  return indexes;
}

function isNearAny(
  { curve, bounds }: BoundedCurve,
  others: readonly BoundedCurve[],
  floatMargin: number,
): boolean {
  for (const other of others) {
    const isOverlapping = doBoundsIntersect(bounds, other.bounds);
    if (isOverlapping && !areCurvesSeparate(curve, other.curve, floatMargin)) return true;
  }
  return false;
}
