import type { Figure, Handle, Point, RealPoint } from '../figures/figure';
import { areRealPointsEqual, subtractRealPoints, toPoint } from '../figures/real-vector';
import { addPoints, getDistance, subtractPoints } from '../figures/vector';
import { parseVertexKey } from '../figures/vertex-names';
import { createDragFunction } from './drag-frame';
import type { DragFunction } from './drag-frame';
import { prepareVertexMove } from './free-vertices';
import { getPosition, translateShape } from './shape-transforms';
import { shouldTriggerHaptic, snapPoint, snapToGrid } from './snapping';
import type { Snap, SnapContext } from './snapping';
import { moveVertex } from './vertex-editing';

/** A dragged shape snaps to other shapes by its centre and by the vertices nearest the pointer. */
const MAX_SNAPPING_VERTEX_COUNT = 6;

/** A point of the dragged shape, and its snapped position. */
interface ShapeSnap extends Snap {
  readonly source: RealPoint;
}

/** The vertex keeps its offset from the pointer. Its first move converts a parametric polygon to a free one. */
export function createVertexDrag(
  figure: Figure,
  handle: Handle,
  start: Point,
  context: SnapContext,
): DragFunction {
  const index = parseVertexKey(handle.key);
  if (index === null) throw new RangeError(`handle.key "${handle.key}" is not a vertex key.`);
  const freeShape = prepareVertexMove(figure);
  const grabOffset = subtractPoints(toPoint(handle.position), start);
  return createDragFunction(
    (pointer) => {
      const point = addPoints(pointer, grabOffset);
      return preferOrigin(snapPoint(point, context), handle.position, point);
    },
    isSameSnap,
    ({ position, kind }) => ({
      shapes: areRealPointsEqual(position, handle.position)
        ? []
        : [moveVertex(freeShape, index, position)],
      feedback: { kind: 'point', position, snapKind: kind, handleKey: handle.key },
      isSnapped: shouldTriggerHaptic(kind, context),
    }),
  );
}

/** Moves `figures` as one. The first of them snaps to the grid, and any of them to other shapes. */
export function createShapeDrag(
  figures: readonly [Figure, ...Figure[]],
  start: Point,
  context: SnapContext,
): DragFunction {
  const origin = getGridReference(figures[0]);
  const sources = context.index === null ? [] : listSnapSources(figures, start);
  const getSnap = (pointer: Point): ShapeSnap => {
    const offset = subtractPoints(pointer, start);
    const point = addPoints(toPoint(origin), offset);
    return (
      findShapeSnap(sources, offset, context) ?? {
        ...preferOrigin(snapToGrid(point, context), origin, point),
        source: origin,
      }
    );
  };
  return createDragFunction(
    getSnap,
    (first, second) => first.source === second.source && isSameSnap(first, second),
    ({ position, source, kind }) => {
      const offset = subtractRealPoints(position, source);
      const isAtStart = areRealPointsEqual(position, source);
      return {
        shapes: isAtStart ? [] : figures.map(({ shape }) => translateShape(shape, offset)),
        feedback: { kind: 'point', position, snapKind: kind },
        isSnapped: shouldTriggerHaptic(kind, context),
      };
    },
  );
}

/** The next vertex of the Draw tool, which follows the pointer and changes no shape. */
export function createDrawPointDrag(context: SnapContext): DragFunction {
  return createDragFunction(
    (pointer) => snapPoint(pointer, context),
    isSameSnap,
    ({ position, kind }) => ({
      shapes: [],
      feedback: { kind: 'point', position, snapKind: kind },
      isSnapped: shouldTriggerHaptic(kind, context),
    }),
  );
}

/** A point off the grid stays where it is until the pointer is nearer to a snap position. */
function preferOrigin(snap: Snap, origin: RealPoint, point: Point): Snap {
  const isOriginNearer =
    getDistance(toPoint(origin), point) < getDistance(toPoint(snap.position), point);
  return isOriginNearer ? { position: origin, kind: 'none' } : snap;
}

function isSameSnap({ position: first }: Snap, { position: second }: Snap): boolean {
  return first.x.float === second.x.float && first.y.float === second.y.float;
}

/** The first stored vertex, or the origin of a parametric shape. */
function getGridReference({ shape, vertices }: Figure): RealPoint {
  return shape.vertices.length > 0 && vertices[0] ? vertices[0].position : getPosition(shape);
}

function listSnapSources(figures: readonly [Figure, ...Figure[]], start: Point): RealPoint[] {
  const nearestVertices = figures
    .flatMap(({ vertices }) => vertices)
    .map(({ position }) => ({ position, distance: getDistance(toPoint(position), start) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SNAPPING_VERTEX_COUNT)
    .map(({ position }) => position);
  const { center } = figures[0];
  return center ? [...nearestVertices, center] : nearestVertices;
}

/** The source that comes nearest to a point of another shape when all move by `offset`. */
function findShapeSnap(
  sources: readonly RealPoint[],
  offset: Point,
  { index }: SnapContext,
): ShapeSnap | null {
  let nearest: ShapeSnap | null = null;
  let nearestDistance = Infinity;
  for (const source of sources) {
    const point = addPoints(toPoint(source), offset);
    const position = index?.findTarget(point);
    const distance = position ? getDistance(toPoint(position), point) : Infinity;
    if (position && distance < nearestDistance) {
      nearest = { source, position, kind: 'shape' };
      nearestDistance = distance;
    }
  }
  return nearest;
}
