import type { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { ShapeGeometry } from '../figures/figure';
import { getRealCrossProduct } from '../figures/real-vector';
import { capitalizeText } from '../format/capitalization';
import {
  compareToRightAngle,
  getCornerDotProduct,
  getCorners,
  getSideClasses,
  getSideVector,
  getSquaredSideLength,
} from './polygon-outline';
import type { Corner } from './polygon-outline';
import type { SimpleRing } from './polygon-ring';

const POLYGON_NAMES = new Map([
  [4, 'quadrilateral'],
  [5, 'pentagon'],
  [6, 'hexagon'],
  [7, 'heptagon'],
  [8, 'octagon'],
  [9, 'nonagon'],
  [10, 'decagon'],
  [11, 'hendecagon'],
  [12, 'dodecagon'],
]);

/** The most specific name of the polygon `geometry`, whose ring is `ring`. */
export function classifyPolygon(geometry: ShapeGeometry, ring: SimpleRing): string {
  let cornerCount = 0;
  let isConcave = false;
  for (const { turn } of ring.vertices) {
    if (turn !== 0) cornerCount++;
    if (turn === -ring.winding) isConcave = true;
  }
  if (cornerCount === 3) return classifyTriangle(geometry);
  const name = POLYGON_NAMES.get(cornerCount) ?? `${cornerCount}-gon`;
  if (isConcave) return `Concave ${name}`;
  const corners = getCorners(geometry);
  if (corners.length === 4) return classifyConvexQuadrilateral(geometry);
  return isRegular(corners) ? `Regular ${name}` : capitalizeText(name);
}

function isRegular(corners: readonly Corner[]): boolean {
  return isUniform(corners, getSquaredSideLength) && isUniform(corners, getCornerDotProduct);
}

function isUniform(corners: readonly Corner[], measure: (corner: Corner) => Real): boolean {
  const firstValue = measure(getCyclicItem(corners, 0));
  return corners.slice(1).every((corner) => measure(corner).equals(firstValue));
}

function isRightAngle(corner: Corner): boolean {
  return compareToRightAngle(corner) === 0;
}

function classifyTriangle(geometry: ShapeGeometry): string {
  const corners = getCorners(geometry);
  const lengthCount = new Set(getSideClasses(geometry)).size;
  if (lengthCount === 1) return 'Equilateral triangle';
  const isIsosceles = lengthCount === 2;
  if (corners.some(isRightAngle))
    return isIsosceles ? 'Right isosceles triangle' : 'Right triangle';
  const isObtuse = corners.some((corner) => compareToRightAngle(corner) > 0);
  return `${isObtuse ? 'Obtuse' : 'Acute'} ${isIsosceles ? 'isosceles' : 'scalene'} triangle`;
}

function classifyConvexQuadrilateral(geometry: ShapeGeometry): string {
  const corners = getCorners(geometry);
  const sideClasses = getSideClasses(geometry);
  const areSidesEqual = (a: number, b: number): boolean =>
    getCyclicItem(sideClasses, a) === getCyclicItem(sideClasses, b);
  const baseIndexes = [0, 1].filter((index) =>
    getRealCrossProduct(
      getSideVector(getCyclicItem(corners, index)),
      getSideVector(getCyclicItem(corners, index + 2)),
    ).isZero(),
  );
  const hasRightAngle = corners.some(isRightAngle);
  const [baseIndex] = baseIndexes;
  if (baseIndex === undefined) {
    const isKite = [0, 1].some(
      (index) => areSidesEqual(index, index + 1) && areSidesEqual(index + 2, index + 3),
    );
    return isKite ? 'Kite' : 'Quadrilateral';
  }
  if (baseIndexes.length === 1) {
    if (hasRightAngle) return 'Right trapezoid';
    return areSidesEqual(baseIndex + 1, baseIndex + 3) ? 'Isosceles trapezoid' : 'Trapezoid';
  }
  if (areSidesEqual(0, 1)) return hasRightAngle ? 'Square' : 'Rhombus';
  return hasRightAngle ? 'Rectangle' : 'Parallelogram';
}
