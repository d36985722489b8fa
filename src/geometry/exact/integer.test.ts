import * as fc from 'fast-check';

import { decomposeSquare, getGcd, getIntegerRoot } from './integer';
import { NoExactFormError } from './work-budget';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

function createIntegerArbitrary(maxBitCount: number): fc.Arbitrary<bigint> {
  return fc.nat(maxBitCount).chain((bitCount) => fc.bigInt(0n, 1n << BigInt(bitCount)));
}

function getEuclidGcd(a: bigint, b: bigint): bigint {
  return b === 0n ? a : getEuclidGcd(b, a % b);
}

test('the greatest common divisor is that of Euclid’s algorithm', () => {
  const integer = createIntegerArbitrary(600);
  const property = fc.property(integer, integer, integer, (a, b, factor) => {
    expect(getGcd(-a * factor, b * factor)).toBe(getEuclidGcd(a * factor, b * factor));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the integer root is exact on both sides of a square', () => {
  const property = fc.property(createIntegerArbitrary(900), (root) => {
    const nextSquare = (root + 1n) ** 2n;
    expect([root * root, nextSquare - 1n].map(getIntegerRoot)).toEqual([root, root]);
  });
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  [1n, 1n],
  [12n, 35n],
  [997n, 991n],
  [49_999n, 49_993n],
  [1n, 9_999_991n * 9_999_973n],
  [999_983n, 1n],
  [10n ** 20n, 997n * 999_983n],
  [2n ** 61n - 1n, 30n],
])('%d² · %d is decomposed', (root, squareFree) => {
  expect(decomposeSquare(root * root * squareFree)).toEqual({ root, squareFree });
});

test('a product of three primes above the trial divisors exceeds the work budget', () => {
  expect(() => decomposeSquare(50_021n * 50_023n * 50_033n)).toThrow(NoExactFormError);
});
