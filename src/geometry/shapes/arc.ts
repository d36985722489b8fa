import { Real } from '../exact/real';
import { RIGHT_ANGLE } from '../exact/trigonometry';
import { createArcEdge } from '../figures/edges';
import type { ArcEdge, Contour, RealPoint } from '../figures/figure';
import { getRealMidpoint, getRealPolarPoint, REAL_ORIGIN } from '../figures/real-vector';
import { defineFormula } from '../formulas/formula';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { createAngleRange } from '../formulas/value-ranges';
import { getDraggedAngle, getDraggedRadius } from './handle-values';
import { locateAngle, locateArc, locateDimension, locateHeight, locateSide } from './outline';
import type { AnnotationLocation, Outline } from './outline';
import { defineAngle, defineLength, markPrimary } from './quantities';
import type { HandleDrag } from './shape-definition';
import { defineSolvedShape } from './solved-shape';

const FROM_ARC_LENGTH = 'Rearrange the arc length formula';
const HALF_CHORD = 'Use the right triangle on half the chord';
const HALF_CHORD_PYTHAGORAS = 'Use Pythagoras’ theorem on half the chord';

/** A sector and a segment extend these parameters. */
export const ARC_PARAMETERS: ShapeParameters = {
  noun: 'arc',
  prompt: 'Enter any two values',
  moreCaption: 'Arc length, chord and height',
  quantities: [
    ...markPrimary(
      defineLength('radius', 'Radius r', 'r'),
      defineAngle('angle', 'Angle θ', 'θ', createAngleRange(360)),
    ),
    defineLength('arcLength', 'Arc length', 'L'),
    defineLength('chord', 'Chord c', 'c'),
    defineLength('sagitta', 'Height h', 'h'),
  ],
  intermediates: [],
  definingKeys: ['radius', 'angle'],
  exampleGivens: { radius: '4', angle: '120' },
  formulas: [
    defineFormula('Take the angle’s share of the circumference', 'L = θ/360° · 2πr'),
    defineFormula(FROM_ARC_LENGTH, 'θ = L/2πr · 360°', {
      failureMessage: 'The arc must be shorter than the whole circle',
    }),
    defineFormula(FROM_ARC_LENGTH, 'r = 360°/θ · L/2π'),
    defineFormula(HALF_CHORD_PYTHAGORAS, 'r = ((c/2)² + h²)/2h'),
    defineFormula(HALF_CHORD_PYTHAGORAS, 'c = 2√(r² − (r − h)²)'),
    defineFormula(HALF_CHORD, 'c = 2r sin(θ/2)'),
    defineFormula(HALF_CHORD, 'r = c/(2 sin(θ/2))'),
    defineFormula(HALF_CHORD, 'θ = 2 arccos((r − h)/r)'),
    defineFormula(HALF_CHORD, 'θ = 2 arcsin(c/2r)', {
      secondTitle: `${HALF_CHORD}, and take the major arc`,
      secondEquation: 'θ = 360° − 2 arcsin(c/2r)',
    }),
    defineFormula(HALF_CHORD, 'h = r(1 − cos(θ/2))'),
    defineFormula(HALF_CHORD_PYTHAGORAS, 'h = r − √(r² − (c/2)²)', { when: 'θ < 180°' }),
    defineFormula(HALF_CHORD_PYTHAGORAS, 'h = r + √(r² − (c/2)²)', { when: 'θ > 180°' }),
    defineFormula(HALF_CHORD, 'r = h/(1 − cos(θ/2))'),
  ],
  constraints: [
    { condition: 'c ≤ 2r', message: 'The chord cannot be longer than the diameter' },
    { condition: 'h < 2r', message: 'The height must be less than the diameter' },
    { condition: 'c < L', message: 'The arc must be longer than its chord' },
    { condition: '2h < L', message: 'The arc must be more than twice its height' },
  ],
  variants: [],
  leadingResultKeys: ['arcLength', 'chord'],
  assumableKeys: ['angle', 'radius'],
  getRank: (getValue) => getValue('θ').float,
  getInitialRotation: (getValue) => RIGHT_ANGLE.subtract(getValue('θ').divide(Real.TWO)),
};

export const arcDefinition = defineSolvedShape({
  title: 'Arc',
  parameters: ARC_PARAMETERS,
  labeledKeys: ['radius', 'angle'],
  buildOutline: (getValue) =>
    buildArcOutline(getValue, (arc) => ({ edges: [arc], isClosed: false })),
  getDraggedValue: getDraggedArcValue,
});

export function getDraggedArcValue(key: string, drag: HandleDrag): string | null {
  return key === 'angle' ? getDraggedAngle(drag) : getDraggedRadius(drag);
}

/** The arc starts on the positive x axis. `sideKey` names the quantity that lies on the contour. */
export function buildArcOutline(
  getValue: GetValue,
  createContour: (arc: ArcEdge) => Contour,
  sideKey?: 'radius' | 'chord',
): Outline {
  const arc = createArcEdge(REAL_ORIGIN, getValue('r'), Real.ZERO, getValue('θ'));
  const { start, end, radius, sweepDegrees } = arc;
  const locateLength = (key: string, from: RealPoint, to: RealPoint): AnnotationLocation =>
    key === sideKey ? locateSide(key, from, to) : locateDimension(key, from, to);
  return {
    contours: [createContour(arc)],
    // An arc or a segment is first posed with its end on the left, where A belongs.
    vertexPositions: sideKey === 'radius' ? [start, end] : [end, start],
    getCenter: () => REAL_ORIGIN,
    getAnnotationLocations: () => [
      locateLength('radius', REAL_ORIGIN, start),
      locateLength('chord', end, start),
      locateAngle('angle', REAL_ORIGIN, start, end),
      locateArc('arcLength', arc),
      locateHeight(
        'sagitta',
        getRealPolarPoint(REAL_ORIGIN, radius, sweepDegrees.divide(Real.TWO)),
        getRealMidpoint(start, end),
        [end, start],
      ),
    ],
    getHandles: () => [
      { key: 'radius', kind: 'radius', position: start },
      { key: 'angle', kind: 'angle', position: end },
    ],
  };
}
