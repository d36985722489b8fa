import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Figure } from '../../geometry/figures/figure';
import type { DisplayOptions } from '../../geometry/model/display-options';
import type { EditorState } from '../../store/editor/editor-state';
import type { EditorStore } from '../../store/editor/editor-store';
import { getSelectedFigure, getCommittedFigure } from '../../store/editor/selectors';
import { usePreferences, useServices } from '../shell/app-context';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (store === null) throw new Error('useEditorStore requires an EditorContext provider.');
  return store;
}

/** `selector` must return the same identity for the same state. */
export function useEditor<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), selector);
}

/** The selected figure. It changes on every frame of a drag. */
export function useSelectedFigure(): Figure | null {
  return useEditor(getSelectedFigure);
}

/** The selected figure as last committed. It does not change during a drag. */
export function useCommittedFigure(): Figure | null {
  return useEditor(getCommittedFigure);
}

export function useDisplayOptions(): DisplayOptions {
  const { decimalSeparator } = useServices();
  const numberFormat = usePreferences((preferences) => preferences.numberFormat);
  const precision = usePreferences((preferences) => preferences.precision);
  const showRadians = usePreferences((preferences) => preferences.showRadians);
  const unit = useEditor((state) => state.drawing.unit);
  const piValue = useEditor((state) => state.drawing.piValue);
  return useMemo(
    () => ({ numberFormat, precision, decimalSeparator, showRadians, unit, piValue }),
    [numberFormat, precision, decimalSeparator, showRadians, unit, piValue],
  );
}
