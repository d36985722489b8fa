import type { Figure } from '../../geometry/figures/figure';
import { findFigure } from '../../geometry/figures/resolve-figures';
import { useEditor } from '../canvas/editor-context';

/** The selected figure as last committed. It does not change during a drag. */
export function useCommittedFigure(): Figure | null {
  return useEditor(({ drawing, selectedShapeId }) =>
    selectedShapeId === null ? null : findFigure(drawing.shapes, selectedShapeId),
  );
}
