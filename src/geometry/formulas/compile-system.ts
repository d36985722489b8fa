import { memoizeByIdentity } from '../figures/memoize';
import { parseCondition } from './condition';
import type { Condition } from './condition';
import { listNames } from './expression';
import type { Expression } from './expression';
import type { Formula } from './formula';
import { parseFormula } from './parse-formula';
import type {
  Constraint,
  EquationSystem,
  Intermediate,
  Quantity,
  ShapeParameters,
  ValueRange,
} from './shape-parameters';
import { CONVEX_ANGLE_RANGE, POSITIVE_RANGE } from './value-ranges';

/** A quantity or intermediate. Sets of unknowns are bit masks, so a system has at most 31. */
export interface Unknown extends Intermediate {
  readonly bit: number;
  /** Null for an intermediate, which may have any sign. */
  readonly range: ValueRange | null;
}

export interface CompiledFormula {
  readonly definition: Formula;
  /** The position among the system's formulas. */
  readonly index: number;
  readonly target: Unknown;
  /** One per solution. */
  readonly expressions: readonly Expression[];
  readonly condition: Condition | null;
  /** The unknowns in `expressions` and `condition`. */
  readonly required: readonly Unknown[];
  readonly requiredMask: number;
  /** The angles in `expressions`. */
  readonly angleMask: number;
}

interface CompiledConstraint {
  readonly condition: Condition;
  readonly when: Condition | null;
  readonly required: readonly Unknown[];
  readonly requiredMask: number;
  readonly message: string;
}

/** A shape type or variant, prepared for `propagateGivens`. */
export interface CompiledSystem {
  readonly parameters: ShapeParameters;
  readonly equations: EquationSystem;
  readonly unknowns: readonly Unknown[];
  readonly formulas: readonly CompiledFormula[];
  readonly constraints: readonly CompiledConstraint[];
  readonly definingQuantities: readonly Quantity[];
}

const getSystemsByVariant = memoizeByIdentity<ShapeParameters, Map<EquationSystem, CompiledSystem>>(
  () => new Map(),
);

/** An unknown `variantKey` selects the general type. */
export function getSystem(parameters: ShapeParameters, variantKey: string | null): CompiledSystem {
  const equations = parameters.variants.find(({ key }) => key === variantKey) ?? parameters;
  const systems = getSystemsByVariant(parameters);
  let system = systems.get(equations);
  if (!system) {
    system = compileSystem(parameters, equations);
    systems.set(equations, system);
  }
  return system;
}

export function getQuantity(parameters: ShapeParameters, key: string): Quantity {
  const quantity = parameters.quantities.find((candidate) => candidate.key === key);
  if (!quantity) throw new Error(`A ${parameters.noun} has no quantity with the key "${key}"`);
  return quantity;
}

export function getRange({ range, dimension }: Quantity): ValueRange {
  return range ?? (dimension === 'angle' ? CONVEX_ANGLE_RANGE : POSITIVE_RANGE);
}

function compileSystem(parameters: ShapeParameters, equations: EquationSystem): CompiledSystem {
  const unknowns: Unknown[] = [
    ...parameters.quantities.map((quantity) => ({ ...quantity, range: getRange(quantity) })),
    ...parameters.intermediates.map((intermediate) => ({ ...intermediate, range: null })),
  ].map(({ symbol, dimension, range }, index) => ({ symbol, dimension, range, bit: 1 << index }));
  const variantFormulas = equations === parameters ? [] : equations.formulas;
  return {
    parameters,
    equations,
    unknowns,
    formulas: [...variantFormulas, ...parameters.formulas].map((formula, index) =>
      compileFormula(formula, index, unknowns),
    ),
    constraints: parameters.constraints.map((constraint) =>
      compileConstraint(constraint, unknowns),
    ),
    definingQuantities: equations.definingKeys.map((key) => getQuantity(parameters, key)),
  };
}

function compileFormula(
  definition: Formula,
  index: number,
  unknowns: readonly Unknown[],
): CompiledFormula {
  const { equation, secondEquation, when } = definition;
  const equations = equation.includes('±')
    ? [equation.replace('±', '+'), equation.replace('±', '−')]
    : [equation, ...(secondEquation ? [secondEquation] : [])];
  const symbol = equation.slice(0, equation.indexOf(' '));
  const expressions = equations.map((text) => parseFormula(text.slice(`${symbol} = `.length)));
  const condition = when ? parseCondition(when) : null;
  const inputs = findUnknowns(listNames(expressions), unknowns);
  const required = [...findUnknowns(condition?.symbols ?? [], unknowns), ...inputs];
  return {
    definition,
    index,
    target: findUnknown(symbol, unknowns),
    expressions,
    condition,
    required,
    requiredMask: getMask(required),
    angleMask: getMask(inputs.filter(({ dimension }) => dimension === 'angle')),
  };
}

function compileConstraint(
  constraint: Constraint,
  unknowns: readonly Unknown[],
): CompiledConstraint {
  const condition = parseCondition(constraint.condition);
  const when = constraint.when ? parseCondition(constraint.when) : null;
  const required = findUnknowns([...condition.symbols, ...(when?.symbols ?? [])], unknowns);
  return {
    condition,
    when,
    required,
    requiredMask: getMask(required),
    message: constraint.message,
  };
}

function findUnknowns(symbols: readonly string[], unknowns: readonly Unknown[]): Unknown[] {
  return symbols.map((symbol) => findUnknown(symbol, unknowns));
}

function findUnknown(symbol: string, unknowns: readonly Unknown[]): Unknown {
  const unknown = unknowns.find((candidate) => candidate.symbol === symbol);
  if (!unknown) throw new Error(`A formula uses the undeclared symbol "${symbol}"`);
  return unknown;
}

function getMask(unknowns: readonly Unknown[]): number {
  return unknowns.reduce((mask, { bit }) => mask | bit, 0);
}
