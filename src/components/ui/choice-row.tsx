import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

interface ChoiceRowProps {
  readonly label: string;
  /** A second line, which is also part of the accessible name. */
  readonly description?: string;
  /** The accessible name, where the two lines contain notation that must be spoken as words. */
  readonly spokenLabel?: string;
  readonly leadingContent?: ReactNode;
  readonly isSelected: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** A list row with a check mark while it is selected. */
export function ChoiceRow({
  label,
  description,
  spokenLabel = description ? `${label}, ${description}` : label,
  leadingContent,
  isSelected,
  isDisabled = false,
  onPress,
}: ChoiceRowProps): ReactElement {
  const enabledColor = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      label={spokenLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {leadingContent}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isDisabled ? 'axis' : enabledColor}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
