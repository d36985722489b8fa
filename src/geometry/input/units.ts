import { Real } from '../exact/real';
import type { Unit } from '../model/drawing';
import type { Dimension } from '../results/measurement';

export type LengthUnit = Exclude<Unit, 'none'>;

const MICROMETERS_PER_UNIT: Readonly<Record<LengthUnit, number>> = {
  mm: 1000,
  cm: 10_000,
  m: 1_000_000,
  km: 1_000_000_000,
  in: 25_400,
  ft: 304_800,
  yd: 914_400,
};

/** The exact factor that converts a value. It is 1 when either unit is 'none'. */
export function getUnitFactor(from: Unit, to: Unit, dimension: Dimension): Real {
  if (from === 'none' || to === 'none') return Real.ONE;
  const factor = Real.fromRatio(MICROMETERS_PER_UNIT[from], MICROMETERS_PER_UNIT[to]);
  if (dimension === 'area') return factor.square();
  return dimension === 'length' ? factor : Real.ONE;
}

/** "cm" for a length, "cm²" for an area, and an empty string otherwise. */
export function getUnitText(unit: Unit, dimension: Dimension): string {
  if (unit === 'none') return '';
  if (dimension === 'area') return `${unit}²`;
  return dimension === 'length' ? unit : '';
}
