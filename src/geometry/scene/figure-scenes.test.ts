import * as fc from 'fast-check';

import {
  createCoordinatesArbitrary,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
} from '../../../test/geometry/figure-fixtures';
import {
  createTestContext,
  getPathNodes,
  getPathPoints,
  getSceneTexts,
} from '../../../test/geometry/scene-fixtures';
import type { Figure } from '../figures/figure';
import { resolveFigures } from '../figures/resolve-figures';
import { getDistance } from '../figures/vector';
import { DEFAULT_STYLE, OVERLAY_KEYS, createShape } from '../model/shape';
import { buildFigureScenes, listNodeGroups } from './figure-scenes';
import { PALETTES } from './palette';
import { projectPoint } from './scene-context';
import type { SceneNode } from './scene-node';

function buildNodes(figure: Figure, context = createTestContext()): SceneNode[] {
  return listNodeGroups(buildFigureScenes([figure], context)).flat();
}

describe('outlines', () => {
  test('the y axis points up', () => {
    expect(getPathPoints(buildNodes(createPolygonFigure('0,0 4,0 0,3')))).toContainEqual({
      x: 195,
      y: 204,
    });
  });

  test('a dark background shows the dark variant of the stroke colour', () => {
    const nodes = buildNodes(
      createPolygonFigure('0,0 4,0 0,3'),
      createTestContext({}, { scheme: 'dark' }),
    );
    expect(getPathNodes(nodes).map(({ stroke }) => stroke?.color)).toContain(PALETTES.dark.accent);
  });

  test('a figure out of view has no scene', () => {
    expect(buildFigureScenes([createPolygonFigure('50,0 54,0 50,3')], createTestContext())).toEqual(
      [],
    );
  });

  test('a figure in the overscan has a scene', () => {
    const context = createTestContext({}, { overscan: 400 });
    expect(buildFigureScenes([createPolygonFigure('14,0 18,0 14,3')], context)).toHaveLength(1);
  });

  test('no coordinate is NaN, whatever the polygon and its overlays', () => {
    const property = fc.property(createCoordinatesArbitrary(3, 6), (coordinates) => {
      const nodes = buildNodes(createPolygonFigure(coordinates, { overlays: OVERLAY_KEYS }));
      expect(JSON.stringify(nodes)).not.toMatch(/null|NaN/);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

test('a label is drawn over the outline of a later figure', () => {
  const figures = [
    createPolygonFigure('0,0 4,0 0,3', { id: 'first' }),
    createPolygonFigure('4.2,-2 8,0 4.2,2', { id: 'second' }),
  ];
  const nodes = listNodeGroups(buildFigureScenes(figures, createTestContext())).flat();
  const lastOutlineIndex = nodes.findLastIndex(
    (node) => node.kind === 'path' && node.stroke?.width === DEFAULT_STYLE.strokeWidth,
  );
  expect(nodes.findIndex(({ kind }) => kind === 'text')).toBeGreaterThan(lastOutlineIndex);
});

describe('a shaded region', () => {
  const parts = [
    { shapeId: 'square', operation: 'add' },
    { shapeId: 'circle', operation: 'subtract' },
  ] as const;
  const buildScenes = () =>
    buildFigureScenes(
      resolveFigures([
        createSolvedFigure('square', { side: '8' }, { transform: createTransform('-4', '-4') })
          .shape,
        createSolvedFigure('circle', { radius: '4' }).shape,
        createShape({ id: 'region', type: 'region', parts }),
      ]),
      createTestContext(),
    );

  test('is drawn under its parts', () => {
    expect(buildScenes().map(({ figure }) => figure.shape.id)).toEqual([
      'region',
      'square',
      'circle',
    ]);
  });

  test('is the only shaded figure', () => {
    const shadedScenes = buildScenes().filter(({ shapeNodes }) =>
      getPathNodes(shapeNodes).some(({ fill }) => fill?.color === DEFAULT_STYLE.fillColor),
    );
    expect(shadedScenes.map(({ figure }) => figure.shape.id)).toEqual(['region']);
  });
});

describe('overlays', () => {
  const context = createTestContext({ center: { x: 4, y: 0 } });
  const buildOverlayNodes = (overlays: Figure['shape']['overlays']) =>
    getPathNodes(buildNodes(createPolygonFigure('0,0 6,0 8,4', { overlays }), context)).filter(
      ({ stroke, fill }) => (stroke ?? fill)?.color === DEFAULT_STYLE.overlayColor,
    );

  test('the altitude of an obtuse triangle lands on a dashed extension', () => {
    const foot = projectPoint(context.viewport, { x: 8, y: 0 });
    const [extensions] = buildOverlayNodes(['altitudes']);
    expect(extensions?.stroke?.dash).toBeDefined();
    expect(
      getPathPoints(extensions ? [extensions] : []).some(
        (point) => getDistance(point, foot) < 1e-6,
      ),
    ).toBe(true);
  });

  test('the orthocentre is marked where the altitudes meet', () => {
    const orthocenter = projectPoint(context.viewport, { x: 8, y: -4 });
    const dotPoints = getPathPoints(buildOverlayNodes(['altitudes']).filter(({ fill }) => fill));
    expect(Math.max(...dotPoints.map((point) => getDistance(point, orthocenter)))).toBeCloseTo(3.3);
  });

  test('the four centres are named', () => {
    const nodes = buildNodes(
      createPolygonFigure('0,0 6,0 8,4', { overlays: OVERLAY_KEYS }),
      context,
    );
    expect(getSceneTexts(nodes)).toEqual(expect.arrayContaining(['G', 'H', 'I', 'O']));
  });

  test('each kind has its own dash pattern', () => {
    const nodes = buildNodes(
      createPolygonFigure('0,0 6,0 3,5', { overlays: OVERLAY_KEYS }),
      context,
    );
    const patterns = getPathNodes(nodes)
      .filter(
        ({ stroke }) =>
          stroke?.width === DEFAULT_STYLE.overlayWidth &&
          stroke.color === DEFAULT_STYLE.overlayColor,
      )
      .map(({ stroke }) => String(stroke?.dash));
    expect(new Set(patterns).size).toBe(7);
  });
});

describe('caching', () => {
  const context = createTestContext();
  const left = createPolygonFigure('-6,5 -3,5 -6,8', { id: 'left' });
  const right = createPolygonFigure('2,-8 5,-8 2,-5', { id: 'right' });

  test('a scene keeps its identity when a distant figure changes', () => {
    const [before] = buildFigureScenes([left, right], context);
    const [after] = buildFigureScenes(
      [left, createPolygonFigure('2,-8 6,-8 2,-5', { id: 'right' })],
      context,
    );
    expect(after).toBe(before);
  });

  test('labels are positioned again when a figure is added beside them', () => {
    const [before] = buildFigureScenes([left], context);
    const [after] = buildFigureScenes(
      [left, createPolygonFigure('-7,4.5 -2,4.5 -4,2', { id: 'right' })],
      context,
    );
    expect(after?.labelBoxes).not.toEqual(before?.labelBoxes);
  });
});

test('a moved polygon is drawn where the same polygon is typed', () => {
  const transform = createTransform('1.5', '-2');
  expect(buildNodes(createPolygonFigure('0,0 4,0 1,3', { transform }))).toEqual(
    buildNodes(createPolygonFigure('1.5,-2 5.5,-2 2.5,1')),
  );
});
