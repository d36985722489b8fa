import { createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import {
  getPathNodes,
  getPathPoints,
  getSceneTexts,
  measureTestText,
} from '../../../test/geometry/scene-fixtures';
import { PALETTES } from './palette';
import { buildPreviewScene } from './preview-scene';
import type { PreviewOptions } from './preview-scene';

const OPTIONS: PreviewOptions = {
  size: { width: 350, height: 176 },
  scheme: 'light',
  measureText: measureTestText,
  focusedKey: null,
  invalidKeys: [],
  isMuted: false,
};
const TRIANGLE = createSolvedFigure('triangle', { sideA: '7', sideB: '8', sideC: '9' });

test('a triangle is labelled with symbols and no values', () => {
  expect(getSceneTexts(buildPreviewScene(TRIANGLE, OPTIONS).nodes).sort().join('')).toBe('ABCabc');
});

test('a focused height is drawn and named', () => {
  const { nodes } = buildPreviewScene(TRIANGLE, { ...OPTIONS, focusedKey: 'altitudeC' });
  expect(nodes).toContainEqual(
    expect.objectContaining({ text: 'h', color: PALETTES.light.accent }),
  );
});

test('an invalid quantity is drawn in the danger colour', () => {
  const annulus = createSolvedFigure('annulus', { outerRadius: '2', innerRadius: '1' });
  const { nodes } = buildPreviewScene(annulus, { ...OPTIONS, invalidKeys: ['outerRadius'] });
  expect(nodes).toContainEqual(
    expect.objectContaining({ text: 'R', color: PALETTES.light.danger }),
  );
});

test('a muted figure has no blue line', () => {
  const { nodes } = buildPreviewScene(TRIANGLE, { ...OPTIONS, isMuted: true });
  expect(getPathNodes(nodes).map(({ stroke }) => stroke?.color)).not.toContain(
    PALETTES.light.accent,
  );
});

test.each(['0.001', '1000000'])('a circle of radius %s fills the preview', (radius) => {
  const points = getPathPoints(
    buildPreviewScene(createSolvedFigure('circle', { radius }), OPTIONS).nodes,
  );
  expect(Math.min(...points.map(({ y }) => y))).toBeCloseTo(16);
});
