import { SnapIndex } from '../../geometry/editing/snap-index';
import type { SnapContext } from '../../geometry/editing/snapping';
import type { Figure } from '../../geometry/figures/figure';
import { isRegion } from '../../geometry/model/shape';
import type { EditorStore } from './editor-store';
import { getDisplayedViewport, getFigures } from './selectors';

/**
 * Snapping for the current view. `movedFigures` are no targets, nor are regions, whose parts are,
 * nor example figures, whose points are assumed.
 */
export function createSnapContext(
  store: EditorStore,
  movedFigures: readonly Figure[] = [],
): SnapContext {
  const state = store.getState();
  const viewport = getDisplayedViewport(state);
  const isTarget = (figure: Figure): boolean =>
    !isRegion(figure.shape) && !figure.isExample && !movedFigures.includes(figure);
  return {
    background: state.drawing.background,
    baseScale: state.drawing.baseScale,
    pointsPerUnit: viewport.pointsPerUnit,
    index: store.dependencies.isSnapEnabled()
      ? new SnapIndex(getFigures(state).filter(isTarget), viewport)
      : null,
  };
}
