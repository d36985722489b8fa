import type { PiValue, Unit } from './drawing';

export const NUMBER_FORMATS = ['decimal', 'fraction'] as const;
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

export type DecimalSeparator = '.' | ',';

/** Everything that changes how a value is displayed without changing the figure. */
export interface DisplayOptions {
  readonly numberFormat: NumberFormat;
  /** Decimal places, 0 to `MAX_PRECISION`. */
  readonly precision: number;
  readonly decimalSeparator: DecimalSeparator;
  readonly showRadians: boolean;
  readonly unit: Unit;
  readonly piValue: PiValue;
}

export const DEFAULT_DISPLAY_OPTIONS: DisplayOptions = {
  numberFormat: 'decimal',
  precision: 3,
  decimalSeparator: '.',
  showRadians: false,
  unit: 'none',
  piValue: 'pi',
};
