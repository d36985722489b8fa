import { DEFAULT_DISPLAY_OPTIONS } from '../src/geometry/model/display-options';
import type { SceneContext } from '../src/geometry/scene/scene-context';
import type { SceneNode } from '../src/geometry/scene/scene-node';
import type { MeasureText } from '../src/geometry/scene/text-metrics';
import type { Viewport } from '../src/geometry/scene/viewport';

/** Inter's average advance, for tests that run without Skia. */
export const measureTestText: MeasureText = (text, _font, fontSize) =>
  0.56 * fontSize * text.length;

/** A phone's canvas at 100% zoom with the origin centred. */
export function createTestContext(
  viewport: Partial<Viewport> = {},
  overrides: Partial<SceneContext> = {},
): SceneContext {
  return {
    viewport: { width: 390, height: 600, center: { x: 0, y: 0 }, pointsPerUnit: 32, ...viewport },
    scheme: 'light',
    measureText: measureTestText,
    displayOptions: DEFAULT_DISPLAY_OPTIONS,
    labelVisibility: 'all',
    overscan: 0,
    ...overrides,
  };
}

export function getSceneTexts(nodes: readonly SceneNode[]): string[] {
  return nodes.flatMap((node) => (node.kind === 'text' ? [node.text] : []));
}
