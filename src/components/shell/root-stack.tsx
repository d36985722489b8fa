import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { renderScreenLayout } from '../ui/portal';
import { useColors } from '../ui/theme';

/** The iOS back swipe would take over drags on the canvas. */
const DRAWING_SCREEN_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false } as const;

export function RootStack(): ReactElement {
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack screenLayout={renderScreenLayout} screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="drawing/[id]" options={DRAWING_SCREEN_OPTIONS} />
    </Stack>
  );
}
