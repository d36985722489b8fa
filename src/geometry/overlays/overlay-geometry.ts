import { expandBounds, getPointsBounds, mergeBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Bounds, Figure } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { areRealPointsEqual, toPoint } from '../figures/real-vector';
import { projectOntoLine } from '../figures/vector';
import type { OverlayKey } from '../model/shape';
import { getActiveOverlayKeys } from './availability';
import { getCornerVertices, getEnabledCenters, getOverlayCornerIndexes } from './figure-triangle';
import type { NamedCenter, OverlayGeometry, Segment } from './overlay';
import {
  CIRCUMRADIUS_KEYS,
  INRADIUS_KEYS,
  findCircumcircle,
  findIncircle,
} from './polygon-circles';
import type { RealCircle } from './polygon-circles';
import { findSymmetry } from './symmetry';
import { toRealPoint } from './triangle-centers';
import {
  buildAltitudes,
  buildAngleBisectors,
  buildMedians,
  buildPerpendicularBisectors,
} from './triangle-lines';

const NO_PARTS = { segments: [], extensions: [], lines: [], circles: [], rightAngles: [] };

/** What the active overlays draw. The coordinate grid belongs to the paper and is left out. */
export const getOverlayGeometry = memoizeByIdentity((figure: Figure): readonly OverlayGeometry[] =>
  getActiveOverlayKeys(figure)
    .filter((key) => key !== 'grid')
    .map((key) => ({
      key,
      ...NO_PARTS,
      ...buildOverlayParts(figure, key),
      centers: getNamedCenters(figure, key),
    })),
);

/** The segment whose length is the measurement `measurementKey`, where an overlay defines one. */
export function findOverlayHighlight(figure: Figure, measurementKey: string): Segment | null {
  const isInradius = INRADIUS_KEYS.includes(measurementKey);
  if (isInradius || CIRCUMRADIUS_KEYS.includes(measurementKey)) {
    const circle = isInradius ? findIncircle(figure) : findCircumcircle(figure);
    if (circle === null) return null;
    const center = toPoint(circle.center);
    const points = getCornerVertices(figure).map(({ position }) => toPoint(position));
    const [first, second] = [getCyclicItem(points, 0), getCyclicItem(points, 1)];
    return { start: center, end: isInradius ? projectOntoLine(center, first, second) : first };
  }
  const segments = getOverlayGeometry(figure).flatMap((overlay) => overlay.segments);
  return segments.find((segment) => segment.measurementKey === measurementKey) ?? null;
}

/** The bounds of `figure` and of the finite parts of its overlays. */
export function getOverlayBounds(figure: Figure): Bounds {
  if (figure.shape.overlays.length === 0) return figure.bounds;
  return getOverlayGeometry(figure)
    .flatMap(({ segments, centers, circles }) => [
      ...segments.map(({ end }) => getPointsBounds([end])),
      ...centers.map(({ position }) => getPointsBounds([position])),
      ...circles.map(({ center, radius }) => expandBounds(getPointsBounds([center]), radius)),
    ])
    .reduce(mergeBounds, figure.bounds);
}

function buildOverlayParts(figure: Figure, key: OverlayKey): Partial<OverlayGeometry> {
  const cornerIndexes = getOverlayCornerIndexes(figure, key);
  switch (key) {
    case 'altitudes':
      return buildAltitudes(figure, cornerIndexes);
    case 'medians':
      return buildMedians(figure, cornerIndexes);
    case 'angleBisectors':
      return buildAngleBisectors(figure, cornerIndexes);
    case 'perpBisectors':
      return buildPerpendicularBisectors(figure, cornerIndexes);
    case 'incircle':
      return buildCircle(findIncircle(figure));
    case 'circumcircle':
      return buildCircle(findCircumcircle(figure));
    case 'symmetryAxes':
      return { lines: findSymmetry(figure).axes };
    case 'grid':
      return {};
  }
}

function buildCircle(circle: RealCircle | null): Partial<OverlayGeometry> {
  return circle
    ? { circles: [{ center: toPoint(circle.center), radius: circle.radius.float }] }
    : {};
}

/** Coinciding centres are marked once, by the overlay of the first of them. */
function getNamedCenters(figure: Figure, key: OverlayKey): NamedCenter[] {
  const centers = getEnabledCenters(figure);
  return centers
    .filter(({ overlayKey }) => overlayKey === key)
    .flatMap((center) => {
      const position = toRealPoint(center);
      const group = centers.filter((other) => areRealPointsEqual(toRealPoint(other), position));
      const name = group.map((member) => member.name).join(figure.isExample ? ', ' : ' = ');
      return group[0] === center ? [{ name, position: toPoint(position) }] : [];
    });
}
