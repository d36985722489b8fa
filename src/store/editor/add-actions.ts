import type { ShapeFields } from '../../geometry/editing/setups';
import { centerShapeAt } from '../../geometry/editing/shape-centering';
import { translateShape } from '../../geometry/editing/shape-transforms';
import { getGridPoint } from '../../geometry/editing/snapping';
import { getAnchor } from '../../geometry/editing/typed-transform';
import type { Figure } from '../../geometry/figures/figure';
import { subtractRealPoints } from '../../geometry/figures/real-vector';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { getLength } from '../../geometry/figures/vector';
import { findUnusedVertexNames, getVertexName } from '../../geometry/figures/vertex-names';
import { IDENTITY_TRANSFORM, createShape, type Shape } from '../../geometry/model/shape';
import { getPartRejectionReason } from '../../geometry/regions/region-support';
import { getRectangleCenter } from '../../geometry/scene/rectangle';
import { toWorldPoint } from '../../geometry/scene/viewport';
import { addRegionPart, getFirstPart } from './combine-actions';
import { findShapeError } from './drawing-limits';
import { createSelection, type EditorState } from './editor-state';
import type { EditorStore } from './editor-store';
import { commitEdit, refuseEdit, refuseMissingShape, type EditOutcome } from './history';
import {
  getDisplayedViewport,
  getFigureById,
  getFigures,
  getMovableFigures,
  getVisibleArea,
} from './selectors';
import { getRevealingView, resetViewForFirstShape, revealSelection } from './view-actions';

/** A duplicate appears this many points right of and below its original. */
const DUPLICATE_OFFSET = 32;

/** With axes, a new shape is centred on the origin if that is this close to the view's centre. */
const ORIGIN_SNAP_DISTANCE = 80;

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
  const isPart = state.panel === 'combine' && getPartRejectionReason(resolveFigure(shape)) === null;
  const positionedShape = positionShape(state, shape, isPart ? getFirstPart(state) : null);
  const outcome = isPart
    ? addRegionPart(store, resolveFigure(positionedShape), [positionedShape])
    : appendShapes(store, 'Add shape', [positionedShape]);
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
    vertexNames: fields.vertexNames ?? getNextVertexNames(store.getState(), fields),
    mode: fields.vertices?.length ? 'free' : parametricMode,
    style: nextStyle,
  });
}

/**
 * Names that the drawing does not use yet, for a point, a line segment or a drawn polygon. Null
 * keeps the default names, which any other shape's form has shown.
 */
function getNextVertexNames(state: EditorState, { vertices = [] }: ShapeFields): string[] | null {
  const isRenamed = vertices.length > 0 && (vertices.length <= 2 || state.panel === 'draw');
  if (!isRenamed) return null;
  const usedNames = getFigures(state).flatMap(({ shape, localGeometry }) =>
    localGeometry.vertices.map((_, index) => getVertexName(shape, index)),
  );
  return usedNames.length === 0 ? null : findUnusedVertexNames(usedNames, vertices.length);
}

function centerInView(state: EditorState, shape: Shape): Shape {
  const { background, baseScale } = state.drawing;
  const { x, y } = getRectangleCenter(getVisibleArea(state));
  const viewport = getDisplayedViewport(state);
  const viewCenter = toWorldPoint(viewport, { screenX: x, screenY: y });
  const isNearOrigin = getLength(viewCenter) * viewport.pointsPerUnit <= ORIGIN_SNAP_DISTANCE;
  const center = background === 'cartesian' && isNearOrigin ? { x: 0, y: 0 } : viewCenter;
  // A shape that changes the base scale snaps to the coarser of the two grids.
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

export function duplicateShape(store: EditorStore, shapeId: string): EditOutcome {
  const state = store.getState();
  const figure = getFigureById(state, shapeId);
  if (figure === null) return refuseMissingShape(store);
  const { background, baseScale } = state.drawing;
  const distance = Math.max(
    baseScale / 2,
    DUPLICATE_OFFSET / getDisplayedViewport(state).pointsPerUnit,
  );
  const offset = getGridPoint({ x: distance, y: -distance }, background, baseScale);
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
