import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { STIXTwoText_400Regular } from '@expo-google-fonts/stix-two-text/400Regular';
import { STIXTwoText_400Regular_Italic } from '@expo-google-fonts/stix-two-text/400Regular_Italic';
import { Asset } from 'expo-asset';

import { createScenePainter } from './scene-painter';
import type { ScenePainter } from './scene-painter';

/** Loads the bundled fonts. `readFile` returns the bytes at an asset's local URI. */
export async function loadScenePainter(
  readFile: (uri: string) => Promise<Uint8Array>,
): Promise<ScenePainter> {
  async function readFont(assetModule: number): Promise<Uint8Array> {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return readFile(asset.localUri ?? asset.uri);
  }

  const [sans, sansMedium, serif, serifItalic] = await Promise.all([
    readFont(Inter_400Regular),
    readFont(Inter_500Medium),
    readFont(STIXTwoText_400Regular),
    readFont(STIXTwoText_400Regular_Italic),
  ]);
  return createScenePainter({ sans, sansMedium, serif, serifItalic });
}
