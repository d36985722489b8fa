/** Makes the browser deliver touches to buttons as a phone does. */
export function emulateTouchDelivery(): void {
  document.addEventListener('touchend', cancelClickOnOpenedModal);
  document.addEventListener('touchmove', cancelFlingInGestureView, { passive: false });
}

/**
 * A phone delivers a touch to the view where it began. A browser clicks whatever is under the
 * finger when it lifts, which after a long press is the menu that the press opened.
 */
function cancelClickOnOpenedModal(event: TouchEvent): void {
  const touch = event.changedTouches[0];
  if (!touch || !(event.target instanceof Node)) return;
  const modal = document.elementFromPoint(touch.clientX, touch.clientY)?.closest('[aria-modal]');
  if (modal && !modal.contains(event.target)) event.preventDefault();
}

/**
 * Chromium starts a fling after any unconsumed swipe, even where `touch-action: none` lets nothing
 * scroll. A tap during that fling only stops it and emits no click. `GestureDetector` sets that
 * style inline on its view.
 */
function cancelFlingInGestureView(event: TouchEvent): void {
  if (!(event.target instanceof Element)) return;
  if (event.target.closest('[style*="touch-action: none"]')) event.preventDefault();
}
