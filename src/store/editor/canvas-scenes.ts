import type { Figure } from '../../geometry/figures/figure';
import { areListsEqual } from '../../geometry/figures/equality';
import { buildFigureScenes } from '../../geometry/scene/figure-scenes';
import type { FigureScene } from '../../geometry/scene/scene-entry';
import { getScreenRectangle, type SceneContext } from '../../geometry/scene/scene-context';
import type { LabelBox } from '../../geometry/scene/scene-node';
import type { EditorState } from './editor-state';
import { getDraftFigures, getFigureById, getFigures, getSelectedFigure } from './selectors';

/**
 * The committed figures' scenes, split between the two layers of the canvas. The selected shape is
 * always live, so that grabbing or restyling it does not repaint the others.
 */
interface ScenePartition {
  readonly figures: readonly Figure[];
  readonly scenes: readonly FigureScene[];
  readonly liveIds: ReadonlySet<string>;
  readonly staticScenes: readonly FigureScene[];
  readonly liveScenes: readonly FigureScene[];
}

const partitions = new WeakMap<SceneContext, ScenePartition>();

/** The scenes that no drag frame changes. The array keeps its identity while they are the same. */
export function getStaticScenes(state: EditorState, context: SceneContext): readonly FigureScene[] {
  return getPartition(state, context).staticScenes;
}

/** The scenes of the selected shape, the draft shapes, and the regions that they belong to. */
export function buildLiveScenes(state: EditorState, context: SceneContext): readonly FigureScene[] {
  const { staticScenes, liveScenes, liveIds } = getPartition(state, context);
  if (state.draftShapes.length === 0) return liveScenes;
  const figures = Array.from(liveIds).flatMap((id) => getFigureById(state, id) ?? []);
  return buildFigureScenes(figures, context, staticScenes);
}

/** The labels of `scenes` in the coordinates of a touch. */
export function getScreenLabelBoxes(
  scenes: readonly FigureScene[],
  context: SceneContext,
): LabelBox[] {
  const screen = getScreenRectangle(context);
  return scenes
    .flatMap(({ labelBoxes }) => labelBoxes)
    .map((box) => ({
      ...box,
      left: box.left - screen.left,
      top: box.top - screen.top,
      right: box.right - screen.left,
      bottom: box.bottom - screen.top,
    }));
}

/** The parts of a live region are live too, because its shading lies under their labels. */
function getRequiredIds(state: EditorState): string[] {
  return getDraftFigures(state)
    .concat(getSelectedFigure(state) ?? [])
    .flatMap(({ shape }) => [shape.id, ...shape.parts.map(({ shapeId }) => shapeId)]);
}

function getPartition(state: EditorState, context: SceneContext): ScenePartition {
  const figures = getFigures(state);
  const requiredIds = getRequiredIds(state);
  const previous = partitions.get(context);
  if (previous?.figures === figures && isPartitionValid(previous, requiredIds, state))
    return previous;
  const liveIds = new Set(requiredIds);
  const scenes =
    previous?.figures === figures ? previous.scenes : buildFigureScenes(figures, context);
  const staticScenes = scenes.filter(({ figure }) => !liveIds.has(figure.shape.id));
  const partition = {
    figures,
    scenes,
    liveIds,
    staticScenes:
      previous && areListsEqual(previous.staticScenes, staticScenes)
        ? previous.staticScenes
        : staticScenes,
    liveScenes: scenes.filter(({ figure }) => liveIds.has(figure.shape.id)),
  };
  partitions.set(context, partition);
  return partition;
}

/** A shape stays live until its drag ends, also in frames where it is back at its start. */
function isPartitionValid(
  { liveIds }: ScenePartition,
  requiredIds: readonly string[],
  state: EditorState,
): boolean {
  return (
    requiredIds.every((id) => liveIds.has(id)) &&
    (state.drag !== null || liveIds.size === new Set(requiredIds).size)
  );
}
