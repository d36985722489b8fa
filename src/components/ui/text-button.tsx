import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { SPACING } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: LucideIcon;
  /** A shorter visible text, when `label` also says what the button applies to. */
  readonly text?: string;
}

/** A small accent-coloured label followed by an icon, for a disclosure or a minor action. */
export function TextButton({
  icon,
  text,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="captionMedium" color="accent" style={styles.label}>
        {text ?? touchableProps.label}
      </AppText>
      <Icon icon={icon} color="accent" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs + 2,
  },
  label: { flexShrink: 1 },
});
