import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape } from '../model/shape';
import { haveSameFields } from './equality';
import type { Figure, RealPoint } from './figure';
import { getLocalGeometry } from './geometry-cache';
import { appendToGroup } from './groups';
import { IdentityCache } from './identity-cache';
import { memoizeByIdentity } from './memoize';
import {
  areRealPointsEqual,
  parseStoredPoint,
  subtractRealPoints,
  toStoredPoint,
} from './real-vector';
import { WorldFigure } from './world-figure';

interface ShapeIndex {
  readonly shapesById: ReadonlyMap<string, Shape>;
  /** Shape id to the regions that have that shape as a part. */
  readonly dependentsById: ReadonlyMap<string, readonly Shape[]>;
}

const NO_SHAPES: readonly Shape[] = [];

const regionFigures = new IdentityCache<Shape, Figure>();

const getShapeIndex = memoizeByIdentity((shapes: readonly Shape[]): ShapeIndex => {
  const shapesById = new Map<string, Shape>();
  const dependentsById = new Map<string, Shape[]>();
  shapes.forEach((shape) => {
    shapesById.set(shape.id, shape);
    shape.parts.forEach(({ shapeId }) => appendToGroup(dependentsById, shapeId, shape));
  });
  return { shapesById, dependentsById };
});

const resolveIndependentFigure = memoizeByIdentity(
  (shape: Shape): Figure => new WorldFigure(shape, getLocalGeometry(shape, []), shape.transform),
);

/** The figures of `shapes`, in order. An unchanged shape keeps the identity of its figure. */
export const resolveFigures = memoizeByIdentity((shapes: readonly Shape[]): readonly Figure[] =>
  shapes.map((shape) => resolveFigure(shape, shapes)),
);

const getFiguresById = memoizeByIdentity(
  (shapes: readonly Shape[]): ReadonlyMap<string, Figure> =>
    new Map(resolveFigures(shapes).map((figure) => [figure.shape.id, figure])),
);

/** `shapes` supplies the parts of a region; a draft shape replaces the part with its id. */
export function resolveFigure(shape: Shape, shapes = NO_SHAPES, draftShapes = NO_SHAPES): Figure {
  if (shape.parts.length === 0) return resolveIndependentFigure(shape);
  const { shapesById } = getShapeIndex(shapes);
  const partFigures = shape.parts.flatMap(({ shapeId }) => {
    const part = draftShapes.find(({ id }) => id === shapeId) ?? shapesById.get(shapeId);
    return part?.parts.length === 0 ? [resolveIndependentFigure(part)] : [];
  });
  return resolveRegionFigure(shape, partFigures);
}

export function findFigure(shapes: readonly Shape[], shapeId: string): Figure | null {
  return getFiguresById(shapes).get(shapeId) ?? null;
}

/** The figures that `draftShapes` change: their own, then those of the regions that contain one. */
export function resolveDraftFigures(
  shapes: readonly Shape[],
  draftShapes: readonly Shape[],
): readonly Figure[] {
  const { dependentsById } = getShapeIndex(shapes);
  const changedShapes = new Map(draftShapes.map((shape) => [shape.id, shape]));
  for (const region of draftShapes.flatMap(({ id }) => dependentsById.get(id) ?? [])) {
    if (!changedShapes.has(region.id)) changedShapes.set(region.id, region);
  }
  return Array.from(
    changedShapes.values(),
    (shape) =>
      resolveMovedRegion(shape, shapes, changedShapes) ?? resolveFigure(shape, shapes, draftShapes),
  );
}

/** A region whose parts all move by one offset keeps its boundary and measurements. Otherwise null. */
function resolveMovedRegion(
  region: Shape,
  shapes: readonly Shape[],
  changedShapes: ReadonlyMap<string, Shape>,
): Figure | null {
  const { shapesById } = getShapeIndex(shapes);
  if (region.parts.length === 0 || shapesById.get(region.id) !== region) return null;
  const [offset, ...otherOffsets] = region.parts.map(({ shapeId }) =>
    findTranslation(shapesById.get(shapeId), changedShapes.get(shapeId)),
  );
  const figure = findFigure(shapes, region.id);
  if (
    !figure ||
    !offset ||
    !otherOffsets.every((other) => other && areRealPointsEqual(other, offset))
  )
    return null;
  const transform = { ...IDENTITY_TRANSFORM, position: toStoredPoint(offset) };
  return new WorldFigure(region, figure.localGeometry, transform);
}

/** The offset from `shape` to `draft`, or null when they differ in more than their position. */
function findTranslation(shape: Shape | undefined, draft: Shape | undefined): RealPoint | null {
  if (!shape || !draft) return null;
  const isTranslation =
    haveSameFields(shape, draft, 'transform') &&
    haveSameFields(shape.transform, draft.transform, 'position');
  return isTranslation
    ? subtractRealPoints(
        parseStoredPoint(draft.transform.position),
        parseStoredPoint(shape.transform.position),
      )
    : null;
}

/** A region is built from world figures, so its own transform does not apply. */
function resolveRegionFigure(region: Shape, partFigures: readonly Figure[]): Figure {
  const geometry = getLocalGeometry(region, partFigures);
  let figure = regionFigures.get(region);
  if (figure?.localGeometry !== geometry) {
    figure = new WorldFigure(region, geometry, IDENTITY_TRANSFORM);
    regionFigures.set(region, figure);
  }
  return figure;
}
