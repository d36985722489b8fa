import { findAnnotations } from '../figures/annotation-lookup';
import { findOverlayHighlight } from '../overlays/overlay-geometry';
import { getAxisStrips } from './axes';
import { resolveColor } from './colors';
import type { FigureScene } from './scene-entry';
import { createAnnotationAnchor } from './labels/annotation-anchors';
import { projectAnnotation, projectOwnLines } from './labels/annotation-geometry';
import { buildAnnotationNodes } from './labels/annotation-nodes';
import { createLabelFrame } from './labels/label-frame';
import type { LabelFrame } from './labels/label-frame';
import { buildLabelNodes, positionLabels } from './labels/label-layout';
import { createLineObstacles, findObstacle } from './labels/obstacles';
import { typesetMeasurement } from './labels/value-text';
import { buildOutlineNodes, getScreenContours, projectSegment } from './outline';
import type { OutlineStyle, ScreenContour } from './outline';
import { PALETTES } from './palette';
import { getClipRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode, Stroke } from './scene-node';

/** A glow is this many points wider than its line. */
export const GLOW_WIDTH = 7;
const GLOW_OPACITY = 0.15;

const AREA_OPACITY = 0.2;
const OUTLINE_KEYS = ['perimeter', 'circumference'];

/** Shows what the measurement `key` of a figure measures, with its value if it has no label. */
export function buildHighlight(
  scene: FigureScene,
  key: string,
  context: SceneContext,
): SceneNode[] {
  const frame = createLabelFrame(scene.figure, context);
  const color = PALETTES[context.scheme].overlay;
  return buildEmphasis(frame, key, color).concat(
    redrawCrossedLabels(scene, frame, key),
    buildMissingLabel(scene, frame, key, color),
  );
}

/** Draws the lines, arcs or area that the measurement `key` measures in `color`, with a glow. */
export function buildEmphasis(frame: LabelFrame, key: string, color: string): SceneNode[] {
  const { figure, context } = frame;
  const { strokeColor, strokeWidth } = figure.shape.style;
  if (key === 'area') {
    const fill = { color: resolveColor(strokeColor, context.scheme), opacity: AREA_OPACITY };
    return buildContourNodes(frame, { fill });
  }
  const clip = getClipRectangle(context);
  const glow = createGlowStroke(color, strokeWidth);
  const stroke = { color, width: strokeWidth + 0.5 };
  const annotations = findAnnotations(figure, key);
  if (annotations.length === 0) {
    const contours = projectUnannotatedLength(frame, key);
    return [glow, stroke].flatMap((style) => buildOutlineNodes(contours, { stroke: style }, clip));
  }
  return annotations.flatMap((annotation) => [
    ...buildOutlineNodes([projectAnnotation(annotation, frame)], { stroke: glow }, clip),
    ...buildAnnotationNodes(annotation, frame, stroke),
  ]);
}

/** The outline for a perimeter, or the line of an overlay's measurement. */
function projectUnannotatedLength(
  { figure, context }: LabelFrame,
  key: string,
): readonly ScreenContour[] {
  if (OUTLINE_KEYS.includes(key)) {
    return getScreenContours(figure, context.viewport);
  }
  const segment = findOverlayHighlight(figure, key);
  return segment ? [projectSegment(context.viewport, segment)] : [];
}

/** Draws again, on an opaque backing, the labels that the highlighted line runs through. */
function redrawCrossedLabels(scene: FigureScene, frame: LabelFrame, key: string): SceneNode[] {
  const contours = findAnnotations(frame.figure, key).flatMap((annotation) =>
    projectOwnLines(annotation, frame),
  );
  const lines = createLineObstacles(contours, getClipRectangle(frame.context));
  const crossedLabels = scene.labels
    .filter(({ rectangle }) => findObstacle(rectangle, lines))
    .map((label) => ({ ...label, coversLine: true }));
  return buildLabelNodes(crossedLabels, frame.context);
}

function buildMissingLabel(
  scene: FigureScene,
  frame: LabelFrame,
  key: string,
  color: string,
): SceneNode[] {
  const { figure, context } = frame;
  const [annotation] = findAnnotations(figure, key);
  const isLabeled = scene.labelBoxes.some((box) => box.key === key);
  if (!annotation || isLabeled) return [];
  const label = typesetMeasurement(annotation, frame);
  if (!label) return [];
  const anchor = createAnnotationAnchor(annotation, frame, true, []);
  const obstacles = {
    hard: scene.body.getOutlineObstacles().concat(scene.labelObstacle),
    soft: scene.body.getOverlayObstacles().concat(getAxisStrips(context)),
  };
  const request = { key, label, color, anchor, fallback: 'coverLines' } as const;
  return buildLabelNodes(positionLabels([request], obstacles, context), context);
}

/** Draws the figure's contours in another `style`. */
export function buildContourNodes(
  { figure, context }: Pick<LabelFrame, 'figure' | 'context'>,
  style: OutlineStyle,
): SceneNode[] {
  return buildOutlineNodes(
    getScreenContours(figure, context.viewport),
    style,
    getClipRectangle(context),
  );
}

export function createGlowStroke(color: string, lineWidth: number): Stroke {
  return { color, width: lineWidth + GLOW_WIDTH, opacity: GLOW_OPACITY };
}
