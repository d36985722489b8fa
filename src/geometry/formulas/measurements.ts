import { memoizeByIdentity } from '../figures/memoize';
import type { KnownResult, Measurement, UnavailableResult } from '../results/measurement';
import { UNDETERMINED_RESULT } from '../results/unavailable-result';
import { getQuantity } from './compile-system';
import { createKnownResult } from './known-result';
import type { Quantity, ShapeParameters } from './shape-parameters';
import { getQuantityLabel } from './symbols';
import type { Variables } from './variable';

const getResultQuantities = memoizeByIdentity(
  (parameters: ShapeParameters): readonly Quantity[] => [
    ...parameters.leadingResultKeys.map((key) => getQuantity(parameters, key)),
    ...parameters.quantities.filter(({ key }) => !parameters.leadingResultKeys.includes(key)),
  ],
);

/** Returns one measurement per quantity, most important first. */
export function createMeasurements(
  parameters: ShapeParameters,
  variables: Variables,
  givenKeys: readonly string[],
  vertexNames: readonly string[] | null | undefined,
): Measurement[] {
  return getResultQuantities(parameters).map((quantity) => ({
    key: quantity.key,
    label: getQuantityLabel(parameters, quantity, vertexNames),
    dimension: quantity.dimension,
    isGiven: givenKeys.includes(quantity.key),
    result: createResult(parameters, quantity, variables),
  }));
}

function createResult(
  { getNotes }: ShapeParameters,
  { key, symbol }: Quantity,
  variables: Variables,
): KnownResult | UnavailableResult {
  const variable = variables[symbol];
  if (!variable) return UNDETERMINED_RESULT;
  const result = createKnownResult(variable);
  return getNotes
    ? { ...result, getNotes: (options) => getNotes(key, variables, options) }
    : result;
}
