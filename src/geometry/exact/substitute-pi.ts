import type { PiValue } from '../model/drawing';
import { evaluateBottomUp } from './expression';
import { Real } from './real';

const MAX_RELATIVE_CHANGE = 0.01;
const PI_REALS: Readonly<Record<PiValue, Real>> = {
  pi: Real.PI,
  '3.14': Real.fromRatio(314, 100),
  '22/7': Real.fromRatio(22, 7),
};

export function getPiReal(piValue: PiValue): Real {
  return PI_REALS[piValue];
}

/**
 * Computes `value` again with `piValue` for π, except in trigonometric arguments. Returns `value`
 * itself when that changes nothing, or changes it by more than 1%, as in a thin circular segment.
 */
export function substitutePi(value: Real, piValue: PiValue): Real {
  if (piValue === 'pi' || !value.hasPi) return value;
  const substitutedValue = replacePi(value, getPiReal(piValue));
  if (!substitutedValue.isDefined() || substitutedValue.equals(value)) return value;
  return isWithinPiTolerance(substitutedValue, value) ? substitutedValue : value;
}

/** True when an approximation of π has changed `value` by at most 1%. */
export function isWithinPiTolerance(substitutedValue: Real, value: Real): boolean {
  return Math.abs(substitutedValue.toNumber() / value.toNumber() - 1) <= MAX_RELATIVE_CHANGE;
}

function replacePi(value: Real, replacement: Real): Real {
  const results = new Map([[Real.PI, replacement]]);
  const isPending = (node: Real | null): boolean => node?.hasPi === true && !results.has(node);
  const getResult = (node: Real | null): Real => (node ? (results.get(node) ?? node) : Real.ZERO);
  evaluateBottomUp<Real>(
    value,
    (node) => [node.left, node.right].find(isPending) ?? null,
    (node) => {
      if (!isPending(node)) return;
      results.set(node, repeatOperation(node, getResult(node.left), getResult(node.right)));
    },
  );
  return getResult(value);
}

function repeatOperation(node: Real, left: Real, right: Real): Real {
  switch (node.operation) {
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
      return left[node.operation](right);
    case 'negate':
      return left.negate();
    case 'square':
      return left.square();
    case 'root':
      return left.sqrt();
    default:
      return node;
  }
}
