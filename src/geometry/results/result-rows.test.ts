import {
  FRACTION_OPTIONS,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
  getResultTexts,
  getRowTexts,
  getStepTexts,
  getValueDisplay,
} from '../../../test/geometry/figure-fixtures';
import type { Figure } from '../figures/figure';
import { resolveFigure } from '../figures/resolve-figures';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import type { DisplayOptions } from '../model/display-options';
import { OVERLAY_KEYS } from '../model/shape';
import { formatMathAsText } from '../notation/plain-text';
import type { ResultRow } from './result-row';
import { getListedRows, getResultRows, getSummaryRows } from './result-rows';
import { formatRowAsText, formatWorkedSolution } from './result-text';

const hexagon = createSolvedFigure('regularPolygon', { sideCount: '6', side: '2' });
const rightTriangle = createPolygonFigure('0,0 4,0 0,3');
const exampleTriangle = createSolvedFigure(
  'triangle',
  { sideC: '6', altitudeC: '3' },
  { overlays: OVERLAY_KEYS },
);

function getRows(figure: Figure, options: Partial<DisplayOptions>): readonly ResultRow[] {
  return getResultRows(figure, { ...DEFAULT_DISPLAY_OPTIONS, ...options }, 'grid');
}

function getForms(figure: Figure, key: string, options: Partial<DisplayOptions> = {}): string[] {
  const { primary, secondary } = getValueDisplay(getRows(figure, options), key);
  return (secondary ? [primary, secondary] : [primary]).map(formatMathAsText);
}

function getNotes(figure: Figure, key: string, options: Partial<DisplayOptions> = {}): string[] {
  return getValueDisplay(getRows(figure, options), key).notes.map(formatMathAsText);
}

describe('number forms', () => {
  test('a decimal has the exact form beside it', () => {
    expect(getForms(hexagon, 'area')).toEqual(['10.392', '6√3']);
  });

  test('an exact form has the decimal beside it', () => {
    expect(getForms(hexagon, 'area', FRACTION_OPTIONS)).toEqual(['6√3', '≈ 10.392']);
  });

  test('an integer has one form', () => {
    expect(getForms(hexagon, 'perimeter')).toEqual(['12']);
  });

  test('a decimal never has an approximate fraction beside it', () => {
    expect(getForms(rightTriangle, 'angleB')).toEqual(['36.870°']);
  });

  test('a rounded terminating decimal is shown in full, not as a long fraction', () => {
    const rectangle = createSolvedFigure('rectangle', { width: '1.234', height: '5.678' });
    expect(getForms(rectangle, 'area', DEFAULT_DISPLAY_OPTIONS)).toEqual(['7.007', '7.006652']);
  });

  test('a value without an exact form is an approximate fraction', () => {
    expect(getForms(rightTriangle, 'angleB', FRACTION_OPTIONS)[0]).toMatch(/^≈ \d+\/\d+°$/);
  });

  test('the perimeter of an ellipse is approximate as a decimal too', () => {
    const ellipse = createSolvedFigure('ellipse', { semiAxisA: '100', semiAxisB: '1' });
    expect(getForms(ellipse, 'perimeter')).toEqual(['≈ 400.014']);
  });
});

describe('notes', () => {
  test('an angle shows radians on request', () => {
    expect(getNotes(hexagon, 'interiorAngle', { showRadians: true })).toEqual(['2π/3 rad']);
  });

  test('a length in inches shows sixteenths', () => {
    expect(getNotes(hexagon, 'apothem', { unit: 'in' })).toEqual(['≈ 1 3/4 in']);
  });

  test('a substituted π is named beside the result', () => {
    const annulus = createSolvedFigure('annulus', { outerRadius: '10', innerRadius: '6' });
    expect(getNotes(annulus, 'area', { piValue: '3.14' })).toEqual(['with π as 3.14']);
  });

  test('a result without π does not name it', () => {
    expect(getNotes(hexagon, 'area', { piValue: '3.14' })).toEqual([]);
  });

  test('an acute angle of a right triangle lists its ratios', () => {
    expect(getNotes(rightTriangle, 'angleB')).toEqual([
      'sin B = 3/5',
      'cos B = 4/5',
      'tan B = 3/4',
    ]);
  });

  test('an angle of another triangle lists none', () => {
    expect(getNotes(createPolygonFigure('0,0 6,0 8,4'), 'angleA')).toEqual([]);
  });
});

