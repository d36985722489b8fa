import { getPolygonRing } from '../polygons/polygon-outline';
import { annotateTriangleDimensions } from '../shapes/triangle';
import { getCyclicItem } from './cyclic-list';
import type { Annotation, Figure } from './figure';

/** The local annotations of the measurement `key`, including a free triangle's heights and radii. */
export function findAnnotations(figure: Figure, key: string): Annotation[] {
  const hasKey = (annotation: Annotation): boolean => annotation.key === key;
  const annotations = figure.localGeometry.annotations.filter(hasKey);
  return annotations.length > 0 ? annotations : annotateDimensions(figure).filter(hasKey);
}

/** These are never labelled unless highlighted, so a drag frame does not build them. */
function annotateDimensions({ vertices, localGeometry }: Figure): Annotation[] {
  const [a, b, c] = vertices.map(({ name }, index) => ({
    name,
    position: getCyclicItem(localGeometry.vertices, index).position,
  }));
  const isTriangle = vertices.length === 3 && getPolygonRing(localGeometry)?.kind === 'simple';
  if (!isTriangle || !a || !b || !c) return [];
  return annotateTriangleDimensions([a.position, b.position, c.position], [a.name, b.name, c.name]);
}
