import { DEFAULT_DISPLAY_OPTIONS } from '../../geometry/model/display-options';
import { createShape } from '../../geometry/model/shape';
import type { ShapeType } from '../../geometry/model/shape';
import { getShapeParameters } from '../../geometry/shapes/definitions';
import { createTypedValue } from './field-value';
import { evaluateParameterForm, loadParameterValues, replaceGiven } from './parameter-form';
import type { ParameterEvaluation } from './parameter-form';

function evaluateTexts(
  type: ShapeType,
  texts: Readonly<Record<string, string>>,
  {
    typingKey = null,
    solutionIndex = 0,
  }: { typingKey?: string | null; solutionIndex?: number } = {},
): ParameterEvaluation {
  const givens = Object.entries(texts).map(([key, text]) => ({ key, ...createTypedValue(text) }));
  const context = {
    baseShape: createShape({ id: 'new', type }),
    isNew: true,
    quantities: getShapeParameters(type)?.quantities ?? [],
    options: { ...DEFAULT_DISPLAY_OPTIONS, unit: 'cm' as const },
  };
  return evaluateParameterForm({ givens, variant: null, solutionIndex }, context, typingKey);
}

const AMBIGUOUS_TRIANGLE = { sideA: '5', sideB: '8', angleA: '30' };

test('an empty form cannot be submitted', () => {
  expect(evaluateTexts('circle', {}).isSubmittable).toBe(false);
});

test('the givens imply the other quantities', () => {
  const evaluation = evaluateTexts('rectangle', { width: '3', height: '4' });
  expect(evaluation.getImpliedValue('diagonal')?.toNumber()).toBe(5);
});

test('an assumed value of an example figure is not implied', () => {
  expect(evaluateTexts('rectangle', { width: '3' }).getImpliedValue('height')).toBeNull();
});

test('the implied values follow the chosen solution', () => {
  const evaluation = evaluateTexts('triangle', AMBIGUOUS_TRIANGLE, { solutionIndex: 1 });
  expect(evaluation.getImpliedValue('sideC')?.toNumber()).toBeCloseTo(4 * Math.sqrt(3) - 3);
});

test('a choice of a solution that no longer exists falls back to the first', () => {
  const evaluation = evaluateTexts('circle', { radius: '2' }, { solutionIndex: 1 });
  expect(evaluation.chosenFigure?.shape.solutionIndex).toBe(0);
});

test('a half-typed value blocks submission without an error', () => {
  const texts = { width: '3', height: '0.' };
  expect(evaluateTexts('rectangle', texts, { typingKey: 'height' })).toMatchObject({
    errors: [],
    isSubmittable: false,
  });
});

test('a half-typed value is an error once its field is left', () => {
  const { errors } = evaluateTexts('rectangle', { width: '3/', height: '4' });
  expect(errors.map(({ fieldNames }) => fieldNames)).toEqual([['width']]);
});

test('a value in another unit is stored converted, with its text', () => {
  expect(evaluateTexts('circle', { radius: '15 mm' }).chosenFigure?.shape).toMatchObject({
    givens: { radius: '1.5' },
    convertedInputs: { radius: '15 mm' },
  });
});

test('a converted value loads as it was typed', () => {
  const shape = createShape({
    id: 'circle',
    type: 'circle',
    givens: { radius: '0.15' },
    convertedInputs: { radius: '1.5 mm' },
  });
  expect(loadParameterValues(shape, ',').givens[0]?.text).toBe('1,5 mm');
});

test('the given that was edited last comes last', () => {
  const givens = replaceGiven(replaceGiven([], 'width', '3'), 'height', '4');
  expect(replaceGiven(givens, 'width', '5').map(({ key }) => key)).toEqual(['height', 'width']);
});
