import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '../shell/app-context';

const REFRESH_INTERVAL_MS = 60_000;

/** The time, updated every minute while the screen is focused, and on returning to it. */
export function useCurrentTime(): Date {
  const { subscribeToAppState } = useServices();
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(new Date());
      updateTime();
      const timer = setInterval(updateTime, REFRESH_INTERVAL_MS);
      const unsubscribe = subscribeToAppState(updateTime);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [subscribeToAppState]),
  );
  return now;
}
