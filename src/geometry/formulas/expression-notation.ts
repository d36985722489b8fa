import {
  createAbsolute,
  createFraction,
  createFunctionCall,
  createOperator,
  createParentheses,
  createRoot,
  createRow,
  createSquare,
  createSymbol,
  MINUS_SIGN_NODE,
  PI_NODE,
} from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { parenthesizeNegative, parenthesizeSum } from '../notation/parentheses';
import type { Constant, Expression, FunctionName, Sum } from './expression';

type FormatConstant = (constant: Constant) => MathNode;

/** Typesets `expression`, with its variables as symbols. */
export function createExpressionNode(
  expression: Expression,
  formatConstant: FormatConstant,
): MathNode {
  const createNode = (operand: Expression): MathNode =>
    createExpressionNode(operand, formatConstant);
  switch (expression.kind) {
    case 'variable':
      return expression.symbol;
    case 'name':
      return createSymbol(expression.name);
    case 'constant':
      return formatConstant(expression);
    case 'pi':
      return PI_NODE;
    case 'sum':
      return createSumNode(expression, expression.terms.map(createNode));
    case 'product':
      return createProductNode(expression.factors.map(createNode));
    case 'quotient':
      return createFraction(createNode(expression.numerator), createNode(expression.denominator));
    case 'function':
      return createCallNode(expression.name, createNode(expression.argument));
  }
}

/** Parenthesizes a sum or a negative value. */
function createOperandNode(node: MathNode): MathNode {
  return parenthesizeNegative(parenthesizeSum(node));
}

function createSumNode({ isSubtracted }: Sum, terms: readonly MathNode[]): MathNode {
  return createRow(
    ...terms.flatMap((term, index) => {
      if (index > 0) {
        return [createOperator(isSubtracted[index] ? '−' : '+'), createOperandNode(term)];
      }
      return isSubtracted[0] ? [MINUS_SIGN_NODE, createOperandNode(term)] : [term];
    }),
  );
}

function createProductNode(factors: readonly MathNode[]): MathNode {
  const operands = factors.map(createOperandNode);
  return createRow(
    ...operands.flatMap((operand, index) => {
      const previous = operands[index - 1];
      const isInnerNumber = index > 1 && previous?.kind === 'number' && !isLetter(getBase(operand));
      return !previous || (!isInnerNumber && canJuxtapose(previous, operand))
        ? [operand]
        : [createOperator('·'), operand];
    }),
  );
}

/** True where a textbook omits the multiplication dot: 2ab, πr², 2π, s(s − a), a√2. */
function canJuxtapose(left: MathNode, right: MathNode): boolean {
  const leftBase = getBase(left);
  const rightBase = getBase(right);
  if (rightBase.kind === 'parentheses') {
    return leftBase.kind === 'number' || leftBase.kind === 'parentheses' || isLetter(leftBase);
  }
  const isLeftSimple = (left.kind === 'number' && left.text !== '1') || isLetter(leftBase);
  return isLeftSimple && (isLetter(rightBase) || right.kind === 'root');
}

function getBase(node: MathNode): MathNode {
  return node.kind === 'square' ? node.base : node;
}

function isLetter(node: MathNode): boolean {
  return node.kind === 'symbol' && node.name.replace(/[′″]/g, '').length === 1;
}

function createCallNode(name: FunctionName, argument: MathNode): MathNode {
  switch (name) {
    case 'root':
      return createRoot(argument);
    case 'square':
      return createSquare(argument);
    case 'absolute':
      return createAbsolute(argument);
    case 'group':
      return createParentheses(argument);
    default:
      return createFunctionCall(name, argument);
  }
}
