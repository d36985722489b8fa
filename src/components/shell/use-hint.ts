import { usePreferences, usePreferencesStore } from './app-context';

interface Hint {
  readonly isVisible: boolean;
  readonly dismiss: () => void;
}

/** A message that stays hidden, across launches, once the user has dismissed it. */
export function useHint(key: string): Hint {
  const store = usePreferencesStore();
  const isVisible = usePreferences(({ dismissedHints }) => !dismissedHints.includes(key));
  function dismiss(): void {
    const { dismissedHints } = store.getState();
    if (!dismissedHints.includes(key)) store.setState({ dismissedHints: [...dismissedHints, key] });
  }
  return { isVisible, dismiss };
}
