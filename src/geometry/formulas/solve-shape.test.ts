import {
  getKnownValues,
  listSolutions,
  solveQuantity,
} from '../../../test/geometry/solver-fixtures';
import { toStoredValue } from '../input/stored-value';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import type { Shape, ShapeType } from '../model/shape';
import { formatMathAsText } from '../notation/plain-text';
import { solveShape } from './solve-shape';

/** `text` lists givens as "sideA=3 sideB=4". */
function parseGivens(text: string): Shape['givens'] {
  return Object.fromEntries(text.split(' ').map((pair) => pair.split('=') as [string, string]));
}

function listValues(type: ShapeType, givens: string, key: string): (number | undefined)[] {
  const outcome = solveShape({ type, givens: parseGivens(givens) });
  return listSolutions(outcome).map((solution) => getKnownValues(solution)[key]);
}

test.each<[ShapeType, string, string, string]>([
  ['triangle', 'sideA=7 sideB=8 sideC=9', 'area', '12√5'],
  ['triangle', 'angleA=30 sideA=5 sideB=8', 'sideC', '3 + 4√3'],
  ['triangle', 'angleA=45 angleB=60 sideC=10', 'sideA', '10√3 - 10'],
  ['triangle', 'altitudeA=4 altitudeB=3 altitudeC=2.4', 'area', '6'],
  ['triangle', 'sideA=5 sideB=5 angleC=40', 'angleA', '70'],
  ['triangle', 'sideA=5 angleA=40 angleB=40', 'sideB', '5'],
  ['triangle', 'angleC=90 sideC=13 area=30', 'perimeter', '30'],
  ['kite', 'sideA=5 sideB=5 angleB=50', 'angleA', '130'],
  ['trapezoid', 'baseA=10 legC=4 legD=4 angleA=50', 'angleB', '50'],
  ['circle', 'area=200π²', 'radius', '10√(2π)'],
  ['circle', 'area=30000π²/16129', 'radius', '100√(3π)/127'],
  ['rectangle', 'area=24 perimeter=20', 'diagonal', '2√13'],
  ['square', 'diagonal=10', 'side', '5√2'],
  ['parallelogram', 'base=18 side=20 height=16', 'diagonalQ', '2√73'],
  ['rhombus', 'side=5 area=24', 'diagonalP', '8'],
  ['kite', 'sideA=5 sideB=7 diagonalQ=8', 'area', '12 + 4√33'],
  ['trapezoid', 'baseA=10 baseB=6 angleA=60 angleB=45', 'height', '6 - 2√3'],
  ['regularPolygon', 'sideCount=6 side=2', 'area', '6√3'],
  ['regularPolygon', 'interiorAngle=140', 'sideCount', '9'],
  ['circle', 'area=36π', 'circumference', '12π'],
  ['ellipse', 'semiAxisA=2 semiAxisB=2', 'perimeter', '4π'],
  ['sector', 'radius=6 arcLength=12', 'area', '36'],
  ['segment', 'radius=6 angle=60', 'area', '6π - 9√3'],
  ['arc', 'chord=8 sagitta=2', 'radius', '5'],
  ['annulus', 'area=10.5 perimeter=20', 'width', '1.05'],
])('a %s with %s has %s = %s', (type, givens, key, expected) => {
  expect(toStoredValue(solveQuantity({ type, givens: parseGivens(givens) }, key).value)).toBe(
    expected,
  );
});

describe('two solutions', () => {
  test('put the longer third side first', () => {
    expect(
      solveShape({ type: 'triangle', givens: parseGivens('angleA=30 sideA=5 sideB=8') }),
    ).toMatchObject({
      solutions: [{ caption: 'c ≈ 9.928' }, { caption: 'c ≈ 3.928' }],
    });
  });

  test('put the minor arc first', () => {
    expect(listValues('segment', 'radius=5 chord=8', 'sagitta')).toEqual([2, 8]);
  });

  test('put the ellipse whose given semi-axis is major first', () => {
    expect(listValues('ellipse', 'semiAxisB=4 focalDistance=3', 'semiAxisA')).toEqual([
      Math.sqrt(7),
      5,
    ]);
  });

  test('count as one when they are congruent', () => {
    expect(listValues('rectangle', 'area=24 perimeter=20', 'width')).toEqual([6]);
  });

  test('count as one when they coincide in a right angle', () => {
    expect(listValues('triangle', 'angleA=30 sideA=4 sideB=8', 'angleB')).toEqual([90]);
  });

  test('are decided by a further given', () => {
    expect(listValues('segment', 'radius=5 chord=8 sagitta=8', 'sagitta')).toEqual([8]);
  });

  test('leave a value open when the givens are too few', () => {
    expect(listValues('triangle', 'sideB=8 altitudeC=4', 'angleA')).toEqual([undefined]);
  });
});

