import { getCyclicItem } from '../figures/cyclic-list';
import type { Contour, Figure, ShapeGeometry } from '../figures/figure';
import type { Shape } from '../model/shape';
import type { Region } from '../regions/combine-parts';
import { deriveRegionArea } from '../regions/region-area';
import { deriveRegionPerimeter } from '../regions/region-perimeter';
import { resolveRegion } from '../regions/region-support';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { KnownResult, UnavailableResult } from '../results/measurement';
import { createUnavailableResult } from '../results/unavailable-result';
import type { ShapeDefinition } from './shape-definition';

export const regionDefinition: ShapeDefinition = {
  title: 'Shaded region',
  buildGeometry: buildRegionGeometry,
};

function buildRegionGeometry(shape: Shape, partFigures: readonly Figure[]): ShapeGeometry {
  const region = resolveRegion(
    partFigures.map((figure, index) => ({
      figure,
      operation: getCyclicItem(shape.parts, index).operation,
    })),
  );
  const measureRegion = (
    derive: (region: Region) => KnownResult,
  ): KnownResult | UnavailableResult =>
    region.kind === 'region' ? derive(region) : createUnavailableResult(region.reason);
  const measurements = [
    new LazyMeasurement('area', 'Area', 'area', () => measureRegion(deriveRegionArea)),
    new LazyMeasurement('perimeter', 'Perimeter', 'length', () =>
      measureRegion(deriveRegionPerimeter),
    ),
  ];
  return {
    contours: region.kind === 'region' ? getContours(region) : [],
    vertices: [],
    center: null,
    annotations: [],
    handles: [],
    isExample: false,
    selfIntersection: null,
    getMeasurements: () => measurements,
  };
}

function getContours({ loops, ellipses }: Region): Contour[] {
  return [...loops, ...ellipses.map(({ ellipse }) => [ellipse])].map((edges) => ({
    edges,
    isClosed: true,
  }));
}
