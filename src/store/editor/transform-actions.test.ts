import { createTransform } from '../../../test/geometry/figure-fixtures';
import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import type { TypedTransform } from '../../geometry/editing/typed-transform';
import type { Shape } from '../../geometry/model/shape';
import { transformShape } from './transform-actions';

const ORIGIN = { x: '0', y: '0' };
const TRIANGLE = createFreePolygon('triangle', '1,1 4,1 1,4');
const RECTANGLE = createParametricShape('rectangle', { width: '4', height: '2' }, '1', '1');

function applyTransform(shape: Shape, transform: TypedTransform, keepOriginal = false): TestEditor {
  const editor = new TestEditor([shape]);
  transformShape(editor.store, shape.id, transform, { keepOriginal });
  return editor;
}

function reflectThroughOrigin(x: string, y: string): TypedTransform {
  return { kind: 'reflect', axis: { kind: 'line', start: ORIGIN, end: { x, y } } };
}

test.each<[string, TypedTransform, string]>([
  ['position', { kind: 'position', point: ORIGIN }, '-1,-1 2,-1 -1,2'],
  ['translate', { kind: 'translate', offset: { x: '1/3', y: '-1' } }, '4/3,0 13/3,0 4/3,3'],
  ['rotate', { kind: 'rotate', degrees: '90', center: ORIGIN }, '-1,1 -1,4 -4,1'],
  ['rotate about the centroid', { kind: 'rotate', degrees: '-180', center: null }, '3,3 0,3 3,0'],
  ['reflect in x = 0', { kind: 'reflect', axis: { kind: 'vertical', x: '0' } }, '-1,1 -4,1 -1,4'],
  [
    'reflect through the centroid',
    { kind: 'reflect', axis: { kind: 'horizontal', y: null } },
    '1,3 4,3 1,0',
  ],
  ['reflect in y = 2x', reflectThroughOrigin('1', '2'), '0.2,1.4 -1.6,3.8 2.6,3.2'],
  ['scale', { kind: 'scale', factor: '2', center: ORIGIN }, '2,2 8,2 2,8'],
  ['scale by −1/2', { kind: 'scale', factor: '-1/2', center: ORIGIN }, '-0.5,-0.5 -2,-0.5 -0.5,-2'],
])('%s gives exact vertices', (_name, transform, expectedVertices) => {
  expect(applyTransform(TRIANGLE, transform).vertexText).toBe(expectedVertices);
});

test('a parametric shape reflects in y = x', () => {
  expect(applyTransform(RECTANGLE, reflectThroughOrigin('1', '1')).vertexText).toBe(
    '1,1 1,5 3,5 3,1',
  );
});

test('a rotated parametric shape reflects in the x axis', () => {
  const rotated = { ...RECTANGLE, transform: createTransform('1', '1', '90') };
  expect(applyTransform(rotated, reflectThroughOrigin('1', '0')).vertexText).toBe(
    '1,-1 1,-5 -1,-5 -1,-1',
  );
});

test('scaling a parametric shape scales its givens', () => {
  const editor = applyTransform(RECTANGLE, { kind: 'scale', factor: '√2', center: null });
  expect(editor.figure.shape.givens).toEqual({ width: '4√2', height: '2√2' });
});

test('a rotation by 37° leaves the measurements exact', () => {
  const editor = applyTransform(TRIANGLE, { kind: 'rotate', degrees: '37', center: ORIGIN });
  expect(editor.results.perimeter).toBe('6 + 3√2');
});

test('keeping the original names the image A′B′C′', () => {
  const editor = applyTransform(TRIANGLE, reflectThroughOrigin('0', '1'), true);
  expect(editor.shapes).toMatchObject([TRIANGLE, { vertexNames: ['A′', 'B′', 'C′'] }]);
});

test('a second image of the same shape is named A″B″C″', () => {
  const editor = applyTransform(TRIANGLE, reflectThroughOrigin('0', '1'), true);
  transformShape(editor.store, 'triangle', reflectThroughOrigin('1', '0'), { keepOriginal: true });
  expect(editor.figure.shape.vertexNames).toEqual(['A″', 'B″', 'C″']);
});

test.each<[string, TypedTransform]>([
  ['a factor of 0', { kind: 'scale', factor: '0', center: null }],
  ['a mirror line through one point', reflectThroughOrigin('0', '0')],
  ['a length above the limit', { kind: 'scale', factor: '300000', center: null }],
])('%s is refused', (_name, transform) => {
  const editor = applyTransform(RECTANGLE, transform);
  expect(editor.shapes).toEqual([RECTANGLE]);
  expect(editor.state.notice).not.toBeNull();
});
