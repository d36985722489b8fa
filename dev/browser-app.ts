import { registerApp, ROUTE_CONTEXT } from '../register-app';
import { createSampleDrawings, storeMissingDrawings } from './samples/sample-drawings';
import { createBrowserServices } from './stand-ins/browser-services';
import { emulateFontScale } from './stand-ins/font-scale';
import { openKeyValueStorage } from './stand-ins/indexed-db';
import { provideBrowserInsets } from './stand-ins/safe-area';

/**
 * `samples` in the query stores the sample drawings, and `samples=1000` that many of them.
 * `fontScale=2` shows text at 200%.
 */
export async function startBrowserApp(query: URLSearchParams): Promise<void> {
  if (query.has('samples')) {
    const drawings = createSampleDrawings(Number(query.get('samples')) || undefined);
    await storeMissingDrawings(await openKeyValueStorage(), drawings);
  }
  if (query.has('fontScale')) emulateFontScale(Number(query.get('fontScale')));
  document.addEventListener('touchend', cancelClickOnOpenedModal);
  registerApp(await createBrowserServices(query), provideBrowserInsets(ROUTE_CONTEXT));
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
