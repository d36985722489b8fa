import { STRAIGHT_ANGLE } from '../exact/trigonometry';
import { createLineEdge } from '../figures/edges';
import type { ArcEdge, Contour, ShapeGeometry } from '../figures/figure';
import { defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { ShapeParameters } from '../formulas/shape-parameters';
import { findKnownValue } from '../results/measurement-index';
import { ARC_PARAMETERS, buildArcOutline, getDraggedArcValue } from './arc';
import { AREA_TOO_LARGE, SHORT_PERIMETER } from './failure-messages';
import { AREA, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { FROM_AREA, FROM_PERIMETER, QUADRATIC } from './step-titles';

const parameters: ShapeParameters = {
  ...ARC_PARAMETERS,
  noun: 'sector',
  moreCaption: 'Arc length, area and more',
  quantities: [...ARC_PARAMETERS.quantities, AREA, PERIMETER],
  exampleGivens: { radius: '5', angle: '70' },
  formulas: [
    ...ARC_PARAMETERS.formulas,
    defineFormula('Take the angle’s share of the circle’s area', 'Area = θ/360° · πr²'),
    defineFormula('Take half of arc length times radius', 'Area = 1/2 · Lr'),
    defineFormula('Add the arc and the two radii', 'P = L + 2r'),
    defineFormula(FROM_AREA, 'r = √(360°/θ · Area/π)'),
    defineFormula(FROM_AREA, 'θ = Area/πr² · 360°', {
      failureMessage: 'The area must be less than that of the whole circle',
    }),
    defineFormula(FROM_AREA, 'r = 2Area/L'),
    defineFormula(FROM_AREA, 'L = 2Area/r'),
    defineFormula(FROM_PERIMETER, 'L = P − 2r', SHORT_PERIMETER),
    defineFormula(FROM_PERIMETER, 'r = (P − L)/2', SHORT_PERIMETER),
    defineUnusualFormula(FROM_PERIMETER, 'r = P/(θ/360° · 2π + 2)'),
    defineUnusualFormula(QUADRATIC, 'r = (P ± √(P² − 16Area))/4', AREA_TOO_LARGE),
  ],
  leadingResultKeys: ['area', 'arcLength', 'perimeter'],
  getInitialRotation: undefined,
};

export const sectorDefinition = defineSolvedShape({
  title: 'Sector',
  findSpecialCaseTitle,
  parameters,
  labeledKeys: ['radius', 'angle'],
  buildOutline: (getValue) => buildArcOutline(getValue, createSectorContour, 'radius'),
  getDraggedValue: getDraggedArcValue,
});

function createSectorContour(arc: ArcEdge): Contour {
  const edges = [createLineEdge(arc.center, arc.start), arc, createLineEdge(arc.end, arc.center)];
  return { edges, isClosed: true };
}

function findSpecialCaseTitle(geometry: ShapeGeometry): string | null {
  return findKnownValue(geometry, 'angle')?.equals(STRAIGHT_ANGLE) ? 'Semicircle' : null;
}
