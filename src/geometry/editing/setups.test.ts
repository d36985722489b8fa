import { createPolygonFigure } from '../../../test/geometry/figure-fixtures';
import { createSemicircleFields } from './setups';

test.each(['0,1 4,1', '0,0 4,0', '0,-1 4,-1'])(
  'the outside of the line segment %s is on its right',
  (coordinates) => {
    const segment = createPolygonFigure(coordinates, { type: 'lineSegment' });
    expect(createSemicircleFields(segment, 0, 'outside')?.transform?.rotation).toBe('180');
  },
);
