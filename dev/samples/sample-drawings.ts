import { createDrawing, type Drawing } from '../../src/geometry/model/drawing';
import {
  createShape,
  DEFAULT_STYLE,
  IDENTITY_TRANSFORM,
  type ShapeStyle,
  type ShapeTransform,
  type StoredPoint,
} from '../../src/geometry/model/shape';
import { getRecordKey } from '../../src/store/persistence/drawing-repository';
import { assignThumbnailFileName } from '../../src/store/persistence/thumbnail-files';
import type { KeyValueStorage } from '../../src/store/services/services';

const MINUTES_PER_DAY = 24 * 60;

type Sample = Pick<Drawing, 'id' | 'title'> & Partial<Drawing> & { readonly ageMinutes: number };

function createStyle(color: string): ShapeStyle {
  return { ...DEFAULT_STYLE, strokeColor: color, fillColor: color };
}

function createTranslation(x: string, y: string): ShapeTransform {
  return { ...IDENTITY_TRANSFORM, position: { x, y } };
}

/** `text` lists vertices as "x,y x,y". */
function parseVertices(text: string): StoredPoint[] {
  return text.split(' ').map((pair) => {
    const [x = '0', y = '0'] = pair.split(',');
    return { x, y };
  });
}

const SAMPLES: readonly Sample[] = [
  {
    id: 'sample-homework',
    title: 'Homework 4.2',
    ageMinutes: 2,
    unit: 'cm',
    shapes: [
      createShape({
        id: 'triangle',
        type: 'triangle',
        givens: { sideA: '7', sideB: '8', sideC: '9' },
        transform: createTranslation('-4.5', '-2'),
        overlays: ['medians', 'incircle'],
      }),
    ],
  },
  {
    id: 'sample-hexagon',
    title: 'Hexagon tile',
    ageMinutes: 60,
    background: 'isometric',
    shapes: [
      createShape({
        id: 'hexagon',
        type: 'regularPolygon',
        givens: { sideCount: '6', side: '4' },
        style: createStyle('#0F766E'),
      }),
    ],
  },
  {
    id: 'sample-sector',
    title: 'Pizza slice',
    ageMinutes: MINUTES_PER_DAY,
    background: 'dot',
    unit: 'in',
    shapes: [
      createShape({
        id: 'sector',
        type: 'sector',
        givens: { radius: '7', angle: '60' },
        transform: createTranslation('-3.5', '-2'),
        style: createStyle('#C2410C'),
      }),
    ],
  },
  {
    id: 'sample-slope',
    title: 'Slope practice',
    ageMinutes: MINUTES_PER_DAY + 1,
    background: 'cartesian',
    shapes: [
      createShape({
        id: 'polygon',
        type: 'polygon',
        mode: 'free',
        vertices: parseVertices('-3,1 3,-1 5,4 0,5'),
        style: createStyle('#7C3AED'),
      }),
    ],
  },
  {
    id: 'sample-washer',
    title: 'Washer',
    ageMinutes: 3 * MINUTES_PER_DAY,
    background: 'plain',
    unit: 'mm',
    shapes: [
      createShape({
        id: 'annulus',
        type: 'annulus',
        givens: { outerRadius: '4', innerRadius: '2' },
        style: createStyle('#171B26'),
      }),
    ],
  },
  {
    id: 'sample-desk',
    title: 'Desk top',
    ageMinutes: 8 * MINUTES_PER_DAY,
    unit: 'ft',
    shapes: [
      createShape({
        id: 'polygon',
        type: 'polygon',
        mode: 'free',
        vertices: parseVertices('-4,-3 0,-3 0,0 4,0 4,3 -4,3'),
        style: createStyle('#BE185D'),
      }),
    ],
  },
  {
    id: 'sample-region',
    title: 'Shaded corners',
    ageMinutes: 12 * MINUTES_PER_DAY,
    background: 'dot',
    unit: 'cm',
    shapes: [
      createShape({
        id: 'square',
        type: 'square',
        givens: { side: '8' },
        transform: createTranslation('-4', '-4'),
      }),
      createShape({ id: 'circle', type: 'circle', givens: { radius: '4' } }),
      createShape({
        id: 'region',
        type: 'region',
        parts: [
          { shapeId: 'square', operation: 'add' },
          { shapeId: 'circle', operation: 'subtract' },
        ],
      }),
    ],
  },
  {
    id: 'sample-icosagon',
    title: 'Year 9 revision: the interior angles of a regular 20-gon (b)',
    ageMinutes: 400 * MINUTES_PER_DAY,
    shapes: [
      createShape({
        id: 'icosagon',
        type: 'regularPolygon',
        givens: { sideCount: '20', circumradius: '4.5' },
        style: createStyle('#4D7C0F'),
        overlays: ['circumcircle'],
      }),
    ],
  },
];

/** Repeats the samples, numbered and older each time, until there are `count` drawings. */
export function createSampleDrawings(count = SAMPLES.length): Drawing[] {
  const roundCount = Math.ceil(count / SAMPLES.length);
  return Array.from({ length: roundCount }, (_, round) =>
    SAMPLES.map((sample) => createSampleDrawing(sample, round)),
  )
    .flat()
    .slice(0, count);
}

function createSampleDrawing({ ageMinutes, ...fields }: Sample, round: number): Drawing {
  const ageMs = (ageMinutes + round * MINUTES_PER_DAY) * 60_000;
  const numbering = round > 0 && {
    id: `${fields.id}-${round}`,
    title: `${fields.title.slice(0, 50)} ${round + 1}`,
  };
  const createdAt = new Date(Date.now() - ageMs).toISOString();
  return assignThumbnailFileName(createDrawing({ ...fields, ...numbering, createdAt }));
}

/** Leaves a sample that is already stored as the user last edited it. */
export async function storeMissingDrawings(
  storage: KeyValueStorage,
  drawings: readonly Drawing[],
): Promise<void> {
  const keys = new Set(await storage.getAllKeys());
  await Promise.all(
    drawings
      .filter(({ id }) => !keys.has(getRecordKey(id)))
      .map((drawing) => storage.setItem(getRecordKey(drawing.id), JSON.stringify(drawing))),
  );
}
