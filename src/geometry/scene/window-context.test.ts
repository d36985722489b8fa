import * as fc from 'fast-check';

import {
  createCoordinatesArbitrary,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
} from '../../../test/geometry/figure-fixtures';
import { createTestContext } from '../../../test/geometry/scene-fixtures';
import type { Figure, Point } from '../figures/figure';
import { DEFAULT_DISPLAY_OPTIONS } from '../model/display-options';
import { OVERLAY_KEYS } from '../model/shape';
import { createText } from '../notation/math-builders';
import { buildBackgroundScene } from './background';
import { buildFigureScenes, listNodeGroups } from './figure-scenes';
import { buildInteractionScene } from './interaction';
import { PALETTES } from './palette';
import { isPointInRectangle } from './rectangle';
import { getScreenRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode } from './scene-node';
import {
  createWindowContext,
  extendLabelArea,
  followContext,
  isFullyLabeled,
} from './window-context';
import type { WindowContext } from './window-context';

const ORIGIN: Point = { x: 0, y: 0 };
const TRIANGLE = createPolygonFigure('0,0 4,0 0,3');

function createViewContext(center: Point, pointsPerUnit = 32): SceneContext {
  return createTestContext({ center, pointsPerUnit }, { overscan: 600, hasNumberedAxes: true });
}

function panFromOrigin(center: Point): WindowContext {
  return followContext(
    createWindowContext(createViewContext(ORIGIN), 1),
    createViewContext(center),
    1,
  );
}

/** Each text that starts on screen, with its position from the screen's corner. */
function listScreenTexts(nodes: readonly SceneNode[], context: SceneContext): string[] {
  const screen = getScreenRectangle(context);
  return nodes
    .filter((node) => node.kind === 'text')
    .filter((node) => isPointInRectangle(node, screen))
    .map(
      ({ text, x, y }) => `${text} ${(x - screen.left).toFixed(3)} ${(y - screen.top).toFixed(3)}`,
    );
}

function listFigureTexts(figures: readonly Figure[], context: SceneContext): string[] {
  return listScreenTexts(listNodeGroups(buildFigureScenes(figures, context)).flat(), context);
}

