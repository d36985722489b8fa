import { createLazy } from '../figures/memoize';
import { parseInput } from '../input/parse-input';
import { formatStoredValue } from '../input/stored-value';
import { getUnitText } from '../input/units';
import type { DisplayOptions } from '../model/display-options';
import { createRow, createText } from '../notation/math-builders';
import { parenthesizeOperation } from '../notation/parentheses';
import { formatMathAsSpeech } from '../notation/speech';
import type { KnownResult, Step } from '../results/measurement';
import { formatPi } from '../results/value-format';
import { createChain } from './equation-chain';
import type { ChainLink } from './equation-chain';
import { createFormulaSteps } from './formula-steps';
import type { StepContext } from './formula-steps';
import { chooseNumberStyle, formatAngleNode } from './number-style';
import { getDisplayedValue } from './pi-substitution';
import { createValueLinks } from './value-links';
import { listDependencies } from './variable';
import type { GivenSource, Variable } from './variable';

interface DerivationEntry {
  readonly variable: Variable;
  readonly options: DisplayOptions;
}

export function createKnownResult(variable: Variable): KnownResult {
  return {
    status: 'known',
    value: variable.value,
    isApproximation: variable.source.kind === 'formula' && variable.source.isApproximation,
    getDisplayedValue: (options) => getDisplayedValue(variable, options),
    getSteps: (options) => createSteps(variable, options),
  };
}

function createSteps(result: Variable, options: DisplayOptions): Step[] {
  const entries = listDerivation(result, options);
  const givens = entries
    .map(({ variable }) => variable)
    .filter(({ source }) => source.kind === 'given');
  const style = chooseNumberStyle(givens, getDisplayedValue(result, options), options);
  return entries.flatMap(({ variable, options: stepOptions }) =>
    createVariableSteps(variable, { style, options: stepOptions, isResult: variable === result }),
  );
}

/**
 * Lists `result` after every variable that it depends on. A variable that keeps the true π is
 * derived with the true π throughout, so it can be listed once for each value of π.
 */
function listDerivation(result: Variable, options: DisplayOptions): DerivationEntry[] {
  const truePiOptions: DisplayOptions = { ...options, piValue: 'pi' };
  const visitedWithTruePi = new Set<Variable>();
  const visitedWithReplacedPi = new Set<Variable>();
  const entries: DerivationEntry[] = [];
  const visitVariable = (variable: Variable, parentOptions: DisplayOptions): void => {
    const hasTruePi = getDisplayedValue(variable, parentOptions) === variable.value;
    const visited = hasTruePi ? visitedWithTruePi : visitedWithReplacedPi;
    if (visited.has(variable)) return;
    visited.add(variable);
    const ownOptions = hasTruePi ? truePiOptions : options;
    for (const dependency of listDependencies(variable)) visitVariable(dependency, ownOptions);
    entries.push({ variable, options: ownOptions });
  };
  visitVariable(result, options);
  return entries;
}

function createVariableSteps(variable: Variable, context: StepContext): Step[] {
  const { source } = variable;
  switch (source.kind) {
    case 'formula':
      return createFormulaSteps(variable, source, context);
    case 'given':
      return createGivenSteps(variable, source, context);
    case 'result': {
      const equation = createChain(variable.symbol, createOwnValueLinks(variable, context));
      const getSubsteps = createLazy(() => source.result.getSteps(context.options));
      return [{ title: source.title, equation, getSubsteps }];
    }
  }
}

function createGivenSteps(variable: Variable, source: GivenSource, context: StepContext): Step[] {
  const { options, isResult } = context;
  if (!isResult && options.piValue === 'pi' && source.convertedInput === undefined) return [];
  const truePiContext: StepContext = {
    ...context,
    options: { ...options, piValue: 'pi' },
    isResult: false,
  };
  const conversionStep = createConversionStep(variable, source, truePiContext);
  const steps = conversionStep ? [conversionStep] : [];
  const valueLinks = createOwnValueLinks(variable, context);
  if (options.piValue !== 'pi') {
    const exactLinks = createOwnValueLinks(variable, truePiContext).filter(
      ({ relation }) => relation === '=',
    );
    const links = [...exactLinks, ...valueLinks];
    const title = `Use ${formatPi(options)} for π`;
    return [...steps, { title, equation: createChain(variable.symbol, links) }];
  }
  if (isResult && !conversionStep) {
    return [{ title: 'Given', equation: createChain(variable.symbol, valueLinks) }];
  }
  return steps;
}

/** Returns null unless the typed text, converted to the drawing's unit, is the variable's value. */
function createConversionStep(
  variable: Variable,
  { convertedInput }: GivenSource,
  context: StepContext,
): Step | null {
  if (convertedInput === undefined) return null;
  const { dimension } = variable;
  const { unit, decimalSeparator } = context.options;
  const input = parseInput(formatStoredValue(convertedInput, decimalSeparator), {
    dimension,
    unit,
    decimalSeparator,
  });
  if (input.status !== 'valid' || !input.value.equals(variable.value)) return null;

  const unitText = getUnitText(unit, dimension);
  const addUnitToLink = (link: ChainLink): ChainLink =>
    unitText ? { ...link, node: createRow(link.node, createText(` ${unitText}`)) } : link;
  const conversionLinks: ChainLink[] = input.conversion
    ? [
        {
          relation: '=',
          node: formatAngleNode(parenthesizeOperation(input.conversion), dimension === 'angle'),
        },
      ]
    : [];
  return {
    title: `Convert to ${dimension === 'angle' ? 'degrees' : formatMathAsSpeech(createText(unitText))}`,
    equation: createChain(variable.symbol, [
      { relation: '=', node: input.notation },
      ...[...conversionLinks, ...createOwnValueLinks(variable, context)].map(addUnitToLink),
    ]),
  };
}

function createOwnValueLinks(variable: Variable, context: StepContext): ChainLink[] {
  const { style, options, isResult } = context;
  const value = getDisplayedValue(variable, options);
  const relation = value === variable.value ? '=' : '≈';
  const isAngle = variable.dimension === 'angle';
  return createValueLinks({ value, isAngle, isResult, relation }, style);
}
