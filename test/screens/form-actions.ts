import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './press-control';

const KEY_NAMES: Readonly<Record<string, string>> = {
  '.': 'Decimal point',
  ',': 'Decimal comma',
  '−': 'Minus',
  '/': 'Fraction bar',
  '√': 'Square root',
  π: 'Pi',
  ' ': 'Mixed number',
  '(': 'Bracket',
  ')': 'Bracket',
};

/** Opens a new shape's form from the Canvas. `tileName` is its label in Add shape. */
export async function openShapeForm(tileName: string): Promise<void> {
  await pressControl('Add shape');
  await pressControl(tileName);
}

/** Presses the keypad key of each character of `text`. */
export async function pressKeys(text: string): Promise<void> {
  for (const character of text) await pressControl(KEY_NAMES[character] ?? character);
}

export function getField(label: string | RegExp): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(label);
}

/** Focuses the field and replaces its text, as a hardware keyboard or a paste does. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent(getField(label), 'focus');
  await fireEvent.changeText(getField(label), text);
}

export async function fillFields(textsByLabel: Readonly<Record<string, string>>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

/** Replaces the text of the open prompt and saves it. */
export async function submitPrompt(fieldLabel: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await pressControl('Save');
}

/** Fills the fields of the open value sheet, by label, and applies them. */
export async function submitValues(values: Readonly<Record<string, string>>): Promise<void> {
  await fillFields(values);
  await pressControl('Apply');
}
