import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses the control with this accessible name, and waits for the work that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Presses the button twice before the app renders again, as on a phone that is busy. */
export async function doublePressControl(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await advanceTime(0);
}
