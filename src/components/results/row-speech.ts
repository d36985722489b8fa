import { formatMathAsSpeech } from '../../geometry/notation/speech';
import {
  listDetails,
  type ReasonDisplay,
  type ValueDisplay,
} from '../../geometry/results/result-row';

/** The accessible name of a result: "Area, 12 root 5 square centimetres, approximately 26.833". */
export function formatRowAsSpeech(label: string, display: ValueDisplay | ReasonDisplay): string {
  if (display.kind === 'reason') {
    return `${label}, ${display.reason === '—' ? 'not defined' : display.reason}`;
  }
  return [
    label,
    formatMathAsSpeech(display.primary, display.unitText),
    ...listDetails(display).map((node) => formatMathAsSpeech(node)),
  ].join(', ');
}
