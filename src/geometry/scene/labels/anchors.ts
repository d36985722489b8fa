import type { Point } from '../../figures/figure';
import {
  getDistance,
  getPerpendicular,
  interpolatePoints,
  movePoint,
  normalizeVector,
  rotateVector,
  scalePoint,
  subtractPoints,
} from '../../figures/vector';
import { getArcPoint } from '../path-commands';
import type { ScreenArc } from '../path-commands';
import type { Size } from '../viewport';

/** What a label belongs to, in screen points. */
export interface LabelAnchor {
  /** The point of the figure that the label describes. */
  readonly position: Point;
  readonly candidateCount: number;
  /** A centre for a label of `size`, best first, or null when that candidate does not apply. */
  readonly getCandidate: (index: number, size: Size) => Point | null;
}

export interface ScreenAngle {
  readonly vertex: Point;
  /** Unit vectors along the two arms. */
  readonly firstDirection: Point;
  readonly secondDirection: Point;
  readonly shorterArmLength: number;
  /** The arc that marks the angle, from the first arm to the second. */
  readonly arc: ScreenArc;
}

const POINT_ROTATIONS = [0, 30, -30, 60, -60, 95, -95, 135, -135, 180];
/** A label that has no room beside its line moves out this far, past a row of axis numbers. */
const OUTER_RING_GAP = 14;
const LINE_FRACTIONS = [0.5, 0.6, 0.4, 0.7, 0.3, 0.8];
const ANGLE_GAP = 4;
const INNER_ANGLE_CANDIDATES = [
  { fraction: 0.5, extraDistance: 0 },
  { fraction: 0.5, extraDistance: 10 },
  { fraction: 0.25, extraDistance: 0 },
  { fraction: 0.75, extraDistance: 0 },
];
/** An angle's label stays within this share of its shorter arm, and this many label widths. */
const MAX_ARM_FRACTION = 0.62;
const MAX_ANGLE_DISTANCE_IN_WIDTHS = 3.4;

/** Around `position`, starting in the unit `direction`. */
export function createPointAnchor(position: Point, direction: Point, gap: number): LabelAnchor {
  return {
    position,
    candidateCount: 2 * POINT_ROTATIONS.length,
    getCandidate: (index, size) => {
      const rotation = POINT_ROTATIONS[index % POINT_ROTATIONS.length] ?? 0;
      const ringGap = index < POINT_ROTATIONS.length ? gap : gap + OUTER_RING_GAP / 2;
      const outward = rotateVector(direction, rotation);
      // The label's inscribed ellipse touches the circle of radius `ringGap`.
      return {
        x: position.x + outward.x * (ringGap + size.width / 2),
        y: position.y + outward.y * (ringGap + size.height / 2),
      };
    },
  };
}

/** Beside a segment: on the side of the unit `normal`, then on the other side, then further out. */
export function createSegmentAnchor(
  start: Point,
  end: Point,
  normal: Point,
  gap: number,
): LabelAnchor {
  return {
    position: interpolatePoints(start, end, 0.5),
    candidateCount: 2 * LINE_FRACTIONS.length + 1,
    getCandidate: (index, size) => {
      const pass = Math.floor(index / LINE_FRACTIONS.length);
      const fraction = LINE_FRACTIONS[index % LINE_FRACTIONS.length] ?? 0.5;
      const distance = (pass === 2 ? gap + OUTER_RING_GAP : gap) + getHalfExtent(size, normal);
      const foot = interpolatePoints(start, end, fraction);
      return movePoint(foot, normal, pass === 1 ? -distance : distance);
    },
  };
}

/** The candidates of `first`, then those of `second`. */
export function combineAnchors(first: LabelAnchor, second: LabelAnchor): LabelAnchor {
  return {
    position: first.position,
    candidateCount: first.candidateCount + second.candidateCount,
    getCandidate: (index, size) =>
      index < first.candidateCount
        ? first.getCandidate(index, size)
        : second.getCandidate(index - first.candidateCount, size),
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
      const normal = normalizeVector(subtractPoints(foot, arc.center));
      return movePoint(foot, normal, gap + getHalfExtent(size, normal));
    },
  };
}

/**
 * Between the arms of `angle`, where `isAllowed` accepts the position. With `canOverflow`, a label
 * that does not fit there goes outside, next to the arc.
 */
export function createAngleAnchor(
  angle: ScreenAngle,
  isAllowed: (center: Point) => boolean,
  canOverflow: boolean,
): LabelAnchor {
  const { vertex, arc } = angle;
  const position = getArcPoint(arc, arc.startRadians + arc.sweepRadians / 2);
  const arcRadius = getDistance(vertex, position);
  return {
    position,
    candidateCount: INNER_ANGLE_CANDIDATES.length + (canOverflow ? 2 : 0),
    getCandidate: (index, size) => {
      const candidate = INNER_ANGLE_CANDIDATES[index];
      if (!candidate) return getOverflowCandidate(angle, arcRadius, index % 2 === 0, size);
      const radians = arc.startRadians + candidate.fraction * arc.sweepRadians;
      const direction = { x: Math.cos(radians), y: Math.sin(radians) };
      // An off-centre candidate fits between one arm and a line that bisects the angle.
      const halfWedge =
        Math.abs(arc.sweepRadians) * Math.min(candidate.fraction, 1 - candidate.fraction);
      const nearestDistance = arcRadius + ANGLE_GAP + getHalfExtent(size, direction);
      const distance =
        Math.max(nearestDistance, getWedgeDistance(angle, halfWedge, size)) +
        candidate.extraDistance;
      const maxDistance = Math.min(
        MAX_ARM_FRACTION * angle.shorterArmLength,
        MAX_ANGLE_DISTANCE_IN_WIDTHS * Math.max(size.width, arcRadius),
      );
      const center = movePoint(vertex, direction, distance);
      const isNearVertex = distance <= Math.max(maxDistance, canOverflow ? nearestDistance : 0);
      return isNearVertex && isAllowed(center) ? center : null;
    },
  };
}

/** The distance from the vertex at which a label clears both arms. */
function getWedgeDistance(angle: ScreenAngle, halfWedgeRadians: number, size: Size): number {
  if (halfWedgeRadians >= Math.PI / 2) return 0;
  const clearance = Math.max(
    getHalfExtent(size, getPerpendicular(angle.firstDirection)),
    getHalfExtent(size, getPerpendicular(angle.secondDirection)),
  );
  return (clearance + ANGLE_GAP) / Math.sin(halfWedgeRadians);
}

function getOverflowCandidate(
  angle: ScreenAngle,
  arcRadius: number,
  isFirstArm: boolean,
  size: Size,
): Point {
  const arm = isFirstArm ? angle.firstDirection : angle.secondDirection;
  const outwardSign = Math.sign(angle.arc.sweepRadians) * (isFirstArm ? -1 : 1);
  const normal = scalePoint(getPerpendicular(arm), outwardSign);
  const foot = movePoint(angle.vertex, arm, arcRadius + getHalfExtent(size, arm) / 2);
  return movePoint(foot, normal, 1.5 * ANGLE_GAP + getHalfExtent(size, normal));
}

/** How far a rectangle of `size` reaches from its centre along the unit `direction`. */
function getHalfExtent({ width, height }: Size, direction: Point): number {
  return (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;
}
