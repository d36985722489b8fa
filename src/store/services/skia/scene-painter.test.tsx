import { Skia } from '@shopify/react-native-skia';
import type { PNG } from 'pngjs';
import { createPolygonFigure, createSolvedFigure } from '../../../../test/geometry/figure-fixtures';
import { buildTestExportScene } from '../../../../test/geometry/scene-fixtures';
import { countPixels, decodePng, getPixelColor } from '../../../../test/painting/png-pixels';
import { createTestPainter } from '../../../../test/painting/test-painter';
import type { Drawing } from '../../../geometry/model/drawing';
import { DEFAULT_STYLE, SHAPE_TYPES } from '../../../geometry/model/shape';
import type { ExportLayout } from '../../../geometry/scene/export/export-scene';
import { getNodesRectangle } from '../../../geometry/scene/node-bounds';
import { PALETTES } from '../../../geometry/scene/palette';
import {
  createCircleCommands,
  createRectangleCommands,
} from '../../../geometry/scene/path-commands';
import type { SceneNode } from '../../../geometry/scene/scene-node';
import type { FontKey } from '../../../geometry/scene/text-metrics';
import { getShapeParameters } from '../../../geometry/shapes/definitions';

const painter = createTestPainter();
const { canvasBackground } = PALETTES.light;
const { strokeColor } = DEFAULT_STYLE;

function paintDrawing(fields: Partial<Drawing>, layout: Partial<ExportLayout> = {}): PNG {
  const { measureText } = painter;
  const scene = buildTestExportScene(
    { background: 'plain', labelVisibility: 'none', ...fields },
    layout,
    { measureText },
  );
  return decodePng(painter.renderPng(scene, 1));
}

function renderText(text: string, font: FontKey): PNG {
  const node = { kind: 'text', text, x: 4, y: 40, font, fontSize: 40, color: '#000000' } as const;
  return decodePng(painter.renderPng({ width: 60, height: 60, nodes: [node] }, 1));
}

describe('a circle of radius 10⁶ at 1000%', () => {
  const renderCircle = (): PNG =>
    paintDrawing({
      shapes: [createSolvedFigure('circle', { radius: '1000000' }).shape],
      view: { zoom: 10, panX: 600_000, panY: 800_000 },
    });

  test('passes through the expected pixels', () => {
    const image = renderCircle();
    const colors = [getPixelColor(image, 195, 300), getPixelColor(image, 195 + 160, 300 + 120)];
    expect(colors).toEqual([strokeColor, strokeColor]);
  });

  test('is filled on its inner side only', () => {
    const image = renderCircle();
    expect(getPixelColor(image, 385, 5)).toBe(canvasBackground);
    expect(getPixelColor(image, 5, 595)).not.toBe(canvasBackground);
  });
});

describe('a circle of radius 0.001', () => {
  const shapes = [createSolvedFigure('circle', { radius: '0.001' }).shape];

  test('is a dot at 100%', () => {
    expect(getPixelColor(paintDrawing({ shapes }), 195, 300)).not.toBe(canvasBackground);
  });

  test('is round at its own base scale', () => {
    const image = paintDrawing({ shapes, baseScale: 0.0002 });
    const colors = [
      getPixelColor(image, 195, 300 - 160),
      getPixelColor(image, 195 - 96, 300 + 128),
    ];
    expect(colors).toEqual([strokeColor, strokeColor]);
  });
});

test('the hole of an annulus is not filled', () => {
  const shapes = [createSolvedFigure('annulus', { outerRadius: '4', innerRadius: '2' }).shape];
  expect(getPixelColor(paintDrawing({ shapes }), 195, 300)).toBe(canvasBackground);
});

test('the dot background has a dot at each lattice point and none between', () => {
  const image = paintDrawing({ background: 'dot' });
  expect(getPixelColor(image, 195 + 64, 300 + 32)).not.toBe(canvasBackground);
  expect(getPixelColor(image, 195 + 48, 300 + 32)).toBe(canvasBackground);
});

test('a figure is cut off above a transparent caption', () => {
  const shapes = [createPolygonFigure('-5.9,0 -5.9,-20 3,0').shape];
  const image = paintDrawing({ shapes }, { background: 'transparent', hasCaption: true });
  expect([getPixelColor(image, 6, 598), getPixelColor(image, 6, 602)]).toEqual([
    strokeColor,
    'transparent',
  ]);
});

describe('fonts', () => {
  const DIGITS_AND_SIGNS = '0123456789.,;:+−·=<>()|/°²% ';
  const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
  const quantitySymbols = SHAPE_TYPES.flatMap(
    (type) => getShapeParameters(type)?.quantities ?? [],
  ).map(({ symbol }) => symbol);

  test.each<[FontKey, string]>([
    ['sans', `${LETTERS}${DIGITS_AND_SIGNS}≈√Δ—`],
    ['sansMedium', `${LETTERS}${DIGITS_AND_SIGNS}≈√Δ—′″`],
    ['serif', `${LETTERS}${DIGITS_AND_SIGNS}Δ—`],
    ['serifItalic', `${LETTERS}0123456789πθαβΔ′″${quantitySymbols.join('')}`],
  ])('%s has every symbol that the app draws in it', (fontKey, symbols) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(painter.fontFiles[fontKey]),
    );
    const font = Skia.Font(typeface ?? undefined);
    expect(Array.from(symbols).filter((symbol) => font.getGlyphIDs(symbol)[0] === 0)).toEqual([]);
  });

  test('a glyph that a font lacks is measured in a fallback font', () => {
    expect(painter.measureText('△', 'serifItalic', 20)).toBeCloseTo(
      painter.measureText('△', 'sans', 20),
      1,
    );
  });

  test('a glyph that a font lacks is drawn from a fallback font', () => {
    const expectedCount = countPixels(renderText('■', 'sans'), '#000000');
    expect(countPixels(renderText('■', 'serifItalic'), '#000000') / expectedCount).toBeCloseTo(
      1,
      0,
    );
  });

  test('a width is proportional to the font size', () => {
    expect(painter.measureText('48.2°', 'sans', 24)).toBeCloseTo(
      2 * painter.measureText('48.2°', 'sans', 12),
    );
  });
});

test.each([
  ['an italic letter', { text: 'f', font: 'serifItalic' }],
  ['an accented capital and a descender', { text: 'Åj', font: 'sans' }],
] as const)('the rectangle of the nodes encloses %s and a wide curve', (_, fields) => {
  const nodes: SceneNode[] = [
    { kind: 'text', x: 30, y: 70, fontSize: 48, color: strokeColor, ...fields },
    {
      kind: 'path',
      commands: createCircleCommands({ x: 120, y: 60 }, 20),
      stroke: { color: strokeColor, width: 8 },
    },
  ];
  const rectangle = getNodesRectangle(nodes, painter.measureText);
  const commands = rectangle ? createRectangleCommands(rectangle) : [];
  const cover: SceneNode = { kind: 'path', commands, fill: { color: canvasBackground } };
  const renderNodes = (sceneNodes: SceneNode[]): Buffer =>
    decodePng(painter.renderPng({ width: 180, height: 120, nodes: sceneNodes }, 1)).data;
  expect(renderNodes([...nodes, cover]).equals(renderNodes([cover]))).toBe(true);
});
