import {
  createTestContext,
  getPathNodes,
  getPathPoints,
  getSceneTexts,
} from '../../../test/geometry/scene-fixtures';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import { BACKGROUNDS } from '../model/drawing';
import { getDistanceToSegment } from '../figures/vector';
import { buildBackgroundScene } from './background';
import type { BackgroundOptions } from './background';
import { projectPoint } from './scene-context';

const CARTESIAN: BackgroundOptions = {
  background: 'cartesian',
  baseScale: 1,
  hasCoordinateGrid: false,
};

function getAxisNumbers(context: ReturnType<typeof createTestContext>, baseScale = 1): string[] {
  return getSceneTexts(buildBackgroundScene(context, { ...CARTESIAN, baseScale }));
}

test('at 100% every unit is numbered, with a true minus sign', () => {
  expect(getAxisNumbers(createTestContext()).slice(0, 13).join(' ')).toBe(
    '−6 −5 −4 −3 −2 −1 0 1 2 3 4 5 6',
  );
});

test('the origin is numbered once', () => {
  expect(getAxisNumbers(createTestContext()).filter((text) => text === '0')).toHaveLength(1);
});

test('at 10% fewer units are numbered', () => {
  expect(getAxisNumbers(createTestContext({ pointsPerUnit: 3.2 })).slice(6, 9)).toEqual([
    '0',
    '10',
    '20',
  ]);
});

test('at 1000% half units are numbered', () => {
  expect(getAxisNumbers(createTestContext({ pointsPerUnit: 320 })).slice(0, 3)).toEqual([
    '−0.5',
    '0',
    '0.5',
  ]);
});

describe('at a base scale of 0.1', () => {
  const numbers = getAxisNumbers(createTestContext({ pointsPerUnit: 320 }), 0.1);

  test('the numbers are tenths', () => {
    expect(numbers).toEqual(expect.arrayContaining(['0.2', '0.4', '0.6']));
  });

  test('no number shows a floating-point error', () => {
    expect(numbers.filter((text) => text.length > 4)).toEqual([]);
  });
});

test('the numbers use the decimal separator of the region', () => {
  const displayOptions = { ...DEFAULT_DISPLAY_OPTIONS, decimalSeparator: ',' } as const;
  expect(getAxisNumbers(createTestContext({ pointsPerUnit: 320 }, { displayOptions }))).toContain(
    '0,5',
  );
});

test('far from the origin the numbers stay in view', () => {
  const nodes = buildBackgroundScene(createTestContext({ center: { x: 1e6, y: 1e6 } }), CARTESIAN);
  const numbers = nodes.filter((node) => node.kind === 'text');
  expect(numbers.filter(({ text, x, y }) => text === '1000000' && x > 0 && y < 600)).toHaveLength(
    2,
  );
});

test('the coordinate grid overlay numbers the axes of a plain background', () => {
  const options = { ...CARTESIAN, background: 'plain', hasCoordinateGrid: true } as const;
  expect(getSceneTexts(buildBackgroundScene(createTestContext(), options))).toContain('3');
});

test('a transparent background draws nothing', () => {
  expect(buildBackgroundScene(createTestContext(), { ...CARTESIAN, isTransparent: true })).toEqual(
    [],
  );
});

test('three isometric lines meet at each lattice point', () => {
  const context = createTestContext({ center: { x: 1.3, y: -2.1 } });
  const points = getPathPoints(
    buildBackgroundScene(context, { ...CARTESIAN, background: 'isometric' }).slice(1),
  );
  const latticePoint = projectPoint(context.viewport, { x: (3 * Math.sqrt(3)) / 2, y: -0.5 });
  const lineStarts = points.filter(
    (start, index) =>
      index % 2 === 0 &&
      getDistanceToSegment(latticePoint, start, points[index + 1] ?? start) < 1e-6,
  );
  expect(lineStarts).toHaveLength(3);
});

test.each(BACKGROUNDS)('%s background covers the overscan', (background) => {
  const nodes = buildBackgroundScene(createTestContext({}, { overscan: 300 }), {
    ...CARTESIAN,
    background,
  });
  for (const node of getPathNodes(nodes)) {
    expect(Math.min(...getPathPoints([node]).map(({ x }) => x))).toBeLessThanOrEqual(-300);
  }
});
