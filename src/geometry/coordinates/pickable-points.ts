import type { Figure, RealPoint } from '../figures/figure';
import { getFigureTitle } from '../figures/figure-title';
import { memoizeByIdentity } from '../figures/memoize';
import { getVertexKey } from '../figures/vertex-names';
import { getEnabledCenters, getTriangleCenters, isTriangle } from '../overlays/figure-triangle';
import { toRealPoint } from '../overlays/triangle-centers';
import { getPolygonRing } from '../polygons/polygon-outline';

export interface PickablePoint {
  /** Identifies the same point of the same shape across edits. */
  readonly id: string;
  readonly shapeId: string;
  /** The letter on the figure, or a word for a point without one. */
  readonly name: string;
  /** What the point is, such as "Vertex of Right triangle". */
  readonly description: string;
  readonly position: RealPoint;
}

/** The vertices and centres of `figure`. An example figure has none: its coordinates are assumed. */
export const getPickablePoints = memoizeByIdentity((figure: Figure): readonly PickablePoint[] => {
  if (figure.isExample) return [];
  const shapeId = figure.shape.id;
  const title = getFigureTitle(figure);
  const createPoint = (
    key: string,
    name: string,
    role: string | null,
    position: RealPoint,
  ): PickablePoint => ({
    id: `${shapeId}/${key}`,
    shapeId,
    name,
    description: role === null ? title : `${role} of ${title}`,
    position,
  });
  const vertexRole = getVertexRole(figure);
  const points = figure.vertices.map(({ name, position }, index) =>
    createPoint(getVertexKey(index), name, vertexRole, position),
  );
  const center = getCenterNames(figure);
  if (center && figure.center) {
    points.push(createPoint('center', center.name, center.role, figure.center));
  }
  for (const enabledCenter of getEnabledCenters(figure)) {
    if (enabledCenter.name === center?.name) continue;
    points.push(
      createPoint(
        `center:${enabledCenter.name}`,
        enabledCenter.name,
        enabledCenter.label,
        toRealPoint(getTriangleCenters(figure)[enabledCenter.name]()),
      ),
    );
  }
  return points;
});

export function findPickablePoint(figures: readonly Figure[], id: string): PickablePoint | null {
  const shapeId = id.slice(0, id.lastIndexOf('/'));
  const figure = figures.find(({ shape }) => shape.id === shapeId);
  return (figure && getPickablePoints(figure).find((point) => point.id === id)) ?? null;
}

function getVertexRole({ contours }: Figure): string | null {
  const [contour] = contours;
  if (contour === undefined) return null;
  return contour.isClosed ? 'Vertex' : 'End';
}

/** Null for a polygon that encloses no definite area, and so has no centroid. */
function getCenterNames(figure: Figure): { readonly name: string; readonly role: string } | null {
  const ring = getPolygonRing(figure.localGeometry);
  if (isTriangle(figure)) return { name: 'G', role: 'Centroid' };
  if (ring) return ring.kind === 'simple' ? { name: 'Centre', role: 'Centroid' } : null;
  const isCurved = figure.contours.some(({ edges }) => edges.some(({ kind }) => kind !== 'line'));
  return isCurved ? { name: 'Centre', role: 'Centre' } : { name: 'M', role: 'Midpoint' };
}
