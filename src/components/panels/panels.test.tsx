import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/fake-services';
import { tapCanvasAt } from '../../../test/screens/canvas-gestures';
import { selectShapeByTitle } from '../../../test/screens/editor-actions';
import { submitPrompt, submitValues } from '../../../test/screens/form-actions';
import { pressControl } from '../../../test/screens/press-control';
import { renderDrawing, readSavedShapes } from '../../../test/screens/render-app';
import { RIGHT_TRIANGLE, SMALL_CIRCLE } from '../../../test/screens/shape-fixtures';
import { createShape, type Shape } from '../../geometry/model/shape';

/** Opens the panel with the shape named `title` selected. */
async function openPanelFor(
  panel: string,
  title: string,
  shapes: readonly Shape[],
): Promise<FakeServices> {
  const { services } = await renderDrawing({ shapes });
  await selectShapeByTitle(title);
  await pressControl(panel);
  return services;
}

describe('Overlays', () => {
  const openOverlays = (): Promise<FakeServices> =>
    openPanelFor('Overlays', 'Right triangle', [RIGHT_TRIANGLE]);

  test('applies to the only shape when nothing is selected', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await pressControl('Overlays');
    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  });

  test('offers the Shapes list when none of several shapes is selected', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE, SMALL_CIRCLE] });
    await pressControl('Overlays');
    await pressControl('Choose from a list');
    await pressControl(/^Right triangle/, 'radio');
    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  });

  test('gives the reason for an unavailable overlay', async () => {
    await openPanelFor('Overlays', 'Circle', [SMALL_CIRCLE]);
    expect(screen.getByRole('checkbox', { name: 'Altitudes' })).toHaveTextContent(/Triangles only/);
  });

  test('keeps a scalene triangle’s axes of symmetry selectable, with a note', async () => {
    await openOverlays();
    const checkbox = screen.getByRole('checkbox', { name: 'Axes of symmetry' });
    expect(checkbox).toBeEnabled();
    expect(checkbox).toHaveTextContent(/This triangle has none/);
  });

  test('limits the medians to one vertex', async () => {
    const services = await openOverlays();
    await pressControl('Medians', 'checkbox');
    await pressControl('Medians shown: All');
    await pressControl('From B', 'radio');
    expect(await readSavedShapes(services)).toMatchObject([
      { overlayVertexIndexes: { medians: 1 } },
    ]);
  });

  test('adds the circumcircle as a shape', async () => {
    const services = await openOverlays();
    await pressControl('Circumcircle', 'checkbox');
    await pressControl('Add the circumcircle as a shape');
    expect((await readSavedShapes(services))[1]?.givens).toEqual({ radius: '2.5' });
  });
});

