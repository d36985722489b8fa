import { createContext, use } from 'react';
import type { FieldContent } from '../../store/forms/field-preview';
import type { TextSelection } from '../../store/forms/text-editing';
import type { FieldFocus } from './use-field-focus';

export interface MathFieldState extends FieldContent {
  /** Unique within the form. */
  readonly name: string;
  /** The accessible name, and the visible one unless `shortLabel` is set. */
  readonly label: string;
}

interface MathForm {
  readonly focus: FieldFocus;
  /** `selection` is null when the input itself made the change and moved its caret. */
  readonly changeText: (name: string, text: string, selection: TextSelection | null) => void;
  readonly moveToNextField: () => void;
}

export const MathFormContext = createContext<MathForm | null>(null);

export function useMathForm(): MathForm {
  const form = use(MathFormContext);
  if (form === null) throw new Error('useMathForm requires a KeypadSheet ancestor.');
  return form;
}
