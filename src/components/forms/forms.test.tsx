import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../test/fakes/fake-services';
import {
  fillField,
  fillFields,
  getField,
  openShapeForm,
  pressKeys,
} from '../../../test/screens/form-actions';
import { pressControl } from '../../../test/screens/press-control';
import { advanceTime, renderDrawing, readSavedShapes } from '../../../test/screens/render-app';
import type { Point } from '../../geometry/figures/figure';
import { toPoint } from '../../geometry/figures/real-vector';
import { resolveFigures } from '../../geometry/figures/resolve-figures';
import type { Drawing } from '../../geometry/model/drawing';
import { MAX_SHAPE_COUNT } from '../../geometry/model/limits';
import { createShape } from '../../geometry/model/shape';
import { SELECTION_ECHO_DURATION_MS } from './use-field-focus';

async function renderForm(tileName: string, fields: Partial<Drawing> = {}): Promise<FakeServices> {
  const { services } = await renderDrawing(fields);
  await openShapeForm(tileName);
  return services;
}

function getPlaceButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: 'Place' });
}

async function reportCaret(label: string, index: number): Promise<void> {
  const selection = { start: index, end: index };
  await fireEvent(getField(label), 'selectionChange', { nativeEvent: { selection } });
}

describe('keypad', () => {
  test('keeps the system keyboard closed', async () => {
    await renderForm('Circle');
    expect(getField('Radius r')).toHaveProp('inputMode', 'none');
  });

  test('inserts at the caret', async () => {
    await renderForm('Circle');
    await pressKeys('13');
    await advanceTime(SELECTION_ECHO_DURATION_MS);
    await reportCaret('Radius r', 1);
    await pressKeys('2');
    expect(getField('Radius r')).toHaveDisplayValue('123');
  });

  test('keeps the order of digits when the caret of an earlier key is reported late', async () => {
    await renderForm('Circle');
    await pressKeys('12');
    await reportCaret('Radius r', 1);
    await pressKeys('3');
    expect(getField('Radius r')).toHaveDisplayValue('123');
  });

  test('deletes repeatedly while Backspace is held', async () => {
    await renderForm('Circle');
    await pressKeys('123');
    await fireEvent(screen.getByRole('button', { name: 'Backspace' }), 'longPress');
    for (let count = 0; count < 3; count += 1) await advanceTime(100);
    expect(getField('Radius r')).toHaveDisplayValue('');
  });

  test('types the decimal separator of the region, and stores a point', async () => {
    const services = new FakeServices();
    services.decimalSeparator = ',';
    await renderDrawing({}, { services });
    await openShapeForm('Circle');
    await pressKeys('2,5');
    await pressControl('Place');
    expect(await readSavedShapes(services)).toMatchObject([{ givens: { radius: '2.5' } }]);
  });

  test('shows how a value in another unit was read', async () => {
    await renderForm('Circle', { unit: 'cm' });
    await pressKeys('15');
    await pressControl('More symbols and units');
    await pressControl('Millimetres');
    expect(screen.getByLabelText('15 millimetres equals 1.5 centimetres')).toBeOnTheScreen();
  });
});

