import { getPolygonRing } from '../polygons/polygon-outline';
import { annotateTriangleDimensions } from '../shapes/triangle';
import type { Annotation, Figure } from './figure';
import { getVertexName } from './vertex-names';

/** The local annotations of the measurement `key`, including a free triangle's heights and radii. */
export function findAnnotations(figure: Figure, key: string): Annotation[] {
  const hasKey = (annotation: Annotation): boolean => annotation.key === key;
  const annotations = figure.localGeometry.annotations.filter(hasKey);
  return annotations.length > 0 ? annotations : annotateDimensions(figure).filter(hasKey);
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
