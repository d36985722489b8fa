import { Real } from '../exact/real';
import { sumInBlocks } from './long-sum';

const THIRDS = Array.from({ length: 99 }, (_, index) => Real.fromRatio(index + 1, 3));

test('a long sum is exact', () => {
  expect(sumInBlocks(THIRDS).toInteger()).toBe(1650);
});

test('a block is added again when one of its values has changed', () => {
  sumInBlocks(THIRDS);
  const values = THIRDS.map((value, index) => (index === 40 ? value.add(Real.ONE) : value));
  expect(sumInBlocks(values).toInteger()).toBe(1651);
});
