import {
  FRACTION_OPTIONS,
  createPolygonFigure,
  createSolvedFigure,
} from '../../../../test/geometry/figure-fixtures';
import {
  buildTestExportScene,
  getPathNodes,
  getPathPoints,
  getSceneTexts,
} from '../../../../test/geometry/scene-fixtures';
import { DEFAULT_DISPLAY_OPTIONS } from '../../model/display-options';
import { OVERLAY_KEYS } from '../../model/shape';
import { isPointInRectangle } from '../rectangle';
import type { Scene } from '../scene-node';

const TRIANGLE = createSolvedFigure('triangle', { sideA: '7', sideB: '8', sideC: '9' }).shape;
const CIRCLE = createSolvedFigure('circle', { radius: '10' }).shape;
const CAPTIONED = { area: 'all', hasCaption: true } as const;

function getCaptionText({ caption }: Scene): string {
  return getSceneTexts(caption?.nodes ?? []).join('');
}

test('the view has the size of the canvas', () => {
  expect(buildTestExportScene({ shapes: [TRIANGLE] })).toMatchObject({ width: 390, height: 600 });
});

test('a transparent background has no nodes', () => {
  expect(buildTestExportScene({ background: 'grid' }, { background: 'transparent' }).nodes).toEqual(
    [],
  );
});

describe('all shapes', () => {
  test('leaves a margin around overlays and moved labels', () => {
    const { shape } = createPolygonFigure('100,0 106,0 108,4', {
      overlays: OVERLAY_KEYS.filter((key) => key !== 'grid'),
      labelOverrides: { sideB: { offset: { x: -300, y: 0 } } },
    });
    const { width, height, nodes } = buildTestExportScene(
      { shapes: [shape] },
      { area: 'all', background: 'transparent' },
    );
    const points = getPathPoints(nodes).concat(nodes.filter((node) => node.kind === 'text'));
    const content = { left: 18, top: 18, right: width - 18, bottom: height - 18 };
    expect(points.filter((point) => !isPointInRectangle(point, content))).toEqual([]);
  });

  test.each(['0.001', '1000000'])('gives a circle of radius %s a usable size', (radius) => {
    const { height } = buildTestExportScene(
      { shapes: [createSolvedFigure('circle', { radius }).shape] },
      { area: 'all' },
    );
    expect(height).toBeGreaterThan(300);
    expect(height).toBeLessThan(2100);
  });

  test('is the view when the drawing is empty', () => {
    expect(buildTestExportScene({}, { area: 'all' })).toMatchObject({ width: 390, height: 600 });
  });
});

describe('the caption', () => {
  test('states decimal results with true relations', () => {
    const scene = buildTestExportScene({ shapes: [TRIANGLE] }, CAPTIONED);
    expect(getCaptionText(scene)).toBe('Area≈26.833Perimeter=24');
  });

  test('states exact results with their decimals and units', () => {
    const displayOptions = { ...FRACTION_OPTIONS, unit: 'cm' } as const;
    const scene = buildTestExportScene({ shapes: [TRIANGLE] }, CAPTIONED, { displayOptions });
    expect(getCaptionText(scene)).toBe('Area=125≈26.833 cm²Perimeter=24 cm');
  });

  test('draws a radical as a stroke', () => {
    const { caption } = buildTestExportScene({ shapes: [TRIANGLE] }, CAPTIONED, {
      displayOptions: FRACTION_OPTIONS,
    });
    expect(getPathNodes(caption?.nodes ?? []).filter(({ stroke }) => stroke)).toHaveLength(1);
  });

  test('goes below the view without covering it', () => {
    expect(buildTestExportScene({ shapes: [TRIANGLE] }, { hasCaption: true }).caption?.top).toBe(
      600,
    );
  });

  test('names a substituted π', () => {
    const displayOptions = { ...DEFAULT_DISPLAY_OPTIONS, piValue: '3.14' } as const;
    expect(
      getCaptionText(buildTestExportScene({ shapes: [CIRCLE] }, CAPTIONED, { displayOptions })),
    ).toContain('π as 3.14');
  });

  test('names each of several shapes', () => {
    expect(getCaptionText(buildTestExportScene({ shapes: [TRIANGLE, CIRCLE] }, CAPTIONED))).toMatch(
      /triangle.*Circle/i,
    );
  });

  test('describes only the selected shape', () => {
    const scene = buildTestExportScene({ shapes: [TRIANGLE, CIRCLE] }, CAPTIONED, {
      selectedShapeId: CIRCLE.id,
    });
    expect(getCaptionText(scene)).not.toContain('26.833');
  });

  test('counts the shapes that it leaves out', () => {
    const shapes = Array.from({ length: 20 }, (_, index) => ({ ...CIRCLE, id: String(index) }));
    expect(getCaptionText(buildTestExportScene({ shapes }, CAPTIONED))).toContain(
      'and 12 more shapes',
    );
  });
});
