import { formatMathAsSpeech } from '../../geometry/notation/speech';
import type { ReasonDisplay, ValueDisplay } from '../../geometry/results/result-row';

/** The accessible name of a result: "Area, 12 root 5 square centimetres, approximately 26.833". */
export function formatRowAsSpeech(label: string, display: ValueDisplay | ReasonDisplay): string {
  if (display.kind === 'reason') {
    return `${label}, ${display.reason === '—' ? 'not defined' : display.reason}`;
  }
  const details = display.secondary ? [display.secondary, ...display.notes] : display.notes;
  return [
    label,
    formatMathAsSpeech(display.primary, display.unitText),
    ...details.map((node) => formatMathAsSpeech(node)),
  ].join(', ');
}
