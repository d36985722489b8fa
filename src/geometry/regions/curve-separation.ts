import type { ArcEdge, LineEdge, RealPoint } from '../figures/figure';
import type { Curve } from './part-outline';

const RADIUS_MARGIN = 1e-9;

const { abs } = Math;

/** True when floats prove that `a` and `b` have no contact. `floatMargin` exceeds a coordinate's error. */
export function areCurvesSeparate(a: Curve, b: Curve, floatMargin: number): boolean {
  if (a.kind === 'arc') return b.kind === 'line' && isClearOfCircle(b, a, floatMargin);
  if (b.kind === 'arc') return isClearOfCircle(a, b, floatMargin);
  return isClearOfLine(a, b, floatMargin) || isClearOfLine(b, a, floatMargin);
}

/** True when `side` lies wholly inside or outside the circle of `arc`. */
function isClearOfCircle({ start, end }: LineEdge, arc: ArcEdge, floatMargin: number): boolean {
  const radius = arc.radius.float;
  // The centre of a flat arc lies far outside the region, where floats are less accurate.
  const margin = floatMargin + RADIUS_MARGIN * radius;
  const startX = start.x.float - arc.center.x.float;
  const startY = start.y.float - arc.center.y.float;
  const endX = end.x.float - arc.center.x.float;
  const endY = end.y.float - arc.center.y.float;
  const startSquare = startX * startX + startY * startY;
  const endSquare = endX * endX + endY * endY;
  const innerSquare = radius > margin ? (radius - margin) * (radius - margin) : 0;
  if (startSquare < innerSquare && endSquare < innerSquare) return true;
  const outerSquare = (radius + margin) * (radius + margin);
  if (startSquare <= outerSquare || endSquare <= outerSquare) return false;
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const parameter = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  if (parameter <= 0 || parameter >= 1) return true;
  const footX = startX + parameter * deltaX;
  const footY = startY + parameter * deltaY;
  return footX * footX + footY * footY > outerSquare;
}

/** True when `side` lies wholly on one side of the line through `line`. */
function isClearOfLine(side: LineEdge, line: LineEdge, floatMargin: number): boolean {
  const startSign = estimateSide(side.start, line, floatMargin);
  return startSign !== 0 && startSign === estimateSide(side.end, line, floatMargin);
}

/** 1 on the left of the line, −1 on its right, and 0 where floats cannot tell. */
function estimateSide(point: RealPoint, { start, end }: LineEdge, floatMargin: number): number {
  const deltaX = end.x.float - start.x.float;
  const deltaY = end.y.float - start.y.float;
  const offsetX = point.x.float - start.x.float;
  const offsetY = point.y.float - start.y.float;
  const product = deltaX * offsetY - deltaY * offsetX;
  const size = abs(deltaX) + abs(deltaY) + abs(offsetX) + abs(offsetY) + floatMargin;
  if (abs(product) <= 2 * floatMargin * size) return 0;
  return product > 0 ? 1 : -1;
}
