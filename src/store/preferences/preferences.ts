import { z } from 'zod';

import { DEFAULT_DISPLAY_OPTIONS, NUMBER_FORMATS } from '../../geometry/model/display-options';
import { BACKGROUNDS, UNITS } from '../../geometry/model/drawing';
import { MAX_PRECISION } from '../../geometry/model/limits';

export const THEMES = ['system', 'light', 'dark'] as const;

/** Each field falls back to its default when it is missing or invalid. */
const preferencesSchema = z.object({
  defaultBackground: z.enum(BACKGROUNDS).catch('grid'),
  defaultUnit: z.enum(UNITS).catch('none'),
  numberFormat: z.enum(NUMBER_FORMATS).catch(DEFAULT_DISPLAY_OPTIONS.numberFormat),
  precision: z.int().min(0).max(MAX_PRECISION).catch(DEFAULT_DISPLAY_OPTIONS.precision),
  snap: z.boolean().catch(true),
  showRadians: z.boolean().catch(DEFAULT_DISPLAY_OPTIONS.showRadians),
  theme: z.enum(THEMES).catch('system'),
  dismissedHints: z.array(z.string()).readonly().catch([]),
});

export type Preferences = Readonly<z.infer<typeof preferencesSchema>>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export function parsePreferences(value: unknown): Preferences {
  return preferencesSchema.safeParse(value).data ?? DEFAULT_PREFERENCES;
}
