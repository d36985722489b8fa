import { screen } from '@testing-library/react-native';
import type { PNG } from 'pngjs';
import type { Point } from '../../src/geometry/figures/figure';
import { getPolarPoint, interpolatePoints } from '../../src/geometry/figures/vector';
import { DEFAULT_STYLE } from '../../src/geometry/model/shape';
import type { FakeServices } from '../fakes/fake-services';
import { decodePng, getPixelColor } from '../painting/png-pixels';
import { selectShapeByTitle, runExport } from '../screens/editor-actions';
import { pressControl } from '../screens/press-control';
import { renderDrawing } from '../screens/render-app';
import { RIGHT_TRIANGLE, SMALL_CIRCLE } from '../screens/shape-fixtures';

/** 32 points at the default export scale of 4×. */
const PIXELS_PER_UNIT = 128;
const FRACTIONS = Array.from({ length: 40 }, (_, index) => (index + 0.5) / 40);

const INCIRCLE_POINTS = FRACTIONS.map((fraction) =>
  getPolarPoint({ x: 1, y: 1 }, 1, 360 * fraction),
);
const MEDIAN_POINTS = [
  sampleSegment({ x: 0, y: 0 }, { x: 2, y: 1.5 }),
  sampleSegment({ x: 4, y: 0 }, { x: 0, y: 1.5 }),
  sampleSegment({ x: 0, y: 3 }, { x: 2, y: 0 }),
];

function sampleSegment(start: Point, end: Point): Point[] {
  return FRACTIONS.map((fraction) => interpolatePoints(start, end, fraction));
}

/** Renders the view, whose centre is the origin, through the Export sheet. */
async function renderView(services: FakeServices): Promise<PNG> {
  await pressControl('Export');
  await runExport('Share');
  await pressControl('Close');
  return decodePng(services.sharing.sharedFiles.at(-1)?.content);
}

/** The fraction of `points` whose pixel has the overlay colour. */
function getOverlayCoverage(image: PNG, points: readonly Point[]): number {
  const colors = points.map(({ x, y }) =>
    getPixelColor(
      image,
      image.width / 2 + x * PIXELS_PER_UNIT,
      image.height / 2 - y * PIXELS_PER_UNIT,
    ),
  );
  return colors.filter((color) => color === DEFAULT_STYLE.overlayColor).length / points.length;
}

test('the incircle and medians are drawn in the overlay colour; a circle greys out medians', async () => {
  const { services } = await renderDrawing({ shapes: [RIGHT_TRIANGLE, SMALL_CIRCLE] });
  const imageBefore = await renderView(services);
  expect(getOverlayCoverage(imageBefore, [...INCIRCLE_POINTS, ...MEDIAN_POINTS.flat()])).toBe(0);

  await selectShapeByTitle('Right triangle');
  await pressControl('Overlays');
  await pressControl('Incircle', 'checkbox');
  await pressControl('Medians', 'checkbox');

  // Overlay lines are dashed, so they cover only a part of their path.
  const image = await renderView(services);
  for (const points of [INCIRCLE_POINTS, ...MEDIAN_POINTS]) {
    expect(getOverlayCoverage(image, points)).toBeGreaterThan(0.4);
  }

  await selectShapeByTitle('Circle');
  expect(screen.getByRole('checkbox', { name: 'Medians' })).toBeDisabled();
});
