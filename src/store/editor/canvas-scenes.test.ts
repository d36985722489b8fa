import { createTestContext, getSceneTexts } from '../../../test/geometry/scene-fixtures';
import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { buildLiveNodes } from './canvas-interaction';
import { buildLiveScenes, getStaticScenes } from './canvas-scenes';
import { toggleRegionPart } from './combine-actions';
import { endDrag } from './drag-actions';
import { selectShape } from './selection-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');
const CIRCLE = createParametricShape('circle', { radius: '1' }, '-4', '-7');

test('dragging and releasing the selection leaves the static scenes as they are', () => {
  const context = createTestContext();
  const editor = new TestEditor([TRIANGLE, CIRCLE]);
  const staticScenes = getStaticScenes(editor.state, context);
  editor.dragWithoutRelease([4, 0], [5, 0]);
  expect(getStaticScenes(editor.state, context)).toBe(staticScenes);
  endDrag(editor.store);
  expect(getStaticScenes(editor.state, context)).toBe(staticScenes);
});

test('a deselected shape returns to the static scenes', () => {
  const context = createTestContext();
  const editor = new TestEditor([TRIANGLE, CIRCLE]);
  getStaticScenes(editor.state, context);
  selectShape(editor.store, null);
  expect(getStaticScenes(editor.state, context)).toHaveLength(2);
});

test('a region is live while one of its parts is dragged', () => {
  const editor = new TestEditor([TRIANGLE, CIRCLE]);
  toggleRegionPart(editor.store, 'circle');
  selectShape(editor.store, 'triangle');
  editor.dragWithoutRelease([4, 0], [5, 0]);
  const scenes = buildLiveScenes(editor.state, createTestContext());
  expect(scenes.map(({ figure }) => figure.shape.type)).toEqual(['region', 'polygon', 'circle']);
});

test('a drag frame shows the coordinates of the vertex', () => {
  const context = createTestContext();
  const editor = new TestEditor([TRIANGLE]);
  editor.dragWithoutRelease([4, 0], [5.5, 1.5]);
  const nodes = buildLiveNodes(editor.state, context, buildLiveScenes(editor.state, context));
  expect(getSceneTexts(nodes).join('').replaceAll(' ', '')).toContain('(5.5,1.5)');
});
