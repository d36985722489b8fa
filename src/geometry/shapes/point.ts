import type { ShapeDefinition } from './shape-definition';
import { createVertexHandles, parseVertices } from './stored-vertices';

export const pointDefinition: ShapeDefinition = {
  title: 'Point',
  buildGeometry: (shape) => {
    const vertices = parseVertices(shape);
    return {
      contours: [],
      vertices,
      center: null,
      annotations: [],
      handles: createVertexHandles(vertices),
      isExample: false,
      selfIntersection: null,
      getMeasurements: () => [],
    };
  },
};
