import { closePanel, selectElement } from '../../store/editor/selection-actions';
import { isToolPanelOpen } from '../../store/editor/selectors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { useBackAction } from '../ui/use-back-action';

/** Makes Android's back action close the open tool or element bar before it leaves the screen. */
export function useEditorBackAction(): void {
  const store = useEditorStore();
  const isToolOpen = useEditor(isToolPanelOpen);
  const hasSelectedElement = useEditor((state) => state.selectedElement !== null);
  useBackAction(
    () => (isToolOpen ? closePanel(store) : selectElement(store, null)),
    isToolOpen || hasSelectedElement,
  );
}
