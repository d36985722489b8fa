import type { Real } from '../exact/real';
import type { Figure, RealPoint } from '../figures/figure';
import {
  addRealPoints,
  getCosineSign,
  getOrientation,
  getRealDistance,
  getRealMidpoint,
  parseStoredPoint,
  scaleRealPoint,
  subtractRealPoints,
  toStoredPoint,
} from '../figures/real-vector';
import { toLocalPoint } from '../figures/transform';
import { getDefaultVertexName } from '../figures/vertex-names';
import type { Shape, StoredPoint } from '../model/shape';
import { convertToFreeShape } from './free-vertices';
import { remapLabelOverrides } from './label-remapping';

/** `shape` must store its vertices. `position` is in world coordinates. */
export function moveVertex(shape: Shape, index: number, position: RealPoint): Shape {
  return replaceVertex(shape, index, toStoredPoint(toLocalPoint(shape.transform, position)));
}

function replaceVertex(shape: Shape, index: number, vertex: StoredPoint): Shape {
  const vertices = shape.vertices.slice();
  vertices[index] = vertex;
  return { ...shape, vertices };
}

export function insertMidpointVertex(figure: Figure, edgeIndex: number): Shape {
  const shape = convertToFreeShape(figure);
  const { start, end } = getLocalEdge(shape, edgeIndex);
  const { vertices, vertexNames } = shape;
  return remapLabelOverrides(figure, {
    ...shape,
    vertices: insertItem(vertices, edgeIndex + 1, toStoredPoint(getRealMidpoint(start, end))),
    vertexNames: vertexNames && insertItem(vertexNames, edgeIndex + 1, findUnusedName(vertexNames)),
    overlayVertexIndexes: {},
  });
}

export function removeVertex(figure: Figure, index: number): Shape {
  const shape = convertToFreeShape(figure);
  const isKept = (_: unknown, itemIndex: number): boolean => itemIndex !== index;
  return remapLabelOverrides(figure, {
    ...shape,
    vertices: shape.vertices.filter(isKept),
    vertexNames: shape.vertexNames?.filter(isKept) ?? null,
    overlayVertexIndexes: {},
  });
}

/**
 * Moves the end of the edge along it. At a right angle the following vertices move too, so that the
 * polygon keeps its angles. Null for an edge of length 0, which has no direction.
 */
export function resizeEdge(figure: Figure, edgeIndex: number, length: Real): Shape | null {
  const shape = convertToFreeShape(figure);
  const { start, end } = getLocalEdge(shape, edgeIndex);
  const currentLength = getRealDistance(start, end);
  if (currentLength.isZero()) return null;
  if (currentLength.equals(length) && !currentLength.isApproximate) return figure.shape;
  const direction = subtractRealPoints(end, start);
  const offset = subtractRealPoints(
    scaleRealPoint(direction, length.divide(currentLength)),
    direction,
  );
  const vertexCount = shape.vertices.length;
  const movedCount = getMovedVertexCount(shape, edgeIndex, offset);
  const vertices = shape.vertices.map((vertex, index) =>
    (index - edgeIndex - 1 + vertexCount) % vertexCount < movedCount
      ? toStoredPoint(addRealPoints(parseStoredPoint(vertex), offset))
      : vertex,
  );
  return { ...shape, vertices };
}

/**
 * How many vertices, from the end of the edge on, move by `offset`: those up to the first parallel
 * edge that keeps its direction. It is 1 without such an edge, or without a right angle at the end.
 */
function getMovedVertexCount(shape: Shape, edgeIndex: number, offset: RealPoint): number {
  const vertexCount = shape.vertices.length;
  const { start, end } = getLocalEdge(shape, edgeIndex);
  const nextEdge = getLocalEdge(shape, (edgeIndex + 1) % vertexCount);
  if (getCosineSign(end, start, nextEdge.end) !== 0) return 1;
  for (let count = 2; count < vertexCount; count++) {
    const edge = getLocalEdge(shape, (edgeIndex + count) % vertexCount);
    const movedStart = addRealPoints(edge.start, offset);
    const isParallel = getOrientation(edge.start, edge.end, movedStart) === 0;
    if (isParallel && getCosineSign(edge.end, edge.start, movedStart) > 0) return count;
  }
  return 1;
}

function getLocalEdge({ vertices }: Shape, edgeIndex: number): Record<'start' | 'end', RealPoint> {
  const start = vertices[edgeIndex];
  const end = vertices[(edgeIndex + 1) % vertices.length];
  if (start === undefined || end === undefined) {
    throw new RangeError(`edgeIndex ${edgeIndex} is out of range for ${vertices.length} vertices.`);
  }
  return { start: parseStoredPoint(start), end: parseStoredPoint(end) };
}

function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function findUnusedName(names: readonly string[]): string {
  const usedNames = new Set(names);
  let index = names.length;
  while (usedNames.has(getDefaultVertexName(index))) index++;
  return getDefaultVertexName(index);
}
