import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { AppProvider } from '../../src/components/shell/app-provider';
import type { Drawing } from '../../src/geometry/model/drawing';
import type { Shape } from '../../src/geometry/model/shape';
import type { Size } from '../../src/geometry/scene/viewport';
import { AUTOSAVE_DELAY_MS } from '../../src/store/library/autosave';
import type { Preferences } from '../../src/store/preferences/preferences';
import { PREFERENCES_KEY } from '../../src/store/preferences/preferences-store';
import { FakeServices } from '../fakes/fake-services';
import {
  createTestDrawing,
  getStoredDrawing,
  storeRecords,
  TEST_DRAWING_ID,
} from '../store/stored-drawings';

/** The presets' own window, 750 points wide, would select the tablet layout. */
const PHONE_SIZE: Size = { width: 390, height: 844 };

interface RenderOptions {
  readonly url?: string;
  readonly drawings?: readonly Drawing[];
  readonly preferences?: Partial<Preferences>;
  readonly services?: FakeServices;
  readonly windowSize?: Size;
}

export type RenderedApp = Awaited<ReturnType<typeof renderRouter>> & {
  readonly services: FakeServices;
};

/** Launches the app's real routes on fake services and fake timers. */
export async function renderApp({
  url = '/',
  drawings = [],
  preferences,
  services = new FakeServices(),
  windowSize = PHONE_SIZE,
}: RenderOptions = {}): Promise<RenderedApp> {
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  storeRecords(services.storage, drawings);
  if (preferences) services.storage.items.set(PREFERENCES_KEY, JSON.stringify(preferences));
  function Wrapper({ children }: { readonly children: ReactNode }): ReactElement {
    return <AppProvider services={services}>{children}</AppProvider>;
  }
  const result = await renderRouter('src/app', { initialUrl: url, wrapper: Wrapper });
  await advanceTime(0);
  return Object.assign(result, { services });
}

/** Launches the app on the Canvas of a stored drawing. */
export function renderDrawing(
  fields: Partial<Drawing> = {},
  options: Omit<RenderOptions, 'drawings'> = {},
): Promise<RenderedApp> {
  const drawing = createTestDrawing(fields);
  return renderApp({ url: `/drawing/${drawing.id}`, ...options, drawings: [drawing] });
}

/** Runs the timers that are due within `durationMs`, and every promise that can settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for autosave and returns what it stored. */
export async function readSavedDrawing(
  services: FakeServices,
  id: string = TEST_DRAWING_ID,
): Promise<Drawing> {
  await advanceTime(AUTOSAVE_DELAY_MS);
  return getStoredDrawing(services.storage, id);
}

export async function readSavedShapes(services: FakeServices): Promise<readonly Shape[]> {
  return (await readSavedDrawing(services)).shapes;
}
