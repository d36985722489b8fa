import { clampNumber } from '../../geometry/figures/clamp';

export interface TextSelection {
  readonly start: number;
  readonly end: number;
}

export interface EditableText {
  readonly text: string;
  readonly selection: TextSelection;
}

export type TextCommand =
  | { readonly kind: 'insert'; readonly text: string }
  | { readonly kind: 'moveCaret'; readonly offset: -1 | 1 }
  | { readonly kind: 'parenthesis' | 'mixedNumber' | 'deleteBackward' | 'clear' };

/** A unit or function name is deleted whole, as its key inserted it. */
const TRAILING_WORD_PATTERN = / ?[a-z]+²?$/i;
const TRAILING_UNIT_PATTERN = / [a-z]+$/;
const OPERAND_END_PATTERN = /[^(+\-−×*·÷/√\s]\s*$/;

/** Limits `selection` to `text`. Without a selection, the caret is at the end. */
export function clampSelection(text: string, selection: TextSelection | undefined): TextSelection {
  const { start, end } = selection ?? createCaret(text.length);
  return {
    start: Math.min(start, end, text.length),
    end: Math.min(Math.max(start, end), text.length),
  };
}

export function applyTextCommand(current: EditableText, command: TextCommand): EditableText {
  switch (command.kind) {
    case 'insert':
      return insertText(current, command.text);
    case 'moveCaret':
      return moveCaret(current, command.offset);
    case 'parenthesis':
      return insertParenthesis(current);
    case 'mixedNumber':
      return startMixedNumber(current);
    case 'deleteBackward':
      return deleteBackward(current);
    case 'clear':
      return { text: '', selection: createCaret(0) };
  }
}

export function countOpenParentheses(text: string): number {
  return text.split('(').length - text.split(')').length;
}

function createCaret(index: number): TextSelection {
  return { start: index, end: index };
}

function replaceSelection({ text, selection }: EditableText, replacement: string): EditableText {
  return {
    text: text.slice(0, selection.start) + replacement + text.slice(selection.end),
    selection: createCaret(selection.start + replacement.length),
  };
}

/** A digit after a unit starts the next amount, as in 2 ft 3 in. */
function insertText(current: EditableText, text: string): EditableText {
  const prefix = current.text.slice(0, current.selection.start);
  const isNextAmount = /^\d$/.test(text) && TRAILING_UNIT_PATTERN.test(prefix);
  return replaceSelection(current, isNextAmount ? ` ${text}` : text);
}

function moveCaret({ text, selection }: EditableText, offset: -1 | 1): EditableText {
  const edgeIndex = offset < 0 ? selection.start : selection.end;
  const index = selection.start === selection.end ? edgeIndex + offset : edgeIndex;
  return { text, selection: createCaret(clampNumber(index, 0, text.length)) };
}

/** Wraps a selection, closes an open parenthesis after an operand, and otherwise opens one. */
function insertParenthesis(current: EditableText): EditableText {
  const { text, selection } = current;
  if (selection.start !== selection.end) {
    return replaceSelection(current, `(${text.slice(selection.start, selection.end)})`);
  }
  const prefix = text.slice(0, selection.start);
  const isClosing = countOpenParentheses(prefix) > 0 && OPERAND_END_PATTERN.test(prefix);
  return replaceSelection(current, isClosing ? ')' : '(');
}

/** Inserts the space between a whole number and its fraction. */
function startMixedNumber(current: EditableText): EditableText {
  const { text, selection } = current;
  if (!/\d$/.test(text.slice(0, selection.end))) return current;
  return replaceSelection({ text, selection: createCaret(selection.end) }, ' ');
}

function deleteBackward(current: EditableText): EditableText {
  const { text, selection } = current;
  if (selection.start !== selection.end) return replaceSelection(current, '');
  const tokenLength = TRAILING_WORD_PATTERN.exec(text.slice(0, selection.start))?.[0].length ?? 1;
  const start = Math.max(0, selection.start - tokenLength);
  return replaceSelection({ text, selection: { start, end: selection.end } }, '');
}
