import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

interface CheckboxProps {
  readonly label: string;
  /** Shown after the label: a remark, or the reason that the checkbox is disabled. */
  readonly note: string | null;
  readonly isChecked: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

/** A labelled checkbox that fills the free width of its row. */
export function Checkbox({
  label,
  note,
  isChecked,
  isDisabled,
  onPress,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={note ?? undefined}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.checkbox}
    >
      <View style={[styles.box, isChecked && styles.checkedBox, isDisabled && styles.disabledBox]}>
        {isChecked && <Icon icon={Check} color="onAccent" size={18} />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isDisabled ? 'axis' : 'text'} style={styles.line}>
          {label}
        </AppText>
        {note !== null && (
          <AppText variant="caption" color="textMuted" style={styles.line}>
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.axis,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  line: { flexShrink: 1 },
}));
