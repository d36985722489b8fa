import { screen } from '@testing-library/react-native';
import { pressControl } from '../screens/press-control';
import { renderDrawing } from '../screens/render-app';
import { RIGHT_TRIANGLE } from '../screens/shape-fixtures';

test('(0, 0) and (0, 3) give distance 3, midpoint (0, 1.5) and an undefined slope', async () => {
  await renderDrawing({ background: 'cartesian', shapes: [RIGHT_TRIANGLE] });

  await pressControl('Coordinates');
  await pressControl('From a list');
  await pressControl(/^A open bracket 0, 0 close bracket/, 'radio');
  await pressControl('From a list');
  await pressControl(/^C open bracket 0, 3 close bracket/, 'radio');

  expect(screen.getByLabelText('Distance, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Midpoint, open bracket 0, 1\.5 close bracket/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Slope, undefined slope')).toBeOnTheScreen();
});
