import type { ReactElement } from 'react';

import { closePanel } from '../../store/editor/selection-actions';
import { getFigures } from '../../store/editor/selectors';
import { revealShape } from '../../store/editor/view-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { ListSheet } from '../ui/list-sheet';
import { ShapeRow } from './shape-row';

/** Lists every shape, so that any of them can be selected without touching the canvas. */
export function ShapesSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const store = useEditorStore();
  const figures = useEditor(getFigures);
  const selectedShapeId = useEditor((state) => state.selectedShapeId);

  function pickShape(shapeId: string): void {
    const { panel } = store.getState();
    onClose();
    if (panel === 'draw' || panel === 'combine') closePanel(store);
    revealShape(store, shapeId);
  }

  return (
    <ListSheet
      title="Shapes"
      items={figures}
      getKey={(figure) => figure.shape.id}
      renderRow={(figure) => (
        <ShapeRow
          figure={figure}
          isSelected={figure.shape.id === selectedShapeId}
          onPress={() => pickShape(figure.shape.id)}
        />
      )}
      emptyMessage="No shapes yet. The ones you add or draw are listed here."
      onClose={onClose}
    />
  );
}
