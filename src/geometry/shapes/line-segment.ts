import { createPointVariables, deriveDistance } from '../coordinates/point-formulas';
import { getCyclicItem } from '../figures/cyclic-list';
import { createLineEdge } from '../figures/edges';
import type { Vertex } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { getRealMidpoint } from '../figures/real-vector';
import { createSymbol } from '../notation/math-builders';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { Measurement } from '../results/measurement';
import { createLookup } from '../results/measurement-lookup';
import type { ShapeDefinition } from './shape-definition';
import { createVertexHandles, parseVertices } from './stored-vertices';

const LENGTH_KEY = 'distance';

export const lineSegmentDefinition: ShapeDefinition = {
  title: 'Line segment',
  buildGeometry: (shape) => {
    const vertices = parseVertices(shape);
    const first = getCyclicItem(vertices, 0);
    const last = getCyclicItem(vertices, -1);
    const edge = createLineEdge(first.position, last.position);
    const symbol = createSymbol(first.name + last.name);
    return {
      contours: [{ edges: [edge], isClosed: false }],
      vertices,
      center: getRealMidpoint(edge.start, edge.end),
      annotations: [{ ...edge, kind: 'side', key: LENGTH_KEY, symbol, isPrimary: true }],
      handles: createVertexHandles(vertices),
      isExample: false,
      selfIntersection: null,
      getMeasurements: createLazy(() => [measureLength(vertices)]),
      measureMapped: (mapVertex) => createLookup(() => [measureLength(vertices.map(mapVertex))]),
    };
  },
};

function measureLength(vertices: readonly Vertex[]): Measurement {
  const points = vertices.map(createPointVariables);
  return new LazyMeasurement(LENGTH_KEY, 'Length', 'length', () =>
    deriveDistance(getCyclicItem(points, 0), getCyclicItem(points, -1)),
  );
}
