import type { Figure } from '../figures/figure';
import { getFigureTitle } from '../figures/figure-title';
import type { DisplayOptions } from '../model/display-options';
import type { Background } from '../model/drawing';
import { formatMathAsText } from '../notation/plain-text';
import type { Step } from './measurement';
import type { ResultRow, ValueDisplay } from './result-row';
import { getResultRows } from './result-rows';

const INDENT = '  ';

/** The value alone, as in "6√3 cm²", or the reason why there is none. */
export function formatRowValueAsText(row: ResultRow): string {
  const display = row.getDisplay();
  if (display.kind === 'reason') return display.reason;
  return appendUnitText(formatMathAsText(display.primary), display);
}

/** The label and both number forms, exact first, as in "Area = 6√3 ≈ 10.392 cm²". */
export function formatRowAsText(row: ResultRow): string {
  const display = row.getDisplay();
  if (display.kind === 'reason') return `${row.label}: ${display.reason}`;
  if (!display.chain) return `${row.label}: ${formatRowValueAsText(row)}`;
  return appendUnitText(`${row.label} ${formatMathAsText(display.chain)}`, display);
}

/** The title, the givens, and every result with its steps. A step is written out only once. */
export function formatWorkedSolution(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
): string {
  const rows = getResultRows(figure, options, background);
  const givenLines = rows.filter((row) => row.isGiven).map((row) => INDENT + formatRowAsText(row));
  const writtenEquations = new Set<string>();
  const paragraphs = [
    [getFigureTitle(figure)],
    ...(givenLines.length > 0 ? [['Given', ...givenLines]] : []),
    ...rows.filter((row) => !row.isGiven).map((row) => formatResult(row, writtenEquations)),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

function formatResult(row: ResultRow, writtenEquations: Set<string>): string[] {
  const display = row.getDisplay();
  if (display.kind === 'reason') return [formatRowAsText(row)];
  const details = [
    ...formatSteps(display.getSteps(), writtenEquations),
    ...display.notes.map(formatMathAsText),
  ];
  return [formatRowAsText(row), ...details.map((line) => INDENT + line)];
}

function formatSteps(steps: readonly Step[], writtenEquations: Set<string>): string[] {
  return steps.flatMap(({ title, equation, getSubsteps }) => {
    const equationText = formatMathAsText(equation);
    if (writtenEquations.has(equationText)) return [];
    writtenEquations.add(equationText);
    const substepLines = formatSteps(getSubsteps?.() ?? [], writtenEquations).map(
      (line) => INDENT + line,
    );
    return [`${title}: ${equationText}`, ...substepLines];
  });
}

function appendUnitText(text: string, { unitText }: ValueDisplay): string {
  return unitText === '' ? text : `${text} ${unitText}`;
}
