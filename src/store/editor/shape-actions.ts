import { centerShapeAt } from '../../geometry/editing/placement';
import { removeShape } from '../../geometry/editing/region-parts';
import type { ShapeFields } from '../../geometry/editing/setups';
import { translateShape } from '../../geometry/editing/shape-transforms';
import { getPaperPoint } from '../../geometry/editing/snapping';
import { getAnchor } from '../../geometry/editing/typed-transform';
import type { Figure } from '../../geometry/figures/figure';
import { subtractRealPoints } from '../../geometry/figures/real-vector';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { getLength } from '../../geometry/figures/vector';
import { getDefaultVertexName } from '../../geometry/figures/vertex-names';
import { IDENTITY_TRANSFORM, createShape } from '../../geometry/model/shape';
import type { Shape, ShapeMode } from '../../geometry/model/shape';
import { getPartRefusal } from '../../geometry/regions/region-support';
import { getRectangleCenter } from '../../geometry/scene/rectangle';
import { toWorldPoint } from '../../geometry/scene/viewport';
import { getTitleError, normalizeTitle } from '../persistence/title';
import { addRegionPart, getFirstPart } from './combine-actions';
import { findShapeError } from './drawing-limits';
import { createSelection } from './editor-state';
import type { EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import { commitEdit, commitShapes, refuseEdit, refuseMissingShape } from './history';
import type { EditOutcome } from './history';
import {
  getDisplayedViewport,
  getFigureById,
  getMovableFigures,
  getSelectedFigure,
  getVisibleArea,
} from './selectors';
import {
  getRevealingView,
  resetViewForFirstShape,
  revealSelection,
  revealShape,
} from './view-actions';

/** A duplicate appears this many points right of and below its original. */
const DUPLICATE_OFFSET = 32;
/** On Cartesian paper, a shape is placed on an origin within this many points of the view's centre. */
const ORIGIN_SNAP_DISTANCE = 80;
const MAX_VERTEX_NAME_LENGTH = 8;
const EXAMPLE_MESSAGE =
  'This figure is only an example. Give it more measurements to drag it freely.';

/**
 * Adds and selects a shape, centred in the view unless `fields` has coordinates. While the Combine
 * panel is open, it is centred on the first part instead and joins the region.
 */
export function addShape(store: EditorStore, fields: ShapeFields): EditOutcome {
  const shape = createNextShape(store, fields);
  const message = findShapeError(shape);
  if (message !== null) return refuseEdit(store, message);
  resetViewForFirstShape(store, resolveFigure(shape).bounds);
  const state = store.getState();
  const isPart = state.panel === 'combine' && getPartRefusal(resolveFigure(shape)) === null;
  const placedShape = positionShape(state, shape, isPart ? getFirstPart(state) : null);
  const outcome = isPart
    ? addRegionPart(store, resolveFigure(placedShape), [placedShape])
    : appendShapes(store, 'Add shape', [placedShape]);
  if (outcome.status === 'refused') return outcome;
  if (isPart) revealSelection(store);
  else if (state.panel === 'combine') store.setState({ panel: 'results' });
  store.dependencies.triggerHaptic();
  return outcome;
}

function positionShape(state: EditorState, shape: Shape, target: Figure | null): Shape {
  if (shape.vertices.length > 0 || shape.transform.position !== IDENTITY_TRANSFORM.position)
    return shape;
  if (target === null) return centerInView(state, shape);
  return translateShape(
    shape,
    subtractRealPoints(getAnchor(target), getAnchor(resolveFigure(shape))),
  );
}

/** A shape with a new id, in the next style and mode. One with coordinates starts in Free mode. */
export function createNextShape(store: EditorStore, fields: ShapeFields): Shape {
  const { nextMode, nextStyle } = store.getState();
  const isExample = Object.keys(fields.assumedValues ?? {}).length > 0;
  const parametricMode = isExample ? 'parameter' : nextMode;
  return createShape({
    ...fields,
    id: store.dependencies.createId(),
    mode: fields.vertices?.length ? 'free' : parametricMode,
    style: nextStyle,
  });
}

function centerInView(state: EditorState, shape: Shape): Shape {
  const { background, baseScale } = state.drawing;
  const { x, y } = getRectangleCenter(getVisibleArea(state));
  const viewport = getDisplayedViewport(state);
  const viewCenter = toWorldPoint(viewport, { screenX: x, screenY: y });
  const isNearOrigin = getLength(viewCenter) * viewport.pointsPerUnit <= ORIGIN_SNAP_DISTANCE;
  const center = background === 'cartesian' && isNearOrigin ? { x: 0, y: 0 } : viewCenter;
  // A shape that changes the base scale lands on the coarser of the two grids.
  const nextBaseScale =
    getRevealingView(state, resolveFigure(shape).bounds)?.baseScale ?? baseScale;
  return centerShapeAt(shape, center, background, Math.max(baseScale, nextBaseScale));
}

/** Appends `newShapes`, then selects and reveals the last of them. */
function appendShapes(store: EditorStore, label: string, newShapes: readonly Shape[]): EditOutcome {
  const shapes = [...store.getState().drawing.shapes, ...newShapes];
  const shapeId = newShapes[newShapes.length - 1]?.id ?? null;
  const outcome = commitEdit(store, label, { shapes }, createSelection(shapeId));
  if (outcome.status === 'applied') revealSelection(store);
  return outcome;
}

/** Applies a form's values. `changes.vertices` are world coordinates. */
export function editShape(
  store: EditorStore,
  shapeId: string,
  changes: Partial<Shape>,
): EditOutcome {
  const shape = getFigureById(store.getState(), shapeId)?.shape;
  if (shape === undefined) return refuseMissingShape(store);
  const transform = changes.vertices?.length ? IDENTITY_TRANSFORM : shape.transform;
  const editedShape = { ...shape, transform, ...changes, id: shapeId };
  const message = findShapeError(editedShape);
  if (message !== null) return refuseEdit(store, message);
  const outcome = commitShapes(store, 'Edit shape', [adjustToVertexCount(editedShape, shape)]);
  if (outcome.status === 'applied') revealShape(store, shapeId);
  return outcome;
}

/** Drops the names and per-vertex choices that no longer match the number of vertices. */
function adjustToVertexCount(shape: Shape, previousShape: Shape): Shape {
  const vertexCount = resolveFigure(shape).vertices.length;
  if (vertexCount === resolveFigure(previousShape).vertices.length) return shape;
  const vertexNames = shape.vertexNames?.length === vertexCount ? shape.vertexNames : null;
  return { ...shape, vertexNames, overlayVertexIndexes: {} };
}

export function duplicateShape(store: EditorStore, shapeId: string): EditOutcome {
  const state = store.getState();
  const figure = getFigureById(state, shapeId);
  if (figure === null) return refuseMissingShape(store);
  const { background, baseScale } = state.drawing;
  const distance = Math.max(
    baseScale / 2,
    DUPLICATE_OFFSET / getDisplayedViewport(state).pointsPerUnit,
  );
  const offset = getPaperPoint({ x: distance, y: -distance }, background, baseScale);
  const movedShapes = getMovableFigures(state, figure).map(({ shape }) =>
    translateShape(shape, offset),
  );
  return appendCopies(store, 'Duplicate', figure.shape, movedShapes);
}

/** Appends `movedShapes` under new ids, and a region over them when `original` is a region. */
export function appendCopies(
  store: EditorStore,
  label: string,
  original: Shape,
  movedShapes: readonly Shape[],
): EditOutcome {
  const { createId } = store.dependencies;
  const copies = movedShapes.map((shape) => ({ ...shape, id: createId() }));
  const parts = original.parts.flatMap(({ shapeId, operation }) => {
    const copy = copies[movedShapes.findIndex(({ id }) => id === shapeId)];
    return copy ? [{ shapeId: copy.id, operation }] : [];
  });
  const regions = parts.length > 0 ? [{ ...original, id: createId(), parts }] : [];
  return appendShapes(store, label, [...copies, ...regions]);
}

export function deleteShape(store: EditorStore, shapeId: string): EditOutcome {
  const shapes = removeShape(store.getState().drawing.shapes, shapeId);
  return commitEdit(store, 'Delete', { shapes });
}

export function clearShapes(store: EditorStore): EditOutcome {
  return commitEdit(store, 'Clear', { shapes: [] }, { drawPoints: [] });
}

/** Sets the mode of the selected shape, or of the next shape when nothing is selected. */
export function setMode(store: EditorStore, mode: ShapeMode): void {
  const state = store.getState();
  const figure = getSelectedFigure(state);
  if (figure === null) {
    store.setState({ nextMode: mode });
  } else if (mode === 'free' && figure.isExample) {
    refuseEdit(store, EXAMPLE_MESSAGE);
  } else {
    commitShapes(store, 'Change mode', [{ ...figure.shape, mode }], { selectedElement: null });
  }
}

/** A blank `text` restores the derived title. */
export function renameShape(store: EditorStore, shapeId: string, text: string): EditOutcome {
  const shape = getFigureById(store.getState(), shapeId)?.shape;
  if (shape === undefined) return refuseMissingShape(store);
  const label = normalizeTitle(text) || null;
  const message = label === null ? null : getTitleError(label);
  if (message !== null) return refuseEdit(store, message);
  return commitShapes(store, 'Rename', [{ ...shape, label }]);
}

/** A blank or missing name keeps the vertex's default name. */
export function renameVertices(
  store: EditorStore,
  shapeId: string,
  texts: readonly string[],
): EditOutcome {
  const figure = getFigureById(store.getState(), shapeId);
  if (figure === null) return refuseMissingShape(store);
  const names = figure.vertices.map(
    (_, index) => normalizeTitle(texts[index] ?? '') || getDefaultVertexName(index),
  );
  const message = getVertexNamesError(names);
  if (message !== null) return refuseEdit(store, message);
  const isDefault = names.every((name, index) => name === getDefaultVertexName(index));
  const vertexNames = isDefault ? null : names;
  return commitShapes(store, 'Rename vertices', [{ ...figure.shape, vertexNames }]);
}

export function getVertexNamesError(names: readonly string[]): string | null {
  if (names.some((name) => Array.from(name).length > MAX_VERTEX_NAME_LENGTH)) {
    return `A vertex name has at most ${MAX_VERTEX_NAME_LENGTH} characters`;
  }
  return new Set(names).size < names.length ? 'Give each vertex its own name' : null;
}
