import type { Shape } from '../model/shape';
import { getShapeDefinition } from '../shapes/definitions';
import { areListsEqual } from './equality';
import type { Figure, ShapeGeometry } from './figure';
import { IdentityCache } from './identity-cache';

interface CacheEntry {
  readonly shape: Shape;
  readonly partFigures: readonly Figure[];
  readonly geometry: ShapeGeometry;
}

const entries = new IdentityCache<object, CacheEntry>();

/**
 * Builds the geometry of `shape`, or reuses that of a shape which differs only in transform, style
 * or other presentation. `partFigures` are the figures of those of `shape.parts` that exist.
 */
export function getLocalGeometry(shape: Shape, partFigures: readonly Figure[]): ShapeGeometry {
  const key = getCacheKey(shape);
  const entry = entries.get(key);
  if (
    entry &&
    haveSameInputs(entry.shape, shape) &&
    areListsEqual(entry.partFigures, partFigures, isSamePart)
  ) {
    return entry.geometry;
  }
  const geometry = getShapeDefinition(shape.type).buildGeometry(
    omitMissingParts(shape, partFigures),
    partFigures,
  );
  entries.set(key, { shape, partFigures, geometry });
  return geometry;
}

/** The member that defines `shape`, whose identity survives moving and restyling. */
function getCacheKey({ vertices, parts, givens }: Shape): object {
  if (vertices.length > 0) return vertices;
  return parts.length > 0 ? parts : givens;
}

function haveSameInputs(a: Shape, b: Shape): boolean {
  return (
    a.type === b.type &&
    a.givens === b.givens &&
    a.convertedInputs === b.convertedInputs &&
    a.variant === b.variant &&
    a.solutionIndex === b.solutionIndex &&
    a.assumedValues === b.assumedValues &&
    a.vertexNames === b.vertexNames
  );
}

/** A part's label appears in the region's steps. */
function isSamePart(a: Figure, b: Figure): boolean {
  return (
    a.localGeometry === b.localGeometry &&
    a.shape.transform === b.shape.transform &&
    a.shape.label === b.shape.label
  );
}

function omitMissingParts(shape: Shape, partFigures: readonly Figure[]): Shape {
  if (shape.parts.length === partFigures.length) return shape;
  const partIds = new Set(partFigures.map((figure) => figure.shape.id));
  return { ...shape, parts: shape.parts.filter((part) => partIds.has(part.shapeId)) };
}
