import { screen } from '@testing-library/react-native';

import { openShapeForm, pressKeys } from '../screens/form-actions';
import { pressControl } from '../screens/press-control';
import { renderDrawing } from '../screens/render-app';

test('the area of a circle with r = 2.5 toggles between 25π/4 and 19.635', async () => {
  await renderDrawing();
  await openShapeForm('Circle');
  await pressKeys('2.5');
  await pressControl('Place');

  await pressControl('Fraction', 'radio');
  expect(screen.getByRole('button', { name: /^Area, 25 pi over 4,/ })).toBeOnTheScreen();

  await pressControl('Decimal', 'radio');
  expect(screen.getByRole('button', { name: /^Area, 19\.635,/ })).toBeOnTheScreen();
});
