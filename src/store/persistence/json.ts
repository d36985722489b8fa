/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}
