import { screen } from '@testing-library/react-native';

import { fillFields, openShapeForm } from '../screens/form-actions';
import { renderDrawing } from '../screens/render-app';

test('an annulus with R = 3 and r = 5 shows "Outer radius must exceed inner"', async () => {
  await renderDrawing();
  await openShapeForm('Annulus');

  await fillFields({ 'Outer radius R': '3', 'Inner radius r': '5' });

  expect(screen.getByText('Outer radius must exceed inner')).toBeOnTheScreen();
});
