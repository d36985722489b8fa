import { Real } from '../exact/real';
import { IdentityCache } from './identity-cache';

interface Block {
  readonly values: readonly Real[];
  readonly sum: Real;
}

const BLOCK_LENGTH = 32;

const blocksByFirstValue = new IdentityCache<Real, Block>();

/**
 * Adds `values` in blocks, and reuses the sum and exact form of every block that an earlier call
 * had. A drag frame of a large polygon thus adds only the terms near the dragged vertex.
 */
export function sumInBlocks(values: readonly Real[]): Real {
  if (values.length <= BLOCK_LENGTH) return Real.sum(values);
  const blockSums: Real[] = [];
  for (let index = 0; index < values.length; index += BLOCK_LENGTH) {
    blockSums.push(sumBlock(values.slice(index, index + BLOCK_LENGTH)));
  }
  return Real.sum(blockSums);
}

function sumBlock(values: readonly Real[]): Real {
  const firstValue = values[0] ?? Real.ZERO;
  const block = blocksByFirstValue.get(firstValue);
  const isUnchanged =
    block?.values.length === values.length &&
    block.values.every((value, index) => value === values[index]);
  if (isUnchanged) return block.sum;
  const sum = Real.sum(values);
  blocksByFirstValue.set(firstValue, { values, sum });
  return sum;
}
