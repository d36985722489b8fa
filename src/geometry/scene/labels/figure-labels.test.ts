import * as fc from 'fast-check';

import {
  FRACTION_OPTIONS,
  createCoordinatesArbitrary,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
} from '../../../../test/geometry/figure-fixtures';
import {
  createTestContext,
  getPathNodes,
  getSceneTexts,
} from '../../../../test/geometry/scene-fixtures';
import type { Figure } from '../../figures/figure';
import { WorldFigure } from '../../figures/world-figure';
import { DEFAULT_DISPLAY_OPTIONS } from '../../model/display-options';
import { DEFAULT_STYLE, IDENTITY_TRANSFORM } from '../../model/shape';
import { getAxisStrips } from '../axes';
import { buildFigureScenes } from '../figure-scenes';
import { doRectanglesIntersect, projectBounds } from '../rectangle';
import type { SceneContext } from '../scene-context';
import type { LabelBox } from '../scene-node';
import { findObstacle } from './obstacles';

const CONTEXT = createTestContext({ width: 800, height: 800 });
const SIDES = { sideA: '7', sideB: '8', sideC: '9' };

function getLabelBoxes(figure: Figure, overrides: Partial<SceneContext> = {}): LabelBox[] {
  return buildFigureScenes([figure], { ...CONTEXT, ...overrides }).flatMap(
    ({ labelBoxes }) => labelBoxes,
  );
}

/** Label key to text. */
function getLabels(figure: Figure, overrides: Partial<SceneContext> = {}): Record<string, string> {
  return Object.fromEntries(getLabelBoxes(figure, overrides).map(({ key, text }) => [key, text]));
}

/** The keys of the labels that overlap another label or an outline. */
function findCollisions(figures: readonly Figure[]): string[] {
  const scenes = buildFigureScenes(figures, CONTEXT);
  const boxes = scenes.flatMap(({ labelBoxes }) => labelBoxes).filter(({ text }) => text !== '90°');
  const lines = scenes.flatMap(({ body }) => body.getOutlineObstacles());
  return boxes
    .filter(
      (box) =>
        findObstacle(box, lines) ||
        boxes.some((other) => other !== box && doRectanglesIntersect(box, other)),
    )
    .map(({ key }) => key);
}

function countTicks(figure: Figure): number {
  const nodes = buildFigureScenes([figure], CONTEXT).flatMap((scene) =>
    getPathNodes(scene.shapeNodes),
  );
  const ticks = nodes.find(
    ({ stroke }) =>
      stroke?.color === DEFAULT_STYLE.strokeColor && stroke.width < DEFAULT_STYLE.strokeWidth,
  );
  return (ticks?.commands.length ?? 0) / 2;
}

function createRingCoordinates(vertexCount: number, radius: number): string {
  return Array.from({ length: vertexCount }, (_, index) => {
    const radians = (2 * Math.PI * index) / vertexCount;
    return `${(radius * Math.cos(radians)).toFixed(5)},${(radius * Math.sin(radians)).toFixed(5)}`;
  }).join(' ');
}

describe('content', () => {
  test('a triangle shows its vertex names, sides with their unit, and short angles', () => {
    const displayOptions = { ...DEFAULT_DISPLAY_OPTIONS, unit: 'cm' } as const;
    expect(getLabels(createSolvedFigure('triangle', SIDES), { displayOptions })).toEqual({
      'vertex:0': 'A',
      'vertex:1': 'B',
      'vertex:2': 'C',
      sideA: '7 cm',
      sideB: '8 cm',
      sideC: '9 cm',
      angleA: '48.2°',
      angleB: '58.4°',
      angleC: '73.4°',
    });
  });

  test('fraction mode shows an exact length', () => {
    expect(
      getLabels(createPolygonFigure('0,0 6,0 0,3'), { displayOptions: FRACTION_OPTIONS }).sideA,
    ).toBe('3√5');
  });

  test('fraction mode shows an inexact angle as a short decimal', () => {
    expect(
      getLabels(createPolygonFigure('0,0 8,0 0,6'), { displayOptions: FRACTION_OPTIONS }).angleB,
    ).toBe('36.9°');
  });

  test('a radius is labelled with its symbol', () => {
    expect(getLabels(createSolvedFigure('circle', { radius: '4' })).radius).toBe('r = 4');
  });

  test('a rounded radius follows "≈"', () => {
    expect(getLabels(createSolvedFigure('circle', { area: '50' })).radius).toBe('r ≈ 3.99');
  });

  test('an example figure says so and shows no assumed value', () => {
    const labels = getLabels(createSolvedFigure('triangle', { sideC: '8', altitudeC: '5' }));
    const valueKeys = Object.keys(labels).filter((key) => !key.startsWith('vertex'));
    expect(valueKeys.sort()).toEqual(['altitudeC', 'example', 'sideC']);
  });
});

