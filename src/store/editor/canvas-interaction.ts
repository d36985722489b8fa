import { getPickablePoints } from '../../geometry/coordinates/pickable-points';
import type { DragFeedback } from '../../geometry/editing/drag-frame';
import { hasDraggableHandles } from '../../geometry/editing/handles';
import { getSides } from '../../geometry/editing/setups';
import type { Figure, RealPoint } from '../../geometry/figures/figure';
import { mapRealPoint } from '../../geometry/figures/matrix';
import { parseStoredPoint, toPoint } from '../../geometry/figures/real-vector';
import { getWorldMatrix } from '../../geometry/figures/transform';
import { getVertexKey } from '../../geometry/figures/vertex-names';
import type { DisplayOptions } from '../../geometry/model/display-options';
import { formatLabelValue, formatPoint } from '../../geometry/results/value-format';
import { listNodeGroups } from '../../geometry/scene/figure-scenes';
import type { FigureScene } from '../../geometry/scene/scene-entry';
import type { InteractionHandle } from '../../geometry/scene/handle-nodes';
import { buildInteractionScene, type Interaction } from '../../geometry/scene/interaction';
import type { SceneContext } from '../../geometry/scene/scene-context';
import type { SceneNode } from '../../geometry/scene/scene-node';
import { getStaticScenes } from './canvas-scenes';
import { getCombineParts } from './combine-actions';
import { getPickedPositions } from './coordinate-actions';
import type { EditorState } from './editor-state';
import { getSelectionRotationHandle } from './pointer-targets';
import { getFigureById, getSelectedFigure } from './selectors';

const NO_NODES: readonly SceneNode[] = [];

/** Everything that the live layer draws: `liveScenes`, and over them the handles and tools. */
export function buildLiveNodes(
  state: EditorState,
  context: SceneContext,
  liveScenes: readonly FigureScene[],
): SceneNode[] {
  const interaction: Interaction = {
    ...getFigureMarkers(liveScenes, state.panel === 'coordinates'),
    ...getSelectionInteraction(state, liveScenes),
    ...getDragInteraction(state.dragFeedback, context.displayOptions),
    ...getPanelInteraction(state),
    rightInset: state.coveredInsets.right,
    labelBoxes:
      state.panel === 'coordinates'
        ? getStaticScenes(state, context)
            .concat(liveScenes)
            .flatMap((scene) => scene.labelBoxes)
        : undefined,
  };
  return NO_NODES.concat(
    ...listNodeGroups(liveScenes),
    buildInteractionScene(interaction, context),
  );
}

/** The self-intersection badges of `scenes`, and their pickable points while `isPicking`. */
export function getFigureMarkers(scenes: readonly FigureScene[], isPicking: boolean): Interaction {
  const pickablePoints = isPicking ? scenes.flatMap(({ figure }) => getPickablePoints(figure)) : [];
  return {
    warningPoints: scenes.flatMap(({ figure }) => figure.selfIntersection ?? []),
    pickablePoints: pickablePoints.map(({ position }) => toPoint(position)),
  };
}

function getSelectionInteraction(
  state: EditorState,
  liveScenes: readonly FigureScene[],
): Interaction {
  const figure = getSelectedFigure(state);
  if (figure === null) return {};
  const element = state.selectedElement;
  const edge = element?.kind === 'edge' ? getSides(figure)[element.index] : undefined;
  const draggedLabelKey = state.dragFeedback?.kind === 'label' ? state.dragFeedback.key : null;
  return {
    selectedScene: liveScenes.find((scene) => scene.figure.shape.id === figure.shape.id),
    highlightedKey: state.highlightedKey,
    selectedLabelKey: element?.kind === 'label' ? element.key : draggedLabelKey,
    selectedEdge: edge && { start: toPoint(edge.start), end: toPoint(edge.end) },
    handles: getShapeHandles(state, figure).concat(getRotationHandles(state)),
  };
}

function getShapeHandles(state: EditorState, figure: Figure): InteractionHandle[] {
  if (!hasDraggableHandles(figure)) return [];
  const { dragFeedback, selectedElement } = state;
  const selectedKey =
    selectedElement?.kind === 'vertex' ? getVertexKey(selectedElement.index) : null;
  const activeKey =
    dragFeedback && 'handleKey' in dragFeedback ? dragFeedback.handleKey : selectedKey;
  const matrix = getWorldMatrix(figure.transform);
  return figure.localGeometry.handles.map(({ key, kind, position }) => ({
    kind,
    position: mapRealPoint(matrix, position),
    isActive: key === activeKey,
  }));
}

function getRotationHandles(state: EditorState): InteractionHandle[] {
  const feedback = state.dragFeedback;
  if (feedback?.kind === 'rotation') {
    const { position, anchor } = feedback;
    return [{ kind: 'rotation', position, anchor, isActive: true }];
  }
  const position = feedback === null ? getSelectionRotationHandle(state) : null;
  return position ? [{ kind: 'rotation', position }] : [];
}

function getDragInteraction(feedback: DragFeedback | null, options: DisplayOptions): Interaction {
  if (feedback?.kind === 'rotation') {
    const content = formatLabelValue(feedback.degrees, 'angle', options).node;
    return { readout: { position: feedback.position, content } };
  }
  if (feedback?.kind !== 'point') return {};
  const position = toPoint(feedback.position);
  return {
    snapPoint: feedback.snapKind === 'none' ? null : position,
    readout: { position, content: formatPoint(feedback.position, options) },
  };
}

function getPanelInteraction(state: EditorState): Interaction {
  switch (state.panel) {
    case 'draw':
      return { drawPoints: getDrawPolyline(state) };
    case 'coordinates':
      return { pickedPoints: getPickedPositions(state) };
    case 'combine':
      return {
        pickedParts: getCombineParts(state).flatMap(({ shapeId, operation }) => {
          const figure = getFigureById(state, shapeId);
          return figure ? [{ figure, operation }] : [];
        }),
      };
    default:
      return {};
  }
}

function getDrawPolyline({ drawPoints, dragFeedback }: EditorState): RealPoint[] {
  const points = drawPoints.map(parseStoredPoint);
  return dragFeedback?.kind === 'point' ? [...points, dragFeedback.position] : points;
}
