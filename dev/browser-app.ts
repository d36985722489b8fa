import { registerApp } from '../register-app';
import { createSampleDrawings, storeMissingDrawings } from './samples/sample-drawings';
import { createBrowserServices } from './stand-ins/browser-services';
import { openKeyValueStorage } from './stand-ins/indexed-db';

/** `samples` in the query stores the sample drawings, and `samples=1000` that many of them. */
export async function startBrowserApp(query: URLSearchParams): Promise<void> {
  if (query.has('samples')) {
    const drawings = createSampleDrawings(Number(query.get('samples')) || undefined);
    await storeMissingDrawings(await openKeyValueStorage(), drawings);
  }
  registerApp(await createBrowserServices(query));
}
