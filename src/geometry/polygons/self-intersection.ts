import type { Point } from '../figures/figure';
import { getCrossProduct, interpolatePoints, subtractPoints } from '../figures/vector';
import { ActiveEdges } from './active-edges';
import type { SweepEdge } from './active-edges';
import { sortVertices } from './sweep-order';
import { compareVertices, getTurn } from './sweep-ring';
import type { SweepRing, SweepVertex } from './sweep-ring';

/**
 * A point where two edges of `ring` cross, touch or overlap, or null for a simple polygon.
 * Consecutive vertices must differ.
 *
 * A line sweeps the vertices from left to right and keeps the edges that it cuts in bottom-to-top
 * order. Edges are straight, so that order holds throughout if and only if every vertex lies
 * strictly between the edges that are next to its own.
 */
export function findRingIntersection(ring: SweepRing): Point | null {
  const sortedVertices = sortVertices(ring);
  let repeatedVertex: SweepVertex | null = null;
  let precedingVertex: SweepVertex | null = null;
  let rank = 0;
  for (const vertex of sortedVertices) {
    vertex.rank = rank++;
    if (precedingVertex && compareVertices(ring, precedingVertex, vertex) === 0) {
      repeatedVertex = vertex;
    }
    precedingVertex = vertex;
  }
  if (repeatedVertex) return copyPoint(repeatedVertex);

  const activeEdges = new ActiveEdges(ring.vertices);
  for (const vertex of sortedVertices) {
    const isPreviousSwept = vertex.previous.rank < vertex.rank;
    const isNextSwept = vertex.next.rank < vertex.rank;
    let intersection: Point | null;
    if (isPreviousSwept && isNextSwept) intersection = removeEdges(ring, activeEdges, vertex);
    else if (isPreviousSwept || isNextSwept) intersection = replaceEdge(ring, activeEdges, vertex);
    else intersection = insertEdges(ring, activeEdges, vertex);
    if (intersection) return copyPoint(intersection);
  }
  return null;
}

/** 1 when `vertex` is above `edge`, −1 when it is below, and 0 when it is on its line. */
function getSide(ring: SweepRing, vertex: SweepVertex, edge: SweepEdge): number {
  const turn = getTurn(ring, edge, edge.next, vertex);
  return edge.rank < edge.next.rank ? turn : -turn;
}

/** Both edges of `vertex` begin at it. */
function insertEdges(ring: SweepRing, activeEdges: ActiveEdges, vertex: SweepVertex): Point | null {
  let lowIndex = 0;
  let highIndex = activeEdges.count;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const side = getSide(ring, vertex, activeEdges.get(middleIndex) ?? vertex);
    if (side === 0) return vertex;
    if (side > 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  const { previous, next } = vertex;
  const previousSide = getSide(ring, previous, vertex);
  if (previousSide === 0) return previous.rank < next.rank ? previous : next;
  if (previousSide > 0) activeEdges.insertPair(lowIndex, vertex, previous);
  else activeEdges.insertPair(lowIndex, previous, vertex);
  return null;
}

/** One edge of `vertex` ends at it and the other begins. */
function replaceEdge(ring: SweepRing, activeEdges: ActiveEdges, vertex: SweepVertex): Point | null {
  const isForward = vertex.previous.rank < vertex.rank;
  const index = activeEdges.findPosition(isForward ? vertex.previous : vertex);
  const intersection =
    findCrossing(ring, activeEdges, vertex, index, -1) ??
    findCrossing(ring, activeEdges, vertex, index, 1);
  activeEdges.replace(index, isForward ? vertex : vertex.previous);
  return intersection;
}

/** Both edges of `vertex` end at it. */
function removeEdges(ring: SweepRing, activeEdges: ActiveEdges, vertex: SweepVertex): Point | null {
  const firstIndex = activeEdges.findPosition(vertex);
  const secondIndex = activeEdges.findPosition(vertex.previous);
  const lowIndex = Math.min(firstIndex, secondIndex);
  const highIndex = Math.max(firstIndex, secondIndex);
  if (highIndex > lowIndex + 1) {
    return findEnclosedCrossing(ring, activeEdges, vertex, lowIndex, highIndex);
  }
  const intersection =
    findCrossing(ring, activeEdges, vertex, lowIndex, -1) ??
    findCrossing(ring, activeEdges, vertex, highIndex, 1);
  activeEdges.removePair(lowIndex);
  return intersection;
}

/** The edges at `lowIndex` and `highIndex` meet at `vertex`, so an edge between them crosses a neighbour. */
function findEnclosedCrossing(
  ring: SweepRing,
  activeEdges: ActiveEdges,
  vertex: SweepVertex,
  lowIndex: number,
  highIndex: number,
): Point {
  for (let index = lowIndex; index < highIndex - 1; index++) {
    const intersection = findCrossing(ring, activeEdges, vertex, index, 1);
    if (intersection) return intersection;
  }
  return findCrossing(ring, activeEdges, vertex, highIndex, -1) ?? vertex;
}

/**
 * Where the edge at `index` meets its neighbour above (`direction` 1) or below (−1), given that
 * `vertex` must lie strictly on the near side of that neighbour.
 */
function findCrossing(
  ring: SweepRing,
  activeEdges: ActiveEdges,
  vertex: SweepVertex,
  index: number,
  direction: number,
): Point | null {
  const neighbor = activeEdges.get(index + direction);
  if (neighbor === undefined) return null;
  const side = getSide(ring, vertex, neighbor);
  if (side === -direction) return null;
  const edge = activeEdges.get(index);
  return side === 0 || edge === undefined ? vertex : intersectEdges(edge, neighbor);
}

function intersectEdges(a: SweepEdge, b: SweepEdge): Point {
  const direction = subtractPoints(b.next, b);
  const parameter =
    getCrossProduct(subtractPoints(b, a), direction) /
    getCrossProduct(subtractPoints(a.next, a), direction);
  // Edges that cross exactly can be parallel in floating point.
  return interpolatePoints(a, a.next, parameter > 0 ? Math.min(1, parameter) : 0);
}

function copyPoint({ x, y }: Point): Point {
  return { x, y };
}
