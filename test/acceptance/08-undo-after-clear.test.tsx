import { screen } from '@testing-library/react-native';
import { pressMenuRow } from '../screens/editor-actions';
import { pressControl } from '../screens/press-control';
import { renderDrawing, readSavedShapes } from '../screens/render-app';
import { RIGHT_TRIANGLE, SMALL_CIRCLE } from '../screens/shape-fixtures';

test('Undo after a confirmed Clear brings both shapes back', async () => {
  const shapes = [RIGHT_TRIANGLE, SMALL_CIRCLE];
  const { services } = await renderDrawing({ shapes });

  await pressMenuRow('Clear');
  await pressControl('Clear canvas');
  expect(screen.getByText('Start with a shape')).toBeOnTheScreen();
  expect(await readSavedShapes(services)).toEqual([]);

  await pressControl('Undo');
  expect(screen.queryByText('Start with a shape')).toBeNull();
  expect(await readSavedShapes(services)).toEqual(shapes);
});
