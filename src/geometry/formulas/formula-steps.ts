import { createExactNode } from '../format/exact-form';
import type { DisplayOptions } from '../model/display-options';
import { createNumber, createRoot, joinNodes } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import type { Step } from '../results/measurement';
import { formatPi } from '../results/value-format';
import { createChain } from './equation-chain';
import type { ChainLink } from './equation-chain';
import { MAX_WRITTEN_TERM_COUNT, bindNames, evaluateExpression, listNodes } from './expression';
import type { Expression } from './expression';
import { createExpressionNode } from './expression-notation';
import { formatAngleNode, formatExactly, formatWithGuardDigits, isCompact } from './number-style';
import type { NumberStyle } from './number-style';
import { getDisplayedValue, substituteValues } from './pi-substitution';
import { listSimplifications } from './simplify-expression';
import { createValueLinks } from './value-links';
import { getBoundExpression } from './variable';
import type { FormulaSource, Premise, Variable } from './variable';

const MAX_SIMPLIFICATION_COUNT = 3;
/** Bounds the search for a square factor. */
const MAX_FACTORED_RADICAND = 1e8;

export interface StepContext {
  readonly style: NumberStyle;
  /** The display options, with the true π unless this step's value uses another. */
  readonly options: DisplayOptions;
  readonly isResult: boolean;
}

/** The part of a chain between a variable's symbol and its value. */
interface IntermediateLinks {
  readonly links: readonly ChainLink[];
  /** The relation between the last link and the exact value. */
  readonly relation: ChainLink['relation'];
  /** The last link, when it is an expression of exact numbers. */
  readonly exactExpression: Expression | null;
}

/** Writes formula = substitution = simplification = value. */
export function createFormulaSteps(
  variable: Variable,
  source: FormulaSource,
  context: StepContext,
): Step[] {
  const { style, options, isResult } = context;
  const value = getDisplayedValue(variable, options);
  const { links, relation, exactExpression } = createIntermediateLinks(source, context);
  const isAngle = variable.dimension === 'angle';
  const valueLinks = createValueLinks({ value, isAngle, isResult, relation }, style);
  const title = createTitle(source, options);
  const steps = source.premise ? [createPremiseStep(source.premise, source, style)] : [];

  const isRootStepShown = isResult && exactExpression && formatExactly(value, style);
  const factoredRoot = isRootStepShown ? factorRoot(exactExpression) : null;
  if (factoredRoot) {
    steps.push(
      { title, equation: createChain(variable.symbol, links) },
      { title: 'Simplify the root', equation: createChain(factoredRoot, valueLinks) },
    );
  } else {
    steps.push({ title, equation: createChain(variable.symbol, [...links, ...valueLinks]) });
  }
  return steps;
}

function createIntermediateLinks(
  source: FormulaSource,
  { style, options }: StepContext,
): IntermediateLinks {
  const substitution = substituteValues(source, options);
  const isTooLong = listNodes(substitution).some(
    (node) => node.kind === 'sum' && node.terms.length > MAX_WRITTEN_TERM_COUNT,
  );
  const generalForm = isTooLong ? source.generalForm : getGeneralForm(source, style);
  const links: ChainLink[] = generalForm
    ? [{ relation: source.isApproximation ? '≈' : '=', node: generalForm }]
    : [];
  const piRelation = options.piValue === 'pi' ? '=' : '≈';
  if (isTooLong || substitution.kind === 'constant') {
    return { links, relation: piRelation, exactExpression: null };
  }
  if (hasRoundedNumber(substitution, style)) {
    links.push({ relation: '≈', node: createNode(substitution, style) });
    return { links, relation: '≈', exactExpression: null };
  }
  const stages = source.isApproximation ? [] : selectSimplifications(substitution, style);
  links.push({ relation: piRelation, node: createNode(substitution, style) });
  for (const stage of stages) links.push({ relation: '=', node: createNode(stage, style) });
  return { links, relation: '=', exactExpression: stages[stages.length - 1] ?? substitution };
}

function createTitle(source: FormulaSource, options: DisplayOptions): string {
  const isPiReplaced =
    options.piValue !== 'pi' &&
    listNodes(getBoundExpression(source)).some(({ kind }) => kind === 'pi');
  return isPiReplaced ? `${source.title}, with π ≈ ${formatPi(options)}` : source.title;
}

function getGeneralForm(source: FormulaSource, style: NumberStyle): MathNode | null {
  return source.generalForm === undefined
    ? createNode(getBoundExpression(source), style)
    : source.generalForm;
}

/** Writes a² + b² = 3² + 4² = 25 = 5² = c². */
function createPremiseStep(premise: Premise, source: FormulaSource, style: NumberStyle): Step {
  const options: DisplayOptions = { ...style.options, piValue: 'pi' };
  const left = substituteValues({ ...source, expression: premise.left }, options);
  const right = substituteValues({ ...source, expression: premise.right }, options);
  const relation = hasRoundedNumber(left, style) || hasRoundedNumber(right, style) ? '≈' : '=';
  const value = evaluateExpression(left);
  return {
    title: premise.title,
    equation: createChain(createNode(bindNames(premise.left, source.inputs), style), [
      { relation, node: createNode(left, style) },
      ...createValueLinks({ value, isAngle: false, isResult: false, relation }, style),
      { relation, node: createNode(right, style) },
      { relation, node: createNode(bindNames(premise.right, source.inputs), style) },
    ]),
  };
}

function selectSimplifications(substitution: Expression, style: NumberStyle): Expression[] {
  const stages = listSimplifications(substitution, (constant) => isCompact(constant, style));
  const omittedCount = Math.max(0, stages.length - MAX_SIMPLIFICATION_COUNT);
  return stages.filter((_, index) => index === 0 || index > omittedCount);
}

function createNode(expression: Expression, style: NumberStyle): MathNode {
  return createExpressionNode(expression, ({ value, isAngle, isFraction }) => {
    const node = isFraction ? createExactNode(value) : formatExactly(value, style);
    return formatAngleNode(node ?? formatWithGuardDigits(value, style), isAngle);
  });
}

function hasRoundedNumber(expression: Expression, style: NumberStyle): boolean {
  return listNodes(expression).some(
    (node) => node.kind === 'constant' && formatExactly(node.value, style) === null,
  );
}

/** Returns √(144 · 5) for √720, and null unless the radicand is a non-square with a square factor. */
function factorRoot(expression: Expression): MathNode | null {
  if (expression.kind !== 'function' || expression.name !== 'root') return null;
  const radicand = expression.argument.kind === 'constant' && expression.argument.value.toInteger();
  if (!radicand || radicand > MAX_FACTORED_RADICAND) return null;
  let factor = Math.floor(Math.sqrt(radicand));
  while (radicand % (factor * factor) !== 0) factor--;
  const square = factor * factor;
  if (square === 1 || square === radicand) return null;
  const factors = [square, radicand / square].map((integer) => createNumber(String(integer)));
  return createRoot(joinNodes(factors, '·'));
}
