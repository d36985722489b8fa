import { fireEvent, screen } from '@testing-library/react-native';

import { createShape } from '../../src/geometry/model/shape';
import { pressControl } from './press-control';

/** The free triangle of the acceptance checks. */
export const RIGHT_TRIANGLE = createShape({
  id: 'triangle',
  type: 'polygon',
  mode: 'free',
  vertices: [
    { x: '0', y: '0' },
    { x: '4', y: '0' },
    { x: '0', y: '3' },
  ],
});

/** A circle of radius 1 that does not touch `RIGHT_TRIANGLE`. */
export const SMALL_CIRCLE = createShape({
  id: 'circle',
  type: 'circle',
  givens: { radius: '1' },
  transform: { position: { x: '-3', y: '-2' }, rotation: '0', isReflected: false },
});

/** Presses the row of the header's menu whose name starts with `label`. */
export async function pressMenuRow(label: string): Promise<void> {
  await pressControl('More');
  await pressControl(new RegExp(`^${label}`));
}

/** Selects the shape through the Shapes list. */
export async function selectShapeByTitle(title: string): Promise<void> {
  await pressMenuRow('Shapes');
  await pressControl(new RegExp(`^${title},`), 'radio');
}

/** Replaces the text of the open prompt and saves it. */
export async function submitPrompt(fieldLabel: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await pressControl('Save');
}

/** Fills the fields of the open value sheet, by label, and applies them. */
export async function submitValues(values: Readonly<Record<string, string>>): Promise<void> {
  for (const [label, text] of Object.entries(values)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressControl('Apply');
}
