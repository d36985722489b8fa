import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure, Point } from '../figures/figure';
import { memoizeByIdentity } from '../figures/memoize';
import {
  getDistance,
  getMidpoint,
  getUnitDirection,
  interpolatePoints,
  isNearerToStart,
  projectOntoLine,
} from '../figures/vector';
import { getDefaultVertexName } from '../figures/vertex-names';
import { compareToRightAngle } from '../polygons/polygon-outline';
import { getCenterPositions } from './center-positions';
import { getCornerPoints, getFigureCorners } from './figure-triangle';
import type { OverlayGeometry, OverlaySegment, RightAngleMark, Segment } from './overlay';

export type CevianName = 'altitude' | 'median' | 'bisector';

type OverlayParts = Partial<OverlayGeometry>;

/** A corner and the side opposite it. */
interface ApexAndBase extends Segment {
  readonly apex: Point;
}

export function getCevianKey(name: CevianName, cornerIndex: number): string {
  return name + getDefaultVertexName(cornerIndex);
}

export function buildMedians(figure: Figure, cornerIndexes: readonly number[]): OverlayParts {
  return {
    segments: buildCevians(figure, 'median', cornerIndexes, ({ start, end }) =>
      getMidpoint(start, end),
    ),
  };
}

/** A bisector divides the opposite side in the ratio of the adjacent sides. */
export function buildAngleBisectors(
  figure: Figure,
  cornerIndexes: readonly number[],
): OverlayParts {
  return {
    segments: buildCevians(figure, 'bisector', cornerIndexes, ({ apex, start, end }) => {
      const startLength = getDistance(apex, start);
      return interpolatePoints(start, end, startLength / (startLength + getDistance(apex, end)));
    }),
  };
}

export function buildAltitudes(figure: Figure, cornerIndexes: readonly number[]): OverlayParts {
  const obtuseIndex = getFigureCorners(figure).findIndex(
    (corner) => compareToRightAngle(corner) > 0,
  );
  const isObtuseAt = (index: number): boolean => index % 3 === obtuseIndex;
  const reachesOrthocenter = cornerIndexes.length > 1 && obtuseIndex >= 0;
  const extensions: Segment[] = [];
  const rightAngles: RightAngleMark[] = [];
  const segments = buildCevians(figure, 'altitude', cornerIndexes, (triangle, index) => {
    const { apex, start, end } = triangle;
    const foot = projectOntoLine(apex, start, end);
    if (isObtuseAt(index + 1)) extensions.push({ start, end: foot });
    if (isObtuseAt(index + 2)) extensions.push({ start: end, end: foot });
    if (reachesOrthocenter) {
      extensions.push({
        start: isObtuseAt(index) ? apex : foot,
        end: getCenterPositions(figure).H,
      });
    }
    rightAngles.push(createRightAngleMark(foot, triangle));
    return foot;
  });
  return { segments, extensions, rightAngles };
}

export function buildPerpendicularBisectors(
  figure: Figure,
  cornerIndexes: readonly number[],
): OverlayParts {
  const rightAngles = cornerIndexes.map((index) => {
    const triangle = getApexAndBase(figure, index);
    return createRightAngleMark(getMidpoint(triangle.start, triangle.end), triangle);
  });
  return {
    lines: rightAngles.map((mark) => ({ point: mark.vertex, direction: mark.secondDirection })),
    rightAngles,
  };
}

function buildCevians(
  figure: Figure,
  name: CevianName,
  cornerIndexes: readonly number[],
  findFoot: (triangle: ApexAndBase, cornerIndex: number) => Point,
): OverlaySegment[] {
  return cornerIndexes.map((index) => {
    const triangle = getApexAndBase(figure, index);
    return {
      start: triangle.apex,
      end: findFoot(triangle, index),
      measurementKey: getCevianKey(name, index),
    };
  });
}

const listApexesAndBases = memoizeByIdentity((figure: Figure): readonly ApexAndBase[] =>
  getCornerPoints(figure).map((apex, index, points) => ({
    apex,
    start: getCyclicItem(points, index + 1),
    end: getCyclicItem(points, index + 2),
  })),
);

function getApexAndBase(figure: Figure, cornerIndex: number): ApexAndBase {
  return getCyclicItem(listApexesAndBases(figure), cornerIndex);
}

/** The mark opens towards the farther end of the base and towards the apex. */
function createRightAngleMark(vertex: Point, { apex, start, end }: ApexAndBase): RightAngleMark {
  const firstDirection = isNearerToStart(vertex, start, end)
    ? getUnitDirection(start, end)
    : getUnitDirection(end, start);
  const secondDirection = getUnitDirection(projectOntoLine(apex, start, end), apex);
  return { vertex, firstDirection, secondDirection };
}
