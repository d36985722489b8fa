import type { Figure } from '../../geometry/figures/figure';
import type { EditorState } from '../../store/editor/editor-state';

export interface GestureHintDefinition {
  /** The key in the `dismissedHints` preference. */
  readonly key: string;
  readonly message: string;
  readonly isRelevant: (selectedFigure: Figure | null) => boolean;
  /** True when the user performs the gesture or achieves its effect, which dismisses the hint. */
  readonly isPerformed: (state: EditorState, previousState: EditorState) => boolean;
}

/** In order of priority. */
const GESTURE_HINTS: readonly GestureHintDefinition[] = [
  {
    key: 'dragHandle',
    message: 'Drag a handle to reshape',
    isRelevant: (figure) =>
      figure?.shape.mode === 'free' && figure.localGeometry.handles.length > 0,
    isPerformed: ({ drag }) => drag?.kind === 'handle',
  },
  {
    key: 'moveShape',
    message: 'Drag the shape to move it',
    isRelevant: (figure) => figure !== null,
    isPerformed: ({ drag }) => drag?.kind === 'shape',
  },
  {
    key: 'tapEdge',
    message: 'Tap a side or vertex to edit it',
    isRelevant: (figure) => figure?.shape.mode === 'free' && figure.shape.type === 'polygon',
    isPerformed: ({ selectedElement }) => selectedElement !== null && 'index' in selectedElement,
  },
  {
    key: 'rotateShape',
    message: 'Drag the round arrow to rotate',
    isRelevant: (figure) => figure !== null && figure.localGeometry.vertices.length > 1,
    isPerformed: ({ drag }) => drag?.kind === 'rotation',
  },
  {
    key: 'moveLabel',
    message: 'Tap a label to change it, drag to move it',
    isRelevant: (figure) => figure !== null && hasValueLabels(figure),
    isPerformed: ({ drag, selectedElement }) =>
      drag?.kind === 'label' || selectedElement?.kind === 'label',
  },
  {
    key: 'selectShape',
    message: 'Tap a shape to see its results',
    isRelevant: (figure) => figure === null,
    isPerformed: ({ selectedShapeId }) => selectedShapeId !== null,
  },
  {
    key: 'pinch',
    message: 'Pinch to zoom, two fingers to pan',
    isRelevant: (figure) => figure === null,
    isPerformed: ({ drawing }, previousState) =>
      drawing.view.zoom !== previousState.drawing.view.zoom,
  },
];

/** A polygon's annotations are created when they are first read, so its vertices are tested first. */
function hasValueLabels({ localGeometry }: Figure): boolean {
  return localGeometry.vertices.length > 1 || localGeometry.annotations.length > 0;
}

export function findGestureHint(
  selectedFigure: Figure | null,
  dismissedKeys: readonly string[],
): GestureHintDefinition | undefined {
  return GESTURE_HINTS.find(
    (hint) => !dismissedKeys.includes(hint.key) && hint.isRelevant(selectedFigure),
  );
}
