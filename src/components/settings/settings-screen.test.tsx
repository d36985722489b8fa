import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/screens/press-control';
import { renderApp } from '../../../test/screens/render-app';
import { createTestDrawing } from '../../../test/store/stored-drawings';

const WASHER = createTestDrawing({ id: 'washer', title: 'Washer' });
const DESK = createTestDrawing({
  id: 'desk',
  title: 'Desk',
  updatedAt: '2021-01-01T12:00:00.000Z',
});

test('stores a changed preference', async () => {
  const { services } = await renderApp({ url: '/settings' });

  await pressControl('Unit, None');
  await pressControl('Inches', 'radio');

  expect(services.storage.items.get('preferences')).toContain('"defaultUnit":"in"');
});

test('backs up every drawing in one file', async () => {
  const { services } = await renderApp({ url: '/settings', drawings: [WASHER, DESK] });

  await pressControl('Back up all drawings');

  const contents = services.sharing.sharedFiles.map(({ content }) => String(content));
  expect(contents.map((text): unknown => JSON.parse(text))).toMatchObject([
    { drawings: [DESK, WASHER] },
  ]);
});

test('reports a failed backup', async () => {
  const { services } = await renderApp({ url: '/settings', drawings: [WASHER] });
  services.sharing.isFailing = true;
  await pressControl('Back up all drawings');
  expect(screen.getByText('Couldn’t make the backup. Try again.')).toBeOnTheScreen();
});

test('deletes all drawings after confirmation', async () => {
  await renderApp({ url: '/settings', drawings: [WASHER, DESK] });

  await pressControl('Delete all drawings');
  await pressControl('Delete all');
  await pressControl('Back');

  expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
});

test('shows the font licence', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Font licences');
  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