describe('parameter sheet', () => {
  test('gives a drawing without a unit the typed unit, and keeps the value', async () => {
    await renderForm('Circle');
    await fillField('Radius r', '5 cm');
    await pressControl('Measure this drawing in cm');
    expect(getPlaceButton()).toBeEnabled();
  });

  test('shows no error for a half-typed value', async () => {
    await renderForm('Circle');
    await pressKeys('3/');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows the error of a half-typed value after Next', async () => {
    await renderForm('Circle');
    await pressKeys('3/');
    await pressControl('Next');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('fills in the fields that the givens determine', async () => {
    await renderForm('Triangle');
    await fillFields({ 'Side a': '7', 'Side b': '8', 'Side c': '9' });
    expect(getField('Angle A')).toHaveProp('accessibilityHint', 'Works out as 48.190 degrees');
  });

  test('adds a shape from a quantity behind "more"', async () => {
    const services = await renderForm('Circle');
    await pressControl('Circumference and area');
    await fillField('Area', '36π');
    await pressControl('Place');
    expect(await readSavedShapes(services)).toMatchObject([{ givens: { area: '36π' } }]);
  });

  test('adds the chosen one of two solutions', async () => {
    const services = await renderForm('Triangle');
    await fillFields({ 'Side a': '5', 'Side b': '8', 'Angle A': '30' });
    await pressControl(/^Solution 2/, 'radio');
    await pressControl('Place');
    expect(await readSavedShapes(services)).toMatchObject([{ solutionIndex: 1 }]);
  });

  test('labels the figure of partial givens as an example', async () => {
    await renderForm('Rectangle');
    await pressKeys('3');
    expect(screen.getByText('Example')).toBeOnTheScreen();
  });

  test('disables Place for conflicting givens', async () => {
    await renderForm('Circle');
    await fillFields({ 'Radius r': '2', 'Diameter d': '5' });
    expect(getPlaceButton()).toBeDisabled();
  });

  test('reopens an added shape with its values as typed', async () => {
    await renderForm('Circle');
    await pressKeys('1 3/4');
    await pressControl('Place');
    await pressControl('Edit');
    expect(getField('Radius r')).toHaveDisplayValue('1 3/4');
  });

  test('saves an edit to the same shape', async () => {
    const services = await renderForm('Circle');
    await pressKeys('2');
    await pressControl('Place');
    await pressControl('Edit');
    await pressKeys('3');
    await pressControl('Save');
    expect(await readSavedShapes(services)).toMatchObject([{ givens: { radius: '3' } }]);
  });

  test('drops the assumed values when an edit completes an example', async () => {
    const services = await renderForm('Rectangle');
    await pressKeys('3');
    await pressControl('Place');
    await pressControl('Edit');
    await fillField('Height h', '7');
    await pressControl('Save');
    expect((await readSavedShapes(services))[0]?.assumedValues).toEqual({});
  });

  test('keeps typed values when closing is cancelled', async () => {
    await renderForm('Circle');
    await pressKeys('2');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(getField('Radius r')).toHaveDisplayValue('2');
  });

  test('closes without a question when nothing is typed', async () => {
    await renderForm('Circle');
    await pressControl('Close');
    expect(screen.queryByLabelText('Radius r')).toBeNull();
  });

  test('stays open with the message when the drawing is full', async () => {
    const shapes = Array.from({ length: MAX_SHAPE_COUNT }, (_, index) =>
      createShape({ id: `point-${index}`, type: 'point', vertices: [{ x: `${index}`, y: '0' }] }),
    );
    await renderForm('Circle', { shapes });
    await pressKeys('2');
    await pressControl('Place');
    expect(screen.getByRole('alert')).toHaveTextContent(/500 shapes/);
  });
});

describe('polygon form', () => {
  test('adds a row when Next is pressed in the last field', async () => {
    await renderForm('Polygon');
    for (const digit of '004003') {
      await pressKeys(digit);
      await pressControl('Next');
    }
    expect(getField('x of D')).toBeOnTheScreen();
  });

  test('removes a row', async () => {
    const services = await renderForm('Polygon');
    await fillField('x of A', '(0,0), (4,0), (4,3), (0,3)');
    await pressControl('Remove vertex B');
    await pressControl('Place');
    expect(await readSavedShapes(services)).toMatchObject([
      { vertices: [{ x: '0' }, { x: '4', y: '3' }, { x: '0' }] },
    ]);
  });

  test('takes a list from the clipboard', async () => {
    const services = await renderForm('Polygon');
    services.clipboard.text = '0\t0\n4\t0\n0\t3';
    await pressControl('Paste a list');
    await pressControl('Paste from clipboard');
    await pressControl('Use list');
    expect(getField('y of C')).toHaveDisplayValue('3');
  });

  test('warns that the sides cross', async () => {
    await renderForm('Polygon');
    await fillField('x of A', '(0,0), (4,3), (4,0), (0,3)');
    expect(screen.getByText(/The sides cross/)).toBeOnTheScreen();
  });

  test('mounts few of 1,000 rows', async () => {
    await renderForm('Polygon');
    const points = Array.from({ length: 1000 }, (_, index) => `(${index}, ${index * index})`);
    await fillField('x of A', points.join(', '));
    expect(getPlaceButton()).toBeEnabled();
    expect(screen.getAllByLabelText(/^x of /).length).toBeLessThan(50);
  });
});

describe('transform sheet', () => {
  async function renderTransformOfPoint(): Promise<FakeServices> {
    const services = await renderForm('Point');
    await fillFields({ 'x of A': '2', 'y of A': '1' });
    await pressControl('Place');
    await pressControl('Transform');
    return services;
  }

  async function readSavedPositions(services: FakeServices): Promise<Point[]> {
    const figures = resolveFigures(await readSavedShapes(services));
    return figures.flatMap(({ vertices }) => vertices.map(({ position }) => toPoint(position)));
  }

  test('translates the shape, taking an empty field as 0', async () => {
    const services = await renderTransformOfPoint();
    await pressKeys('3');
    await pressControl('Apply');
    expect(await readSavedPositions(services)).toEqual([{ x: 5, y: 1 }]);
  });

  test('rotates about a typed centre', async () => {
    const services = await renderTransformOfPoint();
    await pressControl('Rotate', 'radio');
    await fillFields({ Angle: '90', 'Centre x': '0', 'Centre y': '0' });
    await pressControl('Apply');
    expect(await readSavedPositions(services)).toEqual([{ x: -1, y: 2 }]);
  });

  test('keeps the original beside its image', async () => {
    const services = await renderTransformOfPoint();
    await pressControl('Reflect', 'radio');
    await pressControl('Any line', 'radio');
    await pressControl('Keep the original', 'switch');
    await pressControl('Apply');
    expect(await readSavedPositions(services)).toEqual([
      { x: 2, y: 1 },
      { x: 1, y: 2 },
    ]);
  });

  test('disables Apply for an image beyond the coordinate limit', async () => {
    await renderTransformOfPoint();
    await pressKeys('999999');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});
