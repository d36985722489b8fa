import { screen } from '@testing-library/react-native';

import { openShapeForm, pressKeys } from '../screens/form-actions';
import { pressControl } from '../screens/press-control';
import { renderDrawing } from '../screens/render-app';

test('a regular polygon with n = 6 and side 2 shows its measurements and steps', async () => {
  await renderDrawing();

  await openShapeForm('Regular polygon');
  await pressKeys('6');
  await pressControl('Next');
  await pressKeys('2');
  await pressControl('Place');
  await pressControl('Steps and all results');

  expect(screen.getByRole('button', { name: 'Perimeter, 12' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Area, 10.392, 6 root 3' })).toBeExpanded();
  expect(screen.getByRole('button', { name: 'Interior angle, 120 degrees' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/equals 6 root 3 approximately 10\.392$/)).toBeOnTheScreen();
});
