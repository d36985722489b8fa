import type { PointVariables } from '../coordinates/point-formulas';
import { createPointVariables, deriveDistance } from '../coordinates/point-formulas';
import { getCyclicItem } from '../figures/cyclic-list';
import type { RealPoint, Vertex } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { deriveVariable } from '../formulas/variable';
import type { Inputs } from '../formulas/expression';
import type { Variable } from '../formulas/variable';
import type { OverlayKey } from '../model/shape';
import { createSymbol } from '../notation/math-builders';

export const TRIANGLE_CENTERS = [
  { name: 'G', label: 'Centroid', overlayKeys: ['medians'] },
  { name: 'H', label: 'Orthocentre', overlayKeys: ['altitudes'] },
  { name: 'I', label: 'Incentre', overlayKeys: ['angleBisectors', 'incircle'] },
  { name: 'O', label: 'Circumcentre', overlayKeys: ['perpBisectors', 'circumcircle'] },
] as const satisfies readonly { name: string; label: string; overlayKeys: OverlayKey[] }[];

export type CenterName = (typeof TRIANGLE_CENTERS)[number]['name'];

export interface DerivedPoint {
  readonly x: Variable;
  readonly y: Variable;
}

export function toRealPoint({ x, y }: DerivedPoint): RealPoint {
  return { x: x.value, y: y.value };
}

/** Derives each centre of the triangle with the three `vertices` when it is first requested. */
export function deriveTriangleCenters(
  vertices: readonly Vertex[],
): Record<CenterName, () => DerivedPoint> {
  const points = vertices.map(createPointVariables);
  const getCircumcenter = createLazy(() => deriveCircumcenter(points));
  return {
    G: createLazy(() => deriveBothAxes('G', points, 'Average the vertices', '(u + v + w)/3', {})),
    H: createLazy(() =>
      deriveBothAxes('H', points, 'Use the Euler line through O and H', 'u + v + w − 2o', {
        x: { o: getCircumcenter().x },
        y: { o: getCircumcenter().y },
      }),
    ),
    I: createLazy(() => deriveIncenter(points)),
    O: getCircumcenter,
  };
}

/** In `formula`, the names u, v and w are the three vertices' coordinates on one axis. */
function deriveBothAxes(
  name: CenterName,
  points: readonly PointVariables[],
  title: string,
  formula: string,
  axisInputs: { readonly x?: Inputs; readonly y?: Inputs },
): DerivedPoint {
  const deriveAxis = (axis: 'x' | 'y'): Variable =>
    deriveVariable({
      title,
      symbol: createSymbol(axis, name),
      dimension: 'length',
      formula,
      inputs: {
        u: points[0]?.[axis],
        v: points[1]?.[axis],
        w: points[2]?.[axis],
        ...axisInputs[axis],
      },
    });
  return { x: deriveAxis('x'), y: deriveAxis('y') };
}

function deriveIncenter(points: readonly PointVariables[]): DerivedPoint {
  const [a, b, c] = points.map((_, index) =>
    deriveDistance(getCyclicItem(points, index + 1), getCyclicItem(points, index + 2)),
  );
  return deriveBothAxes(
    'I',
    points,
    'Weight each vertex by the opposite side',
    '(a · u + b · v + c · w)/(a + b + c)',
    { x: { a, b, c }, y: { a, b, c } },
  );
}

/** The formulas are relative to the first vertex, which keeps them accurate far from the origin. */
function deriveCircumcenter(points: readonly PointVariables[]): DerivedPoint {
  const [first, second, third] = points;
  const coordinates = {
    x_1: first?.x,
    y_1: first?.y,
    x_2: second?.x,
    y_2: second?.y,
    x_3: third?.x,
    y_3: third?.y,
  };
  const determinant = deriveVariable({
    title: 'Find the determinant of the two perpendicular bisectors’ equations',
    symbol: createSymbol('k'),
    dimension: 'area',
    formula: '2((x_2 − x_1)(y_3 − y_1) − (y_2 − y_1)(x_3 − x_1))',
    inputs: coordinates,
  });
  const [b, c] = [1, 2].map((index) =>
    deriveDistance(getCyclicItem(points, 0), getCyclicItem(points, index)),
  );
  const deriveAxis = (axis: 'x' | 'y', formula: string): Variable =>
    deriveVariable({
      title: `Solve the equations for ${axis}`,
      symbol: createSymbol(axis, 'O'),
      dimension: 'length',
      formula,
      inputs: { ...coordinates, b, c, k: determinant },
    });
  return {
    x: deriveAxis('x', 'x_1 + (b²(y_3 − y_1) − c²(y_2 − y_1))/k'),
    y: deriveAxis('y', 'y_1 + (c²(x_2 − x_1) − b²(x_3 − x_1))/k'),
  };
}