describe('after a pan', () => {
  const center = { x: 7, y: -9 };

  test('a figure keeps its scene', () => {
    const context = createWindowContext(createViewContext(ORIGIN), 1);
    const [before] = buildFigureScenes([TRIANGLE], context);
    const [after] = buildFigureScenes(
      [TRIANGLE],
      followContext(context, createViewContext(center), 1),
    );
    expect(before).toBeDefined();
    expect(after).toBe(before);
  });

  test('any polygon is labelled as in a view that starts there', () => {
    const offset = fc.integer({ min: -6, max: 6 });
    const property = fc.property(
      createCoordinatesArbitrary(3, 6),
      offset,
      offset,
      (points, x, y) => {
        const figures = [createPolygonFigure(points, { overlays: OVERLAY_KEYS })];
        expect(listFigureTexts(figures, panFromOrigin({ x, y }))).toEqual(
          listFigureTexts(figures, createViewContext({ x, y })),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('a figure larger than the window is clipped to the new window', () => {
    const figures = [createPolygonFigure('-500,0 40,0 0,400')];
    let context = createWindowContext(createViewContext(ORIGIN), 1);
    for (const x of [10, 20, 30, 40]) {
      buildFigureScenes(figures, context);
      context = followContext(context, createViewContext({ x, y: 0 }), 1);
    }
    expect(listFigureTexts(figures, context)).toContainEqual(expect.stringMatching(/^B /));
  });

  test('the axis numbers stay at the edges of the screen', () => {
    const options = { background: 'cartesian', baseScale: 1, hasCoordinateGrid: false } as const;
    const listNumbers = (context: SceneContext): string[] =>
      listScreenTexts(buildBackgroundScene(context, options), context);
    const farCenter = { x: 12, y: 13 };
    expect(listNumbers(panFromOrigin(farCenter))).toEqual(
      listNumbers(createViewContext(farCenter)),
    );
  });

  test('the readout of a touch at the edge stays on screen', () => {
    const readout = { position: { x: 12.9, y: 0 }, content: createText('(12.9, 0)') };
    const listReadout = (context: SceneContext): string[] =>
      listScreenTexts(buildInteractionScene({ readout }, context), context);
    expect(listReadout(panFromOrigin(center))).toEqual(listReadout(createViewContext(center)));
    expect(listReadout(panFromOrigin(center))).toHaveLength(1);
  });
});

describe('after a pan and a change of options', () => {
  const center = { x: 2, y: 1 };
  const figures = [createPolygonFigure('0,0 4,0 0,4')];

  function changeOptions(overrides: Partial<SceneContext>): SceneContext {
    const context = panFromOrigin(center);
    buildFigureScenes(figures, context);
    return followContext(context, { ...createViewContext(center), ...overrides }, 1);
  }

  test('labels have the new number format', () => {
    const displayOptions = { ...DEFAULT_DISPLAY_OPTIONS, numberFormat: 'fraction' } as const;
    const [scene] = buildFigureScenes(figures, changeOptions({ displayOptions }));
    expect(scene?.labelBoxes.map(({ text }) => text)).toContain('4√2');
  });

  test('outlines have the colour of the new theme', () => {
    const [scene] = buildFigureScenes(figures, changeOptions({ scheme: 'dark' }));
    expect(scene?.body.outlineNodes).toMatchObject([{ stroke: { color: PALETTES.dark.accent } }]);
  });

  test('the view stays where it is', () => {
    expect(changeOptions({ scheme: 'dark' }).window?.offset).toEqual({ x: 64, y: -32 });
  });
});

describe('a new page', () => {
  test.each([
    ['a zoom', createViewContext(ORIGIN, 40)],
    ['a jump beyond the overscan', createViewContext({ x: 100, y: 0 })],
    ['a change of theme', { ...createViewContext(ORIGIN), scheme: 'dark' as const }],
    ['a change of size', createTestContext({ height: 300 }, { overscan: 600 })],
  ])('follows %s', (_, target) => {
    const context = followContext(createWindowContext(createViewContext(ORIGIN), 1), target, 1);
    expect(context).toMatchObject({ ...target, window: { offset: ORIGIN } });
  });

  test('keeps the coordinates of a long pan within 32-bit precision', () => {
    let context = createWindowContext(createViewContext(ORIGIN), 1);
    for (let x = 10; x <= 2000; x += 10) {
      context = followContext(context, createViewContext({ x, y: 0 }), 1);
    }
    expect(context.window.offset.x).toBeLessThan(10_000);
  });
});

describe('a drawing of many shapes', () => {
  // From the outside inward, so that each stage adds labels that earlier stages must give way to.
  const squares = Array.from({ length: 81 }, (_, index) => {
    const transform = createTransform(`${2.5 * (index % 9)}`, `${2.5 * Math.floor(index / 9)}`);
    return createSolvedFigure('square', { side: '2' }, { id: `square-${index}`, transform });
  }).reverse();
  const createStagedContext = (): WindowContext =>
    createWindowContext(createViewContext(ORIGIN), squares.length);

  test('draws the overscan without labels at first', () => {
    const [farthestScene] = buildFigureScenes(squares, createStagedContext());
    expect(farthestScene).toMatchObject({ figure: squares[0], labelBoxes: [] });
  });

  test('labels the screen at first', () => {
    const nearestScene = buildFigureScenes(squares, createStagedContext()).pop();
    expect(nearestScene?.labelBoxes.map(({ text }) => text)).toContain('A');
  });

  test('has, after the last stage, the scenes of a single pass', () => {
    let context = createStagedContext();
    while (!isFullyLabeled(context)) {
      buildFigureScenes(squares, context);
      context = extendLabelArea(context);
    }
    expect(listNodeGroups(buildFigureScenes(squares, context))).toEqual(
      listNodeGroups(buildFigureScenes(squares, createWindowContext(createViewContext(ORIGIN), 1))),
    );
  });
});
