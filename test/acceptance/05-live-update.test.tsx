import { screen } from '@testing-library/react-native';
import { pressCanvasAt, tapCanvasAt } from '../screens/canvas-gestures';
import { renderDrawing } from '../screens/render-app';
import { RIGHT_TRIANGLE } from '../screens/shape-fixtures';

test('the area changes from 6 to 9 while a vertex is dragged from (4, 0) to (6, 0)', async () => {
  await renderDrawing({ background: 'cartesian', shapes: [RIGHT_TRIANGLE] });
  await tapCanvasAt([1, 1]);
  expect(screen.getByRole('button', { name: 'Area, 6' })).toBeOnTheScreen();

  const touch = await pressCanvasAt([4, 0]);
  await touch.moveTo([5, 0]);
  expect(screen.getByRole('button', { name: /^Area, 7\.5/ })).toBeOnTheScreen();

  await touch.moveTo([6, 0]);
  await touch.release();
  expect(screen.getByRole('button', { name: 'Area, 9' })).toBeOnTheScreen();
});
