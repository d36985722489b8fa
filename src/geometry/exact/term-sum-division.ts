import { getGcd } from './integer';
import { createRational } from './rational';
import {
  SUM_ONE,
  addSums,
  createTermSum,
  multiplySums,
  subtractSums,
  type TermSum,
} from './term-sum';
import { MAX_INDEPENDENT_ROOT_COUNT, NoExactFormError } from './work-budget';

/** Pairwise coprime integers of which every radicand in `sum` is a product. */
export function getRootGenerators(sum: TermSum): readonly bigint[] {
  let generators: bigint[] = [];
  for (const { radicand } of sum) {
    let cofactor = radicand;
    const factors: bigint[] = [];
    for (const generator of generators) {
      const commonFactor = getGcd(generator, cofactor);
      factors.push(commonFactor, generator / commonFactor);
      cofactor /= commonFactor;
    }
    generators = factors.concat(cofactor).filter((factor) => factor !== 1n);
  }
  if (generators.length > MAX_INDEPENDENT_ROOT_COUNT) {
    throw new NoExactFormError('The sum has too many independent roots.');
  }
  return generators;
}

/** Separates the terms that contain √generator from the others. */
export function splitSum(
  sum: TermSum,
  generator: bigint,
): { readonly withRoot: TermSum; readonly withoutRoot: TermSum } {
  return {
    withRoot: sum.filter((term) => term.radicand % generator === 0n),
    withoutRoot: sum.filter((term) => term.radicand % generator !== 0n),
  };
}

export function getLowestPiPower(sum: TermSum): number {
  return sum[0]?.piPower ?? 0;
}

export function getHighestPiPower(sum: TermSum): number {
  return sum[sum.length - 1]?.piPower ?? 0;
}

/** The terms with the highest power of π. */
export function getLeadingTerms(sum: TermSum): TermSum {
  const highestPower = getHighestPiPower(sum);
  return sum.filter((term) => term.piPower === highestPower);
}

/** Inverts a sum whose terms share one power of π, by multiplying with its conjugates. */
export function invertHomogeneousSum(sum: TermSum): TermSum {
  let numerator = SUM_ONE;
  let denominator = sum;
  for (const generator of sum.length > 1 ? getRootGenerators(sum) : []) {
    const { withRoot, withoutRoot } = splitSum(denominator, generator);
    if (withRoot.length === 0 || withoutRoot.length === 0) continue;
    const conjugate = subtractSums(withoutRoot, withRoot);
    numerator = multiplySums(numerator, conjugate);
    denominator = multiplySums(denominator, conjugate);
  }
  const [term] = denominator;
  if (term === undefined) throw new NoExactFormError('The divisor is zero.');
  const { coefficient, radicand, piPower } = term;
  const inverse = createRational(coefficient.denominator, coefficient.numerator * radicand);
  return multiplySums(numerator, createTermSum(inverse, radicand, 0 - piPower));
}

/**
 * Long division of polynomials in π.
 * @throws NoExactFormError when a remainder is left, as in 1/(2 + π).
 */
export function divideSums(dividend: TermSum, divisor: TermSum): TermSum {
  const leadingTerms = getLeadingTerms(divisor);
  const leadingInverse = invertHomogeneousSum(leadingTerms);
  if (leadingTerms.length === divisor.length) return multiplySums(dividend, leadingInverse);

  const lowestPower = getLowestPiPower(dividend) - getLowestPiPower(divisor);
  let quotient: TermSum = [];
  let remainder = dividend;
  while (remainder.length > 0) {
    const partialQuotient = multiplySums(getLeadingTerms(remainder), leadingInverse);
    if (getHighestPiPower(partialQuotient) < lowestPower) {
      throw new NoExactFormError('The quotient is not a polynomial in π.');
    }
    quotient = addSums(quotient, partialQuotient);
    remainder = subtractSums(remainder, multiplySums(partialQuotient, divisor));
  }
  return quotient;
}