describe('Style', () => {
  const openStyle = (): Promise<FakeServices> => openPanelFor('Style', 'Circle', [SMALL_CIRCLE]);

  test.each([
    ['Shape', 'strokeColor'],
    ['Overlays', 'overlayColor'],
    ['Labels', 'annotationColor'],
  ])('a swatch on the %s tab sets %s', async (tab, colorKey) => {
    const services = await openStyle();
    await pressControl(tab, 'radio');
    await pressControl('Teal', 'radio');
    expect(await readSavedShapes(services)).toMatchObject([{ style: { [colorKey]: '#0F766E' } }]);
  });

  test('takes a custom colour as a hex code', async () => {
    const services = await openStyle();
    await pressControl('Custom colour', 'radio');
    await pressControl(/^Hex code/);
    await submitPrompt('Hex code', '1e90ff');
    expect(await readSavedShapes(services)).toMatchObject([{ style: { strokeColor: '#1E90FF' } }]);
  });

  test('switches the fill off', async () => {
    const services = await openStyle();
    await pressControl('Fill', 'switch');
    expect(await readSavedShapes(services)).toMatchObject([{ style: { fillColor: null } }]);
  });

  test('a slider drag is one undo step', async () => {
    await openStyle();
    const slider = screen.getByLabelText('Line weight');
    await fireEvent(slider, 'slidingStart', 2.5);
    for (const weight of [3, 4, 6]) await fireEvent(slider, 'valueChange', weight);
    await fireEvent(slider, 'slidingComplete', 6);
    expect(screen.getByText('6 pt', { includeHiddenElements: true })).toBeOnTheScreen();

    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('saves a slider change that a screen reader makes without sliding', async () => {
    const services = await openStyle();
    await fireEvent(screen.getByLabelText('Line weight'), 'valueChange', 3);
    expect(await readSavedShapes(services)).toMatchObject([{ style: { strokeWidth: 3 } }]);
  });

  test('styles the next shape when nothing is selected', async () => {
    const { services } = await renderDrawing();
    await pressControl('Style');
    await pressControl('Dashed', 'switch');
    await pressControl('Close');
    await pressControl('Draw');
    await tapCanvasAt([0, 0]);
    await pressControl('Finish point');
    const shapes = await readSavedShapes(services);
    expect(shapes).toMatchObject([{ style: { isDashed: true } }]);
  });
});

describe('Coordinates', () => {
  test('measures two vertices tapped on the canvas', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await pressControl('Coordinates');
    await tapCanvasAt([4, 0]);
    await tapCanvasAt([0, 3]);
    expect(screen.getByLabelText('Distance, 5')).toBeOnTheScreen();
  });

  test('starts again after the points are cleared', async () => {
    await renderDrawing({ shapes: [RIGHT_TRIANGLE] });
    await pressControl('Coordinates');
    await tapCanvasAt([4, 0]);
    await pressControl('Clear the points');
    expect(screen.getByText('Tap the first point')).toBeOnTheScreen();
  });

  test('measures two typed points on an empty canvas', async () => {
    await renderDrawing();
    await pressControl('Coordinates');
    await pressControl('Type it');
    await submitValues({ x: '1', y: '1' });
    await pressControl('Type it');
    await submitValues({ x: '5', y: '9' });
    expect(screen.getByLabelText('Slope, 2')).toBeOnTheScreen();
  });
});

describe('Draw', () => {
  async function drawFourPoints(): Promise<void> {
    await renderDrawing();
    await pressControl('Draw');
    await tapCanvasAt([0, 0]);
    await tapCanvasAt([4, 0]);
    await tapCanvasAt([4, 3]);
    await tapCanvasAt([0, 3]);
  }

  test('finishes the tapped points as a shape', async () => {
    await drawFourPoints();
    await pressControl('Finish shape');
    expect(screen.getByLabelText('Area, 12')).toBeOnTheScreen();
  });

  test.each(['Undo last point', 'Undo'])('%s removes the last point', async (name) => {
    await drawFourPoints();
    await pressControl(name);
    await pressControl('Finish shape');
    expect(screen.getByLabelText('Area, 6')).toBeOnTheScreen();
  });

  test('Cancel leaves the canvas empty', async () => {
    await drawFourPoints();
    await pressControl('Cancel');
    expect(screen.getByText('Start with a shape')).toBeOnTheScreen();
  });
});

describe('Combine', () => {
  const LARGE_CIRCLE = createShape({
    id: 'large-circle',
    type: 'circle',
    label: 'Plate',
    givens: { radius: '5' },
  });

  async function combineCircles(): Promise<FakeServices> {
    const services = await openPanelFor('Combine', 'Plate', [LARGE_CIRCLE, SMALL_CIRCLE]);
    await pressControl('From a list');
    await pressControl(/^Circle/, 'radio');
    return services;
  }

  test('a square of side 8 minus its incircle reads 64 − 16π after six taps', async () => {
    await renderDrawing();
    for (const name of ['Add shape', 'Square', '8', 'Place', 'Combine', 'Incircle']) {
      await pressControl(name);
    }
    expect(screen.getByLabelText(/^Area, .*64 minus 16 pi/)).toBeOnTheScreen();
  });

  test('subtracts a listed shape that lies inside the first', async () => {
    await combineCircles();
    expect(screen.getByLabelText(/^Area, .*, 24 pi/)).toBeOnTheScreen();
  });

  test('updates the area when an operation changes', async () => {
    await combineCircles();
    await pressControl('Intersect', 'radio');
    expect(screen.getByLabelText('Area, 3.142, pi')).toBeOnTheScreen();
  });

  test('explains an order that leaves nothing', async () => {
    await combineCircles();
    await pressControl('Options for Circle');
    await pressControl('Move up the list');
    expect(screen.getByText('Nothing is left to shade')).toBeOnTheScreen();
  });

  test('centres a part on the first', async () => {
    const services = await combineCircles();
    await pressControl('Centre Circle on Plate');
    expect((await readSavedShapes(services))[1]?.transform.position).toEqual({ x: '0', y: '0' });
  });

  test('removing the second part leaves the two shapes', async () => {
    const services = await combineCircles();
    await pressControl('Options for Circle');
    await pressControl('Remove from the region');
    expect(await readSavedShapes(services)).toEqual([LARGE_CIRCLE, SMALL_CIRCLE]);
  });

  test('Edit reopens a region’s parts', async () => {
    await combineCircles();
    await pressControl('Done');
    await pressControl('Edit');
    expect(screen.getByRole('radio', { name: 'Subtract' })).toBeChecked();
  });

  test('puts a semicircle on the chosen side', async () => {
    await openPanelFor('Combine', 'Right triangle', [RIGHT_TRIANGLE]);
    await pressControl('Semicircle');
    await pressControl('Side AB');
    expect(screen.getByLabelText(/^Area, .*, 6 plus 2 pi/)).toBeOnTheScreen();
  });

  test('explains that an arc cannot be a part', async () => {
    const arc = createShape({ id: 'arc', type: 'arc', givens: { radius: '2', angle: '90' } });
    await openPanelFor('Combine', 'Arc', [arc]);
    expect(screen.getByText('Can’t combine this')).toBeOnTheScreen();
  });
});
