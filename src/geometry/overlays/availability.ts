import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure } from '../figures/figure';
import { isRegion } from '../model/shape';
import type { OverlayKey } from '../model/shape';
import { getPolygonRing } from '../polygons/polygon-outline';
import { getShapeDefinition } from '../shapes/definitions';
import { getCornerVertices, isTriangle, isTriangleLineKey } from './figure-triangle';
import type { OverlayAvailability, OverlayTarget } from './overlay';
import { findCircumcircle, findIncircle } from './polygon-circles';
import { findSymmetry } from './symmetry';

export const OVERLAY_LABELS: Record<OverlayKey, string> = {
  altitudes: 'Altitudes',
  medians: 'Medians',
  angleBisectors: 'Angle bisectors',
  perpBisectors: 'Perpendicular bisectors',
  incircle: 'Incircle',
  circumcircle: 'Circumcircle',
  symmetryAxes: 'Axes of symmetry',
  grid: 'Coordinate grid',
};

const AVAILABLE: OverlayAvailability = { isAvailable: true, note: null };

export function getOverlayAvailability(figure: Figure, key: OverlayKey): OverlayAvailability {
  if (key === 'grid') return AVAILABLE;
  if (isRegion(figure.shape)) return createUnavailability('Not for combined shapes');
  const ring = getPolygonRing(figure.localGeometry);
  if (ring?.kind === 'collinear') return createUnavailability('The vertices are in a line');
  if (isTriangleLineKey(key))
    return isTriangle(figure) ? AVAILABLE : createUnavailability('Triangles only');
  if (ring === null) return getCurveAvailability(figure, key);
  if (ring.kind === 'selfIntersecting') return createUnavailability('The polygon crosses itself');
  if (key !== 'symmetryAxes' && isTriangle(figure)) return AVAILABLE;
  if (hasAssumedProportions(figure)) return createUnavailability('Needs more information');
  return getPolygonAvailability(figure, key);
}

/** The overlays of `figure` that are switched on and apply to it. */
export function getActiveOverlayKeys(figure: Figure): OverlayKey[] {
  return figure.shape.overlays.filter((key) => getOverlayAvailability(figure, key).isAvailable);
}

/** The vertices or sides to which the overlay `key` can be limited. */
export function getOverlayTargets(figure: Figure, key: OverlayKey): OverlayTarget[] {
  if (!isTriangleLineKey(key) || !isTriangle(figure)) return [];
  const names = getCornerVertices(figure).map(({ name }) => name);
  return names.map((name, vertexIndex) => ({
    vertexIndex,
    label:
      key === 'perpBisectors'
        ? `Side ${getCyclicItem(names, vertexIndex + 1)}${getCyclicItem(names, vertexIndex + 2)}`
        : `From ${name}`,
  }));
}

function getPolygonAvailability(figure: Figure, key: OverlayKey): OverlayAvailability {
  if (key === 'incircle') {
    return findIncircle(figure) ? AVAILABLE : createUnavailability('No circle touches every side');
  }
  if (key === 'circumcircle') {
    return findCircumcircle(figure)
      ? AVAILABLE
      : createUnavailability('No circle meets every vertex');
  }
  if (findSymmetry(figure).axes.length > 0) return AVAILABLE;
  return {
    isAvailable: true,
    note: `This ${isTriangle(figure) ? 'triangle' : 'polygon'} has none`,
  };
}

function getCurveAvailability(figure: Figure, key: OverlayKey): OverlayAvailability {
  if (key !== 'symmetryAxes') return createUnavailability('Polygons only');
  const { axes, isInfinite } = findSymmetry(figure);
  if (axes.length === 0) return createUnavailability('Polygons and curves only');
  return isInfinite ? { isAvailable: true, note: 'Infinitely many; two are drawn' } : AVAILABLE;
}

/** A regular polygon's proportions follow from its angles, so only its size can be assumed. */
function hasAssumedProportions(figure: Figure): boolean {
  if (!figure.isExample) return false;
  const areAnglesKnown = figure
    .getMeasurements()
    .every(({ dimension, result }) => dimension !== 'angle' || result.status === 'known');
  const isRegular = getShapeDefinition(figure.shape.type).isRegular === true;
  return !(areAnglesKnown && (isRegular || isTriangle(figure)));
}

function createUnavailability(reason: string): OverlayAvailability {
  return { isAvailable: false, reason };
}
