import type { Background, Unit } from '../../geometry/model/drawing';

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
