import { layoutMath } from '../../geometry/notation/layout';
import { appendUnit } from '../../geometry/notation/math-builders';
import type { ResultRow } from '../../geometry/results/result-row';
import type { MeasureText } from '../../geometry/scene/text-metrics';

export const VALUE_FONT_SIZE = 26;
export const MIN_VALUE_FONT_SIZE = 16;
export const DETAIL_STYLE = { fontSize: 13, font: 'sans', color: 'textMuted' } as const;

/** Fits a label and a short value. */
const MIN_CELL_WIDTH = 76;
/** Fits a warning in three lines. */
const WARNING_WIDTH = 164;

/** The width that shows the result of `row` without line breaks, at the default font scale. */
export function measureCell(row: ResultRow, measureText: MeasureText): number {
  const display = row.getDisplay();
  if (display.kind === 'reason') return display.isWarning ? WARNING_WIDTH : MIN_CELL_WIDTH;
  const value = appendUnit(display.primary, display.unitText);
  const valueBox = layoutMath(value, { fontSize: MIN_VALUE_FONT_SIZE, measureText });
  const detailStyle = { ...DETAIL_STYLE, measureText };
  const detailWidth = display.secondary ? layoutMath(display.secondary, detailStyle).width : 0;
  return Math.max(valueBox.width, detailWidth) + 8;
}

/** Halves `totalWidth`, unless one cell requires more and the other requires less. */
export function splitWidth(
  totalWidth: number,
  firstWidth: number,
  secondWidth: number,
): [number, number] {
  const half = totalWidth / 2;
  const narrowWidth = Math.min(
    half,
    Math.max(
      totalWidth - Math.max(firstWidth, secondWidth),
      Math.min(firstWidth, secondWidth),
      MIN_CELL_WIDTH,
    ),
  );
  const wideWidth = totalWidth - narrowWidth;
  return firstWidth < secondWidth ? [narrowWidth, wideWidth] : [wideWidth, narrowWidth];
}
