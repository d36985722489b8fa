import { Real } from '../exact/real';
import type { ArcEdge, EllipseEdge, Figure } from '../figures/figure';
import { countQuarterTurns } from '../figures/transform';
import {
  createFraction,
  createNumber,
  createSquare,
  createSymbol,
  joinNodes,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import type { Equation } from './composite-rows';
import { appendSignedTerm } from './equation-terms';
import type { ValueFormatter } from './value-format';

/** The equation of a circle, or of an ellipse whose axes are parallel to the coordinate axes. */
export function findConicEquation(figure: Figure): Equation | null {
  const { contours, isExample } = figure.localGeometry;
  const [contour] = contours;
  if (isExample || contours.length > 1 || !contour?.isClosed || contour.edges.length > 1)
    return null;
  const edge = figure.contours[0]?.edges[0];
  if (edge?.kind === 'arc') return createCircleEquation(edge);
  return edge?.kind === 'ellipse' ? createEllipseEquation(edge) : null;
}

function createCircleEquation({ center, radius }: ArcEdge): Equation {
  return {
    title: 'Write (x − h)² + (y − k)² = r² for the centre (h, k)',
    buildSides: (formatValue) => [
      joinNodes(
        [
          createSquaredOffset('x', center.x, formatValue),
          createSquaredOffset('y', center.y, formatValue),
        ],
        '+',
      ),
      formatValue(radius.square()),
    ],
  };
}

function createEllipseEquation(ellipse: EllipseEdge): Equation | null {
  const { center, semiAxisX, semiAxisY, rotationDegrees } = ellipse;
  const quarterTurnCount = countQuarterTurns(rotationDegrees);
  if (quarterTurnCount === null) return null;
  const semiAxes =
    quarterTurnCount % 2 === 0 ? { x: semiAxisX, y: semiAxisY } : { x: semiAxisY, y: semiAxisX };
  const buildTerm = (axis: 'x' | 'y', formatValue: ValueFormatter): MathNode => {
    const numerator = createSquaredOffset(axis, center[axis], formatValue);
    const divisor = semiAxes[axis].square();
    return divisor.equals(Real.ONE) ? numerator : createFraction(numerator, formatValue(divisor));
  };
  return {
    title: 'Divide each squared offset from the centre by the squared semi-axis along it',
    buildSides: (formatValue) => [
      joinNodes([buildTerm('x', formatValue), buildTerm('y', formatValue)], '+'),
      createNumber('1'),
    ],
  };
}

function createSquaredOffset(
  axis: string,
  coordinate: Real,
  formatValue: ValueFormatter,
): MathNode {
  return createSquare(appendSignedTerm(createSymbol(axis), coordinate.negate(), formatValue));
}
