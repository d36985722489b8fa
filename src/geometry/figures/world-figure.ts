import type { Shape, ShapeTransform } from '../model/shape';
import type { Measurement } from '../results/measurement';
import { getContourBounds, getPointsBounds, mergeAllBounds, translateBounds } from './bounds';
import type {
  Annotation,
  Bounds,
  Contour,
  Figure,
  Handle,
  Point,
  RealPoint,
  ShapeGeometry,
  Vertex,
} from './figure';
import { memoizeByIdentity } from './memoize';
import { toApproximatePoint, toPoint } from './real-vector';
import {
  createPointMapper,
  findPureTranslation,
  isIdentityTransform,
  toWorldArc,
  toWorldEdge,
  toWorldLine,
  toWorldPoint,
} from './transform';
import type { PointMapper } from './transform';

const getLocalBounds = memoizeByIdentity(getGeometryBounds);

/** Maps each member of a local geometry to world coordinates when that member is first read. */
export class WorldFigure implements Figure {
  readonly translation: Point | null;
  private readonly isIdentity: boolean;
  private readonly mapPoint: PointMapper;
  private worldContours?: readonly Contour[];
  private worldVertices?: readonly Vertex[];
  private worldAnnotations?: readonly Annotation[];
  private worldHandles?: readonly Handle[];
  private worldBounds?: Bounds;

  constructor(
    readonly shape: Shape,
    readonly localGeometry: ShapeGeometry,
    private readonly transform: ShapeTransform,
  ) {
    this.translation = findPureTranslation(transform);
    this.isIdentity = isIdentityTransform(transform);
    this.mapPoint = this.isIdentity ? (point) => point : createPointMapper(transform);
  }

  get isExample(): boolean {
    return this.localGeometry.isExample;
  }

  get contours(): readonly Contour[] {
    if (this.isIdentity) return this.localGeometry.contours;
    return (this.worldContours ??= this.localGeometry.contours.map(({ edges, isClosed }) => ({
      edges: edges.map((edge) => toWorldEdge(this.transform, edge, this.mapPoint)),
      isClosed,
    })));
  }

  get vertices(): readonly Vertex[] {
    if (this.isIdentity && this.shape.vertexNames === null) return this.localGeometry.vertices;
    return (this.worldVertices ??= this.localGeometry.vertices.map((vertex, index) => ({
      name: this.shape.vertexNames?.[index] ?? vertex.name,
      position: this.mapPoint(vertex.position),
    })));
  }

  get center(): RealPoint | null {
    const { center } = this.localGeometry;
    return center && this.mapPoint(center);
  }

  get annotations(): readonly Annotation[] {
    if (this.isIdentity) return this.localGeometry.annotations;
    return (this.worldAnnotations ??= this.localGeometry.annotations.map((annotation) =>
      toWorldAnnotation(this.transform, annotation, this.mapPoint),
    ));
  }

  get handles(): readonly Handle[] {
    if (this.isIdentity) return this.localGeometry.handles;
    return (this.worldHandles ??= this.localGeometry.handles.map(({ key, kind, position }) => ({
      key,
      kind,
      position: this.mapPoint(position),
    })));
  }

  get selfIntersection(): Point | null {
    const point = this.localGeometry.selfIntersection;
    if (point === null) return null;
    return toPoint(toWorldPoint(this.transform, toApproximatePoint(point)));
  }

  get bounds(): Bounds {
    return (this.worldBounds ??= this.translation
      ? translateBounds(getLocalBounds(this.localGeometry), this.translation)
      : getGeometryBounds(this));
  }

  readonly getMeasurements = (): readonly Measurement[] => this.localGeometry.getMeasurements();
}

function toWorldAnnotation(
  transform: ShapeTransform,
  annotation: Annotation,
  mapPoint: PointMapper,
): Annotation {
  switch (annotation.kind) {
    case 'side':
    case 'dimension':
      return {
        ...annotation,
        start: mapPoint(annotation.start),
        end: mapPoint(annotation.end),
        base: annotation.base && toWorldLine(annotation.base, mapPoint),
      };
    case 'angle':
      // A reflection reverses orientation, so the rays swap to keep the angle counterclockwise.
      return {
        ...annotation,
        vertex: mapPoint(annotation.vertex),
        from: mapPoint(transform.isReflected ? annotation.to : annotation.from),
        to: mapPoint(transform.isReflected ? annotation.from : annotation.to),
      };
    case 'arc':
      return { ...annotation, arc: toWorldArc(transform, annotation.arc, mapPoint) };
  }
}

function getGeometryBounds({ contours, vertices }: ShapeGeometry): Bounds {
  return (
    mergeAllBounds(contours.map(getContourBounds)) ??
    getPointsBounds(vertices.map(({ position }) => toPoint(position)))
  );
}
