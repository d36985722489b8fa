import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from './tokens';

const ACTIVATION_DISTANCE = 8;
const RELEASE_DISTANCE = 48;
/** The release position is projected this far ahead, so that a short flick counts. */
const PROJECTION_SECONDS = 0.1;
const ENTRY_OFFSET = 32;
export const MAX_UPWARD_DRAG = 64;

interface VerticalDrag {
  readonly gesture: ReturnType<typeof usePanGesture>;
  readonly translationStyle: ReturnType<
    typeof useAnimatedStyle<{ transform: { translateY: number }[] }>
  >;
}

/** Slides a sheet or panel in on mount, moves it with the finger, and reports a completed drag. */
export function useVerticalDrag(onDragDown?: () => void, onDragUp?: () => void): VerticalDrag {
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  const minOffset = onDragUp ? -MAX_UPWARD_DRAG : 0;
  useEffect(() => {
    offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offset]);

  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      'worklet';
      offset.set(Math.max(minOffset, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (event.canceled) return;
      const distance = event.translationY + event.velocityY * PROJECTION_SECONDS;
      if (onDragDown && distance > RELEASE_DISTANCE) scheduleOnRN(onDragDown);
      if (onDragUp && distance < -RELEASE_DISTANCE) scheduleOnRN(onDragUp);
    },
  });
  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, translationStyle };
}
