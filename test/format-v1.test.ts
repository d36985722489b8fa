import { findFigure } from '../src/geometry/figures/resolve-figures';
import { SHAPE_TYPES } from '../src/geometry/model/shape';
import { findMeasurement } from '../src/geometry/results/figure-measurements';
import { importFile } from '../src/store/library/file-import';
import { requireDrawing } from '../src/store/library/library';
import { getRecordKey } from '../src/store/persistence/drawing-repository';
import { createPickedFile } from './fakes/fake-files';
import { FakeStorage } from './fakes/fake-storage';
import backup from './fixtures/backup-v1.json';
import record from './fixtures/drawing-v1.json';
import { launchLibrary } from './store/launch-library';
import { getStoredDrawing } from './store/stored-drawings';

// Users have files like these fixtures, so the fixtures never change.

async function openRecord(): ReturnType<typeof requireDrawing> {
  const storage = new FakeStorage([[getRecordKey(record.id), JSON.stringify(record)]]);
  const { library } = await launchLibrary([], storage);
  return requireDrawing(library, record.id);
}

test('the stored drawing has every shape type', () => {
  expect(new Set(record.shapes.map(({ type }) => type))).toEqual(new Set(SHAPE_TYPES));
});

test('the stored drawing opens with every field', async () => {
  expect(await openRecord()).toMatchObject(record);
});

test('the backup restores every drawing with every field', async () => {
  const { library, storage } = await launchLibrary();

  await importFile(library, createPickedFile(JSON.stringify(backup)));

  const drawings = backup.drawings.map(({ id }) => getStoredDrawing(storage, id));
  expect(drawings).toMatchObject(backup.drawings);
});

test.each([
  ['triangle', 'area', 12 * Math.sqrt(5)],
  ['second-solution', 'sideC', 4 * Math.sqrt(3) - 3],
  ['example', 'area', 12],
  ['rectangle', 'area', 2.625],
  ['square', 'area', 64],
  ['parallelogram', 'area', 12 * Math.sqrt(3)],
  ['rhombus', 'side', 5],
  ['trapezoid', 'perimeter', 24],
  ['kite', 'area', 12],
  ['regular-polygon', 'area', 6 * Math.sqrt(3)],
  ['polygon', 'area', 12 * Math.SQRT2],
  ['circle', 'radius', 4],
  ['ellipse', 'area', 7.5 * Math.PI],
  ['sector', 'area', 6 * Math.PI],
  ['arc', 'arcLength', 2 * Math.PI],
  ['segment', 'area', 6 * Math.PI - 9 * Math.sqrt(3)],
  ['annulus', 'area', 5 * Math.PI],
  ['line-segment', 'distance', 5],
  ['region', 'area', 32 - 8 * Math.PI],
])('the stored %s keeps its %s', async (shapeId, key, expectedValue) => {
  const figure = findFigure((await openRecord()).shapes, shapeId);
  const result = figure && findMeasurement(figure, key)?.result;
  expect(result?.status === 'known' && result.value.toNumber()).toBeCloseTo(expectedValue, 9);
});
