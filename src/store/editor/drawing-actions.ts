import { scaleShape } from '../../geometry/editing/shape-transforms';
import type { Real } from '../../geometry/exact/real';
import { REAL_ORIGIN } from '../../geometry/figures/real-vector';
import { getUnitFactor } from '../../geometry/input/units';
import type { Background, LabelVisibility, PiValue, Unit } from '../../geometry/model/drawing';
import { isRegion } from '../../geometry/model/shape';
import type { Shape } from '../../geometry/model/shape';
import { getShapeParameters } from '../../geometry/shapes/definitions';
import { getTitleError, normalizeTitle } from '../persistence/title';
import type { EditorStore } from './editor-store';
import { APPLIED, commitEdit, refuseEdit } from './history';
import type { EditOutcome } from './history';
import { revealAllShapes } from './view-actions';

/** The title is not part of the history. */
export function renameDrawing(store: EditorStore, text: string): EditOutcome {
  const message = getTitleError(text);
  if (message !== null) return refuseEdit(store, message);
  store.setState({ drawing: { ...store.getState().drawing, title: normalizeTitle(text) } });
  return APPLIED;
}

export function setBackground(store: EditorStore, background: Background): EditOutcome {
  return commitEdit(store, 'Change paper', { background });
}

export function setPiValue(store: EditorStore, piValue: PiValue): EditOutcome {
  return commitEdit(store, 'Change π', { piValue });
}

export function setLabelVisibility(
  store: EditorStore,
  labelVisibility: LabelVisibility,
): EditOutcome {
  return commitEdit(store, 'Change labels', { labelVisibility });
}

/** `convert` keeps every length's size and changes its number; `keep` does the opposite. */
export function setUnit(store: EditorStore, unit: Unit, numbers: 'convert' | 'keep'): EditOutcome {
  const { drawing } = store.getState();
  if (unit === drawing.unit) return APPLIED;
  if (numbers === 'keep' || unit === 'none' || drawing.unit === 'none') {
    return commitEdit(store, 'Change unit', {
      unit,
      shapes: drawing.shapes.map(dropConvertedLengths),
    });
  }
  const factor = getUnitFactor(drawing.unit, unit, 'length');
  const shapes = drawing.shapes.map((shape) => convertShape(shape, factor));
  const outcome = commitEdit(store, 'Change unit', { unit, shapes }, { drawPoints: [] });
  if (outcome.status === 'applied') revealAllShapes(store);
  return outcome;
}

function convertShape(shape: Shape, factor: Real): Shape {
  if (isRegion(shape)) return shape;
  return scaleShape(shape, factor, REAL_ORIGIN);
}

/** "15 mm" no longer explains a stored 1.5 once the unit is not centimetres. */
function dropConvertedLengths(shape: Shape): Shape {
  const quantities = getShapeParameters(shape.type)?.quantities ?? [];
  const entries = Object.entries(shape.convertedInputs);
  const angleEntries = entries.filter(([key]) =>
    quantities.some((quantity) => quantity.key === key && quantity.dimension === 'angle'),
  );
  if (angleEntries.length === entries.length) return shape;
  return { ...shape, convertedInputs: Object.fromEntries(angleEntries) };
}
