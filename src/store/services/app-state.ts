import { AppState } from 'react-native';

import type { Unsubscribe } from './services';

export function subscribeToAppState(listener: (isActive: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
