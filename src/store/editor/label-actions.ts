import { getDefaultVertexName } from '../../geometry/figures/vertex-names';
import type { LabelOverride } from '../../geometry/model/shape';
import { getVertexNamesError, getOptionalTextError } from '../forms/name-rules';
import { normalizeTitle } from '../persistence/title';
import type { EditorStore } from './editor-store';
import {
  commitSelectedShape,
  commitShapes,
  refuseEdit,
  refuseMissingShape,
  type EditOutcome,
} from './history';
import { omitUndefined } from './omit-undefined';
import { getFigureById } from './selectors';

/** A blank `text` restores the derived title. */
export function renameShape(store: EditorStore, shapeId: string, text: string): EditOutcome {
  const shape = getFigureById(store.getState(), shapeId)?.shape;
  if (shape === undefined) return refuseMissingShape(store);
  const message = getOptionalTextError(text);
  if (message !== null) return refuseEdit(store, message);
  return commitShapes(store, 'Rename', [{ ...shape, label: normalizeTitle(text) || null }]);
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

/** Merges `changes` into the label's override. An undefined field or blank text resets that field. */
export function setLabelOverride(
  store: EditorStore,
  key: string,
  changes: LabelOverride,
): EditOutcome {
  const message = getOptionalTextError(changes.text ?? '');
  if (message !== null) return refuseEdit(store, message);
  return commitSelectedShape(store, 'Edit label', (shape) => {
    const { offset, isHidden, text = '' } = { ...shape.labelOverrides[key], ...changes };
    const override: LabelOverride = {
      ...(offset && { offset }),
      ...(isHidden && { isHidden }),
      ...(text.trim() !== '' && { text: normalizeTitle(text) }),
    };
    const isEmpty = Object.keys(override).length === 0;
    const overrides = { ...shape.labelOverrides, [key]: isEmpty ? undefined : override };
    return { ...shape, labelOverrides: omitUndefined(overrides) };
  });
}

export function resetLabels(store: EditorStore): EditOutcome {
  return commitSelectedShape(store, 'Reset labels', (shape) => ({ ...shape, labelOverrides: {} }));
}
