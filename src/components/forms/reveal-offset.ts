/** The scroll offset nearest to `offset` that shows the content from `top` to `bottom`, `top` first. */
export function getRevealOffset(
  offset: number,
  viewportHeight: number,
  top: number,
  bottom: number,
): number {
  return Math.min(top, Math.max(bottom - viewportHeight, offset));
}
