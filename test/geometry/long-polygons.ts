import * as fc from 'fast-check';

import type { StoredPoint, StoredValue } from '../../src/geometry/model/shape';

type CoordinateFormat = (value: number, index: number) => StoredValue;

const COORDINATE_FORMATS: readonly CoordinateFormat[] = [
  (value) => value.toFixed(3),
  (value) => value.toFixed(6),
  (value) => `${Math.round(3000 * value)}/3000`,
  (value, index) =>
    index % 20 === 0 ? `${(value / Math.sqrt(3)).toFixed(3)}√3` : value.toFixed(3),
];

interface LongPolygonOptions {
  readonly center?: number;
  readonly size?: number;
}

/** Simple, exact polygons of 25 to 120 vertices around the point (`center`, `center`), in either winding. */
export function createLongPolygonArbitrary({
  center = 0,
  size = 1,
}: LongPolygonOptions = {}): fc.Arbitrary<StoredPoint[]> {
  const radii = fc.array(fc.integer({ min: 30, max: 50 }), {
    minLength: 25,
    maxLength: 120,
    size: 'max',
  });
  return fc
    .tuple(radii, fc.constantFrom(...COORDINATE_FORMATS), fc.constantFrom(1, -1))
    .map(([tenths, format, winding]) =>
      tenths.map((tenth, index) => {
        const radians = (winding * 2 * Math.PI * index) / tenths.length;
        const radius = (size * tenth) / 10;
        return {
          x: format(center + radius * Math.cos(radians), index),
          y: format(center + radius * Math.sin(radians), index),
        };
      }),
    );
}

/** Small polygons at the origin and near 10⁶, and large ones whose products exceed 2⁵³. */
export const longPolygonArbitrary = fc.oneof(
  createLongPolygonArbitrary(),
  createLongPolygonArbitrary({ center: 999_983 }),
  createLongPolygonArbitrary({ size: 199_999 }),
);
