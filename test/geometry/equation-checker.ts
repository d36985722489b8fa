import { evaluateExpression } from '../../src/geometry/formulas/expression';
import { parseFormula } from '../../src/geometry/formulas/parse-formula';

const EXACT_TOLERANCE = 1e-9;

/** Returns null for a member of a chain that contains a symbol. */
function evaluateMember(text: string): number | null {
  if (/[A-Za-zθαβ]/.test(text.replace(/(arc)?(sin|cos|tan)/g, ''))) return null;
  const formula = text
    .replace(/°/g, '')
    .replace(/(\d+)\.(\d+)/g, (_, whole: string, decimals: string) => {
      return `(${whole}${decimals}/1${'0'.repeat(decimals.length)})`;
    });
  return evaluateExpression(parseFormula(formula)).toNumber();
}

function areClose(first: number, second: number, tolerance: number): boolean {
  return Math.abs(first - second) <= tolerance * Math.max(1, Math.abs(second));
}

/**
 * Evaluates the plain-text equation chains `steps`. Returns the first one that is false, or that
 * is last and does not end in `expected`. `roundingTolerance` is the relative error that ≈ allows.
 */
export function findFalseStep(
  steps: readonly string[],
  expected: number,
  roundingTolerance: number,
): string | undefined {
  return steps.find((step, stepIndex) => {
    let previous: number | null = null;
    let tolerance = EXACT_TOLERANCE;
    for (const member of step.split(/ ?([=≈]) /)) {
      if (member === '≈') tolerance = roundingTolerance;
      const value = member === '=' || member === '≈' ? null : evaluateMember(member);
      if (value === null) continue;
      if (previous !== null && !areClose(value, previous, tolerance)) return true;
      previous = value;
      tolerance = EXACT_TOLERANCE;
    }
    const isLast = stepIndex === steps.length - 1;
    return isLast && (previous === null || !areClose(previous, expected, roundingTolerance));
  });
}