describe('rows that depend on position', () => {
  const transform = createTransform('2', '-1');
  const circle = createSolvedFigure('circle', { radius: '3' }, { transform });

  function createEllipse(rotation: string): Figure {
    const fields = { transform: createTransform('0', '1', rotation) };
    return createSolvedFigure('ellipse', { semiAxisA: '5', semiAxisB: '2' }, fields);
  }

  test.each([
    [circle, '(x − 2)² + (y + 1)² = 9'],
    [createEllipse('0'), 'x²/25 + (y − 1)²/4 = 1'],
    [createEllipse('90'), 'x²/4 + (y − 1)²/25 = 1'],
    [createEllipse('30'), undefined],
  ])('a Cartesian background shows the equation (%#)', (figure, expected) => {
    expect(getResultTexts(figure).equation).toBe(expected);
  });

  test('another background shows no equation', () => {
    expect(getRowTexts(getRows(circle, {}))).not.toHaveProperty('equation');
  });

  test('a point shows its coordinates', () => {
    const point = createPolygonFigure('1,2', { type: 'point', transform });
    expect(getResultTexts(point)).toEqual({ coordinates: '(3, 1)' });
  });

  test('the slope of a line segment follows its rotation', () => {
    const fields = { type: 'lineSegment', transform: createTransform('0', '0', '45') } as const;
    expect(getResultTexts(createPolygonFigure('0,0 2,0', fields))).toMatchObject({
      distance: '2',
      slope: '1',
    });
  });
});

describe('overlay rows', () => {
  test('a triangle gains its cevians and centres', () => {
    const figure = createPolygonFigure('0,0 4,0 0,3', { overlays: OVERLAY_KEYS });
    expect(getResultTexts(figure)).toMatchObject({
      medianA: '5/2',
      bisectorA: '12√2/7',
      centerG: '(4/3, 1)',
      centerH: '(0, 0)',
      centerI: '(1, 1)',
      centerO: '(2, 3/2)',
    });
  });

  test('a triangle with a straight vertex gains its medians and altitudes', () => {
    const figure = createPolygonFigure('0,0 2,0 4,0 0,3', { overlays: OVERLAY_KEYS });
    expect(getResultTexts(figure)).toMatchObject({ medianA: '5/2', altitudeA: '12/5' });
  });

  test.each([
    [createSolvedFigure('square', { side: '8' }, { overlays: OVERLAY_KEYS })],
    [createPolygonFigure('0,0 8,0 8,8 0,8', { overlays: OVERLAY_KEYS })],
  ])('a square gains both radii (%#)', (figure) => {
    expect(getResultTexts(figure)).toMatchObject({ inradius: '4', circumradius: '4√2' });
  });

  test('a rotation keeps a circumradius exact', () => {
    const fields = { overlays: OVERLAY_KEYS, transform: createTransform('1', '2', '37') };
    expect(getResultTexts(createPolygonFigure('0,0 4,0 4,3 0,3', fields)).circumradius).toBe('5/2');
  });

  test('the circumradius of a nearly cyclic polygon is approximate', () => {
    const figure = createPolygonFigure('0,0 4,0 4,3 0,3.000001', { overlays: ['circumcircle'] });
    expect(getResultTexts(figure).circumradius).toBe('≈ 5/2');
  });

  test('a median of an example figure needs more information', () => {
    expect(getResultTexts(exampleTriangle).medianC).toBe('needs more information');
  });

  test('an example figure shows no centre', () => {
    expect(getResultTexts(exampleTriangle)).not.toHaveProperty('centerG');
  });
});

