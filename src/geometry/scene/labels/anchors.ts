import type { Point } from '../../figures/figure';
import {
  getPerpendicular,
  getUnitDirection,
  interpolatePoints,
  movePoint,
  rotateVector,
  scalePoint,
} from '../../figures/vector';
import { getArcPoint } from '../path-commands';
import type { ScreenArc } from '../path-commands';
import type { Size } from '../viewport';

/** What a label belongs to, in screen points. */
export interface LabelAnchor {
  /** The point of the figure that the label describes. */
  readonly position: Point;
  /** The arc that marks an angle. */
  readonly arc?: ScreenArc;
  readonly candidateCount: number;
  /** A centre for a label of `size`, best first, or null when that candidate does not apply. */
  readonly getCandidate: (index: number, size: Size) => Point | null;
  /** False for a misleading candidate. It can be slow, so only an unobstructed one is tested. */
  readonly isAllowed: (index: number, center: Point) => boolean;
}

export interface ScreenAngle {
  readonly vertex: Point;
  /** Unit vectors along the two arms. */
  readonly firstDirection: Point;
  readonly secondDirection: Point;
  readonly shorterArmLength: number;
  /** The arc that marks the angle, from the first arm to the second. */
  readonly arc: ScreenArc;
  readonly arcRadius: number;
  readonly rightAngleSize: number;
}

const X_AXIS: Point = { x: 1, y: 0 };
/** The cosine and sine of each rotation, as x and y. */
const POINT_ROTATIONS = [0, 30, -30, 60, -60, 95, -95, 135, -135, 180].map((degrees) =>
  rotateVector(X_AXIS, degrees),
);
/** Points added to the gap for the second ring of candidates around a point. */
const OUTER_RING_GAP = 7;
const LINE_FRACTIONS = [0.5, 0.6, 0.4, 0.7, 0.3, 0.8, 0.2];
const ANGLE_GAP = 4;
/** Points added to the least distance at which a label fits on an angle's bisector. */
const ANGLE_EXTRA_DISTANCES = [0, 12];
/** An angle's label stays within this share of its shorter arm, and this many label widths. */
const MAX_ARM_FRACTION = 0.62;
const MAX_ANGLE_DISTANCE_IN_WIDTHS = 3.4;
/** A line is vertical when the y of its unit normal is below this. */
const VERTICAL_TOLERANCE = 1e-6;

function allowAll(): boolean {
  return true;
}

/** Around `position`, starting in the unit `direction` and turning to the directions that are allowed. */
export function createPointAnchor(
  position: Point,
  direction: Point,
  gap: number,
  isDirectionAllowed: (direction: Point) => boolean = allowAll,
): LabelAnchor {
  const rotationCount = POINT_ROTATIONS.length;
  const { x, y } = direction;
  return {
    position,
    candidateCount: 2 * rotationCount,
    getCandidate: (index, size) => {
      const ringGap = index < rotationCount ? gap : gap + OUTER_RING_GAP;
      const { x: cosine, y: sine } = POINT_ROTATIONS[index % rotationCount] ?? X_AXIS;
      // The label's inscribed ellipse touches the circle of radius `ringGap`.
      return {
        x: position.x + (x * cosine - y * sine) * (ringGap + size.width / 2),
        y: position.y + (x * sine + y * cosine) * (ringGap + size.height / 2),
      };
    },
    isAllowed: (index, center) =>
      index % rotationCount === 0 || isDirectionAllowed(getUnitDirection(position, center)),
  };
}

/** Beside a segment: on the side of the unit `normal`, then where allowed on the other side. */
export function createSegmentAnchor(
  start: Point,
  end: Point,
  normal: Point,
  gap: number,
  isAllowedOpposite: (center: Point) => boolean = allowAll,
): LabelAnchor {
  const fractionCount = LINE_FRACTIONS.length;
  return {
    position: interpolatePoints(start, end, 0.5),
    candidateCount: 2 * fractionCount,
    getCandidate: (index, size) => {
      const fraction = LINE_FRACTIONS[index % fractionCount] ?? 0.5;
      const distance = (gap + getHalfExtent(size, normal)) * (index < fractionCount ? 1 : -1);
      return {
        x: start.x + (end.x - start.x) * fraction + normal.x * distance,
        y: start.y + (end.y - start.y) * fraction + normal.y * distance,
      };
    },
    isAllowed: (index, center) => index < fractionCount || isAllowedOpposite(center),
  };
}

/** On a segment itself, which the label then interrupts. */
export function createOnLineAnchor(start: Point, end: Point): LabelAnchor {
  return {
    position: interpolatePoints(start, end, 0.5),
    candidateCount: LINE_FRACTIONS.length,
    getCandidate: (index) => interpolatePoints(start, end, LINE_FRACTIONS[index] ?? 0.5),
    isAllowed: allowAll,
  };
}

