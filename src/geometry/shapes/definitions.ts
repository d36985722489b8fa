import type { ShapeParameters } from '../formulas/shape-parameters';
import type { ShapeType } from '../model/shape';
import { annulusDefinition } from './annulus';
import { arcDefinition } from './arc';
import { circleDefinition } from './circle';
import { ellipseDefinition } from './ellipse';
import { kiteDefinition } from './kite';
import { lineSegmentDefinition } from './line-segment';
import { parallelogramDefinition } from './parallelogram';
import { pointDefinition } from './point';
import { polygonDefinition } from './polygon';
import { rectangleDefinition } from './rectangle';
import { regionDefinition } from './region';
import { regularPolygonDefinition } from './regular-polygon';
import { rhombusDefinition } from './rhombus';
import { sectorDefinition } from './sector';
import { segmentDefinition } from './segment';
import type { ShapeDefinition } from './shape-definition';
import { squareDefinition } from './square';
import { trapezoidDefinition } from './trapezoid';
import { triangleDefinition } from './triangle';

const DEFINITIONS: Readonly<Record<ShapeType, ShapeDefinition>> = {
  triangle: triangleDefinition,
  rectangle: rectangleDefinition,
  square: squareDefinition,
  parallelogram: parallelogramDefinition,
  rhombus: rhombusDefinition,
  trapezoid: trapezoidDefinition,
  kite: kiteDefinition,
  regularPolygon: regularPolygonDefinition,
  polygon: polygonDefinition,
  circle: circleDefinition,
  ellipse: ellipseDefinition,
  sector: sectorDefinition,
  arc: arcDefinition,
  segment: segmentDefinition,
  annulus: annulusDefinition,
  point: pointDefinition,
  lineSegment: lineSegmentDefinition,
  region: regionDefinition,
};

export function getShapeDefinition(type: ShapeType): ShapeDefinition {
  return DEFINITIONS[type];
}

/** Returns null for a type that is not solved from givens. */
export function getShapeParameters(type: ShapeType): ShapeParameters | null {
  return DEFINITIONS[type].parameters ?? null;
}
