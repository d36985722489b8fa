import type { Point } from '../../src/geometry/figures/figure';
import { DEFAULT_DISPLAY_OPTIONS } from '../../src/geometry/model/display-options';
import { createDrawing } from '../../src/geometry/model/drawing';
import type { Drawing } from '../../src/geometry/model/drawing';
import { buildExportScene } from '../../src/geometry/scene/export/export-scene';
import type {
  ExportLayout,
  ExportScene,
  ExportSource,
} from '../../src/geometry/scene/export/export-scene';
import type { SceneContext } from '../../src/geometry/scene/scene-context';
import type { PathNode, SceneNode } from '../../src/geometry/scene/scene-node';
import type { MeasureText } from '../../src/geometry/scene/text-metrics';
import type { Viewport } from '../../src/geometry/scene/viewport';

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

/** By default, the view of a phone's canvas on an opaque background. */
export function buildTestExportScene(
  fields: Partial<Drawing>,
  layout: Partial<ExportLayout> = {},
  source: Partial<ExportSource> = {},
): ExportScene {
  return buildExportScene(
    {
      drawing: createDrawing({ id: 'drawing', title: 'Drawing', createdAt: '', ...fields }),
      canvasSize: { width: 390, height: 600 },
      selectedShapeId: null,
      displayOptions: DEFAULT_DISPLAY_OPTIONS,
      measureText: measureTestText,
      ...source,
    },
    { area: 'view', background: 'opaque', hasCaption: false, ...layout },
  );
}

export function getSceneTexts(nodes: readonly SceneNode[]): string[] {
  return nodes.flatMap((node) => (node.kind === 'text' ? [node.text] : []));
}

export function getPathNodes(nodes: readonly SceneNode[]): PathNode[] {
  return nodes.filter((node) => node.kind === 'path');
}

/** The end point of every command of the paths in `nodes`; for an `R`, the middle of each side. */
export function getPathPoints(nodes: readonly SceneNode[]): Point[] {
  return getPathNodes(nodes)
    .flatMap(({ commands }) => commands)
    .flatMap((command) => {
      if (command[0] === 'Z') return [];
      if (command[0] === 'R') {
        const [, left, top, width, height] = command;
        return [
          { x: left + width, y: top + height / 2 },
          { x: left + width / 2, y: top + height },
          { x: left, y: top + height / 2 },
          { x: left + width / 2, y: top },
        ];
      }
      return command[0] === 'C'
        ? { x: command[5], y: command[6] }
        : { x: command[1], y: command[2] };
    });
}
