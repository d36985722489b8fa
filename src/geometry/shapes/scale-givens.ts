import type { Real } from '../exact/real';
import { parseStoredValue, toStoredValue } from '../input/stored-value';
import type { Shape, StoredValue } from '../model/shape';
import { getShapeParameters } from './definitions';

/** Multiplies the given and assumed lengths of `shape` by `factor`, and its areas by `factor`². */
export function scaleGivens(shape: Shape, factor: Real): Shape {
  const parameters = getShapeParameters(shape.type);
  if (!parameters) return shape;
  const factorsByKey = new Map<string, Real>();
  for (const { key, dimension } of parameters.quantities) {
    if (dimension === 'length') factorsByKey.set(key, factor);
    if (dimension === 'area') factorsByKey.set(key, factor.square());
  }
  const scaleValues = (values: Shape['givens']): Record<string, StoredValue> =>
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => {
        const keyFactor = factorsByKey.get(key);
        return [
          key,
          keyFactor ? toStoredValue(parseStoredValue(value).multiply(keyFactor)) : value,
        ];
      }),
    );
  return {
    ...shape,
    givens: scaleValues(shape.givens),
    assumedValues: scaleValues(shape.assumedValues),
    convertedInputs: Object.fromEntries(
      Object.entries(shape.convertedInputs).filter(([key]) => !factorsByKey.has(key)),
    ),
  };
}
