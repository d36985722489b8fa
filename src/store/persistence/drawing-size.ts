import type { Drawing } from '../../geometry/model/drawing';
import { MAX_DRAWING_BYTE_COUNT } from '../../geometry/model/limits';
import type { Shape } from '../../geometry/model/shape';
import { getUtf8ByteCount } from './json';

/** An upper bound for every field but `shapes`, so that a rename or a pan never passes the limit. */
const METADATA_BYTE_COUNT = 2000;

const shapeByteCounts = new WeakMap<Shape, number>();

function getShapeByteCount(shape: Shape): number {
  const byteCount = shapeByteCounts.get(shape) ?? getUtf8ByteCount(`${JSON.stringify(shape)},`);
  shapeByteCounts.set(shape, byteCount);
  return byteCount;
}

/** Whether the serialized drawing can exceed `MAX_DRAWING_BYTE_COUNT`. */
export function isDrawingTooLarge({ shapes }: Pick<Drawing, 'shapes'>): boolean {
  const byteCount = shapes.reduce((sum, shape) => sum + getShapeByteCount(shape), 0);
  return byteCount + METADATA_BYTE_COUNT > MAX_DRAWING_BYTE_COUNT;
}
