import { findKeyIndex } from '../polygons/polygon-keys';
import { getPolygonRing } from '../polygons/polygon-outline';
import { annotateTriangleDimensions } from '../shapes/triangle';
import type { Annotation, Figure } from './figure';
import { getVertexName } from './vertex-names';

/** A polygon with more vertices is annotated only where it is needed. */
export const MAX_UNFILTERED_VERTEX_COUNT = 64;

/** The local annotations of the measurement `key`, including a free triangle's heights and radii. */
export function findAnnotations(figure: Figure, key: string): Annotation[] {
  const hasKey = (annotation: Annotation): boolean => annotation.key === key;
  const annotations = listAnnotations(figure, [], [key]).filter(hasKey);
  return annotations.length > 0 ? annotations : annotateDimensions(figure).filter(hasKey);
}

/** Includes the local annotations at `vertexIndexes` and those of `keys`. Only a long polygon omits others. */
export function listAnnotations(
  { localGeometry }: Figure,
  vertexIndexes: readonly number[],
  keys: readonly string[],
): readonly Annotation[] {
  const vertexCount = localGeometry.vertices.length;
  if (vertexCount <= MAX_UNFILTERED_VERTEX_COUNT || localGeometry.annotateVertices === undefined) {
    return localGeometry.annotations;
  }
  const keyIndexes = keys.flatMap((key) => findKeyIndex(key, vertexCount) ?? []);
  const indexes = Array.from(new Set(vertexIndexes.concat(keyIndexes)));
  return localGeometry.annotateVertices(indexes.sort((a, b) => a - b));
}

/** These are never labelled unless highlighted, so a drag frame does not build them. */
function annotateDimensions({ shape, localGeometry }: Figure): Annotation[] {
  const { vertices } = localGeometry;
  const [a, b, c] = vertices;
  const isTriangle = vertices.length === 3 && getPolygonRing(localGeometry)?.kind === 'simple';
  if (!isTriangle || !a || !b || !c) return [];
  return annotateTriangleDimensions(
    [a.position, b.position, c.position],
    [getVertexName(shape, 0), getVertexName(shape, 1), getVertexName(shape, 2)],
  );
}
