import { createScenePainter } from '../../src/store/services/skia/scene-painter';
import type { ScenePainter } from '../../src/store/services/skia/scene-painter';
import { readFontFiles } from './font-files';

/** The real painter on CanvasKit, with the bundled fonts read from disk. */
export function createTestPainter(): ScenePainter {
  return createScenePainter(readFontFiles());
}
