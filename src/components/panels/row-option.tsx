import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import type { TouchableProps } from '../ui/touchable';

interface RowOptionProps extends Pick<TouchableProps, 'label' | 'onPress' | 'aria-expanded'> {
  /** The visible text. `label` is the accessible name, which also says what it applies to. */
  readonly text: string;
  readonly icon: LucideIcon;
}

/** A secondary action at the end of a row. */
export function RowOption({ text, icon, ...touchableProps }: RowOptionProps): ReactElement {
  return (
    <Touchable style={styles.option} {...touchableProps}>
      <AppText variant="captionMedium" color="accent" style={styles.text}>
        {text}
      </AppText>
      <Icon icon={icon} color="accent" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    maxWidth: '45%',
  },
  text: { flexShrink: 1 },
});
