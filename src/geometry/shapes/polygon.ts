import { getCyclicItem } from '../figures/cyclic-list';
import { createPolygonContour } from '../figures/edges';
import type {
  Annotation,
  Contour,
  Handle,
  Point,
  RealPoint,
  ShapeGeometry,
  Vertex,
  VertexMapper,
} from '../figures/figure';
import { areRealPointsEqual } from '../figures/real-vector';
import { getPolygonCentroid } from '../polygons/centroid';
import { annotatePolygon } from '../polygons/polygon-annotations';
import { MeasuredPolygon } from '../polygons/polygon-measurements';
import { getPolygonRing } from '../polygons/polygon-outline';
import type { PolygonRing } from '../polygons/polygon-ring';
import type { Measurement, MeasurementLookup } from '../results/measurement';
import type { ShapeDefinition } from './shape-definition';
import { createVertexHandles, parseVertices } from './stored-vertices';

export const polygonDefinition: ShapeDefinition = {
  title: 'Polygon',
  buildGeometry: (shape) => new PolygonGeometry(parseVertices(shape)),
};

/** Only the outline is built up front, so a polygon that is off screen is never analysed. */
class PolygonGeometry implements ShapeGeometry {
  readonly isExample = false;
  readonly vertices: readonly Vertex[];
  readonly contours: readonly Contour[];
  private readonly points: readonly RealPoint[];
  private cachedCenter?: RealPoint;
  private cachedAnnotations?: readonly Annotation[];
  private cachedHandles?: readonly Handle[];
  private cachedPolygon?: MeasuredPolygon;
  private cachedMeasurements?: readonly Measurement[];

  constructor(private readonly storedVertices: readonly Vertex[]) {
    this.vertices = omitClosingVertex(storedVertices);
    this.points = this.vertices.map(({ position }) => position);
    this.contours = [createPolygonContour(this.points)];
  }

  get center(): RealPoint {
    return (this.cachedCenter ??= getPolygonCentroid(this.points, this.ring));
  }

  get annotations(): readonly Annotation[] {
    return (this.cachedAnnotations ??= this.annotateVertices(
      this.vertices.map((_, index) => index),
    ));
  }

  /** A repeated closing vertex keeps its handle, so that it can be dragged away again. */
  get handles(): readonly Handle[] {
    return (this.cachedHandles ??= createVertexHandles(this.storedVertices));
  }

  get selfIntersection(): Point | null {
    const { ring } = this;
    return ring.kind === 'selfIntersecting' ? ring.intersection : null;
  }

  readonly getMeasurements = (): readonly Measurement[] =>
    (this.cachedMeasurements ??= this.polygon.listMeasurements());

  getSummaryMeasurements(): readonly Measurement[] {
    return [this.polygon.area, this.polygon.perimeter];
  }

  annotateVertices(indexes: readonly number[]): readonly Annotation[] {
    return annotatePolygon(this.polygon, indexes);
  }

  measureMapped(mapVertex: VertexMapper): MeasurementLookup {
    return this.polygon.measureMapped(mapVertex);
  }

  private get polygon(): MeasuredPolygon {
    return (this.cachedPolygon ??= new MeasuredPolygon(this.vertices, this.points, this.ring));
  }

  private get ring(): PolygonRing {
    return getPolygonRing(this) ?? { kind: 'collinear' };
  }
}

function omitClosingVertex(vertices: readonly Vertex[]): readonly Vertex[] {
  const isRepeated =
    vertices.length > 3 &&
    areRealPointsEqual(getCyclicItem(vertices, 0).position, getCyclicItem(vertices, -1).position);
  return isRepeated ? vertices.slice(0, -1) : vertices;
}
