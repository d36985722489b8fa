import {
  applyTypedTransform,
  getAnchor,
  getTransformError,
  type TypedTransform,
} from '../../geometry/editing/typed-transform';
import type { Figure } from '../../geometry/figures/figure';
import type { Shape } from '../../geometry/model/shape';
import { appendCopies } from './add-actions';
import type { EditorStore } from './editor-store';
import { commitShapes, refuseEdit, refuseMissingShape, type EditOutcome } from './history';
import { getFigureById, getMovableFigures, getSelectedFigure } from './selectors';
import { revealFigures, revealShape } from './view-actions';

/** A region is transformed through its parts. With `keepOriginal`, the image is named A′B′C′. */
export function transformShape(
  store: EditorStore,
  shapeId: string,
  transform: TypedTransform,
  { keepOriginal }: { readonly keepOriginal: boolean },
): EditOutcome {
  const state = store.getState();
  const figure = getFigureById(state, shapeId);
  if (figure === null) return refuseMissingShape(store);
  const message = getTransformError(transform);
  if (message !== null) return refuseEdit(store, message);
  const anchor = getAnchor(figure);
  const images = getMovableFigures(state, figure).map((original) => {
    const image = applyTypedTransform(original, transform, anchor);
    if (!keepOriginal) return image;
    return { ...image, vertexNames: createImageNames(original, state.drawing.shapes) };
  });
  if (!keepOriginal) {
    const outcome = commitShapes(store, 'Transform', images);
    if (outcome.status === 'applied') revealShape(store, shapeId);
    return outcome;
  }
  const outcome = appendCopies(store, 'Transform', figure.shape, images);
  const image = getSelectedFigure(store.getState());
  if (outcome.status === 'applied' && image) revealFigures(store, [figure, image]);
  return outcome;
}

/** Adds a prime to each name, or as many as make the first name new to the drawing. */
function createImageNames(original: Figure, shapes: readonly Shape[]): string[] | null {
  const usedNames = new Set(shapes.map(({ vertexNames }) => vertexNames?.[0]));
  let names = original.vertices.map(({ name }) => name);
  if (names.length === 0) return null;
  do {
    names = names.map((name) => `${name}′`.replace('′′', '″'));
  } while (usedNames.has(names[0]));
  return names;
}
