import { getCyclicItem } from '../figures/cyclic-list';
import { getRealCrossProduct } from '../figures/real-vector';
import { isEquilateral, isRightAngle } from './polygon-outline';
import type { Corner } from './polygon-outline';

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

/** The most specific name of the simple polygon with `corners`. */
export function classifyPolygon(corners: readonly Corner[]): string {
  if (corners.length === 3) return classifyTriangle(corners);
  const name = POLYGON_NAMES.get(corners.length) ?? `${corners.length}-gon`;
  if (corners.some(({ isReflex }) => isReflex)) return `Concave ${name}`;
  if (corners.length === 4) return classifyConvexQuadrilateral(corners);
  return isRegular(corners) ? `Regular ${name}` : name.charAt(0).toUpperCase() + name.slice(1);
}

function isRegular(corners: readonly Corner[]): boolean {
  const { dotProduct } = getCyclicItem(corners, 0);
  return isEquilateral(corners) && corners.every((corner) => corner.dotProduct.equals(dotProduct));
}

function classifyTriangle(corners: readonly Corner[]): string {
  const lengthCount = new Set(corners.map(({ sideClass }) => sideClass)).size;
  if (lengthCount === 1) return 'Equilateral triangle';
  const isIsosceles = lengthCount === 2;
  if (corners.some(isRightAngle)) return isIsosceles ? 'Right isosceles triangle' : 'Right triangle';
  const isObtuse = corners.some(({ dotProduct }) => dotProduct.getSign() < 0);
  return `${isObtuse ? 'Obtuse' : 'Acute'} ${isIsosceles ? 'isosceles' : 'scalene'} triangle`;
}

function classifyConvexQuadrilateral(corners: readonly Corner[]): string {
  const areSidesEqual = (a: number, b: number): boolean =>
    getCyclicItem(corners, a).sideClass === getCyclicItem(corners, b).sideClass;
  const baseIndexes = [0, 1].filter((index) =>
    getRealCrossProduct(
      getCyclicItem(corners, index).side,
      getCyclicItem(corners, index + 2).side,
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
  if (isEquilateral(corners)) return hasRightAngle ? 'Square' : 'Rhombus';
  return hasRightAngle ? 'Rectangle' : 'Parallelogram';
}
