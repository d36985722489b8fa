import { screen } from '@testing-library/react-native';

import { pressMenuRow, RIGHT_TRIANGLE, SMALL_CIRCLE } from '../screens/canvas-screen';
import { pressControl } from '../screens/press-control';
import { readSavedDrawing, renderDrawing } from '../screens/render-app';

test('Undo after a confirmed Clear brings both shapes back', async () => {
  const shapes = [RIGHT_TRIANGLE, SMALL_CIRCLE];
  const { services } = await renderDrawing({ shapes });

  await pressMenuRow('Clear');
  await pressControl('Clear canvas');
  expect(screen.getByText('Start with a shape')).toBeOnTheScreen();
  expect((await readSavedDrawing(services)).shapes).toEqual([]);

  await pressControl('Undo');
  expect(screen.queryByText('Start with a shape')).toBeNull();
  expect((await readSavedDrawing(services)).shapes).toEqual(shapes);
});
