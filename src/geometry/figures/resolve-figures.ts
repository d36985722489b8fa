import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape } from '../model/shape';
import type { Figure } from './figure';
import { getLocalGeometry } from './geometry-cache';
import { appendToGroup } from './groups';
import { IdentityCache } from './identity-cache';
import { memoizeByIdentity } from './memoize';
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
  return resolveRegionFigure(shape, resolvePartFigures(shape, shapes, draftShapes));
}

/** The figures of those parts of `region` that exist. */
export function resolvePartFigures(
  region: Shape,
  shapes: readonly Shape[],
  draftShapes = NO_SHAPES,
): Figure[] {
  const { shapesById } = getShapeIndex(shapes);
  return region.parts.flatMap(({ shapeId }) => {
    const part = draftShapes.find(({ id }) => id === shapeId) ?? shapesById.get(shapeId);
    return part?.parts.length === 0 ? [resolveIndependentFigure(part)] : [];
  });
}

export function findFigure(shapes: readonly Shape[], shapeId: string): Figure | null {
  return getFiguresById(shapes).get(shapeId) ?? null;
}

/** The regions among `shapes` that have the shape `shapeId` as a part. */
export function listDependentRegions(shapes: readonly Shape[], shapeId: string): readonly Shape[] {
  return getShapeIndex(shapes).dependentsById.get(shapeId) ?? NO_SHAPES;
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
