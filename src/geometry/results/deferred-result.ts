import type { Real } from '../exact/real';
import { createLazy } from '../figures/memoize';
import type { KnownResult } from './measurement';

/**
 * A result whose `value` is at hand, and whose equal-valued derivation is built only for its steps.
 * Labels read values on every drag frame, where building the formula trees would dominate.
 */
export function createDeferredResult(value: Real, derive: () => KnownResult): KnownResult {
  const getDerivation = createLazy(derive);
  return {
    status: 'known',
    value,
    getDisplayedValue: (options) => {
      if (options.piValue === 'pi' || !value.hasPi) return value;
      const displayedValue = getDerivation().getDisplayedValue(options);
      return displayedValue === getDerivation().value ? value : displayedValue;
    },
    getSteps: (options) => getDerivation().getSteps(options),
  };
}
