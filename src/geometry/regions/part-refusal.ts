import type { Figure } from '../figures/figure';
import { getPolygonRing } from '../polygons/polygon-outline';

/** Why `figure` cannot be a part of any region, or null when it can. */
export function getPartRefusal(figure: Figure): string | null {
  const { shape, contours, isExample, localGeometry } = figure;
  if (shape.parts.length > 0) return 'A region can’t be a part of another region';
  if (contours.length === 0 || contours.some(({ isClosed }) => !isClosed)) {
    return 'Only closed shapes can be combined';
  }
  if (isExample) return 'An example figure needs more information before it can be combined';
  const ringKind = getPolygonRing(localGeometry)?.kind;
  if (ringKind === 'selfIntersecting') return 'A polygon that crosses itself can’t be combined';
  return ringKind === 'collinear' ? 'A polygon with no area can’t be combined' : null;
}
