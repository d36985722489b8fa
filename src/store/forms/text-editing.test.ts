import { applyTextCommand, clampSelection } from './text-editing';
import type { TextCommand } from './text-editing';

/** Applies `command` to text in which "|" marks the caret, or two of them a selection. */
function editMarkedText(markedText: string, command: TextCommand): string {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  const current = { text: markedText.replaceAll('|', ''), selection: { start, end } };
  const { text, selection } = applyTextCommand(current, command);
  return `${text.slice(0, selection.start)}|${text.slice(selection.end)}`;
}

test.each<[string, string, TextCommand, string]>([
  ['inserts at the caret', '1|3', { kind: 'insert', text: '2' }, '12|3'],
  ['separates a digit from a unit', '2 ft|', { kind: 'insert', text: '3' }, '2 ft 3|'],
  ['replaces a selection', '1|23|4', { kind: 'insert', text: 'π' }, '1π|4'],
  ['deletes the character before the caret', '12|3', { kind: 'deleteBackward' }, '1|3'],
  ['deletes a selection', '1|23|4', { kind: 'deleteBackward' }, '1|4'],
  ['deletes a unit whole', '15 cm²|', { kind: 'deleteBackward' }, '15|'],
  ['deletes nothing at the start', '|12', { kind: 'deleteBackward' }, '|12'],
  ['opens a parenthesis after an operator', '(1+|', { kind: 'parenthesis' }, '(1+(|'],
  ['opens a parenthesis when none is open', '2|', { kind: 'parenthesis' }, '2(|'],
  ['closes a parenthesis after an operand', '(1+√5|', { kind: 'parenthesis' }, '(1+√5)|'],
  ['wraps a selection in parentheses', '|1+2|', { kind: 'parenthesis' }, '(1+2)|'],
  ['starts a fraction after a whole number', '1|', { kind: 'mixedNumber' }, '1 |'],
  ['starts no mixed number in an empty field', '|', { kind: 'mixedNumber' }, '|'],
  ['moves the caret', '12|3', { kind: 'moveCaret', offset: -1 }, '1|23'],
  ['keeps the caret inside the text', '12|', { kind: 'moveCaret', offset: 1 }, '12|'],
  ['collapses a selection to its edge', '1|23|4', { kind: 'moveCaret', offset: 1 }, '123|4'],
  ['clears the text', '1|23', { kind: 'clear' }, '|'],
])('%s', (_name, markedText, command, expected) => {
  expect(editMarkedText(markedText, command)).toBe(expected);
});

test('orders a selection that was made from right to left', () => {
  expect(clampSelection('1234', { start: 3, end: 1 })).toEqual({ start: 1, end: 3 });
});

test('limits a selection to the text', () => {
  expect(clampSelection('12', { start: 0, end: Infinity })).toEqual({ start: 0, end: 2 });
});
