import {
  createCircle,
  createEllipse,
  createPolygon,
  createPosedShape,
  createRectangle,
  findResult,
  formatExactResult,
  getArea,
  getKnownResult,
  resolveRegionFigure,
  type Part,
  type Pose,
} from '../../../test/geometry/region-fixtures';
import { createShape, type RegionOperation, type Shape } from '../model/shape';

const SQUARE = createRectangle('8', '8', ['-4', '-4']);

test.each<[string, Shape, RegionOperation, Shape, string, string]>([
  ['a square minus its incircle', SQUARE, 'subtract', createCircle('4'), '64 − 16π', '32 + 8π'],
  ['a lens', createCircle('6'), 'intersect', createCircle('6', ['6', '0']), '24π − 18√3', '8π'],
  ['a crescent', createCircle('6'), 'subtract', createCircle('6', ['6', '0']), '18√3 + 12π', '12π'],
  [
    'rectangles that share part of a side',
    SQUARE,
    'add',
    createRectangle('2', '1', ['4', '0']),
    '66',
    '36',
  ],
  ['a notch in a side', SQUARE, 'subtract', createRectangle('2', '1', ['2', '0']), '62', '36'],
  [
    'rectangles that share a corner',
    SQUARE,
    'add',
    createRectangle('1', '1', ['4', '4']),
    '65',
    '36',
  ],
  [
    'circles that touch outside',
    createCircle('0.1'),
    'add',
    createCircle('0.4', ['0.3', '0.4']),
    '17π/100',
    'π',
  ],
  [
    'circles that touch inside',
    createCircle('2'),
    'subtract',
    createCircle('1', ['0', '1']),
    '3π',
    '6π',
  ],
  [
    'identical circles, one rotated',
    createCircle('2'),
    'add',
    createCircle('2', ['0', '0', '37']),
    '4π',
    '4π',
  ],
  ['a circle minus itself', createCircle('2'), 'subtract', createCircle('2'), '0', '0'],
  [
    'the intersection of disjoint parts',
    SQUARE,
    'intersect',
    createCircle('1', ['9', '0']),
    '0',
    '0',
  ],
  [
    'an annulus with its hole filled',
    createPosedShape('annulus', { outerRadius: '3', innerRadius: '1' }),
    'add',
    createCircle('1'),
    '9π',
    '6π',
  ],
  [
    'a circle minus one of its sectors',
    createCircle('6'),
    'subtract',
    createPosedShape('sector', { radius: '6', angle: '75' }, ['0', '0', '30']),
    '57π/2',
    '12 + 19π/2',
  ],
  [
    'a ring sector of 50°',
    createPosedShape('sector', { radius: '5', angle: '50' }),
    'subtract',
    createCircle('3'),
    '20π/9',
    '4 + 20π/9',
  ],
  [
    'a circle minus a sector of 50°',
    createCircle('6'),
    'subtract',
    createPosedShape('sector', { radius: '6', angle: '50' }),
    '31π',
    '12 + 31π/3',
  ],
  [
    'a leaf of two quarter circles',
    createPosedShape('sector', { radius: '2', angle: '90' }),
    'intersect',
    createPosedShape('sector', { radius: '2', angle: '90' }, ['2', '2', '180']),
    '2π − 4',
    '2π',
  ],
  [
    'a square rotated by 37° in a circle',
    createCircle('9'),
    'subtract',
    createRectangle('2', '2', ['0', '0', '37']),
    '81π − 4',
    '8 + 18π',
  ],
  [
    'a sliver that floats cannot resolve',
    createRectangle('1 + 1e-20', '1'),
    'subtract',
    createRectangle('1', '2', ['0', '-0.5']),
    '1/100000000000000000000',
    '100000000000000000001/50000000000000000000',
  ],
  [
    'a round ellipse that crosses a side',
    SQUARE,
    'subtract',
    createEllipse('2', '2', ['4', '0']),
    '64 − 2π',
    '28 + 2π',
  ],
])('exact area and perimeter of %s', (_name, first, operation, second, area, perimeter) => {
  const figure = resolveRegionFigure([
    ['add', first],
    [operation, second],
  ]);
  expect([formatExactResult(figure, 'area'), formatExactResult(figure, 'perimeter')]).toEqual([
    area,
    perimeter,
  ]);
});

test.each<[string, Shape, RegionOperation, Shape, string]>([
  [
    'inscribed in a rectangle',
    createRectangle('8', '4', ['-4', '-2']),
    'subtract',
    createEllipse('4', '2'),
    '32 − 8π',
  ],
  [
    'around a circle that it touches',
    createEllipse('4', '2', ['0', '0', '20']),
    'subtract',
    createCircle('2'),
    '4π',
  ],
  ['inside a circle that it touches', createCircle('4'), 'subtract', createEllipse('4', '2'), '8π'],
  ['beside a square', SQUARE, 'add', createEllipse('2', '1', ['6', '0']), '64 + 2π'],
  [
    'added to an identical one',
    createEllipse('4', '2'),
    'add',
    createEllipse('2', '4', ['0', '0', '90']),
    '8π',
  ],
])('an ellipse %s has an exact area', (_name, first, operation, second, area) => {
  expect(
    formatExactResult(
      resolveRegionFigure([
        ['add', first],
        [operation, second],
      ]),
      'area',
    ),
  ).toBe(area);
});

test.each<[string, Shape, string]>([
  [
    'an ellipse that crosses a side by 10⁻⁸',
    createEllipse('4.00000001', '1', ['0', '0.7']),
    'An ellipse can’t cross',
  ],
  ['an arc', createPosedShape('arc', { radius: '1', angle: '90' }), 'Only closed shapes'],
  ['a polygon that crosses itself', createPolygon('0,0 2,2 2,0 0,2'), 'crosses itself'],
  ['a polygon without area', createPolygon('0,0 1,1 2,2'), 'no area'],
  [
    'an example figure',
    createPosedShape('triangle', { sideA: '6', altitudeA: '4' }),
    'needs more information',
  ],
])('%s is refused with the reason', (_name, shape, reason) => {
  const figure = resolveRegionFigure([
    ['add', SQUARE],
    ['subtract', shape],
  ]);
  expect(findResult(figure, 'area')).toMatchObject({
    reason: expect.stringContaining(reason) as string,
  });
});

test('a perimeter that includes an ellipse is marked as an approximation', () => {
  const figure = resolveRegionFigure([
    ['add', SQUARE],
    ['subtract', createEllipse('2', '1')],
  ]);
  expect(getKnownResult(figure, 'perimeter').isApproximation).toBe(true);
});

test('merged vertices on another part’s side count once, though one is approximate', () => {
  const points: Pose[] = [
    ['0', '0.1'],
    ['1', '-2'],
    ['0.5', 0],
    ['0.5', '0'],
    ['0', '1'],
  ];
  const polygon = createShape({
    id: '',
    type: 'polygon',
    vertices: points.map(([x, y]) => ({ x, y })),
  });
  const area = getArea([
    ['add', createRectangle('3', '1', ['1', '0', '180'])],
    ['intersect', polygon],
  ]);
  expect(area.toNumber()).toBeCloseTo(19 / 56, 12);
});

test('21 parts are refused', () => {
  const figure = resolveRegionFigure(Array.from({ length: 21 }, (): Part => ['add', SQUARE]));
  expect(findResult(figure, 'area')).toMatchObject({
    reason: 'A region can have at most 20 parts',
  });
});
