import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { FakeServices } from '../../../test/fakes/fake-services';
import { pressCanvasAt, tapCanvasAt } from '../../../test/screens/canvas-gestures';
import { pressMenuRow, selectShapeByTitle } from '../../../test/screens/editor-actions';
import { submitPrompt, submitValues } from '../../../test/screens/form-actions';
import { pressControl } from '../../../test/screens/press-control';
import {
  advanceTime,
  readSavedDrawing,
  renderDrawing,
  readSavedShapes,
} from '../../../test/screens/render-app';
import { RIGHT_TRIANGLE, SMALL_CIRCLE } from '../../../test/screens/shape-fixtures';
import * as touchableModule from '../ui/touchable';

afterEach(() => jest.restoreAllMocks());

describe('header', () => {
  test('disables Undo and Redo while there is no history', async () => {
    await renderDrawing();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
  });

  test('renames the drawing', async () => {
    const { services } = await renderDrawing();
    await pressMenuRow('Rename');
    await submitPrompt('Title', 'Homework 5');
    expect((await readSavedDrawing(services)).title).toBe('Homework 5');
  });

  test('changes the background', async () => {
    const { services } = await renderDrawing();
    await pressMenuRow('Paper');
    await pressControl('Isometric', 'radio');
    expect((await readSavedDrawing(services)).background).toBe('isometric');
  });

  test('uses the chosen value of π in the results', async () => {
    await renderDrawing({ shapes: [SMALL_CIRCLE] });
    await pressMenuRow('Use π as');
    await pressControl(/^3\.14/, 'radio');
    await selectShapeByTitle('Circle');
    expect(screen.getByLabelText(/^Area, 3\.14,/)).toBeOnTheScreen();
  });

  test('writes the values of π with the decimal separator of the region', async () => {
    const services = new FakeServices();
    services.decimalSeparator = ',';
    await renderDrawing({ piValue: '3.14' }, { services });
    await pressMenuRow('Use π as, 3,14');
    expect(screen.getByRole('radio', { name: /^3,14/ })).toBeChecked();
  });

  test('stores which values the figure shows', async () => {
    const { services } = await renderDrawing();
    await pressMenuRow('Values on the figure');
    await pressControl(/^Givens only/, 'radio');
    expect((await readSavedDrawing(services)).labelVisibility).toBe('givens');
  });

  test('keeps the shapes when Clear is cancelled', async () => {
    const { services } = await renderDrawing({ shapes: [SMALL_CIRCLE] });
    await pressMenuRow('Clear');
    await pressControl('Cancel');
    expect(await readSavedShapes(services)).toEqual([SMALL_CIRCLE]);
  });

  test('keeps the points of an unfinished drawing when going back', async () => {
    const { services } = await renderDrawing();
    await pressControl('Draw');
    await tapCanvasAt([1, 1]);
    await pressControl('Back');
    expect(await readSavedShapes(services)).toMatchObject([{ type: 'point' }]);
  });
});

describe('unit', () => {
  test.each([
    ['Convert the lengths', '10'],
    ['Keep the numbers', '1'],
  ])('"%s" turns a radius of 1 cm into %s mm', async (choice, expectedRadius) => {
    const { services } = await renderDrawing({ unit: 'cm', shapes: [SMALL_CIRCLE] });
    await pressMenuRow('Unit');
    await pressControl('Millimetres', 'radio');
    await pressControl(choice);
    expect(await readSavedDrawing(services)).toMatchObject({
      unit: 'mm',
      shapes: [{ givens: { radius: expectedRadius } }],
    });
  });

  test('asks nothing when the drawing had no unit', async () => {
    const { services } = await renderDrawing({ shapes: [SMALL_CIRCLE] });
    await pressMenuRow('Unit');
    await pressControl('Inches', 'radio');
    expect((await readSavedDrawing(services)).unit).toBe('in');
  });
});

