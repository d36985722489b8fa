import type { LineEdge } from '../figures/figure';
import { createSum } from '../formulas/expression';
import { createGivenVariable, deriveVariable, type Variable } from '../formulas/variable';
import { createSymbol } from '../notation/math-builders';
import { deriveLength, getArcInputs, groupArcs, type ArcGroup } from './arc-variables';
import { isRegionEmpty, type Region } from './combine-parts';
import { isFullCircle } from './intersections';
import {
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
export function deriveRegionPerimeter(region: Region): Variable {
  const summands =
    findPartSummands(region.parts, findPerimeterTerms(region), 'length') ??
    listBoundaryPieces(region);
  const title = isRegionEmpty(region)
    ? 'Nothing is left of the region'
    : 'Add up the whole boundary';
  return deriveTotal(title, createSymbol('P'), 'length', summands);
}

function listBoundaryPieces(region: Region): Summand[] {
  const sides = region.loops.flat().filter((curve) => curve.kind === 'line');
  return [
    ...(sides.length > 0 ? [createSidesSummand(sides)] : []),
    ...groupArcs(region, false).map(createArcSummand),
    ...createEllipseSummands(region, 'length'),
  ];
}

function createSidesSummand(sides: readonly LineEdge[]): Summand {
  const lengths = sides.map(({ start, end }, index) => {
    const symbol = createSymbol('s', String(index + 1));
    const length = deriveLength(start, end, symbol, 'Find a slanted side');
    return sides.length > MAX_DERIVED_SIDE_COUNT
      ? createGivenVariable(symbol, 'length', length.value)
      : length;
  });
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
  const length = deriveVariable({
    title: isCircle
      ? 'Use the circumference of a circle'
      : 'Take the arc’s share of the circumference',
    symbol: LENGTH_SYMBOL,
    dimension: 'length',
    formula: isCircle ? '2πr' : 'θ/360° · 2πr',
    inputs: getArcInputs(arc),
  });
  return createSummand(isCircle ? 'circle' : 'arc', length, false, count);
}
