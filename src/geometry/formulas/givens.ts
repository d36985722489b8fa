import { Real } from '../exact/real';
import { parseStoredValue } from '../input/stored-value';
import { MAX_LENGTH } from '../model/limits';
import type { StoredValue } from '../model/shape';
import { getRange } from './compile-system';
import type { Problem } from './propagation';
import type { Quantity } from './shape-parameters';
import { createGivenVariable } from './variable';
import type { Variable, Variables } from './variable';

const MAX_TYPED_LENGTH = Real.fromInteger(MAX_LENGTH);

export interface Given {
  readonly quantity: Quantity;
  readonly variable: Variable;
}

/** Keeps the order of `values`, and ignores a key that is no quantity of the shape type. */
export function createGivens(
  { system, getSymbolNode }: Problem,
  values: Readonly<Record<string, StoredValue>>,
  convertedInputs: Readonly<Partial<Record<string, string>>> = {},
): Given[] {
  return Object.entries(values).flatMap(([key, value]) => {
    const quantity = system.parameters.quantities.find((candidate) => candidate.key === key);
    if (!quantity) return [];
    const variable = createGivenVariable(
      getSymbolNode(quantity.symbol),
      quantity.dimension,
      parseStoredValue(value),
      {
        kind: 'given',
        isFraction: typeof value === 'string' && /[/¼-¾⅐-⅞]/.test(value),
        convertedInput: convertedInputs[key],
      },
    );
    return [{ quantity, variable }];
  });
}

export function indexGivens(givens: readonly Given[]): Variables {
  const variables: Record<string, Variable> = {};
  for (const { quantity, variable } of givens) variables[quantity.symbol] = variable;
  return variables;
}

export function isWithinLimits(given: Given): boolean {
  const { value } = given.variable;
  return value.isDefined() && getRange(given.quantity).contains(value) && !isTooLong(given);
}

export function isTooLong({ quantity, variable }: Given): boolean {
  return quantity.dimension === 'length' && variable.value.compareTo(MAX_TYPED_LENGTH) > 0;
}
