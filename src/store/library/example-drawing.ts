import { createShape } from '../../geometry/model/shape';
import type { Library } from './library';
import { addDrawing } from './library-actions';

export const EXAMPLE_SHAPE_ID = 'hexagon';

/** Adds the empty Gallery's figure as an ordinary drawing, and returns its id. */
export function addExampleDrawing(library: Library): string {
  const hexagon = createShape({
    id: EXAMPLE_SHAPE_ID,
    type: 'regularPolygon',
    givens: { sideCount: '6', side: '4' },
    overlays: ['circumcircle'],
  });
  return addDrawing(library, { title: 'Worked example', unit: 'cm', shapes: [hexagon] });
}
