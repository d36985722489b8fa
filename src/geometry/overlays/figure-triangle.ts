import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure, Point, Vertex } from '../figures/figure';
import { mapRealPoint } from '../figures/matrix';
import { memoizeByIdentity } from '../figures/memoize';
import { getWorldMatrix, toWorldPoint } from '../figures/transform';
import { getVertexName } from '../figures/vertex-names';
import { isRegion } from '../model/shape';
import type { OverlayKey } from '../model/shape';
import { getCorners } from '../polygons/polygon-outline';
import type { Corner } from '../polygons/polygon-outline';
import { TRIANGLE_CENTERS, deriveTriangleCenters } from './triangle-centers';
import type { CenterName } from './triangle-centers';

const TRIANGLE_LINE_KEYS: readonly OverlayKey[] = [
  'altitudes',
  'medians',
  'angleBisectors',
  'perpBisectors',
];

const ALL_CORNER_INDEXES = [0, 1, 2];

export interface EnabledCenter {
  readonly name: CenterName;
  readonly label: string;
  /** The first enabled overlay that defines this centre. */
  readonly overlayKey: OverlayKey;
}

/** The corners of a simple polygon in local coordinates; none for a region or any other figure. */
export function getFigureCorners(figure: Figure): readonly Corner[] {
  return isRegion(figure.shape) ? [] : getCorners(figure.localGeometry);
}

/** The corners of a simple polygon as named vertices in world coordinates. */
export const getCornerVertices = memoizeByIdentity((figure: Figure): readonly Vertex[] =>
  getFigureCorners(figure).map(({ vertexIndex }) => getCyclicItem(figure.vertices, vertexIndex)),
);

/** One of `getCornerVertices`, without mapping the others. `cornerIndex` wraps around. */
export function getCornerVertex(figure: Figure, cornerIndex: number): Vertex {
  const { vertexIndex, position } = getCyclicItem(getFigureCorners(figure), cornerIndex);
  return {
    name: getVertexName(figure.shape, vertexIndex),
    position: toWorldPoint(figure.transform, position),
  };
}

export const getCornerPoints = memoizeByIdentity((figure: Figure): readonly Point[] => {
  const matrix = getWorldMatrix(figure.transform);
  return getFigureCorners(figure).map(({ position }) => mapRealPoint(matrix, position));
});

export const getTriangleCenters = memoizeByIdentity((figure: Figure) =>
  deriveTriangleCenters(getCornerVertices(figure)),
);

export function isTriangle(figure: Figure): boolean {
  return getFigureCorners(figure).length === 3;
}

/** True for the overlays that draw one line for each vertex or side of a triangle. */
export function isTriangleLineKey(key: OverlayKey): boolean {
  return TRIANGLE_LINE_KEYS.includes(key);
}

/** The corners to which the overlay `key` of a triangle applies. */
export function getOverlayCornerIndexes(figure: Figure, key: OverlayKey): readonly number[] {
  const index = isTriangleLineKey(key) ? figure.shape.overlayVertexIndexes[key] : undefined;
  return index !== undefined && ALL_CORNER_INDEXES.includes(index) ? [index] : ALL_CORNER_INDEXES;
}

/** The centres that the enabled overlays of a triangle mark. A single line marks no centre. */
export const getEnabledCenters = memoizeByIdentity((figure: Figure): readonly EnabledCenter[] => {
  const { overlays } = figure.shape;
  if (overlays.length === 0 || !isTriangle(figure)) return [];
  return TRIANGLE_CENTERS.flatMap(({ name, label, overlayKeys }) => {
    const overlayKey = overlayKeys.find(
      (key) => overlays.includes(key) && getOverlayCornerIndexes(figure, key).length > 1,
    );
    return overlayKey ? [{ name, label, overlayKey }] : [];
  });
});
