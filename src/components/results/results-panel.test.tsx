import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/fakes/fake-services';
import { fillFields, openShapeForm } from '../../../test/screens/form-actions';
import { pressControl } from '../../../test/screens/press-control';
import { renderDrawing } from '../../../test/screens/render-app';

const HERON_TRIANGLE = { 'Side a': '7', 'Side b': '8', 'Side c': '9' };

async function renderResults(
  tileName: string,
  textsByLabel: Readonly<Record<string, string>>,
): Promise<FakeServices> {
  const { services } = await renderDrawing({ unit: 'cm' });
  await openShapeForm(tileName);
  await fillFields(textsByLabel);
  await pressControl('Place');
  return services;
}

function queryRow(name: string | RegExp): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('button', { name });
}

test('a result is spoken as words, in both forms', async () => {
  await renderResults('Triangle', HERON_TRIANGLE);
  await pressControl('Fraction', 'radio');
  expect(queryRow('Area, 12 root 5 square centimetres, approximately 26.833')).toBeOnTheScreen();
});

test('tapping a summary value shows its steps', async () => {
  await renderResults('Triangle', HERON_TRIANGLE);
  await pressControl(/^Area,/);
  expect(screen.getByText(/Heron/)).toBeOnTheScreen();
});

test('the panel collapses to its summary', async () => {
  await renderResults('Triangle', HERON_TRIANGLE);
  await pressControl('Steps and all results');
  await pressControl('Hide steps');
  expect(queryRow(/^Angle A,/)).toBeNull();
});

test('the precision applies to the results', async () => {
  await renderResults('Triangle', HERON_TRIANGLE);
  await pressControl('Steps and all results');
  await pressControl('Fewer decimal places');
  expect(queryRow(/^Area, 26\.83 /)).toBeOnTheScreen();
});

test('a substituted π is named beside the result', async () => {
  await renderResults('Annulus', { 'Outer radius R': '10', 'Inner radius r': '6' });
  await pressControl('Steps and all results');
  await pressControl('3.14', 'radio');
  expect(queryRow(/^Area, 200\.96 .*with pi as 3\.14$/)).toBeOnTheScreen();
});

test('a value is copied with its unit', async () => {
  const services = await renderResults('Triangle', HERON_TRIANGLE);
  await pressControl(/^Perimeter,/);
  await pressControl('Copy value');
  expect(services.clipboard.text).toBe('24 cm');
});

test('the worked solution is shared as text', async () => {
  const services = await renderResults('Triangle', HERON_TRIANGLE);
  await pressControl('Steps and all results');
  await pressControl('Copy or share the worked solution');
  await pressControl('Share as text');
  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining('12√5')]);
});

test('a self-intersecting polygon says why it has no area', async () => {
  await renderResults('Polygon', { 'x of A': '(0,0), (4,3), (4,0), (0,3)' });
  expect(screen.getByText('not defined for self-intersecting polygon')).toBeOnTheScreen();
});

test('an undetermined result needs more information', async () => {
  await renderResults('Rectangle', { 'Width w': '3' });
  await pressControl('Steps and all results');
  expect(screen.getByLabelText('Area, needs more information')).toBeOnTheScreen();
});

test('few rows of a 1,000-gon are mounted', async () => {
  const points = Array.from({ length: 1000 }, (_, index) => `(${index}, ${index * index})`);
  await renderResults('Polygon', { 'x of A': points.join(', ') });
  await pressControl('Steps and all results');
  expect(screen.getAllByRole('button', { name: /^(Side|Angle) / }).length).toBeLessThan(50);
});
