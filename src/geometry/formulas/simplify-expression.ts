import { createConstant, evaluateExpression, getOperands, mapOperands } from './expression';
import type { Constant, Expression } from './expression';

type IsPrintable = (constant: Constant) => boolean;

/**
 * Returns the stages of evaluating a numeric `expression` by hand: each stage carries out the
 * innermost operations whose values satisfy `isPrintable`.
 */
export function listSimplifications(
  expression: Expression,
  isPrintable: IsPrintable,
): Expression[] {
  const stages: Expression[] = [];
  let stage = simplifyOnce(expression, isPrintable);
  while (stage && stage.kind !== 'constant') {
    stages.push(stage);
    stage = simplifyOnce(stage, isPrintable);
  }
  return stages;
}

/** Returns null when no operation can be carried out. */
function simplifyOnce(expression: Expression, isPrintable: IsPrintable): Expression | null {
  const operands = getOperands(expression);
  if (operands.length === 0 || isUnitFraction(expression)) return null;
  if (operands.every(isNumber)) return evaluateIfPrintable(expression, isPrintable);

  if (isInverseOfRatio(expression) && !evaluateIfPrintable(expression, isPrintable)) return null;

  const simplifiedOperands = operands.map((operand) => simplifyOnce(operand, isPrintable));
  if (simplifiedOperands.every((operand) => operand === null)) {
    return multiplyCoefficients(expression, isPrintable);
  }
  let index = 0;
  return normalizeExpression(
    mapOperands(expression, (operand) => simplifiedOperands[index++] ?? operand),
  );
}

/** Turns 2 · π · 5 into 10π. */
function multiplyCoefficients(expression: Expression, isPrintable: IsPrintable): Expression | null {
  if (expression.kind !== 'product') return null;
  const numbers = expression.factors.filter(isNumber);
  const hasPi = numbers.some((number) => number.kind === 'constant' && number.value.hasPi);
  if (numbers.length < 2 || hasPi) return null;
  const coefficient = evaluateIfPrintable({ kind: 'product', factors: numbers }, isPrintable);
  const otherFactors = expression.factors.filter((factor) => !isNumber(factor));
  return coefficient && { kind: 'product', factors: [coefficient, ...otherFactors] };
}

function evaluateIfPrintable(expression: Expression, isPrintable: IsPrintable): Expression | null {
  const isFraction =
    (expression.kind === 'function' && ['sin', 'cos', 'tan'].includes(expression.name)) ||
    (expression.kind === 'quotient' && isAngle(expression.denominator));
  const constant = {
    ...createConstant(evaluateExpression(expression), isAngle(expression)),
    isFraction,
  };
  return isPrintable(constant) ? constant : null;
}

/** Turns (5) into 5, and π · 9 into 9π. */
function normalizeExpression(expression: Expression): Expression {
  const [first, second, third] = getOperands(expression);
  if (
    expression.kind === 'product' &&
    first?.kind === 'pi' &&
    second?.kind === 'constant' &&
    !third
  ) {
    return { kind: 'product', factors: [second, first] };
  }
  const isGroup = expression.kind === 'function' && expression.name === 'group';
  return isGroup && expression.argument.kind === 'constant' ? expression.argument : expression;
}

/** Such as arcsin(4/5). Unless the angle is exact, it is not simplified. */
function isInverseOfRatio(expression: Expression): boolean {
  if (expression.kind !== 'function' || !expression.name.startsWith('arc')) return false;
  const { argument } = expression;
  return argument.kind === 'quotient' && getOperands(argument).every(isNumber);
}

function isNumber(expression: Expression): boolean {
  return expression.kind === 'constant' || isUnitFraction(expression);
}

/** The 1/2 of an area formula stays a fraction. */
function isUnitFraction(expression: Expression): boolean {
  if (expression.kind !== 'quotient') return false;
  const { numerator, denominator } = expression;
  return (
    numerator.kind === 'constant' &&
    numerator.value.float === 1 &&
    denominator.kind === 'constant' &&
    Number.isInteger(denominator.value.float) &&
    denominator.value.float > 1
  );
}

function isAngle(expression: Expression): boolean {
  switch (expression.kind) {
    case 'constant':
      return expression.isAngle;
    case 'quotient':
      return isAngle(expression.numerator) && !isAngle(expression.denominator);
    case 'function':
      return (
        expression.name.startsWith('arc') ||
        (expression.name === 'group' && isAngle(expression.argument))
      );
    default:
      return getOperands(expression).some(isAngle);
  }
}
