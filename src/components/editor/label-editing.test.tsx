import { screen } from '@testing-library/react-native';
import { pressCanvasAt, tapCanvasAt } from '../../../test/screens/canvas-gestures';
import { selectShapeByTitle } from '../../../test/screens/editor-actions';
import { submitPrompt } from '../../../test/screens/form-actions';
import { pressControl } from '../../../test/screens/press-control';
import { renderDrawing, readSavedShapes, type RenderedApp } from '../../../test/screens/render-app';
import { RIGHT_TRIANGLE } from '../../../test/screens/shape-fixtures';
import type { Shape } from '../../geometry/model/shape';

describe('a tapped label', () => {
  async function tapVertexLabel(): Promise<RenderedApp> {
    const app = await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    await pressControl('Parameter', 'radio');
    await tapCanvasAt([4.5, -0.15]);
    return app;
  }

  test('can be hidden', async () => {
    const { services } = await tapVertexLabel();
    await pressControl('Hide');
    const [shape] = await readSavedShapes(services);
    expect(shape?.labelOverrides).toEqual({ 'vertex:1': { isHidden: true } });
  });

  test('is found at its new position after a pan', async () => {
    const { services } = await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    await pressControl('Parameter', 'radio');
    const touch = await pressCanvasAt([-2, -4]);
    await touch.moveTo([-4, -3]);
    await touch.release();
    await tapCanvasAt([2.5, 0.85]);
    await pressControl('Hide');
    const [shape] = await readSavedShapes(services);
    expect(shape?.labelOverrides).toEqual({ 'vertex:1': { isHidden: true } });
  });

  test('renames its vertex', async () => {
    const { services } = await tapVertexLabel();
    await pressControl('Rename vertex');
    await submitPrompt('Name', 'Q');
    const [shape] = await readSavedShapes(services);
    expect(shape?.vertexNames).toEqual(['A', 'Q', 'C']);
  });
});

describe('Labels sheet', () => {
  async function openLabels(shape = RIGHT_TRIANGLE): Promise<() => Promise<Shape | undefined>> {
    const { services } = await renderDrawing({ shapes: [shape] });
    await selectShapeByTitle('Right triangle');
    await pressControl('Labels');
    return async () => (await readSavedShapes(services))[0];
  }

  test('renames the shape', async () => {
    const readSavedShape = await openLabels();
    await pressControl('Rename shape');
    await submitPrompt('Name', 'Ramp');
    expect((await readSavedShape())?.label).toBe('Ramp');
  });

  test('renames every vertex at once', async () => {
    const readSavedShape = await openLabels();
    await pressControl('Rename vertices');
    await submitPrompt('Names, in order', 'PQR');
    expect((await readSavedShape())?.vertexNames).toEqual(['P', 'Q', 'R']);
  });

  test.each([
    ['PQ', 'Enter 3 names, one for each vertex'],
    ['PQP', 'Give each vertex its own name'],
  ])('refuses the vertex names %j', async (text, expectedMessage) => {
    await openLabels();
    await pressControl('Rename vertices');
    await submitPrompt('Names, in order', text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('replaces a value with text', async () => {
    const readSavedShape = await openLabels();
    await pressControl('Side a');
    await submitPrompt('Text in place of the value', 'x');
    expect((await readSavedShape())?.labelOverrides).toEqual({ sideA: { text: 'x' } });
  });

  test('shows a hidden label again', async () => {
    const labelOverrides = { sideA: { isHidden: true } };
    const readSavedShape = await openLabels({ ...RIGHT_TRIANGLE, labelOverrides });
    await pressControl('Show Side a', 'switch');
    expect((await readSavedShape())?.labelOverrides).toEqual({});
  });
});
