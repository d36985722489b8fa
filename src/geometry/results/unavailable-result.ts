import type { UnavailableResult } from './measurement';

/** The result of a quantity that the givens leave open. */
export const UNDETERMINED_RESULT = createUnavailableResult('needs more information');

export function createUnavailableResult(reason: string): UnavailableResult {
  return { status: 'unavailable', reason };
}
