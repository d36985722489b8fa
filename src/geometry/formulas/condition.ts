import { memoizeByText } from '../figures/memoize';
import { evaluateExpression, listNames } from './expression';
import type { Expression, Inputs } from './expression';
import { parseFormula } from './parse-formula';

const SIGNS_BY_RELATION: Readonly<Partial<Record<string, readonly number[]>>> = {
  '=': [0],
  '≠': [-1, 1],
  '<': [-1],
  '≤': [-1, 0],
  '>': [1],
  '≥': [0, 1],
};

export interface Condition {
  readonly left: Expression;
  readonly right: Expression;
  /** The signs of `left − right` that meet the condition. */
  readonly signs: readonly number[];
  readonly symbols: readonly string[];
}

/** Parses two expressions joined by one of `= ≠ < ≤ > ≥`. Equal texts give the same object. */
export const parseCondition = memoizeByText((text): Condition => {
  const [leftText = '', relation = '', rightText = ''] = text.split(/ ([=≠<≤>≥]) /);
  const signs = SIGNS_BY_RELATION[relation];
  if (!signs) throw new Error(`The condition "${text}" has no relation`);
  const left = parseFormula(leftText);
  const right = parseFormula(rightText);
  return { left, right, signs, symbols: listNames([left, right]) };
});

export function isConditionMet({ left, right, signs }: Condition, inputs: Inputs): boolean {
  const leftValue = evaluateExpression(left, inputs);
  return signs.includes(leftValue.compareTo(evaluateExpression(right, inputs)));
}