/** The candidates of `first`, then those of `second`. */
export function combineAnchors(first: LabelAnchor, second: LabelAnchor): LabelAnchor {
  return {
    position: first.position,
    arc: first.arc,
    candidateCount: first.candidateCount + second.candidateCount,
    getCandidate: (index, size) =>
      index < first.candidateCount
        ? first.getCandidate(index, size)
        : second.getCandidate(index - first.candidateCount, size),
    isAllowed: (index, center) =>
      index < first.candidateCount
        ? first.isAllowed(index, center)
        : second.isAllowed(index - first.candidateCount, center),
  };
}

/** The candidates of `anchor` that `isAllowed` accepts. */
export function restrictAnchor(
  anchor: LabelAnchor,
  isAllowed: (center: Point) => boolean,
): LabelAnchor {
  return {
    position: anchor.position,
    arc: anchor.arc,
    candidateCount: anchor.candidateCount,
    getCandidate: anchor.getCandidate,
    isAllowed: (index, center) => anchor.isAllowed(index, center) && isAllowed(center),
  };
}

/** Outside a circular arc. */
export function createArcAnchor(arc: ScreenArc, gap: number): LabelAnchor {
  const getPoint = (fraction: number): Point =>
    getArcPoint(arc, arc.startRadians + fraction * arc.sweepRadians);
  return {
    position: getPoint(0.5),
    candidateCount: LINE_FRACTIONS.length,
    getCandidate: (index, size) => {
      const foot = getPoint(LINE_FRACTIONS[index] ?? 0.5);
      const normal = getUnitDirection(arc.center, foot);
      return movePoint(foot, normal, gap + getHalfExtent(size, normal));
    },
    isAllowed: allowAll,
  };
}

/** On the bisector of `angle`. Beside it, a label would seem to measure a part of the angle. */
export function createAngleAnchor(angle: ScreenAngle, isImportant: boolean): LabelAnchor {
  const { vertex, arc, arcRadius } = angle;
  const radians = arc.startRadians + arc.sweepRadians / 2;
  const bisector = { x: Math.cos(radians), y: Math.sin(radians) };
  return {
    position: movePoint(vertex, bisector, arcRadius),
    arc,
    candidateCount: ANGLE_EXTRA_DISTANCES.length,
    getCandidate: (index, size) => {
      const nearestDistance = arcRadius + ANGLE_GAP + getHalfExtent(size, bisector);
      const distance =
        Math.max(nearestDistance, getWedgeDistance(angle, size)) +
        (ANGLE_EXTRA_DISTANCES[index] ?? 0);
      const maxDistance = Math.min(
        MAX_ARM_FRACTION * angle.shorterArmLength,
        MAX_ANGLE_DISTANCE_IN_WIDTHS * Math.max(size.width, arcRadius),
      );
      const isNearVertex = distance <= Math.max(maxDistance, isImportant ? 2 * nearestDistance : 0);
      return isNearVertex ? movePoint(vertex, bisector, distance) : null;
    },
    isAllowed: allowAll,
  };
}

/** Outside either arm of `angle`, next to its arc: for an angle too narrow to hold its label. */
export function createOuterAngleAnchor(angle: ScreenAngle): LabelAnchor {
  return {
    position: angle.vertex,
    candidateCount: 2,
    getCandidate: (index, size) => {
      const arm = index === 0 ? angle.firstDirection : angle.secondDirection;
      const outwardSign = Math.sign(angle.arc.sweepRadians) * (index === 0 ? -1 : 1);
      const normal = scalePoint(getPerpendicular(arm), outwardSign);
      const foot = movePoint(angle.vertex, arm, angle.arcRadius + getHalfExtent(size, arm) / 2);
      return movePoint(foot, normal, 1.5 * ANGLE_GAP + getHalfExtent(size, normal));
    },
    isAllowed: allowAll,
  };
}

/** The distance from the vertex at which a label clears both arms. */
function getWedgeDistance(angle: ScreenAngle, size: Size): number {
  const halfWedgeRadians = Math.abs(angle.arc.sweepRadians) / 2;
  if (halfWedgeRadians >= Math.PI / 2) return 0;
  const clearance = Math.max(
    getHalfExtent(size, getPerpendicular(angle.firstDirection)),
    getHalfExtent(size, getPerpendicular(angle.secondDirection)),
  );
  return (clearance + ANGLE_GAP) / Math.sin(halfWedgeRadians);
}

/** The normal of a line that points up the screen, or to the right of a vertical line. */
export function getUpwardNormal(direction: Point): Point {
  const normal = getPerpendicular(direction);
  const isUpward = Math.abs(normal.y) < VERTICAL_TOLERANCE ? normal.x > 0 : normal.y < 0;
  return isUpward ? normal : scalePoint(normal, -1);
}

/** How far a rectangle of `size` reaches from its centre along the unit `direction`. */
function getHalfExtent({ width, height }: Size, { x, y }: Point): number {
  return ((x < 0 ? -x : x) * width + (y < 0 ? -y : y) * height) / 2;
}
