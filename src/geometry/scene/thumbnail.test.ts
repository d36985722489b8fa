import { createPolygonFigure } from '../../../test/geometry/figure-fixtures';
import { getPathNodes, getPathPoints, getSceneTexts } from '../../../test/geometry/scene-fixtures';
import { DEFAULT_STYLE } from '../model/shape';
import { buildThumbnailScene } from './thumbnail';

test('a thumbnail frames shapes that are far from the origin', () => {
  const shapes = [createPolygonFigure('5000,5000 9000,5000 5000,6000').shape];
  const { nodes } = buildThumbnailScene({ shapes, background: 'grid' });
  const outline = getPathNodes(nodes).filter(
    ({ stroke }) => stroke?.color === DEFAULT_STYLE.strokeColor,
  );
  const xs = getPathPoints(outline).map(({ x }) => Math.round(x));
  expect([Math.min(...xs), Math.max(...xs)]).toEqual([24, 148]);
});

test('a thumbnail has no labels or axis numbers', () => {
  const shapes = [createPolygonFigure('0,0 4,0 0,3', { overlays: ['medians'] }).shape];
  expect(getSceneTexts(buildThumbnailScene({ shapes, background: 'cartesian' }).nodes)).toEqual([]);
});

test('the thumbnail of an empty drawing shows its background', () => {
  const { nodes } = buildThumbnailScene({ shapes: [], background: 'isometric' });
  expect(getPathPoints(nodes).length).toBeGreaterThan(40);
});
