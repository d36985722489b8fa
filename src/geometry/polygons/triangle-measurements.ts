import { getCyclicItem } from '../figures/cyclic-list';
import { createLazy } from '../figures/memoize';
import { createDeferredResult } from '../results/deferred-result';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { Measurement } from '../results/measurement';
import {
  getTriangleSideSymbol,
  listUnsolvedTriangleMeasurements,
  measureTriangleFromSides,
} from '../shapes/triangle';
import type { MeasuredEdge } from './measured-edge';
import { deriveShoelaceArea } from './polygon-formulas';

/**
 * All results of the triangle with `edges`. A value in `polygonMeasurements` is reused, so the
 * triangle is solved only for its heights and radii, and for steps that use the triangle formulas.
 */
export function measureTriangle(
  edges: readonly MeasuredEdge[],
  polygonMeasurements: readonly Measurement[],
): Measurement[] {
  const names = edges.map(({ startVertex }) => startVertex.name);
  const getSolvedMeasurements = createLazy(() => solveTriangle(edges, names));
  return listUnsolvedTriangleMeasurements(names).map((unsolved, index) => {
    const getSolvedResult = (): Measurement['result'] =>
      getCyclicItem(getSolvedMeasurements(), index).result;
    return new LazyMeasurement(unsolved.key, unsolved.label, unsolved.dimension, () => {
      const result = polygonMeasurements.find(({ key }) => key === unsolved.key)?.result;
      if (result?.status !== 'known') return getSolvedResult();
      return createDeferredResult(result.value, () => {
        // The angles of a sliver with approximate sides follow only from its coordinates.
        const solvedResult = getSolvedResult();
        return solvedResult.status === 'known' ? solvedResult : result;
      });
    });
  });
}

function solveTriangle(
  edges: readonly MeasuredEdge[],
  names: readonly string[],
): readonly Measurement[] {
  const sides = names.map((_, index) => ({
    ...getCyclicItem(edges, index + 1).lengthVariable,
    symbol: getTriangleSideSymbol(index, names),
  }));
  return measureTriangleFromSides(sides, names, deriveShoelaceArea(edges));
}
