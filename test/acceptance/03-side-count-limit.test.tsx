import { screen } from '@testing-library/react-native';

import { fillField, openShapeForm } from '../screens/form-actions';
import { renderDrawing } from '../screens/render-app';

test('a regular polygon with n = 21 shows "3–20 sides" and disables Place', async () => {
  await renderDrawing();
  await openShapeForm('Regular polygon');

  await fillField('Side s', '2');
  await fillField('Sides n', '21');

  expect(screen.getByText('3–20 sides')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place' })).toBeDisabled();
});
