import { findPickablePoint } from '../../geometry/coordinates/pickable-points';
import type { RealPoint, Vertex } from '../../geometry/figures/figure';
import { memoizeByIdentity } from '../../geometry/figures/memoize';
import { parseStoredPoint } from '../../geometry/figures/real-vector';
import type { StoredPoint } from '../../geometry/model/shape';
import type { EditorState, CoordinatePick, PickIndex } from './editor-state';
import type { EditorStore } from './editor-store';
import { getDraftFigures, getFigures } from './selectors';
import { updateViewShift } from './view-actions';

const resolveTypedPoint = memoizeByIdentity((point: StoredPoint): Vertex => ({
  name: '',
  position: parseStoredPoint(point),
}));

/** Fills the active slot, then activates the other one. A typed point is brought on screen. */
export function setCoordinatePick(store: EditorStore, pick: CoordinatePick): void {
  const { coordinatePicks, activePickIndex } = store.getState();
  store.setState(
    activePickIndex === 0
      ? { coordinatePicks: [pick, coordinatePicks[1]], activePickIndex: 1 }
      : { coordinatePicks: [coordinatePicks[0], pick], activePickIndex: 0 },
  );
  if (pick.kind === 'typed') updateViewShift(store);
}

export function setActivePickIndex(store: EditorStore, activePickIndex: PickIndex): void {
  store.setState({ activePickIndex });
}

export function clearCoordinatePicks(store: EditorStore): void {
  store.setState({ coordinatePicks: [null, null], activePickIndex: 0 });
}

/**
 * The picked point where it is now, a drag included, or null when its shape is gone. A typed point
 * has an empty name. The result keeps its identity while the point is unchanged.
 */
export function resolveCoordinatePick(state: EditorState, index: PickIndex): Vertex | null {
  const pick = state.coordinatePicks[index];
  if (pick === null) return null;
  if (pick.kind === 'typed') return resolveTypedPoint(pick.point);
  return (
    findPickablePoint(getDraftFigures(state), pick.pointId) ??
    findPickablePoint(getFigures(state), pick.pointId)
  );
}

/** The positions of the filled slots, in slot order. */
export function getPickedPositions(state: EditorState): RealPoint[] {
  const picks = [resolveCoordinatePick(state, 0), resolveCoordinatePick(state, 1)];
  return picks.flatMap((pick) => pick?.position ?? []);
}
