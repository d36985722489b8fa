import type { ShapeType } from '../../geometry/model/shape';

/** A region has no form: it is built from other shapes. */
export type FormShapeType = Exclude<ShapeType, 'region'>;

interface ShapeGroup {
  readonly title: string;
  readonly types: readonly FormShapeType[];
}

export const SHAPE_GROUPS: readonly ShapeGroup[] = [
  {
    title: 'Straight sides',
    types: [
      'triangle',
      'rectangle',
      'square',
      'parallelogram',
      'rhombus',
      'trapezoid',
      'kite',
      'regularPolygon',
      'polygon',
    ],
  },
  { title: 'Curved', types: ['circle', 'ellipse', 'sector', 'arc', 'segment', 'annulus'] },
  { title: 'From coordinates', types: ['point', 'lineSegment'] },
];

export const FORM_SHAPE_TYPES = SHAPE_GROUPS.flatMap((group) => group.types);
