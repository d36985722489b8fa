import * as fc from 'fast-check';

import {
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
  parseStoredPoints,
  transformArbitrary,
} from '../../../test/geometry/figure-fixtures';
import { DEFAULT_STYLE, createShape } from '../model/shape';
import type { Shape } from '../model/shape';
import { getPointsBounds } from './bounds';
import { sampleEdge, toFloatEdge } from './float-edge';
import { areRealPointsEqual } from './real-vector';
import { resolveFigure, resolveFigures } from './resolve-figures';
import { toLocalPoint } from './transform';

const triangle = createPolygonFigure('0,0 4,0 0,3', { id: 'triangle' }).shape;
const circle = createSolvedFigure('circle', { radius: '1' }).shape;
const square = createSolvedFigure('square', { side: '8' }).shape;
const region = createShape({
  id: 'region',
  type: 'region',
  parts: [
    { shapeId: square.id, operation: 'add' },
    { shapeId: circle.id, operation: 'subtract' },
  ],
});
const shapes = [triangle, circle, square, region];

function moveShape(shape: Shape): Shape {
  return { ...shape, transform: createTransform('3', '4') };
}

describe('caching', () => {
  test('an unchanged shape keeps its figure when another changes', () => {
    expect(resolveFigures([moveShape(triangle), circle])[1]).toBe(resolveFigures(shapes)[1]);
  });

  test.each([triangle, circle])('a moved $type is not measured again', (shape) => {
    const measurements = resolveFigure(shape).getMeasurements();
    expect(resolveFigure(moveShape(shape)).getMeasurements()).toBe(measurements);
  });

  test('a changed vertex is measured again', () => {
    const edited = { ...triangle, vertices: parseStoredPoints('0,0 6,0 0,3') };
    expect(resolveFigure(edited).bounds.maxX).toBe(6);
  });

  test('a region is not built again when a part is restyled', () => {
    const geometry = resolveFigure(region, shapes).localGeometry;
    const restyled = { ...circle, style: { ...DEFAULT_STYLE, strokeWidth: 8 } };
    expect(resolveFigure(region, shapes, [restyled]).localGeometry).toBe(geometry);
  });
});

describe('world coordinates', () => {
  test('toLocalPoint inverts the transform exactly', () => {
    fc.assert(
      fc.property(transformArbitrary, (transform) => {
        const { vertices, localGeometry } = resolveFigure({ ...triangle, transform });
        const [world, local] = [vertices[1], localGeometry.vertices[1]];
        expect(
          world &&
            local &&
            areRealPointsEqual(toLocalPoint(transform, world.position), local.position),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test.each([
    triangle,
    createSolvedFigure('sector', { radius: '3', angle: '200' }).shape,
    createSolvedFigure('ellipse', { semiAxisA: '5', semiAxisB: '2' }).shape,
  ])('the bounds of a transformed $type match its sampled outline', (shape) => {
    fc.assert(
      fc.property(transformArbitrary, (transform) => {
        const { contours, bounds } = resolveFigure({ ...shape, transform });
        const edges = contours.flatMap((contour) => contour.edges.map(toFloatEdge));
        const expected = getPointsBounds(edges.flatMap((edge) => sampleEdge(edge, 720)));
        for (const key of ['minX', 'minY', 'maxX', 'maxY'] as const) {
          expect(bounds[key]).toBeCloseTo(expected[key], 3);
        }
      }),
      { seed: 2, numRuns: 30 },
    );
  });
});
