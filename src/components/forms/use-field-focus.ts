import { useState } from 'react';

import type { TextSelection } from '../../store/forms/text-editing';

const WHOLE_TEXT: TextSelection = { start: 0, end: Infinity };
/**
 * A native input reports selections that the user did not make: Android echoes each request, even
 * after later key presses, and iOS moves the caret on focus. They arrive within this time.
 */
export const SELECTION_ECHO_DURATION_MS = 500;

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
  /** When `requestedSelection` was set, in milliseconds since the epoch. */
  readonly requestTime: number;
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
  const [state, setState] = useState<FocusState>(() => ({
    name: initialName,
    typingName: null,
    selections: { [initialName]: WHOLE_TEXT },
    requestedSelection: WHOLE_TEXT,
    requestTime: Date.now(),
  }));
  function updateFocus(
    name: string,
    typingName: string | null,
    requestedSelection: TextSelection | null,
  ): void {
    const requestTime = Date.now();
    setState(({ selections }) => ({
      name,
      typingName,
      requestedSelection,
      requestTime,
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
    recordSelection: (name, selection) => {
      const eventTime = Date.now();
      setState((current) => applySelectionEvent(current, name, selection, eventTime));
    },
  };
}

function applySelectionEvent(
  state: FocusState,
  name: string,
  selection: TextSelection,
  eventTime: number,
): FocusState {
  const selections = { ...state.selections, [name]: selection };
  if (name !== state.name || state.requestedSelection === null) return { ...state, selections };
  const isEcho = eventTime - state.requestTime < SELECTION_ECHO_DURATION_MS;
  return isEcho ? state : { ...state, selections, requestedSelection: null };
}

/** Focuses the entry of `names` after the focused one, wrapping at the end. */
export function focusNextField(focus: FieldFocus, names: readonly string[]): void {
  focus.moveFocus(names[(names.indexOf(focus.name) + 1) % names.length] ?? focus.name);
}
