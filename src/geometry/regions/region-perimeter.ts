import { Real } from '../exact/real';
import { isFullCircle } from '../figures/edges';
import type { LineEdge, RealPoint } from '../figures/figure';
import { MAX_WRITTEN_TERM_COUNT, createSum } from '../formulas/expression';
import { createKnownResult } from '../formulas/known-result';
import { createGivenVariable, deriveVariable, type Variable } from '../formulas/variable';
import { createSymbol } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { getMeasuredEdge, getUnnamedVertex } from '../polygons/measured-edge';
import { getPathLength } from '../polygons/path-sums';
import { createDeferredResult } from '../results/deferred-result';
import type { KnownResult } from '../results/measurement';
import {
  deriveLength,
  getArcInputs,
  groupArcs,
  type ArcGroup,
  type ArcInputs,
} from './arc-variables';
import { isRegionEmpty, type Region } from './combine-parts';
import { findCornerSectors } from './corner-sectors';
import { findRadialBoundary, type RadialBoundary } from './radial-region';
import {
  EMPTY_REGION_TITLE,
  createEllipseSummands,
  createSummand,
  deriveTotal,
  findPartSummands,
  type Summand,
} from './summands';
import { findPerimeterTerms } from './whole-parts';

/** With more straight sides, their lengths are added without a derivation of each. */
const MAX_DERIVED_SIDE_COUNT = 12;
const LENGTH_SYMBOL = createSymbol('L');

/** The length of the whole boundary, that of the holes included. */
export function deriveRegionPerimeter(region: Region): KnownResult {
  const summands =
    findPartSummands(region.parts, findPerimeterTerms(region), 'length') ??
    listBoundaryPieces(region);
  const title = isRegionEmpty(region) ? EMPTY_REGION_TITLE : 'Add up the whole boundary';
  return deriveTotal(title, createSymbol('P'), 'length', summands);
}

function listBoundaryPieces(region: Region): Summand[] {
  const radialBoundary = findRadialBoundary(region);
  const joinedInputs = findCornerSectors(region)?.joinedInputs;
  const arcSummands = joinedInputs
    ? [createSummand('arcs', deriveArcLength(joinedInputs, false))]
    : groupArcs(radialBoundary?.arcs ?? region.arcs, false).map(createArcSummand);
  return [
    ...(region.sides.length > 0 ? [measureSides(region.sides, radialBoundary)] : []),
    ...arcSummands,
    ...createEllipseSummands(region, 'length'),
  ];
}

function measureSides(sides: readonly LineEdge[], radialBoundary: RadialBoundary | null): Summand {
  if (radialBoundary === null && sides.length > MAX_WRITTEN_TERM_COUNT) {
    const value = Real.sum(joinIntoPaths(sides).map(getPathLength));
    const result = createDeferredResult(value, () =>
      createKnownResult({ ...deriveSideSum(deriveSideLengths(sides)), value }),
    );
    return { name: 'straight sides', quantity: 'Length', result, isSubtracted: false, count: 1 };
  }
  const lengths =
    radialBoundary?.sideLengths.map((length, index) =>
      createGivenVariable(createSideSymbol(index), 'length', length),
    ) ?? deriveSideLengths(sides);
  const [firstLength] = lengths;
  return firstLength && lengths.length === 1
    ? createSummand('straight side', firstLength)
    : createSummand('straight sides', deriveSideSum(lengths));
}

/** The points of each stretch of sides that start where the previous one ends. */
function joinIntoPaths(sides: readonly LineEdge[]): RealPoint[][] {
  const starts = sides.map(({ start }) => start);
  const paths: RealPoint[][] = [];
  let startIndex = 0;
  let nextIndex = 0;
  for (const { end } of sides) {
    nextIndex++;
    if (end === starts[nextIndex]) continue;
    paths.push(starts.slice(startIndex, nextIndex).concat(end));
    startIndex = nextIndex;
  }
  return paths;
}

function createSideSymbol(index: number): MathNode {
  return createSymbol('s', String(index + 1));
}

function deriveSideLengths(sides: readonly LineEdge[]): Variable[] {
  return sides.map(({ start, end }, index) =>
    sides.length > MAX_DERIVED_SIDE_COUNT
      ? createGivenVariable(
          createSideSymbol(index),
          'length',
          getMeasuredEdge(getUnnamedVertex(start), getUnnamedVertex(end)).length,
        )
      : deriveLength(start, end, createSideSymbol(index), 'Find a slanted side'),
  );
}

function deriveSideSum(lengths: readonly Variable[]): Variable {
  return deriveVariable({
    title: 'Add the straight sides',
    symbol: LENGTH_SYMBOL,
    dimension: 'length',
    formula: 'S',
    inputs: { S: createSum(lengths) },
    generalForm: null,
  });
}

function createArcSummand({ arc, count }: ArcGroup): Summand {
  const isCircle = isFullCircle(arc);
  const length = deriveArcLength(getArcInputs(arc), isCircle);
  return createSummand(isCircle ? 'circle' : 'arc', length, false, count);
}

function deriveArcLength(inputs: ArcInputs, isCircle: boolean): Variable {
  return deriveVariable({
    title: isCircle
      ? 'Use the circumference of a circle'
      : 'Take the arc’s share of the circumference',
    symbol: LENGTH_SYMBOL,
    dimension: 'length',
    formula: isCircle ? '2πr' : 'θ/360° · 2πr',
    inputs,
  });
}
