import { getCyclicItem } from '../figures/cyclic-list';
import type { ArcEdge, RealPoint, Vertex } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import { getRealDotProduct, subtractRealPoints } from '../figures/real-vector';
import { deriveVariable, type Variable } from '../formulas/variable';
import { createSymbol, createText } from '../notation/math-builders';
import { getMeasuredEdges } from '../polygons/measured-edge';
import { deriveShoelaceArea } from '../polygons/polygon-formulas';
import {
  deriveLength,
  getArcInputs,
  groupArcs,
  isSemicircle,
  type ArcGroup,
} from './arc-variables';
import { isRegionEmpty, type Region } from './combine-parts';
import { isFullCircle } from './intersections';
import { getPolygonWinding, getSweepSign, type Curve } from './part-outline';
import {
  createEllipseSummands,
  createSummand,
  deriveTotal,
  findPartSummands,
  type Summand,
} from './summands';
import { findAreaTerms } from './whole-parts';

const AREA_SYMBOL = createText('Area');
const ARC_PIECES = {
  circle: { title: 'Use the area of a circle', formula: 'πr²' },
  semicircle: { title: 'Take half of the circle', formula: 'πr²/2' },
  segment: {
    title: 'Subtract the triangle from the sector',
    formula: 'θ/360° · πr² − r² sin(θ)/2',
  },
};

/** Stable identities let a drag reuse the terms of the sides that did not move. */
const getUnnamedVertex = memoizeByIdentity((position: RealPoint): Vertex => ({
  name: '',
  position,
}));

/** Adds and subtracts whole parts where it can, and otherwise polygons and circular segments. */
export function deriveRegionArea(region: Region): Variable {
  const partSummands = findPartSummands(region.parts, findAreaTerms(region), 'area');
  const summands = partSummands ?? splitAtChords(region);
  return deriveTotal(
    getTitle(region, summands, partSummands !== null),
    AREA_SYMBOL,
    'area',
    summands,
  );
}

function getTitle(region: Region, summands: readonly Summand[], hasWholeParts: boolean): string {
  if (isRegionEmpty(region)) return 'Nothing is left of the region';
  const [first] = summands;
  if (summands.length === 1 && first?.count === 1) return 'This is the whole region';
  if (!hasWholeParts && region.loops.some((loop) => loop.some(({ kind }) => kind === 'arc'))) {
    return 'Split the region along the chords of its arcs';
  }
  const subtractedCount = summands.filter(({ isSubtracted }) => isSubtracted).length;
  if (subtractedCount === 0) return 'Add the areas';
  return subtractedCount === summands.length - 1
    ? 'Subtract the areas'
    : 'Add and subtract the areas';
}

function splitAtChords(region: Region): Summand[] {
  return [
    ...region.loops.flatMap(createPolygonSummands),
    ...groupArcs(region, true).map(createArcSummand),
    ...createEllipseSummands(region, 'area'),
  ];
}

/** The polygon that remains when each arc of `loop` is replaced by its chord, if it has an area. */
function createPolygonSummands(loop: readonly Curve[]): Summand[] {
  const points = loop.map(({ start }) => start);
  const winding = points.length < 3 ? 0 : getPolygonWinding(points);
  if (winding === 0) return [];
  if (isRectangle(points))
    return [createSummand('rectangle', deriveRectangleArea(points), winding < 0)];
  const area = deriveShoelaceArea(getMeasuredEdges(points.map(getUnnamedVertex)));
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

function deriveRectangleArea(points: readonly RealPoint[]): Variable {
  const deriveSide = (index: number, symbol: string): Variable =>
    deriveLength(
      getCyclicItem(points, index),
      getCyclicItem(points, index + 1),
      createSymbol(symbol),
      'Find a side',
    );
  return deriveVariable({
    title: 'Multiply the sides',
    symbol: AREA_SYMBOL,
    dimension: 'area',
    formula: 'ab',
    inputs: { a: deriveSide(0, 'a'), b: deriveSide(1, 'b') },
  });
}

function getArcPieceName(arc: ArcEdge): keyof typeof ARC_PIECES {
  if (isFullCircle(arc)) return 'circle';
  return isSemicircle(arc) ? 'semicircle' : 'segment';
}

/** A counterclockwise arc bulges out of the polygon, and a clockwise one cuts into it. */
function createArcSummand({ arc, count }: ArcGroup): Summand {
  const name = getArcPieceName(arc);
  const area = deriveVariable({
    ...ARC_PIECES[name],
    symbol: AREA_SYMBOL,
    dimension: 'area',
    inputs: getArcInputs(arc),
  });
  return createSummand(name, area, getSweepSign(arc) < 0, count);
}
