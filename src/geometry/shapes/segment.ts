import { createLineEdge } from '../figures/edges';
import type { ArcEdge, Contour } from '../figures/figure';
import { defineFormula, defineUnusualFormula } from '../formulas/formula';
import type { ShapeParameters } from '../formulas/shape-parameters';
import { ARC_PARAMETERS, buildArcOutline, getDraggedArcValue } from './arc';
import { SHORT_PERIMETER } from './failure-messages';
import { AREA, PERIMETER } from './quantities';
import { defineSolvedShape } from './solved-shape';
import { FROM_AREA, FROM_PERIMETER } from './step-titles';

const parameters: ShapeParameters = {
  ...ARC_PARAMETERS,
  noun: 'segment',
  moreCaption: 'Chord, height, area and more',
  quantities: [...ARC_PARAMETERS.quantities, AREA, PERIMETER],
  exampleGivens: { radius: '4', angle: '140' },
  formulas: [
    ...ARC_PARAMETERS.formulas,
    defineFormula(
      'Subtract the triangle from the sector',
      'Area = θ/360° · πr² − 1/2 · r² sin(θ)',
      { when: 'θ < 180°' },
    ),
    defineFormula('The segment is half a circle', 'Area = 1/2 · πr²', { when: 'θ = 180°' }),
    defineFormula(
      'Add the triangle to the sector',
      'Area = θ/360° · πr² + 1/2 · r² sin(360° − θ)',
      { when: 'θ > 180°' },
    ),
    defineFormula('Add the arc and the chord', 'P = L + c'),
    defineFormula(FROM_PERIMETER, 'L = P − c', SHORT_PERIMETER),
    defineFormula(FROM_PERIMETER, 'c = P − L', SHORT_PERIMETER),
    defineUnusualFormula(FROM_AREA, 'r = √(Area/(θ/360° · π − 1/2 · sin(θ)))'),
    defineUnusualFormula(FROM_PERIMETER, 'r = P/(θ/360° · 2π + 2 sin(θ/2))'),
  ],
  leadingResultKeys: ['area', 'perimeter', 'arcLength', 'chord'],
};

export const segmentDefinition = defineSolvedShape({
  title: 'Segment',
  parameters,
  labeledKeys: ['radius', 'angle'],
  buildOutline: (getValue) => buildArcOutline(getValue, createSegmentContour, 'chord'),
  getDraggedValue: getDraggedArcValue,
});

function createSegmentContour(arc: ArcEdge): Contour {
  return { edges: [arc, createLineEdge(arc.end, arc.start)], isClosed: true };
}
