import type { Real } from '../exact/real';
import { formatDecimal } from '../format/decimal';
import { createExactNode } from '../format/exact-form';
import { createNumber } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import type { ChainLink } from './equation-chain';
import { formatAngleNode, formatExactly, formatWithGuardDigits } from './number-style';
import type { NumberStyle } from './number-style';

/** A value at the end of a step. */
export interface StepValue {
  readonly value: Real;
  readonly isAngle: boolean;
  /** The value is the derivation's result rather than the input of a later step. */
  readonly isResult: boolean;
  /** `≈` when the expression before the value contains rounded numbers. */
  readonly relation: ChainLink['relation'];
}

/** Returns the end of a chain: the exact value where `style` shows it, then the result's decimal. */
export function createValueLinks(stepValue: StepValue, style: NumberStyle): ChainLink[] {
  const { value, isAngle, isResult, relation } = stepValue;
  const createLink = (linkRelation: ChainLink['relation'], node: MathNode): ChainLink => ({
    relation: linkRelation,
    node: formatAngleNode(node, isAngle),
  });
  if (!isResult) {
    const node = formatExactly(value, style);
    return [
      node ? createLink(relation, node) : createLink('≈', formatWithGuardDigits(value, style)),
    ];
  }

  const exactNode =
    style.options.numberFormat === 'fraction'
      ? createExactNode(value)
      : formatExactly(value, style);
  const decimal = formatDecimal(value, style.options);
  const decimalNode = createNumber(decimal.text);
  if (!exactNode) return [{ ...createLink('≈', decimalNode), isEmphasized: true }];
  return [
    { ...createLink(relation, exactNode), isEmphasized: true },
    createLink(decimal.isRounded ? '≈' : '=', decimalNode),
  ];
}
