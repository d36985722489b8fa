import { getCyclicItem } from '../figures/cyclic-list';
import { createLineEdge, createPolygonContour } from '../figures/edges';
import type { Annotation, ArcEdge, Contour, Handle, RealPoint } from '../figures/figure';
import { getDefaultVertexName, getVertexKey } from '../figures/vertex-names';
import { getPolygonCentroid } from '../polygons/centroid';

type WithoutLabel<Member> = Member extends unknown ? Omit<Member, 'symbol' | 'isPrimary'> : never;

/** Where a quantity lies on the figure. */
export type AnnotationLocation = WithoutLabel<Annotation>;

/** A solved shape in local coordinates. The functions run when their part is first needed. */
export interface Outline {
  readonly contours: readonly Contour[];
  readonly vertexPositions: readonly RealPoint[];
  readonly getCenter: () => RealPoint;
  readonly getAnnotationLocations: () => readonly AnnotationLocation[];
  readonly getHandles: () => readonly Handle[];
}

interface PolygonOutlineOptions {
  /** Counterclockwise. */
  readonly points: readonly RealPoint[];
  /** The quantity of the side that starts at each point, where it has one. */
  readonly sideKeys: readonly (string | null)[];
  /** The quantity of the angle at each point, where it has one. */
  readonly angleKeys: readonly (string | null)[];
  /** Heights, diagonals and radii. */
  readonly getDimensions: () => readonly AnnotationLocation[];
  /** The default is the centroid. */
  readonly center?: RealPoint;
}

/** A side or angle without a quantity is located too, for its equal-side tick or right-angle mark. */
export function createPolygonOutline(options: PolygonOutlineOptions): Outline {
  const { points, sideKeys, angleKeys, getDimensions, center } = options;
  const locateSides = (): AnnotationLocation[] =>
    points.map((start, index) => {
      const name = getDefaultVertexName(index) + getDefaultVertexName((index + 1) % points.length);
      return locateSide(sideKeys[index] ?? `side${name}`, start, getCyclicItem(points, index + 1));
    });
  const locateAngles = (): AnnotationLocation[] =>
    points.map((vertex, index) => {
      const key = angleKeys[index] ?? `angle${getDefaultVertexName(index)}`;
      return locateAngle(
        key,
        vertex,
        getCyclicItem(points, index + 1),
        getCyclicItem(points, index - 1),
      );
    });
  return {
    contours: [createPolygonContour(points)],
    vertexPositions: points,
    getCenter: () => center ?? getPolygonCentroid(points),
    getAnnotationLocations: () => [...locateSides(), ...locateAngles(), ...getDimensions()],
    getHandles: () =>
      points.map((position, index) => ({ key: getVertexKey(index), kind: 'vertex', position })),
  };
}

export function locateSide(key: string, start: RealPoint, end: RealPoint): AnnotationLocation {
  return { kind: 'side', key, start, end };
}

export function locateDimension(key: string, start: RealPoint, end: RealPoint): AnnotationLocation {
  return { kind: 'dimension', key, start, end };
}

/** `foot` lies on the line through the two points of `base`. */
export function locateHeight(
  key: string,
  apex: RealPoint,
  foot: RealPoint,
  base: readonly [RealPoint, RealPoint],
): AnnotationLocation {
  return { kind: 'dimension', key, start: apex, end: foot, base: createLineEdge(...base) };
}

export function locateAngle(
  key: string,
  vertex: RealPoint,
  from: RealPoint,
  to: RealPoint,
): AnnotationLocation {
  return { kind: 'angle', key, vertex, from, to };
}

export function locateArc(key: string, arc: ArcEdge): AnnotationLocation {
  return { kind: 'arc', key, arc };
}
