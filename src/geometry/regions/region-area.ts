import { getCyclicItem } from '../figures/cyclic-list';
import { isFullCircle, isSemicircle } from '../figures/edges';
import type { ArcEdge, RealPoint } from '../figures/figure';
import { getRealDotProduct, subtractRealPoints } from '../figures/real-vector';
import { MAX_WRITTEN_TERM_COUNT, type Inputs } from '../formulas/expression';
import { deriveVariable, type Variable } from '../formulas/variable';
import { createSymbol, createText } from '../notation/math-builders';
import { getMeasuredEdges, getUnnamedVertex } from '../polygons/measured-edge';
import { getRingShoelaceSum } from '../polygons/path-sums';
import {
  deriveLongShoelaceArea,
  deriveShoelaceArea,
  getShoelaceSum,
} from '../polygons/polygon-formulas';
import type { KnownResult } from '../results/measurement';
import { deriveLength, getArcInputs, groupArcs, type ArcGroup } from './arc-variables';
import { isRegionEmpty, type Region } from './combine-parts';
import { findCornerSectors } from './corner-sectors';
import { findRadialBoundary } from './radial-region';
import { getSweepSign, type Curve } from './part-outline';
import {
  EMPTY_REGION_TITLE,
  createEllipseSummands,
  createSummand,
  deriveTotal,
  findPartSummands,
  type Summand,
} from './summands';
import { findAreaTerms } from './whole-parts';

const AREA_SYMBOL = createText('Area');
const PIECES = {
  square: { title: 'Square the side', formula: 'a²' },
  rectangle: { title: 'Multiply the sides', formula: 'ab' },
  circle: { title: 'Use the area of a circle', formula: 'πr²' },
  semicircle: { title: 'Take half of the circle', formula: 'πr²/2' },
  sector: { title: 'Take the angle’s share of the circle’s area', formula: 'θ/360° · πr²' },
  segment: {
    title: 'Subtract the triangle from the sector',
    formula: 'θ/360° · πr² − r² sin(θ)/2',
  },
};

/** Uses whole parts or sectors where it can, and otherwise polygons and circular segments. */
export function deriveRegionArea(region: Region): KnownResult {
  const partSummands = findPartSummands(region.parts, findAreaTerms(region), 'area');
  const summands = partSummands ?? subtractCornerSectors(region) ?? splitIntoPieces(region);
  const isSplitAtChords = partSummands === null && summands.some(({ name }) => name === 'segment');
  const title = isRegionEmpty(region)
    ? EMPTY_REGION_TITLE
    : getStepTitle(summands, isSplitAtChords);
  return deriveTotal(title, AREA_SYMBOL, 'area', summands);
}

function getStepTitle(summands: readonly Summand[], isSplitAtChords: boolean): string {
  if (summands.length === 1 && summands[0]?.count === 1) return 'This is the whole region';
  if (isSplitAtChords) return 'Split the region along the chords of its arcs';
  const subtractedCount = summands.filter(({ isSubtracted }) => isSubtracted).length;
  if (subtractedCount === 0) return 'Add the areas';
  return subtractedCount === summands.length - 1
    ? 'Subtract the areas'
    : 'Add and subtract the areas';
}

/** "triangle − sectors", where only the corners of the first part are cut off. */
function subtractCornerSectors(region: Region): Summand[] | null {
  const sectors = findCornerSectors(region);
  const polygon =
    sectors && findPartSummands(region.parts, [{ partIndex: 0, isSubtracted: false }], 'area');
  if (!sectors || !polygon) return null;
  if (sectors.joinedInputs) {
    return [
      ...polygon,
      createSummand('sectors', derivePiece('sector', sectors.joinedInputs), true),
    ];
  }
  const groups = groupArcs(sectors.arcs, true);
  return [...polygon, ...groups.map((group) => createArcSummand(group, 'sector'))];
}

function splitIntoPieces(region: Region): Summand[] {
  const radialBoundary = findRadialBoundary(region);
  const arcGroups = groupArcs(radialBoundary?.arcs ?? region.arcs, true);
  return [
    ...(radialBoundary ? [] : region.loops.flatMap(createPolygonSummands)),
    ...arcGroups.map((group) => createArcSummand(group, radialBoundary ? 'sector' : 'segment')),
    ...createEllipseSummands(region, 'area'),
  ];
}

/** The polygon that remains when each arc of `loop` is replaced by its chord, if it has an area. */
function createPolygonSummands(loop: readonly Curve[]): Summand[] {
  const points = loop.map(({ start }) => start);
  if (points.length > MAX_WRITTEN_TERM_COUNT) {
    const sum = getRingShoelaceSum(points);
    const sign = sum.getSign();
    return sign === 0 ? [] : [createSummand('polygon', deriveLongShoelaceArea(sum), sign < 0)];
  }
  const edges = getMeasuredEdges(points.map(getUnnamedVertex));
  const winding = points.length < 3 ? 0 : getShoelaceSum(edges).getSign();
  if (winding === 0) return [];
  if (isRectangle(points)) return [createRectangleSummand(points, winding < 0)];
  const area = deriveShoelaceArea(edges);
  return [createSummand(points.length === 3 ? 'triangle' : 'polygon', area, winding < 0)];
}

function isRectangle(points: readonly RealPoint[]): boolean {
  const getSide = (index: number): RealPoint =>
    subtractRealPoints(getCyclicItem(points, index + 1), getCyclicItem(points, index));
  return (
    points.length === 4 &&
    points.every((_, index) => getRealDotProduct(getSide(index), getSide(index + 1)).isZero())
  );
}

function createRectangleSummand(points: readonly RealPoint[], isSubtracted: boolean): Summand {
  const deriveSide = (index: number, symbol: string): Variable =>
    deriveLength(
      getCyclicItem(points, index),
      getCyclicItem(points, index + 1),
      createSymbol(symbol),
      'Find a side',
    );
  const inputs = { a: deriveSide(0, 'a'), b: deriveSide(1, 'b') };
  const name = inputs.a.value.subtract(inputs.b.value).isDisplayedAsZero() ? 'square' : 'rectangle';
  return createSummand(name, derivePiece(name, inputs), isSubtracted);
}

function derivePiece(name: keyof typeof PIECES, inputs: Inputs): Variable {
  return deriveVariable({ ...PIECES[name], symbol: AREA_SYMBOL, dimension: 'area', inputs });
}

function getArcPieceName(arc: ArcEdge, piece: 'sector' | 'segment'): keyof typeof PIECES {
  if (isFullCircle(arc)) return 'circle';
  return isSemicircle(arc) ? 'semicircle' : piece;
}

/** A counterclockwise arc bulges out of the region, and a clockwise one cuts into it. */
function createArcSummand({ arc, count }: ArcGroup, piece: 'sector' | 'segment'): Summand {
  const name = getArcPieceName(arc, piece);
  return createSummand(name, derivePiece(name, getArcInputs(arc)), getSweepSign(arc) < 0, count);
}
