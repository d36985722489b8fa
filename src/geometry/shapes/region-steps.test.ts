import {
  createCircle,
  createPolygon,
  createRectangle,
  formatExactResult,
  getKnownResult,
  resolveRegionFigure,
} from '../../../test/geometry/region-fixtures';
import type { Part } from '../../../test/geometry/region-fixtures';
import { formatSteps } from '../../../test/geometry/solver-fixtures';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import { formatMathAsText } from '../notation/plain-text';

const SQUARE = createRectangle('8', '8', ['-4', '-4']);
const SQUARE_MINUS_INCIRCLE: Part[] = [
  ['add', SQUARE],
  ['subtract', createCircle('4')],
];
const LENS: Part[] = [
  ['add', createCircle('6')],
  ['intersect', createCircle('6', ['6', '0'])],
];

function getAreaEquations(parts: readonly Part[], options = DEFAULT_DISPLAY_OPTIONS): string[] {
  return formatSteps(getKnownResult(resolveRegionFigure(parts), 'area'), options);
}

describe('steps', () => {
  test('nested parts are subtracted whole', () => {
    expect(getAreaEquations(SQUARE_MINUS_INCIRCLE)).toEqual([
      'square = 64',
      'circle = 16π',
      'Area = square − circle = 64 − 16π ≈ 13.735',
    ]);
  });

  test('a part’s step expands to its own derivation', () => {
    const steps = getKnownResult(resolveRegionFigure(SQUARE_MINUS_INCIRCLE), 'area').getSteps(
      DEFAULT_DISPLAY_OPTIONS,
    );
    expect(steps[1]?.getSubsteps?.().map(({ equation }) => formatMathAsText(equation))).toEqual([
      expect.stringContaining('πr²'),
    ]);
  });

  test('a partial overlap is split into circular segments', () => {
    expect(getAreaEquations(LENS)).toEqual([
      'segment = 12π − 9√3',
      expect.stringMatching(/^Area = 2 · segment = .* = 24π − 18√3 ≈ 44.221$/),
    ]);
  });

  test('equal holes are counted', () => {
    const holes = ['-2', '2'].map((x): Part => ['subtract', createCircle('2', [x, '0'])]);
    expect(getAreaEquations([['add', SQUARE], ...holes])[2]).toContain('square − 2 · circle');
  });

  test('the chosen value of π is used', () => {
    const equations = getAreaEquations(SQUARE_MINUS_INCIRCLE, {
      ...DEFAULT_DISPLAY_OPTIONS,
      piValue: '3.14',
    });
    expect(equations[2]).toMatch(/64 − 50.24 = 13.76$/);
  });
});

describe('a triangle without equal sectors at its corners', () => {
  const parts: Part[] = [
    ['add', createPolygon('0,0 4,0 0,3')],
    ['subtract', createCircle('1')],
    ['subtract', createCircle('1', ['4', '0'])],
    ['subtract', createCircle('1', ['0', '3'])],
  ];

  test('subtracts the sectors as one', () => {
    expect(getAreaEquations(parts)).toContain('Area = right triangle − sectors = 6 − π/2 ≈ 4.429');
  });

  test('has an exact perimeter', () => {
    expect(formatExactResult(resolveRegionFigure(parts), 'perimeter')).toBe('6 + π');
  });
});
