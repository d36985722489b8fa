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
  /**
   * The selection that the focused input has to adopt. It is null while the input manages its own,
   * because a controlled selection races with the events of a hardware keyboard.
   */
  readonly requestedSelection: TextSelection | null;
}

export interface FieldFocus extends FocusState {
  /** Focuses the field with `selection`. By default typing then replaces its text. */
  readonly moveFocus: (name: string, selection?: TextSelection) => void;
  /** Records that the text of the field changed, and moves the caret to `selection` if given. */
  readonly recordEdit: (name: string, selection: TextSelection | null) => void;
  readonly recordFocus: (name: string) => void;
  readonly recordSelection: (name: string, selection: TextSelection) => void;
}

/** Tracks the focused field of a form and the caret of each field. */
export function useFieldFocus(initialName: string): FieldFocus {
  const [state, setState] = useState<FocusState>({
    name: initialName,
    typingName: null,
    selections: { [initialName]: WHOLE_TEXT },
    requestedSelection: WHOLE_TEXT,
  });
  function updateFocus(
    name: string,
    typingName: string | null,
    requestedSelection: TextSelection | null,
  ): void {
    setState(({ selections }) => ({
      name,
      typingName,
      requestedSelection,
      selections: requestedSelection ? { ...selections, [name]: requestedSelection } : selections,
    }));
  }
  return {
    ...state,
    moveFocus: (name, selection = WHOLE_TEXT) => updateFocus(name, null, selection),
    recordEdit: (name, selection) => updateFocus(name, name, selection),
    recordFocus: (name) =>
      setState((current) =>
        current.name === name
          ? current
          : { ...current, name, typingName: null, requestedSelection: null },
      ),
    recordSelection: (name, selection) =>
      setState((current) => ({
        ...current,
        selections: { ...current.selections, [name]: selection },
        requestedSelection: current.name === name ? null : current.requestedSelection,
      })),
  };
}

/** Focuses the entry of `names` after the focused one, wrapping at the end. */
export function focusNextField(focus: FieldFocus, names: readonly string[]): void {
  focus.moveFocus(names[(names.indexOf(focus.name) + 1) % names.length] ?? focus.name);
}
