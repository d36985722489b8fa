import { getAxisStrips } from '../axes';
import { resolveColor } from '../colors';
import type { FigureBody } from '../figure-body';
import type { SceneContext } from '../scene-context';
import type { LabelBox, SceneNode } from '../scene-node';
import { projectOwnLines } from './annotation-geometry';
import { buildAnnotationNodes } from './annotation-nodes';
import { buildEqualityMarks } from './equality-marks';
import { createLabelFrame } from './label-frame';
import { createLabelObstacle, getLabelArea, positionLabels } from './label-layout';
import type { LabelRequest, PositionedLabel } from './label-layout';
import { requestCenterNames, requestExampleNote, requestVertexNames } from './name-labels';
import { createLineObstacles, groupObstacles } from './obstacles';
import type { Obstacle, Obstacles } from './obstacles';
import { requestValueLabels } from './value-labels';

/** A figure's marks and typeset labels: all of its labelling that no other figure affects. */
export interface LabelPlan {
  readonly shapeId: string;
  /** Dimension lines and marks, which go under the outline. */
  readonly markNodes: readonly SceneNode[];
  /** The right-angle marks, which count as labels. */
  readonly markBoxes: readonly LabelBox[];
  readonly requests: readonly LabelRequest[];
  readonly obstacles: Obstacles;
}

export interface FigureLabels {
  readonly labels: readonly PositionedLabel[];
  readonly labelBoxes: readonly LabelBox[];
  /** What the labels of other figures avoid. */
  readonly labelObstacle: Obstacle;
}

export const NO_LABELS: FigureLabels = {
  labels: [],
  labelBoxes: [],
  labelObstacle: groupObstacles([]),
};

/** Where labels collide, givens and names are kept, and derived angles are dropped first. */
export function planLabels(body: FigureBody, context: SceneContext): LabelPlan {
  const { figure } = body;
  const { id: shapeId, style } = figure.shape;
  const frame = createLabelFrame(figure, context);
  const marks = buildEqualityMarks(frame);
  const { importantRequests, derivedRequests, dimensions } = requestValueLabels(frame);
  const dimensionLines = createLineObstacles(
    dimensions.flatMap((annotation) => projectOwnLines(annotation, frame)),
    getLabelArea(context),
  );
  const stroke = {
    color: resolveColor(style.overlayColor, context.scheme),
    width: 1.25 * style.annotationWidth,
  };
  return {
    shapeId,
    markNodes: body.overlayMarkNodes.concat(
      marks.nodes,
      dimensions.flatMap((annotation) => buildAnnotationNodes(annotation, frame, stroke)),
    ),
    markBoxes: marks.labelBoxes,
    requests: importantRequests.concat(
      requestVertexNames(frame),
      requestCenterNames(frame),
      derivedRequests,
      requestExampleNote(frame),
    ),
    obstacles: {
      hard: body.getOutlineObstacles().concat(marks.labelBoxes.map(createLabelObstacle)),
      soft: body.getOverlayObstacles().concat(dimensionLines, getAxisStrips(context)),
    },
  };
}

/** Positions the labels of `plan` among the labels and lines of nearby figures. */
export function positionFigureLabels(
  { shapeId, markBoxes, requests, obstacles }: LabelPlan,
  neighborObstacles: Obstacles,
  context: SceneContext,
): FigureLabels {
  const hard = obstacles.hard.concat(neighborObstacles.hard);
  const soft = obstacles.soft.concat(neighborObstacles.soft);
  const labels = positionLabels(requests, { hard, soft }, context);
  const labelBoxes = labels.map(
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
  const labelObstacles = labels.map(({ obstacle }) => obstacle);
  return {
    labels,
    labelBoxes: labelBoxes.concat(markBoxes),
    labelObstacle: groupObstacles(labelObstacles.concat(markBoxes.map(createLabelObstacle))),
  };
}