describe('marks', () => {
  test('a right angle has a mark', () => {
    expect(getLabels(createPolygonFigure('0,0 4,0 0,3')).angleA).toBe('90°');
  });

  test('an angle that only rounds to 90° has a value, not a mark', () => {
    expect(getLabels(createPolygonFigure('0,0 4,0 0.001,3')).angleA).toBe('90.0°');
  });

  test('the right central angle of an arc, which has no sides to mark, has a value', () => {
    const scenes = buildFigureScenes(
      [createSolvedFigure('arc', { radius: '5', angle: '90' })],
      CONTEXT,
    );
    expect(scenes.flatMap(({ labelNodes }) => getSceneTexts(labelNodes)).join('')).toContain('90°');
  });

  test('equal sides have ticks', () => {
    expect(countTicks(createPolygonFigure('0,0 6,0 3,5'))).toBe(2);
  });

  test('nearly equal sides have no ticks', () => {
    expect(countTicks(createPolygonFigure('0,0 6,0 3.0001,5'))).toBe(0);
  });
});

describe('visibility', () => {
  const getValueKeys = (
    figure: Figure,
    labelVisibility: SceneContext['labelVisibility'],
  ): string[] =>
    Object.keys(getLabels(figure, { labelVisibility }))
      .filter((key) => !key.startsWith('vertex'))
      .sort();

  test('"givens" hides derived values', () => {
    expect(getValueKeys(createSolvedFigure('triangle', SIDES), 'givens')).toEqual([
      'sideA',
      'sideB',
      'sideC',
    ]);
  });

  test('"none" leaves only the vertex names', () => {
    const labels = getLabels(createSolvedFigure('triangle', SIDES), { labelVisibility: 'none' });
    expect(Object.values(labels)).toEqual(['A', 'B', 'C']);
  });

  test('a question keeps the "x" of its unknown', () => {
    const figure = createSolvedFigure('triangle', SIDES, {
      labelOverrides: { angleA: { text: 'x' } },
    });
    expect(getLabels(figure, { labelVisibility: 'givens' }).angleA).toBe('x');
  });

  test('an answer key shows the value of "x"', () => {
    const figure = createSolvedFigure('triangle', SIDES, {
      labelOverrides: { sideC: { text: 'x' } },
    });
    expect(getLabels(figure, { labelVisibility: 'answers' }).sideC).toBe(`x = ${SIDES.sideC}`);
  });

  test('an answer key keeps the angles that overlays cross', () => {
    const figure = createSolvedFigure('triangle', SIDES, { overlays: ['angleBisectors'] });
    expect(getLabels(figure, { labelVisibility: 'answers' })).toHaveProperty('angleA');
  });

  test('a hidden label is left out', () => {
    const figure = createSolvedFigure('triangle', SIDES, {
      labelOverrides: { sideA: { isHidden: true } },
    });
    expect(getLabels(figure)).not.toHaveProperty('sideA');
  });
});

