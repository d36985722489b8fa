import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import { isSemicircle } from '../figures/edges';
import type { Figure } from '../figures/figure';
import { createConstant, createSum, type Expression } from '../formulas/expression';
import { createKnownResult } from '../formulas/known-result';
import { createResultVariable, deriveVariable, type Variable } from '../formulas/variable';
import { createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { classifyPolygon } from '../polygons/classification';
import { getPolygonRing } from '../polygons/polygon-outline';
import type { KnownResult } from '../results/measurement';
import type { Region } from './combine-parts';
import type { ResolvedPart } from './part-outline';
import type { PartTerm } from './whole-parts';

export type RegionDimension = 'area' | 'length';

/** A named piece of a region's area or perimeter, which occurs `count` times. */
export interface Summand {
  readonly name: string;
  /** The quantity of the piece, such as "Area" or "Circumference". */
  readonly quantity: string;
  readonly result: KnownResult;
  readonly isSubtracted: boolean;
  readonly count: number;
}

export const EMPTY_REGION_TITLE = 'Nothing is left of the region';
const PART_KEYS = { area: ['area'], length: ['perimeter', 'circumference'] };

export function createSummand(
  name: string,
  variable: Variable,
  isSubtracted = false,
  count = 1,
): Summand {
  const quantity = variable.dimension === 'area' ? 'Area' : 'Length';
  return { name, quantity, result: createKnownResult(variable), isSubtracted, count };
}

/** Returns null when `terms` is null, or when one of the parts lacks the measurement. */
export function findPartSummands(
  parts: readonly ResolvedPart[],
  terms: readonly PartTerm[] | null,
  dimension: RegionDimension,
): Summand[] | null {
  const summands = terms?.map(({ partIndex, isSubtracted }): Summand | null => {
    const { figure } = getCyclicItem(parts, partIndex);
    const measurement = figure
      .getMeasurements()
      .find(({ key }) => PART_KEYS[dimension].includes(key));
    if (measurement?.result.status !== 'known') return null;
    const { label, result } = measurement;
    return { name: getPartName(figure), quantity: label, result, isSubtracted, count: 1 };
  });
  return summands?.every((summand) => summand !== null) ? mergeEqualSummands(summands) : null;
}

/** Four equal holes become one summand, which reads "4 · circle". */
function mergeEqualSummands(summands: readonly Summand[]): Summand[] {
  const merged: Summand[] = [];
  for (const summand of summands) {
    const index = merged.findIndex((other) => areInterchangeable(other, summand));
    const other = merged[index];
    if (other === undefined) merged.push(summand);
    else merged[index] = { ...other, count: other.count + 1 };
  }
  return merged;
}

function areInterchangeable(a: Summand, b: Summand): boolean {
  const { value } = a.result;
  return (
    a.name === b.name &&
    a.isSubtracted === b.isSubtracted &&
    !value.isApproximate &&
    !b.result.value.isApproximate &&
    value.equals(b.result.value)
  );
}

/** A hole's area is subtracted, but its perimeter is added. */
export function createEllipseSummands(
  { parts, ellipses }: Region,
  dimension: RegionDimension,
): Summand[] {
  const terms = ellipses.map(({ partIndex, isHole }) => ({
    partIndex,
    isSubtracted: isHole && dimension === 'area',
  }));
  const summands = findPartSummands(parts, terms, dimension);
  if (summands === null) throw new Error(`An ellipse has no known ${dimension} measurement.`);
  return summands;
}

/** The type of a curved shape is also its name. */
function getPartName({ shape, localGeometry, contours }: Figure): string {
  if (shape.label !== null) return shape.label;
  const ring = getPolygonRing(localGeometry);
  if (ring?.kind === 'simple') return classifyPolygon(localGeometry, ring).toLowerCase();
  return contours[0]?.edges.some(isSemicircle) ? 'semicircle' : shape.type;
}

/** Derives "square − circle". Each summand is a step whose own derivation can be expanded. */
export function deriveTotal(
  title: string,
  symbol: MathNode,
  dimension: RegionDimension,
  summands: readonly Summand[],
): KnownResult {
  const orderedSummands = [
    ...summands.filter(({ isSubtracted }) => !isSubtracted),
    ...summands.filter(({ isSubtracted }) => isSubtracted),
  ];
  const names = numberRepeatedNames(orderedSummands.map(({ name }) => name));
  const terms = orderedSummands.map(({ name, quantity, result, count }, index): Expression => {
    const uniqueName = getCyclicItem(names, index);
    const subject = uniqueName === name && name === name.toLowerCase() ? `the ${name}` : uniqueName;
    const variable = createResultVariable(
      createText(uniqueName),
      dimension,
      result,
      `${quantity} of ${subject}`,
    );
    if (count === 1) return variable;
    return { kind: 'product', factors: [createConstant(Real.fromInteger(count)), variable] };
  });
  const [firstTerm] = terms;
  const isSubtracted = orderedSummands.map((summand) => summand.isSubtracted);
  const total =
    terms.length > 1 ? createSum(terms, isSubtracted) : (firstTerm ?? createConstant(Real.ZERO));
  return {
    ...createKnownResult(
      deriveVariable({ title, symbol, dimension, formula: 'S', inputs: { S: total } }),
    ),
    isApproximation: summands.some(({ result }) => result.isApproximation),
  };
}

/** ["circle", "square", "circle"] becomes ["circle 1", "square", "circle 2"]. */
function numberRepeatedNames(names: readonly string[]): string[] {
  const counts = new Map<string, number>();
  return names.map((name) => {
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return names.indexOf(name) === names.lastIndexOf(name) ? name : `${name} ${count}`;
  });
}
