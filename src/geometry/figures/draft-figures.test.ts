import * as fc from 'fast-check';

import {
  FRACTION_OPTIONS,
  createPolygonFigure,
  createSolvedFigure,
  createTransform,
  getResultTexts,
  getValueDisplay,
  transformArbitrary,
} from '../../../test/geometry/figure-fixtures';
import { getKnownResult } from '../../../test/geometry/region-fixtures';
import { rotateShape, translateShape } from '../editing/shape-transforms';
import { Real } from '../exact/real';
import { createShape } from '../model/shape';
import type { Shape } from '../model/shape';
import { formatMathAsText } from '../notation/plain-text';
import type { Step } from '../results/measurement';
import { getResultRows } from '../results/result-rows';
import { getCyclicItem } from './cyclic-list';
import { resolveDraftFigures } from './draft-figures';
import type { Figure } from './figure';
import { parseStoredPoint } from './real-vector';
import { findFigure, resolveFigure } from './resolve-figures';

const TOP_VERTICES = Array.from({ length: 40 }, (_, index) => `${index / 4},${2 + (index % 2)}`);
const longPolygon = createPolygonFigure([...TOP_VERTICES, '10,0', '0,0'].join(' '), {
  id: 'longPolygon',
}).shape;
const triangle = createPolygonFigure('1,-1 6,1 2,5', { id: 'triangle' }).shape;
const circle = createSolvedFigure('circle', { radius: '2.6' }).shape;
const square = createSolvedFigure('square', { side: '8' }).shape;

type Move = (shape: Shape) => Shape;

const pointArbitrary = fc
  .record({ x: fc.constantFrom('0.5', '-1.37', '√2', 0.1), y: fc.constantFrom('0', '1', '-2/3') })
  .map(parseStoredPoint);
const moveArbitrary: fc.Arbitrary<Move> = fc.oneof(
  pointArbitrary.map((offset) => (shape: Shape) => translateShape(shape, offset)),
  fc.tuple(fc.constantFrom(15, 37, 90, -200), pointArbitrary).map(
    ([degrees, center]) =>
      (shape: Shape) =>
        rotateShape(shape, Real.fromInteger(degrees), center),
  ),
);

/** `first`, `second`, and the region of the first less the second. */
function createDifference(first: Shape, second: Shape): Shape[] {
  const parts = [
    { shapeId: first.id, operation: 'add' },
    { shapeId: second.id, operation: 'subtract' },
  ] as const;
  return [first, second, createShape({ id: 'region', type: 'region', parts })];
}

function moveShape(shape: Shape): Shape {
  return translateShape(shape, parseStoredPoint({ x: '3', y: '4' }));
}

function resolveDraftRegion(shapes: readonly Shape[], draftShapes: readonly Shape[]): Figure {
  return getCyclicItem(resolveDraftFigures(shapes, draftShapes), -1);
}

function resolveCommittedRegion(shapes: readonly Shape[], draftShapes: readonly Shape[]): Figure {
  return resolveFigure(getCyclicItem(shapes, -1), shapes, draftShapes);
}

function listMeasurementsAndBounds(figure: Figure): number[] {
  const values = ['area', 'perimeter'].map((key) => getKnownResult(figure, key).value.toNumber());
  const { minX, minY, maxX, maxY } = figure.bounds;
  return [...values, minX, minY, maxX, maxY];
}

function listEquations(steps: readonly Step[]): string[] {
  return steps.flatMap(({ equation, getSubsteps }) => [
    formatMathAsText(equation),
    ...listEquations(getSubsteps?.() ?? []),
  ]);
}

function expectCommittedValues(shapes: readonly Shape[], draftShapes: readonly Shape[]): void {
  const actual = listMeasurementsAndBounds(resolveDraftRegion(shapes, draftShapes));
  const expected = listMeasurementsAndBounds(resolveCommittedRegion(shapes, draftShapes));
  expect(actual).toEqual(expected.map((value): unknown => expect.closeTo(value, 6)));
}

test('resolves only the draft and the regions that contain it', () => {
  const shapes = [triangle, ...createDifference(square, circle)];
  const figures = resolveDraftFigures(shapes, [moveShape(circle)]);
  expect(figures.map(({ shape }) => shape.id)).toEqual(['circle', 'region']);
});

test('a region follows its draft part', () => {
  const shapes = createDifference(square, circle);
  expect(resolveDraftRegion(shapes, [moveShape(square)]).bounds.maxX).toBeCloseTo(11);
});

test('a region whose parts move together is not built again', () => {
  const shapes = createDifference(square, circle);
  const property = fc.property(moveArbitrary, (move) => {
    const figure = resolveDraftRegion(shapes, [move(square), move(circle)]);
    expect(figure.localGeometry).toBe(findFigure(shapes, 'region')?.localGeometry);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('a region whose parts move together has the measurements and bounds of the committed region', () => {
  const property = fc.property(transformArbitrary, moveArbitrary, (transform, move) => {
    const parts = [
      { ...square, transform },
      { ...circle, transform },
    ] as const;
    expectCommittedValues(createDifference(...parts), parts.map(move));
  });
  fc.assert(property, { seed: 2, numRuns: 40 });
});

test('a region whose parts move apart has the measurements and bounds of the committed region', () => {
  const property = fc.property(moveArbitrary, moveArbitrary, (moveSquare, moveCircle) => {
    const shapes = createDifference(square, circle);
    expectCommittedValues(shapes, [moveSquare(square), moveCircle(circle)]);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a region whose long polygon moves has the measurements and bounds of the committed region', () => {
  const otherArbitrary = fc.constantFrom(circle, triangle);
  const property = fc.property(
    otherArbitrary,
    fc.boolean(),
    moveArbitrary,
    (other, isReflected, move) => {
      const part = {
        ...longPolygon,
        transform: { ...createTransform('-1', '0.25', '30'), isReflected },
      };
      expectCommittedValues(createDifference(part, other), [move(part)]);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 40 });
});

test('a region whose long polygon moves has the exact results of the committed region', () => {
  const shapes = createDifference(longPolygon, triangle);
  const draftShapes = [translateShape(longPolygon, parseStoredPoint({ x: '0.5', y: '-0.25' }))];
  expect(getResultTexts(resolveDraftRegion(shapes, draftShapes))).toEqual(
    getResultTexts(resolveCommittedRegion(shapes, draftShapes)),
  );
});

test('the steps of a dragged region quote the moved coordinates', () => {
  const shapes = createDifference(square, triangle);
  const draftShapes = [moveShape(square), moveShape(triangle)];
  const listSteps = (figure: Figure): string[] => {
    const rows = getResultRows(figure, FRACTION_OPTIONS, 'cartesian');
    return listEquations(getValueDisplay(rows, 'area').getSteps());
  };
  expect(listSteps(resolveDraftRegion(shapes, draftShapes))).toEqual(
    listSteps(resolveCommittedRegion(shapes, draftShapes)),
  );
});

test('the steps of a dragged region with a long part have a note that their coordinates precede the move', () => {
  const shapes = createDifference(longPolygon, triangle);
  const figure = resolveDraftRegion(shapes, [moveShape(longPolygon), moveShape(triangle)]);
  const rows = getResultRows(figure, FRACTION_OPTIONS, 'cartesian');
  expect(getValueDisplay(rows, 'area').getSteps()[0]?.title).toContain('before the shape moved');
});
