import type { DecimalSeparator } from '../../geometry/model/display-options';
import type { Background, Unit, PiValue } from '../../geometry/model/drawing';

export const BACKGROUND_LABELS: Readonly<Record<Background, string>> = {
  plain: 'Plain',
  grid: 'Grid',
  dot: 'Dot',
  isometric: 'Isometric',
  cartesian: 'Cartesian',
};

export const UNIT_LABELS: Readonly<Record<Unit, string>> = {
  none: 'No unit',
  mm: 'Millimetres',
  cm: 'Centimetres',
  m: 'Metres',
  km: 'Kilometres',
  in: 'Inches',
  ft: 'Feet',
  yd: 'Yards',
};

export function formatPiValue(piValue: PiValue, separator: DecimalSeparator): string {
  return piValue === 'pi' ? 'π' : piValue.replace('.', separator);
}
