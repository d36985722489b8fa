import type { Real } from '../exact/real';
import type { Shape, ShapeTransform } from '../model/shape';
import type { MathNode } from '../notation/math-node';
import type { Measurement, MeasurementLookup } from '../results/measurement';

/** Floating-point coordinates with the y axis up. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Coordinates that are exact where the shape is, with the y axis up. */
export interface RealPoint {
  readonly x: Real;
  readonly y: Real;
}

export interface LineEdge {
  readonly kind: 'line';
  readonly start: RealPoint;
  readonly end: RealPoint;
}

export interface ArcEdge {
  readonly kind: 'arc';
  readonly start: RealPoint;
  readonly end: RealPoint;
  readonly center: RealPoint;
  readonly radius: Real;
  /** Positive is counterclockwise; ±360 is a full circle, whose `start` equals its `end`. */
  readonly sweepDegrees: Real;
}

/** A whole ellipse, always the only edge of its contour. */
export interface EllipseEdge {
  readonly kind: 'ellipse';
  readonly center: RealPoint;
  readonly semiAxisX: Real;
  readonly semiAxisY: Real;
  readonly rotationDegrees: Real;
}

export type Edge = LineEdge | ArcEdge | EllipseEdge;

/** Consecutive edges. Closed contours are filled by the even-odd rule, in either winding order. */
export interface Contour {
  readonly edges: readonly Edge[];
  readonly isClosed: boolean;
}

export interface Vertex {
  readonly name: string;
  readonly position: RealPoint;
}

export type VertexMapper = (vertex: Vertex) => Vertex;

interface AnnotationBase {
  /** The key of the measurement that this annotation shows; also its label key. */
  readonly key: string;
  /** The quantity's symbol in forms and steps, such as a, r or θ. */
  readonly symbol: MathNode;
  /** A primary annotation is always labelled; another only when it is given or highlighted. */
  readonly isPrimary: boolean;
  /** A measurement with the value of `key`, which spares creating all of a polygon's to find it. */
  readonly measurement?: Measurement;
}

/** A straight length: a side on the outline, or a radius, height or diagonal with its own line. */
export interface LengthAnnotation extends AnnotationBase {
  readonly kind: 'side' | 'dimension';
  readonly start: RealPoint;
  readonly end: RealPoint;
  /** For a height: the side whose line `end` lies on, for the right-angle mark and extension. */
  readonly base?: LineEdge;
}

/** The angle at `vertex`, counterclockwise from the ray through `from` to the ray through `to`. */
export interface AngleAnnotation extends AnnotationBase {
  readonly kind: 'angle';
  readonly vertex: RealPoint;
  readonly from: RealPoint;
  readonly to: RealPoint;
}

interface ArcAnnotation extends AnnotationBase {
  readonly kind: 'arc';
  readonly arc: ArcEdge;
}

export type Annotation = LengthAnnotation | AngleAnnotation | ArcAnnotation;

/** A point that the user drags in Free mode. */
export interface Handle {
  readonly key: string;
  readonly kind: 'vertex' | 'radius' | 'angle';
  readonly position: RealPoint;
}

/** What a shape's definition derives from the stored shape, in local coordinates. */
export interface ShapeGeometry {
  readonly contours: readonly Contour[];
  /** Polygon corners in outline order, the ends of a line segment or arc, or a single point. */
  readonly vertices: readonly Vertex[];
  /** The centre of a curved shape or regular polygon, or the centroid of another polygon. */
  readonly center: RealPoint | null;
  readonly annotations: readonly Annotation[];
  readonly handles: readonly Handle[];
  /** True when the outline depends on assumed values, so its coordinates are not results. */
  readonly isExample: boolean;
  /** Where the outline crosses or touches itself. */
  readonly selfIntersection: Point | null;
  /** Every measurement, most important first. Memoized, and independent of the transform. */
  readonly getMeasurements: () => readonly Measurement[];
  /** Of a polygon, which can have thousands of measurements: the values of its two main ones. */
  getSummaryMeasurements?(): readonly Measurement[];
  /** Of a polygon: the annotations of the sides that start at the vertices `indexes`, and of their angles. */
  annotateVertices?(indexes: readonly number[]): readonly Annotation[];
  /** Of a shape that is measured from coordinates: its measurements after the rigid motion `mapVertex`. */
  measureMapped?(mapVertex: VertexMapper): MeasurementLookup;
}

type LocalMember = 'annotations' | 'annotateVertices' | 'getSummaryMeasurements' | 'measureMapped';

/**
 * A shape's geometry in world coordinates. Its members are lazy getters, so do not spread it. Each
 * world coordinate is a new `Real`, so the scene draws `localGeometry` through a float matrix instead.
 */
export interface Figure extends Omit<ShapeGeometry, LocalMember> {
  readonly shape: Shape;
  /** The geometry before the transform. It keeps its identity when the shape moves. */
  readonly localGeometry: ShapeGeometry;
  /** Maps `localGeometry` to the world. It is the shape's transform, except for a region. */
  readonly transform: ShapeTransform;
  readonly bounds: Bounds;
  /** For a region whose `transform` moves it during a drag: its measurements from the moved parts, or none. */
  readonly measureMovedRegion?: () => readonly Measurement[];
}

export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}
