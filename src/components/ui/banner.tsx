import type { ReactElement } from 'react';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';
import { useFontScale } from './use-font-scale';

/** When the message would be narrower, the action moves below it. */
const MIN_MESSAGE_WIDTH = 100;

const TONES = {
  info: { foreground: 'accent', background: 'accentMuted', icon: Info },
  warning: { foreground: 'warning', background: 'warningMuted', icon: TriangleAlert },
  danger: { foreground: 'danger', background: 'dangerMuted', icon: CircleAlert },
} as const;

/** The outcome of an action, which a screen shows in a `Banner`. */
export interface Notice {
  readonly tone: 'info' | 'danger';
  readonly message: string;
}

interface BannerProps {
  readonly tone: keyof typeof TONES;
  readonly message: string;
  readonly icon?: LucideIcon;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  message,
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { foreground, background, icon: defaultIcon } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }, style]}>
      <Icon icon={icon ?? defaultIcon} color={foreground} size={18} />
      <View style={styles.content}>
        <AppText
          role="alert"
          variant="captionMedium"
          color={foreground}
          style={[styles.message, { minWidth: MIN_MESSAGE_WIDTH * useFontScale() }]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={foreground}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} iconSize={18} color={foreground} label="Dismiss" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flex: 1, padding: SPACING.sm },
  action: { paddingHorizontal: SPACING.md },
});
