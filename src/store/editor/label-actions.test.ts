import { TestEditor, createFreePolygon } from '../../../test/store/test-editor';
import { renameShape, renameVertices, setLabelOverride } from './label-actions';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');

test('a blank name restores the derived title', () => {
  const editor = new TestEditor([{ ...TRIANGLE, label: 'Roof' }]);
  renameShape(editor.store, 'triangle', '  ');
  expect(editor.figure.shape.label).toBeNull();
});

test('vertices take new names', () => {
  const editor = new TestEditor([TRIANGLE]);
  renameVertices(editor.store, 'triangle', ['P', ' Q ', '']);
  expect(editor.figure.vertices.map(({ name }) => name)).toEqual(['P', 'Q', 'C']);
});

test('two vertices cannot share a name', () => {
  const editor = new TestEditor([TRIANGLE]);
  expect(renameVertices(editor.store, 'triangle', ['P', 'P', 'Q']).status).toBe('refused');
});

test('blank text removes a label override', () => {
  const editor = new TestEditor([{ ...TRIANGLE, labelOverrides: { sideA: { text: 'x' } } }]);
  setLabelOverride(editor.store, 'sideA', { text: ' ' });
  expect(editor.figure.shape.labelOverrides).toStrictEqual({});
});
