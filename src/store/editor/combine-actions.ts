import { appendPart, normalizeParts } from '../../geometry/editing/region-parts';
import type { Figure } from '../../geometry/figures/figure';
import { memoizeByIdentity } from '../../geometry/figures/memoize';
import {
  createShape,
  isRegion,
  type RegionOperation,
  type RegionPart,
  type Shape,
} from '../../geometry/model/shape';
import { getPartRejectionReason } from '../../geometry/regions/region-support';
import { createSelection, type EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import { APPLIED, commitEdit, refuseEdit, refuseMissingShape, type EditOutcome } from './history';
import { getFigureById, getSelectedShape, getCommittedFigure } from './selectors';

const NO_PARTS: readonly RegionPart[] = [];

const getShapeParts = memoizeByIdentity((shape: Shape): readonly RegionPart[] =>
  isRegion(shape) ? shape.parts : [{ shapeId: shape.id, operation: 'add' }],
);

/** The parts of the selected region. Any other selected shape is the first part of a new one. */
export function getCombineParts(state: EditorState): readonly RegionPart[] {
  const figure = getCommittedFigure(state);
  return figure ? getShapeParts(figure.shape) : NO_PARTS;
}

export function getFirstPart(state: EditorState): Figure | null {
  const [firstPart] = getCombineParts(state);
  return firstPart ? getFigureById(state, firstPart.shapeId) : null;
}

export function toggleRegionPart(store: EditorStore, shapeId: string): EditOutcome {
  const state = store.getState();
  const parts = getCombineParts(state);
  const otherParts = parts.filter((part) => part.shapeId !== shapeId);
  if (otherParts.length < parts.length) return commitParts(store, otherParts);
  const figure = getFigureById(state, shapeId);
  return figure ? addRegionPart(store, figure) : refuseMissingShape(store);
}

/** `newShapes` join the drawing in the same undo step: `figure` may be one of them. */
export function addRegionPart(
  store: EditorStore,
  figure: Figure,
  newShapes: readonly Shape[] = [],
): EditOutcome {
  const state = store.getState();
  const parts = getCombineParts(state);
  const base = getFirstPart(state);
  if (base === null) return refuseMissingShape(store);
  const refusal = getPartRejectionReason(figure) ?? getPartRejectionReason(base);
  if (refusal !== null) return refuseEdit(store, refusal);
  return commitParts(store, appendPart(parts, base, figure), newShapes);
}

export function setPartOperation(
  store: EditorStore,
  index: number,
  operation: RegionOperation,
): EditOutcome {
  const parts = getCombineParts(store.getState());
  return commitParts(
    store,
    parts.map((part, partIndex) => (partIndex === index ? { ...part, operation } : part)),
  );
}

/** The part that leaves the first position takes the operation of the part that replaces it. */
export function moveRegionPart(store: EditorStore, index: number, toIndex: number): EditOutcome {
  const previousParts = getCombineParts(store.getState());
  if (toIndex < 0 || toIndex >= previousParts.length) return APPLIED;
  const parts = [...previousParts];
  parts.splice(toIndex, 0, ...parts.splice(index, 1));
  const operation = parts[0]?.operation ?? 'add';
  return commitParts(
    store,
    parts.map((part) => (part === previousParts[0] ? { ...part, operation } : part)),
  );
}

/** A region exists while it has two parts or more. With one, that part becomes the selection. */
function commitParts(
  store: EditorStore,
  parts: readonly RegionPart[],
  newShapes: readonly Shape[] = [],
): EditOutcome {
  const state = store.getState();
  const selectedShape = getSelectedShape(state);
  const [firstPart] = parts;
  if (selectedShape === null || firstPart === undefined) return APPLIED;
  const existingRegion = isRegion(selectedShape) ? selectedShape : null;
  const otherShapes = state.drawing.shapes.filter(({ id }) => id !== existingRegion?.id);
  if (parts.length === 1) {
    return commitEdit(
      store,
      'Combine',
      { shapes: otherShapes },
      createSelection(firstPart.shapeId),
    );
  }
  const region = {
    ...(existingRegion ?? createRegion(store, selectedShape)),
    parts: normalizeParts(parts),
  };
  const shapes = [...otherShapes, ...newShapes, region];
  return commitEdit(store, 'Combine', { shapes }, createSelection(region.id));
}

/** A region is always shaded, even when its first part has no fill. */
function createRegion(store: EditorStore, { style }: Shape): Shape {
  return createShape({
    id: store.dependencies.createId(),
    type: 'region',
    style: { ...style, fillColor: style.fillColor ?? style.strokeColor },
  });
}
