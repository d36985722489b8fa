import { createPointVariables, deriveDistance, getPairInputs } from '../coordinates/point-formulas';
import type { PointVariables } from '../coordinates/point-formulas';
import type { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint, Vertex } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import { memoizeByIdentity } from '../figures/memoize';
import { getRealCrossProduct, getRealDotProduct, subtractRealPoints } from '../figures/real-vector';
import { createConstant } from '../formulas/expression';
import type { Constant, Expression } from '../formulas/expression';
import { createExpression } from '../formulas/parse-formula';
import type { Variable } from '../formulas/variable';

/** The quantities of one polygon edge, each computed when it is first read. */
export class MeasuredEdge {
  private cachedStart?: PointVariables;
  private cachedEnd?: PointVariables;
  private cachedVector?: RealPoint;
  private cachedLength?: Real;
  private cachedLengthVariable?: Variable;
  private cachedShoelaceTerm?: Expression;
  private cachedShoelaceValue?: Constant;

  constructor(
    readonly startVertex: Vertex,
    readonly endVertex: Vertex,
  ) {}

  get start(): PointVariables {
    return (this.cachedStart ??= createPointVariables(this.startVertex));
  }

  get end(): PointVariables {
    return (this.cachedEnd ??= createPointVariables(this.endVertex));
  }

  get vector(): RealPoint {
    return (this.cachedVector ??= subtractRealPoints(
      this.endVertex.position,
      this.startVertex.position,
    ));
  }

  get length(): Real {
    return (this.cachedLength ??= getRealDotProduct(this.vector, this.vector).sqrt());
  }

  get lengthVariable(): Variable {
    return (this.cachedLengthVariable ??= deriveDistance(this.start, this.end));
  }

  get shoelaceTerm(): Expression {
    return (this.cachedShoelaceTerm ??= createExpression(
      '(x_1y_2 − x_2y_1)',
      getPairInputs(this.start, this.end),
    ));
  }

  get shoelaceValue(): Constant {
    return (this.cachedShoelaceValue ??= createConstant(
      getRealCrossProduct(this.startVertex.position, this.endVertex.position),
    ));
  }
}

const edgesByStart = new IdentityCache<Vertex, MeasuredEdge>();

/** The same vertex for the same `position`, so that the edges between such vertices are reused. */
export const getUnnamedVertex = memoizeByIdentity((position: RealPoint): Vertex => ({
  name: '',
  position,
}));

export function getMeasuredEdges(vertices: readonly Vertex[]): MeasuredEdge[] {
  return vertices.map((vertex, index) =>
    getMeasuredEdge(vertex, vertices[index + 1] ?? getCyclicItem(vertices, 0)),
  );
}

/** Returns the same edge for the same two vertices, so a drag measures only the edges that move. */
export function getMeasuredEdge(start: Vertex, end: Vertex): MeasuredEdge {
  let edge = edgesByStart.get(start);
  if (edge?.endVertex !== end) {
    edge = new MeasuredEdge(start, end);
    edgesByStart.set(start, edge);
  }
  return edge;
}
