import { isFullCircle } from '../figures/edges';
import type { LineEdge } from '../figures/figure';
import { createSum } from '../formulas/expression';
import { createGivenVariable, deriveVariable, type Variable } from '../formulas/variable';
import { createSymbol } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { getMeasuredEdge, getUnnamedVertex } from '../polygons/measured-edge';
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
import { listArcs, listSides } from './part-outline';
import { findRadialBoundary } from './radial-region';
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
  const curves = region.loops.flat();
  const radialBoundary = findRadialBoundary(region);
  const sideLengths =
    radialBoundary?.sideLengths.map((length, index) =>
      createGivenVariable(createSideSymbol(index), 'length', length),
    ) ?? deriveSideLengths(listSides(curves));
  const joinedInputs = findCornerSectors(region)?.joinedInputs;
  const arcSummands = joinedInputs
    ? [createSummand('arcs', deriveArcLength(joinedInputs, false))]
    : groupArcs(radialBoundary?.arcs ?? listArcs(curves), false).map(createArcSummand);
  return [
    ...(sideLengths.length > 0 ? [createSidesSummand(sideLengths)] : []),
    ...arcSummands,
    ...createEllipseSummands(region, 'length'),
  ];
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

function createSidesSummand(lengths: readonly Variable[]): Summand {
  const [firstLength] = lengths;
  if (firstLength && lengths.length === 1) return createSummand('straight side', firstLength);
  const total = deriveVariable({
    title: 'Add the straight sides',
    symbol: LENGTH_SYMBOL,
    dimension: 'length',
    formula: 'S',
    inputs: { S: createSum(lengths) },
    generalForm: null,
  });
  return createSummand('straight sides', total);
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
