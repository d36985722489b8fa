import { registerApp, ROUTE_CONTEXT } from '../register-app';
import { createSampleDrawings, storeMissingDrawings } from './samples/sample-drawings';
import { createBrowserServices } from './stand-ins/browser-services';
import { emulateFontScale } from './stand-ins/font-scale';
import { openKeyValueStorage } from './stand-ins/indexed-db';
import { provideBrowserInsets } from './stand-ins/safe-area';
import { emulateTouchDelivery } from './stand-ins/touch-delivery';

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
  emulateTouchDelivery();
  registerApp(await createBrowserServices(query), provideBrowserInsets(ROUTE_CONTEXT));
}