describe('positioning', () => {
  test('an offset moves a label from its automatic position', () => {
    const findBox = (figure: Figure): LabelBox | undefined =>
      getLabelBoxes(figure).find(({ key }) => key === 'sideA');
    const automatic = findBox(createSolvedFigure('triangle', SIDES));
    const moved = findBox(
      createSolvedFigure('triangle', SIDES, {
        labelOverrides: { sideA: { offset: { x: 30, y: -12 } } },
      }),
    );
    expect(moved?.left).toBeCloseTo((automatic?.left ?? NaN) + 30);
    expect(moved?.top).toBeCloseTo((automatic?.top ?? NaN) - 12);
  });

  test('the base of a thin triangle on the x axis is labelled below it', () => {
    const figure = createPolygonFigure('0,0 10,0 5,0.3');
    const boxes = getLabelBoxes(figure, { hasNumberedAxes: true });
    expect(boxes.find(({ text }) => text === '10')?.top).toBeGreaterThan(
      CONTEXT.viewport.height / 2,
    );
  });

  test.each([
    ['counterclockwise', '0,0 8,0 8,-6 0,-6', true],
    ['clockwise', '0,0 8,0 8,6 0,6', true],
    ['counterclockwise', '0,0 8,0 8,6 0,6', false],
    ['clockwise', '0,0 8,0 8,-6 0,-6', false],
  ])('the names and sides of a %s rectangle (%s) lie outside it', (_, points, isReflected) => {
    const transform = { ...IDENTITY_TRANSFORM, isReflected };
    const figure = createPolygonFigure(points, { transform });
    const outline = projectBounds(CONTEXT.viewport, figure.bounds);
    const outerBoxes = getLabelBoxes(figure).filter((box) => !doRectanglesIntersect(box, outline));
    expect(outerBoxes).toHaveLength(8);
  });

  test('a thin triangle keeps its names and sides, and drops its angles', () => {
    const labels = getLabels(createPolygonFigure('0,0 10,0 5,0.3'));
    expect(Object.values(labels).sort()).toEqual(['10', '5.01', '5.01', 'A', 'B', 'C']);
  });

  test('a given angle is shown even when it is too narrow for its label', () => {
    expect(
      getLabels(createSolvedFigure('triangle', { sideB: '9', sideC: '10', angleA: '4' })).angleA,
    ).toBe('4°');
  });

  test('a diagonal label with no free position does not displace a vertex name', () => {
    const kite = createSolvedFigure('kite', { sideA: '2.8', sideB: '4.5', diagonalP: '6' });
    const displayOptions = { ...DEFAULT_DISPLAY_OPTIONS, unit: 'cm' } as const;
    const viewport = { ...CONTEXT.viewport, pointsPerUnit: 29 };
    expect(getLabels(kite, { displayOptions, viewport })).toMatchObject({
      diagonalP: 'p = 6 cm',
      'vertex:2': 'C',
    });
  });

  test('the labels of a regular 20-gon do not collide', () => {
    expect(
      findCollisions([createSolvedFigure('regularPolygon', { sideCount: '20', side: '1.5' })]),
    ).toEqual([]);
  });

  test('the labels of a square and its incircle do not collide', () => {
    const square = createSolvedFigure(
      'square',
      { side: '8' },
      { transform: createTransform('-4', '-4') },
    );
    expect(findCollisions([square, createSolvedFigure('circle', { radius: '4' })])).toEqual([]);
  });

  test('the labels of any polygon avoid each other and its outline', () => {
    const property = fc.property(createCoordinatesArbitrary(3, 8), (coordinates) => {
      expect(findCollisions([createPolygonFigure(coordinates)])).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a polygon of 1,000 vertices has no labels', () => {
    expect(getLabels(createPolygonFigure(createRingCoordinates(1000, 10)))).toEqual({});
  });

  test('a polygon of 1,000 vertices is labelled when zoomed in', () => {
    const viewport = { ...CONTEXT.viewport, center: { x: 40, y: 0 }, pointsPerUnit: 320 };
    expect(
      getLabels(createPolygonFigure(createRingCoordinates(1000, 40)), { viewport }),
    ).toHaveProperty('vertex:0', 'A');
  });

  test('a side on an axis is labelled clear of the axis numbers', () => {
    const strips = getAxisStrips({ ...CONTEXT, hasNumberedAxes: true });
    const sideBoxes = getLabelBoxes(createPolygonFigure('0,0 4,0 0,3'), {
      hasNumberedAxes: true,
    }).filter(({ key }) => key.startsWith('side'));
    expect(sideBoxes.filter((box) => !findObstacle(box, strips))).toHaveLength(3);
  });
});

test('a reflected polygon has its angles labelled where its mirror image has', () => {
  const transform = { ...IDENTITY_TRANSFORM, isReflected: true };
  const listAngleBoxes = (figure: Figure): LabelBox[] =>
    getLabelBoxes(figure).filter(({ key }) => key.startsWith('angle'));
  const boxes = listAngleBoxes(createPolygonFigure('0,1 9,1 3,8', { transform }));
  const expected = listAngleBoxes(createPolygonFigure('0,-1 9,-1 3,-8'));
  expect(boxes).toHaveLength(3);
  expect(boxes).toEqual(expected);
});

/** The same figure on a geometry without `annotateVertices`. */
function annotateAllVertices({ shape, localGeometry, transform }: Figure): Figure {
  const { contours, vertices, center, annotations, handles, getMeasurements } = localGeometry;
  const geometry = { contours, vertices, center, annotations, handles, getMeasurements };
  return new WorldFigure(
    shape,
    { ...geometry, isExample: false, selfIntersection: null },
    transform,
  );
}

describe('a long polygon that is partly in view', () => {
  const topVertices = Array.from({ length: 100 }, (_, index) => `${4 * index},${3 * (index % 2)}`);
  const coordinates = [...topVertices, '396,-40', '0,-40'].join(' ');

  test('has the labels that it has when all of it is annotated', () => {
    const figure = createPolygonFigure(coordinates, {
      transform: createTransform('-150', '-110', '37'),
    });
    const boxes = getLabelBoxes(figure);
    const expected = getLabelBoxes(annotateAllVertices(figure));
    expect(boxes.length).toBeGreaterThan(10);
    expect(boxes).toEqual(expected);
  });

  test('shows a label that was moved into view from a side out of view', () => {
    const labelOverrides = { sideKL: { offset: { x: -1300, y: -200 } } };
    expect(getLabels(createPolygonFigure(coordinates, { labelOverrides }))['sideKL']).toBe('5');
  });
});
