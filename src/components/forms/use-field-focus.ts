import { useState } from 'react';

import type { TextSelection } from '../../store/forms/text-editing';

const WHOLE_TEXT: TextSelection = { start: 0, end: Infinity };

interface FocusState {
  /** The field that the keypad types into. */
  readonly name: string;
  /** The same field while its text has changed since it received the focus; otherwise null. */
  readonly typingName: string | null;
  /** By field name. They outlive the fields, which a virtualized list can unmount. */
  readonly selections: Readonly<Record<string, TextSelection>>;
}

export interface FieldFocus extends FocusState {
  /** Records that the user focused the field. */
  readonly setFocusedName: (name: string) => void;
  /** Focuses the field and selects its text, so that typing replaces it. */
  readonly moveFocus: (name: string) => void;
  readonly setSelection: (name: string, selection: TextSelection) => void;
  readonly startTyping: (name: string) => void;
}

/** Tracks the focused field of a form and the caret of each field. */
export function useFieldFocus(initialName: string): FieldFocus {
  const [state, setState] = useState<FocusState>({
    name: initialName,
    typingName: null,
    selections: { [initialName]: WHOLE_TEXT },
  });
  function moveFocus(name: string): void {
    setState(({ selections }) => ({
      name,
      typingName: null,
      selections: { ...selections, [name]: WHOLE_TEXT },
    }));
  }
  return {
    ...state,
    moveFocus,
    setFocusedName: (name) =>
      setState((current) =>
        current.name === name ? current : { ...current, name, typingName: null },
      ),
    setSelection: (name, selection) =>
      setState((current) => ({
        ...current,
        selections: { ...current.selections, [name]: selection },
      })),
    startTyping: (name) => setState((current) => ({ ...current, name, typingName: name })),
  };
}

/** Focuses the entry of `names` after the focused one, wrapping at the end. */
export function focusNextField(focus: FieldFocus, names: readonly string[]): void {
  focus.moveFocus(names[(names.indexOf(focus.name) + 1) % names.length] ?? focus.name);
}
