import { expect, test, type Page } from '@playwright/test';
import type { PNG } from 'pngjs';
import { createExampleShape } from '../src/geometry/formulas/example-shape';
import type { Drawing } from '../src/geometry/model/drawing';
import {
  DEFAULT_STYLE,
  OVERLAY_KEYS,
  SHAPE_TYPES,
  createShape,
  type Shape,
  type ShapeType,
} from '../src/geometry/model/shape';
import { createTransform, parseStoredPoints } from '../test/geometry/figure-fixtures';
import { decodePng } from '../test/painting/png-pixels';
import { createTestDrawing } from '../test/store/stored-drawings';
import { downloadExport } from './support/export-download';
import { writeRecord } from './support/stored-records';

const COORDINATES: Partial<Record<ShapeType, string>> = {
  polygon: '0,0 6,0 6,2 3,2 3,5 0,5',
  point: '2,2',
  lineSegment: '0,0 5,3',
};
const COLUMN_COUNT = 5;
const CELL_SIZE = 14;
const TILE_SIZE = 16;
/** Out of 255. Antialiasing stays well below it; a missing mark or a shifted glyph exceeds it. */
const MAX_TILE_DIFFERENCE = 12;

function createShapeOfType(type: ShapeType): Shape {
  const coordinates = COORDINATES[type];
  if (coordinates) return createShape({ id: type, type, vertices: parseStoredPoints(coordinates) });
  if (type !== 'region') return { ...createExampleShape(type), id: type };
  const parts = [
    { shapeId: 'sector', operation: 'add' },
    { shapeId: 'kite', operation: 'add' },
  ] as const;
  return createShape({ id: type, type, parts });
}

/** One shape of every kind on a grid, with all overlays, a dashed outline and typed markup. */
function createShapeCatalog(): Shape[] {
  return SHAPE_TYPES.map((type, index) => {
    const shape = createShapeOfType(type);
    const x = CELL_SIZE * (index % COLUMN_COUNT);
    const y = CELL_SIZE * Math.floor(index / COLUMN_COUNT);
    return {
      ...shape,
      transform: type === 'region' ? shape.transform : createTransform(String(x), String(y)),
      style: { ...DEFAULT_STYLE, isDashed: type === 'ellipse' },
      overlays: type === 'triangle' ? OVERLAY_KEYS.filter((key) => key !== 'grid') : [],
      labelOverrides:
        type === 'square' ? { side: { text: '<AVATAR> & "fi"' } } : shape.labelOverrides,
    };
  });
}

async function openExportSheet(page: Page, drawing: Drawing): Promise<void> {
  await page.goto('/');
  await expect(page.getByText('No drawings yet')).toBeVisible();
  await writeRecord(page, drawing);
  await page.goto(`/drawing/${drawing.id}`);
  await page.getByRole('button', { name: 'Export' }).tap();
}

/** Shows `svg` as an image, where it can load nothing but its own content. */
async function renderSvg(page: Page, svg: Buffer, { width, height }: PNG): Promise<PNG> {
  await page.setViewportSize({ width, height });
  const source = `data:image/svg+xml;base64,${svg.toString('base64')}`;
  await page.setContent(
    `<body style="margin:0"><img width="${width}" height="${height}" src="${source}">`,
  );
  return decodePng(await page.screenshot());
}

/** The positions of the tiles whose pixels differ on average by more than `MAX_TILE_DIFFERENCE`. */
function findDifferentTiles(first: PNG, second: PNG): string[] {
  const differences = new Map<string, number>();
  for (let index = 0; index < first.data.length; index += 4) {
    const column = Math.floor(((index / 4) % first.width) / TILE_SIZE);
    const row = Math.floor(index / 4 / first.width / TILE_SIZE);
    const difference = Math.abs(first.data.readUInt8(index + 1) - second.data.readUInt8(index + 1));
    if (difference === 0) continue;
    const position = `${column * TILE_SIZE},${row * TILE_SIZE}`;
    differences.set(position, (differences.get(position) ?? 0) + difference / TILE_SIZE ** 2);
  }
  return Array.from(differences)
    .filter(([, difference]) => difference > MAX_TILE_DIFFERENCE)
    .map(([position, difference]) => `${position}: ${difference.toFixed(1)}`);
}

for (const background of ['cartesian', 'dot'] as const) {
  test(`the SVG of every shape kind on a ${background} background matches the PNG`, async ({
    page,
    browser,
  }) => {
    await openExportSheet(
      page,
      createTestDrawing({ shapes: createShapeCatalog(), background, unit: 'cm' }),
    );
    await page.getByRole('radio', { name: 'All shapes' }).tap();
    await page.getByRole('radio', { name: '1×' }).tap();
    await page.getByRole('switch', { name: 'Results as a caption' }).tap();
    const png = decodePng(await downloadExport(page));
    await page.getByRole('radio', { name: 'SVG' }).tap();
    const svg = await downloadExport(page);

    const viewer = await browser.newPage({ deviceScaleFactor: 1, isMobile: false });
    const renderedSvg = await renderSvg(viewer, svg, png);
    await viewer.close();

    expect(findDifferentTiles(png, renderedSvg)).toEqual([]);
  });
}
