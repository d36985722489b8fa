import * as fc from 'fast-check';

import { findKeyIndex, getAngleKey, getSideKey } from './polygon-keys';

const vertexArbitrary = fc
  .integer({ min: 4, max: 1000 })
  .chain((vertexCount) => fc.tuple(fc.nat(vertexCount - 1), fc.constant(vertexCount)));

describe('findKeyIndex', () => {
  test('inverts getAngleKey', () => {
    fc.assert(
      fc.property(vertexArbitrary, ([index, vertexCount]) => {
        expect(findKeyIndex(getAngleKey(index), vertexCount)).toBe(index);
      }),
    );
  });

  test('inverts getSideKey', () => {
    fc.assert(
      fc.property(vertexArbitrary, ([index, vertexCount]) => {
        expect(findKeyIndex(getSideKey(index, vertexCount), vertexCount)).toBe(index);
      }),
    );
  });

  test.each(['area', 'angleSum', 'vertex:3', 'sideAC', 'angleE1', 'angleZ99999999999'])(
    'returns null for %s, which is no side or angle of a 30-gon',
    (key) => {
      expect(findKeyIndex(key, 30)).toBeNull();
    },
  );
});
