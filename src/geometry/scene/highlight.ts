import { findOverlayHighlight } from '../overlays/overlay-geometry';
import { findMeasurement } from '../results/figure-measurements';
import { getAxisStrips } from './axes';
import type { FigureScene } from './figure-scenes';
import {
  buildAnnotationNodes,
  createAnnotationAnchor,
  projectAnnotation,
} from './labels/annotation-geometry';
import type { LabelFrame } from './labels/label-frame';
import { buildLabelNodes, placeLabels } from './labels/label-layout';
import { typesetMeasurement } from './labels/value-labels';
import { buildOutlineNodes, projectContour, projectSegment } from './outline';
import type { OutlineStyle } from './outline';
import { PALETTES } from './palette';
import { getClipRectangle } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode } from './scene-node';

const LINE_WIDTH = 3;
const GLOW = { width: 12, opacity: 0.18 };
const AREA_OPACITY = 0.16;
const OUTLINE_KEYS = ['perimeter', 'circumference'];

/** Shows what the measurement `key` of a figure measures, with its value if it has no label. */
export function buildHighlight(
  scene: FigureScene,
  key: string,
  context: SceneContext,
): SceneNode[] {
  const { figure } = scene;
  const frame = { figure, context };
  const color = PALETTES[context.scheme].overlay;
  const clip = getClipRectangle(context);
  const stroke = { color, width: Math.max(LINE_WIDTH, figure.shape.style.strokeWidth) };
  const annotations = figure.annotations.filter((annotation) => annotation.key === key);
  const [annotation] = annotations;
  if (!annotation) {
    const segment = findOverlayHighlight(figure, key);
    if (!segment) return buildMeasurementHighlight(frame, key, color);
    const contours = [projectSegment(context.viewport, segment)];
    return [{ color, ...GLOW }, stroke].flatMap((each) =>
      buildOutlineNodes(contours, { stroke: each }, clip),
    );
  }
  const contours = annotations.map((each) => projectAnnotation(each, context));
  const nodes: SceneNode[] = buildOutlineNodes(contours, { stroke: { color, ...GLOW } }, clip);
  nodes.push(...annotations.flatMap((each) => buildAnnotationNodes(each, frame, stroke)));
  const measurement = findMeasurement(figure, key);
  const label = measurement && typesetMeasurement(annotation, measurement, frame);
  if (!label || scene.labelBoxes.some((box) => box.key === key)) return nodes;
  const anchor = createAnnotationAnchor(annotation, frame, true);
  const obstacles = {
    outline: scene.body.getOutlineObstacles(),
    labels: scene.labelBoxes,
    lines: scene.body.getOverlayObstacles(),
    strips: getAxisStrips(context),
  };
  const labels = placeLabels(
    [{ key, label, color, anchor, fallback: 'coverLines' }],
    obstacles,
    context,
  );
  return nodes.concat(buildLabelNodes(labels, context));
}

/** Tints the figure for its area, or traces its outline for its perimeter. */
export function buildMeasurementHighlight(
  frame: LabelFrame,
  key: string,
  color: string,
): SceneNode[] {
  if (key === 'area') return traceFigure(frame, { fill: { color, opacity: AREA_OPACITY } });
  const width = Math.max(LINE_WIDTH, frame.figure.shape.style.strokeWidth);
  return OUTLINE_KEYS.includes(key) ? traceFigure(frame, { stroke: { color, width } }) : [];
}

/** Draws the figure's contours in another `style`. */
export function traceFigure({ figure, context }: LabelFrame, style: OutlineStyle): SceneNode[] {
  const contours = figure.contours.map((contour) => projectContour(context.viewport, contour));
  return buildOutlineNodes(contours, style, getClipRectangle(context));
}
