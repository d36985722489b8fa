import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/use-announcement';

const TONES = {
  prompt: { icon: Info, color: 'textMuted' },
  success: { icon: CircleCheck, color: 'accent' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export interface FormStatusProps {
  readonly tone: keyof typeof TONES;
  readonly text: string;
}

/** The line under a form's preview that says what the typed values amount to. */
export function FormStatus({ tone, text }: FormStatusProps): ReactElement {
  const { icon, color } = TONES[tone];
  useAnnouncement(text);
  return (
    <View style={styles.status}>
      <Icon icon={icon} color={color} size={18} />
      <AppText variant="captionMedium" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
