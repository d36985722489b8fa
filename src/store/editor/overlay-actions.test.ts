import { TestEditor, createFreePolygon } from '../../../test/store/test-editor';
import { toggleOverlay, setOverlayVertex } from './overlay-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');

test('an overlay toggles off again', () => {
  const editor = new TestEditor([TRIANGLE]);
  for (const key of ['medians', 'incircle', 'medians'] as const) toggleOverlay(editor.store, key);
  expect(editor.figure.shape.overlays).toEqual(['incircle']);
});

test('an overlay limited to one vertex can show all of them again', () => {
  const editor = new TestEditor([{ ...TRIANGLE, overlayVertexIndexes: { medians: 1 } }]);
  setOverlayVertex(editor.store, 'medians', null);
  expect(editor.figure.shape.overlayVertexIndexes).toStrictEqual({});
});
