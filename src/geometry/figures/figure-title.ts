import { isRegion } from '../model/shape';
import { classifyPolygon } from '../polygons/classification';
import { getPolygonRing } from '../polygons/polygon-outline';
import { getShapeDefinition } from '../shapes/definitions';
import type { Figure, ShapeGeometry } from './figure';
import { memoizeByIdentity } from './memoize';

/** The name that the user gave the figure, or else what it is. */
export function getFigureTitle(figure: Figure): string {
  return figure.shape.label ?? getFigureClassification(figure);
}

/** An example figure keeps the name of its kind, because its proportions are assumed. */
export function getFigureClassification({ shape, localGeometry, isExample }: Figure): string {
  const { title, findSpecialCaseTitle } = getShapeDefinition(shape.type);
  const name = isExample || isRegion(shape) ? null : classifyOutline(localGeometry);
  return findSpecialCaseTitle?.(localGeometry) ?? name ?? title;
}

const classifyOutline = memoizeByIdentity((geometry: ShapeGeometry): string | null => {
  const ring = getPolygonRing(geometry);
  switch (ring?.kind) {
    case undefined:
      return null;
    case 'collinear':
      return 'Degenerate polygon';
    case 'selfIntersecting':
      return 'Self-intersecting polygon';
    case 'simple':
      return classifyPolygon(geometry, ring);
  }
});
