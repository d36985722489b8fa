import { PNG } from 'pngjs';

export function decodePng(content: string | Uint8Array | undefined): PNG {
  if (typeof content !== 'object') throw new Error(`content is ${typeof content}, not PNG bytes.`);
  return PNG.sync.read(Buffer.from(content));
}

/** The pixel's colour as `#RRGGBB`, or "transparent". */
export function getPixelColor({ data, width }: PNG, x: number, y: number): string {
  const index = 4 * (Math.floor(y) * width + Math.floor(x));
  if (data[index + 3] === 0) return 'transparent';
  return `#${data
    .subarray(index, index + 3)
    .toString('hex')
    .toUpperCase()}`;
}

/** The number of opaque pixels that are exactly the `#RRGGBB` `color`. */
export function countPixels({ data }: PNG, color: string): number {
  const expectedPixel = parseInt(`${color.slice(1)}FF`, 16);
  let count = 0;
  for (let index = 0; index < data.length; index += 4) {
    if (data.readUInt32BE(index) === expectedPixel) count++;
  }
  return count;
}
