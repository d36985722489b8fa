import { readFileSync } from 'node:fs';

import { mapFonts } from '../../src/geometry/scene/text-metrics';
import type { FontFiles } from '../../src/geometry/scene/text-metrics';

const FONT_PATHS = {
  sans: 'inter/400Regular/Inter_400Regular.ttf',
  sansMedium: 'inter/500Medium/Inter_500Medium.ttf',
  serif: 'stix-two-text/400Regular/STIXTwoText_400Regular.ttf',
  serifItalic: 'stix-two-text/400Regular_Italic/STIXTwoText_400Regular_Italic.ttf',
};

export function readFontFiles(): FontFiles {
  return mapFonts(
    (font) => new Uint8Array(readFileSync(`node_modules/@expo-google-fonts/${FONT_PATHS[font]}`)),
  );
}
