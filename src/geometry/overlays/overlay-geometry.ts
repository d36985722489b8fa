import { getPointsBounds, mergeBounds } from '../figures/bounds';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Bounds, Figure, Point } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { toPoint } from '../figures/real-vector';
import { getDistance, projectOntoLine } from '../figures/vector';
import type { OverlayKey } from '../model/shape';
import { getSideClasses } from '../polygons/polygon-outline';
import { getActiveOverlayKeys } from './availability';
import { getCenterPositions } from './center-positions';
import {
  getCornerPoints,
  getEnabledCenters,
  getOverlayCornerIndexes,
  isTriangle,
} from './figure-triangle';
import type { NamedCenter, OverlayGeometry, Segment } from './overlay';
import {
  CIRCUMRADIUS_KEYS,
  INRADIUS_KEYS,
  findCircumcircle,
  findIncircle,
} from './polygon-circles';
import { findSymmetry } from './symmetry';
import {
  buildAltitudes,
  buildAngleBisectors,
  buildMedians,
  buildPerpendicularBisectors,
} from './triangle-lines';

/** What the active overlays draw. The coordinate grid belongs to the background and is left out. */
export const getOverlayGeometry = memoizeByIdentity((figure: Figure): readonly OverlayGeometry[] =>
  getActiveOverlayKeys(figure)
    .filter((key) => key !== 'grid')
    .map((key) => {
      const parts = buildOverlayParts(figure, key);
      return {
        key,
        segments: parts.segments ?? [],
        extensions: parts.extensions ?? [],
        lines: parts.lines ?? [],
        circles: parts.circles ?? [],
        rightAngles: parts.rightAngles ?? [],
        centers: getNamedCenters(figure, key),
      };
    }),
);

/** The segment whose length is the measurement `measurementKey`, where an overlay defines one. */
export function findOverlayHighlight(figure: Figure, measurementKey: string): Segment | null {
  if (INRADIUS_KEYS.includes(measurementKey)) return findInradius(figure);
  if (CIRCUMRADIUS_KEYS.includes(measurementKey)) return findCircumradius(figure);
  const segments = getOverlayGeometry(figure).flatMap((overlay) => overlay.segments);
  return segments.find((segment) => segment.measurementKey === measurementKey) ?? null;
}

/** The bounds of `figure` and of the finite parts of its overlays. */
export function getOverlayBounds(figure: Figure): Bounds {
  if (figure.shape.overlays.length === 0) return figure.bounds;
  const points: Point[] = [];
  for (const { segments, centers, circles } of getOverlayGeometry(figure)) {
    for (const { end } of segments) points.push(end);
    for (const { position } of centers) points.push(position);
    for (const { center, radius } of circles) {
      const { x, y } = center;
      points.push({ x: x - radius, y: y - radius }, { x: x + radius, y: y + radius });
    }
  }
  return points.length === 0 ? figure.bounds : mergeBounds(figure.bounds, getPointsBounds(points));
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
      return buildCircle(findInradius(figure));
    case 'circumcircle':
      return buildCircle(findCircumradius(figure));
    case 'symmetryAxes':
      return { lines: findSymmetry(figure).axes };
    case 'grid':
      return {};
  }
}

function buildCircle(radius: Segment | null): Partial<OverlayGeometry> {
  if (radius === null) return {};
  return { circles: [{ center: radius.start, radius: getDistance(radius.start, radius.end) }] };
}

/** From the incentre to the first side. */
function findInradius(figure: Figure): Segment | null {
  const center = findCircleCenter(figure, 'I');
  if (center === null) return null;
  const points = getCornerPoints(figure);
  return {
    start: center,
    end: projectOntoLine(center, getCyclicItem(points, 0), getCyclicItem(points, 1)),
  };
}

/** From the circumcentre to the first corner. */
function findCircumradius(figure: Figure): Segment | null {
  const center = findCircleCenter(figure, 'O');
  return center && { start: center, end: getCyclicItem(getCornerPoints(figure), 0) };
}

function findCircleCenter(figure: Figure, name: 'I' | 'O'): Point | null {
  if (isTriangle(figure)) return getCenterPositions(figure)[name];
  const circle = name === 'I' ? findIncircle(figure) : findCircumcircle(figure);
  return circle && toPoint(circle.center);
}

/** Centres coincide only in an equilateral triangle, where the first one's overlay marks them all. */
function getNamedCenters(figure: Figure, key: OverlayKey): NamedCenter[] {
  const centers = getEnabledCenters(figure);
  const center = centers.find(({ overlayKey }) => overlayKey === key);
  if (center === undefined) return [];
  const position = getCenterPositions(figure)[center.name];
  const [first, second, third] = getSideClasses(figure.localGeometry);
  if (first !== second || first !== third) return [{ name: center.name, position }];
  const name = centers.map((member) => member.name).join(figure.isExample ? ', ' : ' = ');
  return center === centers[0] ? [{ name, position }] : [];
}
