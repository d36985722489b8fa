import {
  createPolygonFigure,
  createSolvedFigure,
  parseRealPoints,
} from '../../../test/geometry/figure-fixtures';
import {
  createTestContext,
  getPathNodes,
  getPathPoints,
  getSceneTexts,
} from '../../../test/geometry/scene-fixtures';
import type { Figure, Point } from '../figures/figure';
import { getDistance } from '../figures/vector';
import { createText } from '../notation/math-builders';
import { buildFigureScenes } from './figure-scenes';
import { buildInteractionScene } from './interaction';
import { PALETTES } from './palette';
import { isPointInRectangle } from './rectangle';
import { getClipRectangle, projectPoint } from './scene-context';
import type { SceneNode } from './scene-node';

const CONTEXT = createTestContext();

function buildHighlightNodes(figure: Figure, highlightedKey: string): SceneNode[] {
  const [selectedScene] = buildFigureScenes([figure], CONTEXT);
  return buildInteractionScene({ selectedScene, highlightedKey }, CONTEXT);
}

test('the Draw tool shows the length of each edge', () => {
  const nodes = buildInteractionScene({ drawPoints: parseRealPoints('0,0 4,0 0,3') }, CONTEXT);
  expect(getSceneTexts(nodes).sort()).toEqual(['4', '5']);
});

test('two picked points show their signed Δx and Δy', () => {
  const nodes = buildInteractionScene({ pickedPoints: parseRealPoints('1,3 5,1') }, CONTEXT);
  expect(getSceneTexts(nodes).join('')).toBe('Δx=4Δy=−2');
});

test('a Δy label at the edge of the screen moves to the inner side of its line', () => {
  const nodes = buildInteractionScene({ pickedPoints: parseRealPoints('-5.5,0 0,5') }, CONTEXT);
  expect(nodes.filter((node) => node.kind === 'text' && node.x < 0)).toEqual([]);
});

test('a vertical pair of points has no Δx', () => {
  const nodes = buildInteractionScene({ pickedPoints: parseRealPoints('0,0 0,3') }, CONTEXT);
  expect(getSceneTexts(nodes).join('')).toBe('Δy=3');
});

test('an expanded side is traced', () => {
  const nodes = getPathNodes(buildHighlightNodes(createPolygonFigure('0,0 4,0 0,3'), 'sideC'));
  const points = getPathPoints(
    nodes.filter(({ stroke }) => stroke?.color === PALETTES.light.overlay),
  );
  expect(new Set(points.map(({ x, y }) => `${x},${y}`))).toEqual(new Set(['195,300', '323,300']));
});

test('an expanded measurement without a label gets one', () => {
  const nodes = buildHighlightNodes(
    createSolvedFigure('rectangle', { width: '4', height: '3' }),
    'diagonal',
  );
  expect(getSceneTexts(nodes).join('')).toBe('d=5');
});

test('a handle out of view is not drawn', () => {
  expect(
    buildInteractionScene({ handles: [{ kind: 'vertex', position: { x: 1e6, y: 0 } }] }, CONTEXT),
  ).toEqual([]);
});

test('handles that would overlap on a polygon of 1,000 vertices are decimated', () => {
  const handles = Array.from(
    { length: 1000 },
    (_, index) => ({ kind: 'vertex', position: { x: index / 100 - 5, y: 0 } }) as const,
  );
  expect(buildInteractionScene({ handles }, CONTEXT)).toHaveLength(18);
});

describe.each<[string, Point]>([
  ['the centre', { x: 0, y: 0 }],
  ['the left edge', { x: -6, y: 0 }],
  ['the top right corner', { x: 6, y: 9.3 }],
])('the readout of a touch at %s', (_name, position) => {
  const readout = { position, content: createText('(12.5, 100)') };
  const points = getPathPoints(buildInteractionScene({ readout }, CONTEXT));

  test('is clear of the touch point', () => {
    const touch = projectPoint(CONTEXT.viewport, position);
    expect(Math.min(...points.map((point) => getDistance(point, touch)))).toBeGreaterThan(40);
  });

  test('is clear of a side panel', () => {
    const nodes = buildInteractionScene({ readout, rightInset: 100 }, CONTEXT);
    const right = Math.max(...getPathPoints(nodes).map(({ x }) => x));
    expect(right).toBeLessThan(CONTEXT.viewport.width - 100);
  });

  test('is in view', () => {
    expect(points.filter((point) => !isPointInRectangle(point, getClipRectangle(CONTEXT)))).toEqual(
      [],
    );
  });
});
