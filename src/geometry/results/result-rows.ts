import type { Figure } from '../figures/figure';
import { IdentityCache } from '../figures/identity-cache';
import type { DisplayOptions } from '../model/display-options';
import type { Background } from '../model/drawing';
import {
  getFigureMeasurements,
  listLocalMeasurements,
  toWorldMeasurement,
} from './figure-measurements';
import type { Measurement } from './measurement';
import { createMeasurementRow, createReasonDisplay, type NoteGetter } from './measurement-row';
import { getCenterRows, getEquationRows, getVertexRows } from './position-rows';
import type { ResultRow } from './result-row';
import { getTrigonometryNotes } from './trigonometry-notes';

const SUMMARY_ROW_COUNT = 2;

/** A measurement keeps its row through a drag that does not change it, so it is not typeset again. */
type RowCache = IdentityCache<Measurement, { options: DisplayOptions; row: ResultRow }>;
const summaryRows: RowCache = new IdentityCache();
const collapsedRows: RowCache = new IdentityCache();

/** Every row of the Results panel. A row computes nothing until it is displayed. */
export function getResultRows(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
): readonly ResultRow[] {
  const getNotes = createNoteGetter(figure, options);
  return getFigureMeasurements(figure)
    .map((measurement) => createMeasurementRow(measurement, options, getNotes))
    .concat(getPositionRows(figure, options, background));
}

/**
 * `getResultRows` for a list that shows only the steps of the row `expandedKey`. Each other row keeps
 * its identity while its value does, so its steps can quote coordinates from before a move.
 */
export function getListedRows(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
  expandedKey: string | null,
): readonly ResultRow[] {
  const getNotes = createNoteGetter(figure, options);
  return listLocalMeasurements(figure)
    .map((measurement) =>
      measurement.key === expandedKey
        ? createMeasurementRow(toWorldMeasurement(figure, measurement), options, getNotes)
        : getCachedRow(collapsedRows, measurement, options, getNotes),
    )
    .concat(getPositionRows(figure, options, background));
}

function createNoteGetter(figure: Figure, options: DisplayOptions): NoteGetter {
  return ({ key }) => getTrigonometryNotes(figure, key, options);
}

function getPositionRows(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
): ResultRow[] {
  return getVertexRows(figure, options).concat(
    getCenterRows(figure, options, background),
    getEquationRows(figure, options, background),
  );
}

/**
 * The most important rows that have a value or a warning, or else those that say why none has. The
 * user knows the givens, so they come last. Their steps are in local coordinates.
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
    .map((measurement) => getCachedRow(summaryRows, measurement, options));
  return rows.length < SUMMARY_ROW_COUNT
    ? rows.concat(getVertexRows(figure, options)).slice(0, SUMMARY_ROW_COUNT)
    : rows;
}

function getCachedRow(
  cache: RowCache,
  measurement: Measurement,
  options: DisplayOptions,
  getNotes?: NoteGetter,
): ResultRow {
  const cachedEntry = cache.get(measurement);
  if (cachedEntry?.options === options) return cachedEntry.row;
  const row = createMeasurementRow(measurement, options, getNotes);
  cache.set(measurement, { options, row });
  return row;
}
