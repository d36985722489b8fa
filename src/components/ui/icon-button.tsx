import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import type { ColorName } from './theme';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly iconSize?: number;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  color,
  iconSize,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.3 },
});
