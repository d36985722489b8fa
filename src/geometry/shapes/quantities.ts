import type { Quantity, ValueRange } from '../formulas/shape-parameters';

export const PERIMETER = defineLength('perimeter', 'Perimeter', 'P');
export const AREA: Quantity = {
  key: 'area',
  label: 'Area',
  symbol: 'Area',
  dimension: 'area',
  isPrimary: false,
};

export function defineLength(key: string, label: string, symbol: string): Quantity {
  return { key, label, symbol, dimension: 'length', isPrimary: false };
}

export function defineAngle(
  key: string,
  label: string,
  symbol: string,
  range?: ValueRange,
): Quantity {
  return { key, label, symbol, dimension: 'angle', isPrimary: false, range };
}

export function markPrimary(...quantities: readonly Quantity[]): Quantity[] {
  return quantities.map((quantity) => ({ ...quantity, isPrimary: true }));
}
