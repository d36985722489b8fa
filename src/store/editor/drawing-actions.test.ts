import {
  TestEditor,
  createFreePolygon,
  createParametricShape,
} from '../../../test/store/test-editor';
import { setUnit } from './drawing-actions';
import { undo } from './history';

const TRIANGLE = createFreePolygon('triangle', '0,0 4,0 0,3');

describe('setUnit', () => {
  const square = createParametricShape('square', { area: '4' }, '1', '0');

  test('converts lengths, areas and positions exactly', () => {
    const editor = new TestEditor([square], { unit: 'in' });
    setUnit(editor.store, 'cm', 'convert');
    expect(editor.vertexText).toBe('2.54,0 7.62,0 7.62,5.08 2.54,5.08');
  });

  test('converts free vertices', () => {
    const editor = new TestEditor([TRIANGLE], { unit: 'cm' });
    setUnit(editor.store, 'mm', 'convert');
    expect(editor.vertexText).toBe('0,0 40,0 0,30');
  });

  test('keeps the numbers but not the text typed in another unit', () => {
    const circle = {
      ...createParametricShape('circle', { radius: '1.5' }),
      convertedInputs: { radius: '15 mm' },
    };
    const editor = new TestEditor([circle], { unit: 'cm' });
    setUnit(editor.store, 'm', 'keep');
    expect(editor.shapes).toEqual([{ ...circle, convertedInputs: {} }]);
  });

  test('undoing a conversion brings the shapes back into view', () => {
    const editor = new TestEditor([square], { unit: 'm' });
    setUnit(editor.store, 'mm', 'convert');
    undo(editor.store);
    expect(editor.figureScreenWidth).toBeGreaterThan(32);
  });
});
