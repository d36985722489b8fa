import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from './theme';
import { SPACING } from './tokens';
import { useBackAction } from './use-back-action';

interface BackdropProps {
  readonly alignment: 'center' | 'flex-end';
  /** Called for a tap outside the content, Android's back action and VoiceOver's escape gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Dims the screen and keeps modal content clear of the keyboard, the status bar and the notch. */
export function Backdrop({ alignment, onClose, children }: BackdropProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top + SPACING.sm, paddingLeft: left, paddingRight: right };
  useBackAction(onClose);
  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.fill, { backgroundColor: useColors().scrim }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
        <View
          style={[
            styles.fill,
            styles.passThrough,
            styles.content,
            insetStyle,
            { justifyContent: alignment },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  content: { alignItems: 'center' },
});
