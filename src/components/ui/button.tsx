import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { useColors } from './theme';
import type { ColorName } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ButtonColors {
  readonly background: ColorName | null;
  readonly foreground: ColorName;
}

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentMuted', foreground: 'accent' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { background: null, foreground: 'accent' },
} as const satisfies Record<string, ButtonColors>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly icon?: LucideIcon;
  /** 44 pt high instead of 52 pt. */
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  const { background, foreground }: ButtonColors = isDisabled
    ? { background: variantColors.background && 'surfaceMuted', foreground: 'axis' }
    : variantColors;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && styles.large,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 22} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
});
