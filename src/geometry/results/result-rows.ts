import type { Figure } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import type { DisplayOptions } from '../model/display-options';
import type { Background } from '../model/drawing';
import type { MathNode } from '../notation/math-node';
import { getFigureMeasurements } from './figure-measurements';
import type { Measurement } from './measurement';
import { createMeasurementRow, createReasonDisplay } from './measurement-row';
import { getCenterRows, getEquationRows, getVertexRows } from './position-rows';
import type { ResultRow } from './result-row';
import { getTrigonometryNotes } from './trigonometry-notes';

const SUMMARY_ROW_COUNT = 2;

/** A measurement keeps its row while its shape moves, so the summary is not typeset again. */
const summaryRows = new IdentityCache<Measurement, { options: DisplayOptions; row: ResultRow }>();

/** Every row of the Results panel. A row computes nothing until it is displayed. */
export function getResultRows(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
): readonly ResultRow[] {
  const getNotes = ({ key }: Measurement): MathNode[] => getTrigonometryNotes(figure, key, options);
  return getFigureMeasurements(figure)
    .map((measurement) => createMeasurementRow(measurement, options, getNotes))
    .concat(
      getVertexRows(figure, options),
      getCenterRows(figure, options, background),
      getEquationRows(figure, options, background),
    );
}

/**
 * The most important rows that have a value or a warning, or else those that say why none has. The
 * user knows the givens, so they come last.
 */
export function getSummaryRows(figure: Figure, options: DisplayOptions): readonly ResultRow[] {
  const measurements = figure.localGeometry.getSummaryMeasurements?.() ?? figure.getMeasurements();
  const summary: Measurement[] = [];
  for (const isGiven of [false, true]) {
    for (const measurement of measurements) {
      if (summary.length === SUMMARY_ROW_COUNT) break;
      if (measurement.isGiven !== isGiven) continue;
      const { result } = measurement;
      if (result.status === 'known' || createReasonDisplay(result.reason).isWarning) {
        summary.push(measurement);
      }
    }
  }
  const rows = (summary.length > 0 ? summary : measurements)
    .slice(0, SUMMARY_ROW_COUNT)
    .map((measurement) => getSummaryRow(measurement, options));
  return rows.length < SUMMARY_ROW_COUNT
    ? rows.concat(getVertexRows(figure, options)).slice(0, SUMMARY_ROW_COUNT)
    : rows;
}

function getSummaryRow(measurement: Measurement, options: DisplayOptions): ResultRow {
  const cachedEntry = summaryRows.get(measurement);
  if (cachedEntry?.options === options) return cachedEntry.row;
  const row = createMeasurementRow(measurement, options);
  summaryRows.set(measurement, { options, row });
  return row;
}