describe('getSummaryRows', () => {
  test.each([
    ['a triangle', rightTriangle, ['area', 'perimeter']],
    ['a self-intersecting polygon', createPolygonFigure('0,0 2,2 2,0 0,2'), ['area', 'perimeter']],
    [
      'a circle without its given circumference',
      createSolvedFigure('circle', { circumference: '12' }),
      ['area', 'radius'],
    ],
    ['an example figure', exampleTriangle, ['area', 'sideC']],
    [
      'a line segment',
      createPolygonFigure('0,0 1,1', { type: 'lineSegment' }),
      ['distance', 'midpoint'],
    ],
  ])('summarises %s', (_, figure, expected) => {
    expect(getSummaryRows(figure, FRACTION_OPTIONS).map(({ key }) => key)).toEqual(expected);
  });
});

describe('text', () => {
  test.each(['decimal', 'fraction'] as const)('a %s row is copied as a true chain', (format) => {
    const texts = getRows(hexagon, { numberFormat: format, unit: 'cm' }).map(formatRowAsText);
    expect(texts).toContain('Area = 6√3 ≈ 10.392 cm²');
  });

  test('a worked solution starts with the title and the givens', () => {
    const circle = createSolvedFigure('circle', { radius: '2' });
    expect(formatWorkedSolution(circle, FRACTION_OPTIONS, 'grid')).toMatch(
      /^Circle\n\nGiven\n {2}Radius r = 2\n\nArea = 4π ≈ 12.566\n {2}\S/,
    );
  });

  test('a worked solution derives each side once', () => {
    const solution = formatWorkedSolution(rightTriangle, FRACTION_OPTIONS, 'grid');
    expect(solution.match(/Use the distance formula/g)).toHaveLength(3);
  });
});

describe('getListedRows', () => {
  const movedTriangle = resolveFigure({
    ...rightTriangle.shape,
    transform: createTransform('7', '2'),
  });
  const listRows = (figure: Figure, expandedKey: string | null = null): readonly ResultRow[] =>
    getListedRows(figure, FRACTION_OPTIONS, 'cartesian', expandedKey);

  test('has the values of all result rows', () => {
    const figure = resolveFigure({ ...movedTriangle.shape, overlays: OVERLAY_KEYS });
    expect(getRowTexts(listRows(figure))).toEqual(getResultTexts(figure));
  });

  test('keeps a collapsed row when its figure moves', () => {
    expect(listRows(movedTriangle)[0]).toBe(listRows(rightTriangle)[0]);
  });

  test('gives the expanded row the steps of the moved coordinates', () => {
    listRows(rightTriangle, 'area');
    const steps = getValueDisplay(listRows(movedTriangle, 'area'), 'area').getSteps();
    expect(steps.map(({ equation }) => formatMathAsText(equation))).toEqual(
      getStepTexts(createPolygonFigure('7,2 11,2 7,5'), 'area'),
    );
  });

  test.each(['area', 'perimeter', 'sideBC', 'angleB', 'angleC', 'sideF1A'])(
    'gives %s of a long polygon the steps of the moved coordinates',
    (key) => {
      const createZigzag = (x: number, y: number): string => {
        const top = Array.from({ length: 30 }, (_, index) => `${x + index},${y + 2 + (index % 2)}`);
        return [...top, `${x + 29},${y}`, `${x},${y}`].join(' ');
      };
      const figure = createPolygonFigure(createZigzag(0, 0), {
        transform: createTransform('7', '2'),
      });
      const steps = getValueDisplay(listRows(figure, key), key).getSteps();
      expect(steps.map(({ equation }) => formatMathAsText(equation))).toEqual(
        getStepTexts(createPolygonFigure(createZigzag(7, 2)), key),
      );
    },
  );

  test('follows a change of the display options', () => {
    listRows(rightTriangle);
    const rows = getListedRows(rightTriangle, DEFAULT_DISPLAY_OPTIONS, 'cartesian', null);
    expect(getRowTexts(rows)).toEqual(getResultTexts(rightTriangle, DEFAULT_DISPLAY_OPTIONS));
  });
});
