import type { Shape } from '../model/shape';
import { getBoundsSize } from './bounds';
import type { Figure } from './figure';
import { getLocalGeometry } from './geometry-cache';
import {
  findFigure,
  listDependentRegions,
  resolveFigure,
  resolvePartFigures,
} from './resolve-figures';
import { findMotion, isMovedBy, undoMotion } from './rigid-motion';
import { WorldFigure } from './world-figure';

/** A part with fewer vertices is mapped to the world about as quickly as the other parts to it. */
const MIN_REFERENCE_VERTEX_COUNT = 32;
/** With more parts, or a long one, the steps of a moving region keep their committed coordinates, with a note. */
const MAX_REMEASURED_PART_COUNT = 6;
/** Relative to a region's size, the distance within which its parts count as moving together. */
const MOTION_TOLERANCE = 1e-9;

/** The figures that `draftShapes` change: their own, then those of the regions that contain one. */
export function resolveDraftFigures(
  shapes: readonly Shape[],
  draftShapes: readonly Shape[],
): readonly Figure[] {
  const draftsById = new Map(draftShapes.map((shape) => [shape.id, shape]));
  const regions = new Set(draftShapes.flatMap(({ id }) => listDependentRegions(shapes, id)));
  const resolveInWorld = (shape: Shape): Figure => resolveFigure(shape, shapes, draftShapes);
  const regionFigures = Array.from(regions)
    .filter(({ id }) => !draftsById.has(id))
    .map(
      (region) =>
        resolveMovedRegion(region, shapes, draftsById, resolveInWorld) ?? resolveInWorld(region),
    );
  return draftShapes.map(resolveInWorld).concat(regionFigures);
}

/**
 * Resolves `region` as seen from its reference part, the one with the most vertices: that part stays
 * where it was committed, the others move relative to it, and the result gets its motion. Parts that
 * all move together thus keep the committed region. Null when only short parts move, or none rigidly.
 */
function resolveMovedRegion(
  region: Shape,
  shapes: readonly Shape[],
  draftsById: ReadonlyMap<string, Shape>,
  resolveInWorld: (region: Shape) => Figure,
): Figure | null {
  const figure = findFigure(shapes, region.id);
  const parts = resolvePartFigures(region, shapes);
  if (figure === null || parts.length === 0) return null;
  const getDraft = ({ shape }: Figure): Shape => draftsById.get(shape.id) ?? shape;
  const reference = parts.reduce((a, b) => (countVertices(b) > countVertices(a) ? b : a));
  const isWhole = parts.every(({ shape }) => draftsById.has(shape.id));
  const isLong = countVertices(reference) >= MIN_REFERENCE_VERTEX_COUNT;
  if (!isWhole && !(isLong && draftsById.has(reference.shape.id))) return null;
  const motion = findMotion(reference.shape, getDraft(reference));
  if (motion === null) return null;

  const tolerance = MOTION_TOLERANCE * getBoundsSize(figure.bounds);
  const relativeParts = parts.map((part) =>
    part === reference || isMovedBy(motion, part.shape, getDraft(part), tolerance)
      ? part
      : resolveFigure(undoMotion(motion, getDraft(part))),
  );
  const geometry = relativeParts.every((part, index) => part === parts[index])
    ? figure.localGeometry
    : getLocalGeometry(region, relativeParts);
  const isRemeasured = !isLong && parts.length <= MAX_REMEASURED_PART_COUNT;
  return new WorldFigure(region, geometry, motion, () =>
    isRemeasured ? resolveInWorld(region).getMeasurements() : [],
  );
}

function countVertices({ localGeometry }: Figure): number {
  return localGeometry.vertices.length;
}
