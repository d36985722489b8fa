import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, TextProps, ViewStyle } from 'react-native';

import { formatTextAsSpeech } from '../../geometry/notation/speech';
import { AppText } from './app-text';
import { Icon } from './icon';
import type { ColorName } from './theme';
import { SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useFontScale } from './use-font-scale';

const LINE_HEIGHT = 18;

interface StatusLineProps {
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly text: string;
  readonly role?: TextProps['role'];
  readonly style?: StyleProp<ViewStyle>;
}

/** A short message with an icon beside its first line. A screen reader announces it. */
export function StatusLine({ icon, color, text, role, style }: StatusLineProps): ReactElement {
  useAnnouncement(text);
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: LINE_HEIGHT * useFontScale() }]}>
        <Icon icon={icon} color={color} size={LINE_HEIGHT} />
      </View>
      <AppText
        role={role}
        aria-label={formatTextAsSpeech(text)}
        variant="captionMedium"
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
