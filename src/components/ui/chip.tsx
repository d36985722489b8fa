import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: LucideIcon;
  /** When defined, the chip is one option of a radio group; otherwise it is a button. */
  readonly isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText variant="captionMedium" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: 17,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
