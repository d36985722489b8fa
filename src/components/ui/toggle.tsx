import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ControlRow } from './list';
import { useColors } from './theme';
import { ANIMATION_DURATION_MS, SHADOWS } from './tokens';
import { Touchable } from './touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable role="switch" label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.track }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbPosition]} />
      </View>
    </Touchable>
  );
}

/** A list row whose label is also the toggle's accessible name. */
export function ToggleRow(props: ToggleProps): ReactElement {
  return (
    <ControlRow label={props.label}>
      <Toggle {...props} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: SHADOWS.control,
  },
});
