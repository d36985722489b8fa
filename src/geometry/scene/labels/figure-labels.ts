import { getAxisStrips } from '../axes';
import { resolveColor } from '../colors';
import type { FigureBody } from '../figure-body';
import { expandRectangle } from '../rectangle';
import { getClipRectangle } from '../scene-context';
import type { SceneContext } from '../scene-context';
import type { LabelBox, Rectangle, SceneNode } from '../scene-node';
import { projectOwnLines } from './annotation-geometry';
import { buildAnnotationNodes } from './annotation-nodes';
import { buildEqualityMarks } from './equality-marks';
import { LABEL_REACH, buildLabelNodes, placeLabels } from './label-layout';
import type { PlacedLabel } from './label-layout';
import { requestCenterNames, requestExampleNote, requestVertexNames } from './name-labels';
import { createLineObstacles } from './obstacles';
import type { LineObstacle } from './obstacles';
import { requestValueLabels } from './value-labels';

export interface FigureLabels {
  /** Dimension lines and marks, which go under the outline. */
  readonly markNodes: readonly SceneNode[];
  readonly labelNodes: readonly SceneNode[];
  readonly labels: readonly PlacedLabel[];
  readonly labelBoxes: readonly LabelBox[];
}

/** The lines and labels of nearby figures. */
export interface Surroundings {
  readonly lines: readonly LineObstacle[];
  readonly labels: readonly Rectangle[];
}

export const NO_LABELS: FigureLabels = {
  markNodes: [],
  labelNodes: [],
  labels: [],
  labelBoxes: [],
};

/** Labels a figure. Where room is short, givens and names are kept, and derived angles go first. */
export function buildFigureLabels(
  body: FigureBody,
  surroundings: Surroundings,
  context: SceneContext,
): FigureLabels {
  const { figure } = body;
  const { id: shapeId, style } = figure.shape;
  const frame = { figure, context };
  const marks = buildEqualityMarks(frame);
  const { importantRequests, derivedRequests, dimensions } = requestValueLabels(frame);
  const dimensionLines = createLineObstacles(
    dimensions.flatMap((annotation) => projectOwnLines(annotation, frame)),
    expandRectangle(getClipRectangle(context), LABEL_REACH),
  );
  const requests = importantRequests.concat(
    requestVertexNames(frame),
    requestCenterNames(frame),
    derivedRequests,
    requestExampleNote(frame),
  );
  const obstacles = {
    outline: body.getOutlineObstacles(),
    labels: surroundings.labels.concat(marks.labelBoxes),
    lines: surroundings.lines.concat(body.getOverlayObstacles(), dimensionLines),
    strips: getAxisStrips(context),
  };
  const placedLabels = placeLabels(requests, obstacles, context);
  const labelBoxes = placedLabels.map(
    ({ request, rectangle: { left, top, right, bottom } }): LabelBox => ({
      left,
      top,
      right,
      bottom,
      shapeId,
      key: request.key,
      text: request.label.text,
    }),
  );
  const stroke = {
    color: resolveColor(style.overlayColor, context.scheme),
    width: 1.25 * style.annotationWidth,
  };
  return {
    markNodes: body.overlayMarkNodes.concat(
      marks.nodes,
      dimensions.flatMap((annotation) => buildAnnotationNodes(annotation, frame, stroke)),
    ),
    labelNodes: buildLabelNodes(placedLabels, context),
    labels: placedLabels,
    labelBoxes: labelBoxes.concat(marks.labelBoxes),
  };
}
