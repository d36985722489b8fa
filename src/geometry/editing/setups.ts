import { Real } from '../exact/real';
import { arctan2Degrees } from '../exact/trigonometry';
import type { Figure, LineEdge, RealPoint } from '../figures/figure';
import {
  getPolygonWinding,
  getRealDistance,
  getRealMidpoint,
  subtractRealPoints,
  toStoredPoint,
} from '../figures/real-vector';
import { getVertexKey } from '../figures/vertex-names';
import { toStoredValue } from '../input/stored-value';
import { IDENTITY_TRANSFORM } from '../model/shape';
import type { Shape } from '../model/shape';
import { getCircumcircle, getIncircle } from '../overlays/polygon-circles';
import { hasOwnVertices } from './free-vertices';

export type CircleKind = 'incircle' | 'circumcircle';
export type EdgeSide = 'outside' | 'inside';
export type ShapeFields = Pick<Shape, 'type'> & Partial<Shape>;

/** The edge has its length and vertex names already, and a semicircle's angle needs no label. */
const SEMICIRCLE_LABEL_OVERRIDES: Shape['labelOverrides'] = {
  angle: { isHidden: true },
  radius: { isHidden: true },
  [getVertexKey(0)]: { isHidden: true },
  [getVertexKey(1)]: { isHidden: true },
};

/** The straight sides in vertex order: edge `index` starts at vertex `index`. */
export function getSides(figure: Figure): readonly LineEdge[] {
  if (!hasOwnVertices(figure)) return [];
  const { vertices, contours } = figure;
  const sideCount = contours[0]?.isClosed ? vertices.length : vertices.length - 1;
  return vertices.slice(0, sideCount).map((vertex, index) => ({
    kind: 'line',
    start: vertex.position,
    end: (vertices[(index + 1) % vertices.length] ?? vertex).position,
  }));
}

/** An example figure has none, because its assumed size would become another shape's given. */
export function getAvailableSetups(figure: Figure): Record<CircleKind | 'semicircle', boolean> {
  return {
    incircle: getIncircle(figure) !== null,
    circumcircle: getCircumcircle(figure) !== null,
    semicircle: !figure.isExample && getSides(figure).length > 0,
  };
}

/** The polygon's incircle or circumcircle as a shape, or null when it has none. */
export function createCircleFields(figure: Figure, kind: CircleKind): ShapeFields | null {
  const circle = kind === 'incircle' ? getIncircle(figure) : getCircumcircle(figure);
  if (circle === null) return null;
  return {
    type: 'circle',
    givens: { radius: toStoredValue(circle.radius) },
    transform: { ...IDENTITY_TRANSFORM, position: toStoredPoint(circle.center) },
  };
}

/** A 180° sector whose diameter is the edge, or null when the edge has no known length. */
export function createSemicircleFields(
  figure: Figure,
  edgeIndex: number,
  side: EdgeSide,
): ShapeFields | null {
  const sides = getSides(figure);
  const edge = sides[edgeIndex];
  const localEndpoints = findLocalEndpoints(figure, edgeIndex);
  if (figure.isExample || edge === undefined || localEndpoints === null) return null;
  const diameter = getRealDistance(...localEndpoints);
  if (diameter.isZero()) return null;
  const isCounterclockwise = getPolygonWinding(sides.map(({ start }) => start)) >= 0;
  // The sector sweeps counterclockwise from its start point, which covers the right of the edge.
  const isOnRight = (side === 'outside') === isCounterclockwise;
  const [from, to] = isOnRight ? [edge.end, edge.start] : [edge.start, edge.end];
  const direction = subtractRealPoints(to, from);
  return {
    type: 'sector',
    givens: { radius: toStoredValue(diameter.divide(Real.TWO)), angle: '180' },
    labelOverrides: SEMICIRCLE_LABEL_OVERRIDES,
    transform: {
      position: toStoredPoint(getRealMidpoint(from, to)),
      rotation: toStoredValue(arctan2Degrees(direction.y, direction.x)),
      isReflected: false,
    },
  };
}

/** Local coordinates keep a length exact under any rotation. */
function findLocalEndpoints(
  { localGeometry }: Figure,
  edgeIndex: number,
): [RealPoint, RealPoint] | null {
  const { vertices } = localGeometry;
  const start = vertices[edgeIndex];
  const end = vertices[(edgeIndex + 1) % vertices.length];
  return start && end ? [start.position, end.position] : null;
}
