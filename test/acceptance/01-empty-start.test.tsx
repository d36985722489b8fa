import { screen } from '@testing-library/react-native';

import { renderApp } from '../screens/render-app';

test('a fresh install shows "No drawings yet" and the New drawing button', async () => {
  await renderApp();

  expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New drawing' })).toBeEnabled();
});
