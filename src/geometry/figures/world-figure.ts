import type { Shape, ShapeTransform } from '../model/shape';
import type { Measurement } from '../results/measurement';
import type {
  Bounds,
  Contour,
  Figure,
  Handle,
  Point,
  RealPoint,
  ShapeGeometry,
  Vertex,
} from './figure';
import { toApproximatePoint, toPoint } from './real-vector';
import { createPointMapper, isIdentityTransform, toWorldEdge, toWorldPoint } from './transform';
import type { PointMapper } from './transform';
import { getVertexName } from './vertex-names';
import { getWorldBounds } from './world-bounds';

/** Maps each member of a local geometry to world coordinates when that member is first read. */
export class WorldFigure implements Figure {
  private readonly isIdentity: boolean;
  private readonly mapPoint: PointMapper;
  private worldContours?: readonly Contour[];
  private worldVertices?: readonly Vertex[];
  private worldHandles?: readonly Handle[];
  private worldBounds?: Bounds;

  constructor(
    readonly shape: Shape,
    readonly localGeometry: ShapeGeometry,
    readonly transform: ShapeTransform,
    readonly measureMovedRegion?: () => readonly Measurement[],
  ) {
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
      name: getVertexName(this.shape, index),
      position: this.mapPoint(vertex.position),
    })));
  }

  get center(): RealPoint | null {
    const { center } = this.localGeometry;
    return center && this.mapPoint(center);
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
    return (this.worldBounds ??= getWorldBounds(this.localGeometry, this.transform));
  }

  readonly getMeasurements = (): readonly Measurement[] => this.localGeometry.getMeasurements();
}
