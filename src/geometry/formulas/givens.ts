import { parseStoredValue } from '../input/stored-value';

import type { StoredValue } from '../model/shape';
import { getRange } from './compile-system';
import type { Problem } from './propagation';
import type { Quantity, ValueRange } from './shape-parameters';
import { SIZE_LIMITS } from './value-ranges';
import { createGivenVariable } from './variable';
import type { Variable, Variables } from './variable';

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

/** Returns the limit that `given` violates, or null. */
export function findViolatedLimit({ quantity, variable: { value } }: Given): ValueRange | null {
  const range = getRange(quantity);
  if (!value.isDefined()) return range;
  const limits = [range, ...(SIZE_LIMITS[quantity.dimension] ?? [])];
  return limits.find((limit) => !limit.contains(value)) ?? null;
}
