import * as fc from 'fast-check';

import { createSolvedFigure } from '../../../test/geometry/figure-fixtures';
import {
  createShapeArbitrary,
  getKnownValues,
  SHAPE_KINDS,
} from '../../../test/geometry/solver-fixtures';
import { RADIANS_PER_DEGREE } from '../exact/angle-units';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Annotation, Contour, Figure, Point } from '../figures/figure';
import { sampleEdge, toFloatEdge } from '../figures/float-edge';
import { toPoint } from '../figures/real-vector';
import { resolveFigure } from '../figures/resolve-figures';
import {
  getCrossProduct,
  getDirectionDegrees,
  getDistance,
  normalizeDegrees,
  subtractPoints,
} from '../figures/vector';
import { applyInitialPose, createExampleShape } from '../formulas/example-shape';
import { toStoredValue } from '../input/stored-value';

const SEGMENT_COUNT = 1000;
const SAMPLING_DIGITS = 4;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };

function sampleContour({ edges }: Contour): Point[] {
  return edges.flatMap((edge) => sampleEdge(toFloatEdge(edge), SEGMENT_COUNT));
}

/** Every contour after the first is a hole. */
function getSampledArea({ contours }: Figure): number {
  const [outerArea = 0, holeArea = 0] = contours.map(sampleContour).map((points) => {
    const products = points.map((point, index) =>
      getCrossProduct(point, getCyclicItem(points, index + 1)),
    );
    return products.reduce((sum, product) => sum + product) / 2;
  });
  return outerArea - holeArea;
}

function getSampledLength({ contours }: Figure): number {
  return contours
    .map(sampleContour)
    .flatMap((points) =>
      points.slice(1).map((point, index) => getDistance(point, getCyclicItem(points, index))),
    )
    .reduce((sum, length) => sum + length);
}

function measureAnnotation(annotation: Annotation): number {
  switch (annotation.kind) {
    case 'arc':
      return annotation.arc.radius.float * annotation.arc.sweepDegrees.float * RADIANS_PER_DEGREE;
    case 'angle': {
      const [from = 0, to = 0] = [annotation.from, annotation.to].map((point) =>
        getDirectionDegrees(subtractPoints(toPoint(point), toPoint(annotation.vertex))),
      );
      return normalizeDegrees(to - from);
    }
    default:
      return getDistance(toPoint(annotation.start), toPoint(annotation.end));
  }
}

function formatVertices({ vertices }: Figure): string {
  return vertices
    .map(({ position: { x, y } }) => `${toStoredValue(x)},${toStoredValue(y)}`)
    .join(' ');
}

describe.each(SHAPE_KINDS)('the outline of a $name', (kind) => {
  const figureArbitrary = createShapeArbitrary(kind).map((shape) => resolveFigure(shape));

  if (kind.type !== 'arc') {
    test('encloses its area', () => {
      fc.assert(
        fc.property(figureArbitrary, (figure) => {
          const { area = NaN } = getKnownValues(figure.getMeasurements());
          expect(getSampledArea(figure) / area).toBeCloseTo(1, SAMPLING_DIGITS);
        }),
        PROPERTY_OPTIONS,
      );
    });
  }

  test('is as long as its perimeter', () => {
    fc.assert(
      fc.property(figureArbitrary, (figure) => {
        const {
          perimeter,
          circumference,
          arcLength = NaN,
        } = getKnownValues(figure.getMeasurements());
        expect(getSampledLength(figure) / (perimeter ?? circumference ?? arcLength)).toBeCloseTo(
          1,
          SAMPLING_DIGITS,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('draws each annotation at the size of its measurement', () => {
    fc.assert(
      fc.property(figureArbitrary, (figure) => {
        const values = getKnownValues(figure.getMeasurements());
        for (const annotation of figure.localGeometry.annotations.filter(
          ({ key }) => key in values,
        )) {
          expect(measureAnnotation(annotation)).toBeCloseTo(values[annotation.key] ?? NaN, 7);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has a solved example', () => {
    expect(resolveFigure(createExampleShape(kind.type, kind.variant)).isExample).toBe(false);
  });
});

describe('the pose', () => {
  test('of a triangle has A at the origin and exact vertices', () => {
    const figure = createSolvedFigure('triangle', { sideA: '7', sideB: '8', sideC: '9' });
    expect(formatVertices(figure)).toBe('0,0 9,0 16/3,8√5/3');
  });

  test('of a regular polygon stands on a side around the origin', () => {
    const figure = createSolvedFigure('regularPolygon', { sideCount: '4', side: '2' });
    expect(formatVertices(figure)).toBe('-1,-1 1,-1 1,1 -1,1');
  });

  test('of a new segment has a horizontal chord', () => {
    const { shape } = createSolvedFigure('segment', { radius: '2', angle: '60' });
    expect(formatVertices(resolveFigure(applyInitialPose(shape)))).toBe('-1,√3 1,√3');
  });
});

describe('a shape with invalid stored givens', () => {
  const figure = createSolvedFigure('triangle', { sideA: '1', sideB: '1', sideC: '5' });

  test('is drawn as an example', () => {
    expect(figure.isExample).toBe(true);
  });

  test('has no values', () => {
    expect(getKnownValues(figure.getMeasurements())).toEqual({});
  });
});
