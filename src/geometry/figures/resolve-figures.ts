import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape } from '../model/shape';
import type { Figure } from './figure';
import { getLocalGeometry } from './geometry-cache';
import { memoizeByIdentity } from './memoize';
import { WorldFigure } from './world-figure';

interface ShapeIndex {
  readonly shapesById: ReadonlyMap<string, Shape>;
  /** Shape id to the regions that have that shape as a part. */
  readonly dependentsById: ReadonlyMap<string, readonly Shape[]>;
}

const NO_SHAPES: readonly Shape[] = [];

const regionFigures = new WeakMap<Shape, Figure>();

const getShapeIndex = memoizeByIdentity((shapes: readonly Shape[]): ShapeIndex => {
  const shapesById = new Map<string, Shape>();
  const dependentsById = new Map<string, Shape[]>();
  shapes.forEach((shape) => {
    shapesById.set(shape.id, shape);
    shape.parts.forEach(({ shapeId }) => {
      const dependents = dependentsById.get(shapeId) ?? [];
      if (!dependents.includes(shape)) dependentsById.set(shapeId, [...dependents, shape]);
    });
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

/** `shapes` supplies the parts of a region, and `draftShape` replaces the part with its id. */
export function resolveFigure(
  shape: Shape,
  shapes: readonly Shape[] = NO_SHAPES,
  draftShape: Shape | null = null,
): Figure {
  if (shape.parts.length === 0) return resolveIndependentFigure(shape);
  const { shapesById } = getShapeIndex(shapes);
  const partFigures = shape.parts.flatMap(({ shapeId }) => {
    const part = shapeId === draftShape?.id ? draftShape : shapesById.get(shapeId);
    return part?.parts.length === 0 ? [resolveIndependentFigure(part)] : [];
  });
  return resolveRegionFigure(shape, partFigures);
}

export function findFigure(shapes: readonly Shape[], shapeId: string): Figure | null {
  return getFiguresById(shapes).get(shapeId) ?? null;
}

/** The figures that `draftShape` changes: its own, then those of the regions that contain it. */
export function resolveDraftFigures(
  shapes: readonly Shape[],
  draftShape: Shape,
): readonly Figure[] {
  return [draftShape, ...getDependents(shapes, draftShape.id)].map((shape) =>
    resolveFigure(shape, shapes, draftShape),
  );
}

/** The figure of `shapeId` as it is displayed while `draftShape` is being edited. */
export function resolveDraftFigure(
  shapes: readonly Shape[],
  draftShape: Shape | null,
  shapeId: string,
): Figure | null {
  const draftFigures = draftShape ? resolveDraftFigures(shapes, draftShape) : [];
  return draftFigures.find(({ shape }) => shape.id === shapeId) ?? findFigure(shapes, shapeId);
}

export function getDependentShapeIds(shapes: readonly Shape[], shapeId: string): string[] {
  return getDependents(shapes, shapeId).map((shape) => shape.id);
}

function getDependents(shapes: readonly Shape[], shapeId: string): readonly Shape[] {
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
