import type { ArcEdge, RealPoint } from '../figures/figure';
import { createLazy, memoizeByIdentity } from '../figures/memoize';
import { getRealSquaredDistance } from '../figures/real-vector';
import { createGivenVariable, deriveVariable, type Variable } from '../formulas/variable';
import { createSymbol } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';

/** Congruent arcs of a region's boundary that bulge the same way. */
export interface ArcGroup {
  readonly arc: ArcEdge;
  count: number;
}

/** The inputs of a formula for an arc. */
export type ArcInputs = Readonly<Record<'r' | 'θ', Variable>>;

/** Arcs whose sweeps differ by more degrees are not compared exactly. */
const MAX_SWEEP_DIFFERENCE = 1e-6;

const getSquaredChord = memoizeByIdentity(({ start, end }: ArcEdge) =>
  getRealSquaredDistance(start, end),
);

export function groupArcs(arcs: readonly ArcEdge[], isGroupedBySide: boolean): ArcGroup[] {
  const groups: (ArcGroup & { readonly sweep: number })[] = [];
  const getSweep = (arc: ArcEdge): number =>
    isGroupedBySide ? arc.sweepDegrees.float : Math.abs(arc.sweepDegrees.float);
  for (const arc of arcs) {
    const sweep = getSweep(arc);
    const group = groups.find(
      (other) =>
        Math.abs(other.sweep - sweep) < MAX_SWEEP_DIFFERENCE &&
        other.arc.radius.equals(arc.radius) &&
        getSquaredChord(other.arc).equals(getSquaredChord(arc)),
    );
    if (group) group.count++;
    else groups.push({ arc, count: 1, sweep });
  }
  return groups;
}

export function createRadiusVariable({ radius }: ArcEdge): Variable {
  return createGivenVariable(createSymbol('r'), 'length', radius);
}

export const getArcInputs = memoizeByIdentity((arc: ArcEdge): ArcInputs => {
  const r = createRadiusVariable(arc);
  const value = arc.sweepDegrees.abs();
  // A constant sweep is a part's own angle, or a multiple of 45° that the figure shows.
  if (value.operation === 'constant')
    return { r, θ: createGivenVariable(createSymbol('θ'), 'angle', value) };
  const symbol = createSymbol('θ');
  const getDerivation = createLazy(() =>
    deriveVariable({
      title: 'Find the central angle from the chord',
      symbol,
      dimension: 'angle',
      formula: value.float > 180 ? '360° − 2 arcsin(c/(2r))' : '2 arcsin(c/(2r))',
      inputs: { r, c: deriveLength(arc.start, arc.end, createSymbol('c'), 'Find the chord') },
    }),
  );
  // The sweep is the same angle, but it is exact at 15° and 75°, whose halves are not special.
  const θ: Variable = {
    kind: 'variable',
    symbol,
    dimension: 'angle',
    value,
    get source() {
      return getDerivation().source;
    },
  };
  return { r, θ };
});

/** A horizontal or vertical length is read off the figure, and any other is a hypotenuse. */
export function deriveLength(
  start: RealPoint,
  end: RealPoint,
  symbol: MathNode,
  title: string,
): Variable {
  const run = end.x.subtract(start.x).abs();
  const rise = end.y.subtract(start.y).abs();
  if (rise.isDisplayedAsZero()) return createGivenVariable(symbol, 'length', run);
  if (run.isDisplayedAsZero()) return createGivenVariable(symbol, 'length', rise);
  const inputs = {
    x: createGivenVariable(createSymbol('Δx'), 'length', run),
    y: createGivenVariable(createSymbol('Δy'), 'length', rise),
  };
  return deriveVariable({ title, symbol, dimension: 'length', formula: '√(x² + y²)', inputs });
}