describe('invalid givens', () => {
  test.each<[ShapeType, string, string, string]>([
    ['regularPolygon', 'sideCount=21 side=2', '3–20 sides', 'sideCount'],
    ['regularPolygon', 'sideCount=4.5 side=2', '3–20 sides', 'sideCount'],
    [
      'regularPolygon',
      'interiorAngle=100',
      'These values don’t give a whole number of 3–20 sides',
      'interiorAngle',
    ],
    [
      'annulus',
      'outerRadius=3 innerRadius=5',
      'Outer radius must exceed inner',
      'outerRadius innerRadius',
    ],
    ['circle', 'radius=0', 'Radius r must be greater than 0', 'radius'],
    ['circle', 'radius=1000001', 'Radius r must be at most 1,000,000', 'radius'],
    ['kite', 'sideA=((0.001²)²)²', 'Side a is too small to draw', 'sideA'],
    ['sector', 'radius=1 angle=360', 'Angle θ must be above 0° and below 360°', 'angle'],
    [
      'triangle',
      'sideA=1.1 sideB=2.2 sideC=3.3',
      'Any two sides must add up to more than the third',
      'sideA sideB sideC',
    ],
    [
      'triangle',
      'angleA=30 sideA=3 sideB=8',
      'The side opposite the given angle is too short to reach the third side',
      'angleA sideA sideB',
    ],
    [
      'triangle',
      'sideA=13 sideC=5 angleC=90',
      'The side opposite a right or obtuse angle must be the longest',
      'sideA sideC angleC',
    ],
    [
      'rectangle',
      'area=1000000 width=0.001',
      'These values give a length above the limit of 1,000,000',
      'area width',
    ],
    [
      'rectangle',
      'width=3 height=4 area=13',
      'The other values give area = 12. Change or clear it.',
      'area',
    ],
    [
      'rectangle',
      'area=13 width=2 height=4',
      'The other values give height h = 6.5. Change or clear it.',
      'height',
    ],
    [
      'square',
      'side=1 diagonal=1.41',
      'The other value gives diagonal d = √2 ≈ 1.414. Change or clear it.',
      'diagonal',
    ],
    [
      'triangle',
      'sideA=7 sideB=8 sideC=9 angleA=48.19',
      'The other values give angle A ≈ 48.1897°. Change or clear it.',
      'angleA',
    ],
    [
      'triangle',
      'angleA=60 angleB=60 angleC=70',
      'The other values give angle C = 60°. Change or clear it.',
      'angleC',
    ],
  ])('a %s with %s is refused with "%s"', (type, givens, message, keys) => {
    expect(solveShape({ type, givens: parseGivens(givens) })).toEqual({
      status: 'invalid',
      message,
      keys: keys.split(' '),
    });
  });

  test('without a route get a suggestion', () => {
    expect(solveShape({ type: 'segment', givens: parseGivens('radius=5 area=10') })).toMatchObject({
      message: expect.stringMatching(
        /enough to fix the segment.*Add angle θ or arc length\.$/,
      ) as string,
    });
  });

  test('are described with the decimal separator', () => {
    const outcome = solveShape(
      { type: 'circle', givens: parseGivens('radius=1.25 diameter=3') },
      ',',
    );
    expect(outcome).toMatchObject({ message: expect.stringContaining('= 2,5.') as string });
  });
});

test.each<[string, string]>([
  ['sideA=7 sideB=8 sideC=9', 'Solved from three sides'],
  ['sideA=7 sideB=8 angleC=50', 'Solved from two sides and the angle between them'],
  ['sideA=6 angleB=30 area=12', 'Solved from side a, angle B and area'],
  ['angleA=50 angleB=60 angleC=70', 'Add one more value, or place this example'],
  ['sideA=6', 'Add two more values, or place this example'],
])('a triangle with %s reads "%s"', (givens, statusText) => {
  expect(solveShape({ type: 'triangle', givens: parseGivens(givens) })).toMatchObject({
    statusText,
  });
});

describe('the perimeter of an ellipse', () => {
  function formatNotes(givens: string): string[] | undefined {
    const result = solveQuantity({ type: 'ellipse', givens: parseGivens(givens) }, 'perimeter');
    return result.getNotes?.(DEFAULT_DISPLAY_OPTIONS).map(formatMathAsText);
  }

  test('notes the true value where the approximation differs', () => {
    expect(formatNotes('semiAxisA=100 semiAxisB=1')).toEqual(['True perimeter ≈ 400.110']);
  });

  test('has no note where the two agree', () => {
    expect(formatNotes('semiAxisA=5 semiAxisB=3')).toEqual([]);
  });
});

test('a message names the area only when the area is given', () => {
  const givens = parseGivens('sideA=9 angleA=120 altitudeA=3');
  expect(solveShape({ type: 'triangle', givens })).toMatchObject({
    message: 'No triangle has all of these values',
  });
});

test.each<[ShapeType, string]>([
  ['kite', 'sideA=13 sideB=13 area=151'],
  ['trapezoid', 'angleA=90 angleC=90 area=24 perimeter=20'],
])('the two poses of the %s with %s count as one solution', (type, givens) => {
  expect(listValues(type, givens, 'area')).toHaveLength(1);
});
