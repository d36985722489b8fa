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
import { LABEL_REACH, buildLabelNodes, positionLabels } from './label-layout';
import type { PositionedLabel } from './label-layout';
import { requestCenterNames, requestExampleNote, requestVertexNames } from './name-labels';
import { createLineObstacles } from './obstacles';
import type { LineObstacle } from './obstacles';
import { requestValueLabels } from './value-labels';

export interface FigureLabels {
  /** Dimension lines and marks, which go under the outline. */
  readonly markNodes: readonly SceneNode[];
  readonly labelNodes: readonly SceneNode[];
  readonly labels: readonly PositionedLabel[];
  readonly labelBoxes: readonly LabelBox[];
}

/** The lines and labels of nearby figures. */
export interface NeighborObstacles {
  readonly lines: readonly LineObstacle[];
  readonly labels: readonly Rectangle[];
}

export const NO_LABELS: FigureLabels = {
  markNodes: [],
  labelNodes: [],
  labels: [],
  labelBoxes: [],
};

/** Labels a figure. Where labels collide, givens and names are kept, and derived angles are dropped first. */
export function buildFigureLabels(
  body: FigureBody,
  neighborObstacles: NeighborObstacles,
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
    labels: neighborObstacles.labels.concat(marks.labelBoxes),
    lines: neighborObstacles.lines.concat(body.getOverlayObstacles(), dimensionLines),
    strips: getAxisStrips(context),
  };
  const positionedLabels = positionLabels(requests, obstacles, context);
  const labelBoxes = positionedLabels.map(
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
    labelNodes: buildLabelNodes(positionedLabels, context),
    labels: positionedLabels,
    labelBoxes: labelBoxes.concat(marks.labelBoxes),
  };
}
