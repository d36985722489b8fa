import { findFalseStep } from '../../../test/geometry/equation-checker';
import { formatSteps, solveQuantity } from '../../../test/geometry/solver-fixtures';
import { Real } from '../exact/real';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import type { PiValue } from '../model/drawing';
import type { Shape, ShapeType } from '../model/shape';
import { createSymbol } from '../notation/math-builders';
import type { KnownResult } from '../results/measurement';
import { createSum } from './expression';
import { createKnownResult } from './known-result';
import { createGivenVariable, deriveVariable } from './variable';

function solveArea(type: ShapeType, givens: Shape['givens']): KnownResult {
  return solveQuantity({ type, givens }, 'area');
}

function listTitles(result: KnownResult, piValue: PiValue = 'pi'): string[] {
  return result.getSteps({ ...DEFAULT_DISPLAY_OPTIONS, piValue }).map(({ title }) => title);
}

function getDisplayedNumber(result: KnownResult, piValue: PiValue): number {
  return result.getDisplayedValue({ ...DEFAULT_DISPLAY_OPTIONS, piValue }).toNumber();
}

describe('steps', () => {
  test('go from the formula to the simplified root', () => {
    expect(formatSteps(solveArea('triangle', { sideA: '7', sideB: '8', sideC: '9' }))).toEqual([
      's = (a + b + c)/2 = (7 + 8 + 9)/2 = 24/2 = 12',
      'Area = √(s(s − a)(s − b)(s − c)) = √(12(12 − 7)(12 − 8)(12 − 9)) = √(12 · 5 · 4 · 3) = √720',
      '√(144 · 5) = 12√5 ≈ 26.833',
    ]);
  });

  test('use Pythagoras for a right triangle', () => {
    const result = solveQuantity(
      { type: 'triangle', givens: { sideA: '5', sideB: '12', angleC: '90' } },
      'sideC',
    );
    expect(listTitles(result)).toEqual(['Use Pythagoras’ theorem']);
  });

  test('show a right angle by the converse of Pythagoras', () => {
    const [firstStep] = formatSteps(solveArea('triangle', { sideA: '3', sideB: '4', sideC: '5' }));
    expect(firstStep).toBe('a² + b² = 3² + 4² = 25 = 5² = c²');
  });

  test('put ≈ before a substituted rounded value', () => {
    const result = solveQuantity(
      { type: 'triangle', givens: { sideA: '2.7', sideB: '5', angleC: '37' } },
      'perimeter',
    );
    expect(formatSteps(result)[1]).toBe('P = a + b + c ≈ 2.7 + 5 + 3.27519 ≈ 10.975');
  });

  test('keep typed fractions', () => {
    expect(formatSteps(solveArea('rectangle', { width: '1/2', height: '3/4' }))).toEqual([
      'Area = wh = 1/2 · 3/4 = 3/8 = 0.375',
    ]);
  });

  test('follow the precision and the decimal separator', () => {
    const steps = formatSteps(solveArea('circle', { radius: '2.5' }), {
      precision: 1,
      decimalSeparator: ',',
    });
    expect(steps).toEqual(['Area = πr² = π · 2,5² = 6,25π ≈ 19,6']);
  });

  test('use the names of the vertices', () => {
    const givens = { sideA: '3', sideB: '4', angleC: '30' };
    const result = solveQuantity(
      { type: 'triangle', givens, vertexNames: ['X', 'Y', 'Z'] },
      'area',
    );
    expect(formatSteps(result)[0]).toContain('Area = 1/2 · YZ · XZ · sin(Z)');
  });

  test('start with the conversion of a value typed in another unit', () => {
    const result = solveQuantity(
      { type: 'circle', givens: { radius: '1.5' }, convertedInputs: { radius: '15 mm' } },
      'area',
    );
    expect(formatSteps(result, { unit: 'cm' })[0]).toBe('r = 15 mm = (15 · 0.1) cm = 1.5 cm');
  });

  test('omit a conversion that does not give the stored value', () => {
    const result = solveQuantity(
      { type: 'circle', givens: { radius: '1.5' }, convertedInputs: { radius: '15 mm' } },
      'area',
    );
    expect(formatSteps(result, { unit: 'm' })).toHaveLength(1);
  });

  test('do not write out a long sum', () => {
    const side = createGivenVariable(createSymbol('s'), 'length', Real.TWO);
    const inputs = { S: createSum(Array.from({ length: 100 }, () => side)) };
    const perimeter = deriveVariable({
      title: '',
      symbol: createSymbol('P'),
      dimension: 'length',
      formula: 'S',
      inputs,
    });
    expect(formatSteps(createKnownResult(perimeter))).toEqual(['P = 200']);
  });
});

describe('another value of π', () => {
  const annulusArea = solveArea('annulus', { outerRadius: '10', innerRadius: '6' });

  test('is substituted in the steps', () => {
    expect(formatSteps(annulusArea, { piValue: '3.14' })).toEqual([
      'Area = π(R² − r²) ≈ 3.14(10² − 6²) = 3.14(100 − 36) = 3.14 · 64 = 200.96',
    ]);
  });

  test('is named in the title', () => {
    expect(listTitles(annulusArea, '22/7')[0]).toContain('with π ≈ 22/7');
  });

  test('carries through intermediate values', () => {
    expect(getDisplayedNumber(solveArea('circle', { circumference: '31.4' }), '3.14')).toBeCloseTo(
      78.5,
      10,
    );
  });

  test('is not used where π cancels', () => {
    const radius = solveQuantity({ type: 'circle', givens: { area: '36π' } }, 'radius');
    expect(formatSteps(radius, { piValue: '3.14' })).toEqual(['r = √(Area/π) = √(36π/π) = 6']);
  });

  test('is not used where it moves the value by more than 1%', () => {
    const area = solveArea('segment', { radius: '10', angle: '5' });
    expect(getDisplayedNumber(area, '3.14')).toBe(area.value.toNumber());
  });

  test('is not used in an angle', () => {
    const angle = solveQuantity({ type: 'arc', givens: { radius: '1', arcLength: '2' } }, 'angle');
    expect(getDisplayedNumber(angle, '3.14')).toBeCloseTo(360 / Math.PI, 10);
  });
});

test('the step checker of these tests finds a false equation', () => {
  expect(findFalseStep(['c = √(3² + 4²) = √26 ≈ 5.099'], 5.099, 1e-3)).toBeDefined();
});