describe('floating controls', () => {
  test('the mode toggle changes the selected shape', async () => {
    const { services } = await renderDrawing({ shapes: [SMALL_CIRCLE] });
    await selectShapeByTitle('Circle');
    await pressControl('Free', 'radio');
    expect(await readSavedShapes(services)).toMatchObject([{ mode: 'free' }]);
  });

  test('the zoom percentage resets the view', async () => {
    await renderDrawing({ view: { zoom: 2.5, panX: 3, panY: 1 } });
    expect(screen.getByText('250%')).toBeOnTheScreen();
    await pressControl('Reset view');
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('a refused edit shows its reason for a while', async () => {
    const shapes = Array.from({ length: 500 }, (_, index) => ({
      ...SMALL_CIRCLE,
      id: `circle-${index}`,
    }));
    await renderDrawing({ shapes });
    await tapCanvasAt([-3, -2]);
    await pressControl('Duplicate');
    expect(screen.getByRole('alert')).toHaveTextContent(/500 shapes/);
    await advanceTime(15_000);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a drag frame renders only the controls that show live values', async () => {
    const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    const touch = await pressCanvasAt([4, 0]);
    await touch.moveTo([5, 0]);
    renderTouchable.mockClear();

    await touch.moveTo([6, 0]);

    const renderedLabels = renderTouchable.mock.calls.map(([{ label }]) => label.split(',')[0]);
    expect(renderedLabels).toEqual(['Area', 'Perimeter']);
  });
});

describe('action bar', () => {
  test.each([
    ['Duplicate', 2],
    ['Delete', 0],
  ])('%s leaves %i shapes', async (action, expectedCount) => {
    const { services } = await renderDrawing({ shapes: [SMALL_CIRCLE] });
    await selectShapeByTitle('Circle');
    await pressControl(action);
    expect(await readSavedShapes(services)).toHaveLength(expectedCount);
  });

  test('Edit opens the shape’s values', async () => {
    await renderDrawing({ shapes: [SMALL_CIRCLE] });
    await selectShapeByTitle('Circle');
    await pressControl('Edit');
    expect(screen.getByLabelText(/^Radius/)).toHaveDisplayValue('1');
  });

  test('a tapped vertex takes typed coordinates', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    await tapCanvasAt([4, 0]);
    await pressControl('Type coordinates');
    await submitValues({ x: '6' });
    expect(screen.getByLabelText('Area, 9')).toBeOnTheScreen();
  });

  test('a tapped edge takes a typed length', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    await tapCanvasAt([2.8, 0]);
    await pressControl('Type length');
    await submitValues({ Length: '8' });
    expect(screen.getByLabelText('Area, 12')).toBeOnTheScreen();
  });

  test('a tapped edge takes a new vertex', async () => {
    const { services } = await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    await tapCanvasAt([2.8, 0]);
    await pressControl('Insert vertex');
    const [shape] = await readSavedShapes(services);
    expect(shape?.vertices[1]).toEqual({ x: '2', y: '0' });
  });
});

describe('hints', () => {
  test('a dismissed hint is not followed at once by the next', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await pressControl('Dismiss tip');
    expect(screen.queryByRole('button', { name: 'Dismiss tip' })).toBeNull();
  });

  test('a hint that was dismissed earlier is replaced by the next', async () => {
    const preferences = { dismissedHints: ['selectShape'] };
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] }, { preferences });
    expect(screen.getByText(/^Pinch to zoom/)).toBeOnTheScreen();
  });

  test('a change of zoom dismisses the pinch hint', async () => {
    const preferences = { dismissedHints: ['selectShape'] };
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] }, { preferences });
    await pressControl('Fit');
    expect(screen.queryByText(/^Pinch to zoom/)).toBeNull();
  });

  test('performing the gesture dismisses its hint', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    expect(screen.getByText('Drag a handle to reshape')).toBeOnTheScreen();
    await pressCanvasAt([4, 0]);
    expect(screen.queryByText('Drag a handle to reshape')).toBeNull();
  });
});

describe('layout', () => {
  test('a panel covers the toolbar on a phone', async () => {
    await renderDrawing();
    await pressControl('Style');
    expect(screen.queryByRole('button', { name: 'Overlays' })).toBeNull();
  });

  test('a panel leaves the toolbar visible on a tablet', async () => {
    await renderDrawing({}, { windowSize: { width: 820, height: 1180 } });
    await pressControl('Style');
    await pressControl('Coordinates');
    expect(screen.getByRole('heading', { name: 'Coordinates' })).toBeOnTheScreen();
  });

  test('the view zooms out while a panel covers most of the canvas', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await selectShapeByTitle('Right triangle');
    const layout = { x: 0, y: 60, width: 390, height: 120 };
    await fireEvent(screen.getByTestId('visible-area'), 'layout', { nativeEvent: { layout } });
    expect(screen.getByText(/^\d\d%$/)).toBeOnTheScreen();
  });
});

test('Android’s back action closes the open panel', async () => {
  await renderDrawing();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Style');

  await act(() => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByRole('heading', { name: 'Style' })).toBeNull();
});
