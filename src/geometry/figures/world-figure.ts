import type { Shape, ShapeTransform } from '../model/shape';
import type { Measurement } from '../results/measurement';
import {
  getContourBounds,
  getEdgeBounds,
  getPointsBounds,
  mergeAllBounds,
  translateBounds,
} from './bounds';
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
import { mapRealPoint } from './matrix';
import { memoizeByIdentity } from './memoize';
import { toApproximatePoint, toPoint } from './real-vector';
import {
  createPointMapper,
  getWorldMatrix,
  isIdentityTransform,
  toWorldEdge,
  toWorldPoint,
} from './transform';
import type { PointMapper } from './transform';

const getLocalBounds = memoizeByIdentity(
  ({ contours, vertices }: ShapeGeometry): Bounds =>
    mergeAllBounds(contours.map(getContourBounds)) ?? getVertexBounds(vertices),
);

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
      name: this.shape.vertexNames?.[index] ?? vertex.name,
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
    return (this.worldBounds ??= this.measureBounds());
  }

  readonly getMeasurements = (): readonly Measurement[] => this.localGeometry.getMeasurements();

  private measureBounds(): Bounds {
    const { localGeometry, transform } = this;
    const matrix = getWorldMatrix(transform);
    if (matrix.xx === 1 && matrix.yy === 1 && matrix.xy === 0) {
      const offset = { x: matrix.offsetX, y: matrix.offsetY };
      return translateBounds(getLocalBounds(localGeometry), offset);
    }
    const corners: Point[] = [];
    const boundsList: Bounds[] = [];
    for (const { edges, isClosed } of localGeometry.contours) {
      for (const edge of edges) {
        if (edge.kind !== 'line') {
          boundsList.push(getEdgeBounds(toWorldEdge(transform, edge, this.mapPoint)));
          continue;
        }
        corners.push(mapRealPoint(matrix, edge.start));
        if (!isClosed) corners.push(mapRealPoint(matrix, edge.end));
      }
    }
    if (corners.length > 0) boundsList.push(getPointsBounds(corners));
    return mergeAllBounds(boundsList) ?? getVertexBounds(this.vertices);
  }
}

function getVertexBounds(vertices: readonly Vertex[]): Bounds {
  return getPointsBounds(vertices.map(({ position }) => toPoint(position)));
}
